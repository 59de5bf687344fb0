// Package testdatabase creates PostgreSQL databases for tests and the development server.
package testdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"auxpopuli/server/internal/postgres"
)

const (
	// A URL with no host and no user resolves to the local socket and the operating-system user.
	defaultURL = "postgres:///aux_populi_dev"
	// `go test` runs packages in parallel, and PostgreSQL allows 100 connections by default.
	maxTestConnections    = 5
	duplicateDatabaseCode = "42P04"
)

// GetDevelopmentURL returns DATABASE_URL, or the URL of the local development database.
func GetDevelopmentURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// GenerateURL returns the URL of a database with a random name on the development server.
func GenerateURL() (string, error) {
	databaseURL, err := url.Parse(GetDevelopmentURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/aux_populi_test_" + strings.ToLower(rand.Text())
	return databaseURL.String(), nil
}

// Create creates the database that databaseURL names, unless it exists.
func Create(ctx context.Context, databaseURL string) error {
	// A role with no CREATEDB can still use a database that exists.
	if db, err := postgres.Open(ctx, databaseURL, 1); err == nil {
		return postgres.Close(db)
	}
	err := executeStatement(ctx, databaseURL, "CREATE DATABASE %s")
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.Code == duplicateDatabaseCode {
		return nil
	}
	return err
}

// Drop removes the database that databaseURL names and closes its connections.
func Drop(ctx context.Context, databaseURL string) error {
	return executeStatement(ctx, databaseURL, "DROP DATABASE %s WITH (FORCE)")
}

// CreateEmpty returns the URL of a database with no schema that is dropped when the test ends.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	databaseURL, err := GenerateURL()
	require.NoError(t, err)
	require.NoError(t, Create(t.Context(), databaseURL))
	t.Cleanup(func() { require.NoError(t, Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// Connect migrates databaseURL and returns a small pool that is closed when the test ends.
func Connect(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := postgres.Open(t.Context(), databaseURL, maxTestConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, postgres.Close(db)) })
	require.NoError(t, postgres.Migrate(t.Context(), db))
	return db
}

// Open returns a migrated database that only this test uses.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	return Connect(t, CreateEmpty(t))
}

// executeStatement runs format, with the quoted database name, on the maintenance database.
func executeStatement(ctx context.Context, databaseURL, format string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse database URL: %w", err)
	}
	statement := fmt.Sprintf(format, pgx.Identifier{config.Database}.Sanitize())
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	if _, err = connection.Exec(ctx, statement); err != nil {
		err = fmt.Errorf("%s: %w", statement, err)
	}
	return errors.Join(err, connection.Close(ctx))
}
