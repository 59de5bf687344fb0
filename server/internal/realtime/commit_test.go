package realtime_test

import (
	"context"
	"fmt"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/postgres"
	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/sockettest"
)

func TestVoteReachesEveryClient(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya, noor, display := p.connectGuest("Maya"), p.connectGuest("Noor"), p.connectDisplay()
	p.requestSong(maya, "a")
	trackID := p.requestSong(noor, "b")

	maya.MustExecute("vote", buildVote(trackID))

	assert.Equal(t, &trackID, maya.GetReplica().Room.NextTrackID)
	p.requireConvergence(p.host, maya.Client, noor.Client, display)
}

func TestAckFollowsTheFrameOfItsCommand(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	trackID := p.enqueuePick("a")
	maya := p.connectGuest("Maya")

	maya.MustExecute("vote", buildVote(trackID))

	assert.Equal(t, []string{"state", "vote", "ack"}, maya.GetEventTypes())
}

func TestCommandWithNoEffectKeepsTheVersion(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya, vote := p.connectGuest("Maya"), buildVote(p.enqueuePick("a"))
	maya.MustExecute("vote", vote)
	expected := p.getStoredVersion()

	maya.MustExecute("vote", vote)

	assert.Equal(t, expected, p.getStoredVersion())
}

func TestWaitingVotesOfAFullRoomShareOneCommit(t *testing.T) {
	t.Parallel()
	p := startMemoryInstance(t).openParty(protocol.ModeVoting, true)
	vote := buildVote(p.enqueuePick("a"))
	var guests []guest
	for index := range room.PassCap {
		guests = append(guests, p.connectGuest(fmt.Sprint("Guest ", index)))
	}
	initialVersion := p.getStoredVersion()
	blocked, release := p.faults.blockNextTransaction()
	p.host.Send("pause", payload{})
	<-blocked
	for _, voter := range guests {
		voter.Send("vote", vote)
		waitUntilQueued(voter.Client)
	}

	release()

	for _, voter := range guests {
		assert.Equal(t, room.PassCap, voter.WaitForVersion(initialVersion+2).FindTrack("a").Votes)
	}
}

func TestTenRequestsFromTwoTabsAcceptThree(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")
	tabs := []*sockettest.Client{maya.Client, p.connectToken(maya.token)}
	catalogIDs := strings.Split("abcdefghij", "")
	p.searchSongs(maya, catalogIDs...)

	var commandIDs []string
	for index, catalogID := range catalogIDs {
		commandIDs = append(commandIDs, tabs[index%2].Send("request", payload{"catalogId": catalogID}))
	}

	actual := map[protocol.ErrorCode]int{}
	for index, commandID := range commandIDs {
		actual[getAckCode(tabs[index%2].WaitForAck(commandID))]++
	}
	assert.Equal(t, map[protocol.ErrorCode]int{"": 3, protocol.ErrorCodeRequestLimitReached: 7}, actual)
}

func TestSkipRacingTheEndAdvancesOnce(t *testing.T) {
	p := startParty(t, protocol.ModeBattle)
	maya, noor := p.connectGuest("Maya"), p.connectGuest("Noor")
	p.requestSong(maya, "b")
	p.requestSong(noor, "d")
	p.requestSong(maya, "c")

	var lastCommandID string
	for _, reason := range []string{"skipped", "ended", "skipped"} {
		lastCommandID = p.host.Send("skip", payload{"endedTrackId": p.room.NowPlayingID, "reason": reason})
	}

	require.Nil(t, p.host.WaitForAck(lastCommandID).Error)
	assert.Equal(t, protocol.TrackStatusPlaying, p.host.GetReplica().FindTrack("b").Status)
	assert.Equal(t, protocol.TrackStatusQueued, p.host.GetReplica().FindTrack("c").Status)
	assert.Len(t, p.host.GetEvents("battleResult"), 1)
}

