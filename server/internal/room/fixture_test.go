package room_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

const (
	songDurationMs    = 180_000
	closingPositionMs = songDurationMs - 15_000
)

var (
	startTime = time.Date(2027, time.March, 6, 20, 0, 0, 0, time.UTC)
	allModes  = []room.Mode{room.ModeVoting, room.ModeBattle, room.ModeJukebox}
	host      = room.Actor{Role: room.RoleHost, DeviceID: "phone", ConnectionID: "socket-1"}
	tablet    = room.Actor{Role: room.RoleHost, DeviceID: "tablet", ConnectionID: "socket-2"}
)

// fixture drives one room. A guest's id is their name, and a track's id is its catalog id, unless
// that id is in use.
type fixture struct {
	t           require.TestingT
	state       *room.State
	now         time.Time
	preferredID string
	usedIDs     map[string]bool
}

// createRoom returns a room whose host has not connected.
func createRoom(t require.TestingT, newRoom room.NewRoom) *fixture {
	f := &fixture{t: t, now: startTime, usedIDs: map[string]bool{}}
	records, err := room.Create(newRoom, f.buildInput(host))
	require.NoError(t, err)
	f.state = room.Restore(records)
	return f
}

// newIdleRoom returns a free room with a connected host, the given guests and no track.
func newIdleRoom(t require.TestingT, mode room.Mode, guestNames ...string) *fixture {
	f := createRoom(t, room.NewRoom{Name: "Party", Mode: mode})
	f.mustApply(host, room.ConnectHost{})
	for _, name := range guestNames {
		f.join(name)
	}
	return f
}

// newPlayingRoom returns a room with the guests ann, bob and cat in which the track "seed" plays.
func newPlayingRoom(t require.TestingT, mode room.Mode) *fixture {
	f := newIdleRoom(t, mode, "ann", "bob", "cat")
	f.enqueue(room.EnqueueSeed, "seed")
	return f
}

// newBattleRoom returns a playing room with an open battle between ann's a1 and bob's b1.
func newBattleRoom(t require.TestingT) *fixture {
	f := newPlayingRoom(t, room.ModeBattle)
	f.request("ann", "a1")
	f.request("bob", "b1")
	return f
}

func buildSong(catalogID string) room.Song {
	return room.Song{CatalogID: catalogID, Title: "Title " + catalogID, Artist: "Artist", DurationMs: songDurationMs}
}

func asGuest(guestID string) room.Actor {
	return room.Actor{Role: room.RoleGuest, GuestID: guestID}
}

func (f *fixture) generateID() string {
	id := f.preferredID
	if id == "" || f.usedIDs[id] {
		id = fmt.Sprintf("id-%d", len(f.usedIDs))
	}
	f.usedIDs[id] = true
	return id
}

func (f *fixture) buildInput(actor room.Actor) room.Input {
	return room.Input{Actor: actor, Now: f.now, GenerateID: f.generateID}
}

func (f *fixture) advanceClock(duration time.Duration) {
	f.now = f.now.Add(duration)
}

func (f *fixture) apply(actor room.Actor, command room.Command) (room.Result, error) {
	return f.state.Apply(command, f.buildInput(actor))
}

func (f *fixture) mustApply(actor room.Actor, command room.Command) room.Result {
	result, err := f.apply(actor, command)
	require.NoError(f.t, err)
	return result
}

// requireRejection also checks that the rejected command changed nothing.
func (f *fixture) requireRejection(expected room.ErrorCode, actor room.Actor, command room.Command) {
	before := f.state.GetSnapshot()
	_, err := f.apply(actor, command)
	requireErrorCode(f.t, expected, err)
	require.Equal(f.t, before, f.state.GetSnapshot())
}

func (f *fixture) requireNoChange(actor room.Actor, command room.Command) {
	before := f.state.GetSnapshot()
	require.Empty(f.t, f.mustApply(actor, command).Events)
	require.Equal(f.t, before, f.state.GetSnapshot())
}

func requireErrorCode(t require.TestingT, expected room.ErrorCode, err error) {
	var rejection *room.RejectionError
	require.ErrorAs(t, err, &rejection)
	require.Equal(t, expected, rejection.Code)
}

func buildJoin(name string) room.Join {
	return room.Join{Name: name, TokenHash: "hash-" + name}
}

