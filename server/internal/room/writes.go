package room

import "slices"

// pendingWrites is what distinguishes the state from its stored records.
type pendingWrites struct {
	storedRoom         Room
	storedBattle       Battle
	guests             map[*guestEntry]struct{}
	tracks             map[*trackEntry]struct{}
	deletedVotes       []Vote
	insertedVotes      []Vote
	isBlockListChanged bool
}

// TakeWrites returns the net writes of the commands applied since the previous call. If storing
// them fails, discard the state and restore it.
func (state *State) TakeWrites() Writes {
	pending := state.pending
	state.resetPendingWrites()

	isOfDeletedBattle := func(vote Vote) bool {
		return vote.BattleID != "" && vote.BattleID != state.battle.ID
	}
	writes := Writes{
		DeletedVotes:  slices.DeleteFunc(pending.deletedVotes, isOfDeletedBattle),
		InsertedVotes: slices.DeleteFunc(pending.insertedVotes, isOfDeletedBattle),
	}
	if room := state.pending.storedRoom; room != pending.storedRoom {
		writes.Room = &room
	}
	for guest := range pending.guests {
		writes.Guests = append(writes.Guests, guest.Guest)
	}
	for track := range pending.tracks {
		writes.Tracks = append(writes.Tracks, track.clearDerived())
	}
	slices.SortFunc(writes.Guests, compareGuestSequence)
	slices.SortFunc(writes.Tracks, compareTrackSequence)
	if pending.storedBattle.ID != state.battle.ID {
		writes.DeletedBattleID = pending.storedBattle.ID
	}
	if battle := state.pending.storedBattle; battle.ID != "" && battle != pending.storedBattle {
		writes.Battle = &battle
	}
	if pending.isBlockListChanged {
		writes.BlockedSongs = state.copyBlockedSongs()
	}
	return writes
}

func (state *State) resetPendingWrites() {
	state.pending = pendingWrites{
		storedRoom:   state.room.clearDerived(),
		storedBattle: state.battle.clearDerived(),
		guests:       map[*guestEntry]struct{}{},
		tracks:       map[*trackEntry]struct{}{},
	}
}

// deleteVote cancels the pending insert of vote, or else deletes its stored row.
func (pending *pendingWrites) deleteVote(vote Vote) {
	index := slices.IndexFunc(pending.insertedVotes, func(inserted Vote) bool {
		return inserted.TrackID == vote.TrackID && inserted.GuestID == vote.GuestID &&
			inserted.BattleID == vote.BattleID
	})
	if index >= 0 {
		pending.insertedVotes = slices.Delete(pending.insertedVotes, index, index+1)
		return
	}
	pending.deletedVotes = append(pending.deletedVotes, vote)
}

func (room Room) clearDerived() Room {
	room.NextTrackID = ""
	return room
}

func (track Track) clearDerived() Track {
	track.Votes, track.Priority = 0, 0
	return track
}

func (battle Battle) clearDerived() Battle {
	battle.VotesA, battle.VotesB, battle.ClosingPositionMs = 0, 0, 0
	return battle
}