func TestFailedTransactionSendsNothingAndIsRetryable(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya, vote := p.connectGuest("Maya"), buildVote(p.enqueuePick("a"))
	p.faults.failNextTransaction()

	failed := maya.Execute("vote", vote)

	assert.Equal(t, protocol.ErrorCodeUnavailable, getAckCode(failed))
	assert.Empty(t, maya.GetEvents("vote"))
	maya.MustExecute("vote", vote)
	assert.Equal(t, 1, p.readStoredState().FindTrack("a").Votes)
}

func TestRequestRepeatedAfterLostCommitReplyAddsOneTrack(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya, noor := p.connectGuest("Maya"), p.connectGuest("Noor")
	p.searchSongs(maya, "a")
	p.faults.interceptNextTransaction(func(runTransaction func() error) error {
		assert.NoError(t, runTransaction())
		return io.ErrUnexpectedEOF
	})
	maya.SendWithID("request-1", "request", payload{"catalogId": "a"})
	require.Equal(t, protocol.ErrorCodeUnavailable, getAckCode(maya.WaitForAck("request-1")))

	maya.SendWithID("request-1", "request", payload{"catalogId": "a"})

	assert.Nil(t, maya.WaitForAck("request-1").Error)
	assert.Len(t, maya.GetReplica().Tracks, 2)
	p.requireConvergence(p.host, maya.Client, noor.Client)
}

func TestPanicInTransactionFailsOnlyItsBatch(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	p.faults.interceptNextTransaction(func(func() error) error { panic("defect") })

	failed := p.host.Execute("pause", payload{})

	assert.Equal(t, protocol.ErrorCodeUnavailable, getAckCode(failed))
	p.host.MustExecute("pause", payload{})
}

func TestShutdownCommitsQueuedCommandsBeforeClosing(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya, vote := p.connectGuest("Maya"), buildVote(p.enqueuePick("a"))
	blocked, release := p.faults.blockNextTransaction()
	p.host.Send("pause", payload{})
	<-blocked
	commandID := maya.Send("vote", vote)
	waitUntilQueued(maya.Client)
	expiredContext, cancel := context.WithCancel(t.Context())
	cancel()
	require.ErrorIs(t, p.hub.Shutdown(expiredContext), context.Canceled)

	release()

	assert.Nil(t, maya.WaitForAck(commandID).Error)
	assert.Equal(t, protocol.CloseCodeRestarting, maya.WaitForClose())
	assert.Equal(t, 1, p.readStoredState().FindTrack("a").Votes)
}

func TestSocketOpenedAfterShutdownIsToldToReconnect(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	require.NoError(t, p.hub.Shutdown(t.Context()))

	assert.Equal(t, protocol.CloseCodeRestarting, p.getRefusalCode(hostID))
}

func TestUnstorableTextDoesNotFailTheBatch(t *testing.T) {
	t.Parallel()
	store := postgres.NewRoomStore(openDatabaseWithHosts(t))
	p := newDeployment(t, store).startInstance(realtime.LocalBus{}).openParty(protocol.ModeVoting, false)
	maya := p.connectGuest("Ma\x00ya\xff")
	song := buildSong("a")
	song.Title = "Intro\x00"

	p.host.MustExecute("enqueue", payload{"kind": "pick", "song": song})
	withNUL := maya.Execute("request", payload{"catalogId": "a\x00"})
	require.NoError(t, maya.SendRaw([]byte(`{"type":"request","commandId":"raw","payload":{"catalogId":"`+"\xff"+`"}}`)))

	assert.Equal(t, protocol.ErrorCodeSongNotFound, getAckCode(withNUL))
	assert.Equal(t, protocol.ErrorCodeSongNotFound, getAckCode(maya.WaitForAck("raw")))
	assert.Zero(t, p.getMetric("auxpopuli_failed_transactions_total"))
	p.requireConvergence(p.host, maya.Client)
}
