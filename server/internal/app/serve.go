package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"porchlight/server/internal/database"
)

const (
	maxHeaderBytes    = 16 << 10
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	// shutdownTimeout is how long requests in progress may continue after a stop signal.
	shutdownTimeout = 10 * time.Second
)

// Serve locks and migrates the database, then serves until ctx ends and shuts down gracefully.
// selectHandler returns the handler to listen with, which lets an entry point add routes.
func Serve(ctx context.Context, dependencies Dependencies, selectHandler func(*App) http.Handler) error {
	pool, err := database.Open(ctx, dependencies.Config.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	lock, err := database.AcquireInstanceLock(ctx, pool)
	if err != nil {
		return err
	}
	defer lock.Release(ctx)
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	app, err := New(pool, dependencies)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", dependencies.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	tasks, ctx := errgroup.WithContext(ctx)
	// The queue is the last part that needs the database to start. From here on, an outage is survived.
	queueStopped, err := app.StartJobQueue(ctx)
	if err != nil {
		return errors.Join(err, listener.Close())
	}
	defer func() { <-queueStopped }()
	dependencies.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	// A commit whose response was lost in a database crash is stored, but its event was never published.
	tasks.Go(func() error { return lock.Maintain(ctx, app.hub.DisconnectAll) })
	tasks.Go(func() error { return app.scheduler.RunSchedules(ctx) })
	tasks.Go(func() error { return app.serveHTTP(ctx, listener, selectHandler(app), dependencies.Logger) })
	return tasks.Wait()
}

// serveHTTP returns once ctx has ended and the requests in progress have finished or timed out.
func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	// ReadTimeout and WriteTimeout would cut slow transfers; httpapi sets deadlines per operation.
	server := &http.Server{
		Handler:           handler,
		MaxHeaderBytes:    maxHeaderBytes,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()

	var serveError error
	select {
	case serveError = <-serveResult:
	case <-ctx.Done():
	}
	logger.InfoContext(ctx, "shutting down")
	a.Close()
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if server.Shutdown(shutdownContext) != nil {
		serveError = errors.Join(serveError, server.Close())
	}
	return serveError
}
