package realtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/sockettest"
)

// disconnectHost returns once observer has seen the host go offline.
func (p *party) disconnectHost(observer guest) {
	p.host.Close()
	observer.WaitForReplica(hasHostStatus(protocol.HostStatusOffline))
}

func TestHostIsDisconnectedAfterSixtySecondsOffline(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")
	p.disconnectHost(maya)
	p.advanceClock(room.HostDisconnectTimeout - time.Second)
	require.Equal(t, protocol.HostStatusOffline, p.readStoredState().Room.HostStatus)

	p.advanceClock(time.Second)

	assert.Equal(t, protocol.HostStatusDisconnected, maya.WaitForVersion(p.getStoredVersion()).Room.HostStatus)
}

func TestConnectedHostStaysOnlineWithoutCommands(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	initialVersion := p.getStoredVersion()

	p.advanceClock(10 * time.Minute)

	assert.Equal(t, protocol.HostStatusOnline, p.host.WaitForVersion(initialVersion+1).Room.HostStatus)
	p.requireConvergence(p.host)
}

func TestReturningHostReceivesTheHeldVotes(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya, vote := p.connectGuest("Maya"), buildVote(p.enqueuePick("a"))
	p.disconnectHost(maya)
	p.advanceClock(5 * time.Minute)
	maya.MustExecute("vote", vote)

	actual := p.connectHost("phone").GetReplica()

	assert.Equal(t, 1, actual.FindTrack("a").Votes)
	assert.Equal(t, protocol.HostStatusOnline, actual.Room.HostStatus)
}

func TestNewerSocketOfADeviceReplacesTheOlderAndStaysOnline(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	newer := p.connectHost("phone")

	assert.Equal(t, protocol.CloseCodeReplaced, p.host.WaitForClose())
	p.waitForMetric("auxpopuli_connections", 1)
	newer.MustExecute("pause", payload{})
	assert.Equal(t, protocol.HostStatusOnline, newer.GetReplica().Room.HostStatus)
}

func TestSecondDeviceControlsPlaybackOnlyAfterClaimingIt(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	tablet := p.connectHost("tablet")
	require.Equal(t, protocol.ErrorCodeNotPlaybackDevice, getAckCode(tablet.Execute("pause", payload{})))

	tablet.MustExecute("claimPlayback", nil)

	assert.Nil(t, tablet.Execute("pause", payload{}).Error)
	assert.Equal(t, protocol.ErrorCodeNotPlaybackDevice, getAckCode(p.host.Execute("play", payload{})))
}

func TestHostSocketWithMalformedDeviceIDIsRefused(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	client := sockettest.Dial(t, p.buildSocketURL(hostID, "phone\x00"))

	assert.Equal(t, protocol.CloseCodeInvalidToken, client.WaitForClose())
}

func TestRevocationKeepsASocketWhoseTokenIsValid(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	require.NoError(t, p.hub.CloseRevokedHostSockets(t.Context(), hostID))

	assert.Nil(t, p.host.Execute("pause", payload{}).Error)
}

func TestRevokedHostSocketClosesWithoutANotification(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	waitUntilQueued(p.host)
	p.isHostRevoked.Store(true)

	p.clock.Advance(30 * time.Second)

	assert.Equal(t, protocol.CloseCodeInvalidToken, p.host.WaitForClose())
}
