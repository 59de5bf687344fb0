package realtime_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"auxpopuli/server/dev/memory"
	"auxpopuli/server/dev/testdatabase"
	"auxpopuli/server/internal/postgres"
	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/room"
)

var (
	trackVoteKey  = room.Vote{TrackID: "track-2", GuestID: "guest-1"}
	battleVoteKey = room.Vote{TrackID: "track-2", GuestID: "guest-1", BattleID: "battle-1"}
)

func TestMemoryStoreMeetsContract(t *testing.T) {
	for name, testBehavior := range storeContract {
		t.Run(name, func(t *testing.T) { testBehavior(t, newStoreFixture(t, memory.NewRoomStore())) })
	}
}

func TestPostgresStoreMeetsContract(t *testing.T) {
	db := openDatabaseWithHosts(t)
	for name, testBehavior := range storeContract {
		t.Run(name, func(t *testing.T) {
			require.NoError(t, db.Exec("DELETE FROM rooms").Error)
			testBehavior(t, newStoreFixture(t, postgres.NewRoomStore(db)))
		})
	}
}

func TestPostgresStoreLeavesNoRowOfDeletedRoom(t *testing.T) {
	db := openDatabaseWithHosts(t)
	f := newStoreFixture(t, postgres.NewRoomStore(db))
	require.NoError(t, f.writeRecords(f.buildFullWrites()))

	require.NoError(t, f.DeleteRoom(t.Context(), f.room.ID))

	for _, table := range []string{"rooms", "guests", "tracks", "votes", "battles", "blocked_songs", "room_songs"} {
		var rowCount int64
		require.NoError(t, db.Table(table).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}

func TestPostgresStoreSavesSongsWhileTheRoomIsLocked(t *testing.T) {
	f := newStoreFixture(t, postgres.NewRoomStore(openDatabaseWithHosts(t)))

	err := f.UpdateRoom(t.Context(), f.room.ID, func(realtime.LockedRoom) (*room.Writes, error) {
		return nil, f.SaveSongs(t.Context(), f.room.ID, []room.Song{{CatalogID: "found"}})
	})

	assert.NoError(t, err)
}

func openDatabaseWithHosts(t *testing.T) *gorm.DB {
	db := testdatabase.Open(t)
	for _, id := range []string{hostID, otherHostID} {
		require.NoError(t, db.Exec(
			`INSERT INTO host_accounts (id, email_hash, password_hash, session_version, music_linked, created_at)
			VALUES (?, sha256(convert_to(?, 'UTF8')), '', 0, true, now())`, id, id).Error)
	}
	return db
}

type storeFixture struct {
	realtime.Store
	t    *testing.T
	room room.Room
	seed room.Track
}

// newStoreFixture creates a room and a track with a distinct value in every stored field.
func newStoreFixture(t *testing.T, store realtime.Store) storeFixture {
	f := storeFixture{Store: store, t: t}
	f.room = room.Room{
		ID: "room-1", Code: "K7MQ4X", HostID: hostID, Name: "Friday 🎉", Theme: "lagoon",
		Mode: room.ModeBattle, PendingMode: room.ModeVoting, Cap: 8,
		CreatedAt: startTime, ExpiresAt: startTime.Add(room.Lifetime),
		Settings: room.Settings{
			IsFallbackEnabled: true, IsExplicitBlocked: true, IsLocked: true, AreRequestsPaused: true,
			MaxDurationMs: 600_000, RepeatCooldownMs: 3_600_000,
		},
		NowPlayingID: "track-1", IsPlaying: true, PositionMs: 1234, PositionReportedAt: startTime.Add(time.Second),
		HostStatus: room.HostOnline, HostDeviceID: "phone", HostConnectionID: "connection-1",
		HostLastSeenAt: startTime.Add(time.Millisecond),
		BattleID:       "battle-1", ChampionGuestID: "guest-1", ExcludedGuestID: "guest-2",
	}
	f.seed = room.Track{
		Song: room.Song{CatalogID: "seed", Title: "Déjà Vu", Artist: "O'Neil", DurationMs: 180_000, ArtworkID: "cover", IsExplicit: true},
		ID:   "track-1", RoomID: f.room.ID, RequestedBy: room.HostRequester, CommandID: "command-1",
		RequestedAt: startTime, EndedAt: startTime.Add(time.Minute), Status: room.TrackPlayed,
		IsSeed: true, IsFallback: true, IsUnplayable: true, Wins: 1, Sequence: 2, PlayIndex: 3,
	}
	require.NoError(t, store.CreateRoom(t.Context(), f.room, []room.Track{f.seed}))
	return f
}

func (f storeFixture) buildFullWrites() room.Writes {
	votes := []room.Vote{trackVoteKey, battleVoteKey}
	for index := range votes {
		votes[index].RoomID, votes[index].CastAt = f.room.ID, startTime
	}
	return room.Writes{
		Guests: []room.Guest{{
			ID: "guest-1", RoomID: f.room.ID, Name: "Maya", JoinedAt: startTime,
			Status: room.GuestActive, Streak: 2, Sequence: 1, TokenHash: "hash",
		}},
		Tracks: []room.Track{{ID: "track-2", RoomID: f.room.ID, RequestedAt: startTime, Status: room.TrackBattling}},
		Battle: &room.Battle{
			ID: "battle-1", RoomID: f.room.ID, TrackAID: "track-1", TrackBID: "track-2",
			Status: room.BattleDecided, WinnerTrackID: "track-2", IsProvisional: true, ChampionGuestID: "guest-1",
		},
		InsertedVotes: votes,
		BlockedSongs:  []room.BlockedSong{{CatalogID: "z", Title: "Last", Artist: "Zed"}, {CatalogID: "a"}},
	}
}

func (f storeFixture) writeRecords(writes room.Writes) error {
	return f.UpdateRoom(context.Background(), f.room.ID, func(realtime.LockedRoom) (*room.Writes, error) { return &writes, nil })
}

func (f storeFixture) loadRecords() (int64, room.Records) {
	return loadRecords(f.t, f.Store, f.room.ID)
}

func loadRecords(t *testing.T, store realtime.Store, roomID string) (version int64, records room.Records) {
	require.NoError(t, store.UpdateRoom(t.Context(), roomID, func(locked realtime.LockedRoom) (_ *room.Writes, err error) {
		version = locked.Version
		records, err = locked.LoadRecords()
		return nil, err
	}))
	return version, records
}
