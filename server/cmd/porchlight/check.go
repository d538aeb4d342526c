package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"strings"
	"time"

	"github.com/urfave/cli/v3"

	"porchlight/server/internal/config"
	"porchlight/server/internal/database"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/media"
	"porchlight/server/internal/media/filestore"
	"porchlight/server/internal/store"
)

func newCheckCommand(environment config.Environment) *cli.Command {
	return &cli.Command{
		Name:        "check",
		Usage:       "test the configuration, the database, the media directory and mail delivery",
		Description: serverVariables,
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "mail-to", Usage: "recipient of the test mail", DefaultText: "SMTP_FROM"},
		},
		Action: refuseExtraArguments(func(ctx context.Context, command *cli.Command) error {
			checks := &checker{environment: environment, recipient: command.String("mail-to")}
			var failedNames []string
			for _, check := range []struct {
				name string
				run  func(context.Context) (string, error)
			}{
				{"configuration", checks.checkConfiguration},
				{"database", checks.checkDatabase},
				{"media directory", checks.checkMediaDirectory},
				{"mail", checks.checkMail},
			} {
				status := "ok"
				summary, err := check.run(ctx)
				if err != nil {
					status, summary, failedNames = "FAILED", err.Error(), append(failedNames, check.name)
				}
				if err := printResult(command, "%-6s %s: %s\n", status, check.name, summary); err != nil {
					return err
				}
			}
			if len(failedNames) > 0 {
				return fmt.Errorf("failed checks: %s", strings.Join(failedNames, ", "))
			}
			return nil
		}),
	}
}

// checker loads the variables of each check separately, so that one fault hides no other.
type checker struct {
	environment config.Environment
	recipient   string
	// expectedFileNames is set by checkDatabase.
	expectedFileNames []string
}

func (c *checker) checkConfiguration(context.Context) (string, error) {
	configuration, err := config.Load[config.Production](c.environment)
	return "PUBLIC_URL is " + configuration.Server.PublicURL, err
}

func (c *checker) checkDatabase(ctx context.Context) (string, error) {
	configuration, err := config.Load[config.Database](c.environment)
	if err != nil {
		return "", err
	}
	pool, err := database.Open(ctx, configuration.DatabaseURL)
	if err != nil {
		return "", err
	}
	defer pool.Close()
	databaseVersion, binaryVersion, err := database.ReadSchemaVersions(ctx, pool)
	if err != nil {
		return "", err
	}
	if databaseVersion < binaryVersion {
		return fmt.Sprintf("schema version %d, which `serve` migrates to %d", databaseVersion, binaryVersion),
			database.RequireCreatePrivilege(ctx, pool)
	}
	c.expectedFileNames, err = media.ListBackupFileNames(ctx, store.New(pool), time.Now())
	return fmt.Sprintf("schema version %d", databaseVersion), err
}

func (c *checker) checkMediaDirectory(context.Context) (string, error) {
	configuration, err := config.Load[config.Storage](c.environment)
	if err != nil {
		return "", err
	}
	files, err := filestore.Open(configuration.MediaDirectory, slog.Default())
	if err != nil {
		return "", err
	}
	probe, err := os.CreateTemp(configuration.MediaDirectory, "check-")
	if err != nil {
		return "", fmt.Errorf("create a file in MEDIA_DIRECTORY: %w", err)
	}
	_, err = probe.Write(make([]byte, 1<<20))
	if err := errors.Join(err, probe.Sync(), probe.Close(), os.Remove(probe.Name())); err != nil {
		return "", fmt.Errorf("write 1 MiB to MEDIA_DIRECTORY: %w", err)
	}
	var failures []error
	for _, name := range c.expectedFileNames {
		if _, err := files.GetFileSize(name); err != nil {
			failures = append(failures, err)
		}
	}
	if len(failures) > 0 {
		return "", fmt.Errorf("%d of %d files are missing from MEDIA_DIRECTORY; the first: %w",
			len(failures), len(c.expectedFileNames), failures[0])
	}
	return fmt.Sprintf("writable, with all %d files of sent media", len(c.expectedFileNames)), nil
}

func (c *checker) checkMail(ctx context.Context) (string, error) {
	configuration, err := config.Load[config.SMTP](c.environment)
	if err != nil {
		return "", err
	}
	recipient := cmp.Or(c.recipient, configuration.From)
	return configuration.Host + " accepted a test mail for " + recipient, mail.SMTPSender{Config: configuration}.SendMail(ctx, mail.Message{
		To: recipient, Subject: "Porchlight test", Body: "Your Porchlight server can send mail.\n",
	})
}
