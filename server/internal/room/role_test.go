package room_test

import (
	"testing"

	"auxpopuli/server/internal/room"
)

var hostCommands = []room.Command{
	room.Skip{EndedTrackID: "seed", Reason: room.SkipSkipped},
	room.Play{},
	room.Pause{},
	room.ReportPosition{TrackID: "seed", PositionMs: new(closingPositionMs)},
	room.Remove{TrackID: "a1"},
	room.Unblock{CatalogID: "a1"},
	room.Kick{GuestID: "bob"},
	room.ChangeMode{Mode: room.ModeJukebox},
	room.UpdateSettings{IsLocked: new(true)},
	room.Enqueue{Song: buildSong("x"), Kind: room.EnqueueSeed},
	room.ConnectHost{},
	room.ClaimPlayback{},
	room.DisconnectHost{},
	room.RefreshHostPresence{},
}

var guestCommands = []room.Command{
	room.Request{Song: buildSong("x")},
	room.SetVote{TrackID: "a1", IsVoted: true},
	room.Withdraw{TrackID: "a1"},
	room.Leave{},
}

func TestGuestCannotSendHostCommands(t *testing.T) {
	runInEveryMode(t, func(t *testing.T, mode room.Mode) {
		f := newPlayingRoom(t, mode)
		f.request("ann", "a1")
		for _, command := range hostCommands {
			f.requireRejection(room.CodeForbidden, asGuest("ann"), command)
		}
	})
}

func TestHostCannotSendGuestCommands(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1")
	for _, command := range guestCommands {
		f.requireRejection(room.CodeForbidden, host, command)
	}
}

func TestDisplayCannotSendCommands(t *testing.T) {
	f := newBattleRoom(t)
	for _, commands := range [][]room.Command{hostCommands, guestCommands} {
		for _, command := range commands {
			f.requireRejection(room.CodeForbidden, room.Actor{Role: room.RoleDisplay}, command)
		}
	}
}

func TestKickedGuestCannotSendCommands(t *testing.T) {
	f := newBattleRoom(t)
	f.mustApply(host, room.Kick{GuestID: "cat"})
	for _, command := range guestCommands {
		f.requireRejection(room.CodeGuestKicked, asGuest("cat"), command)
	}
}

func TestUnknownGuestCannotSendCommands(t *testing.T) {
	f := newBattleRoom(t)
	for _, command := range guestCommands {
		f.requireRejection(room.CodeUnauthorized, asGuest("unknown"), command)
	}
}

func TestGuestWhoLeftCannotRequest(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.mustApply(asGuest("ann"), room.Leave{})

	f.requireRejection(room.CodeUnauthorized, asGuest("ann"), room.Request{Song: buildSong("x")})
}
