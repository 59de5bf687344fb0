package room_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestModeChangeWaitsForCurrentTrack(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)

	f.mustApply(host, room.ChangeMode{Mode: room.ModeJukebox})

	require.Equal(t, room.ModeVoting, f.getRoom().Mode)
	require.Equal(t, room.ModeJukebox, f.getRoom().PendingMode)
}

func TestPendingModeAppliesOnAdvanceAndSelectsNextTrack(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1", "a2")
	f.vote("a2", "bob")
	f.mustApply(host, room.ChangeMode{Mode: room.ModeJukebox})

	f.endTrack()

	require.Equal(t, room.ModeJukebox, f.getRoom().Mode)
	require.Empty(t, f.getRoom().PendingMode)
	require.Equal(t, "a1", f.getRoom().NowPlayingID)
}

func TestModeChangeAppliesAtOnceWhenIdle(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting)

	f.mustApply(host, room.ChangeMode{Mode: room.ModeBattle})

	require.Equal(t, room.ModeBattle, f.getRoom().Mode)
	require.Empty(t, f.getRoom().PendingMode)
}

func TestModeChangeRejectsUnknownMode(t *testing.T) {
	newIdleRoom(t, room.ModeVoting).requireRejection(room.CodeInvalidRequest, host, room.ChangeMode{Mode: "karaoke"})
}

func TestModeChangeToCurrentModeKeepsBattle(t *testing.T) {
	newBattleRoom(t).requireNoChange(host, room.ChangeMode{Mode: room.ModeBattle})
}

func TestPendingChangeOutOfBattleCancelsOpenBattleAndOpensNoOther(t *testing.T) {
	f := newBattleRoom(t)

	f.mustApply(host, room.ChangeMode{Mode: room.ModeVoting})
	f.request("cat", "c1")

	require.Empty(t, f.getRoom().BattleID)
	require.Equal(t, room.TrackQueued, f.getTrack("a1").Status)
	require.Equal(t, room.TrackQueued, f.getTrack("b1").Status)
}

func TestCancelingPendingChangeReopensBattle(t *testing.T) {
	f := newBattleRoom(t)
	f.mustApply(host, room.ChangeMode{Mode: room.ModeVoting})

	f.mustApply(host, room.ChangeMode{Mode: room.ModeBattle})

	require.Empty(t, f.getRoom().PendingMode)
	require.Equal(t, []string{"a1", "b1"}, f.getPair())
}

func TestDecidedWinnerPlaysAfterChangeOutOfBattle(t *testing.T) {
	f := newBattleRoom(t)
	f.vote("b1", "cat")
	f.reportPosition(closingPositionMs)

	f.mustApply(host, room.ChangeMode{Mode: room.ModeJukebox})

	require.Equal(t, []string{"b1"}, f.playToEnd())
}

func TestLeavingBattleClearsStreaks(t *testing.T) {
	f := newStreakRoom(t, 2)
	f.mustApply(host, room.ChangeMode{Mode: room.ModeVoting})

	f.endTrack()

	require.Zero(t, f.getGuest("ann").Streak)
	require.Empty(t, f.getRoom().ChampionGuestID)
}

func TestVotingModeVotesCountAgainAfterAnotherMode(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.request("ann", "a1", "a2", "a3")
	f.vote("a3", "bob")
	f.mustApply(host, room.ChangeMode{Mode: room.ModeJukebox})
	f.endTrack()

	f.mustApply(host, room.ChangeMode{Mode: room.ModeVoting})

	require.Equal(t, []string{"a3", "a2"}, f.playToEnd())
}

func TestPendingChangeIntoBattleOpensBattleWithNextTrack(t *testing.T) {
	f := newPlayingRoom(t, room.ModeJukebox)
	f.request("ann", "a1", "a2")
	f.request("bob", "b1")
	f.mustApply(host, room.ChangeMode{Mode: room.ModeBattle})
	require.Empty(t, f.getRoom().BattleID)

	f.endTrack()

	require.Equal(t, []string{"a2", "b1"}, f.getPair())
}
