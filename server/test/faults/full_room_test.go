package faults_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
)

// These tests are not parallel, because their clients would starve the proxies of other tests,
// which run in the same process.

const fullRoomGuestCount = 150

func TestFullRoomJoinsFromOneAddressAtOnce(t *testing.T) {
	d := createDeployment(t)
	instance := d.startInstance()
	p := d.openParty(instance, fullRoomGuestCount)

	p.addGuests(instance, fullRoomGuestCount)

	assert.Equal(t, fullRoomGuestCount, d.countRows(t, "guests WHERE status = 'active'"))
	p.requireConsistency()
}

func TestFullRoomReconnectsAtOnceToARestartedInstance(t *testing.T) {
	d := createDeployment(t)
	instance := d.startInstance()
	p := d.startParty(instance, fullRoomGuestCount)
	vote := p.buildVoteRound()[0]
	require.NoError(t, instance.Terminate())
	requireCloseCode(t, p.listMembers(), protocol.CloseCodeRestarting)

	connectAll(t, p.listMembers(), d.startInstance())

	require.Empty(t, vote.execute())
	p.requireConsistency(vote)
}

func TestSimultaneousVotesOfAFullRoomDisconnectNobody(t *testing.T) {
	d := createDeployment(t)
	instance := d.startInstance()
	p := d.startParty(instance, fullRoomGuestCount)
	votes := p.buildVoteRound()

	// The votes wait in the kernel, so that they arrive together however slowly they are sent.
	require.NoError(t, instance.Freeze())
	sendAll(votes)
	require.NoError(t, instance.Resume())

	requireResults(t, votes, "")
	p.requireConsistency(votes...)
	waitForMetric(t, instance, guestConnectionsSeries, fullRoomGuestCount)
}
