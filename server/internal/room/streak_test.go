package room_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

// newStreakRoom returns a room in which ann has beaten bob winCount times. Her last winning track
// is playing, and nothing is queued.
func newStreakRoom(t *testing.T, winCount int) *fixture {
	t.Helper()
	f := newPlayingRoom(t, room.ModeBattle)
	for number := 1; number <= winCount; number++ {
		f.request("ann", fmt.Sprintf("a%d", number))
		f.request("bob", fmt.Sprintf("b%d", number))
		f.endTrack()
	}
	return f
}

func TestWinIncrementsStreakAndMakesChampion(t *testing.T) {
	f := newStreakRoom(t, 2)

	require.Equal(t, 2, f.getGuest("ann").Streak)
	require.Equal(t, "ann", f.getRoom().ChampionGuestID)
}

func TestLossResetsStreak(t *testing.T) {
	f := newStreakRoom(t, 2)
	f.request("cat", "c1")
	f.request("ann", "a3")

	f.endTrack()

	require.Zero(t, f.getGuest("ann").Streak)
	require.Equal(t, "cat", f.getRoom().ChampionGuestID)
}

func TestTrackWithoutBattleLeavesChampion(t *testing.T) {
	f := newStreakRoom(t, 1)
	f.request("cat", "c1")

	f.endTrack()

	require.Equal(t, "ann", f.getRoom().ChampionGuestID)
	require.Zero(t, f.getGuest("cat").Streak)
	require.Zero(t, f.getTrack("c1").Wins)
}

func TestChampionWithoutTrackKeepsStreakWhileOthersBattle(t *testing.T) {
	f := newStreakRoom(t, 2)
	f.request("cat", "c1")
	f.request("bob", "b3")

	f.endTrack()

	require.Equal(t, 2, f.getGuest("ann").Streak)
	require.Equal(t, "cat", f.getRoom().ChampionGuestID)
}

func TestHostWinLeavesNoChampion(t *testing.T) {
	f := newStreakRoom(t, 1)
	f.enqueue(room.EnqueuePick, "h1")
	f.request("ann", "a2")

	f.endTrack()

	require.Empty(t, f.getRoom().ChampionGuestID)
	require.Zero(t, f.getGuest("ann").Streak)
}

func TestThirdWinKeepsStreakAndExcludesGuestWhileTrackPlays(t *testing.T) {
	f := newStreakRoom(t, 3)

	require.Equal(t, 3, f.getGuest("ann").Streak)
	require.Equal(t, "ann", f.getRoom().ExcludedGuestID)
	require.Empty(t, f.getRoom().ChampionGuestID)
}

func TestExcludedGuestIsNotPaired(t *testing.T) {
	f := newStreakRoom(t, 3)

	f.request("ann", "a4")
	f.request("bob", "b4")
	f.request("cat", "c1")

	require.Equal(t, []string{"b4", "c1"}, f.getPair())
}

func TestExclusionAndStreakEndWhenNextBattleIsDecided(t *testing.T) {
	f := newStreakRoom(t, 3)
	f.request("bob", "b4")
	f.request("cat", "c1")

	f.reportPosition(closingPositionMs)

	require.Zero(t, f.getGuest("ann").Streak)
	require.Empty(t, f.getRoom().ExcludedGuestID)
}

func TestExclusionAndStreakEndWithFollowingTrackIfOthersHadNoPair(t *testing.T) {
	f := newStreakRoom(t, 3)
	f.request("ann", "a4")
	f.request("bob", "b4")

	f.endTrack()

	require.Equal(t, "b4", f.getRoom().NowPlayingID)
	require.Zero(t, f.getGuest("ann").Streak)
	require.Empty(t, f.getRoom().ExcludedGuestID)
}

func TestExcludedGuestsTrackPlaysIfNobodyElseHasOne(t *testing.T) {
	f := newStreakRoom(t, 3)

	f.request("ann", "a4")

	require.Equal(t, []string{"a4"}, f.playToEnd())
}
