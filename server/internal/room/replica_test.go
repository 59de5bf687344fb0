package room_test

import (
	"maps"
	"slices"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

// replaceRecords returns records with each of changed in place of the record with the same key, in
// key order.
func replaceRecords[Record any](records, changed []Record, getKey func(Record) int) []Record {
	recordsByKey := map[int]Record{}
	for _, record := range slices.Concat(records, changed) {
		recordsByKey[getKey(record)] = record
	}
	merged := []Record{}
	for _, key := range slices.Sorted(maps.Keys(recordsByKey)) {
		merged = append(merged, recordsByKey[key])
	}
	return merged
}

func getGuestSequence(guest room.Guest) int { return guest.Sequence }
func getTrackSequence(track room.Track) int { return track.Sequence }

// mergeEvent updates client as the contract tells clients to.
func mergeEvent(client *room.Snapshot, event room.Event) {
	if event.Type == room.EventVote {
		mergeVote(client, *event.Vote)
		return
	}
	changes := event.Changes
	if changes.Room != nil {
		client.Room = *changes.Room
	}
	client.Guests = replaceRecords(client.Guests, changes.Guests, getGuestSequence)
	client.Tracks = replaceRecords(client.Tracks, changes.Tracks, getTrackSequence)
	client.Tracks = slices.DeleteFunc(client.Tracks, func(track room.Track) bool { return track.Status == room.TrackRemoved })
	if changes.Battle != nil {
		client.Battle = changes.Battle
	}
	if client.Battle != nil && client.Battle.ID != client.Room.BattleID {
		client.Battle = nil
	}
	if changes.BlockedSongs != nil {
		client.BlockedSongs = changes.BlockedSongs
	}
}

func mergeVote(client *room.Snapshot, vote room.VoteChange) {
	index := slices.IndexFunc(client.Tracks, func(track room.Track) bool { return track.ID == vote.TrackID })
	client.Tracks[index].Votes = vote.Votes
	client.Tracks[index].Priority = vote.Priority
	client.Room.NextTrackID = vote.NextTrackID
	if vote.Battle != nil {
		client.Battle = vote.Battle
	}
}

// storeWrites updates stored as the documentation of Writes tells stores to.
func storeWrites(t require.TestingT, stored *room.Records, writes room.Writes) {
	if writes.Room != nil {
		stored.Room = *writes.Room
	}
	stored.Guests = replaceRecords(stored.Guests, writes.Guests, getGuestSequence)
	stored.Tracks = replaceRecords(stored.Tracks, writes.Tracks, getTrackSequence)
	if writes.DeletedBattleID != "" {
		require.Equal(t, stored.Battle.ID, writes.DeletedBattleID)
		stored.Battle = nil
		stored.Votes = slices.DeleteFunc(stored.Votes, func(vote room.Vote) bool { return vote.BattleID != "" })
	}
	if writes.Battle != nil {
		require.True(t, stored.Battle == nil || stored.Battle.ID == writes.Battle.ID, "a room stores one battle")
		stored.Battle = writes.Battle
	}
	for _, vote := range writes.DeletedVotes {
		index := slices.Index(stored.Votes, getVoteKey(vote))
		require.NotEqual(t, -1, index, "deleted vote must be stored")
		stored.Votes = slices.Delete(stored.Votes, index, index+1)
	}
	for _, vote := range writes.InsertedVotes {
		require.NotContains(t, stored.Votes, getVoteKey(vote))
		stored.Votes = append(stored.Votes, getVoteKey(vote))
	}
	if writes.BlockedSongs != nil {
		stored.BlockedSongs = writes.BlockedSongs
	}
}

func getVoteKey(vote room.Vote) room.Vote {
	return room.Vote{TrackID: vote.TrackID, GuestID: vote.GuestID, BattleID: vote.BattleID}
}
