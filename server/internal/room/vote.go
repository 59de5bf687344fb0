package room

func (command SetVote) apply(change *transition) error {
	track, err := change.authorizeTrackCommand(RoleGuest, command.TrackID)
	if err != nil {
		return err
	}
	if command.BattleID != "" {
		return command.applyToBattle(change, track)
	}
	if change.room.Mode != ModeVoting || track.IsFallback {
		return reject(CodeVotingDisabled, "vote: mode=%s isFallback=%t", change.room.Mode, track.IsFallback)
	}
	guest := change.guestsByID[change.Actor.GuestID]
	if track.hasVoter(guest) == command.IsVoted {
		return nil
	}
	if track.Status != TrackQueued {
		return rejectTrackStatus(track)
	}
	change.setTrackVote(track, guest, command.IsVoted)
	track.Priority = change.computePriority(track)
	change.emitVoteEvent(track, command.IsVoted, nil)
	return nil
}

func (command SetVote) applyToBattle(change *transition, track *trackEntry) error {
	if change.room.Mode != ModeBattle {
		return reject(CodeVotingDisabled, "battle vote: mode=%s", change.room.Mode)
	}
	guestID := change.Actor.GuestID
	isCurrentBattle := command.BattleID == change.battle.ID
	if isCurrentBattle && (change.battleVotes[guestID] == track.ID) == command.IsVoted {
		return nil
	}
	if !isCurrentBattle || change.battle.Status != BattleOpen {
		return reject(CodeBattleClosed, "battle is not open: battleId=%q", command.BattleID)
	}
	if !change.battle.hasTrack(track.ID) {
		return reject(CodeTrackNotFound, "trackId=%s is not in battleId=%s", track.ID, command.BattleID)
	}
	if command.IsVoted {
		change.setBattleVote(guestID, track.ID)
	} else {
		change.setBattleVote(guestID, "")
	}
	change.emitVoteEvent(track, command.IsVoted, change.copyBattle())
	return nil
}

// emitVoteEvent bypasses emitEvent, since a vote can change nothing else but the next track.
func (change *transition) emitVoteEvent(track *trackEntry, isVoted bool, battle *Battle) {
	change.room.NextTrackID = change.selectNextTrackID()
	change.result.Events = append(change.result.Events, Event{Type: EventVote, Vote: &VoteChange{
		TrackID:     track.ID,
		GuestID:     change.Actor.GuestID,
		IsVoted:     isVoted,
		Votes:       track.Votes,
		Priority:    track.Priority,
		NextTrackID: change.room.NextTrackID,
		Battle:      battle,
	}})
}

// setTrackVote sets guest's Voting-mode vote on track, and records the write.
func (change *transition) setTrackVote(track *trackEntry, guest *guestEntry, isVoted bool) {
	if track.hasVoter(guest) == isVoted {
		return
	}
	change.editTrack(track).setVoter(guest, isVoted)
	vote := change.buildVote(track.ID, guest.ID, "")
	if isVoted {
		change.pending.insertedVotes = append(change.pending.insertedVotes, vote)
	} else {
		change.pending.deleteVote(vote)
	}
}

// setBattleVote moves guestID's battle vote to trackID, or clears it if trackID is empty, and
// records the writes.
func (change *transition) setBattleVote(guestID, trackID string) {
	if previousTrackID, hasVoted := change.battleVotes[guestID]; hasVoted {
		change.pending.deleteVote(change.buildVote(previousTrackID, guestID, change.battle.ID))
		change.removeBattleVoter(guestID)
	}
	if trackID != "" {
		vote := change.buildVote(trackID, guestID, change.battle.ID)
		change.pending.insertedVotes = append(change.pending.insertedVotes, vote)
		change.addBattleVoter(guestID, trackID)
	}
}

func (change *transition) buildVote(trackID, guestID, battleID string) Vote {
	return Vote{RoomID: change.room.ID, TrackID: trackID, GuestID: guestID, BattleID: battleID, CastAt: change.Now}
}

func (state *State) addBattleVoter(guestID, trackID string) {
	state.battleVotes[guestID] = trackID
	state.battle.addVotes(trackID, 1)
}

func (state *State) removeBattleVoter(guestID string) {
	state.battle.addVotes(state.battleVotes[guestID], -1)
	delete(state.battleVotes, guestID)
}

func (battle *Battle) addVotes(trackID string, count int) {
	if trackID == battle.TrackAID {
		battle.VotesA += count
	} else {
		battle.VotesB += count
	}
}

func (track *trackEntry) hasVoter(guest *guestEntry) bool {
	return track.voters.Bit(guest.index) == 1
}

// setVoter requires that isVoted differs from hasVoter(guest).
func (track *trackEntry) setVoter(guest *guestEntry, isVoted bool) {
	if isVoted {
		track.voters.SetBit(&track.voters, guest.index, 1)
		track.Votes++
	} else {
		track.voters.SetBit(&track.voters, guest.index, 0)
		track.Votes--
	}
}
