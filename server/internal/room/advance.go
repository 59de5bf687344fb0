package room

func (command Skip) apply(change *transition) error {
	if err := change.authorizePlayback(); err != nil {
		return err
	}
	ended := change.tracksByID[command.EndedTrackID]
	if ended == nil || ended.Status != TrackPlaying {
		return nil
	}
	change.markHostSeen()

	// The phone is right about what is audible, even if the track has since been removed or has
	// lost a battle. Only a track that is unknown or has already played is not accepted.
	started := change.tracksByID[command.StartedTrackID]
	if started == nil || started.PlayIndex > 0 {
		started = change.tracksByID[change.room.NextTrackID]
	}
	isOverride := started != nil && started.ID != change.room.NextTrackID
	isBattleDue := change.battle.Status == BattleOpen && !change.hasQueuedSeed()
	if isBattleDue && !isOverride && change.battle.canBeDecided(command.Reason) {
		change.decideBattle()
	}

	change.endTrack(ended, command.Reason)
	change.applyPendingMode()
	if started != nil {
		change.startTrack(started)
	}
	if change.battle.Status == BattleOpen && (isOverride || isBattleDue) {
		change.cancelBattle()
	}
	change.emitEvent(EventSkip)
	return nil
}

func (change *transition) endTrack(track *trackEntry, reason SkipReason) {
	change.editTrack(track).Status = TrackPlayed
	track.EndedAt = change.Now
	track.IsUnplayable = reason == SkipUnplayable
	change.room.NowPlayingID = ""
	change.setPosition(0)
}

// startTrackIfIdle starts the next track in an idle room that is not paused, and reports whether
// it did.
func (change *transition) startTrackIfIdle() bool {
	if change.room.NowPlayingID != "" || !change.room.IsPlaying || change.room.NextTrackID == "" {
		return false
	}
	change.startTrack(change.tracksByID[change.room.NextTrackID])
	return true
}

func (change *transition) startTrack(track *trackEntry) {
	playedCount := len(change.filterTracks(func(other *trackEntry) bool { return other.Status == TrackPlayed }))
	change.editTrack(track).Status = TrackPlaying
	track.PlayIndex = playedCount + 1
	change.updateTrackList(track)
	change.room.NowPlayingID = track.ID
	change.hasStartedTrack = true
	change.setPosition(0)

	switch {
	case change.battle.ID == "":
		// The others had no pair for the battle that the excluded guest was to miss.
		change.resetStreak(change.room.ExcludedGuestID)
	case change.battle.Status == BattleDecided && change.battle.hasTrack(track.ID):
		opponent := change.getOpponent(track)
		if track.ID == change.battle.WinnerTrackID && opponent.Status == TrackBattling {
			change.editTrack(opponent).Status = TrackRetired
		}
		change.cancelBattle()
	}
}
