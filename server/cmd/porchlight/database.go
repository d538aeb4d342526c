package main

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/internal/database"
)

// openMigratedDatabase lets a command run before the first `serve`, or beside a running one.
func openMigratedDatabase(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := database.Open(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}
