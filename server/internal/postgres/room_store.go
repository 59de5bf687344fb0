package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/room"
)

// roomQueryTimeout covers a query, or a transaction from BEGIN to COMMIT. It exceeds
// frozenClientTimeout, so that a transaction outlasts the row lock of a frozen instance.
const roomQueryTimeout = 4 * time.Second

// RoomStore implements realtime.Store.
type RoomStore struct {
	db *gorm.DB
}

// NewRoomStore returns a RoomStore on a migrated database.
func NewRoomStore(db *gorm.DB) *RoomStore {
	return &RoomStore{db: db}
}

// CreateRoom implements realtime.Store.
func (s *RoomStore) CreateRoom(ctx context.Context, newRoom room.Room, tracks []room.Track) error {
	return s.runQuery(ctx, "create room", func(db *gorm.DB) error {
		return db.Transaction(func(tx *gorm.DB) error {
			err := tx.Create(new(roomRow(newRoom))).Error
			if errors.Is(err, gorm.ErrDuplicatedKey) {
				return realtime.ErrRoomConflict
			}
			if err != nil {
				return err
			}
			if err := writeTracks(tx, newRoom.ID, room.Writes{Tracks: tracks}); err != nil {
				return err
			}
			return upsertSongs(tx, newRoom.ID, convertRows(tracks, func(track room.Track) room.Song { return track.Song }))
		})
	})
}

// FindRoomByID implements realtime.Store.
func (s *RoomStore) FindRoomByID(ctx context.Context, roomID string) (realtime.RoomSummary, error) {
	return s.findRoom(ctx, "id = ?", roomID)
}

// FindRoomByCode implements realtime.Store.
func (s *RoomStore) FindRoomByCode(ctx context.Context, code string) (realtime.RoomSummary, error) {
	return s.findRoom(ctx, "code = ?", code)
}

// FindRoomByHost implements realtime.Store.
func (s *RoomStore) FindRoomByHost(ctx context.Context, hostID string) (realtime.RoomSummary, error) {
	return s.findRoom(ctx, "host_id = ?", hostID)
}

func (s *RoomStore) findRoom(ctx context.Context, condition, value string) (realtime.RoomSummary, error) {
	var summary realtime.RoomSummary
	err := s.runQuery(ctx, "find room", func(db *gorm.DB) error {
		err := db.Model(&roomRow{}).Where(condition, value).Take(&summary).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return realtime.ErrRoomNotFound
		}
		return err
	})
	summary.ExpiresAt = summary.ExpiresAt.UTC()
	return summary, err
}

// ListExpiredRoomIDs implements realtime.Store.
func (s *RoomStore) ListExpiredRoomIDs(ctx context.Context, now time.Time) ([]string, error) {
	var roomIDs []string
	err := s.runQuery(ctx, "list expired rooms", func(db *gorm.DB) error {
		return db.Model(&roomRow{}).Where("expires_at <= ?", now).Pluck("id", &roomIDs).Error
	})
	return roomIDs, err
}

// GetVersions implements realtime.Store.
func (s *RoomStore) GetVersions(ctx context.Context, roomIDs []string) (map[string]int64, error) {
	var rows []struct {
		ID      string
		Version int64
	}
	err := s.runQuery(ctx, "get room versions", func(db *gorm.DB) error {
		return db.Raw("SELECT id, version FROM rooms WHERE id = ANY(?)", toTextArray(roomIDs)).Find(&rows).Error
	})
	versions := make(map[string]int64, len(rows))
	for _, row := range rows {
		versions[row.ID] = row.Version
	}
	return versions, err
}

// UpdateRoom implements realtime.Store.
func (s *RoomStore) UpdateRoom(ctx context.Context, roomID string, update realtime.UpdateFunc) error {
	return s.runQuery(ctx, "update room", func(db *gorm.DB) error {
		return runRoomTransaction(db, func(tx *gorm.DB, transaction *roomTransaction) error {
			version, err := transaction.lockRoom(tx.Statement.Context, roomID)
			if err != nil {
				return err
			}
			writes, err := update(realtime.LockedRoom{
				Version:     version,
				LoadRecords: func() (room.Records, error) { return loadRecords(tx, roomID) },
			})
			if err != nil || writes == nil {
				return err
			}
			if err := applyWrites(tx, roomID, *writes); err != nil {
				return err
			}
			return transaction.commit(tx.Statement.Context)
		})
	})
}

// DeleteRoom implements realtime.Store. The foreign keys cascade to every other table.
func (s *RoomStore) DeleteRoom(ctx context.Context, roomID string) error {
	return s.runQuery(ctx, "delete room", func(db *gorm.DB) error {
		return db.Where("id = ?", roomID).Delete(&roomRow{}).Error
	})
}

func (s *RoomStore) runQuery(ctx context.Context, operation string, query func(*gorm.DB) error) error {
	ctx, cancel := context.WithTimeout(ctx, roomQueryTimeout)
	defer cancel()
	if err := query(s.db.WithContext(ctx)); err != nil {
		return fmt.Errorf("%s: %w", operation, err)
	}
	return nil
}

// toTextArray passes values as one parameter. GORM would expand a slice into one per element,
// and PostgreSQL would then prepare a statement for every length.
func toTextArray(values []string) pgtype.Array[string] {
	dimension := pgtype.ArrayDimension{Length: int32(len(values)), LowerBound: 1}
	return pgtype.Array[string]{Elements: values, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}
