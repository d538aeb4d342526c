// Command porchlight runs and operates a Porchlight server.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/urfave/cli/v3"

	"porchlight/server/internal/config"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand(config.ParseEnvironment(os.Environ())).Run(ctx, os.Args)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "porchlight:", err)
		os.Exit(1)
	}
}

func newRootCommand(environment config.Environment) *cli.Command {
	return &cli.Command{
		Name:  "porchlight",
		Usage: "a private, invite-only messenger server, configured by environment variables",
		Commands: []*cli.Command{
			newServeCommand(environment),
			newInviteCommand(environment),
		},
	}
}
