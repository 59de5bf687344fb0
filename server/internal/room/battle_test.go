package room_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestBattleStaysOpenBeforeClosingPosition(t *testing.T) {
	f := newBattleRoom(t)

	f.reportPosition(closingPositionMs - 1)

	require.Equal(t, room.BattleOpen, f.getBattle().Status)
}

func TestReportAtClosingPositionDecidesBattle(t *testing.T) {
	f := newBattleRoom(t)
	f.vote("b1", "cat")

	actual := getEventTypes(f.reportPosition(closingPositionMs))

	require.Equal(t, []room.EventType{room.EventPosition, room.EventBattleResult}, actual)
	require.Equal(t, "b1", f.getBattle().WinnerTrackID)
	require.Equal(t, 1, f.getTrack("b1").Wins)
}

func TestBattleIsDecidedOnce(t *testing.T) {
	f := newBattleRoom(t)
	f.reportPosition(closingPositionMs)

	f.reportPosition(closingPositionMs + 5000)
	f.endTrack()

	require.Equal(t, 1, f.getGuest("ann").Streak)
}

func TestBattleTieGoesToEarlierRequest(t *testing.T) {
	cases := map[string]map[string]string{"0-0": {}, "1-1": {"ann": "b1", "bob": "a1"}}
	for name, votes := range cases {
		t.Run(name, func(t *testing.T) {
			f := newBattleRoom(t)
			for guestID, trackID := range votes {
				f.vote(trackID, guestID)
			}

			require.Equal(t, []string{"a1"}, f.playToEnd())
		})
	}
}

func TestPauseFreezesBattle(t *testing.T) {
	f := newBattleRoom(t)
	f.mustApply(host, room.Pause(f.buildReport(closingPositionMs-1)))
	f.advanceClock(time.Hour)

	f.vote("b1", "cat")

	require.Equal(t, room.BattleOpen, f.getBattle().Status)
}

func TestAdvanceEmitsDecidedBattleAndThenNewBattle(t *testing.T) {
	f := newBattleRoom(t)
	f.request("ann", "a2")
	f.request("cat", "c1")

	actual := f.endTrack()

	require.Equal(t, []room.EventType{room.EventBattleResult, room.EventSkip}, getEventTypes(actual))
	require.Equal(t, "a1", actual.Events[0].Changes.Battle.WinnerTrackID)
	require.Equal(t, room.BattleOpen, actual.Events[1].Changes.Battle.Status)
}

func TestLoserRetiresOnlyWhenWinnerStarts(t *testing.T) {
	f := newBattleRoom(t)
	f.reportPosition(closingPositionMs)
	require.Equal(t, room.TrackBattling, f.getTrack("b1").Status)

	f.endTrack()

	require.Equal(t, room.TrackRetired, f.getTrack("b1").Status)
}

func TestRetiredSongCanBeRequestedAgainWithinLimit(t *testing.T) {
	f := newBattleRoom(t)
	f.request("bob", "b2", "b3")
	f.endTrack()

	f.request("bob", "b1")

	require.Len(t, f.playToEnd(), 3)
}

func TestQueuedSeedKeepsBattleOpen(t *testing.T) {
	f := newBattleRoom(t)
	battleID := f.getBattle().ID
	f.enqueue(room.EnqueueSeed, "s1", "s2")

	f.reportPosition(closingPositionMs)
	f.endTrack()

	require.Equal(t, battleID, f.getBattle().ID)
	require.Equal(t, room.BattleOpen, f.getBattle().Status)
	require.Equal(t, room.NoClosingPosition, f.getBattle().ClosingPositionMs)
}

func TestBattleClosesDuringLastSeed(t *testing.T) {
	f := newBattleRoom(t)
	f.vote("b1", "cat")
	f.enqueue(room.EnqueueSeed, "s1")
	f.endTrack()

	f.reportPosition(closingPositionMs)

	require.Equal(t, "b1", f.getBattle().WinnerTrackID)
}

func TestDecidedWinnerPlaysAfterLateSeed(t *testing.T) {
	f := newBattleRoom(t)
	f.vote("b1", "cat")
	f.reportPosition(closingPositionMs)

	f.enqueue(room.EnqueueSeed, "s1")

	require.Equal(t, []string{"s1", "b1"}, f.playToEnd())
}

func TestBattleHasNoClosingPositionUntilDurationIsKnown(t *testing.T) {
	f := newIdleRoom(t, room.ModeBattle, "ann", "bob")
	f.enqueueSong(room.EnqueueSeed, room.Song{CatalogID: "seed"})
	f.request("ann", "a1")
	f.request("bob", "b1")
	require.Equal(t, room.NoClosingPosition, f.getBattle().ClosingPositionMs)

	f.mustApply(host, room.ReportPosition{TrackID: "seed", PositionMs: new(0), DurationMs: 60_000})

	require.Equal(t, 45_000, f.getBattle().ClosingPositionMs)
}

func TestOtherTrackPlaysAndStreaksStandIfDecidedWinnerIsRemoved(t *testing.T) {
	f := newBattleRoom(t)
	f.request("cat", "c1")
	f.reportPosition(closingPositionMs)

	f.mustApply(host, room.Remove{TrackID: "a1"})
	f.endTrack()

	require.Equal(t, "b1", f.getRoom().NowPlayingID)
	require.Equal(t, 1, f.getGuest("ann").Streak)
	require.Zero(t, f.getGuest("bob").Streak)
}

func TestRemovingBothTracksEndsDecidedBattle(t *testing.T) {
	f := newBattleRoom(t)
	f.request("cat", "c1")
	f.reportPosition(closingPositionMs)

	f.mustApply(host, room.Remove{TrackID: "b1"})
	f.mustApply(host, room.Remove{TrackID: "a1"})

	require.Empty(t, f.getRoom().BattleID)
	require.Equal(t, "c1", f.getRoom().NextTrackID)
}
