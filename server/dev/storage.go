package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"

	"auxpopuli/server/dev/memory"
	"auxpopuli/server/dev/testdatabase"
	"auxpopuli/server/dev/testredis"
	"auxpopuli/server/internal/app"
)

// Values of the -storage flag.
const (
	persistentStorage = "persistent"
	temporaryStorage  = "temporary"
	memoryStorage     = "memory"
)

const (
	defaultRedisURL        = "redis://127.0.0.1:6379"
	maxDatabaseConnections = 8

	invalidRoleCode           = "28000"
	invalidPasswordCode       = "28P01"
	insufficientPrivilegeCode = "42501"
)

// devStorage holds the stores of one -storage mode and releases what it created for them.
type devStorage struct {
	stores app.Storage
	// The directory is temporary in every mode: the host uploads a missing cover again.
	artworkDirectory string
	cleanups         []func() error
}

func (s *devStorage) open(ctx context.Context, mode string) (err error) {
	if s.artworkDirectory, err = os.MkdirTemp("", "aux-populi-artwork-"); err != nil {
		return fmt.Errorf("create artwork directory: %w", err)
	}
	s.cleanups = append(s.cleanups, func() error { return os.RemoveAll(s.artworkDirectory) })

	switch mode {
	case persistentStorage:
		return s.openPersistent(ctx)
	case temporaryStorage:
		return s.openTemporary(ctx)
	case memoryStorage:
		s.stores = app.Storage{
			Accounts:     memory.NewAccountStore(),
			Rooms:        memory.NewRoomStore(),
			PingDatabase: func(context.Context) error { return nil },
		}
		return nil
	default:
		return fmt.Errorf("-storage=%q: expected persistent, temporary or memory", mode)
	}
}

func (s *devStorage) release() error {
	var errs []error
	for _, cleanup := range slices.Backward(s.cleanups) {
		errs = append(errs, cleanup())
	}
	return errors.Join(errs...)
}

func (s *devStorage) openPersistent(ctx context.Context) error {
	databaseURL := testdatabase.GetDevelopmentURL()
	if err := testdatabase.Create(ctx, databaseURL); err != nil {
		return describeDatabaseError(err)
	}
	if err := s.connect(ctx, databaseURL, cmp.Or(os.Getenv("REDIS_URL"), defaultRedisURL)); err != nil {
		return err
	}
	if s.stores.Redis.Ping(ctx).Err() != nil {
		return fmt.Errorf("cannot reach Redis at %s: start redis-server, or set REDIS_URL", s.stores.Redis.Options().Addr)
	}
	return nil
}

func (s *devStorage) openTemporary(ctx context.Context) error {
	databaseURL, err := testdatabase.GenerateURL()
	if err != nil {
		return err
	}
	if err := testdatabase.Create(ctx, databaseURL); err != nil {
		return describeDatabaseError(err)
	}
	s.cleanups = append(s.cleanups, func() error { return testdatabase.Drop(context.WithoutCancel(ctx), databaseURL) })

	redisServer, err := testredis.StartProcess(ctx)
	if err != nil {
		return fmt.Errorf("%w; install Redis, or pass -storage=memory", err)
	}
	s.cleanups = append(s.cleanups, redisServer.Stop)
	return s.connect(ctx, databaseURL, redisServer.URL)
}

func (s *devStorage) connect(ctx context.Context, databaseURL, redisURL string) (err error) {
	if s.stores, err = app.OpenStorage(ctx, databaseURL, maxDatabaseConnections, redisURL); err != nil {
		return err
	}
	s.cleanups = append(s.cleanups, s.stores.Close)
	return nil
}

// describeDatabaseError names the missing prerequisite and its remedy in one line.
func describeDatabaseError(err error) error {
	const createRoleHint = "run `sudo -u postgres createuser --createdb \"$USER\"`, or set DATABASE_URL"
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		switch pgErr.Code {
		case invalidRoleCode:
			return fmt.Errorf("PostgreSQL refused the connection (%s): %s", pgErr.Message, createRoleHint)
		case invalidPasswordCode:
			return fmt.Errorf("PostgreSQL refused the connection (%s): set the password in DATABASE_URL", pgErr.Message)
		case insufficientPrivilegeCode:
			return errors.New("PostgreSQL role lacks CREATEDB: run `sudo -u postgres psql -c \"ALTER ROLE $USER CREATEDB\"`, or set DATABASE_URL")
		}
		return err
	}
	if connectErr, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return fmt.Errorf("cannot reach PostgreSQL at %s port %d: start it, or set DATABASE_URL", connectErr.Config.Host, connectErr.Config.Port)
	}
	return err
}
