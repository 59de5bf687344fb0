package room_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestCleanSongDropsCharactersThatCannotBeStored(t *testing.T) {
	actual, err := room.CleanSong(room.Song{CatalogID: "a", Title: " One\x00\nTwo\xff ", Artist: "\u202eDuo\x07"})

	require.NoError(t, err)
	require.Equal(t, room.Song{CatalogID: "a", Title: "One Two", Artist: "Duo"}, actual)
}

func TestCleanSongRejectsCatalogIDThatCannotBeStored(t *testing.T) {
	for _, catalogID := range []string{"", "a\x00", "a\xff"} {
		_, err := room.CleanSong(room.Song{CatalogID: catalogID})
		requireErrorCode(t, room.CodeInvalidRequest, err)
	}
}

func TestEnqueueCleansSong(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting)

	f.enqueueSong(room.EnqueuePick, room.Song{CatalogID: "a", Title: "One\x00"})

	require.Equal(t, "One", f.getTrack("a").Title)
}

func TestMatchSongsIgnoresCaseAccentsPunctuationAndWordOrder(t *testing.T) {
	expected := room.Song{CatalogID: "a", Title: "Don’t Say Déjà Vu", Artist: "The Night-Owls"}
	songs := []room.Song{buildSong("b"), expected}

	for _, term := range []string{"deja", "DÉJÀ", "don't", "dont say", "owls deja", " night owl "} {
		require.Equal(t, []room.Song{expected}, room.MatchSongs(songs, term), "term=%q", term)
	}
}

func TestMatchSongsRequiresEveryWord(t *testing.T) {
	require.Empty(t, room.MatchSongs([]room.Song{buildSong("a")}, "title missing"))
}

func TestMatchSongsFindsNothingForTermWithoutWords(t *testing.T) {
	require.Empty(t, room.MatchSongs([]room.Song{buildSong("a")}, " %_ "))
}

func TestMatchSongsReturnsAtMost50(t *testing.T) {
	var songs []room.Song
	for number := range 60 {
		songs = append(songs, buildSong(fmt.Sprint(number)))
	}

	require.Equal(t, songs[:50], room.MatchSongs(songs, "title"))
}
