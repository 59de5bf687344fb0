package room

func (command Play) apply(change *transition) error {
	return change.applyPlayerReport(PlayerReport(command), true, EventPlay)
}

func (command Pause) apply(change *transition) error {
	return change.applyPlayerReport(PlayerReport(command), false, EventPause)
}

func (command ReportPosition) apply(change *transition) error {
	return change.applyPlayerReport(PlayerReport(command), change.room.IsPlaying, EventPosition)
}

func (change *transition) applyPlayerReport(report PlayerReport, isPlaying bool, eventType EventType) error {
	if err := change.authorizePlayback(); err != nil {
		return err
	}
	track := change.tracksByID[report.TrackID]
	isCurrentTrack := track != nil && track.Status == TrackPlaying
	if !isCurrentTrack && isPlaying == change.room.IsPlaying {
		return nil
	}
	change.markHostSeen()
	hasPosition := isCurrentTrack && report.PositionMs != nil
	if hasPosition {
		change.setPosition(*report.PositionMs)
	} else if isPlaying != change.room.IsPlaying {
		change.setPosition(change.room.PositionMs)
	}
	if isCurrentTrack && report.DurationMs > 0 {
		change.editTrack(track).DurationMs = report.DurationMs
	}
	change.room.IsPlaying = isPlaying
	if hasPosition {
		change.resolveProvisionalBattle()
	}
	change.emitEvent(eventType)

	if hasPosition && change.battle.Status == BattleOpen && change.hasReachedClosingPosition(change.room.PositionMs) {
		change.decideBattle()
	}
	return nil
}

func (change *transition) setPosition(positionMs int) {
	change.room.PositionMs = positionMs
	change.room.PositionReportedAt = change.Now
}

// authorizePlayback accepts the playback connection alone. Only its commands close a battle, so
// none closes while the host is offline.
func (change *transition) authorizePlayback() error {
	if err := change.Authorize(change.Actor, RoleHost); err != nil {
		return err
	}
	if !change.isPlaybackConnection() {
		return reject(CodeNotPlaybackDevice, "connection does not control playback: deviceId=%q", change.Actor.DeviceID)
	}
	return nil
}
