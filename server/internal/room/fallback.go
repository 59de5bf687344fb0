package room

// checkFallback rejects song unless the room needs a fallback track and song obeys every
// restriction. A queued fallback track is itself a next track, so there is at most one.
func (change *transition) checkFallback(song Song) error {
	isEnabled, nextTrackID := change.room.Settings.IsFallbackEnabled, change.room.NextTrackID
	if !isEnabled || nextTrackID != "" {
		return reject(CodeFallbackNotNeeded, "isFallbackEnabled=%t nextTrackId=%q", isEnabled, nextTrackID)
	}
	if code := change.GetSongRejection(song, change.Now); code != "" {
		return rejectSong(code, song)
	}
	return nil
}

// dropExcludedFallback removes the queued fallback track if the settings no longer allow it.
func (change *transition) dropExcludedFallback() {
	fallback := change.findQueuedFallback()
	if fallback == nil {
		return
	}
	if !change.room.Settings.IsFallbackEnabled || change.getRestrictionRejection(fallback.Song, change.Now) != "" {
		change.removeTrack(fallback)
	}
}

func (state *State) findQueuedFallback() *trackEntry {
	return state.findTrack(func(track *trackEntry) bool {
		return track.IsFallback && track.Status == TrackQueued
	})
}
