package room

import (
	"slices"
	"strings"
)

func (command Unblock) apply(change *transition) error {
	if err := change.Authorize(change.Actor, RoleHost); err != nil {
		return err
	}
	index, isBlocked := change.searchBlockedSongs(command.CatalogID)
	if !isBlocked {
		return nil
	}
	change.blockedSongs = slices.Delete(change.blockedSongs, index, index+1)
	change.isBlockListChanged = true
	change.emitEvent(EventSettings)
	return nil
}

func (change *transition) blockSong(song Song) {
	if _, isBlocked := change.searchBlockedSongs(song.CatalogID); !isBlocked {
		change.insertBlockedSong(BlockedSong{CatalogID: song.CatalogID, Title: song.Title, Artist: song.Artist})
		change.isBlockListChanged = true
	}
}

// insertBlockedSong keeps the list in CatalogID order, so that it is the same after a restore.
func (state *State) insertBlockedSong(song BlockedSong) {
	index, _ := state.searchBlockedSongs(song.CatalogID)
	entry := blockedEntry{BlockedSong: song, matchKey: buildMatchKey(song.Title, song.Artist)}
	state.blockedSongs = slices.Insert(state.blockedSongs, index, entry)
}

func (state *State) searchBlockedSongs(catalogID string) (int, bool) {
	return slices.BinarySearchFunc(state.blockedSongs, catalogID, func(entry blockedEntry, target string) int {
		return strings.Compare(entry.CatalogID, target)
	})
}

func (state *State) copyBlockedSongs() []BlockedSong {
	songs := make([]BlockedSong, len(state.blockedSongs))
	for index, entry := range state.blockedSongs {
		songs[index] = entry.BlockedSong
	}
	return songs
}
