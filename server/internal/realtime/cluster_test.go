package realtime_test

import (
	"fmt"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/dev/testredis"
	"auxpopuli/server/internal/postgres"
	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/redisbus"
	"auxpopuli/server/internal/room"
)

// startCluster returns one party seen through two instances on one PostgreSQL and one Redis.
// The host is connected to the first.
func startCluster(t *testing.T, mode protocol.Mode) (first, second *party, redisServer *testredis.Server) {
	shared := newDeployment(t, postgres.NewRoomStore(openDatabaseWithHosts(t)))
	redisServer = testredis.Start(t)
	options := must(redis.ParseURL(redisServer.URL))
	options.ContextTimeoutEnabled, options.MaxRetries, options.DialerRetries = true, -1, 1
	client := redis.NewClient(options)
	t.Cleanup(func() { assert.NoError(t, client.Close()) })

	var instances []*instance
	for range 2 {
		bus := redisbus.New(client, slog.New(slog.DiscardHandler))
		t.Cleanup(bus.Close)
		instances = append(instances, shared.startInstance(bus))
	}
	require.Eventually(t, func() bool {
		const channel = "auxpopuli:0:rooms"
		return client.PubSubNumSub(t.Context(), channel).Val()[channel] == 2
	}, waitTimeout, pollInterval)
	first = instances[0].openParty(mode, false)
	return first, first.viewThrough(instances[1]), redisServer
}

// startIsolatedPair returns one party seen through two instances that get no notifications.
func startIsolatedPair(t *testing.T) (first, second *party) {
	first = startParty(t, protocol.ModeVoting)
	return first, first.viewThrough(first.startInstance(realtime.LocalBus{}))
}

func TestRemoteCommitsAreMergedWithoutAReload(t *testing.T) {
	first, second, _ := startCluster(t, protocol.ModeBattle)
	noor := second.connectGuest("Noor")
	maya := first.connectGuest("Maya")
	first.requestSong(maya, "a")
	first.enqueuePick("b")
	battle := first.host.GetReplica().Battle

	maya.MustExecute("vote", payload{"trackId": battle.TrackBId, "isVoted": true, "battleId": battle.ID})

	first.requireConvergence(noor.Client, second.connectDisplay())
	assert.Equal(t, 1, second.getMetric("auxpopuli_room_loads_total"))
}

func TestConcurrentVotesOnTwoInstancesConverge(t *testing.T) {
	first, second, _ := startCluster(t, protocol.ModeVoting)
	voters := []guest{first.connectGuest("Maya"), second.connectGuest("Noor")}
	var trackIDs []string
	for index := range 20 {
		trackIDs = append(trackIDs, first.enqueuePick(fmt.Sprint("pick-", index)))
	}

	for _, trackID := range trackIDs {
		firstID, secondID := voters[0].Send("vote", buildVote(trackID)), voters[1].Send("vote", buildVote(trackID))
		require.Nil(t, voters[0].WaitForAck(firstID).Error)
		require.Nil(t, voters[1].WaitForAck(secondID).Error)
	}

	for _, track := range first.readStoredState().Tracks[1:] {
		assert.Equal(t, 2, track.Votes)
	}
	first.requireConvergence(first.host, voters[0].Client, voters[1].Client)
}

func TestSearchAndRequestReachAHostOnAnotherInstance(t *testing.T) {
	first, second, _ := startCluster(t, protocol.ModeVoting)

	expected := second.requestSong(second.connectGuest("Noor"), "a")

	assert.Equal(t, expected, first.host.WaitForVersion(first.getStoredVersion()).FindTrack("a").ID)
}

func TestArtworkRequestReachesAHostOnAnotherInstance(t *testing.T) {
	first, second, _ := startCluster(t, protocol.ModeVoting)
	var isStored atomic.Bool
	result := second.startArtworkRequest("cover-seed", &isStored)
	first.host.WaitForEvent("artworkRequest")

	isStored.Store(true)
	first.hub.NotifyArtworkStored(first.room.ID, "cover-seed", protocol.ArtworkSizeSmall)

	assert.NoError(t, <-result)
}

