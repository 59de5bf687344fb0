package room_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestVotingPlaysMostVotedTrackAfterSeed(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1", "a2", "a3")
	f.vote("a3", "ann", "bob")
	f.vote("a2", "cat")

	require.Equal(t, "seed", f.getRoom().NowPlayingID)
	require.Equal(t, []string{"a3", "a2", "a1"}, f.playToEnd())
}

func TestVotingBreaksTieByArrivalAtEqualRequestTimes(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("bob", "b1")
	f.request("ann", "a1")
	f.vote("a1", "ann", "bob")
	f.vote("b1", "ann", "bob")

	require.Equal(t, []string{"b1", "a1"}, f.playToEnd())
}

func TestJukeboxPlaysInRequestOrder(t *testing.T) {
	f := newPlayingRoom(t, room.ModeJukebox)
	f.request("bob", "x")
	f.request("ann", "y")
	f.request("bob", "z")

	require.Equal(t, []string{"x", "y", "z"}, f.playToEnd())
}

func TestSeedsPlayInOrderAheadOfEverythingElse(t *testing.T) {
	runInEveryMode(t, func(t *testing.T, mode room.Mode) {
		f := newPlayingRoom(t, mode)
		f.request("ann", "a1")
		f.request("bob", "b1")

		f.enqueue(room.EnqueueSeed, "s1", "s2")

		require.Equal(t, []string{"s1", "s2", "a1"}, f.playToEnd()[:3])
	})
}

func TestVotesDoNotReorderSeeds(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.enqueue(room.EnqueueSeed, "s1", "s2")

	f.vote("s2", "ann")

	require.Equal(t, "s1", f.getRoom().NextTrackID)
}

func TestHostPicksFollowModeOrderWithoutLimit(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1")
	f.enqueue(room.EnqueuePick, "h1", "h2", "h3", "h4")
	f.vote("h4", "bob")

	require.Equal(t, room.HostRequester, f.getTrack("h1").RequestedBy)
	require.Equal(t, []string{"h4", "a1", "h1", "h2", "h3"}, f.playToEnd())
}
