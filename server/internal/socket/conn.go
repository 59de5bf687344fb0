package socket

import (
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"auxpopuli/server/internal/protocol"
)

const (
	// maxQueuedMessages exceeds the acknowledgments that one burst of commands can cause.
	maxQueuedMessages = 2048
	maxQueuedBytes    = 4 << 20
	writeTimeout      = 20 * time.Second
	// closeTimeout bounds the time from Close to the end of the connection.
	closeTimeout = 3 * time.Second
)

// message is one queued text message. Its slices are shared between connections and never changed.
type message struct {
	head         []byte
	tail         []byte
	isCompressed bool
}

// Conn is a WebSocket whose Send and Close methods never block and are safe for concurrent use.
type Conn struct {
	webSocket *websocket.Conn
	// writer counts the write goroutine, which runs only while there is something to write.
	writer sync.WaitGroup

	mutex       sync.Mutex
	queue       []message
	queuedBytes int
	isWriting   bool
	isClosing   bool
	// lastActivityAt is the time of the handshake or of the last message or pong.
	lastActivityAt time.Time
	// unsentCloseCode is written after the queue. It is 0 before Close and after the close frame.
	unsentCloseCode protocol.CloseCode
}

// Send queues a text message. A full queue closes the connection with CloseCodeSlowConsumer.
func (c *Conn) Send(data []byte) {
	c.enqueue(message{head: data})
}

// SendCompressed queues head and tail as one text message, compressed if the peer supports it.
// The two parts let connections share a large head without copying it.
func (c *Conn) SendCompressed(head, tail []byte) {
	c.enqueue(message{head: head, tail: tail, isCompressed: true})
}

// Close sends the queued messages and then a close frame. Only the first call has an effect.
func (c *Conn) Close(code protocol.CloseCode) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.beginClose(code)
}

// IsClosing reports whether Close was called or the connection has ended.
func (c *Conn) IsClosing() bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.isClosing
}

func (c *Conn) enqueue(next message) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isClosing {
		return
	}
	if len(c.queue) >= maxQueuedMessages || c.queuedBytes >= maxQueuedBytes {
		c.queue, c.queuedBytes = nil, 0
		c.beginClose(protocol.CloseCodeSlowConsumer)
		return
	}
	c.queue = append(c.queue, next)
	c.queuedBytes += len(next.head) + len(next.tail)
	c.startWriter()
}

// beginClose requires c.mutex. The reader continues until the peer's close frame or the deadline,
// because closing a TCP socket with unread input can discard the close frame.
func (c *Conn) beginClose(code protocol.CloseCode) {
	if c.isClosing {
		return
	}
	c.isClosing = true
	c.unsentCloseCode = code
	c.setReadTimeout(closeTimeout)
	c.startWriter()
}

// setReadTimeout uses the net.Conn, which unlike the gorilla connection allows concurrent calls.
func (c *Conn) setReadTimeout(timeout time.Duration) {
	// The call fails only on a closed socket, and the next read reports that.
	_ = c.webSocket.NetConn().SetReadDeadline(time.Now().Add(timeout))
}

// startWriter requires c.mutex.
func (c *Conn) startWriter() {
	if !c.isWriting {
		c.isWriting = true
		c.writer.Go(c.writeQueue)
	}
}

func (c *Conn) writeQueue() {
	for {
		messages, closeCode := c.takeQueue()
		if len(messages) == 0 && closeCode == 0 {
			return
		}
		if err := c.writeMessages(messages, closeCode); err != nil {
			c.abort()
		}
	}
}

// takeQueue empties the queue. If there is nothing to write, it marks the writer as stopped.
func (c *Conn) takeQueue() ([]message, protocol.CloseCode) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	messages, closeCode := c.queue, c.unsentCloseCode
	c.queue, c.queuedBytes, c.unsentCloseCode = nil, 0, 0
	c.isWriting = len(messages) > 0 || closeCode != 0
	return messages, closeCode
}

func (c *Conn) writeMessages(messages []message, closeCode protocol.CloseCode) error {
	deadline := time.Now().Add(writeTimeout)
	if err := c.webSocket.SetWriteDeadline(deadline); err != nil {
		return err
	}
	for _, next := range messages {
		if err := c.writeMessage(next); err != nil {
			return err
		}
	}
	if closeCode == 0 {
		return nil
	}
	payload := websocket.FormatCloseMessage(int(closeCode), "")
	return c.webSocket.WriteControl(websocket.CloseMessage, payload, deadline)
}

func (c *Conn) writeMessage(next message) error {
	c.webSocket.EnableWriteCompression(next.isCompressed)
	if !next.isCompressed {
		return c.webSocket.WriteMessage(websocket.TextMessage, next.head)
	}
	writer, err := c.webSocket.NextWriter(websocket.TextMessage)
	if err != nil {
		return err
	}
	for _, part := range [][]byte{next.head, next.tail} {
		if _, err := writer.Write(part); err != nil {
			return err
		}
	}
	return writer.Close()
}

// abort closes the TCP socket at once, which unblocks the reader and the writer.
func (c *Conn) abort() {
	c.mutex.Lock()
	c.isClosing = true
	c.queue, c.queuedBytes, c.unsentCloseCode = nil, 0, 0
	c.mutex.Unlock()
	// The reader and the writer may both abort, and the second Close then fails harmlessly.
	_ = c.webSocket.Close()
}
