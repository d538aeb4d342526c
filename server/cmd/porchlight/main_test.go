package main

import (
	"bytes"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database"
	"porchlight/server/internal/database/databasetest"
)

func TestMain(m *testing.M) { databasetest.Run(m) }

// runCommand returns the standard output of `porchlight arguments`.
func runCommand(t *testing.T, environment config.Environment, arguments ...string) (string, error) {
	t.Helper()
	var output bytes.Buffer
	command := newRootCommand(environment)
	command.Writer, command.ErrWriter = &output, io.Discard
	err := command.Run(t.Context(), append([]string{"porchlight"}, arguments...))
	return output.String(), err
}

func buildEnvironment(server *apptest.Server) config.Environment {
	return config.Environment{
		"DATABASE_URL": server.Config.DatabaseURL, "MEDIA_DIRECTORY": server.Config.MediaDirectory, "PUBLIC_URL": server.Config.PublicURL,
	}
}

func TestHelpListsEveryCommand(t *testing.T) {
	t.Parallel()
	output, err := runCommand(t, nil, "--help")

	require.NoError(t, err)
	assert.Regexp(t, `(?s)serve .*migrate .*check .*invite .*sign-in-code .*set-contact .*backup .*restore .*version `, output)
}

func TestHelpOfEachCommandNamesItsVariables(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"serve", "migrate", "check", "invite", "sign-in-code", "set-contact", "backup", "restore"} {
		output, err := runCommand(t, nil, name, "--help")

		require.NoError(t, err)
		assert.Contains(t, output, "Needs DATABASE_URL")
	}
}

func TestServeRefusesAnArgument(t *testing.T) {
	t.Parallel()
	_, err := runCommand(t, nil, "serve", ":9000")

	assert.ErrorContains(t, err, `unexpected argument ":9000"`)
}

func TestVersionNeedsNoConfiguration(t *testing.T) {
	t.Parallel()
	output, err := runCommand(t, nil, "version")

	require.NoError(t, err)
	assert.Regexp(t, `^porchlight \d+\.\d+\.\d+ \(commit \w+, schema [1-9]\d*, go`, output)
}

func TestMigrateCreatesTheSchema(t *testing.T) {
	t.Parallel()
	output, err := runCommand(t, config.Environment{"DATABASE_URL": databasetest.NewEmptyURL(t)}, "migrate")

	require.NoError(t, err)
	assert.Regexp(t, `^The database has schema version [1-9]`, output)
}

func TestMigrateRefusesToRunBesideAServer(t *testing.T) {
	t.Parallel()
	pool := databasetest.NewPool(t)
	lock, err := database.AcquireInstanceLock(t.Context(), pool)
	require.NoError(t, err)
	defer lock.Release(t.Context())

	_, err = runCommand(t, config.Environment{"DATABASE_URL": pool.Config().ConnString()}, "migrate")

	assert.ErrorIs(t, err, database.ErrInstanceRunning)
}
