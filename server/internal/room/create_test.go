package room_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestCreateSetsCapByPass(t *testing.T) {
	for isPassActive, expected := range map[bool]int{false: 8, true: 150} {
		f := createRoom(t, room.NewRoom{Name: "Party", Mode: room.ModeVoting, IsPassActive: isPassActive})
		require.Equal(t, expected, f.getRoom().Cap)
	}
}

func TestCreateTurnsEverySettingOffByDefault(t *testing.T) {
	require.Zero(t, newIdleRoom(t, room.ModeVoting).getRoom().Settings)
}

func TestCreateCarriesOverSettingsExceptLockAndPausedRequests(t *testing.T) {
	previous := room.Settings{IsExplicitBlocked: true, IsLocked: true, AreRequestsPaused: true}

	f := createRoom(t, room.NewRoom{Name: "Party", Mode: room.ModeVoting, Settings: previous})

	require.Equal(t, room.Settings{IsExplicitBlocked: true}, f.getRoom().Settings)
}

func TestCreateStartsSeed(t *testing.T) {
	f := createRoom(t, room.NewRoom{Name: "Party", Mode: room.ModeVoting, Seed: new(buildSong("seed"))})

	actual := f.getTrack(f.getRoom().NowPlayingID)
	require.Equal(t, buildSong("seed"), actual.Song)
	require.True(t, actual.IsSeed)
	require.True(t, f.getRoom().IsPlaying)
}

func TestCreateRejectsInvalidInput(t *testing.T) {
	cases := map[string]struct {
		newRoom  room.NewRoom
		expected room.ErrorCode
	}{
		"empty name":   {room.NewRoom{Name: "  ", Mode: room.ModeVoting}, room.CodeNameEmpty},
		"unknown mode": {room.NewRoom{Name: "Party", Mode: "karaoke"}, room.CodeInvalidRequest},
		"invalid seed": {room.NewRoom{Name: "Party", Mode: room.ModeVoting, Seed: &room.Song{}}, room.CodeInvalidRequest},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := room.Create(testCase.newRoom, newIdleRoom(t, room.ModeVoting).buildInput(host))
			requireErrorCode(t, testCase.expected, err)
		})
	}
}

func TestCreateStoresTimesInUTCMicroseconds(t *testing.T) {
	input := newIdleRoom(t, room.ModeVoting).buildInput(host)
	input.Now = startTime.Add(1500 * time.Nanosecond).In(time.FixedZone("CET", 3600))

	records, err := room.Create(room.NewRoom{Name: "Party", Mode: room.ModeVoting}, input)

	require.NoError(t, err)
	require.Equal(t, startTime.Add(time.Microsecond), records.Room.CreatedAt)
}

func TestRoomAcceptsCommandsUntilExpiry(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting)
	f.advanceClock(24*time.Hour - time.Millisecond)

	require.Equal(t, room.GuestActive, f.join("ann").Status)
}

func TestRoomRejectsCommandsAfter24Hours(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting)
	f.advanceClock(24 * time.Hour)

	f.requireRejection(room.CodeRoomNotFound, room.Actor{}, buildJoin("ann"))
}
