package room_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestPositionReportStoresPositionTimeAndDuration(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.advanceClock(5 * time.Second)

	f.mustApply(host, room.ReportPosition{TrackID: "seed", PositionMs: new(5000), DurationMs: 181_500})

	require.Equal(t, 5000, f.getRoom().PositionMs)
	require.Equal(t, f.now, f.getRoom().PositionReportedAt)
	require.Equal(t, 181_500, f.getTrack("seed").DurationMs)
}

func TestPositionReportWithoutDurationKeepsDuration(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)

	f.reportPosition(5000)

	require.Equal(t, songDurationMs, f.getTrack("seed").DurationMs)
}

func TestPositionReportForAnotherTrackChangesNothing(t *testing.T) {
	newBattleRoom(t).requireNoChange(host, room.ReportPosition{TrackID: "a1", PositionMs: new(closingPositionMs)})
}

func TestServerDoesNotAdvanceOnTimer(t *testing.T) {
	f := newBattleRoom(t)
	f.advanceClock(time.Hour)

	f.mustApply(room.Actor{}, room.CheckHostPresence{})

	require.Equal(t, "seed", f.getRoom().NowPlayingID)
}

func TestPauseStoresPosition(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)

	f.mustApply(host, room.Pause(f.buildReport(42_000)))

	require.False(t, f.getRoom().IsPlaying)
	require.Equal(t, 42_000, f.getRoom().PositionMs)
}

func TestPauseForAnotherTrackIgnoresItsPosition(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)

	f.mustApply(host, room.Pause{TrackID: "other", PositionMs: new(42_000)})

	require.False(t, f.getRoom().IsPlaying)
	require.Zero(t, f.getRoom().PositionMs)
}

func TestPlayResumesFromStoredPosition(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.mustApply(host, room.Pause(f.buildReport(42_000)))
	f.advanceClock(time.Minute)

	f.mustApply(host, room.Play{})

	require.True(t, f.getRoom().IsPlaying)
	require.Equal(t, 42_000, f.getRoom().PositionMs)
	require.Equal(t, f.now, f.getRoom().PositionReportedAt)
}

func TestRequestInIdleRoomBecomesCurrentTrack(t *testing.T) {
	runInEveryMode(t, func(t *testing.T, mode room.Mode) {
		f := newIdleRoom(t, mode, "ann")

		f.request("ann", "a1")

		require.Equal(t, "a1", f.getRoom().NowPlayingID)
	})
}

func TestRequestInIdleRoomBecomesCurrentTrackWhileHostIsOffline(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "ann")
	f.mustApply(host, room.DisconnectHost{})

	f.request("ann", "a1")

	require.Equal(t, "a1", f.getRoom().NowPlayingID)
}

func TestPausedIdleRoomCollectsRequestsAndVotesUntilPlay(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "ann")
	f.mustApply(host, room.Pause{})
	f.request("ann", "a1", "a2")
	f.vote("a2", "ann")
	require.Empty(t, f.getRoom().NowPlayingID)

	f.mustApply(host, room.Play{})

	require.Equal(t, "a2", f.getRoom().NowPlayingID)
}
