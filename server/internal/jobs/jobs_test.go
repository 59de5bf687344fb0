package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/dev/testredis"
	"auxpopuli/server/internal/jobs"
)

const waitTimeout = time.Minute

type fixture struct {
	*jobs.Runner

	clock     *clockwork.FakeClock
	deletions chan struct{}
}

// startRunner returns after the first scan. Every deletion fails, which must not stop the runner.
func startRunner(t *testing.T, redisOptions *redis.Options) fixture {
	t.Helper()
	client := redis.NewClient(redisOptions)
	f := fixture{clock: clockwork.NewFakeClock(), deletions: make(chan struct{}, 10)}
	var err error
	f.Runner, err = jobs.Start(jobs.Options{
		Redis:  client,
		Clock:  f.clock,
		Logger: slog.New(slog.DiscardHandler),
		DeleteExpiredData: func(context.Context) error {
			f.deletions <- struct{}{}
			return errors.New("database is unavailable")
		},
	})
	require.NoError(t, err)
	t.Cleanup(func() {
		f.Stop()
		require.NoError(t, client.Close())
	})
	f.requireDeletion(t)
	return f
}

func (f fixture) requireDeletion(t *testing.T) {
	t.Helper()
	select {
	case <-f.deletions:
	case <-time.After(waitTimeout):
		t.Fatalf("wait for DeleteExpiredData: timeout=%s", waitTimeout)
	}
}

func TestExpiryTaskDeletesWithNoScan(t *testing.T) {
	t.Parallel()
	f := startRunner(t, &redis.Options{Network: "unix", Addr: testredis.Start(t).SocketPath})

	f.ScheduleExpiry(time.Now().Add(-time.Minute))

	f.requireDeletion(t)
}

func TestScanDeletesWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	redisServer := testredis.Start(t)
	require.NoError(t, redisServer.Stop())
	f := startRunner(t, &redis.Options{Network: "unix", Addr: redisServer.SocketPath, MaxRetries: -1, DialerRetries: 1})
	f.ScheduleExpiry(time.Now())

	f.clock.Advance(jobs.ScanInterval)

	f.requireDeletion(t)
}

// blockingLimiter holds every Redis command, whatever its context, until the channel is closed.
type blockingLimiter chan struct{}

func (l blockingLimiter) Allow() error {
	<-l
	return nil
}

func (blockingLimiter) ReportResult(error) {}

func TestScheduleExpiryReturnsBeforeRedisResponds(t *testing.T) {
	t.Parallel()
	limiter := make(blockingLimiter)
	f := startRunner(t, &redis.Options{Network: "unix", Addr: testredis.Start(t).SocketPath, Limiter: limiter})
	defer close(limiter)
	var hasReturned atomic.Bool

	go func() {
		f.ScheduleExpiry(time.Now())
		hasReturned.Store(true)
	}()

	require.Eventually(t, hasReturned.Load, waitTimeout, time.Millisecond)
}
