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
			newMigrateCommand(environment),
			newCheckCommand(environment),
			newInviteCommand(environment),
			newSignInCodeCommand(environment),
			newSetContactCommand(environment),
			newBackupCommand(environment),
			newRestoreCommand(environment),
			newVersionCommand(),
		},
	}
}

// refuseExtraArguments keeps a value with unquoted spaces from being cut to its first word.
func refuseExtraArguments(action cli.ActionFunc) cli.ActionFunc {
	return func(ctx context.Context, command *cli.Command) error {
		if command.Args().Present() {
			return fmt.Errorf("unexpected argument %q; quote a value that contains spaces", command.Args().First())
		}
		return action(ctx, command)
	}
}

func printResult(command *cli.Command, format string, values ...any) error {
	_, err := fmt.Fprintf(command.Root().Writer, format, values...)
	return err
}