func TestKickClosesASocketOnAnotherInstance(t *testing.T) {
	first, second, _ := startCluster(t, protocol.ModeVoting)
	noor := second.connectGuest("Noor")

	first.host.MustExecute("kick", payload{"guestId": noor.id})

	assert.Equal(t, protocol.CloseCodeKicked, noor.WaitForClose())
}

func TestEndRoomClosesSocketsOnAnotherInstance(t *testing.T) {
	first, second, _ := startCluster(t, protocol.ModeVoting)

	require.NoError(t, second.hub.EndRoom(t.Context(), hostID, second.room.Code))

	assert.Equal(t, protocol.CloseCodeEnded, first.host.WaitForClose())
}

func TestHostSocketIsReplacedFromAnotherInstance(t *testing.T) {
	first, second, _ := startCluster(t, protocol.ModeVoting)

	second.connectHost("phone")

	assert.Equal(t, protocol.CloseCodeReplaced, first.host.WaitForClose())
}

func TestRevocationClosesAHostSocketOnAnotherInstance(t *testing.T) {
	first, second, _ := startCluster(t, protocol.ModeVoting)
	waitUntilQueued(first.host)
	first.isHostRevoked.Store(true)

	require.NoError(t, second.hub.CloseRevokedHostSockets(t.Context(), hostID))

	assert.Equal(t, protocol.CloseCodeInvalidToken, first.host.WaitForClose())
}

func TestJoinsOnTwoInstancesRaceForTheLastSlot(t *testing.T) {
	first, second, _ := startCluster(t, protocol.ModeVoting)
	for range room.FreeCap - 1 {
		must(first.joinRoom(protocol.JoinRequest{Name: "Early"}))
	}

	results := make(chan protocol.ErrorCode, 20)
	for index := range cap(results) {
		go func() {
			_, err := []*party{first, second}[index%2].joinRoom(protocol.JoinRequest{Name: "Late"})
			results <- getErrorCode(err)
		}()
	}

	actual := map[protocol.ErrorCode]int{}
	for range cap(results) {
		actual[<-results]++
	}
	assert.Equal(t, map[protocol.ErrorCode]int{"": 1, protocol.ErrorCodeRoomFull: 19}, actual)
}

func TestVersionCheckDeliversCommitsWhileRedisIsDown(t *testing.T) {
	first, second, redisServer := startCluster(t, protocol.ModeVoting)
	vote := buildVote(first.enqueuePick("a"))
	noor := second.connectGuest("Noor")
	require.NoError(t, redisServer.Stop())
	noor.MustExecute("vote", vote)

	first.clock.Advance(2 * time.Second)

	first.requireConvergence(first.host, noor.Client)
}

func TestVersionCheckFindsADeletedRoom(t *testing.T) {
	first, second := startIsolatedPair(t)
	require.NoError(t, second.hub.EndRoom(t.Context(), hostID, second.room.Code))

	first.clock.Advance(2 * time.Second)

	assert.Equal(t, protocol.CloseCodeEnded, first.host.WaitForClose())
}

func TestStaleInstanceRejectsAKickedGuestsVote(t *testing.T) {
	first, second := startIsolatedPair(t)
	vote := buildVote(first.enqueuePick("a"))
	noor := second.connectGuest("Noor")
	first.host.MustExecute("kick", payload{"guestId": noor.id})

	noor.Send("vote", vote)

	assert.Equal(t, protocol.CloseCodeKicked, noor.WaitForClose())
	assert.Zero(t, first.readStoredState().FindTrack("a").Votes)
}

func TestHostOfAStoppedInstanceTimesOut(t *testing.T) {
	first, second := startIsolatedPair(t)
	noor := second.connectGuest("Noor")
	require.NoError(t, first.hub.Shutdown(t.Context()))

	second.advanceClock(room.HostSilenceTimeout)

	assert.Equal(t, protocol.HostStatusOffline, noor.WaitForVersion(second.getStoredVersion()).Room.HostStatus)
}
