package room

func (command Withdraw) apply(change *transition) error {
	track, err := change.authorizeTrackCommand(RoleGuest, command.TrackID)
	if err != nil {
		return err
	}
	if track.RequestedBy != change.Actor.GuestID {
		return reject(CodeForbidden, "withdraw: trackId=%s has another requester", track.ID)
	}
	if track.Status == TrackRemoved {
		return nil
	}
	if track.Status != TrackQueued {
		return rejectTrackStatus(track)
	}
	change.removeTrack(track)
	change.emitEvent(EventRemove)
	return nil
}

func (command Remove) apply(change *transition) error {
	track, err := change.authorizeTrackCommand(RoleHost, command.TrackID)
	if err != nil {
		return err
	}
	if track.isWaiting() {
		change.removeTrack(track)
	} else if track.Status != TrackRemoved {
		return rejectTrackStatus(track)
	}
	if command.ShouldBlock {
		change.blockSong(track.Song)
	}
	change.emitEvent(EventRemove)
	return nil
}

// removeTrack removes a waiting track with its votes. It cancels an open battle of the track. A
// decided battle stays while either of its tracks can play.
func (change *transition) removeTrack(track *trackEntry) {
	for _, guest := range change.guests {
		change.setTrackVote(track, guest, false)
	}
	change.editTrack(track).Status = TrackRemoved
	change.updateTrackList(track)
	if change.battle.hasTrack(track.ID) && (change.battle.Status == BattleOpen || change.findBattleLeader() == nil) {
		change.cancelBattle()
	}
}

// authorizeTrackCommand returns the track with trackID if the actor has role.
func (change *transition) authorizeTrackCommand(role Role, trackID string) (*trackEntry, error) {
	if err := change.Authorize(change.Actor, role); err != nil {
		return nil, err
	}
	track, isKnown := change.tracksByID[trackID]
	if !isKnown {
		return nil, reject(CodeTrackNotFound, "unknown trackId=%q", trackID)
	}
	return track, nil
}

func rejectTrackStatus(track *trackEntry) error {
	return reject(CodeTrackNotQueued, "track is not queued: trackId=%s status=%s", track.ID, track.Status)
}
