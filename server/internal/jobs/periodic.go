// Package jobs runs the server's queued and periodic work.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"

	"github.com/robfig/cron/v3"
)

// Periodic is a job that runs at start-up and then on a schedule.
type Periodic struct {
	Name string
	// Schedule is a robfig/cron expression, such as "@daily" or "@every 5m".
	Schedule string
	Run      func(context.Context) error
}

// Scheduler runs periodic jobs, one at a time.
type Scheduler struct {
	logger *slog.Logger
	jobs   []Periodic
	mutex  sync.Mutex
}

// NewScheduler returns a Scheduler for jobs.
func NewScheduler(logger *slog.Logger, jobs []Periodic) *Scheduler {
	return &Scheduler{logger: logger, jobs: jobs}
}

// RunAll runs every job once and returns their errors.
func (s *Scheduler) RunAll(ctx context.Context) error {
	var failures []error
	for _, job := range s.jobs {
		failures = append(failures, s.runJob(ctx, job))
	}
	return errors.Join(failures...)
}

// RunSchedules runs every job once and then on its schedule, until ctx ends.
func (s *Scheduler) RunSchedules(ctx context.Context) error {
	schedules := cron.New()
	for _, job := range s.jobs {
		if _, err := schedules.AddFunc(job.Schedule, func() { s.logFailure(ctx, s.runJob(ctx, job)) }); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	s.logFailure(ctx, s.RunAll(ctx))
	schedules.Start()
	<-ctx.Done()
	<-schedules.Stop().Done()
	return nil
}

func (s *Scheduler) runJob(ctx context.Context, job Periodic) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := job.Run(ctx); err != nil {
		return fmt.Errorf("run job %s: %w", job.Name, err)
	}
	return nil
}

func (s *Scheduler) logFailure(ctx context.Context, err error) {
	if err != nil && ctx.Err() == nil {
		s.logger.ErrorContext(ctx, "periodic job failed", "error", err)
	}
}
