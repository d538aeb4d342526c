// Package database connects to PostgreSQL, migrates it and runs transactions.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/internal/store"
)

const connectTimeout = 5 * time.Second

// Open returns a pool for databaseURL after checking that the database answers.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if poolConfig.ConnConfig.ConnectTimeout == 0 {
		poolConfig.ConnConfig.ConnectTimeout = connectTimeout
	}
	poolConfig.AfterConnect = prepareConnection
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return pool, nil
}

// prepareConnection refuses any encoding but UTF8, because the others reject emoji or count lengths
// in bytes. It also makes timestamps scan as UTC, and UUIDs skip their text form.
func prepareConnection(_ context.Context, connection *pgx.Conn) error {
	if encoding := connection.PgConn().ParameterStatus("server_encoding"); encoding != "UTF8" {
		return fmt.Errorf("database encoding is %s; create the database with `createdb --encoding UTF8 --template template0`", encoding)
	}
	uuidType := &pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}}
	connection.TypeMap().RegisterTypes([]*pgtype.Type{
		uuidType,
		{Name: "_uuid", OID: pgtype.UUIDArrayOID, Codec: &pgtype.ArrayCodec{ElementType: uuidType}},
		{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}},
	})
	return nil
}

// RunTransaction runs body in a READ COMMITTED transaction and commits when it returns nil.
func RunTransaction(ctx context.Context, pool *pgxpool.Pool, body func(*store.Queries) error) error {
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error { return body(store.New(tx)) })
}

// ReadSnapshot runs body in a read-only transaction whose statements all see one snapshot.
func ReadSnapshot(ctx context.Context, pool *pgxpool.Pool, body func(*store.Queries) error) error {
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return pgx.BeginTxFunc(ctx, pool, options, func(tx pgx.Tx) error { return body(store.New(tx)) })
}

// IsNoRows reports whether err comes from a single-row query that matched no row.
func IsNoRows(err error) bool { return errors.Is(err, pgx.ErrNoRows) }
