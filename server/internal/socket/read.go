package socket

import (
	"io"
	"time"

	"github.com/gorilla/websocket"
)

const (
	// pingDelay is the silence after which the peer is pinged. A pong counts as activity, so a
	// client whose timers are throttled in the background stays connected.
	pingDelay = 12 * time.Second
	// idleTimeout lets a silent host's presence time out first, so that "Host disconnected" counts
	// from the start of the silence and not from the close.
	idleTimeout = 45 * time.Second
)

// Handler receives a connection's messages, one at a time.
type Handler interface {
	// HandleMessage receives a decompressed message within the size limit.
	HandleMessage(data []byte)
	// HandleOversizedMessage reports a message that was skipped for its size.
	HandleOversizedMessage()
}

// ReadMessages passes messages of at most maxBytes after decompression to handler until the
// connection ends, and then releases it. Messages that arrive after Close are discarded.
func (c *Conn) ReadMessages(maxBytes int, handler Handler) {
	defer c.writer.Wait()
	defer c.abort()

	pingTimer := time.AfterFunc(pingDelay, c.sendPing)
	defer pingTimer.Stop()
	recordActivity := func() {
		pingTimer.Reset(pingDelay)
		c.extendIdleTimeout()
	}
	c.webSocket.SetPongHandler(func(string) error {
		recordActivity()
		return nil
	})

	for {
		recordActivity()
		data, err := c.readMessage(maxBytes + 1)
		switch {
		case err != nil:
			return
		case c.IsClosing():
		case len(data) > maxBytes:
			handler.HandleOversizedMessage()
		default:
			handler.HandleMessage(data)
		}
	}
}

// DiscardMessages is ReadMessages for a connection on which Close was called.
func (c *Conn) DiscardMessages() {
	c.ReadMessages(0, nil)
}

// IsResponsive reports whether the connection is open and no ping is waiting for its pong.
func (c *Conn) IsResponsive() bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return !c.isClosing && time.Since(c.lastActivityAt) < pingDelay
}

// readMessage returns the first byteCount bytes of the next message. SetReadLimit does not
// suffice, since it counts compressed bytes. The remainder is skipped without decompression.
func (c *Conn) readMessage(byteCount int) ([]byte, error) {
	_, reader, err := c.webSocket.NextReader()
	if err != nil {
		return nil, err
	}
	return io.ReadAll(io.LimitReader(reader, int64(byteCount)))
}

func (c *Conn) extendIdleTimeout() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.lastActivityAt = time.Now()
	if !c.isClosing {
		c.setReadTimeout(idleTimeout)
	}
}

func (c *Conn) sendPing() {
	// A ping that cannot be written gets no pong, so the idle timeout ends the connection.
	_ = c.webSocket.WriteControl(websocket.PingMessage, nil, time.Now().Add(idleTimeout-pingDelay))
}
