package room_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestBattlePairsEarliestTracksOfDifferentGuests(t *testing.T) {
	f := newPlayingRoom(t, room.ModeBattle)
	f.request("ann", "a1", "a2")

	f.request("bob", "b1")

	require.Equal(t, []string{"a1", "b1"}, f.getPair())
	require.Equal(t, closingPositionMs, f.getBattle().ClosingPositionMs)
}

func TestLaterRequestDoesNotReplaceOpenPair(t *testing.T) {
	f := newStreakRoom(t, 1)
	f.request("bob", "b2")
	f.request("cat", "c1")

	f.request("ann", "a2")

	require.Equal(t, []string{"b2", "c1"}, f.getPair())
}

func TestTracksOfOneRequesterPlayWithoutBattle(t *testing.T) {
	f := newPlayingRoom(t, room.ModeBattle)
	f.request("ann", "a1", "a2")

	require.Equal(t, []string{"a1", "a2"}, f.playToEnd())
	require.Zero(t, f.getGuest("ann").Streak)
}

func TestBattleOpensOnlyWithMoreThan15SecondsLeft(t *testing.T) {
	for positionMs, isOpenExpected := range map[int]bool{closingPositionMs - 1: true, closingPositionMs: false} {
		f := newPlayingRoom(t, room.ModeBattle)
		f.reportPosition(positionMs)

		f.request("ann", "a1")
		f.request("bob", "b1")

		require.Equal(t, isOpenExpected, f.getRoom().BattleID != "", "positionMs=%d", positionMs)
		require.Equal(t, "a1", f.getRoom().NextTrackID)
	}
}

func TestBattleOpeningCountsTimeSinceLastReport(t *testing.T) {
	f := newPlayingRoom(t, room.ModeBattle)
	f.request("ann", "a1")
	f.reportPosition(closingPositionMs - 3000)
	f.advanceClock(4 * time.Second)

	f.request("bob", "b1")

	require.Empty(t, f.getRoom().BattleID)
}

func TestBattleOpeningDoesNotCountPausedTime(t *testing.T) {
	f := newPlayingRoom(t, room.ModeBattle)
	f.request("ann", "a1")
	f.mustApply(host, room.Pause(f.buildReport(5000)))
	f.advanceClock(time.Hour)

	f.request("bob", "b1")

	require.NotEmpty(t, f.getRoom().BattleID)
}

func TestBattleDoesNotOpenWhileIdle(t *testing.T) {
	f := newIdleRoom(t, room.ModeBattle, "ann", "bob")
	f.mustApply(host, room.Pause{})

	f.request("ann", "a1")
	f.request("bob", "b1")

	require.Empty(t, f.getRoom().BattleID)
}

func TestSeedDoesNotBattle(t *testing.T) {
	f := newPlayingRoom(t, room.ModeBattle)
	f.enqueue(room.EnqueueSeed, "s1")

	f.request("ann", "a1")

	require.Empty(t, f.getRoom().BattleID)
}

func TestHostPicksCountAsOneRequester(t *testing.T) {
	f := newPlayingRoom(t, room.ModeBattle)
	f.enqueue(room.EnqueuePick, "h1", "h2")

	f.request("ann", "a1")

	require.Equal(t, []string{"h1", "a1"}, f.getPair())
}

func TestChampionsNextTrackFillsOneSlot(t *testing.T) {
	f := newBattleRoom(t)
	f.request("bob", "b2")
	f.request("cat", "c1")
	f.request("ann", "a2", "a3")

	f.endTrack()

	require.Equal(t, []string{"b2", "a2"}, f.getPair())
	require.Equal(t, "ann", f.getBattle().ChampionGuestID)
}

func TestRemovingBattleTrackRebuildsBattleAtZero(t *testing.T) {
	f := newBattleRoom(t)
	f.request("cat", "c1")
	f.vote("a1", "ann", "cat")
	previous := f.getBattle()

	f.mustApply(host, room.Remove{TrackID: "b1"})

	require.Equal(t, []string{"a1", "c1"}, f.getPair())
	require.NotEqual(t, previous.ID, f.getBattle().ID)
	require.Zero(t, f.getBattle().VotesA)
	require.Empty(t, f.state.GetGuestVotes("cat").BattleTrackID)
}

func TestRebuildKeepsOtherTrackAheadOfEarlierRequests(t *testing.T) {
	f := newStreakRoom(t, 1)
	f.request("bob", "b2", "b3")
	f.request("cat", "c1")
	f.request("ann", "a2")

	f.mustApply(host, room.Remove{TrackID: "b2"})

	require.Equal(t, []string{"c1", "a2"}, f.getPair())
}

func TestKickRebuildsBattleWithoutGuestsTracks(t *testing.T) {
	f := newBattleRoom(t)
	f.request("bob", "b2")
	f.request("cat", "c1")

	f.mustApply(host, room.Kick{GuestID: "bob"})

	require.Equal(t, []string{"a1", "c1"}, f.getPair())
}

func TestRebuildWithoutOpponentReturnsTrackToQueue(t *testing.T) {
	f := newBattleRoom(t)

	f.mustApply(host, room.Remove{TrackID: "a1"})

	require.Empty(t, f.getRoom().BattleID)
	require.Equal(t, room.TrackQueued, f.getTrack("b1").Status)
}