func (f *fixture) join(name string) room.Guest {
	f.preferredID = name
	return f.mustApply(room.Actor{}, buildJoin(name)).Guest
}

// fillRoom joins guests until the cap is reached.
func (f *fixture) fillRoom() {
	snapshot := f.state.GetSnapshot()
	for number := countActiveGuests(snapshot); number < snapshot.Room.Cap; number++ {
		f.join(fmt.Sprintf("guest-%d", number))
	}
}

func (f *fixture) request(guestID string, catalogIDs ...string) {
	for _, catalogID := range catalogIDs {
		f.preferredID = catalogID
		f.mustApply(asGuest(guestID), room.Request{Song: buildSong(catalogID)})
	}
}

func (f *fixture) enqueue(kind room.EnqueueKind, catalogIDs ...string) {
	for _, catalogID := range catalogIDs {
		f.enqueueSong(kind, buildSong(catalogID))
	}
}

func (f *fixture) enqueueSong(kind room.EnqueueKind, song room.Song) {
	f.preferredID = song.CatalogID
	f.mustApply(host, room.Enqueue{Song: song, Kind: kind})
}

// buildVote returns a vote in the current battle if there is one, and a Voting-mode vote otherwise.
func (f *fixture) buildVote(trackID string) room.SetVote {
	return room.SetVote{TrackID: trackID, BattleID: f.getRoom().BattleID, IsVoted: true}
}

func (f *fixture) vote(trackID string, guestIDs ...string) {
	for _, guestID := range guestIDs {
		f.mustApply(asGuest(guestID), f.buildVote(trackID))
	}
}

func (f *fixture) buildReport(positionMs int) room.PlayerReport {
	return room.PlayerReport{TrackID: f.getRoom().NowPlayingID, PositionMs: &positionMs}
}

func (f *fixture) reportPosition(positionMs int) room.Result {
	return f.mustApply(host, room.ReportPosition(f.buildReport(positionMs)))
}

func (f *fixture) endTrack() room.Result {
	return f.startOnPhone("")
}

// startOnPhone ends the current track and reports that the phone started trackID.
func (f *fixture) startOnPhone(trackID string) room.Result {
	skip := room.Skip{EndedTrackID: f.getRoom().NowPlayingID, Reason: room.SkipEnded, StartedTrackID: trackID}
	return f.mustApply(host, skip)
}

// playToEnd ends tracks until the room is idle, and returns the ids of those that started.
func (f *fixture) playToEnd() []string {
	var trackIDs []string
	for f.endTrack(); f.getRoom().NowPlayingID != ""; f.endTrack() {
		trackIDs = append(trackIDs, f.getRoom().NowPlayingID)
	}
	return trackIDs
}

func (f *fixture) getRoom() room.Room {
	return f.state.GetRoom()
}

func (f *fixture) getGuest(guestID string) room.Guest {
	guest, isKnown := f.state.FindGuest(guestID)
	require.True(f.t, isKnown, "guestID=%s", guestID)
	return guest
}

// getTrack returns a track with only the status TrackRemoved if trackID is not in the snapshot.
func (f *fixture) getTrack(trackID string) room.Track {
	for _, track := range f.state.GetSnapshot().Tracks {
		if track.ID == trackID {
			return track
		}
	}
	require.True(f.t, f.usedIDs[trackID], "trackID=%s", trackID)
	return room.Track{Status: room.TrackRemoved}
}

func (f *fixture) getBattle() room.Battle {
	battle := f.state.GetSnapshot().Battle
	require.NotNil(f.t, battle)
	return *battle
}

func (f *fixture) getPair() []string {
	return []string{f.getBattle().TrackAID, f.getBattle().TrackBID}
}

func countActiveGuests(snapshot room.Snapshot) int {
	activeCount := 0
	for _, guest := range snapshot.Guests {
		if guest.Status == room.GuestActive {
			activeCount++
		}
	}
	return activeCount
}

func getEventTypes(result room.Result) []room.EventType {
	var eventTypes []room.EventType
	for _, event := range result.Events {
		eventTypes = append(eventTypes, event.Type)
	}
	return eventTypes
}

func runInEveryMode(t *testing.T, test func(t *testing.T, mode room.Mode)) {
	t.Helper()
	for _, mode := range allModes {
		t.Run(string(mode), func(t *testing.T) { test(t, mode) })
	}
}
