// Package memory keeps accounts and rooms in memory, for tests that run without PostgreSQL.
package memory

import (
	"context"
	"sync"
	"time"

	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/room"
)

// RoomStore implements realtime.Store with one lock for all rooms.
type RoomStore struct {
	mutex sync.Mutex
	rooms map[string]*storedRoom
}

// NewRoomStore returns an empty RoomStore.
func NewRoomStore() *RoomStore {
	return &RoomStore{rooms: map[string]*storedRoom{}}
}

// CreateRoom implements realtime.Store.
func (s *RoomStore) CreateRoom(_ context.Context, newRoom room.Room, tracks []room.Track) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, other := range s.rooms {
		if other.room.Code == newRoom.Code || other.room.HostID == newRoom.HostID {
			return realtime.ErrRoomConflict
		}
	}
	stored := newStoredRoom()
	stored.commitWrites(room.Writes{Room: &newRoom, Tracks: tracks})
	for _, track := range tracks {
		stored.songs = append(stored.songs, track.Song)
	}
	s.rooms[newRoom.ID] = stored
	return nil
}

// FindRoomByID implements realtime.Store.
func (s *RoomStore) FindRoomByID(_ context.Context, roomID string) (realtime.RoomSummary, error) {
	return s.findRoom(func(record room.Room) bool { return record.ID == roomID })
}

// FindRoomByCode implements realtime.Store.
func (s *RoomStore) FindRoomByCode(_ context.Context, code string) (realtime.RoomSummary, error) {
	return s.findRoom(func(record room.Room) bool { return record.Code == code })
}

// FindRoomByHost implements realtime.Store.
func (s *RoomStore) FindRoomByHost(_ context.Context, hostID string) (realtime.RoomSummary, error) {
	return s.findRoom(func(record room.Room) bool { return record.HostID == hostID })
}

func (s *RoomStore) findRoom(isMatch func(room.Room) bool) (realtime.RoomSummary, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, stored := range s.rooms {
		if record := stored.room; isMatch(record) {
			return realtime.RoomSummary{ID: record.ID, Code: record.Code, HostID: record.HostID, ExpiresAt: record.ExpiresAt}, nil
		}
	}
	return realtime.RoomSummary{}, realtime.ErrRoomNotFound
}

// ListExpiredRoomIDs implements realtime.Store.
func (s *RoomStore) ListExpiredRoomIDs(_ context.Context, now time.Time) ([]string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var roomIDs []string
	for roomID, stored := range s.rooms {
		if stored.room.IsExpired(now) {
			roomIDs = append(roomIDs, roomID)
		}
	}
	return roomIDs, nil
}

// GetVersions implements realtime.Store.
func (s *RoomStore) GetVersions(_ context.Context, roomIDs []string) (map[string]int64, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	versions := map[string]int64{}
	for _, roomID := range roomIDs {
		if stored, exists := s.rooms[roomID]; exists {
			versions[roomID] = stored.version
		}
	}
	return versions, nil
}

// UpdateRoom implements realtime.Store.
func (s *RoomStore) UpdateRoom(_ context.Context, roomID string, update realtime.UpdateFunc) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	stored, exists := s.rooms[roomID]
	if !exists {
		return realtime.ErrRoomNotFound
	}
	writes, err := update(realtime.LockedRoom{
		Version:     stored.version,
		LoadRecords: func() (room.Records, error) { return stored.copyRecords(), nil },
	})
	if err == nil && writes != nil {
		stored.commitWrites(*writes)
	}
	return err
}

// DeleteRoom implements realtime.Store.
func (s *RoomStore) DeleteRoom(_ context.Context, roomID string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.rooms, roomID)
	return nil
}
