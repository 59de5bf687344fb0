// Package sockettest is a room WebSocket client for tests. It merges events as the apps do, and
// fails the test on a roomVersion gap or a malformed message.
package sockettest

import (
	"crypto/rand"
	"encoding/json"
	"errors"
	"net/url"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
)

// Payload is the payload of a command. Any other value that encodes to JSON works too.
type Payload = map[string]any

// Client is one connection. A background goroutine reads it until the test ends.
type Client struct {
	t         testing.TB
	webSocket *websocket.Conn
	writing   sync.Mutex

	mutex   sync.Mutex
	changed chan struct{}
	replica Replica
	events  []Event
	// consumedCounts holds, by event type, how many events WaitForEvent has returned.
	consumedCounts map[string]int
	acks           map[string]protocol.Acknowledgment
	// closeCode is 0 while the connection is open, and 1006 if it ended with no close frame.
	closeCode protocol.CloseCode
}

// BuildURL returns the socket address of a server at the HTTP address serverURL. Only a host
// passes a deviceID.
func BuildURL(serverURL, code, token, deviceID string) string {
	query := url.Values{"room": {code}, "token": {token}}
	if deviceID != "" {
		query.Set("deviceId", deviceID)
	}
	return "ws" + strings.TrimPrefix(serverURL, "http") + "/ws?" + query.Encode()
}

// Dial opens a connection that offers compression, without waiting for a message.
func Dial(t testing.TB, socketURL string) *Client {
	t.Helper()
	dialer := websocket.Dialer{EnableCompression: true, HandshakeTimeout: waitTimeout}
	webSocket, response, err := dialer.DialContext(t.Context(), socketURL, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())

	// The default handler allows a pong 1 s, which a loaded machine can exceed.
	webSocket.SetPingHandler(func(data string) error {
		return webSocket.WriteControl(websocket.PongMessage, []byte(data), time.Now().Add(waitTimeout))
	})

	client := &Client{
		t:              t,
		webSocket:      webSocket,
		changed:        make(chan struct{}),
		consumedCounts: map[string]int{},
		acks:           map[string]protocol.Acknowledgment{},
	}
	var reader sync.WaitGroup
	reader.Go(client.readMessages)
	t.Cleanup(func() {
		client.Close()
		reader.Wait()
	})
	return client
}

// Connect is Dial followed by a wait for the first snapshot.
func Connect(t testing.TB, socketURL string) *Client {
	t.Helper()
	client := Dial(t, socketURL)
	client.WaitForEvent("state")
	return client
}

// Close drops the connection with no close frame, as a lost network does.
func (c *Client) Close() {
	// The test's cleanup closes every client again, and that error carries no information.
	_ = c.webSocket.Close()
}

// Execute sends a command and waits for its acknowledgment. A nil payload is omitted.
func (c *Client) Execute(commandType string, payload any) protocol.Acknowledgment {
	c.t.Helper()
	return c.WaitForAck(c.Send(commandType, payload))
}

// MustExecute is Execute for a command that has to succeed.
func (c *Client) MustExecute(commandType string, payload any) protocol.Acknowledgment {
	c.t.Helper()
	ack := c.Execute(commandType, payload)
	require.Nil(c.t, ack.Error, "command failed: type=%s", commandType)
	return ack
}

// Send sends a command and returns its new commandId.
func (c *Client) Send(commandType string, payload any) string {
	c.t.Helper()
	commandID := rand.Text()
	c.SendWithID(commandID, commandType, payload)
	return commandID
}

// SendWithID sends a command with the given commandId, as a retry does.
func (c *Client) SendWithID(commandID, commandType string, payload any) {
	c.t.Helper()
	command := map[string]any{"type": commandType, "commandId": commandID}
	if payload != nil {
		command["payload"] = payload
	}
	data, err := json.Marshal(command)
	require.NoError(c.t, err)
	require.NoError(c.t, c.SendRaw(data))
}

// SendRaw sends data as one compressed text message.
func (c *Client) SendRaw(data []byte) error {
	c.writing.Lock()
	defer c.writing.Unlock()
	return c.webSocket.WriteMessage(websocket.TextMessage, data)
}

func (c *Client) readMessages() {
	for {
		_, data, err := c.webSocket.ReadMessage()
		c.mutex.Lock()
		if err != nil {
			c.closeCode = getCloseCode(err)
		} else if err := c.recordMessage(data); err != nil {
			c.t.Errorf("record message: %v: %.300s", err, data)
		}
		close(c.changed)
		c.changed = make(chan struct{})
		c.mutex.Unlock()
		if err != nil {
			return
		}
	}
}

func (c *Client) recordMessage(data []byte) error {
	var event Event
	if err := json.Unmarshal(data, &event); err != nil {
		return err
	}
	switch event.Type {
	case "ack":
		var ack protocol.Acknowledgment
		err := json.Unmarshal(event.Payload, &ack)
		c.acks[ack.CommandID] = ack
		c.events = append(c.events, event)
		return err
	case "heartbeat", "searchRequest", "artworkRequest":
		c.events = append(c.events, event)
		return nil
	default:
		events, err := c.replica.mergeFrame(event)
		c.events = append(c.events, events...)
		return err
	}
}

func getCloseCode(err error) protocol.CloseCode {
	if closeError, isClose := errors.AsType[*websocket.CloseError](err); isClose {
		return protocol.CloseCode(closeError.Code)
	}
	return websocket.CloseAbnormalClosure
}
