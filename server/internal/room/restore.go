package room

import "slices"

// Restore builds a room's state from its stored records and computes the derived fields.
func Restore(records Records) *State {
	state := &State{
		guestsByID:  make(map[string]*guestEntry, len(records.Guests)),
		tracksByID:  make(map[string]*trackEntry, len(records.Tracks)),
		battleVotes: map[string]string{},
	}
	state.MergeWrites(Writes{
		Room:          &records.Room,
		Guests:        records.Guests,
		Tracks:        records.Tracks,
		Battle:        records.Battle,
		InsertedVotes: records.Votes,
		BlockedSongs:  records.BlockedSongs,
	})
	return state
}

// MergeWrites applies the writes that another State of the same room produced, with the result of
// a Restore from the new rows. Both must have been equal before those writes, and this one must
// have nothing for TakeWrites.
func (state *State) MergeWrites(writes Writes) {
	assignIfPresent(&state.room, writes.Room)
	for _, guest := range slices.SortedFunc(slices.Values(writes.Guests), compareGuestSequence) {
		state.mergeGuest(guest)
	}
	for _, track := range writes.Tracks {
		state.mergeTrack(track)
	}
	if writes.DeletedBattleID != "" {
		state.deleteBattle()
	}
	if writes.Battle != nil {
		battle := *writes.Battle
		battle.VotesA, battle.VotesB = state.battle.VotesA, state.battle.VotesB
		state.battle = battle
	}
	for _, vote := range writes.DeletedVotes {
		state.mergeVote(vote, false)
	}
	for _, vote := range writes.InsertedVotes {
		state.mergeVote(vote, true)
	}
	if writes.BlockedSongs != nil {
		state.blockedSongs = nil
		for _, song := range writes.BlockedSongs {
			state.insertBlockedSong(song)
		}
	}
	state.beginTransition(Input{}).updateDerivedFields()
	state.resetPendingWrites()
}

func (state *State) mergeGuest(guest Guest) {
	if entry, isKnown := state.guestsByID[guest.ID]; isKnown {
		entry.Guest = guest
		return
	}
	state.insertGuest(guest)
}

func (state *State) mergeTrack(track Track) {
	entry, isKnown := state.tracksByID[track.ID]
	if !isKnown {
		state.insertTrack(track.clearDerived())
		return
	}
	track.Votes = entry.Votes
	entry.Track = track
	state.updateTrackList(entry)
}

func (state *State) mergeVote(vote Vote, isVoted bool) {
	switch {
	case vote.BattleID == "":
		state.tracksByID[vote.TrackID].setVoter(state.guestsByID[vote.GuestID], isVoted)
	case isVoted:
		state.addBattleVoter(vote.GuestID, vote.TrackID)
	default:
		state.removeBattleVoter(vote.GuestID)
	}
}
