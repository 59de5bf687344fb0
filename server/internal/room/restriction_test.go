package room_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

const hourMs = 60 * 60 * 1000

func newRestrictedRoom(t *testing.T, settings room.UpdateSettings) *fixture {
	t.Helper()
	f := newPlayingRoom(t, room.ModeVoting)
	f.mustApply(host, settings)
	return f
}

// requireSongRejection checks that a search result and a request give the same code.
func (f *fixture) requireSongRejection(expected room.ErrorCode, song room.Song) {
	require.Equal(f.t, expected, f.state.GetSongRejection(song, f.now))
	f.requireRejection(expected, asGuest("cat"), room.Request{Song: song})
}

func (f *fixture) requireSongAccepted(song room.Song) {
	require.Empty(f.t, f.state.GetSongRejection(song, f.now))
	require.NotEmpty(f.t, f.mustApply(asGuest("cat"), room.Request{Song: song}).Events)
}

func buildExplicitSong(catalogID string) room.Song {
	song := buildSong(catalogID)
	song.IsExplicit = true
	return song
}

// buildOtherAlbumSong returns the song of buildSong(catalogID) as another album would list it.
func buildOtherAlbumSong(catalogID string) room.Song {
	return room.Song{CatalogID: "other-album", Title: "TÍTLE - " + catalogID + "!", Artist: "artist"}
}

func TestExplicitSongIsAcceptedByDefault(t *testing.T) {
	newPlayingRoom(t, room.ModeVoting).requireSongAccepted(buildExplicitSong("x"))
}

func TestExplicitFilterRejectsOnlyMarkedSongs(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{IsExplicitBlocked: new(true)})

	f.requireSongRejection(room.CodeSongExplicit, buildExplicitSong("x"))
	f.requireSongAccepted(buildSong("y"))
}

func TestMaxDurationAllowsLimitButNotOneMillisecondMore(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{MaxDurationMs: new(600_000)})

	f.requireSongAccepted(room.Song{CatalogID: "x", DurationMs: 600_000})
	f.requireSongRejection(room.CodeSongTooLong, room.Song{CatalogID: "y", DurationMs: 600_001})
}

func TestCooldownRejectsSongWhileItPlays(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{RepeatCooldownMs: new(hourMs)})

	f.requireSongRejection(room.CodeSongPlaying, buildSong("seed"))
	f.requireSongRejection(room.CodeSongInCooldown, buildOtherAlbumSong("seed"))
}

func TestCooldownCountsFromEndOfLastPlay(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{RepeatCooldownMs: new(hourMs)})
	f.advanceClock(3 * time.Minute)
	f.endTrack()

	f.advanceClock(59 * time.Minute)
	f.requireSongRejection(room.CodeSongInCooldown, buildSong("seed"))
	f.advanceClock(2 * time.Minute)
	f.requireSongAccepted(buildSong("seed"))
}

func TestCooldownMatchesNormalizedTitleAndArtist(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{RepeatCooldownMs: new(hourMs)})
	f.endTrack()

	f.requireSongRejection(room.CodeSongInCooldown, buildOtherAlbumSong("seed"))
}

func TestCooldownAcceptsSameTitleByAnotherArtist(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{RepeatCooldownMs: new(hourMs)})

	f.requireSongAccepted(room.Song{CatalogID: "cover", Title: buildSong("seed").Title, Artist: "Tribute"})
}

func TestCooldownDoesNotMatchUntitledSongs(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{RepeatCooldownMs: new(hourMs)})
	f.enqueueSong(room.EnqueuePick, room.Song{CatalogID: "x"})
	f.endTrack()

	f.requireSongAccepted(room.Song{CatalogID: "y"})
}

func TestCooldownIgnoresUnplayableTrack(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{RepeatCooldownMs: new(hourMs)})
	f.mustApply(host, room.Skip{EndedTrackID: "seed", Reason: room.SkipUnplayable})

	f.requireSongAccepted(buildSong("seed"))
}

func TestRemoveAndBlockRebuildsBattleAndRejectsNextRequest(t *testing.T) {
	f := newBattleRoom(t)
	f.request("cat", "c1")

	f.mustApply(host, room.Remove{TrackID: "a1", ShouldBlock: true})

	require.Equal(t, []string{"b1", "c1"}, f.getPair())
	f.requireSongRejection(room.CodeSongBlocked, buildSong("a1"))
}

func TestBlockMatchesSongFromAnotherAlbum(t *testing.T) {
	f := newBattleRoom(t)
	f.mustApply(host, room.Remove{TrackID: "a1", ShouldBlock: true})

	f.requireSongRejection(room.CodeSongBlocked, buildOtherAlbumSong("a1"))
}

func TestRemoveWithoutBlockAllowsNewRequest(t *testing.T) {
	f := newBattleRoom(t)
	f.mustApply(host, room.Remove{TrackID: "a1"})

	f.requireSongAccepted(buildSong("a1"))
}

func TestUnblockAllowsSongAndEmitsEmptyList(t *testing.T) {
	f := newBattleRoom(t)
	f.mustApply(host, room.Remove{TrackID: "a1", ShouldBlock: true})

	actual := f.mustApply(host, room.Unblock{CatalogID: "a1"})

	require.Equal(t, []room.BlockedSong{}, actual.Events[0].Changes.BlockedSongs)
	f.requireSongAccepted(buildSong("a1"))
}

func TestRestrictionsDoNotApplyToHostPicks(t *testing.T) {
	f := newRestrictedRoom(t, room.UpdateSettings{
		IsExplicitBlocked: new(true), MaxDurationMs: new(1000), AreRequestsPaused: new(true),
	})

	f.enqueueSong(room.EnqueuePick, buildExplicitSong("h1"))

	require.Equal(t, []string{"h1"}, f.playToEnd())
}

func TestRestrictionsDoNotApplyToQueuedTracks(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1")

	f.mustApply(host, room.UpdateSettings{MaxDurationMs: new(1000)})

	require.Equal(t, []string{"a1"}, f.playToEnd())
}
