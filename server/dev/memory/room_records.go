package memory

import (
	"maps"
	"slices"

	"auxpopuli/server/internal/room"
)

// storedRoom holds what PostgreSQL would: no derived field, and no value shared with a caller.
type storedRoom struct {
	version      int64
	room         room.Room
	guests       map[string]room.Guest
	tracks       map[string]room.Track
	votes        map[room.Vote]struct{}
	battle       *room.Battle
	blockedSongs []room.BlockedSong
	// songs is ordered from the least to the most recently saved.
	songs []room.Song
}

func newStoredRoom() *storedRoom {
	return &storedRoom{
		guests: map[string]room.Guest{},
		tracks: map[string]room.Track{},
		votes:  map[room.Vote]struct{}{},
	}
}

func (s *storedRoom) copyRecords() room.Records {
	records := room.Records{
		Room:         s.room,
		Guests:       slices.Collect(maps.Values(s.guests)),
		Tracks:       slices.Collect(maps.Values(s.tracks)),
		Votes:        slices.Collect(maps.Keys(s.votes)),
		BlockedSongs: slices.Clone(s.blockedSongs),
	}
	if s.battle != nil {
		records.Battle = new(*s.battle)
	}
	return records
}

func (s *storedRoom) commitWrites(writes room.Writes) {
	s.version++
	if writes.Room != nil {
		s.room = *writes.Room
		s.room.NextTrackID = ""
	}
	for _, guest := range writes.Guests {
		s.guests[guest.ID] = guest
	}
	for _, track := range writes.Tracks {
		track.Votes, track.Priority = 0, 0
		s.tracks[track.ID] = track
	}
	s.writeBattle(writes)
	for _, vote := range writes.DeletedVotes {
		delete(s.votes, getVoteKey(vote))
	}
	for _, vote := range writes.InsertedVotes {
		s.votes[getVoteKey(vote)] = struct{}{}
	}
	if writes.BlockedSongs != nil {
		s.blockedSongs = slices.Clone(writes.BlockedSongs)
	}
}

func (s *storedRoom) writeBattle(writes room.Writes) {
	if s.battle != nil && s.battle.ID == writes.DeletedBattleID {
		s.battle = nil
		maps.DeleteFunc(s.votes, func(vote room.Vote, _ struct{}) bool { return vote.BattleID == writes.DeletedBattleID })
	}
	if writes.Battle != nil {
		s.battle = new(*writes.Battle)
		s.battle.VotesA, s.battle.VotesB, s.battle.ClosingPositionMs = 0, 0, 0
	}
}

func getVoteKey(vote room.Vote) room.Vote {
	return room.Vote{TrackID: vote.TrackID, GuestID: vote.GuestID, BattleID: vote.BattleID}
}
