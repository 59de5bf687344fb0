package sockettest

import (
	"encoding/json"
	"fmt"
	"slices"

	"auxpopuli/server/internal/protocol"
)

// Event is a server message with its payload still encoded.
type Event struct {
	Type        string          `json:"type"`
	RoomVersion int64           `json:"roomVersion"`
	Payload     json.RawMessage `json:"payload"`
}

// Replica is the room as a client sees it: the last snapshot with every later event merged in.
type Replica struct {
	protocol.Snapshot
	// RoomVersion is 0 until the first snapshot arrives.
	RoomVersion int64
}

// FindTrack returns the last track of the song, or the zero Track.
func (r *Replica) FindTrack(catalogID string) protocol.Track {
	var found protocol.Track
	for _, track := range r.Tracks {
		if track.CatalogID == catalogID && track.Sequence >= found.Sequence {
			found = track
		}
	}
	return found
}

// FindGuest returns the guest with the id, or the zero Guest.
func (r *Replica) FindGuest(guestID string) protocol.Guest {
	for _, guest := range r.Guests {
		if guest.ID == guestID {
			return guest
		}
	}
	return protocol.Guest{}
}

func (r *Replica) clone() *Replica {
	cloned := *r
	cloned.Guests = slices.Clone(r.Guests)
	cloned.Tracks = slices.Clone(r.Tracks)
	cloned.Viewer.VotedTrackIds = slices.Clone(r.Viewer.VotedTrackIds)
	return &cloned
}

// mergeFrame applies a message that has a roomVersion, and returns the events that it held.
func (r *Replica) mergeFrame(frame Event) ([]Event, error) {
	if frame.Type == "state" {
		*r = Replica{RoomVersion: frame.RoomVersion}
		return []Event{frame}, json.Unmarshal(frame.Payload, &r.Snapshot)
	}
	if frame.RoomVersion != r.RoomVersion+1 {
		return nil, fmt.Errorf("roomVersion gap: actual=%d expected=%d", frame.RoomVersion, r.RoomVersion+1)
	}
	r.RoomVersion = frame.RoomVersion

	var batch struct{ Events []Event }
	if frame.Type != "batch" {
		batch.Events = []Event{frame}
	} else if err := json.Unmarshal(frame.Payload, &batch); err != nil {
		return nil, err
	}
	for _, event := range batch.Events {
		merge := r.mergeChanges
		if event.Type == "vote" {
			merge = r.mergeVote
		}
		if err := merge(event.Payload); err != nil {
			return nil, err
		}
	}
	return batch.Events, nil
}

func (r *Replica) mergeChanges(payload []byte) error {
	var changes struct {
		Room         *protocol.Room
		Guests       []protocol.Guest
		Tracks       []protocol.Track
		Battle       *protocol.Battle
		BlockedSongs []protocol.BlockedSong
	}
	if err := json.Unmarshal(payload, &changes); err != nil {
		return err
	}
	if changes.Room != nil {
		r.Room = *changes.Room
	}
	for _, guest := range changes.Guests {
		r.Guests = upsert(r.Guests, guest, func(other protocol.Guest) bool { return other.ID == guest.ID })
	}
	for _, track := range changes.Tracks {
		r.Tracks = upsert(r.Tracks, track, func(other protocol.Track) bool { return other.ID == track.ID })
	}
	r.Tracks = slices.DeleteFunc(r.Tracks, func(track protocol.Track) bool {
		return track.Status == protocol.TrackStatusRemoved
	})
	if changes.Battle != nil {
		r.Battle = changes.Battle
	}
	if r.Battle != nil && (r.Room.BattleID == nil || *r.Room.BattleID != r.Battle.ID) {
		r.Battle = nil
	}
	if changes.BlockedSongs != nil {
		r.BlockedSongs = changes.BlockedSongs
	}
	return nil
}

// mergeVote leaves Viewer as the last snapshot had it.
func (r *Replica) mergeVote(payload []byte) error {
	var vote protocol.VoteChange
	if err := json.Unmarshal(payload, &vote); err != nil {
		return err
	}
	index := slices.IndexFunc(r.Tracks, func(track protocol.Track) bool { return track.ID == vote.TrackID })
	if index < 0 {
		return fmt.Errorf("vote for an unknown track: trackID=%s", vote.TrackID)
	}
	r.Tracks[index].Votes = vote.Votes
	r.Tracks[index].Priority = vote.Priority
	r.Room.NextTrackID = vote.NextTrackID
	if vote.Battle != nil {
		r.Battle = vote.Battle
	}
	return nil
}

func upsert[Record any](records []Record, record Record, isSame func(Record) bool) []Record {
	index := slices.IndexFunc(records, isSame)
	if index < 0 {
		return append(records, record)
	}
	records[index] = record
	return records
}
