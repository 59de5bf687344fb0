package faults_test

import (
	"encoding/json"
	"slices"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/sockettest"
	"auxpopuli/server/test/cluster"
)

const burstGuestCount, burstRoundCount = 8, 40

// sendUntilMidBurst returns when the first votes are acknowledged and the last are in flight.
func sendUntilMidBurst(t *testing.T, votes []command) {
	t.Helper()
	half := len(votes) / 2
	sendAll(votes[:half])
	requireResults(t, votes[:burstGuestCount], "")
	sendAll(votes[half:])
}

func startVoteBurst(t *testing.T) (*party, *cluster.Instance, []command) {
	t.Helper()
	d := createDeployment(t)
	instance := d.startInstance()
	p := d.startParty(instance, burstGuestCount)
	votes := p.buildVoteRounds(burstRoundCount)
	sendUntilMidBurst(t, votes)
	return p, instance, votes
}

// filterAcknowledged returns the commands that have succeeded on their sender's current socket.
func filterAcknowledged(t *testing.T, commands []command) []command {
	t.Helper()
	return slices.DeleteFunc(slices.Clone(commands), func(sent command) bool {
		return !slices.ContainsFunc(sent.sender.GetEvents("ack"), func(event sockettest.Event) bool {
			var ack protocol.Acknowledgment
			require.NoError(t, json.Unmarshal(event.Payload, &ack))
			return ack.CommandID == sent.id && ack.Error == nil
		})
	})
}

func requireCloseCode(t *testing.T, members []*member, expected protocol.CloseCode) {
	t.Helper()
	for _, current := range members {
		require.Equal(t, expected, current.WaitForClose(), "guestID=%q", current.guestID)
	}
}

func TestKillDuringVoteBurstLosesNoAcknowledgedVote(t *testing.T) {
	t.Parallel()
	p, instance, votes := startVoteBurst(t)

	require.NoError(t, instance.Kill())

	requireCloseCode(t, p.listMembers(), websocket.CloseAbnormalClosure)
	require.Subset(t, p.listStoredVotes(), convertVotes(filterAcknowledged(t, votes)))
	connectAll(t, p.listMembers(), p.startInstance())
	executeAll(t, votes)
	p.requireConsistency(votes...)
}

func TestRequestRepeatedAfterRestartIsNotAppliedTwice(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	instance := d.startInstance()
	p := d.startParty(instance, 1)
	guest := p.guests[0]
	song := p.searchSong(guest)
	request := guest.buildRequest(song)
	require.Empty(t, request.execute())
	// With the track removed, only the stored commandId can identify the repeat.
	p.host.MustExecute("remove", protocol.RemovePayload{TrackID: guest.GetReplica().FindTrack(song.CatalogID).ID})
	require.NoError(t, instance.Kill())
	connectAll(t, p.listMembers(), d.startInstance())

	assert.Empty(t, request.execute())

	assert.Equal(t, 1, d.countTracks(song))
	p.requireConsistency()
}

func TestSIGTERMAcknowledgesEveryStoredVoteAndClosesWithReconnectCode(t *testing.T) {
	t.Parallel()
	p, instance, votes := startVoteBurst(t)

	require.NoError(t, instance.Terminate())

	requireCloseCode(t, p.listMembers(), protocol.CloseCodeRestarting)
	acknowledged := filterAcknowledged(t, votes)
	connectAll(t, p.listMembers(), p.startInstance())
	p.requireConsistency(acknowledged...)
}

func TestSIGTERMDrainsTheTransactionInProgress(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	instance := d.startInstance()
	p := d.startParty(instance, 1)
	vote := p.buildVoteRound()[0]
	// With no host socket, no presence refresh can wait for the lock before the vote does.
	p.host.Close()
	vote.sender.waitForHostStatus(protocol.HostStatusOffline)
	lock := p.blockInTransaction(vote)

	exitErrors := make(chan error, 1)
	go func() { exitErrors <- instance.Terminate() }()
	waitUntil(t, func(c *assert.CollectT) { assert.Error(c, checkEndpoint(t, instance, "/healthz")) })
	lock.release()

	assert.Empty(t, vote.waitForResult())
	assert.Equal(t, protocol.CloseCodeRestarting, vote.sender.WaitForClose())
	assert.NoError(t, <-exitErrors)
	assert.Equal(t, convertVotes([]command{vote}), d.listStoredVotes())
}
