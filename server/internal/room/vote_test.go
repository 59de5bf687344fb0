package room_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestVoteEmitsNewCountPriorityAndNextTrack(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1", "a2")

	actual := f.mustApply(asGuest("bob"), f.buildVote("a2")).Events

	expected := room.VoteChange{TrackID: "a2", GuestID: "bob", IsVoted: true, Votes: 1, Priority: 1, NextTrackID: "a2"}
	require.Equal(t, []room.Event{{Type: room.EventVote, Vote: &expected}}, actual)
}

func TestGuestCanVoteForOwnTrack(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1")

	f.vote("a1", "ann")

	require.Equal(t, []string{"a1"}, f.state.GetGuestVotes("ann").TrackIDs)
}

func TestRepeatedVoteChangesNothing(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1")
	f.vote("a1", "bob")

	f.requireNoChange(asGuest("bob"), f.buildVote("a1"))
}

func TestVoteCanBeCleared(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1")
	f.vote("a1", "bob", "cat")

	f.mustApply(asGuest("bob"), room.SetVote{TrackID: "a1"})

	require.Equal(t, 1, f.getTrack("a1").Votes)
}

func TestVoteRejectsPlayingTrack(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)

	f.requireRejection(room.CodeTrackNotQueued, asGuest("ann"), f.buildVote("seed"))
}

func TestJukeboxRejectsVotes(t *testing.T) {
	f := newPlayingRoom(t, room.ModeJukebox)
	f.request("ann", "a1")

	f.requireRejection(room.CodeVotingDisabled, asGuest("bob"), room.SetVote{TrackID: "a1", IsVoted: true})
	f.requireRejection(room.CodeVotingDisabled, asGuest("bob"), room.SetVote{TrackID: "a1", BattleID: "x", IsVoted: true})
}

func TestBattleModeRejectsVoteWithoutBattle(t *testing.T) {
	newBattleRoom(t).requireRejection(room.CodeVotingDisabled, asGuest("cat"), room.SetVote{TrackID: "a1", IsVoted: true})
}

func TestBattleVoteMovesBetweenTracks(t *testing.T) {
	f := newBattleRoom(t)
	f.vote("a1", "cat")

	f.vote("b1", "cat")

	require.Zero(t, f.getBattle().VotesA)
	require.Equal(t, 1, f.getBattle().VotesB)
	require.Equal(t, "b1", f.getRoom().NextTrackID)
}

func TestRepeatedBattleVoteChangesNothing(t *testing.T) {
	f := newBattleRoom(t)
	f.vote("a1", "cat")

	f.requireNoChange(asGuest("cat"), f.buildVote("a1"))
}

func TestBattleVoteCanBeCleared(t *testing.T) {
	f := newBattleRoom(t)
	f.vote("b1", "cat")

	f.mustApply(asGuest("cat"), room.SetVote{TrackID: "b1", BattleID: f.getBattle().ID})

	require.Zero(t, f.getBattle().VotesB)
}

func TestClearingOtherBattleTrackKeepsVote(t *testing.T) {
	f := newBattleRoom(t)
	f.vote("b1", "cat")

	f.requireNoChange(asGuest("cat"), room.SetVote{TrackID: "a1", BattleID: f.getBattle().ID})
}

func TestBattleVoteRejectsTrackOutsidePair(t *testing.T) {
	f := newBattleRoom(t)
	f.request("cat", "c1")

	f.requireRejection(room.CodeTrackNotFound, asGuest("cat"), f.buildVote("c1"))
}

func TestBattleVoteRejectsDecidedBattle(t *testing.T) {
	f := newBattleRoom(t)
	f.reportPosition(closingPositionMs)

	f.requireRejection(room.CodeBattleClosed, asGuest("cat"), f.buildVote("b1"))
}

func TestBattleVoteRejectsReplacedBattle(t *testing.T) {
	f := newBattleRoom(t)
	f.request("cat", "c1")
	lateVote := f.buildVote("a1")
	f.mustApply(host, room.Remove{TrackID: "b1"})

	f.requireRejection(room.CodeBattleClosed, asGuest("cat"), lateVote)
}

func TestViewerWithoutGuestIDHasEmptyVotes(t *testing.T) {
	f := newBattleRoom(t)
	f.vote("a1", "cat")

	require.Equal(t, room.GuestVotes{TrackIDs: []string{}}, f.state.GetGuestVotes(""))
}
