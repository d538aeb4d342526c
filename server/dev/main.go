// Command dev runs the server with stand-ins for mail, SMS and the clock, on loopback only.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"porchlight/server/internal/app"
	"porchlight/server/internal/clock/clocktest"
	"porchlight/server/internal/config"
	"porchlight/server/internal/inboxtest"
)

func main() {
	startDaysAgo := flag.Int("start-days-ago", 0, "start the clock this many days in the past, to seed history")
	verbose := flag.Bool("verbose", false, "log every request")
	flag.Parse()
	if err := runServer(*startDaysAgo, *verbose); err != nil {
		fmt.Fprintln(os.Stderr, "porchlight dev server:", err)
		os.Exit(1)
	}
}

func runServer(startDaysAgo int, verbose bool) error {
	serverConfig, err := loadConfig(config.ParseEnvironment(os.Environ()))
	if err != nil {
		return err
	}
	logLevel := slog.LevelWarn
	if verbose {
		logLevel = slog.LevelInfo
	}
	clock := clocktest.NewRunning()
	clock.Advance(-time.Duration(startDaysAgo) * 24 * time.Hour)
	inbox := &inboxtest.Inbox{OnMessage: printMessage}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	dependencies := app.Dependencies{
		Config: serverConfig,
		Clock:  clock,
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: logLevel})),
		Mail:   inbox,
		SMS:    inbox,
	}
	return app.Serve(ctx, dependencies, func(server *app.App) http.Handler {
		fmt.Println("Dev server listening on http://" + serverConfig.ListenAddress)
		return addDevRoutes(server, inbox, clock)
	})
}

// loadConfig refuses any address but loopback, because /dev/inbox shows everyone's sign-in codes.
func loadConfig(environment config.Environment) (config.Server, error) {
	environment["LISTEN_ADDRESS"] = cmp.Or(environment["LISTEN_ADDRESS"], "127.0.0.1:8080")
	environment["PUBLIC_URL"] = cmp.Or(environment["PUBLIC_URL"], "http://"+environment["LISTEN_ADDRESS"])
	serverConfig, err := config.Load[config.Server](environment)
	if err != nil {
		return config.Server{}, err
	}
	host, _, _ := net.SplitHostPort(serverConfig.ListenAddress)
	if !isLoopback(host) {
		return config.Server{}, fmt.Errorf("LISTEN_ADDRESS must be a loopback address, got %q", serverConfig.ListenAddress)
	}
	return serverConfig, nil
}

func printMessage(message inboxtest.Message) {
	firstLine, _, _ := strings.Cut(message.Body, "\n")
	fmt.Printf("To %s: %s\n", message.Contact, firstLine)
}
