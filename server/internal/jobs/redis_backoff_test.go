package jobs_test

import (
	"context"
	"net"
	"sync/atomic"
	"syscall"
	"testing"
	"testing/synctest"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// refusingLimiter fails every Redis command after 1 ms, and counts the commands.
type refusingLimiter struct {
	commandCount atomic.Int64
}

func (l *refusingLimiter) Allow() error {
	l.commandCount.Add(1)
	time.Sleep(time.Millisecond)
	return syscall.ECONNREFUSED
}

func (*refusingLimiter) ReportResult(error) {}

// The sleeps in this test advance the fake clock of synctest.
func TestWorkerBacksOffWhileRedisRefusesCommands(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		// go-redis ends its reconnection goroutine up to 1 s after the client is closed.
		t.Cleanup(func() { time.Sleep(time.Minute) })
		limiter := &refusingLimiter{}
		startRunner(t, &redis.Options{
			// An IP address needs no DNS lookup, which cannot run under synctest. Dialer never uses it.
			Addr:       "127.0.0.1:0",
			Limiter:    limiter,
			MaxRetries: -1,
			Dialer:     func(context.Context, string, string) (net.Conn, error) { return nil, syscall.ECONNREFUSED },
		})

		time.Sleep(10 * time.Second)

		require.Less(t, limiter.commandCount.Load(), int64(100))
	})
}
