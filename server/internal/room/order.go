package room

import "cmp"

// An ordinary track's priority is its vote count in Voting mode, and otherwise 0.
const (
	seedPriority     = 2_000_000
	battlingPriority = 1_000_000
	excludedPriority = -1
	fallbackPriority = -2
)

// updateDerivedFields recomputes the priorities, the next track and the closing position.
func (change *transition) updateDerivedFields() {
	for _, track := range change.tracks {
		if priority := change.computePriority(track); priority != track.Priority {
			change.editTrack(track).Priority = priority
		}
	}
	change.room.NextTrackID = change.selectNextTrackID()
	if change.battle.ID != "" {
		change.battle.ClosingPositionMs = change.computeClosingPosition()
	}
}

// getSelectingMode returns the mode that selects the next track.
func (state *State) getSelectingMode() Mode {
	return cmp.Or(state.room.PendingMode, state.room.Mode)
}

func (state *State) computePriority(track *trackEntry) int {
	mode := state.getSelectingMode()
	switch {
	case track.Status == TrackBattling:
		return battlingPriority
	case track.Status != TrackQueued:
		return 0
	case track.IsSeed:
		return seedPriority
	case track.IsFallback:
		return fallbackPriority
	case mode == ModeVoting:
		return track.Votes
	case mode == ModeBattle && track.RequestedBy == state.room.ExcludedGuestID:
		return excludedPriority
	default:
		return 0
	}
}

// selectNextTrackID returns the first waiting track in queue order, in which the battle's leader
// stands for both of its tracks. It requires current priorities.
func (state *State) selectNextTrackID() string {
	var next *trackEntry
	for _, track := range state.tracks {
		if (next == nil || track.Priority > next.Priority) && track.isWaiting() {
			next = track
		}
	}
	switch {
	case next == nil:
		return ""
	case next.Status == TrackBattling:
		return state.findBattleLeader().ID
	default:
		return next.ID
	}
}

func (state *State) hasQueuedSeed() bool {
	return state.findTrack(func(track *trackEntry) bool { return track.IsSeed && track.Status == TrackQueued }) != nil
}
