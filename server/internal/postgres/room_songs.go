package postgres

import (
	"context"
	"errors"
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/room"
)

// SaveSongs implements realtime.SongStore. It locks the room's key before the songs, in the order
// of DeleteRoom, so that the two cannot deadlock. That lock does not conflict with UpdateRoom.
func (s *RoomStore) SaveSongs(ctx context.Context, roomID string, songs []room.Song) error {
	return s.runQuery(ctx, "save songs", func(db *gorm.DB) error {
		return db.Transaction(func(tx *gorm.DB) error {
			lock := tx.Exec("SELECT 1 FROM rooms WHERE id = ? FOR KEY SHARE", roomID)
			if lock.Error != nil {
				return lock.Error
			}
			if lock.RowsAffected == 0 {
				return realtime.ErrRoomNotFound
			}
			if err := upsertSongs(tx, roomID, songs); err != nil {
				return err
			}
			return evictExcessSongs(tx, roomID)
		})
	})
}

// FindSong implements realtime.SongStore.
func (s *RoomStore) FindSong(ctx context.Context, roomID, catalogID string) (room.Song, error) {
	return s.findSong(ctx, "room_id = ? AND catalog_id = ?", roomID, catalogID)
}

// FindSongByArtwork implements realtime.SongStore.
func (s *RoomStore) FindSongByArtwork(ctx context.Context, roomID, artworkID string) (room.Song, error) {
	return s.findSong(ctx, "room_id = ? AND artwork_id = ?", roomID, artworkID)
}

// ListSongs implements realtime.SongStore.
func (s *RoomStore) ListSongs(ctx context.Context, roomID string) ([]room.Song, error) {
	var songs []room.Song
	err := s.runQuery(ctx, "list songs", func(db *gorm.DB) error {
		return db.Model(&roomSongRow{}).Where("room_id = ?", roomID).Find(&songs).Error
	})
	return songs, err
}

func (s *RoomStore) findSong(ctx context.Context, condition string, values ...any) (room.Song, error) {
	var row roomSongRow
	err := s.runQuery(ctx, "find song", func(db *gorm.DB) error {
		err := db.Where(condition, values...).Take(&row).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return realtime.ErrSongNotFound
		}
		return err
	})
	return row.Song, err
}

// upsertSongs writes in key order, so that concurrent searches with common songs cannot deadlock.
func upsertSongs(db *gorm.DB, roomID string, songs []room.Song) error {
	rows := convertRows(songs, func(song room.Song) roomSongRow { return roomSongRow{Song: song, RoomID: roomID} })
	slices.SortFunc(rows, func(left, right roomSongRow) int { return strings.Compare(left.CatalogID, right.CatalogID) })
	return insertRows(db, rows, clause.OnConflict{
		Columns:   []clause.Column{{Name: "room_id"}, {Name: "catalog_id"}},
		UpdateAll: true,
		DoUpdates: clause.AssignmentColumns([]string{"saved_at"}),
	})
}

// evictExcessSongs skips the rows that a concurrent SaveSongs has locked, so it never waits.
func evictExcessSongs(tx *gorm.DB, roomID string) error {
	var songCount int64
	err := tx.Model(&roomSongRow{}).Where("room_id = ?", roomID).Count(&songCount).Error
	if err != nil || songCount <= realtime.MaxRoomSongs {
		return err
	}
	return tx.Exec(`
		DELETE FROM room_songs WHERE room_id = @roomID AND catalog_id = ANY (ARRAY (
			SELECT catalog_id FROM room_songs
			WHERE room_id = @roomID AND catalog_id NOT IN (SELECT catalog_id FROM tracks WHERE room_id = @roomID)
			ORDER BY saved_at LIMIT @excessCount FOR UPDATE SKIP LOCKED
		))`,
		map[string]any{"roomID": roomID, "excessCount": songCount - realtime.MaxRoomSongs}).Error
}
