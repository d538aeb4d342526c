package main

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/internal/clock"
	"porchlight/server/internal/database"
	"porchlight/server/internal/realtime"
	"porchlight/server/internal/users"
)

// openDatabase returns a pool once prepareSchema, which migrates or checks the schema, has succeeded.
func openDatabase(
	ctx context.Context, databaseURL string, prepareSchema func(context.Context, *pgxpool.Pool) error,
) (*pgxpool.Pool, error) {
	pool, err := database.Open(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if err := prepareSchema(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

// newUserService has a hub without sockets, so open apps see a change when they next load it.
func newUserService(pool *pgxpool.Pool) *users.Service {
	return &users.Service{Pool: pool, Clock: clock.System{}, Hub: realtime.NewHub()}
}
