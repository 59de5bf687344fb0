package memory

import (
	"context"
	"maps"
	"slices"

	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/room"
)

// SaveSongs implements realtime.SongStore.
func (s *RoomStore) SaveSongs(_ context.Context, roomID string, songs []room.Song) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	stored, exists := s.rooms[roomID]
	if !exists {
		return realtime.ErrRoomNotFound
	}
	for _, song := range songs {
		stored.songs[song.CatalogID] = song
	}
	return nil
}

// FindSong implements realtime.SongStore.
func (s *RoomStore) FindSong(_ context.Context, roomID, catalogID string) (room.Song, error) {
	return s.findSong(roomID, func(song room.Song) bool { return song.CatalogID == catalogID })
}

// FindSongByArtwork implements realtime.SongStore.
func (s *RoomStore) FindSongByArtwork(_ context.Context, roomID, artworkID string) (room.Song, error) {
	return s.findSong(roomID, func(song room.Song) bool { return song.ArtworkID == artworkID })
}

// ListSongs implements realtime.SongStore.
func (s *RoomStore) ListSongs(_ context.Context, roomID string) ([]room.Song, error) {
	return s.copySongs(roomID), nil
}

func (s *RoomStore) findSong(roomID string, isMatch func(room.Song) bool) (room.Song, error) {
	songs := s.copySongs(roomID)
	if index := slices.IndexFunc(songs, isMatch); index >= 0 {
		return songs[index], nil
	}
	return room.Song{}, realtime.ErrSongNotFound
}

func (s *RoomStore) copySongs(roomID string) []room.Song {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if stored, exists := s.rooms[roomID]; exists {
		return slices.Collect(maps.Values(stored.songs))
	}
	return nil
}
