package main

import (
	"context"
	"time"

	"github.com/urfave/cli/v3"

	"porchlight/server/api"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database"
	"porchlight/server/internal/invitations"
)

const defaultExpiryDays = 7

func newInviteCommand(environment config.Environment) *cli.Command {
	return &cli.Command{
		Name:        "invite",
		Usage:       "create an invitation, such as the first administrator's, and print its code and link",
		Description: "Needs DATABASE_URL and PUBLIC_URL, and SMS_WEBHOOK_URL for a phone number.",
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "name", Usage: "display name", Required: true},
			&cli.StringFlag{Name: "contact", Usage: "e-mail address, or phone number with its country code", Required: true},
			&cli.StringFlag{Name: "role", Usage: "member or admin", Value: string(api.RoleMember)},
			&cli.IntFlag{Name: "expires-in-days", Usage: "1 to 30", Value: defaultExpiryDays},
		},
		Action: refuseExtraArguments(func(ctx context.Context, command *cli.Command) error {
			invitation, err := createInvitation(ctx, environment, api.NewInvitation{
				DisplayName:   command.String("name"),
				Contact:       command.String("contact"),
				Role:          api.Role(command.String("role")),
				ExpiresInDays: command.Int("expires-in-days"),
			})
			if err != nil {
				return err
			}
			return printResult(command, "Invited %s (%s) as %s.\nCode: %s\nLink: %s\nExpires: %s\n",
				invitation.DisplayName, invitation.Contact, invitation.Role,
				invitation.Code, invitation.InvitationURL, invitation.ExpiresAt.Format(time.RFC3339))
		}),
	}
}

func createInvitation(ctx context.Context, environment config.Environment, request api.NewInvitation) (api.Invitation, error) {
	configuration, err := config.Load[config.Public](environment)
	if err != nil {
		return api.Invitation{}, err
	}
	smsConfiguration, err := config.Load[config.SMS](environment)
	if err != nil {
		return api.Invitation{}, err
	}
	pool, err := openDatabase(ctx, configuration.DatabaseURL, database.Migrate)
	if err != nil {
		return api.Invitation{}, err
	}
	defer pool.Close()
	userService := newUserService(pool)
	service := invitations.Service{
		Pool:       pool,
		Clock:      clock.System{},
		Hub:        userService.Hub,
		Users:      userService,
		PublicURL:  configuration.PublicURL,
		CanSendSMS: smsConfiguration.WebhookURL != "",
	}
	return service.Create(ctx, nil, request)
}
