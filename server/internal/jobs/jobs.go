// Package jobs erases expired data: on time through an asynq task, and periodically through a
// scan that also covers the tasks that Redis lost or never received.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
)

// ScanInterval is the period of the scan.
const ScanInterval = time.Minute

const (
	expiryTaskType = "delete_expired_data"
	// asynq truncates a task's time to seconds, so a task can run up to 1 s early.
	expiryTaskDelay = time.Second
	enqueueTimeout  = 2 * time.Second
	deletionTimeout = 45 * time.Second
)

// Options holds the dependencies of a Runner.
type Options struct {
	// Redis is nil for a runner that only scans. Close it after Runner.Stop.
	Redis  *redis.Client
	Clock  clockwork.Clock
	Logger *slog.Logger
	// DeleteExpiredData must be idempotent and safe for concurrent use.
	DeleteExpiredData func(ctx context.Context) error
}

// Runner runs the scan and the asynq worker of one instance.
type Runner struct {
	options    Options
	client     *asynq.Client
	server     *asynq.Server
	cancelScan context.CancelFunc
	goroutines sync.WaitGroup
}

// Start scans once and then every ScanInterval until Stop. It does not wait for Redis.
func Start(options Options) (*Runner, error) {
	runner := &Runner{options: options}
	if options.Redis != nil {
		runner.client = asynq.NewClientFromRedisClient(options.Redis)
		runner.server = asynq.NewServerFromRedisClient(createWorkerClient(options.Redis), asynq.Config{
			Concurrency: 1,
			Logger:      asynqLogger{logger: options.Logger},
			LogLevel:    asynq.WarnLevel,
		})
		mux := asynq.NewServeMux()
		mux.HandleFunc(expiryTaskType, func(ctx context.Context, _ *asynq.Task) error {
			// A failure needs no retry, since the next scan repeats the deletion.
			runner.deleteExpiredData(ctx)
			return nil
		})
		if err := runner.server.Start(mux); err != nil {
			return nil, fmt.Errorf("start asynq server: %w", err)
		}
	}

	ctx, cancel := context.WithCancel(context.Background())
	runner.cancelScan = cancel
	runner.goroutines.Go(func() { runner.scanPeriodically(ctx) })
	return runner, nil
}

// ScheduleExpiry enqueues a deletion for expiresAt in the background and returns at once.
// The task names a time and no room, so Redis holds nothing of a room that ends earlier.
func (r *Runner) ScheduleExpiry(expiresAt time.Time) {
	if r.client == nil {
		return
	}
	r.goroutines.Go(func() {
		ctx, cancel := context.WithTimeout(context.Background(), enqueueTimeout)
		defer cancel()
		_, err := r.client.EnqueueContext(ctx, asynq.NewTask(expiryTaskType, nil),
			asynq.TaskID(fmt.Sprintf("%s:%d", expiryTaskType, expiresAt.Unix())),
			asynq.ProcessAt(expiresAt.Add(expiryTaskDelay)),
		)
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			r.options.Logger.Warn("schedule expiry task", "expiresAt", expiresAt, "error", err)
		}
	})
}

// Stop ends the scan and the worker, and waits for them. It has no deadline, because asynq panics
// if Options.Redis is closed before the worker has ended. Each Redis call has a timeout of its own.
func (r *Runner) Stop() {
	r.cancelScan()
	if r.server != nil {
		r.server.Shutdown()
	}
	r.goroutines.Wait()
}

func (r *Runner) scanPeriodically(ctx context.Context) {
	ticker := r.options.Clock.NewTicker(ScanInterval)
	defer ticker.Stop()
	for {
		r.deleteExpiredData(ctx)
		select {
		case <-ctx.Done():
			return
		case <-ticker.Chan():
		}
	}
}

func (r *Runner) deleteExpiredData(ctx context.Context) {
	deletionCtx, cancel := context.WithTimeout(ctx, deletionTimeout)
	defer cancel()
	if err := r.options.DeleteExpiredData(deletionCtx); err != nil && ctx.Err() == nil {
		r.options.Logger.Error("delete expired data", "error", err)
	}
}
