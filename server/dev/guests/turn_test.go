package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
)

func TestCanVoteFollowsTheMode(t *testing.T) {
	queued := protocol.Track{ID: "a", Status: protocol.TrackStatusQueued}
	battling := protocol.Track{ID: "b", Status: protocol.TrackStatusBattling}
	votingRoom := protocol.Room{Mode: protocol.ModeVoting}
	openBattle := &protocol.Battle{Status: protocol.BattleStatusOpen}
	cases := map[string]struct {
		snapshot protocol.Snapshot
		track    protocol.Track
		expected bool
	}{
		"queued track":        {protocol.Snapshot{Room: votingRoom}, queued, true},
		"track already voted": {protocol.Snapshot{Room: votingRoom, Viewer: protocol.Viewer{VotedTrackIds: []string{"a"}}}, queued, false},
		"jukebox":             {protocol.Snapshot{Room: protocol.Room{Mode: protocol.ModeJukebox}}, queued, false},
		"open battle":         {protocol.Snapshot{Battle: openBattle}, battling, true},
		"track not in battle": {protocol.Snapshot{Battle: openBattle}, queued, false},
		"decided battle":      {protocol.Snapshot{Battle: &protocol.Battle{Status: protocol.BattleStatusDecided}}, battling, false},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, canVote(testCase.snapshot, testCase.track))
		})
	}
}
