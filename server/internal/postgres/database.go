// Package postgres stores accounts and rooms in PostgreSQL through GORM.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"auxpopuli/server/migrations"
)

const (
	connectTimeout        = 5 * time.Second
	maxConnectionIdleTime = 5 * time.Minute
	// PostgreSQL releases the row locks of a frozen instance after this timeout.
	frozenClientTimeout = "3s"
)

// Open connects to databaseURL with a pool of at most maxConnections.
// Queries have no timeout of their own: callers pass a context with a deadline.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	config.ConnectTimeout = connectTimeout
	config.RuntimeParams["idle_in_transaction_session_timeout"] = frozenClientTimeout
	// A session that is blocked while it sends a large result is not idle.
	config.RuntimeParams["tcp_user_timeout"] = frozenClientTimeout

	pool := stdlib.OpenDB(*config)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to database: %w", err), pool.Close())
	}

	return gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints query parameters, which include guest names.
		Logger:                 logger.Discard,
		TranslateError:         true,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		// A cached SELECT * fails once after another instance adds a column.
		QueryFields: true,
	})
}

// Ping reports whether the database responds before ctx is done.
func Ping(ctx context.Context, db *gorm.DB) error {
	return usePool(db, func(pool *sql.DB) error { return pool.PingContext(ctx) })
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	return usePool(db, (*sql.DB).Close)
}

// Migrate applies the pending migrations. An advisory lock serializes concurrent instances.
func Migrate(ctx context.Context, db *gorm.DB) error {
	const lockRetrySeconds, maxLockRetries = 1, 300
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, maxLockRetries))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	return usePool(db, func(pool *sql.DB) error {
		provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
		if err != nil {
			return fmt.Errorf("read migrations: %w", err)
		}
		if _, err := provider.Up(ctx); err != nil {
			return fmt.Errorf("apply migrations: %w", err)
		}
		return nil
	})
}

func usePool(db *gorm.DB, use func(*sql.DB) error) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return use(pool)
}
