package faults_test

import (
	"crypto/rand"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/sockettest"
	"auxpopuli/server/test/cluster"
)

// member is a host or a guest, with the socket that they opened last.
type member struct {
	*sockettest.Client

	t        *testing.T
	roomCode string
	token    string
	// guestID is empty for the host.
	guestID string
}

// command keeps its commandId, so that it can be sent again as the apps do.
type command struct {
	sender      *member
	id          string
	commandType string
	payload     any
}

func (m *member) buildSocketURL(instance *cluster.Instance) string {
	return sockettest.BuildURL(instance.URL, m.roomCode, m.token, "")
}

func (m *member) connect(instance *cluster.Instance) {
	m.t.Helper()
	m.Client = sockettest.Connect(m.t, m.buildSocketURL(instance))
}

func (m *member) waitForHostStatus(expected protocol.HostStatus) {
	m.t.Helper()
	m.WaitForReplica(func(replica *sockettest.Replica) bool { return replica.Room.HostStatus == expected })
}

// waitUntilQueued returns once the server has queued the member's earlier commands, which it does
// before it answers a heartbeat on the same socket.
func (m *member) waitUntilQueued() {
	m.t.Helper()
	m.Send("heartbeat", nil)
	m.WaitForEvent("heartbeat")
}

func (m *member) buildCommand(commandType string, payload any) command {
	return command{sender: m, id: rand.Text(), commandType: commandType, payload: payload}
}

func (m *member) buildVote(trackID string) command {
	return m.buildCommand("vote", protocol.VotePayload{TrackID: trackID, IsVoted: true})
}

func (m *member) buildRequest(song protocol.Song) command {
	return m.buildCommand("request", protocol.RequestPayload{CatalogID: song.CatalogID})
}

func (c command) send() {
	c.sender.t.Helper()
	c.sender.SendWithID(c.id, c.commandType, c.payload)
}

// waitForResult returns the error code of the acknowledgment, or "" for a success.
func (c command) waitForResult() protocol.ErrorCode {
	c.sender.t.Helper()
	if ack := c.sender.WaitForAck(c.id); ack.Error != nil {
		return ack.Error.Code
	}
	return ""
}

func (c command) execute() protocol.ErrorCode {
	c.sender.t.Helper()
	c.send()
	return c.waitForResult()
}

// executeWithRetry sends the command until the result is not `unavailable`, and requires success.
func (c command) executeWithRetry() {
	c.sender.t.Helper()
	deadline := time.Now().Add(waitTimeout)
	result := c.execute()
	for result == protocol.ErrorCodeUnavailable && time.Now().Before(deadline) {
		result = c.execute()
	}
	require.Empty(c.sender.t, result, "type=%s", c.commandType)
}

func sendAll(commands []command) {
	for _, next := range commands {
		next.send()
	}
}

// executeAll sends every command before it waits for any, and requires that each succeeds.
func executeAll(t *testing.T, commands []command) {
	t.Helper()
	sendAll(commands)
	requireResults(t, commands, "")
}

func requireResults(t *testing.T, commands []command, expected protocol.ErrorCode) {
	t.Helper()
	for index, sent := range commands {
		require.Equal(t, expected, sent.waitForResult(), "index=%d type=%s", index, sent.commandType)
	}
}

func connectAll(t *testing.T, members []*member, instance *cluster.Instance) {
	t.Helper()
	runConcurrently(t, len(members), func(index int) { members[index].connect(instance) })
}
