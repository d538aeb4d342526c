package database

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/pressly/goose/v3"

	"porchlight/server/migrations"
)

// GetBinarySchemaVersion returns the number of the last embedded migration.
func GetBinarySchemaVersion() (int64, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return 0, fmt.Errorf("list migrations: %w", err)
	}
	return goose.NumericComponent(names[len(names)-1])
}

// ReadSchemaVersions returns the versions of the database, which is 0 before its first migration,
// and of this binary. It changes nothing, and fails for a database that this binary must not use.
func ReadSchemaVersions(ctx context.Context, pool *pgxpool.Pool) (databaseVersion, binaryVersion int64, err error) {
	isRestoreUnfinished, err := hasTable(ctx, pool, restoreMarkerTable)
	if err != nil {
		return 0, 0, err
	}
	if isRestoreUnfinished {
		return 0, 0, ErrRestoreUnfinished
	}
	return readSchemaVersions(ctx, pool)
}

// RequireCurrentSchema fails unless the database has exactly the schema of this binary.
func RequireCurrentSchema(ctx context.Context, pool *pgxpool.Pool) error {
	databaseVersion, binaryVersion, err := ReadSchemaVersions(ctx, pool)
	if err == nil && databaseVersion < binaryVersion {
		return fmt.Errorf("database schema version %d is older than version %d of this binary; check DATABASE_URL, "+
			"then use the previous release or run `porchlight migrate`", databaseVersion, binaryVersion)
	}
	return err
}

func readSchemaVersions(ctx context.Context, pool *pgxpool.Pool) (databaseVersion, binaryVersion int64, err error) {
	if binaryVersion, err = GetBinarySchemaVersion(); err != nil {
		return 0, 0, err
	}
	// goose's own functions create the version table, after which restore would refuse the database.
	isMigrated, err := hasTable(ctx, pool, goose.DefaultTablename)
	if err != nil || !isMigrated {
		return 0, binaryVersion, err
	}
	query := "SELECT coalesce(max(version_id), 0) FROM " + goose.DefaultTablename
	if err := pool.QueryRow(ctx, query).Scan(&databaseVersion); err != nil {
		return 0, 0, fmt.Errorf("read schema version: %w", err)
	}
	if databaseVersion > binaryVersion {
		return 0, 0, fmt.Errorf("database schema version %d is newer than version %d of this binary; install a newer release",
			databaseVersion, binaryVersion)
	}
	return databaseVersion, binaryVersion, nil
}
