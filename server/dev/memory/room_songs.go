package memory

import (
	"context"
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
	isReplaced := map[string]bool{}
	for _, song := range songs {
		isReplaced[song.CatalogID] = true
	}
	stored.songs = slices.DeleteFunc(stored.songs, func(song room.Song) bool { return isReplaced[song.CatalogID] })
	stored.songs = append(stored.songs, songs...)
	stored.evictExcessSongs()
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
		return slices.Clone(stored.songs)
	}
	return nil
}

func (s *storedRoom) evictExcessSongs() {
	hasTrack := map[string]bool{}
	for _, track := range s.tracks {
		hasTrack[track.CatalogID] = true
	}
	excessCount := len(s.songs) - realtime.MaxRoomSongs
	var keptSongs []room.Song
	for _, song := range s.songs {
		if excessCount > 0 && !hasTrack[song.CatalogID] {
			excessCount--
		} else {
			keptSongs = append(keptSongs, song)
		}
	}
	s.songs = keptSongs
}
