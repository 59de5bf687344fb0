package room

import "slices"

// battleClosingLeadMs is the time before the end of the current track at which voting closes.
const battleClosingLeadMs = 15_000

// openBattleIfDue opens a battle if the mode, the remaining time and the queue allow one, and
// reports whether it did.
func (change *transition) openBattleIfDue() bool {
	room := &change.room
	if room.Mode != ModeBattle || room.PendingMode != "" || room.NowPlayingID == "" || room.BattleID != "" {
		return false
	}
	if change.hasReachedClosingPosition(change.estimatePosition()) {
		return false
	}
	trackA, trackB := change.selectPair()
	if trackA == nil {
		return false
	}
	change.editTrack(trackA).Status = TrackBattling
	change.editTrack(trackB).Status = TrackBattling
	room.BattleID = change.GenerateID()
	change.battle = Battle{
		ID:            room.BattleID,
		RoomID:        room.ID,
		TrackAID:      trackA.ID,
		TrackBID:      trackB.ID,
		Status:        BattleOpen,
		IsProvisional: change.hasStartedTrack,
	}
	if trackA.RequestedBy == room.ChampionGuestID || trackB.RequestedBy == room.ChampionGuestID {
		change.battle.ChampionGuestID = room.ChampionGuestID
	}
	return true
}

// selectPair returns two tracks of different requesters in Sequence order, or nil twice. Tracks
// kept from a canceled battle come first, then the champion's earliest, then the earliest.
func (change *transition) selectPair() (*trackEntry, *trackEntry) {
	eligible := change.filterTracks(func(track *trackEntry) bool {
		return track.Status == TrackQueued && !track.IsSeed && !track.IsFallback &&
			track.RequestedBy != change.room.ExcludedGuestID
	})
	candidates := slices.Concat(change.keptTracks, change.filterWaitingTracks(change.room.ChampionGuestID), eligible)
	index := slices.IndexFunc(candidates, func(track *trackEntry) bool {
		return track.RequestedBy != candidates[0].RequestedBy
	})
	if index < 0 {
		return nil, nil
	}
	first, second := candidates[0], candidates[index]
	if second.Sequence < first.Sequence {
		return second, first
	}
	return first, second
}

func (state *State) hasReachedClosingPosition(positionMs int) bool {
	closingPositionMs := state.computeClosingPosition()
	return closingPositionMs != NoClosingPosition && positionMs >= closingPositionMs
}

func (state *State) computeClosingPosition() int {
	current := state.tracksByID[state.room.NowPlayingID]
	if current == nil || current.DurationMs == 0 || state.hasQueuedSeed() {
		return NoClosingPosition
	}
	return max(0, current.DurationMs-battleClosingLeadMs)
}

// estimatePosition interpolates from the last report, as clients do.
func (change *transition) estimatePosition() int {
	if !change.room.IsPlaying {
		return change.room.PositionMs
	}
	return change.room.PositionMs + int(max(0, change.Now.Sub(change.room.PositionReportedAt).Milliseconds()))
}
