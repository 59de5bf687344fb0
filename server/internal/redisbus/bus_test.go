package redisbus_test

import (
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"auxpopuli/server/dev/testredis"
	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/redisbus"
	"auxpopuli/server/internal/room"
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

type subscriber struct {
	*redisbus.Bus
	client             *redis.Client
	notifications      chan realtime.Notification
	resynchronizations chan struct{}
}

func startBus(t *testing.T, options redis.Options) *subscriber {
	options.ContextTimeoutEnabled, options.MaxRetries, options.DialerRetries = true, -1, 1
	started := &subscriber{
		client:             redis.NewClient(&options),
		notifications:      make(chan realtime.Notification, 10),
		resynchronizations: make(chan struct{}, 10),
	}
	started.Bus = redisbus.New(started.client, slog.New(slog.DiscardHandler))
	started.Subscribe(
		func(notification realtime.Notification) { started.notifications <- notification },
		func() { started.resynchronizations <- struct{}{} },
	)
	t.Cleanup(func() {
		started.Close()
		assert.NoError(t, started.client.Close())
	})
	return started
}

// startSubscribedBus returns once Redis has confirmed the subscription.
func startSubscribedBus(t *testing.T, server *testredis.Server, databaseNumber int) *subscriber {
	started := startBus(t, redis.Options{Network: "unix", Addr: server.SocketPath, DB: databaseNumber})
	waitForValue(t, started.resynchronizations)
	return started
}

func waitForValue[Value any](t *testing.T, channel <-chan Value) Value {
	t.Helper()
	var value Value
	select {
	case value = <-channel:
	case <-time.After(30 * time.Second):
		t.Fatal("receive from channel: timeout")
	}
	return value
}

func TestCommitArrivesUnchanged(t *testing.T) {
	server := testredis.Start(t)
	sender, receiver := startSubscribedBus(t, server, 0), startSubscribedBus(t, server, 0)
	expected := realtime.Notification{RoomID: "r", Commit: &realtime.Commit{
		Version: 2,
		Frame:   []byte(`{"type":"settings"}`),
		Writes:  room.Writes{BlockedSongs: []room.BlockedSong{}},
	}}

	sender.Publish(expected)

	assert.Equal(t, expected, waitForValue(t, receiver.notifications))
}

func TestSenderDoesNotReceiveItsOwnNotification(t *testing.T) {
	server := testredis.Start(t)
	first, second := startSubscribedBus(t, server, 0), startSubscribedBus(t, server, 0)
	first.Publish(realtime.Notification{RoomID: "own"})
	waitForValue(t, second.notifications)

	second.Publish(realtime.Notification{RoomID: "remote"})

	assert.Equal(t, "remote", waitForValue(t, first.notifications).RoomID)
}

func TestDatabaseNumberSeparatesDeployments(t *testing.T) {
	server := testredis.Start(t)
	otherDeployment, sender, receiver := startSubscribedBus(t, server, 1), startSubscribedBus(t, server, 0), startSubscribedBus(t, server, 0)
	otherDeployment.Publish(realtime.Notification{RoomID: "other deployment"})
	otherDeployment.Close()

	sender.Publish(realtime.Notification{RoomID: "same deployment"})

	assert.Equal(t, "same deployment", waitForValue(t, receiver.notifications).RoomID)
}

func TestClosePublishesTheQueuedNotifications(t *testing.T) {
	server := testredis.Start(t)
	sender, receiver := startSubscribedBus(t, server, 0), startSubscribedBus(t, server, 0)

	sender.Publish(realtime.Notification{RoomID: "last"})
	sender.Close()

	assert.Equal(t, "last", waitForValue(t, receiver.notifications).RoomID)
}

func TestLostConnectionIsReportedAfterResubscribing(t *testing.T) {
	bus := startSubscribedBus(t, testredis.Start(t), 0)

	require.NoError(t, bus.client.ClientKillByFilter(t.Context(), "TYPE", "pubsub").Err())

	waitForValue(t, bus.resynchronizations)
}

func TestPublishAndCloseReturnWhileRedisNeverAnswers(t *testing.T) {
	silentListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer silentListener.Close()
	bus := startBus(t, redis.Options{Addr: silentListener.Addr().String()})
	returned := make(chan struct{})

	go func() {
		defer close(returned)
		for range 10_000 {
			bus.Publish(realtime.Notification{RoomID: "r"})
		}
		bus.Close()
	}()

	waitForValue(t, returned)
}
