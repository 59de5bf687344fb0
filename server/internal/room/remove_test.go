package room_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestRemoveDeletesVotes(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1")
	f.vote("a1", "ann", "bob")
	f.state.TakeWrites()

	f.mustApply(host, room.Remove{TrackID: "a1"})

	require.Equal(t, room.TrackRemoved, f.getTrack("a1").Status)
	require.Len(t, f.state.TakeWrites().DeletedVotes, 2)
}

func TestRemoveRejectsPlayingTrack(t *testing.T) {
	newPlayingRoom(t, room.ModeVoting).requireRejection(room.CodeTrackNotQueued, host, room.Remove{TrackID: "seed"})
}

func TestRemoveRejectsUnknownTrack(t *testing.T) {
	newPlayingRoom(t, room.ModeVoting).requireRejection(room.CodeTrackNotFound, host, room.Remove{TrackID: "x"})
}

func TestRepeatedRemoveChangesNothing(t *testing.T) {
	f := newBattleRoom(t)
	remove := room.Remove{TrackID: "a1", ShouldBlock: true}
	f.mustApply(host, remove)

	f.requireNoChange(host, remove)
}

func TestWithdrawRemovesOwnQueuedTrack(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1")

	f.mustApply(asGuest("ann"), room.Withdraw{TrackID: "a1"})

	require.Equal(t, room.TrackRemoved, f.getTrack("a1").Status)
}

func TestRepeatedWithdrawChangesNothing(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1")
	f.mustApply(asGuest("ann"), room.Withdraw{TrackID: "a1"})

	f.requireNoChange(asGuest("ann"), room.Withdraw{TrackID: "a1"})
}

func TestWithdrawRejectsTrackOfAnotherGuest(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1")

	f.requireRejection(room.CodeForbidden, asGuest("bob"), room.Withdraw{TrackID: "a1"})
}

func TestWithdrawRejectsBattlingTrack(t *testing.T) {
	newBattleRoom(t).requireRejection(room.CodeTrackNotQueued, asGuest("ann"), room.Withdraw{TrackID: "a1"})
}
