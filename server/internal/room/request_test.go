package room_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestTenRequestsOfOneGuestAcceptExactlyThree(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)

	f.request("ann", "0", "1", "2")
	for number := 3; number < 10; number++ {
		f.requireRejection(room.CodeRequestLimitReached, asGuest("ann"), room.Request{Song: buildSong(fmt.Sprint(number))})
	}

	require.Equal(t, []string{"0", "1", "2"}, f.playToEnd())
}

func TestRequestLimitCountsBattlingTracks(t *testing.T) {
	f := newBattleRoom(t)
	f.request("ann", "a2", "a3")

	f.requireRejection(room.CodeRequestLimitReached, asGuest("ann"), room.Request{Song: buildSong("a4")})
}

func TestRequestLimitIgnoresPlayingTrack(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "ann")

	f.request("ann", "a1", "a2", "a3", "a4")

	require.Equal(t, room.TrackQueued, f.getTrack("a4").Status)
}

func TestRequestIsNotAVote(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)

	f.request("ann", "a1")

	require.Zero(t, f.getTrack("a1").Votes)
}

func TestDuplicateSongIsRejectedForGuestAndHost(t *testing.T) {
	f := newBattleRoom(t)
	f.request("ann", "a2")

	cases := map[string]room.ErrorCode{"seed": room.CodeSongPlaying, "a1": room.CodeSongQueued, "a2": room.CodeSongQueued}
	for catalogID, expected := range cases {
		f.requireRejection(expected, asGuest("cat"), room.Request{Song: buildSong(catalogID)})
		f.requireRejection(expected, host, room.Enqueue{Song: buildSong(catalogID), Kind: room.EnqueuePick})
	}
}

func TestPlayedSongCanBeRequestedAgain(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.endTrack()

	f.request("ann", "seed")

	require.Equal(t, "seed", f.getTrack(f.getRoom().NowPlayingID).CatalogID)
}

func TestRequestRejectsUnresolvedSong(t *testing.T) {
	newPlayingRoom(t, room.ModeVoting).requireRejection(room.CodeSongNotFound, asGuest("ann"), room.Request{})
}

func TestRepeatedRequestSucceedsWithoutChange(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	request := room.Request{CommandID: "command", Song: buildSong("a1")}
	f.mustApply(asGuest("ann"), request)

	f.requireNoChange(asGuest("ann"), request)
}

func TestRepeatedRequestDoesNotRestoreRemovedTrack(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	request := room.Request{CommandID: "command", Song: buildSong("a1")}
	f.mustApply(asGuest("ann"), request)
	f.mustApply(host, room.Remove{TrackID: f.getRoom().NextTrackID})

	f.requireNoChange(asGuest("ann"), request)
}

func TestCommandIDIsScopedToItsSender(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	f.mustApply(asGuest("ann"), room.Request{CommandID: "command", Song: buildSong("a1")})

	f.mustApply(asGuest("bob"), room.Request{CommandID: "command", Song: buildSong("b1")})

	require.Len(t, f.playToEnd(), 2)
}

func TestRepeatedEnqueueSucceedsWithoutChange(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	enqueue := room.Enqueue{CommandID: "command", Song: buildSong("h1"), Kind: room.EnqueuePick}
	f.mustApply(host, enqueue)

	f.requireNoChange(host, enqueue)
}

func TestQueueHoldsAtMost1000Tracks(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	for number := range 1000 {
		f.enqueue(room.EnqueuePick, fmt.Sprint(number))
	}

	f.requireRejection(room.CodeQueueFull, host, room.Enqueue{Song: buildSong("h1"), Kind: room.EnqueuePick})
	f.requireRejection(room.CodeQueueFull, asGuest("ann"), room.Request{Song: buildSong("a1")})
}

func TestRequestBoundsTrackRecordsPerGuest(t *testing.T) {
	f := newPlayingRoom(t, room.ModeVoting)
	for range 1000 {
		f.request("ann", "a1")
		f.mustApply(asGuest("ann"), room.Withdraw{TrackID: f.getRoom().NextTrackID})
	}

	f.requireRejection(room.CodeQueueFull, asGuest("ann"), room.Request{Song: buildSong("a1")})
	f.requireSongAccepted(buildSong("c1"))
}

func TestEnqueueBoundsTrackRecordsOfHost(t *testing.T) {
	records := room.Records{Room: newIdleRoom(t, room.ModeVoting).getRoom()}
	for sequence := 1; sequence <= 5000; sequence++ {
		records.Tracks = append(records.Tracks, room.Track{
			ID: fmt.Sprint(sequence), Sequence: sequence, RequestedBy: room.HostRequester, Status: room.TrackRemoved,
		})
	}
	f := newIdleRoom(t, room.ModeVoting)
	f.state = room.Restore(records)

	f.requireRejection(room.CodeQueueFull, host, room.Enqueue{Song: buildSong("h1"), Kind: room.EnqueuePick})
}
