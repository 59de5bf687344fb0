package realtime

import (
	"context"
	"errors"
	"time"

	"auxpopuli/server/internal/room"
)

// The errors of a Store.
var (
	ErrRoomNotFound = errors.New("room not found")
	ErrRoomConflict = errors.New("code or host already has a room")
	ErrSongNotFound = errors.New("song not found")
)

// MaxRoomSongs bounds the songs that a SongStore keeps per room. It exceeds the tracks that a
// host may add, whose songs are never evicted.
const MaxRoomSongs = 10_000

// RoomSummary holds the fields that identify a room and never change.
type RoomSummary struct {
	ID        string
	Code      string
	HostID    string
	ExpiresAt time.Time
}

// LockedRoom is a room inside a transaction that excludes every other writer.
type LockedRoom struct {
	// Version is the committed roomVersion.
	Version int64
	// LoadRecords reads the room's rows at Version.
	LoadRecords func() (room.Records, error)
}

// UpdateFunc decides what a transaction writes. It returns nil for no change.
type UpdateFunc func(LockedRoom) (*room.Writes, error)

// Store is the source of truth for rooms. Every method ends within a few seconds. A method that
// names a missing room returns ErrRoomNotFound, unless its comment says otherwise.
type Store interface {
	SongStore

	// CreateRoom inserts a room at version 1 with its tracks and their songs, or returns
	// ErrRoomConflict.
	CreateRoom(ctx context.Context, newRoom room.Room, tracks []room.Track) error
	// FindRoomByID, FindRoomByCode and FindRoomByHost also return a room that has expired.
	FindRoomByID(ctx context.Context, roomID string) (RoomSummary, error)
	FindRoomByCode(ctx context.Context, code string) (RoomSummary, error)
	FindRoomByHost(ctx context.Context, hostID string) (RoomSummary, error)
	// ListExpiredRoomIDs returns the rooms whose ExpiresAt is at or before now.
	ListExpiredRoomIDs(ctx context.Context, now time.Time) ([]string, error)
	// GetVersions returns the version of each room that exists, by id.
	GetVersions(ctx context.Context, roomIDs []string) (map[string]int64, error)
	// UpdateRoom locks the room and commits the writes that update returns as the next version.
	// After any other error than update's own, the commit may or may not have happened.
	UpdateRoom(ctx context.Context, roomID string, update UpdateFunc) error
	// DeleteRoom deletes every row of the room. A missing room is not an error.
	DeleteRoom(ctx context.Context, roomID string) error
}

// SongStore keeps the songs that a room's host has reported. It does not delay UpdateRoom.
type SongStore interface {
	// SaveSongs inserts songs, or replaces those with the same CatalogID. The ids are distinct.
	// Beyond MaxRoomSongs it evicts the least recently saved songs that no track has.
	SaveSongs(ctx context.Context, roomID string, songs []room.Song) error
	// FindSong and FindSongByArtwork return ErrSongNotFound, also for a missing room.
	FindSong(ctx context.Context, roomID, catalogID string) (room.Song, error)
	FindSongByArtwork(ctx context.Context, roomID, artworkID string) (room.Song, error)
	// ListSongs returns the songs in any order, and none for a missing room.
	ListSongs(ctx context.Context, roomID string) ([]room.Song, error)
}
