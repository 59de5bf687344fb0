package faults_test

import (
	"cmp"
	"encoding/json"
	"os"
	"slices"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/postgres"
	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/sockettest"
	"auxpopuli/server/internal/wire"
	"auxpopuli/server/test/cluster"
)

type storedVote struct {
	GuestID string
	TrackID string
}

// requireConsistency checks that the database holds exactly votes, and that every member
// converges on the database.
func (p *party) requireConsistency(votes ...command) {
	p.t.Helper()
	require.ElementsMatch(p.t, convertVotes(votes), p.listStoredVotes())

	waitUntil(p.t, func(c *assert.CollectT) {
		expected, err := p.loadReplica()
		require.NoError(c, err)
		for _, current := range p.listMembers() {
			actual := current.GetReplica()
			require.Equal(c, expected.RoomVersion, actual.RoomVersion, "roomVersion: guestID=%q", current.guestID)
			require.Equal(c, normalizeSnapshot(expected.Snapshot), normalizeSnapshot(actual.Snapshot), "guestID=%q", current.guestID)
		}
	})
}

func convertVotes(votes []command) []storedVote {
	converted := make([]storedVote, len(votes))
	for index, vote := range votes {
		converted[index] = storedVote{GuestID: vote.sender.guestID, TrackID: vote.payload.(protocol.VotePayload).TrackID}
	}
	return converted
}

func (d *deployment) listStoredVotes() []storedVote {
	d.t.Helper()
	var votes []storedVote
	require.NoError(d.t, d.db.Raw("SELECT guest_id, track_id FROM votes").Find(&votes).Error)
	return votes
}

// countTracks counts the rows of every status.
func (d *deployment) countTracks(song protocol.Song) int {
	d.t.Helper()
	return d.countRows(d.t, "tracks WHERE catalog_id = ?", song.CatalogID)
}

// countRows counts the rows of source, which is what follows FROM.
func (d *deployment) countRows(t require.TestingT, source string, values ...any) int {
	var rowCount int
	require.NoError(t, d.db.Raw("SELECT count(*) FROM "+source, values...).Find(&rowCount).Error)
	return rowCount
}

// loadReplica returns the stored room as a client sees it, read past every instance's cache.
func (p *party) loadReplica() (sockettest.Replica, error) {
	var stateEvent []byte
	err := postgres.NewRoomStore(p.db).UpdateRoom(p.t.Context(), p.room.ID, func(locked realtime.LockedRoom) (*room.Writes, error) {
		records, err := locked.LoadRecords()
		if err != nil {
			return nil, err
		}
		encoder := wire.Encoder{PublicURL: cluster.PublicURL}
		stateEvent = append(encoder.EncodeSharedSnapshot(locked.Version, room.Restore(records).GetSnapshot()),
			wire.EncodeSnapshotViewer(room.Actor{}, room.GuestVotes{}, records.Room.CreatedAt)...)
		return nil, nil
	})
	if err != nil {
		return sockettest.Replica{}, err
	}
	var decoded struct {
		RoomVersion int64
		Payload     protocol.Snapshot
	}
	err = json.Unmarshal(stateEvent, &decoded)
	return sockettest.Replica{RoomVersion: decoded.RoomVersion, Snapshot: decoded.Payload}, err
}

// normalizeSnapshot keeps what all clients share, with the records in id order.
func normalizeSnapshot(snapshot protocol.Snapshot) protocol.Snapshot {
	return protocol.Snapshot{
		Room:         snapshot.Room,
		Battle:       snapshot.Battle,
		BlockedSongs: snapshot.BlockedSongs,
		Guests: slices.SortedFunc(slices.Values(snapshot.Guests), func(left, right protocol.Guest) int {
			return cmp.Compare(left.ID, right.ID)
		}),
		Tracks: slices.SortedFunc(slices.Values(snapshot.Tracks), func(left, right protocol.Track) int {
			return cmp.Compare(left.ID, right.ID)
		}),
	}
}

// waitForErasure waits until no row and no file of the room remains.
func (p *party) waitForErasure() {
	p.t.Helper()
	waitUntil(p.t, func(c *assert.CollectT) {
		for _, table := range []string{"rooms", "guests", "tracks", "votes", "battles", "blocked_songs", "room_songs"} {
			require.Zero(c, p.countRows(c, table), "table=%s", table)
		}
		entries, err := os.ReadDir(p.ArtworkDirectory)
		require.NoError(c, err)
		require.Empty(c, entries)
	})
}
