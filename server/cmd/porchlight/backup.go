package main

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"filippo.io/age"
	"github.com/urfave/cli/v3"

	"porchlight/server/internal/backup"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/config"
)

const passphraseVariable = "BACKUP_PASSPHRASE"

func newBackupCommand(environment config.Environment) *cli.Command {
	return &cli.Command{
		Name:        "backup",
		Usage:       "write an age-encrypted archive of the database and media, also while serving",
		Description: "Needs DATABASE_URL, MEDIA_DIRECTORY, pg_dump, and BACKUP_PASSPHRASE or --recipient.",
		Arguments:   []cli.Argument{&cli.StringArgs{Name: "file", UsageText: "FILE", Min: 1, Max: 1}},
		Flags: []cli.Flag{
			&cli.StringSliceFlag{Name: "recipient", Usage: "post-quantum public `KEY` (age1pq1…) from age-keygen -pq, to encrypt to"},
		},
		Action: refuseExtraArguments(func(ctx context.Context, command *cli.Command) error {
			recipients, err := loadRecipients(environment, command.StringSlice("recipient"))
			if err != nil {
				return err
			}
			archiver, err := newArchiver(environment, command)
			if err != nil {
				return err
			}
			path := command.StringArgs("file")[0]
			manifest, err := archiver.Create(ctx, path, recipients...)
			if err != nil {
				return err
			}
			if err := printResult(command, "Wrote %s with the database and %d media files.\n", path, len(manifest.FileNames)); err != nil {
				return err
			}
			if missingNames := manifest.MissingFileNames; len(missingNames) > 0 {
				return fmt.Errorf("the archive lacks %d files that are missing from MEDIA_DIRECTORY, such as %s",
					len(missingNames), missingNames[0])
			}
			return nil
		}),
	}
}

func newArchiver(environment config.Environment, command *cli.Command) (*backup.Archiver, error) {
	configuration, err := config.Load[config.Storage](environment)
	return &backup.Archiver{Config: configuration, Clock: clock.System{}, Progress: command.Root().ErrWriter}, err
}

func loadRecipients(environment config.Environment, publicKeys []string) ([]age.Recipient, error) {
	if len(publicKeys) > 0 {
		recipients, err := age.ParsePostQuantumRecipients(strings.NewReader(strings.Join(publicKeys, "\n")))
		if err != nil {
			return nil, fmt.Errorf("--recipient must be a post-quantum key (age1pq1…), because age deprecates other age1… keys; "+
				"create one with `age-keygen -pq` of age 1.3 or newer, or set %s instead: %w", passphraseVariable, err)
		}
		return recipients, nil
	}
	if environment[passphraseVariable] == "" {
		return nil, errors.New("set " + passphraseVariable + " or pass --recipient")
	}
	recipient, err := age.NewScryptRecipient(environment[passphraseVariable])
	return []age.Recipient{recipient}, err
}
