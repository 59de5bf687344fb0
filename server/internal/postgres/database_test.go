package postgres_test

import (
	"io/fs"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"auxpopuli/server/dev/testdatabase"
	"auxpopuli/server/internal/postgres"
	"auxpopuli/server/migrations"
)

func TestMigrateAppliesEachMigrationOnceWhenInstancesStartTogether(t *testing.T) {
	databaseURL := testdatabase.CreateEmpty(t)
	var instances errgroup.Group
	for range 3 {
		db, err := postgres.Open(t.Context(), databaseURL, 1)
		require.NoError(t, err)
		t.Cleanup(func() { require.NoError(t, postgres.Close(db)) })
		instances.Go(func() error { return postgres.Migrate(t.Context(), db) })
	}
	require.NoError(t, instances.Wait())

	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	var appliedCount int64
	require.NoError(t, testdatabase.Connect(t, databaseURL).Table("goose_db_version").Where("version_id > 0").Count(&appliedCount).Error)
	require.EqualValues(t, len(fileNames), appliedCount)
}

func TestDownMigrationsRemoveEveryTable(t *testing.T) {
	db := testdatabase.Open(t)
	pool, err := db.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)

	_, err = provider.DownTo(t.Context(), 0)

	require.NoError(t, err)
	actual, err := db.Migrator().GetTables()
	require.NoError(t, err)
	require.Equal(t, []string{"goose_db_version"}, actual)
}

func TestOpenBoundsTheLocksOfAFrozenClient(t *testing.T) {
	db := testdatabase.Open(t)
	for _, name := range []string{"idle_in_transaction_session_timeout", "tcp_user_timeout"} {
		var actualMs string

		// SHOW reports 0 for a TCP setting on a Unix socket.
		require.NoError(t, db.Raw("SELECT reset_val FROM pg_settings WHERE name = ?", name).Scan(&actualMs).Error)

		require.Equal(t, "3000", actualMs, name)
	}
}
