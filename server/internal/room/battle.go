package room

// maxStreak is the number of wins after which a guest is excluded from the next battle.
const maxStreak = 3

// decideBattle closes the open battle and updates the streaks. Both tracks stay battling until
// the winner starts.
func (change *transition) decideBattle() {
	winner := change.findBattleLeader()
	loser := change.getOpponent(winner)
	change.editTrack(winner).Wins++
	change.resetStreak(change.room.ExcludedGuestID)
	change.resetStreak(loser.RequestedBy)
	change.room.ChampionGuestID = ""
	if guest, isGuest := change.guestsByID[winner.RequestedBy]; isGuest {
		change.editGuest(guest).Streak++
		if guest.Streak >= maxStreak {
			change.room.ExcludedGuestID = guest.ID
		} else {
			change.room.ChampionGuestID = guest.ID
		}
	}
	change.battle.Status = BattleDecided
	change.battle.IsProvisional = false
	change.battle.WinnerTrackID = winner.ID
	change.battle.ChampionGuestID = change.room.ChampionGuestID
	change.emitEvent(EventBattleResult)
}

// canBeDecided reports whether an advance for reason decides the open battle. A 0-0 result is a
// tie only if guests had time to vote, and otherwise the battle is rebuilt.
func (battle Battle) canBeDecided(reason SkipReason) bool {
	return battle.hasVotes() || (!battle.IsProvisional && reason != SkipUnplayable)
}

// resolveProvisionalBattle runs on a position report. It cancels a provisional battle without
// votes if the position shows that it was too late to open one, and confirms any other.
func (change *transition) resolveProvisionalBattle() {
	if change.battle.IsProvisional && !change.battle.hasVotes() && change.hasReachedClosingPosition(change.room.PositionMs) {
		change.cancelBattle()
	}
	change.battle.IsProvisional = false
}

// resetStreak ends the streak of guestID, and with it their title or their exclusion. It does
// nothing for the host or an empty guestID.
func (change *transition) resetStreak(guestID string) {
	guest, isGuest := change.guestsByID[guestID]
	if !isGuest {
		return
	}
	change.editGuest(guest).Streak = 0
	if change.room.ChampionGuestID == guestID {
		change.room.ChampionGuestID = ""
	}
	if change.room.ExcludedGuestID == guestID {
		change.room.ExcludedGuestID = ""
	}
}

// cancelBattle deletes the battle with its votes, and returns its battling tracks to the queue.
func (change *transition) cancelBattle() {
	for _, track := range change.filterTracks(func(track *trackEntry) bool { return track.Status == TrackBattling }) {
		change.editTrack(track).Status = TrackQueued
		if change.battle.Status == BattleOpen {
			change.keptTracks = append(change.keptTracks, track)
		}
	}
	change.room.BattleID = ""
	change.deleteBattle()
}

func (state *State) deleteBattle() {
	state.battle = Battle{}
	clear(state.battleVotes)
}

// findBattleLeader returns the track of the battle that would play now: the winner or the one
// with more votes, and the other if that one was removed. It returns nil if both were removed.
func (state *State) findBattleLeader() *trackEntry {
	leaderID := state.battle.TrackAID
	if state.battle.Status == BattleDecided {
		leaderID = state.battle.WinnerTrackID
	} else if state.battle.VotesB > state.battle.VotesA {
		leaderID = state.battle.TrackBID
	}
	leader := state.tracksByID[leaderID]
	if leader.Status == TrackBattling {
		return leader
	}
	if opponent := state.getOpponent(leader); opponent.Status == TrackBattling {
		return opponent
	}
	return nil
}

// getOpponent returns the other track of the battle that track is in.
func (state *State) getOpponent(track *trackEntry) *trackEntry {
	if track.ID == state.battle.TrackAID {
		return state.tracksByID[state.battle.TrackBID]
	}
	return state.tracksByID[state.battle.TrackAID]
}

func (state *State) copyBattle() *Battle {
	if state.battle.ID == "" {
		return nil
	}
	return new(state.battle)
}

func (battle Battle) hasTrack(trackID string) bool {
	return trackID == battle.TrackAID || trackID == battle.TrackBID
}

func (battle Battle) hasVotes() bool {
	return battle.VotesA+battle.VotesB > 0
}
