package main

import (
	"context"
	"time"

	"github.com/urfave/cli/v3"

	"porchlight/server/api"
	"porchlight/server/internal/auth"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database"
)

func newSignInCodeCommand(environment config.Environment) *cli.Command {
	return &cli.Command{
		Name:        "sign-in-code",
		Usage:       "print a sign-in code for a person who is locked out or receives no mail",
		Description: "Needs DATABASE_URL.",
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "contact", Usage: "the person's e-mail address or phone number", Required: true},
		},
		Action: refuseExtraArguments(func(ctx context.Context, command *cli.Command) error {
			configuration, err := config.Load[config.Database](environment)
			if err != nil {
				return err
			}
			pool, err := openDatabase(ctx, configuration.DatabaseURL, database.RequireCurrentSchema)
			if err != nil {
				return err
			}
			defer pool.Close()
			service := auth.Service{Pool: pool, Clock: clock.System{}, Users: newUserService(pool)}
			issued, err := service.IssueCode(ctx, command.String("contact"))
			if err != nil {
				return err
			}
			instruction := `chooses "Sign in"`
			if issued.User.Status == api.UserStatusInvited {
				instruction = "enters the invite code"
			}
			return printResult(command, "%s %s, enters %s and then this code.\nCode: %s\nExpires: %s\n",
				issued.User.DisplayName, instruction, issued.User.Contact, issued.Code, issued.ExpiresAt.Format(time.RFC3339))
		}),
	}
}
