package faults_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/test/cluster"
)

const guestsPerInstance = 4

// startSplitParty connects the host and the first half of the guests to one instance, and the
// second half to another.
func startSplitParty(t *testing.T) (p *party, hostInstance, otherInstance *cluster.Instance) {
	t.Helper()
	d := createDeployment(t)
	hostInstance, otherInstance = d.startInstancePair()
	d.waitForSubscribers(2)
	p = d.startParty(hostInstance, guestsPerInstance)
	p.addGuests(otherInstance, guestsPerInstance)
	return p, hostInstance, otherInstance
}

// getRemoteGuest returns the last guest, whom startSplitParty puts on the instance with no host.
func (p *party) getRemoteGuest() *member {
	return p.guests[len(p.guests)-1]
}

func TestConcurrentVotesOnTwoInstancesConverge(t *testing.T) {
	t.Parallel()
	p, _, _ := startSplitParty(t)
	votes := p.buildVoteRounds(20)

	executeAll(t, votes)

	p.requireConsistency(votes...)
}

func TestSearchAndRequestReachAHostOnAnotherInstance(t *testing.T) {
	t.Parallel()
	p, _, _ := startSplitParty(t)
	guest := p.getRemoteGuest()

	song := p.searchSong(guest)
	require.Empty(t, guest.buildRequest(song).execute())

	assert.Equal(t, 1, p.countTracks(song))
	p.requireConsistency()
}

func TestKickClosesASocketOnAnotherInstanceAndDiscardsItsVote(t *testing.T) {
	t.Parallel()
	p, _, _ := startSplitParty(t)
	kicked, votes := p.getRemoteGuest(), p.buildVoteRound()
	executeAll(t, votes)

	p.host.MustExecute("kick", protocol.KickPayload{GuestID: kicked.guestID})

	assert.Equal(t, protocol.CloseCodeKicked, kicked.WaitForClose())
	p.guests = p.guests[:len(p.guests)-1]
	p.requireConsistency(votes[:len(p.guests)]...)
}

func TestEndRoomClosesAndUnloadsTheRoomOnBothInstances(t *testing.T) {
	t.Parallel()
	p, hostInstance, otherInstance := startSplitParty(t)
	executeAll(t, p.buildVoteRound())
	p.uploadArtwork(otherInstance, p.queueTrack())

	require.NoError(t, hostInstance.EndRoom(t.Context(), p.host.token, p.room.Code))

	requireCloseCode(t, p.listMembers(), protocol.CloseCodeEnded)
	p.waitForErasure()
	for _, instance := range []*cluster.Instance{hostInstance, otherInstance} {
		waitForMetric(t, instance, "auxpopuli_active_rooms", 0)
		waitForMetric(t, instance, guestConnectionsSeries, 0)
	}
}

func TestHostPresenceFollowsTheHostAcrossInstances(t *testing.T) {
	t.Parallel()
	p, _, otherInstance := startSplitParty(t)

	p.host.Close()
	p.getRemoteGuest().waitForHostStatus(protocol.HostStatusOffline)
	p.guests[0].waitForHostStatus(protocol.HostStatusOffline)
	p.host.connect(otherInstance)

	p.guests[0].waitForHostStatus(protocol.HostStatusOnline)
	p.requireConsistency()
}

// No instance sees the host's socket close, so the status changes after room.HostSilenceTimeout.
func TestHostOfAKilledInstanceGoesOffline(t *testing.T) {
	t.Parallel()
	p, hostInstance, _ := startSplitParty(t)

	require.NoError(t, hostInstance.Kill())

	waitUntil(t, func(c *assert.CollectT) {
		assert.NotEqual(c, protocol.HostStatusOnline, p.getRemoteGuest().GetReplica().Room.HostStatus)
	})
}

func TestClientsOfAKilledInstanceContinueOnTheOther(t *testing.T) {
	t.Parallel()
	p, hostInstance, otherInstance := startSplitParty(t)
	moved := append([]*member{p.host}, p.guests[:guestsPerInstance]...)
	votes := p.buildVoteRounds(20)
	sendUntilMidBurst(t, votes)

	require.NoError(t, hostInstance.Kill())

	requireCloseCode(t, moved, websocket.CloseAbnormalClosure)
	acknowledged := filterAcknowledged(t, votes)
	require.Subset(t, p.listStoredVotes(), convertVotes(acknowledged))
	connectAll(t, moved, otherInstance)
	executeAll(t, votes)
	p.searchSong(p.guests[0])
	p.requireConsistency(votes...)
}

func TestInstanceFrozenInATransactionDoesNotKeepTheRoomLocked(t *testing.T) {
	t.Parallel()
	p, hostInstance, _ := startSplitParty(t)
	votes := p.buildVoteRound()
	frozenVote, remoteVote := votes[0], votes[len(votes)-1]
	// The instance receives the row lock while it is frozen.
	lock := p.blockInTransaction(frozenVote)
	require.NoError(t, hostInstance.Freeze())
	lock.release()

	remoteVote.executeWithRetry()

	require.Equal(t, convertVotes([]command{remoteVote}), p.listStoredVotes())
	require.NoError(t, hostInstance.Resume())
	frozenVote.waitForResult()
	frozenVote.executeWithRetry()
	p.requireConsistency(frozenVote, remoteVote)
}
