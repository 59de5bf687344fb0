package room_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestAdvanceMarksTrackPlayedAndNumbersNextTrack(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1")
	f.reportPosition(90_000)

	f.endTrack()

	require.Equal(t, room.TrackPlayed, f.getTrack("seed").Status)
	require.Equal(t, 2, f.getTrack("a1").PlayIndex)
	require.Zero(t, f.getRoom().PositionMs)
}

func TestAdvanceWithEmptyQueueMakesRoomIdle(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)

	f.endTrack()

	require.Empty(t, f.getRoom().NowPlayingID)
}

func TestSkipThatRacesNaturalEndAdvancesOnce(t *testing.T) {
	f := newBattleRoom(t)
	f.request("cat", "c1")

	var actual []room.EventType
	for _, reason := range []room.SkipReason{room.SkipSkipped, room.SkipEnded, room.SkipSkipped} {
		actual = append(actual, getEventTypes(f.mustApply(host, room.Skip{EndedTrackID: "seed", Reason: reason}))...)
	}

	require.Equal(t, []room.EventType{room.EventBattleResult, room.EventSkip}, actual)
	require.Equal(t, "a1", f.getRoom().NowPlayingID)
	require.Equal(t, room.TrackQueued, f.getTrack("c1").Status)
}

func TestUnplayableTrackIsMarkedPlayedAndNextStarts(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1")

	f.mustApply(host, room.Skip{EndedTrackID: "seed", Reason: room.SkipUnplayable})

	require.Equal(t, room.TrackPlayed, f.getTrack("seed").Status)
	require.True(t, f.getTrack("seed").IsUnplayable)
	require.Equal(t, "a1", f.getRoom().NowPlayingID)
}

func TestPhoneOverridesServersSelection(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1", "a2")
	f.vote("a2", "bob")

	f.startOnPhone("a1")

	require.Equal(t, "a1", f.getRoom().NowPlayingID)
	require.Equal(t, "a2", f.getRoom().NextTrackID)
}

func TestPhoneStartingLeaderDecidesBattle(t *testing.T) {
	f := newBattleRoom(t)

	f.startOnPhone("a1")

	require.Equal(t, 1, f.getGuest("ann").Streak)
}

func TestPhoneStartingTrailingTrackRebuildsBattleWithoutStreakChange(t *testing.T) {
	f := newBattleRoom(t)
	f.request("cat", "c1")
	f.vote("b1", "cat")

	actual := getEventTypes(f.startOnPhone("a1"))

	require.Equal(t, []room.EventType{room.EventSkip}, actual)
	require.Equal(t, []string{"b1", "c1"}, f.getPair())
	require.Zero(t, f.getGuest("ann").Streak)
	require.Zero(t, f.getGuest("bob").Streak)
}

func TestPhoneStartingDecidedLoserReturnsWinnerToQueue(t *testing.T) {
	f := newBattleRoom(t)
	f.reportPosition(closingPositionMs)

	f.startOnPhone("b1")

	require.Equal(t, room.TrackQueued, f.getTrack("a1").Status)
}

func TestPhoneCanStartTrackThatWasWithdrawnMeanwhile(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1", "a2")
	f.mustApply(asGuest("ann"), room.Withdraw{TrackID: "a1"})

	f.startOnPhone("a1")

	require.Equal(t, room.TrackPlaying, f.getTrack("a1").Status)
}

func TestPhoneCanStartTrackThatRetiredMeanwhile(t *testing.T) {
	f := newBattleRoom(t)
	f.startOnPhone("a1")

	f.startOnPhone("b1")

	require.Equal(t, room.TrackPlaying, f.getTrack("b1").Status)
}

func TestServerSelectsIfStartedTrackIsUnknownOrPlayed(t *testing.T) {
	for _, startedTrackID := range []string{"unknown", "seed"} {
		f := newPlayingRoom(t, room.ModeVoting)
		f.request("ann", "a1")

		f.startOnPhone(startedTrackID)

		require.Equal(t, "a1", f.getRoom().NowPlayingID)
	}
}
