package main

import (
	"context"

	"github.com/urfave/cli/v3"

	"porchlight/server/internal/config"
	"porchlight/server/internal/database"
)

func newSetContactCommand(environment config.Environment) *cli.Command {
	return &cli.Command{
		Name:        "set-contact",
		Usage:       "change the e-mail address or phone number that a person signs in with",
		Description: "Needs DATABASE_URL, and SMS_WEBHOOK_URL for a new phone number.",
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "contact", Usage: "current e-mail address or phone number", Required: true},
			&cli.StringFlag{Name: "new-contact", Usage: "e-mail address, or phone number with its country code", Required: true},
		},
		Action: refuseExtraArguments(func(ctx context.Context, command *cli.Command) error {
			configuration, err := config.Load[config.Database](environment)
			if err != nil {
				return err
			}
			smsConfiguration, err := config.Load[config.SMS](environment)
			if err != nil {
				return err
			}
			pool, err := openDatabase(ctx, configuration.DatabaseURL, database.RequireCurrentSchema)
			if err != nil {
				return err
			}
			defer pool.Close()
			user, err := newUserService(pool).ChangeContact(
				ctx, command.String("contact"), command.String("new-contact"), smsConfiguration.WebhookURL != "")
			if err != nil {
				return err
			}
			return printResult(command, "%s now signs in with %s. Their devices stay signed in.\n", user.DisplayName, user.Contact)
		}),
	}
}
