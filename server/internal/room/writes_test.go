package room_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func newStoredVotingRoom(t *testing.T) *fixture {
	t.Helper()
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1", "a2")
	f.state.TakeWrites()
	return f
}

func TestVoteWritesOnlyItsOwnRow(t *testing.T) {
	f := newStoredVotingRoom(t)

	f.vote("a2", "bob")

	expected := room.Vote{RoomID: f.getRoom().ID, TrackID: "a2", GuestID: "bob", CastAt: f.now}
	require.Equal(t, room.Writes{InsertedVotes: []room.Vote{expected}}, f.state.TakeWrites())
}

func TestVoteThatIsClearedInSameBatchIsNotWritten(t *testing.T) {
	f := newStoredVotingRoom(t)

	f.vote("a2", "bob")
	f.mustApply(asGuest("bob"), room.SetVote{TrackID: "a2"})

	actual := f.state.TakeWrites()
	require.Empty(t, actual.InsertedVotes)
	require.Empty(t, actual.DeletedVotes)
}

func TestPriorityChangeWritesNoTrack(t *testing.T) {
	f := newStoredVotingRoom(t)
	f.vote("a2", "bob")

	f.mustApply(host, room.ChangeMode{Mode: room.ModeJukebox})

	require.Empty(t, f.state.TakeWrites().Tracks)
}

func TestEventIsNotChangedByLaterCommands(t *testing.T) {
	f := newBattleRoom(t)
	voteEvent := f.mustApply(asGuest("cat"), f.buildVote("a1")).Events[0]
	positionEvent := f.reportPosition(1000).Events[0]

	f.vote("a1", "bob")
	f.reportPosition(2000)

	require.Equal(t, 1, voteEvent.Vote.Battle.VotesA)
	require.Equal(t, 1000, positionEvent.Changes.Room.PositionMs)
}
