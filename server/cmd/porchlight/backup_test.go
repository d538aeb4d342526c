package main

import (
	"os"
	"path/filepath"
	"testing"

	"filippo.io/age"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database/databasetest"
)

func TestBackupToARecipientRestoresWithItsIdentityFile(t *testing.T) {
	family := apptest.CreateFamily(t)
	identity, err := age.GenerateHybridIdentity()
	require.NoError(t, err)
	path, identityPath := filepath.Join(t.TempDir(), "family backup.age"), filepath.Join(t.TempDir(), "key.txt")
	require.NoError(t, os.WriteFile(identityPath, []byte("# created by age-keygen\r\n"+identity.String()+"\r\n"), 0o600))
	_, err = runCommand(t, buildEnvironment(family.Server), "backup", path, "--recipient", identity.Recipient().String())
	require.NoError(t, err)
	target := config.Environment{"DATABASE_URL": databasetest.NewEmptyURL(t), "MEDIA_DIRECTORY": t.TempDir()}

	output, err := runCommand(t, target, "restore", "--identity", identityPath, path)

	require.NoError(t, err)
	assert.Contains(t, output, "Everyone must sign in again")
}

func TestBackupIsNeverWrittenWithoutAKey(t *testing.T) {
	t.Parallel()
	_, err := runCommand(t, nil, "backup", filepath.Join(t.TempDir(), "family.zip.age"))

	assert.EqualError(t, err, "set BACKUP_PASSPHRASE or pass --recipient")
}

func TestBackupToAClassicKeyNamesBothAlternatives(t *testing.T) {
	t.Parallel()
	const classicKey = "age1ql3z7hjy54pw3hyww5ayyfg7zqgvc7w3j2elw8zmrj2kg5sfn9aqmcac8p"

	_, err := runCommand(t, nil, "backup", filepath.Join(t.TempDir(), "family.zip.age"), "--recipient", classicKey)

	assert.ErrorContains(t, err, "`age-keygen -pq` of age 1.3 or newer, or set BACKUP_PASSPHRASE instead")
}
