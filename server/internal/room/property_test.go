package room_test

import (
	"flag"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"auxpopuli/server/internal/room"
)

const commandsPerSequence = 60

// simulation applies random commands to a room, and keeps a client, a store and the state of
// another instance beside it.
type simulation struct {
	*fixture
	client   room.Snapshot
	stored   room.Records
	replica  *room.State
	trackIDs []string
}

// TestRandomCommandSequencesKeepInvariants is seeded. For other sequences pass -rapid.seed=N.
func TestRandomCommandSequencesKeepInvariants(t *testing.T) {
	if seed := flag.Lookup("rapid.seed").Value; seed.String() == "0" {
		require.NoError(t, seed.Set("1"))
	}
	runInEveryMode(t, func(t *testing.T, mode room.Mode) {
		rapid.Check(t, func(t *rapid.T) {
			f := newIdleRoom(t, mode, "ann", "bob", "cat")
			f.mustApply(host, room.UpdateSettings{IsFallbackEnabled: new(true)})
			run := simulation{fixture: f, client: f.state.GetSnapshot(), trackIDs: []string{"unknown"}}
			storeWrites(t, &run.stored, f.state.TakeWrites())
			run.replica = room.Restore(run.stored)
			for range commandsPerSequence {
				run.applyRandomCommand(t)
				requireValidSnapshot(t, run.client)
				if drawOneOf(t, "isBatchEnd", false, false, true) {
					run.commitBatch()
				}
			}
			run.commitBatch()
		})
	})
}

func (run *simulation) applyRandomCommand(t *rapid.T) {
	run.advanceClock(drawOneOf(t, "delay", 0, time.Second, 40*time.Second))
	if run.getRoom().HostConnectionID != host.ConnectionID && rapid.Bool().Draw(t, "shouldReclaim") {
		run.mergeResult(run.mustApply(host, room.ClaimPlayback{}))
	}
	actor, command := commandGenerator{t: t, snapshot: run.client, trackIDs: run.trackIDs}.drawCommand()

	// A rejection has no events, so this also shows that it left the state unchanged.
	result, err := run.apply(actor, command)
	run.mergeResult(result)
	require.Equal(t, run.state.GetSnapshot(), run.client, "command=%#v err=%v", command, err)
}

func (run *simulation) mergeResult(result room.Result) {
	for _, event := range result.Events {
		mergeEvent(&run.client, event)
		for _, track := range event.Changes.Tracks {
			if !slices.Contains(run.trackIDs, track.ID) {
				run.trackIDs = slices.Insert(run.trackIDs, 0, track.ID)
			}
		}
	}
}

// commitBatch stores the writes, and checks that restoring and merging them give the live state.
func (run *simulation) commitBatch() {
	writes := run.state.TakeWrites()
	storeWrites(run.t, &run.stored, writes)
	run.replica.MergeWrites(writes)

	require.Len(run.t, run.stored.Tracks, len(run.trackIDs)-1, "every accepted track is stored once")
	for _, actual := range []*room.State{room.Restore(run.stored), run.replica} {
		require.Equal(run.t, run.state.GetSnapshot(), actual.GetSnapshot())
		require.Zero(run.t, actual.TakeWrites())
		for _, guest := range run.stored.Guests {
			require.Equal(run.t, run.state.GetGuestVotes(guest.ID), actual.GetGuestVotes(guest.ID))
		}
	}
	for _, vote := range run.stored.Votes {
		require.NotEqual(run.t, room.GuestKicked, run.getGuest(vote.GuestID).Status)
		if vote.BattleID == "" {
			require.NotEqual(run.t, room.TrackRemoved, run.getTrack(vote.TrackID).Status)
		}
	}
	require.Len(run.t, run.stored.Votes, countVotes(run.client))
}

func countVotes(snapshot room.Snapshot) int {
	voteCount := 0
	for _, track := range snapshot.Tracks {
		voteCount += track.Votes
	}
	if snapshot.Battle != nil {
		voteCount += snapshot.Battle.VotesA + snapshot.Battle.VotesB
	}
	return voteCount
}

