// Package socket wraps a gorilla WebSocket with a bounded send queue, read limits, idle detection
// and an orderly close. It knows nothing about rooms.
package socket

import (
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	handshakeTimeout = 10 * time.Second
	// readBufferBytes is small because every idle connection keeps its read buffer.
	readBufferBytes = 512
	// maxWireBytes bounds a message before decompression. A larger one ends the connection with
	// close code 1009, since skipping it would take too long.
	maxWireBytes = 1 << 20
)

// Upgrader turns HTTP requests into connections that share one pool of write buffers.
type Upgrader struct {
	upgrader websocket.Upgrader
}

// NewUpgrader returns an Upgrader. A nil isOriginAllowed accepts same-origin requests and those
// with no Origin header.
func NewUpgrader(isOriginAllowed func(*http.Request) bool) *Upgrader {
	return &Upgrader{upgrader: websocket.Upgrader{
		HandshakeTimeout:  handshakeTimeout,
		ReadBufferSize:    readBufferBytes,
		WriteBufferPool:   &sync.Pool{},
		CheckOrigin:       isOriginAllowed,
		EnableCompression: true,
	}}
}

// Upgrade completes the handshake, or writes an HTTP error. The caller must call ReadMessages on
// the connection, from another goroutine than the handler's so that net/http frees its buffers.
func (u *Upgrader) Upgrade(writer http.ResponseWriter, request *http.Request) (*Conn, error) {
	webSocket, err := u.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return nil, fmt.Errorf("upgrade to WebSocket: %w", err)
	}
	webSocket.SetReadLimit(maxWireBytes)
	return &Conn{webSocket: webSocket, lastActivityAt: time.Now()}, nil
}
