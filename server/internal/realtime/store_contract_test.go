package realtime_test

import (
	"context"
	"errors"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/room"
)

// storeContract holds the behaviors that every realtime.Store has. Each starts with one room.
var storeContract = map[string]func(*testing.T, storeFixture){
	"loads a created room at version 1": func(t *testing.T, f storeFixture) {
		version, actual := f.loadRecords()

		assert.EqualValues(t, 1, version)
		assert.Equal(t, f.room, actual.Room)
		assert.Equal(t, []room.Track{f.seed}, actual.Tracks)
	},
	"finds a room by id, code and host": func(t *testing.T, f storeFixture) {
		expected := realtime.RoomSummary{ID: f.room.ID, Code: f.room.Code, HostID: f.room.HostID, ExpiresAt: f.room.ExpiresAt}

		assert.Equal(t, expected, must(f.FindRoomByID(t.Context(), f.room.ID)))
		assert.Equal(t, expected, must(f.FindRoomByCode(t.Context(), f.room.Code)))
		assert.Equal(t, expected, must(f.FindRoomByHost(t.Context(), f.room.HostID)))
	},
	"finds no room for an empty code": func(t *testing.T, f storeFixture) {
		_, err := f.FindRoomByCode(t.Context(), "")

		assert.ErrorIs(t, err, realtime.ErrRoomNotFound)
	},
	"refuses a second room of a host": func(t *testing.T, f storeFixture) {
		err := f.CreateRoom(t.Context(), room.Room{ID: "room-2", Code: "BBBBBB", HostID: hostID}, nil)

		assert.ErrorIs(t, err, realtime.ErrRoomConflict)
	},
	"refuses a code that is in use": func(t *testing.T, f storeFixture) {
		err := f.CreateRoom(t.Context(), room.Room{ID: "room-2", Code: f.room.Code, HostID: otherHostID}, nil)

		assert.ErrorIs(t, err, realtime.ErrRoomConflict)
	},
	"frees the code and the host of a deleted room": func(t *testing.T, f storeFixture) {
		require.NoError(t, f.DeleteRoom(t.Context(), f.room.ID))

		assert.NoError(t, f.CreateRoom(t.Context(), room.Room{ID: "room-2", Code: f.room.Code, HostID: hostID}, nil))
	},
	"does not recreate a deleted room": func(t *testing.T, f storeFixture) {
		require.NoError(t, f.DeleteRoom(t.Context(), f.room.ID))

		assert.ErrorIs(t, f.writeRecords(room.Writes{Room: &f.room}), realtime.ErrRoomNotFound)
		assert.ErrorIs(t, f.SaveSongs(t.Context(), f.room.ID, []room.Song{f.seed.Song}), realtime.ErrRoomNotFound)
		assert.NoError(t, f.DeleteRoom(t.Context(), f.room.ID))
	},
	"lists a room as expired from its expiry time": func(t *testing.T, f storeFixture) {
		assert.Empty(t, must(f.ListExpiredRoomIDs(t.Context(), f.room.ExpiresAt.Add(-time.Millisecond))))
		assert.Equal(t, []string{f.room.ID}, must(f.ListExpiredRoomIDs(t.Context(), f.room.ExpiresAt)))
	},
	"returns the versions of existing rooms only": func(t *testing.T, f storeFixture) {
		require.NoError(t, f.writeRecords(room.Writes{Room: &f.room}))

		actual := must(f.GetVersions(t.Context(), []string{f.room.ID, "missing"}))

		assert.Equal(t, map[string]int64{f.room.ID: 2}, actual)
	},
	"keeps the version when nothing is written": func(t *testing.T, f storeFixture) {
		f.loadRecords()

		version, _ := f.loadRecords()

		assert.EqualValues(t, 1, version)
	},
	"writes nothing when the update fails": func(t *testing.T, f storeFixture) {
		failure := errors.New("update failed")

		err := f.UpdateRoom(t.Context(), f.room.ID, func(realtime.LockedRoom) (*room.Writes, error) {
			return new(f.buildFullWrites()), failure
		})

		assert.ErrorIs(t, err, failure)
		_, actual := f.loadRecords()
		assert.Empty(t, actual.Guests)
	},
	"gives concurrent updates consecutive versions": func(t *testing.T, f storeFixture) {
		actual := make([]int64, 4)
		var writers sync.WaitGroup
		for index := range actual {
			writers.Go(func() {
				assert.NoError(t, f.UpdateRoom(context.Background(), f.room.ID, func(locked realtime.LockedRoom) (*room.Writes, error) {
					actual[index] = locked.Version
					return &room.Writes{Room: &f.room}, nil
				}))
			})
		}
		writers.Wait()

		assert.ElementsMatch(t, []int64{1, 2, 3, 4}, actual)
	},
	"loads every written record": func(t *testing.T, f storeFixture) {
		expected := f.buildFullWrites()
		require.NoError(t, f.writeRecords(expected))

		_, actual := f.loadRecords()

		assert.Equal(t, expected.Guests, actual.Guests)
		assert.ElementsMatch(t, append(expected.Tracks, f.seed), actual.Tracks)
		assert.Equal(t, expected.Battle, actual.Battle)
		assert.ElementsMatch(t, []room.Vote{trackVoteKey, battleVoteKey}, actual.Votes)
		assert.Equal(t, expected.BlockedSongs, actual.BlockedSongs)
	},
	"overwrites fields with zero values": func(t *testing.T, f storeFixture) {
		expectedRoom := room.Room{ID: f.room.ID, Code: f.room.Code, HostID: hostID}
		expectedTrack := room.Track{ID: f.seed.ID, RoomID: f.room.ID}
		require.NoError(t, f.writeRecords(room.Writes{Room: &expectedRoom, Tracks: []room.Track{expectedTrack}}))

		_, actual := f.loadRecords()

		assert.Equal(t, expectedRoom, actual.Room)
		assert.Equal(t, []room.Track{expectedTrack}, actual.Tracks)
	},
	"deletes one vote": func(t *testing.T, f storeFixture) {
		require.NoError(t, f.writeRecords(f.buildFullWrites()))
		require.NoError(t, f.writeRecords(room.Writes{DeletedVotes: []room.Vote{trackVoteKey}}))

		_, actual := f.loadRecords()

		assert.Equal(t, []room.Vote{battleVoteKey}, actual.Votes)
	},
	"deletes a battle with its votes": func(t *testing.T, f storeFixture) {
		require.NoError(t, f.writeRecords(f.buildFullWrites()))
		require.NoError(t, f.writeRecords(room.Writes{DeletedBattleID: battleVoteKey.BattleID}))

		_, actual := f.loadRecords()

		assert.Nil(t, actual.Battle)
		assert.Equal(t, []room.Vote{trackVoteKey}, actual.Votes)
	},
	"empties the block list": func(t *testing.T, f storeFixture) {
		require.NoError(t, f.writeRecords(f.buildFullWrites()))
		require.NoError(t, f.writeRecords(room.Writes{BlockedSongs: []room.BlockedSong{}}))

		_, actual := f.loadRecords()

		assert.Empty(t, actual.BlockedSongs)
	},
	"finds the song of a created track by id and by artwork": func(t *testing.T, f storeFixture) {
		assert.Equal(t, f.seed.Song, must(f.FindSong(t.Context(), f.room.ID, f.seed.CatalogID)))
		assert.Equal(t, f.seed.Song, must(f.FindSongByArtwork(t.Context(), f.room.ID, f.seed.ArtworkID)))
	},
	"replaces a song with the same catalog id": func(t *testing.T, f storeFixture) {
		expected := []room.Song{{CatalogID: f.seed.CatalogID, Title: "Renamed"}, {CatalogID: "other"}}

		require.NoError(t, f.SaveSongs(t.Context(), f.room.ID, expected))

		assert.ElementsMatch(t, expected, must(f.ListSongs(t.Context(), f.room.ID)))
	},
	"evicts the least recently saved song that no track has": func(t *testing.T, f storeFixture) {
		for _, catalogID := range []string{"saved again", "oldest", "saved again"} {
			require.NoError(t, f.SaveSongs(t.Context(), f.room.ID, []room.Song{{CatalogID: catalogID}}))
		}
		newSongs := make([]room.Song, realtime.MaxRoomSongs-2)
		for index := range newSongs {
			newSongs[index].CatalogID = strconv.Itoa(index)
		}

		for songs := range slices.Chunk(newSongs, 500) {
			require.NoError(t, f.SaveSongs(t.Context(), f.room.ID, songs))
		}

		_, err := f.FindSong(t.Context(), f.room.ID, "oldest")
		assert.ErrorIs(t, err, realtime.ErrSongNotFound)
		actualCount := len(must(f.ListSongs(t.Context(), f.room.ID)))
		assert.Equal(t, realtime.MaxRoomSongs, actualCount)
	},
	"keeps songs apart by room": func(t *testing.T, f storeFixture) {
		_, err := f.FindSong(t.Context(), "room-2", f.seed.CatalogID)

		assert.ErrorIs(t, err, realtime.ErrSongNotFound)
		assert.Empty(t, must(f.ListSongs(t.Context(), "room-2")))
	},
}
