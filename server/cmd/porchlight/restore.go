package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"filippo.io/age"
	"github.com/urfave/cli/v3"

	"porchlight/server/internal/config"
)

func newRestoreCommand(environment config.Environment) *cli.Command {
	return &cli.Command{
		Name:        "restore",
		Usage:       "restore an archive into an empty database and media directory, and end every session",
		Description: "Needs DATABASE_URL, MEDIA_DIRECTORY, pg_restore, and BACKUP_PASSPHRASE or --identity.",
		Arguments:   []cli.Argument{&cli.StringArgs{Name: "file", UsageText: "FILE", Min: 1, Max: 1}},
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "identity", Usage: "private key `FILE` from age-keygen, to decrypt with"},
		},
		Action: refuseExtraArguments(func(ctx context.Context, command *cli.Command) error {
			identities, err := loadIdentities(environment, command.String("identity"))
			if err != nil {
				return err
			}
			archiver, err := newArchiver(environment, command)
			if err != nil {
				return err
			}
			manifest, err := archiver.Restore(ctx, command.StringArgs("file")[0], identities...)
			if err != nil {
				return err
			}
			return printResult(command, "Restored the backup of %s with %d media files.\n"+
				"Everyone must sign in again, and pending invitations must be reissued.\n",
				manifest.CreatedAt.Format(time.RFC3339), len(manifest.FileNames))
		}),
	}
}

func loadIdentities(environment config.Environment, identityPath string) ([]age.Identity, error) {
	if identityPath != "" {
		content, err := os.ReadFile(identityPath)
		if err != nil {
			return nil, fmt.Errorf("read --identity: %w", err)
		}
		identities, err := age.ParseIdentities(bytes.NewReader(content))
		if err != nil {
			return nil, fmt.Errorf("--identity must be a file from age-keygen: %w", err)
		}
		return identities, nil
	}
	if environment[passphraseVariable] == "" {
		return nil, errors.New("set " + passphraseVariable + " or pass --identity")
	}
	identity, err := age.NewScryptIdentity(environment[passphraseVariable])
	return []age.Identity{identity}, err
}
