package room_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

var reconnectedHost = room.Actor{Role: room.RoleHost, DeviceID: host.DeviceID, ConnectionID: "socket-3"}

func (f *fixture) checkPresenceAfter(duration time.Duration) room.HostStatus {
	f.advanceClock(duration)
	f.mustApply(room.Actor{}, room.CheckHostPresence{})
	return f.getRoom().HostStatus
}

func TestFirstHostSocketClaimsPlayback(t *testing.T) {
	f := createRoom(t, room.NewRoom{Name: "Party", Mode: room.ModeVoting})

	f.mustApply(tablet, room.ConnectHost{})

	require.Equal(t, tablet.DeviceID, f.getRoom().HostDeviceID)
	require.Equal(t, room.HostOnline, f.getRoom().HostStatus)
}

func TestSecondDeviceDoesNotAffectPresence(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.advanceClock(room.HostRefreshInterval)

	for _, command := range []room.Command{room.ConnectHost{}, room.RefreshHostPresence{}, room.DisconnectHost{}} {
		f.requireNoChange(tablet, command)
	}
}

func TestSecondDeviceCannotControlPlayback(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)

	for _, command := range []room.Command{room.Play{}, room.Pause{}, room.ReportPosition{}, room.Skip{EndedTrackID: "seed"}} {
		f.requireRejection(room.CodeNotPlaybackDevice, tablet, command)
	}
}

func TestSecondDeviceCanManageRoom(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)

	f.mustApply(tablet, room.Kick{GuestID: "ann"})

	require.Equal(t, room.GuestKicked, f.getGuest("ann").Status)
}

func TestClaimPlaybackMovesControlToSecondDevice(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)

	f.mustApply(tablet, room.ClaimPlayback{})

	f.mustApply(tablet, room.Pause{})
	f.requireRejection(room.CodeNotPlaybackDevice, host, room.Play{})
}

func TestClosedSocketMakesHostOfflineAndAfter60SecondsDisconnected(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.advanceClock(5 * time.Second)

	f.mustApply(host, room.DisconnectHost{})

	require.Equal(t, room.HostOffline, f.checkPresenceAfter(time.Minute-time.Millisecond))
	require.Equal(t, room.HostDisconnected, f.checkPresenceAfter(time.Millisecond))
}

func TestSocketThatNeverClosesTimesOut(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)

	require.Equal(t, room.HostOnline, f.checkPresenceAfter(29*time.Second))
	require.Equal(t, room.HostOffline, f.checkPresenceAfter(time.Second))
	require.Equal(t, room.HostDisconnected, f.checkPresenceAfter(30*time.Second))
}

func TestCloseOfTimedOutSocketDoesNotRestartTimeout(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.checkPresenceAfter(45 * time.Second)

	f.mustApply(host, room.DisconnectHost{})

	require.Equal(t, room.HostDisconnected, f.checkPresenceAfter(15*time.Second))
}

func TestLateCloseOfReplacedSocketChangesNothing(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.mustApply(reconnectedHost, room.ConnectHost{})

	f.requireNoChange(host, room.DisconnectHost{})
}

func TestReconnectMakesHostOnline(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.mustApply(host, room.DisconnectHost{})
	f.checkPresenceAfter(time.Hour)

	f.mustApply(reconnectedHost, room.ConnectHost{})

	require.Equal(t, room.HostOnline, f.checkPresenceAfter(time.Second))
}

func TestHeartbeatRevivesTimedOutSocket(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.checkPresenceAfter(time.Hour)

	f.mustApply(host, room.RefreshHostPresence{})

	require.Equal(t, room.HostOnline, f.getRoom().HostStatus)
}

func TestHeartbeatWithinRefreshIntervalChangesNothing(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.advanceClock(room.HostRefreshInterval - time.Millisecond)

	f.requireNoChange(host, room.RefreshHostPresence{})
}

func TestPositionReportKeepsHostOnline(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.advanceClock(25 * time.Second)

	f.reportPosition(25_000)

	require.Equal(t, room.HostOnline, f.checkPresenceAfter(25*time.Second))
}

func TestGuestCommandsAreHeldWhileHostIsDisconnected(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.mustApply(host, room.DisconnectHost{})
	f.checkPresenceAfter(10 * time.Minute)

	f.request("ann", "a1")
	f.vote("a1", "bob")

	require.Equal(t, 1, f.getTrack("a1").Votes)
	require.Equal(t, "seed", f.getRoom().NowPlayingID)
}

func TestNoBattleClosesWhileHostIsOffline(t *testing.T) {
	f := newBattleRoom(t)
	f.mustApply(host, room.DisconnectHost{})

	f.checkPresenceAfter(10 * time.Minute)
	f.requireRejection(room.CodeNotPlaybackDevice, host, room.ReportPosition(f.buildReport(closingPositionMs)))

	require.Equal(t, room.BattleOpen, f.getBattle().Status)
}
