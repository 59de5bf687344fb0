package jobs

import (
	"context"
	"errors"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	workerCommandTimeout = 2 * time.Second
	workerFailureDelay   = 250 * time.Millisecond
)

// createWorkerClient returns a copy of client that shares its pool and delays each failure.
// asynq repeats a failed dequeue at once, which occupies a CPU core while Redis is down.
func createWorkerClient(client *redis.Client) *redis.Client {
	workerClient := client.WithTimeout(workerCommandTimeout)
	workerClient.AddHook(failureDelayHook{})
	return workerClient
}

// failureDelayHook implements redis.Hook.
type failureDelayHook struct{}

func (failureDelayHook) DialHook(next redis.DialHook) redis.DialHook { return next }

func (failureDelayHook) ProcessPipelineHook(next redis.ProcessPipelineHook) redis.ProcessPipelineHook {
	return next
}

func (failureDelayHook) ProcessHook(next redis.ProcessHook) redis.ProcessHook {
	return func(ctx context.Context, command redis.Cmder) error {
		err := next(ctx, command)
		// An error reply, such as redis.Nil, comes from a server that is running.
		if _, isReply := errors.AsType[redis.Error](err); err != nil && !isReply {
			time.Sleep(workerFailureDelay)
		}
		return err
	}
}
