package socket_test

import (
	"bytes"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/socket"
)

const maxMessageBytes = 100

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// connection is both ends of a socket. It is the server end's Handler.
type connection struct {
	server   *socket.Conn
	client   *websocket.Conn
	wire     *countingConn
	received chan string
	// ended is closed when ReadMessages returns.
	ended chan struct{}
}

func (c *connection) HandleMessage(data []byte) { c.received <- string(data) }
func (c *connection) HandleOversizedMessage()   { c.received <- "oversized" }

type countingConn struct {
	net.Conn
	readByteCount int
}

func (c *countingConn) Read(buffer []byte) (int, error) {
	byteCount, err := c.Conn.Read(buffer)
	c.readByteCount += byteCount
	return byteCount, err
}

func openConnection(t *testing.T) *connection {
	opened := &connection{wire: &countingConn{}, received: make(chan string, 10), ended: make(chan struct{})}
	upgraded := make(chan *socket.Conn, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		conn, err := socket.NewUpgrader(nil).Upgrade(writer, request)
		assert.NoError(t, err)
		upgraded <- conn
	}))
	t.Cleanup(server.Close)

	dialer := websocket.Dialer{EnableCompression: true, NetDial: func(network, address string) (_ net.Conn, err error) {
		opened.wire.Conn, err = net.Dial(network, address)
		return opened.wire, err
	}}
	client, _, err := dialer.Dial("ws"+strings.TrimPrefix(server.URL, "http"), nil)
	require.NoError(t, err)
	opened.client, opened.server = client, <-upgraded
	go func() {
		defer close(opened.ended)
		opened.server.ReadMessages(maxMessageBytes, opened)
	}()
	t.Cleanup(func() {
		assert.NoError(t, client.Close())
		<-opened.ended
	})
	return opened
}

func (c *connection) readMessage(t *testing.T) string {
	_, data, err := c.client.ReadMessage()
	require.NoError(t, err)
	return string(data)
}

func TestCloseFollowsTheQueuedMessages(t *testing.T) {
	c := openConnection(t)

	c.server.Send([]byte("first"))
	c.server.SendCompressed([]byte("sec"), []byte("ond"))
	c.server.Close(protocol.CloseCodeKicked)
	c.server.Send([]byte("too late"))

	assert.Equal(t, []string{"first", "second"}, []string{c.readMessage(t), c.readMessage(t)})
	_, _, err := c.client.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, int(protocol.CloseCodeKicked)), err)
}

func TestOnlySendCompressedCompresses(t *testing.T) {
	c := openConnection(t)
	data := bytes.Repeat([]byte("a"), 10_000)

	c.server.SendCompressed(data, nil)
	c.readMessage(t)
	compressedByteCount := c.wire.readByteCount
	c.server.Send(data)
	c.readMessage(t)

	assert.Less(t, compressedByteCount, 1000)
	assert.Greater(t, c.wire.readByteCount, len(data))
}

func TestPeerThatStopsReadingIsDroppedWithoutBlockingSend(t *testing.T) {
	c := openConnection(t)
	data := make([]byte, 64<<10)

	for range 2000 {
		c.server.Send(data)
	}

	assert.True(t, c.server.IsClosing())
	<-c.ended
}

func TestSizeLimitCountsDecompressedBytes(t *testing.T) {
	c := openConnection(t)
	largest := strings.Repeat("a", maxMessageBytes)

	for _, message := range []string{largest + "a", largest} {
		require.NoError(t, c.client.WriteMessage(websocket.TextMessage, []byte(message)))
	}

	assert.Equal(t, []string{"oversized", largest}, []string{<-c.received, <-c.received})
}

func TestMessageAfterCloseIsDiscarded(t *testing.T) {
	c := openConnection(t)
	c.server.Close(protocol.CloseCodeKicked)

	require.NoError(t, c.client.WriteMessage(websocket.TextMessage, []byte("vote")))
	_, _, err := c.client.ReadMessage()

	require.Error(t, err)
	<-c.ended
	assert.Empty(t, c.received)
}

func TestUpgradeRefusesAnotherOriginByDefault(t *testing.T) {
	request := httptest.NewRequest(http.MethodGet, "/ws", nil)
	request.Header = http.Header{
		"Connection": {"upgrade"}, "Upgrade": {"websocket"}, "Sec-Websocket-Version": {"13"},
		"Origin": {"https://other.example"},
	}
	response := httptest.NewRecorder()

	_, err := socket.NewUpgrader(nil).Upgrade(response, request)

	require.Error(t, err)
	assert.Equal(t, http.StatusForbidden, response.Code)
}
