package databasetest

import (
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/database"
)

// NewLoadedPool returns a disposable pool on a copy of the database persistentName. When that
// database is missing, load fills it first. It outlives the test, so that later runs skip load.
func NewLoadedPool(t testing.TB, persistentName string, load func(*pgxpool.Pool)) *pgxpool.Pool {
	t.Helper()
	var exists bool
	require.NoError(t, openPool(t, requireURL(t, "postgres")).QueryRow(t.Context(),
		"SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", persistentName).Scan(&exists))
	if !exists {
		// The rename follows the load, so that an interrupted load is never reused.
		name := createDatabase(t, requireTemplate(t))
		t.Cleanup(func() { require.NoError(t, dropDatabase(name)) })
		pool := openPool(t, requireURL(t, name))
		load(pool)
		pool.Close()
		require.NoError(t, executeOnServer("ALTER DATABASE "+name+" RENAME TO "+persistentName))
	}
	// FILE_COPY keeps the copy of a large database out of the write-ahead log.
	pool := openPool(t, createDisposableDatabase(t, persistentName+" STRATEGY FILE_COPY"))
	require.NoError(t, database.Migrate(t.Context(), pool))
	return pool
}
