// Package realtime runs the rooms. A Hub keeps one goroutine per room in use, which applies the
// room's commands in transactions and sends each commit to the room's sockets.
package realtime

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"golang.org/x/sync/singleflight"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/socket"
	"auxpopuli/server/internal/wire"
)

const minTokenKeyBytes = 32

// ErrInvalidToken is what Options.VerifyHostToken wraps for a token that will never be accepted.
var ErrInvalidToken = errors.New("invalid token")

var (
	errRoomNotOpen  = wire.NewError(protocol.ErrorCodeRoomNotFound, "no open room has this code or id")
	errShuttingDown = wire.NewError(protocol.ErrorCodeUnavailable, "the server is shutting down")
)

// Options are the dependencies of a Hub.
type Options struct {
	Store   Store
	Bus     Bus
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Metrics prometheus.Registerer
	// PublicURL is the address of the guest page, with no trailing slash.
	PublicURL string
	// TokenKey is the HMAC key of guest and display tokens, the same on every instance.
	TokenKey []byte
	// VerifyHostToken returns the token's account. Any other error than ErrInvalidToken is temporary.
	VerifyHostToken func(ctx context.Context, token string) (hostID string, err error)
	// IsOriginAllowed decides which pages may open a socket. Nil allows the same origin only.
	IsOriginAllowed func(*http.Request) bool
	// DeleteRoomFiles deletes a room's artwork. It is safe to repeat.
	DeleteRoomFiles func(roomID string) error
}

// Hub serves any room of its Store. Its methods are safe for concurrent use, and
// wire.GetErrorBody translates their errors.
type Hub struct {
	store           Store
	bus             Bus
	clock           clockwork.Clock
	logger          *slog.Logger
	metrics         *metrics
	tokens          tokenSigner
	encoder         wire.Encoder
	decoder         *wire.Decoder
	upgrader        *socket.Upgrader
	verifyHostToken func(ctx context.Context, token string) (string, error)
	deleteRoomFiles func(roomID string) error

	// lifetime is canceled, under mutex, when Shutdown begins.
	lifetime    context.Context
	endLifetime context.CancelFunc
	goroutines  sync.WaitGroup
	// checkRequests makes the periodic room check run at once.
	checkRequests chan struct{}
	// codeLookups lets the sockets of a room that reconnects at once share their query.
	codeLookups singleflight.Group

	mutex        sync.Mutex
	activeRooms  map[string]*activeRoom
	hostSessions map[*session]struct{}
}

// NewHub starts a Hub. The caller calls Shutdown.
func NewHub(options Options) (*Hub, error) {
	if len(options.TokenKey) < minTokenKeyBytes {
		return nil, fmt.Errorf("create hub: TokenKey has %d bytes, minimum is %d", len(options.TokenKey), minTokenKeyBytes)
	}
	decoder, err := wire.NewDecoder()
	if err != nil {
		return nil, fmt.Errorf("create hub: %w", err)
	}
	hub := &Hub{
		store:           options.Store,
		bus:             options.Bus,
		clock:           options.Clock,
		logger:          options.Logger,
		metrics:         newMetrics(options.Metrics),
		tokens:          tokenSigner{key: options.TokenKey},
		encoder:         wire.Encoder{PublicURL: options.PublicURL},
		decoder:         decoder,
		upgrader:        socket.NewUpgrader(options.IsOriginAllowed),
		verifyHostToken: options.VerifyHostToken,
		deleteRoomFiles: options.DeleteRoomFiles,
		checkRequests:   make(chan struct{}, 1),
		activeRooms:     map[string]*activeRoom{},
		hostSessions:    map[*session]struct{}{},
	}
	hub.lifetime, hub.endLifetime = context.WithCancel(context.Background())
	hub.startPeriodicChecks()
	hub.bus.Subscribe(hub.receiveNotification, func() { sendSignal(hub.checkRequests) })
	return hub, nil
}

// Shutdown commits and acknowledges the queued commands, closes every socket with
// CloseCodeRestarting, and waits for the Hub's goroutines until ctx is done.
func (h *Hub) Shutdown(ctx context.Context) error {
	h.mutex.Lock()
	h.endLifetime()
	for _, active := range h.activeRooms {
		active.inbox.close(protocol.CloseCodeRestarting)
	}
	h.mutex.Unlock()

	done := make(chan struct{})
	go func() {
		h.goroutines.Wait()
		close(done)
	}()
	select {
	case <-done:
		return nil
	case <-ctx.Done():
		return fmt.Errorf("shut down hub: %w", ctx.Err())
	}
}

// getNow has millisecond precision, so that a cached time equals the stored one.
func (h *Hub) getNow() time.Time {
	return h.clock.Now().UTC().Truncate(time.Millisecond)
}

// retainLifetime makes Shutdown wait for one h.goroutines.Done call, unless it has begun.
func (h *Hub) retainLifetime() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.lifetime.Err() != nil {
		return false
	}
	h.goroutines.Add(1)
	return true
}

// startGoroutine runs work in a goroutine that Shutdown waits for. It reports false, and does not
// run work, if Shutdown has begun.
func (h *Hub) startGoroutine(work func()) bool {
	if !h.retainLifetime() {
		return false
	}
	go func() {
		defer h.goroutines.Done()
		work()
	}()
	return true
}

// sendSignal sends on a channel of capacity 1, unless a signal is already pending.
func sendSignal(channel chan<- struct{}) {
	select {
	case channel <- struct{}{}:
	default:
	}
}
