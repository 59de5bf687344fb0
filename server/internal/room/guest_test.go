package room_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestJoinRejectsNinthGuestOfFreeRoom(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "1", "2", "3", "4", "5", "6", "7", "8")

	f.requireRejection(room.CodeRoomFull, room.Actor{}, buildJoin("9"))
}

func TestJoinRejectsGuest151OfPassRoom(t *testing.T) {
	f := createRoom(t, room.NewRoom{Name: "Party", Mode: room.ModeVoting, IsPassActive: true})
	f.fillRoom()

	require.Len(t, f.state.GetSnapshot().Guests, 150)
	f.requireRejection(room.CodeRoomFull, room.Actor{}, buildJoin("late"))
}

func TestJoinBoundsGuestRecords(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting)
	for number := range 1000 {
		f.mustApply(asGuest(f.join(fmt.Sprint(number)).ID), room.Leave{})
	}

	f.requireRejection(room.CodeRoomFull, room.Actor{}, buildJoin("late"))
}

func TestRepeatedJoinReturnsSameGuest(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting)
	expected := f.join("ann")

	actual := f.mustApply(room.Actor{}, buildJoin("ann"))

	require.Equal(t, room.Result{Guest: expected}, actual)
}

func TestJoinWithUnknownResumeTokenCreatesGuest(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "ann")

	actual := f.mustApply(room.Actor{}, room.Join{Name: "bob", TokenHash: "new", ResumeTokenHash: "yesterday"})

	require.Equal(t, "new", actual.Guest.TokenHash)
	require.Len(t, f.state.GetSnapshot().Guests, 2)
}

func TestTokenOfAnotherRoomIdentifiesNoGuest(t *testing.T) {
	yesterday := newIdleRoom(t, room.ModeVoting).join("ann")

	_, isKnown := newIdleRoom(t, room.ModeVoting, "bob").state.FindGuestByTokenHash(yesterday.TokenHash)

	require.False(t, isKnown)
}

func TestGuestResumesFullRoomWithNameTracksVotesAndStreak(t *testing.T) {
	f := newStreakRoom(t, 2)
	f.request("ann", "a3", "a4")
	f.request("bob", "b3")
	f.vote("a3", "ann")
	f.fillRoom()
	f.advanceClock(10 * time.Minute)

	actual := f.mustApply(room.Actor{}, room.Join{Name: "other", TokenHash: "new", ResumeTokenHash: "hash-ann"})

	require.Empty(t, actual.Events)
	require.Equal(t, "ann", actual.Guest.Name)
	require.Equal(t, 2, actual.Guest.Streak)
	require.Equal(t, room.TrackBattling, f.getTrack("a3").Status)
	require.Equal(t, room.TrackQueued, f.getTrack("a4").Status)
	require.Equal(t, "a3", f.state.GetGuestVotes("ann").BattleTrackID)
}

func TestLeaveFreesSlot(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "ann")
	f.fillRoom()

	f.mustApply(asGuest("ann"), room.Leave{})

	require.Equal(t, room.GuestActive, f.join("late").Status)
}

func TestLeaveKeepsTracksAndVotes(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1")
	f.vote("a1", "ann")
	expected := f.getTrack("a1")

	f.mustApply(asGuest("ann"), room.Leave{})

	require.Equal(t, expected, f.getTrack("a1"))
}

func TestRepeatedLeaveChangesNothing(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "ann")
	f.mustApply(asGuest("ann"), room.Leave{})

	f.requireNoChange(asGuest("ann"), room.Leave{})
}

func TestGuestWhoLeftResumesWithToken(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting)
	expected := f.join("ann")
	f.mustApply(asGuest("ann"), room.Leave{})

	require.Equal(t, expected, f.join("ann"))
}

func TestGuestWhoLeftResumesUnderTypedName(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "ann", "bob")
	f.mustApply(asGuest("ann"), room.Leave{})

	f.mustApply(room.Actor{}, room.Join{Name: "Bob", TokenHash: "new", ResumeTokenHash: "hash-ann"})

	require.Equal(t, "Bob 2", f.getGuest("ann").Name)
}

func TestGuestWhoLeftCannotResumeFullRoom(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "ann")
	f.mustApply(asGuest("ann"), room.Leave{})
	f.fillRoom()

	f.requireRejection(room.CodeRoomFull, room.Actor{}, buildJoin("ann"))
}
