package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/internal/store"
)

// restoreMarkerTable exists from the start of a restore to its last commit. It keeps a server from
// starting on the result of a killed restore, and lets the next restore discard that result.
const restoreMarkerTable = "porchlight_restore_in_progress"

// ErrRestoreUnfinished reports a database on which a restore is running or was killed.
var ErrRestoreUnfinished = errors.New("a restore into this database has not finished; run `porchlight restore` again")

// BeginRestore marks the database as the target of a restore into mediaDirectory. It refuses a
// database that is not empty.
func BeginRestore(ctx context.Context, pool *pgxpool.Pool, mediaDirectory string) error {
	statements, err := listDropStatements(ctx, pool)
	if err != nil {
		return err
	}
	if len(statements) > 0 {
		return errors.New("the database of DATABASE_URL is not empty; restore into a newly created database")
	}
	if _, err := pool.Exec(ctx, "CREATE TABLE "+restoreMarkerTable+" AS SELECT $1::text AS media_directory", mediaDirectory); err != nil {
		return fmt.Errorf("create table %s: %w", restoreMarkerTable, err)
	}
	return nil
}

// MigrateRestored is Migrate for the process that called BeginRestore.
func MigrateRestored(ctx context.Context, pool *pgxpool.Pool) error {
	if _, _, err := readSchemaVersions(ctx, pool); err != nil {
		return err
	}
	return applyMigrations(ctx, pool)
}

// CommitRestore runs body and removes the mark in one transaction.
func CommitRestore(ctx context.Context, pool *pgxpool.Pool, body func(*store.Queries) error) error {
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, "DROP TABLE "+restoreMarkerTable); err != nil {
			return fmt.Errorf("drop table %s: %w", restoreMarkerTable, err)
		}
		return body(store.New(tx))
	})
}

// GetUnfinishedRestoreDirectory returns the argument of BeginRestore, or "" without a mark.
func GetUnfinishedRestoreDirectory(ctx context.Context, pool *pgxpool.Pool) (mediaDirectory string, err error) {
	isMarked, err := hasTable(ctx, pool, restoreMarkerTable)
	if err != nil || !isMarked {
		return "", err
	}
	if err := pool.QueryRow(ctx, "SELECT media_directory FROM "+restoreMarkerTable).Scan(&mediaDirectory); err != nil {
		return "", fmt.Errorf("read table %s: %w", restoreMarkerTable, err)
	}
	return mediaDirectory, nil
}

// DropSchemaObjects empties the database in one transaction.
func DropSchemaObjects(ctx context.Context, pool *pgxpool.Pool) error {
	statements, err := listDropStatements(ctx, pool)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		for _, statement := range statements {
			if _, err := tx.Exec(ctx, statement); err != nil {
				return fmt.Errorf("%s: %w", statement, err)
			}
		}
		return nil
	})
}

// listDropStatements covers the relations, functions and types of the current schema, except those
// that belong to an extension or to another object.
func listDropStatements(ctx context.Context, pool *pgxpool.Pool) (statements []string, err error) {
	err = pool.QueryRow(ctx, `SELECT ARRAY(
		SELECT format('DROP %s IF EXISTS %s CASCADE', object.type, object.identity)
		FROM pg_depend AS member, pg_identify_object(member.classid, member.objid, 0) AS object
		WHERE member.refclassid = 'pg_namespace'::regclass AND member.refobjid = current_schema()::regnamespace
			AND member.classid IN ('pg_class'::regclass, 'pg_proc'::regclass, 'pg_type'::regclass)
			AND NOT EXISTS (
				SELECT FROM pg_depend AS ownership
				WHERE (ownership.classid, ownership.objid) = (member.classid, member.objid)
					AND ownership.deptype IN ('a', 'e', 'i')
			)
	)`).Scan(&statements)
	if err != nil {
		return nil, fmt.Errorf("list schema objects: %w", err)
	}
	return statements, nil
}

func hasTable(ctx context.Context, pool *pgxpool.Pool, name string) (exists bool, err error) {
	if err := pool.QueryRow(ctx, "SELECT to_regclass($1) IS NOT NULL", name).Scan(&exists); err != nil {
		return false, fmt.Errorf("look up table %s: %w", name, err)
	}
	return exists, nil
}
