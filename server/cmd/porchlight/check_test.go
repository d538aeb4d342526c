package main

import (
	"maps"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database/databasetest"
	"porchlight/server/internal/mail/mailtest"
	"porchlight/server/internal/media/mediatest"
)

// startCheckedServer returns a working configuration of a server with one sent photo.
func startCheckedServer(t *testing.T) (config.Environment, *mailtest.Server) {
	t.Helper()
	family, mailServer := apptest.CreateFamily(t), mailtest.StartServer(t)
	family.Ana.SendMedia(family.Ana.UploadMedia(family.GroupID, mediatest.NewJPEG(t, 16, 16)), nil)
	environment := buildEnvironment(family.Server)
	maps.Copy(environment, mailServer.BuildEnvironment())
	return environment, mailServer
}

func TestCheckDeliversATestMail(t *testing.T) {
	environment, mailServer := startCheckedServer(t)

	output, err := runCommand(t, environment, "check", "--mail-to", "ana@example.org")

	require.NoError(t, err, output)
	assert.Equal(t, "ana@example.org", (<-mailServer.Messages).Recipient)
}

func TestCheckNamesEachFault(t *testing.T) {
	environment, _ := startCheckedServer(t)
	regularFile := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(regularFile, nil, 0o600))

	for _, fault := range []struct{ variable, value, expected string }{
		{"PUBLIC_URL", "chat.example.org", "FAILED configuration: .*PUBLIC_URL"},
		{"DATABASE_URL", environment["DATABASE_URL"] + "_absent", "(?s)FAILED database: .*does not exist"},
		{"MEDIA_DIRECTORY", regularFile, "FAILED media directory: .*not a directory"},
		{"MEDIA_DIRECTORY", t.TempDir(), "FAILED media directory: 2 of 2 files are missing"},
		{"SMTP_PASSWORD", "wrong", "FAILED mail: .*SMTP AUTH failed"},
	} {
		faultyEnvironment := maps.Clone(environment)
		faultyEnvironment[fault.variable] = fault.value

		output, err := runCommand(t, faultyEnvironment, "check")

		require.Error(t, err)
		assert.Regexp(t, fault.expected, output)
	}
}

func TestRestoreAcceptsATargetThatCheckHasTested(t *testing.T) {
	environment, _ := startCheckedServer(t)
	environment[passphraseVariable] = "correct horse battery staple"
	path := filepath.Join(t.TempDir(), "family.zip.age")
	_, err := runCommand(t, environment, "backup", path)
	require.NoError(t, err)
	environment["DATABASE_URL"], environment["MEDIA_DIRECTORY"] = databasetest.NewEmptyURL(t), t.TempDir()
	_, err = runCommand(t, environment, "check")
	require.NoError(t, err)

	output, err := runCommand(t, environment, "restore", path)

	require.NoError(t, err)
	assert.Contains(t, output, "with 2 media files")
}
