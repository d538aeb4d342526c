// Package app wires the domain services into one server. The production binary, the dev server and
// the tests all use this wiring and differ only in the Dependencies that they pass.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"porchlight/server/internal/auth"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/config"
	"porchlight/server/internal/devices"
	"porchlight/server/internal/groups"
	"porchlight/server/internal/httpapi"
	"porchlight/server/internal/invitations"
	"porchlight/server/internal/jobs"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/media"
	"porchlight/server/internal/media/filestore"
	"porchlight/server/internal/messages"
	"porchlight/server/internal/realtime"
	"porchlight/server/internal/reminders"
	"porchlight/server/internal/search"
	"porchlight/server/internal/session"
	"porchlight/server/internal/sms"
	"porchlight/server/internal/users"
)

// Dependencies holds everything that an entry point chooses.
type Dependencies struct {
	Config config.Server
	Clock  clock.Clock
	Logger *slog.Logger
	Mail   mail.Sender
	// SMS is nil when the server cannot reach phone numbers.
	SMS sms.Sender
}

// App is a wired server.
type App struct {
	Handler http.Handler
	Files   *filestore.Store
	Pool    *pgxpool.Pool

	hub       *realtime.Hub
	queue     *river.Client[pgx.Tx]
	scheduler *jobs.Scheduler
}

// New wires a server on a migrated database. It starts nothing.
func New(pool *pgxpool.Pool, dependencies Dependencies) (*App, error) {
	hub := realtime.NewHub()
	authenticator := session.NewAuthenticator(pool, dependencies.Clock)

	workers := river.NewWorkers()
	river.AddWorker(workers, &auth.DeliveryWorker{
		Pool: pool, Clock: dependencies.Clock, Mail: dependencies.Mail, SMS: dependencies.SMS,
	})
	queue, err := jobs.NewQueue(pool, dependencies.Logger, workers)
	if err != nil {
		return nil, err
	}

	canSendSMS := dependencies.SMS != nil
	userService := &users.Service{Pool: pool, Clock: dependencies.Clock, Hub: hub}
	deviceService := &devices.Service{Pool: pool, Clock: dependencies.Clock, Hub: hub}
	invitationService := &invitations.Service{
		Pool: pool, Clock: dependencies.Clock, Hub: hub, Users: userService,
		PublicURL: dependencies.Config.PublicURL, CanSendSMS: canSendSMS,
	}
	authService := &auth.Service{
		Pool: pool, Clock: dependencies.Clock, Queue: queue, Users: userService, Devices: deviceService,
		CanSendSMS: canSendSMS,
	}
	files, err := filestore.Open(dependencies.Config.MediaDirectory, dependencies.Logger)
	if err != nil {
		return nil, err
	}
	messageService := messages.NewService(pool, dependencies.Clock, hub, files, dependencies.Config.MessagesPerMinute)
	mediaService := media.NewService(pool, dependencies.Clock, files, messageService)
	searchService := &search.Service{Pool: pool, Clock: dependencies.Clock}
	reminderService := &reminders.Service{Pool: pool, Clock: dependencies.Clock, Mail: dependencies.Mail}

	handler, err := httpapi.NewHTTPHandler(&httpapi.Handler{
		Config:        dependencies.Config,
		Clock:         dependencies.Clock,
		Logger:        dependencies.Logger,
		Pool:          pool,
		Authenticator: authenticator,
		Auth:          authService,
		Devices:       deviceService,
		Invitations:   invitationService,
		Users:         userService,
		Groups:        &groups.Service{Pool: pool, Clock: dependencies.Clock, Hub: hub, Files: files},
		Media:         mediaService,
		Messages:      messageService,
		Search:        searchService,
		Socket: &realtime.Handler{
			Hub:           hub,
			Authenticator: authenticator,
			Messenger:     messageService,
			Timeouts:      realtime.DefaultTimeouts,
			Clock:         dependencies.Clock,
			Logger:        dependencies.Logger,
		},
	})
	if err != nil {
		return nil, err
	}

	scheduler := jobs.NewScheduler(dependencies.Logger, []jobs.Periodic{
		{Name: "delete idle sign-in states", Schedule: "@hourly", Run: authService.DeleteIdleStates},
		{Name: "purge media", Schedule: "@daily", Run: mediaService.Purge},
		{Name: "publish unconfirmed writes", Schedule: "@every 5s", Run: messageService.PublishUnconfirmedWrites},
		{Name: "update search index", Schedule: "@every 30s", Run: searchService.UpdateIndex},
		{Name: "send reminders", Schedule: "@every 5m", Run: reminderService.SendDueReminders},
	})
	return &App{Handler: handler, Files: files, Pool: pool, hub: hub, queue: queue, scheduler: scheduler}, nil
}

// RunPeriodicJobs runs every periodic job once.
func (a *App) RunPeriodicJobs(ctx context.Context) error { return a.scheduler.RunAll(ctx) }

// StartJobQueue works queued jobs until ctx ends. stopped closes after the last running job.
func (a *App) StartJobQueue(ctx context.Context) (stopped <-chan struct{}, err error) {
	if err := a.queue.Start(ctx); err != nil {
		return nil, fmt.Errorf("start job queue: %w", err)
	}
	return a.queue.Stopped(), nil
}

// Close ends the work that outlives HTTP requests, such as open sockets.
func (a *App) Close() { a.hub.Close() }
