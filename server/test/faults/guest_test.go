package faults_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/test/cluster"
)

func TestGuestWhoStopsReadingIsDisconnectedAndDelaysNobody(t *testing.T) {
	t.Parallel()
	// Each block sends the whole list, and the title and artist take 2 kB as JSON. The 6 MB in
	// total exceed the kernel's buffers, which hold about 4 MB.
	const blockedSongCount = 76
	// A write that blocked the room would do so for the socket's write timeout of 20 s.
	const commandTimeout = 15 * time.Second
	d := createDeployment(t)
	instance := d.startInstance()
	p := d.startParty(instance, 1)
	stalled, err := p.joinRoom(instance, 1)
	require.NoError(t, err)
	stalledSocket, _, err := websocket.DefaultDialer.DialContext(t.Context(), stalled.buildSocketURL(instance), nil)
	require.NoError(t, err)
	defer stalledSocket.Close()
	waitForMetric(t, instance, guestConnectionsSeries, 2)

	for index := range blockedSongCount {
		startedAt := time.Now()
		song := p.buildSong()
		song.Title, song.Artist = song.Title+strings.Repeat("&", 170), strings.Repeat("&", 170)
		p.host.MustExecute("remove", protocol.RemovePayload{TrackID: p.queueSong(song).ID, ShouldBlock: new(true)})
		p.guests[0].WaitForVersion(p.host.GetReplica().RoomVersion)
		require.Less(t, time.Since(startedAt), commandTimeout, "index=%d", index)
	}

	waitForMetric(t, instance, guestConnectionsSeries, 1)
	stalled.connect(instance)
	p.guests = append(p.guests, stalled)
	p.requireConsistency()
}

// buildUnstorableMessages returns commands with a NUL, invalid UTF-8 or half a surrogate pair.
func buildUnstorableMessages() [][]byte {
	var messages [][]byte
	for _, text := range []string{`a\u0000b`, "a\x00b", "a\xff\xfeb", `a\ud800b`} {
		messages = append(messages,
			fmt.Appendf(nil, `{"type":"request","commandId":"bad","payload":{"catalogId":"%s"}}`, text),
			fmt.Appendf(nil, `{"type":"request","commandId":"%s","payload":{"catalogId":"song-1"}}`, text),
			fmt.Appendf(nil, `{"type":"vote","commandId":"bad","payload":{"trackId":"%s","isVoted":true}}`, text),
		)
	}
	return messages
}

func TestUnstorableTextFailsNoOtherCommandOfItsBatch(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	instance := d.startInstance()
	p := d.startParty(instance, 4)
	firstVotes, votes := p.buildVoteRound(), p.buildVoteRound()
	sender := p.guests[0]

	// The commands that arrive while a transaction is blocked form the next batch.
	lock := p.blockInTransaction(firstVotes[0])
	messages := buildUnstorableMessages()
	for _, message := range messages {
		require.NoError(t, sender.SendRaw(message))
	}
	sendAll(votes)
	for _, guest := range p.guests {
		guest.waitUntilQueued()
	}
	lock.release()

	votes = append(votes, firstVotes[0])
	requireResults(t, votes, "")
	assert.Len(t, sender.GetEvents("ack"), len(messages)+2, "one for each message and each of two votes")
	for _, ack := range sender.GetEvents("ack") {
		assert.NotContains(t, string(ack.Payload), string(protocol.ErrorCodeUnavailable), "the client would repeat it forever")
	}
	p.requireConsistency(votes...)
}

func TestUnstorableTextIsRemovedFromANameAndATitle(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	instance := d.startInstance()
	p := d.startParty(instance, 1)
	song := p.buildSong()
	song.Title = "Orbit\x00"

	session, err := instance.JoinRoom(t.Context(), p.room.Code, protocol.JoinRequest{Name: "Sam\x00"})
	track := p.queueSong(song)

	require.NoError(t, err)
	assert.Equal(t, "Sam", session.Guest.Name)
	assert.Equal(t, "Orbit", track.Title)
	p.requireConsistency()
}

func TestTwentyJoinsOnTwoInstancesRaceForTheLastSlot(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	first, second := d.startInstancePair()
	p := d.openParty(first, 0)
	p.addGuests(second, p.room.Cap-1)
	joinErrors := make([]error, 20)

	runConcurrently(t, len(joinErrors), func(index int) {
		_, joinErrors[index] = p.joinRoom([]*cluster.Instance{first, second}[index%2], p.room.Cap+index)
	})

	refusals := slices.DeleteFunc(joinErrors, func(err error) bool { return err == nil })
	assert.Len(t, refusals, 19)
	for _, refusal := range refusals {
		requireAPIError(t, refusal, protocol.ErrorCodeRoomFull)
	}
	assert.Equal(t, p.room.Cap, d.countRows(t, "guests"))
	p.requireConsistency()
}
