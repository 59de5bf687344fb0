package room_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestKickRemovesQueuedTracks(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1", "a2")
	f.request("bob", "b1")

	f.mustApply(host, room.Kick{GuestID: "ann"})

	require.Equal(t, []string{"b1"}, f.playToEnd())
}

func TestKickDiscardsVotes(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("bob", "b1", "b2")
	f.vote("b2", "ann")

	f.mustApply(host, room.Kick{GuestID: "ann"})

	require.Zero(t, f.getTrack("b2").Votes)
	require.Equal(t, "b1", f.getRoom().NextTrackID)
}

func TestKickDiscardsBattleVote(t *testing.T) {
	f := newBattleRoom(t)
	expected := f.getBattle()
	f.vote("b1", "cat")

	f.mustApply(host, room.Kick{GuestID: "cat"})

	require.Equal(t, expected, f.getBattle())
}

func TestKickLetsPlayingTrackPlayOn(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "ann")
	f.request("ann", "a1")

	f.mustApply(host, room.Kick{GuestID: "ann"})

	require.Equal(t, "a1", f.getRoom().NowPlayingID)
}

func TestKickedTokenCannotJoin(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "ann")
	f.mustApply(host, room.Kick{GuestID: "ann"})

	f.requireRejection(room.CodeGuestKicked, room.Actor{}, room.Join{Name: "x", TokenHash: "new", ResumeTokenHash: "hash-ann"})
}

func TestKickAppliesToGuestWhoLeft(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "ann")
	f.mustApply(asGuest("ann"), room.Leave{})

	f.mustApply(host, room.Kick{GuestID: "ann"})

	f.requireRejection(room.CodeGuestKicked, room.Actor{}, buildJoin("ann"))
}

func TestKickOfChampionLeavesNoChampion(t *testing.T) {
	f := newStreakRoom(t, 1)

	f.mustApply(host, room.Kick{GuestID: "ann"})

	require.Empty(t, f.getRoom().ChampionGuestID)
}

func TestRepeatedKickChangesNothing(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "ann")
	f.mustApply(host, room.Kick{GuestID: "ann"})

	f.requireNoChange(host, room.Kick{GuestID: "ann"})
}

func TestKickRejectsUnknownGuest(t *testing.T) {
	newIdleRoom(t, room.ModeVoting).requireRejection(room.CodeGuestNotFound, host, room.Kick{GuestID: "ann"})
}
