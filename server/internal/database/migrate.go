package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"porchlight/server/migrations"
)

// Migrate applies the pending schema and job queue migrations. It refuses a database that a newer
// binary has migrated, or that holds an unfinished restore. Concurrent calls run one after the other.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	if _, _, err := ReadSchemaVersions(ctx, pool); err != nil {
		return err
	}
	return applyMigrations(ctx, pool)
}

func applyMigrations(ctx context.Context, pool *pgxpool.Pool) error {
	lockConnection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for the migration lock: %w", err)
	}
	defer closeConnection(ctx, lockConnection)
	if _, err := lockConnection.Exec(ctx, "SELECT pg_advisory_lock($1)", migrationLockKey); err != nil {
		return fmt.Errorf("acquire the migration lock: %w", err)
	}
	if err := migrateSchema(ctx, pool); err != nil {
		return err
	}
	return migrateJobQueue(ctx, pool)
}

func migrateSchema(ctx context.Context, pool *pgxpool.Pool) error {
	sqlDatabase := stdlib.OpenDBFromPool(pool)
	defer func() { _ = sqlDatabase.Close() }()
	provider, err := goose.NewProvider(goose.DialectPostgres, sqlDatabase, migrations.Files)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("migrate schema: %w", err)
	}
	return nil
}

func migrateJobQueue(ctx context.Context, pool *pgxpool.Pool) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return fmt.Errorf("load job queue migrations: %w", err)
	}
	if _, err := migrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("migrate job queue: %w", err)
	}
	return nil
}

// RequireCreatePrivilege fails when the role could not apply a migration.
func RequireCreatePrivilege(ctx context.Context, pool *pgxpool.Pool) error {
	var canCreate bool
	const query = "SELECT coalesce(has_schema_privilege(current_schema(), 'CREATE'), false)"
	if err := pool.QueryRow(ctx, query).Scan(&canCreate); err != nil {
		return fmt.Errorf("read schema privileges: %w", err)
	}
	if !canCreate {
		return errors.New("the role of DATABASE_URL cannot create tables; make it the owner of the database")
	}
	return nil
}
