package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/maintnotifications"

	"auxpopuli/server/internal/account"
	"auxpopuli/server/internal/postgres"
	"auxpopuli/server/internal/realtime"
)

const redisTimeout = 2 * time.Second

// Storage holds the stores of an App. Its creator closes it after App.Shutdown.
type Storage struct {
	Accounts account.Store
	Rooms    realtime.Store
	// Redis is nil for a single instance that runs no asynq worker.
	Redis        *redis.Client
	PingDatabase func(ctx context.Context) error
	Close        func() error
}

// OpenStorage connects to PostgreSQL and migrates it. Redis is connected on first use, since
// rooms work without it.
func OpenStorage(ctx context.Context, databaseURL string, maxConnections int, redisURL string) (Storage, error) {
	redisOptions, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return Storage{}, errors.New("parse REDIS_URL: expected a redis://, rediss:// or unix:// URL")
	}
	// With the defaults, a call blocks for up to 10 s when Redis does not respond.
	redisOptions.ContextTimeoutEnabled = true
	redisOptions.MaxRetries = -1
	redisOptions.DialerRetries = 1
	redisOptions.DialTimeout = redisTimeout
	redisOptions.ReadTimeout = redisTimeout
	// This Redis Enterprise feature makes NewClient look up the address in DNS, even a socket path.
	redisOptions.MaintNotificationsConfig = &maintnotifications.Config{Mode: maintnotifications.ModeDisabled}

	db, err := postgres.Open(ctx, databaseURL, maxConnections)
	if err != nil {
		return Storage{}, err
	}
	if err := postgres.Migrate(ctx, db); err != nil {
		return Storage{}, errors.Join(err, postgres.Close(db))
	}
	redisClient := redis.NewClient(redisOptions)
	return Storage{
		Accounts:     postgres.NewAccountStore(db),
		Rooms:        postgres.NewRoomStore(db),
		Redis:        redisClient,
		PingDatabase: func(ctx context.Context) error { return postgres.Ping(ctx, db) },
		Close:        func() error { return errors.Join(redisClient.Close(), postgres.Close(db)) },
	}, nil
}

// SetRedisLogger routes the process-wide log of go-redis to logger. Call it before OpenStorage.
func SetRedisLogger(logger *slog.Logger) {
	redis.SetLogger(redisLogger{logger: logger})
}

type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, values ...any) {
	l.logger.WarnContext(ctx, "redis", "detail", fmt.Sprintf(format, values...))
}
