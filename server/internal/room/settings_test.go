package room_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestUpdateSettingsKeepsAbsentFields(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{Theme: new("gold"), IsLocked: new(true), MaxDurationMs: new(1000)})

	f.mustApply(host, room.UpdateSettings{IsLocked: new(false)})

	require.Equal(t, room.Settings{MaxDurationMs: 1000}, f.getRoom().Settings)
	require.Equal(t, "gold", f.getRoom().Theme)
}

func TestUpdateSettingsWithCurrentValuesChangesNothing(t *testing.T) {
	newPlayingRoom(t, room.ModeVoting).requireNoChange(host, room.UpdateSettings{IsLocked: new(false)})
}

func TestLockedRoomRejectsNewGuest(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{IsLocked: new(true)})

	f.requireRejection(room.CodeRoomLocked, room.Actor{}, buildJoin("late"))
}

func TestLockedRoomLetsExistingGuestsResume(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{IsLocked: new(true)})
	f.mustApply(asGuest("bob"), room.Leave{})

	for _, name := range []string{"ann", "bob"} {
		require.Equal(t, name, f.join(name).ID)
	}
}

func TestPausedRequestsRejectRequest(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{AreRequestsPaused: new(true)})

	f.requireRejection(room.CodeRequestsPaused, asGuest("ann"), room.Request{Song: buildSong("a1")})
}

func TestVotesReorderHostPicksWhileRequestsArePaused(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{AreRequestsPaused: new(true)})
	for number := 1; number <= 30; number++ {
		f.enqueue(room.EnqueuePick, fmt.Sprintf("h%d", number))
	}

	f.vote("h30", "ann")

	require.Equal(t, "h30", f.getRoom().NextTrackID)
}
