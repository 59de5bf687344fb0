package room_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

// newFallbackRoom returns a playing room with the fallback track f1 queued.
func newFallbackRoom(t *testing.T, mode room.Mode) *fixture {
	t.Helper()
	f := newPlayingRoom(t, mode)
	f.mustApply(host, room.UpdateSettings{IsFallbackEnabled: new(true)})
	f.enqueue(room.EnqueueFallback, "f1")
	return f
}

func buildFallback(song room.Song) room.Enqueue {
	return room.Enqueue{Song: song, Kind: room.EnqueueFallback}
}

func TestFallbackPlaysAsHostTrackWhenNothingElseCan(t *testing.T) {
	f := newFallbackRoom(t, room.ModeVoting)

	require.Equal(t, []string{"f1"}, f.playToEnd())
	require.True(t, f.getTrack("f1").IsFallback)
	require.Equal(t, room.HostRequester, f.getTrack("f1").RequestedBy)
}

func TestFallbackIsRejectedWhileSettingIsOff(t *testing.T) {
	newPlayingRoom(t, room.ModeVoting).requireRejection(room.CodeFallbackNotNeeded, host, buildFallback(buildSong("f1")))
}

func TestSecondQueuedFallbackIsRejected(t *testing.T) {
	newFallbackRoom(t, room.ModeVoting).requireRejection(room.CodeFallbackNotNeeded, host, buildFallback(buildSong("f2")))
}

func TestFallbackIsRejectedWhileRequestIsQueued(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{IsFallbackEnabled: new(true)})
	f.request("ann", "a1")

	f.requireRejection(room.CodeFallbackNotNeeded, host, buildFallback(buildSong("f1")))
}

func TestFallbackDoesNotBattle(t *testing.T) {
	f := newFallbackRoom(t, room.ModeBattle)

	f.request("ann", "a1")

	require.Empty(t, f.getRoom().BattleID)
}

func TestFallbackDoesNotOutrankRequest(t *testing.T) {
	runInEveryMode(t, func(t *testing.T, mode room.Mode) {
		f := newFallbackRoom(t, mode)

		f.request("ann", "a1")

		require.Equal(t, []string{"a1", "f1"}, f.playToEnd())
	})
}

func TestFallbackDoesNotOutrankExcludedGuest(t *testing.T) {
	f := newStreakRoom(t, 3)
	f.mustApply(host, room.UpdateSettings{IsFallbackEnabled: new(true)})
	f.enqueue(room.EnqueueFallback, "f1")

	f.request("ann", "a4")

	require.Equal(t, "a4", f.getRoom().NextTrackID)
}

func TestFallbackRejectsVotes(t *testing.T) {
	f := newFallbackRoom(t, room.ModeVoting)

	f.requireRejection(room.CodeVotingDisabled, asGuest("ann"), f.buildVote("f1"))
}

func TestFallbackObeysSongRestrictions(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{
		IsFallbackEnabled: new(true), IsExplicitBlocked: new(true),
		MaxDurationMs: new(songDurationMs), RepeatCooldownMs: new(hourMs),
	})
	f.request("ann", "blocked")
	f.mustApply(host, room.Remove{TrackID: "blocked", ShouldBlock: true})
	f.endTrack()

	for expected, song := range map[room.ErrorCode]room.Song{
		room.CodeSongExplicit:   buildExplicitSong("explicit"),
		room.CodeSongBlocked:    buildSong("blocked"),
		room.CodeSongTooLong:    {CatalogID: "long", DurationMs: songDurationMs + 1},
		room.CodeSongInCooldown: buildSong("seed"),
	} {
		f.requireRejection(expected, host, buildFallback(song))
	}
}

func TestQueuedFallbackIsDroppedWhenSettingsExcludeIt(t *testing.T) {
	for _, settings := range []room.UpdateSettings{{IsFallbackEnabled: new(false)}, {MaxDurationMs: new(1000)}} {
		f := newFallbackRoom(t, room.ModeVoting)

		f.mustApply(host, settings)

		require.Equal(t, room.TrackRemoved, f.getTrack("f1").Status)
		require.Empty(t, f.getRoom().NextTrackID)
	}
}

func TestRequestReplacesQueuedFallbackOfSameSong(t *testing.T) {
	f := newFallbackRoom(t, room.ModeVoting)

	f.requireSongAccepted(buildSong("f1"))

	require.Equal(t, room.TrackRemoved, f.getTrack("f1").Status)
	require.Equal(t, "cat", f.getTrack(f.getRoom().NextTrackID).RequestedBy)
}
