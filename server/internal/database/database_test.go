package database_test

import (
	"errors"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/database"
	"porchlight/server/internal/database/databasetest"
)

func acquireLock(t *testing.T, pool *pgxpool.Pool) *database.InstanceLock {
	t.Helper()
	lock, err := database.AcquireInstanceLock(t.Context(), pool)
	require.NoError(t, err)
	t.Cleanup(func() { lock.Release(t.Context()) })
	return lock
}

// getLockHolder returns the backend process that holds the database's advisory lock, or 0.
func getLockHolder(t *testing.T, pool *pgxpool.Pool) int {
	t.Helper()
	var processID int
	require.NoError(t, pool.QueryRow(t.Context(), `
		SELECT coalesce(max(pid), 0) FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
		WHERE locktype = 'advisory' AND granted AND datname = current_database()`).Scan(&processID))
	return processID
}

func TestConcurrentMigrationsBothSucceed(t *testing.T) {
	t.Parallel()
	pool, err := database.Open(t.Context(), databasetest.NewEmptyURL(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	results := make(chan error)

	for range 2 {
		go func() { results <- database.Migrate(t.Context(), pool) }()
	}

	assert.NoError(t, errors.Join(<-results, <-results))
}

func TestSchemaNewerThanTheBinaryIsRefused(t *testing.T) {
	t.Parallel()
	pool := databasetest.NewDisposablePool(t)
	_, err := pool.Exec(t.Context(), "INSERT INTO goose_db_version (version_id, is_applied) VALUES (9999, true)")
	require.NoError(t, err)

	assert.ErrorContains(t, database.Migrate(t.Context(), pool), "schema version 9999 is newer")
}

func TestEncodingOtherThanUTF8IsRefused(t *testing.T) {
	t.Parallel()
	_, err := database.Open(t.Context(), databasetest.NewLatin1URL(t))

	assert.ErrorContains(t, err, "database encoding is LATIN1")
}

func TestSecondInstanceIsRefused(t *testing.T) {
	t.Parallel()
	pool := databasetest.NewPool(t)
	acquireLock(t, pool)

	_, err := database.AcquireInstanceLock(t.Context(), pool)

	assert.ErrorIs(t, err, database.ErrInstanceRunning)
}

func TestInstanceLockIsTakenAgainAfterItsConnectionIsLost(t *testing.T) {
	t.Parallel()
	pool := databasetest.NewPool(t)
	lock := acquireLock(t, pool)
	result := make(chan error)
	go func() { result <- lock.Maintain(t.Context(), func() {}) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
	firstHolder := getLockHolder(t, pool)

	_, err := pool.Exec(t.Context(), "SELECT pg_terminate_backend($1)", firstHolder)

	require.NoError(t, err)
	assert.Eventually(t, func() bool {
		holder := getLockHolder(t, pool)
		return holder != 0 && holder != firstHolder
	}, 30*time.Second, 10*time.Millisecond)
}

func TestInstanceStopsWhenAnotherTookTheLockInBetween(t *testing.T) {
	t.Parallel()
	pool := databasetest.NewPool(t)
	lock := acquireLock(t, pool)
	_, err := pool.Exec(t.Context(), "SELECT pg_terminate_backend($1, 30000)", getLockHolder(t, pool))
	require.NoError(t, err)

	acquireLock(t, pool)

	assert.ErrorIs(t, lock.Maintain(t.Context(), func() {}), database.ErrInstanceRunning)
}
