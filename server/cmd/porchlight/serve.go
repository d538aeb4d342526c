package main

import (
	"context"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/urfave/cli/v3"

	"porchlight/server/internal/app"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/config"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/sms"
)

// defaultGCPercent is half of Go's default. The heap is small, so the extra collections are cheap.
const defaultGCPercent = 50

const serverVariables = `Needs DATABASE_URL, PUBLIC_URL, MEDIA_DIRECTORY, SMTP_HOST and SMTP_FROM.
Optional: LISTEN_ADDRESS, SMTP_PORT, SMTP_SECURITY (starttls, tls or none), SMTP_USERNAME, SMTP_PASSWORD,
SMS_WEBHOOK_URL, TRUSTED_PROXIES, AUTH_REQUESTS_PER_MINUTE and MESSAGES_PER_MINUTE.`

func newServeCommand(environment config.Environment) *cli.Command {
	return &cli.Command{
		Name:        "serve",
		Usage:       "migrate the database and serve the API until SIGINT or SIGTERM",
		Description: serverVariables,
		Action: refuseExtraArguments(func(ctx context.Context, command *cli.Command) error {
			configuration, err := config.Load[config.Production](environment)
			if err != nil {
				return err
			}
			if environment["GOGC"] == "" {
				debug.SetGCPercent(defaultGCPercent)
			}
			dependencies := app.Dependencies{
				Config: configuration.Server,
				Clock:  clock.System{},
				Logger: slog.New(slog.NewJSONHandler(command.Root().ErrWriter, nil)),
				Mail:   mail.SMTPSender{Config: configuration.SMTP},
			}
			if configuration.SMS.WebhookURL != "" {
				dependencies.SMS = sms.WebhookSender{URL: configuration.SMS.WebhookURL}
			}
			return app.Serve(ctx, dependencies, func(server *app.App) http.Handler { return server.Handler })
		}),
	}
}
