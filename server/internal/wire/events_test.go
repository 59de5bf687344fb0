package wire_test

import (
	"encoding/json"
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/wire"
)

var (
	encoder    = wire.Encoder{PublicURL: "https://party.example"}
	serverTime = time.Date(2030, time.June, 1, 20, 0, 0, 0, time.UTC)
	emptyRoom  = room.Snapshot{Room: room.Room{Theme: "gold", Mode: room.ModeBattle, HostStatus: room.HostOnline}}
	voteEvent  = room.Event{Type: room.EventVote, Vote: &room.VoteChange{TrackID: "t", GuestID: "g", IsVoted: true, Votes: 1, Priority: 1}}
)

func buildFullSnapshot() room.Snapshot {
	snapshot := emptyRoom
	snapshot.Room.HostID, snapshot.Room.HostConnectionID = "secret-host", "secret-connection"
	snapshot.Guests = []room.Guest{{ID: "g", Status: room.GuestActive, TokenHash: "secret-hash"}}
	snapshot.Tracks = []room.Track{{Song: song, ID: "t", Status: room.TrackBattling, CommandID: "secret-command"}}
	snapshot.Battle = &room.Battle{ID: "b", Status: room.BattleOpen, ClosingPositionMs: room.NoClosingPosition}
	snapshot.BlockedSongs = []room.BlockedSong{{CatalogID: "s"}}
	return snapshot
}

func encodeState(snapshot room.Snapshot) []byte {
	viewer := wire.EncodeSnapshotViewer(room.Actor{Role: room.RoleGuest, GuestID: "g"}, room.GuestVotes{TrackIDs: []string{}}, serverTime)
	return append(encoder.EncodeSharedSnapshot(7, snapshot), viewer...)
}

func TestEncodedEventsMatchTheContract(t *testing.T) {
	contract, err := protocol.GetSpec()
	require.NoError(t, err)
	full := buildFullSnapshot()
	change := room.Event{Type: room.EventRemove, Changes: room.Changes{
		Room: &full.Room, Guests: full.Guests, Tracks: full.Tracks, Battle: full.Battle, BlockedSongs: full.BlockedSongs,
	}}
	search := protocol.SearchResponse{Results: []protocol.SearchResult{wire.ConvertSearchResult("r", song, room.CodeSongQueued)}}
	events := map[string][]byte{
		"state of an empty room": encodeState(emptyRoom),
		"state of a full room":   encodeState(full),
		"change":                 encoder.EncodeFrame(8, []room.Event{change}),
		"vote":                   encoder.EncodeFrame(8, []room.Event{voteEvent}),
		"batch":                  encoder.EncodeFrame(8, []room.Event{change, voteEvent}),
		"ack":                    wire.EncodeAck(protocol.Acknowledgment{CommandID: "c1", Search: &search}),
		"heartbeat":              wire.EncodeHeartbeat(serverTime),
		"searchRequest":          wire.EncodeSearchRequest("q", "neon"),
		"artworkRequest":         wire.EncodeArtworkRequest(protocol.ArtworkRequest{Size: protocol.ArtworkSizeLarge}),
	}

	for name, data := range events {
		t.Run(name, func(t *testing.T) {
			var event any
			require.NoError(t, json.Unmarshal(data, &event))
			assert.NoError(t, contract.Components.Schemas["RoomEvent"].Value.VisitJSON(event))
		})
	}
}

func TestSnapshotOmitsPrivateFields(t *testing.T) {
	assert.NotContains(t, string(encodeState(buildFullSnapshot())), "secret")
}

func TestBattleWithNoClosingPositionSendsNull(t *testing.T) {
	assert.Contains(t, string(encodeState(buildFullSnapshot())), `"closingPositionMs":null`)
}

func TestEmptiedBlockListIsSentAsAnArray(t *testing.T) {
	event := room.Event{Type: room.EventSettings, Changes: room.Changes{BlockedSongs: []room.BlockedSong{}}}

	actual := encoder.EncodeFrame(8, []room.Event{event})

	assert.JSONEq(t, `{"type":"settings","roomVersion":8,"payload":{"blockedSongs":[]}}`, string(actual))
}

func TestGetErrorBodyKeepsTheCodeOfAWrappedRejection(t *testing.T) {
	err := fmt.Errorf("join: %w", &room.RejectionError{Code: room.CodeRoomFull, Message: "cap=8"})

	assert.Equal(t, protocol.ErrorBody{Code: protocol.ErrorCodeRoomFull, Message: "cap=8"}, wire.GetErrorBody(err))
}

func TestGetErrorBodyWithholdsAStorageError(t *testing.T) {
	actual := wire.GetErrorBody(errors.New("connect: password=secret"))

	assert.Equal(t, protocol.ErrorCodeUnavailable, actual.Code)
	assert.NotContains(t, actual.Message, "secret")
}
