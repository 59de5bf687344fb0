package wire

import (
	"bytes"
	"encoding/json"
	"fmt"
	"time"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
)

// envelope is the shape of every event. The generated union types would encode each one twice.
type envelope struct {
	Type        string `json:"type"`
	RoomVersion int64  `json:"roomVersion,omitempty"`
	Payload     any    `json:"payload"`
}

// SharedSnapshot is the start of a state event, which is the same for every viewer. The result of
// EncodeSnapshotViewer completes it.
type SharedSnapshot []byte

// EncodeFrame encodes the events of one commit, in a batch event if there are several.
func (e Encoder) EncodeFrame(roomVersion int64, events []room.Event) []byte {
	envelopes := convertAll(events, e.convertEvent)
	frame := envelopes[0]
	if len(envelopes) > 1 {
		frame = envelope{Type: "batch", Payload: map[string]any{"events": envelopes}}
	}
	frame.RoomVersion = roomVersion
	return encodeJSON(frame)
}

// EncodeSharedSnapshot encodes a state event up to its viewer.
func (e Encoder) EncodeSharedSnapshot(roomVersion int64, snapshot room.Snapshot) SharedSnapshot {
	event := encodeJSON(envelope{Type: "state", RoomVersion: roomVersion, Payload: struct {
		Room         protocol.Room          `json:"room"`
		Guests       []protocol.Guest       `json:"guests"`
		Tracks       []protocol.Track       `json:"tracks"`
		Battle       *protocol.Battle       `json:"battle,omitempty"`
		BlockedSongs []protocol.BlockedSong `json:"blockedSongs"`
	}{
		Room:         e.ConvertRoom(snapshot.Room),
		Guests:       convertAll(snapshot.Guests, ConvertGuest),
		Tracks:       convertAll(snapshot.Tracks, convertTrack),
		Battle:       convertBattle(snapshot.Battle),
		BlockedSongs: convertAll(snapshot.BlockedSongs, convertBlockedSong),
	}})
	return bytes.TrimSuffix(event, []byte("}}"))
}

// EncodeSnapshotViewer encodes the rest of a state event after a SharedSnapshot.
func EncodeSnapshotViewer(viewer room.Actor, votes room.GuestVotes, serverTime time.Time) []byte {
	return fmt.Appendf(nil, `,"viewer":%s,"serverTime":%s}}`, encodeJSON(protocol.Viewer{
		Role:              protocol.Role(viewer.Role),
		GuestID:           omitZero(viewer.GuestID),
		VotedTrackIds:     votes.TrackIDs,
		BattleVoteTrackID: omitZero(votes.BattleTrackID),
	}), encodeJSON(serverTime))
}

// EncodeAck encodes an ack event.
func EncodeAck(ack protocol.Acknowledgment) []byte {
	return encodeJSON(envelope{Type: "ack", Payload: ack})
}

// EncodeHeartbeat encodes a heartbeat event.
func EncodeHeartbeat(serverTime time.Time) []byte {
	return encodeJSON(envelope{Type: "heartbeat", Payload: map[string]time.Time{"serverTime": serverTime}})
}

// EncodeSearchRequest encodes a searchRequest event.
func EncodeSearchRequest(searchID, term string) []byte {
	return encodeJSON(envelope{Type: "searchRequest", Payload: protocol.SearchRequest{SearchID: searchID, Term: term}})
}

// EncodeArtworkRequest encodes an artworkRequest event.
func EncodeArtworkRequest(request protocol.ArtworkRequest) []byte {
	return encodeJSON(envelope{Type: "artworkRequest", Payload: request})
}

func (e Encoder) convertEvent(event room.Event) envelope {
	if event.Vote == nil {
		return envelope{Type: string(event.Type), Payload: e.convertChanges(event.Changes)}
	}
	return envelope{Type: string(event.Type), Payload: protocol.VoteChange{
		TrackID:     event.Vote.TrackID,
		GuestID:     event.Vote.GuestID,
		IsVoted:     event.Vote.IsVoted,
		Votes:       event.Vote.Votes,
		Priority:    event.Vote.Priority,
		NextTrackID: omitZero(event.Vote.NextTrackID),
		Battle:      convertBattle(event.Vote.Battle),
	}}
}

func (e Encoder) convertChanges(changes room.Changes) protocol.RoomChanges {
	converted := protocol.RoomChanges{Battle: convertBattle(changes.Battle)}
	if changes.Room != nil {
		converted.Room = new(e.ConvertRoom(*changes.Room))
	}
	if len(changes.Guests) > 0 {
		converted.Guests = new(convertAll(changes.Guests, ConvertGuest))
	}
	if len(changes.Tracks) > 0 {
		converted.Tracks = new(convertAll(changes.Tracks, convertTrack))
	}
	if changes.BlockedSongs != nil {
		converted.BlockedSongs = new(convertAll(changes.BlockedSongs, convertBlockedSong))
	}
	return converted
}

// encodeJSON panics only on a type that JSON cannot represent, which is a programming error.
func encodeJSON(value any) []byte {
	data, err := json.Marshal(value)
	if err != nil {
		panic(fmt.Errorf("encode %T: %w", value, err))
	}
	return data
}
