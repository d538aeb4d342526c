package jobs

import (
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
)

const (
	maxWorkerCount = 8
	// River's default of 100 ms would delay a sign-in code that closely follows another.
	fetchCooldown = 5 * time.Millisecond
	// softStopTimeout is how long a running job may continue at shutdown before it is cancelled.
	softStopTimeout = 5 * time.Second
)

// NewQueue returns a client that inserts jobs, and works them with workers once it is started.
func NewQueue(pool *pgxpool.Pool, logger *slog.Logger, workers *river.Workers) (*river.Client[pgx.Tx], error) {
	queue, err := river.NewClient(riverpgxv5.New(pool), &river.Config{
		Logger:          logger,
		Workers:         workers,
		Queues:          map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxWorkerCount}},
		FetchCooldown:   fetchCooldown,
		SoftStopTimeout: softStopTimeout,
	})
	if err != nil {
		return nil, fmt.Errorf("create job queue: %w", err)
	}
	return queue, nil
}