func filterTracks(snapshot room.Snapshot, statuses ...room.TrackStatus) []room.Track {
	return slices.DeleteFunc(slices.Clone(snapshot.Tracks), func(track room.Track) bool {
		return !slices.Contains(statuses, track.Status)
	})
}

func requireValidSnapshot(t require.TestingT, snapshot room.Snapshot) {
	requireValidPlayback(t, snapshot)
	requireValidQueue(t, snapshot)
	requireValidGuests(t, snapshot)
	requireValidBattle(t, snapshot)
}

func requireValidPlayback(t require.TestingT, snapshot room.Snapshot) {
	playing := filterTracks(snapshot, room.TrackPlaying)
	if snapshot.Room.NowPlayingID == "" {
		require.Empty(t, playing)
		require.Empty(t, snapshot.Room.PendingMode)
		require.False(t, snapshot.Room.IsPlaying && snapshot.Room.NextTrackID != "", "idle with a playable track")
		return
	}
	require.Len(t, playing, 1)
	require.Equal(t, snapshot.Room.NowPlayingID, playing[0].ID)
	require.Equal(t, len(filterTracks(snapshot, room.TrackPlayed))+1, playing[0].PlayIndex)
}

func requireValidQueue(t require.TestingT, snapshot room.Snapshot) {
	waiting := filterTracks(snapshot, room.TrackQueued, room.TrackBattling)
	isNextTrack := func(track room.Track) bool { return track.ID == snapshot.Room.NextTrackID }
	require.Equal(t, len(waiting) > 0, slices.ContainsFunc(waiting, isNextTrack))

	isSongWaiting, requestCounts, fallbackCount := map[string]bool{}, map[string]int{}, 0
	for _, track := range waiting {
		require.False(t, isSongWaiting[track.CatalogID], "song is queued twice")
		isSongWaiting[track.CatalogID] = true
		requestCounts[track.RequestedBy]++
		if track.IsFallback {
			fallbackCount++
			require.Equal(t, len(waiting) == 1, isNextTrack(track), "fallback is next only if it is alone")
		}
	}
	require.LessOrEqual(t, fallbackCount, 1)
	for _, guest := range snapshot.Guests {
		require.LessOrEqual(t, requestCounts[guest.ID], room.RequestLimit)
		require.False(t, guest.Status == room.GuestKicked && requestCounts[guest.ID] > 0, "kicked guest has a track")
	}
}

func requireValidGuests(t require.TestingT, snapshot room.Snapshot) {
	require.LessOrEqual(t, countActiveGuests(snapshot), snapshot.Room.Cap)
	isNameTaken := map[string]bool{"host": true}
	for _, guest := range snapshot.Guests {
		require.False(t, isNameTaken[strings.ToLower(guest.Name)], "name=%q", guest.Name)
		isNameTaken[strings.ToLower(guest.Name)] = true
		require.LessOrEqual(t, guest.Streak, 3)
		require.Equal(t, guest.Streak == 3, guest.ID == snapshot.Room.ExcludedGuestID)
		require.False(t, guest.Streak > 0 && snapshot.Room.Mode != room.ModeBattle, "streak outside Battle mode")
	}
}

func requireValidBattle(t require.TestingT, snapshot room.Snapshot) {
	battling, battle := filterTracks(snapshot, room.TrackBattling), snapshot.Battle
	if battle == nil {
		require.Empty(t, battling)
		require.Empty(t, snapshot.Room.BattleID)
		return
	}
	require.NotEmpty(t, battling)
	for _, track := range battling {
		require.Contains(t, []string{battle.TrackAID, battle.TrackBID}, track.ID)
		require.False(t, track.IsSeed || track.IsFallback, "trackID=%s cannot battle", track.ID)
	}
	if battle.Status == room.BattleOpen {
		require.Equal(t, room.ModeBattle, snapshot.Room.Mode)
		require.Empty(t, snapshot.Room.PendingMode)
		require.Len(t, battling, 2)
		require.NotEqual(t, battling[0].RequestedBy, battling[1].RequestedBy)
		require.NotContains(t, []string{battling[0].RequestedBy, battling[1].RequestedBy}, snapshot.Room.ExcludedGuestID)
	}
}
