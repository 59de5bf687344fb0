package realtime_test

import (
	"context"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"auxpopuli/server/dev/memory"
	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/wire"
)

const (
	// In these tests a host's token is the host's id.
	hostID      = "host-1"
	otherHostID = "host-2"
	publicURL   = "https://party.example"

	waitTimeout  = 30 * time.Second
	pollInterval = 2 * time.Millisecond
)

var startTime = time.Date(2030, time.June, 1, 20, 0, 0, 0, time.UTC)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// deployment is what the instances of one test share.
type deployment struct {
	t              *testing.T
	clock          *clockwork.FakeClock
	store          realtime.Store
	isHostRevoked  atomic.Bool
	deletedRoomIDs sync.Map
}

// instance is a Hub behind a real HTTP server.
type instance struct {
	*deployment
	hub      *realtime.Hub
	url      string
	faults   *faultyStore
	registry *prometheus.Registry
	// isRateLimited is passed to ServeSocket.
	isRateLimited atomic.Bool
}

func newDeployment(t *testing.T, store realtime.Store) *deployment {
	return &deployment{t: t, clock: clockwork.NewFakeClockAt(startTime), store: store}
}

func startMemoryInstance(t *testing.T) *instance {
	return newDeployment(t, memory.NewRoomStore()).startInstance(realtime.LocalBus{})
}

func (d *deployment) startInstance(bus realtime.Bus) *instance {
	started := &instance{deployment: d, faults: &faultyStore{Store: d.store}, registry: prometheus.NewRegistry()}
	started.hub = must(realtime.NewHub(realtime.Options{
		Store:           started.faults,
		Bus:             bus,
		Clock:           d.clock,
		Logger:          slog.New(slog.DiscardHandler),
		Metrics:         started.registry,
		PublicURL:       publicURL,
		TokenKey:        []byte(strings.Repeat("k", 32)),
		VerifyHostToken: d.verifyHostToken,
		DeleteRoomFiles: func(roomID string) error {
			d.deletedRoomIDs.Store(roomID, true)
			return nil
		},
	}))
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		// The tests observe a refusal through its close code.
		_ = started.hub.ServeSocket(writer, request, started.isRateLimited.Load())
	}))
	started.url = server.URL
	d.t.Cleanup(func() {
		ctx, cancel := context.WithTimeout(context.Background(), waitTimeout)
		defer cancel()
		assert.NoError(d.t, started.hub.Shutdown(ctx))
		server.Close()
	})
	return started
}

func (d *deployment) verifyHostToken(_ context.Context, token string) (string, error) {
	if (token != hostID && token != otherHostID) || d.isHostRevoked.Load() {
		return "", realtime.ErrInvalidToken
	}
	return token, nil
}

// advanceClock moves the clock and waits for the presence changes that become due.
func (i *instance) advanceClock(duration time.Duration) {
	i.clock.Advance(duration)
	require.NoError(i.t, i.hub.CheckHostPresence(i.t.Context()))
}

// getMetric returns the sum of a gauge or counter over its labels.
func (i *instance) getMetric(name string) int {
	total := 0.0
	for _, family := range must(i.registry.Gather()) {
		if family.GetName() == name {
			for _, metric := range family.GetMetric() {
				total += metric.GetGauge().GetValue() + metric.GetCounter().GetValue()
			}
		}
	}
	return int(total)
}

func (i *instance) waitForMetric(name string, expected int) {
	i.t.Helper()
	require.Eventually(i.t, func() bool { return i.getMetric(name) == expected }, waitTimeout, pollInterval, "metric=%s", name)
}

// faultyStore lets a test replace one transaction.
type faultyStore struct {
	realtime.Store
	nextFault      atomic.Pointer[func(runTransaction func() error) error]
	shouldRollBack atomic.Bool
}

func (s *faultyStore) interceptNextTransaction(fault func(runTransaction func() error) error) {
	s.nextFault.Store(&fault)
}

// blockNextTransaction returns a channel that is closed when the transaction is due to start, and
// a function that lets it run.
func (s *faultyStore) blockNextTransaction() (<-chan struct{}, func()) {
	blocked, released := make(chan struct{}), make(chan struct{})
	s.interceptNextTransaction(func(runTransaction func() error) error {
		close(blocked)
		<-released
		return runTransaction()
	})
	return blocked, func() { close(released) }
}

// failNextTransaction makes the transaction roll back after its commands have changed the cache.
func (s *faultyStore) failNextTransaction() {
	s.shouldRollBack.Store(true)
}

func (s *faultyStore) UpdateRoom(ctx context.Context, roomID string, update realtime.UpdateFunc) error {
	runTransaction := func() error {
		return s.Store.UpdateRoom(ctx, roomID, func(locked realtime.LockedRoom) (*room.Writes, error) {
			writes, err := update(locked)
			if s.shouldRollBack.Swap(false) {
				return nil, io.ErrUnexpectedEOF
			}
			return writes, err
		})
	}
	if fault := s.nextFault.Swap(nil); fault != nil {
		return (*fault)(runTransaction)
	}
	return runTransaction()
}

func must[Value any](value Value, err error) Value {
	if err != nil {
		panic(err)
	}
	return value
}

// getErrorCode returns "" for nil.
func getErrorCode(err error) protocol.ErrorCode {
	if err == nil {
		return ""
	}
	return wire.GetErrorBody(err).Code
}

// getAckCode returns "" for success.
func getAckCode(ack protocol.Acknowledgment) protocol.ErrorCode {
	if ack.Error == nil {
		return ""
	}
	return ack.Error.Code
}
