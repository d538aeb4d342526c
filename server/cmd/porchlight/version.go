package main

import (
	"context"
	"runtime"
	"runtime/debug"

	"github.com/urfave/cli/v3"

	"porchlight/server/internal/database"
)

const releaseVersion = "0.1.0"

func newVersionCommand() *cli.Command {
	return &cli.Command{
		Name:  "version",
		Usage: "print the release, commit and schema version of this binary",
		Action: func(_ context.Context, command *cli.Command) error {
			schemaVersion, err := database.GetBinarySchemaVersion()
			if err != nil {
				return err
			}
			return printResult(command, "porchlight %s (commit %.12s, schema %d, %s)\n",
				releaseVersion, getCommit(), schemaVersion, runtime.Version())
		},
	}
}

func getCommit() string {
	if information, ok := debug.ReadBuildInfo(); ok {
		for _, setting := range information.Settings {
			if setting.Key == "vcs.revision" {
				return setting.Value
			}
		}
	}
	return "unknown"
}
