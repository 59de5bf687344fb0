package room

const (
	// RequestLimit is the number of queued and battling tracks allowed per guest.
	RequestLimit = 3
	// maxWaitingTracks is the number of queued and battling tracks allowed per room.
	maxWaitingTracks = 1000
	// These bound one requester's tracks of every status, which adding and removing would let grow.
	maxGuestTrackRecords = 1000
	maxHostTrackRecords  = 5000
)

func (command Request) apply(change *transition) error {
	if err := change.Authorize(change.Actor, RoleGuest); err != nil {
		return err
	}
	guestID := change.Actor.GuestID
	if change.isCommandApplied(guestID, command.CommandID) {
		return nil
	}
	if change.room.Settings.AreRequestsPaused {
		return reject(CodeRequestsPaused, "room accepts no request: areRequestsPaused=true")
	}
	if command.Song.CatalogID == "" {
		return reject(CodeSongNotFound, "request: catalogId was in no search result")
	}
	if code := change.GetSongRejection(command.Song, change.Now); code != "" {
		return rejectSong(code, command.Song)
	}
	if len(change.filterWaitingTracks(guestID)) >= RequestLimit {
		return reject(CodeRequestLimitReached, "guest has reached requestLimit=%d", RequestLimit)
	}
	if change.countTrackRecords(guestID) >= maxGuestTrackRecords {
		return reject(CodeQueueFull, "guest has reached their track record limit=%d", maxGuestTrackRecords)
	}
	return change.addTrack(Track{Song: command.Song, RequestedBy: guestID, CommandID: command.CommandID})
}

func (command Enqueue) apply(change *transition) error {
	if err := change.Authorize(change.Actor, RoleHost); err != nil {
		return err
	}
	if change.isCommandApplied(HostRequester, command.CommandID) {
		return nil
	}
	song, err := CleanSong(command.Song)
	if err != nil {
		return err
	}
	if command.Kind == EnqueueFallback {
		if err := change.checkFallback(song); err != nil {
			return err
		}
	}
	if code := change.getDuplicateRejection(song); code != "" {
		return rejectSong(code, song)
	}
	if change.countTrackRecords(HostRequester) >= maxHostTrackRecords {
		return reject(CodeQueueFull, "host has reached their track record limit=%d", maxHostTrackRecords)
	}
	return change.addTrack(Track{
		Song:        song,
		RequestedBy: HostRequester,
		CommandID:   command.CommandID,
		IsSeed:      command.Kind == EnqueueSeed,
		IsFallback:  command.Kind == EnqueueFallback,
	})
}

// addTrack completes track and queues it. It replaces a queued fallback track of the same song.
func (change *transition) addTrack(track Track) error {
	if len(change.filterTracks((*trackEntry).isWaiting)) >= maxWaitingTracks {
		return reject(CodeQueueFull, "room has reached its queued track limit=%d", maxWaitingTracks)
	}
	if fallback := change.findQueuedFallback(); fallback != nil && fallback.CatalogID == track.CatalogID {
		change.removeTrack(fallback)
	}
	track.ID = change.GenerateID()
	track.RoomID = change.room.ID
	track.RequestedAt = change.Now
	track.Sequence = len(change.tracksByID) + 1
	change.editTrack(change.insertTrack(track)).Status = TrackQueued
	change.emitEvent(EventRequest)
	return nil
}

// isCommandApplied reports whether requester has already added a track with commandID.
func (state *State) isCommandApplied(requester, commandID string) bool {
	for _, track := range state.tracksByID {
		if commandID != "" && track.CommandID == commandID && track.RequestedBy == requester {
			return true
		}
	}
	return false
}

func (state *State) filterWaitingTracks(requester string) []*trackEntry {
	return state.filterTracks(func(track *trackEntry) bool {
		return track.isWaiting() && track.RequestedBy == requester
	})
}

func (state *State) countTrackRecords(requester string) int {
	recordCount := 0
	for _, track := range state.tracksByID {
		if track.RequestedBy == requester {
			recordCount++
		}
	}
	return recordCount
}
