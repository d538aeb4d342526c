package main

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/urfave/cli/v3"

	"porchlight/server/internal/config"
	"porchlight/server/internal/database"
)

func newMigrateCommand(environment config.Environment) *cli.Command {
	return &cli.Command{
		Name:        "migrate",
		Usage:       "apply pending migrations while the server is stopped",
		Description: "Needs DATABASE_URL.",
		Action: refuseExtraArguments(func(ctx context.Context, command *cli.Command) error {
			configuration, err := config.Load[config.Database](environment)
			if err != nil {
				return err
			}
			pool, err := openDatabase(ctx, configuration.DatabaseURL, migrateExclusively)
			if err != nil {
				return err
			}
			defer pool.Close()
			version, _, err := database.ReadSchemaVersions(ctx, pool)
			if err != nil {
				return err
			}
			return printResult(command, "The database has schema version %d.\n", version)
		}),
	}
}

func migrateExclusively(ctx context.Context, pool *pgxpool.Pool) error {
	lock, err := database.AcquireInstanceLock(ctx, pool)
	if err != nil {
		return err
	}
	defer lock.Release(ctx)
	return database.Migrate(ctx, pool)
}
