// Package jobstest lets tests and the dev server wait for queued jobs.
package jobstest

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	pollInterval = 10 * time.Millisecond
	idleTimeout  = 20 * time.Second
)

// WaitUntilIdle returns when every job that was enqueued before the call has finished.
func WaitUntilIdle(ctx context.Context, pool *pgxpool.Pool) error {
	ctx, cancel := context.WithTimeout(ctx, idleTimeout)
	defer cancel()
	var lastJobID int64
	if err := pool.QueryRow(ctx, "SELECT coalesce(max(id), 0) FROM river_job").Scan(&lastJobID); err != nil {
		return fmt.Errorf("read last job id: %w", err)
	}
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for ; ; <-ticker.C {
		var isIdle bool
		const query = "SELECT NOT EXISTS (SELECT FROM river_job WHERE finalized_at IS NULL AND id <= $1)"
		if err := pool.QueryRow(ctx, query, lastJobID).Scan(&isIdle); err != nil {
			return fmt.Errorf("wait for queued jobs: %w", err)
		}
		if isIdle {
			return nil
		}
	}
}
