package room_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

// newProvisionalBattleRoom returns a room in which a1 has won and started, and the phone has not
// reported its position. That advance opened a battle between cat's c1 and bob's b2.
func newProvisionalBattleRoom(t *testing.T) *fixture {
	t.Helper()
	f := newBattleRoom(t)
	f.request("cat", "c1")
	f.request("bob", "b2")
	f.startOnPhone("a1")
	require.Equal(t, []string{"c1", "b2"}, f.getPair())
	return f
}

func TestReplayedAdvanceRetiresNoTrackAndChangesNoStreak(t *testing.T) {
	for name, startedTrackID := range map[string]string{"phone played on": "c1", "phone went idle": ""} {
		t.Run(name, func(t *testing.T) {
			f := newProvisionalBattleRoom(t)

			f.startOnPhone(startedTrackID)

			require.Equal(t, "c1", f.getRoom().NowPlayingID)
			require.Equal(t, room.TrackQueued, f.getTrack("b2").Status)
			require.Zero(t, f.getGuest("cat").Streak)
			require.Equal(t, "ann", f.getRoom().ChampionGuestID)
		})
	}
}

func TestReconnectInLast15SecondsCancelsBattleThatReplayOpened(t *testing.T) {
	f := newProvisionalBattleRoom(t)

	f.reportPosition(closingPositionMs)

	require.Empty(t, f.getRoom().BattleID)
	require.Equal(t, []string{"c1", "b2"}, f.playToEnd())
}

func TestAdvanceDecidesBattleAtZeroVotesOnceTrackWasReported(t *testing.T) {
	f := newProvisionalBattleRoom(t)
	f.reportPosition(0)

	f.startOnPhone("c1")

	require.Equal(t, 1, f.getGuest("cat").Streak)
}

func TestAdvanceDecidesBattleWithVotesBeforeTrackWasReported(t *testing.T) {
	f := newProvisionalBattleRoom(t)
	f.vote("b2", "ann")

	f.endTrack()

	require.Equal(t, 1, f.getGuest("bob").Streak)
}

func TestUnplayableTrackDecidesNoBattleWithoutVotes(t *testing.T) {
	f := newProvisionalBattleRoom(t)
	f.reportPosition(0)

	f.mustApply(host, room.Skip{EndedTrackID: "a1", Reason: room.SkipUnplayable, StartedTrackID: "c1"})

	require.Equal(t, room.TrackQueued, f.getTrack("b2").Status)
	require.Zero(t, f.getGuest("cat").Streak)
}
