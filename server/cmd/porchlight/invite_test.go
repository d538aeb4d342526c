package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/config"
	"porchlight/server/internal/database/databasetest"
)

func runInvite(t *testing.T, databaseURL string, arguments ...string) (string, error) {
	t.Helper()
	environment := config.Environment{"DATABASE_URL": databaseURL, "PUBLIC_URL": "https://chat.example.org/"}
	return runCommand(t, environment, append([]string{"invite", "--name", "Ana"}, arguments...)...)
}

func TestInvitePrintsACodeAndALinkOnAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	output, err := runInvite(t, databasetest.NewEmptyURL(t), "--role", "admin", "--contact", "ana@example.org")

	require.NoError(t, err)
	assert.Regexp(t, `(?m)^Code: [A-Z2-9]{8}\nLink: porchlight://join\?server=https%3A%2F%2Fchat\.example\.org&code=`, output)
}

func TestInviteNamesTheCauseOfARefusal(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.NewPool(t).Config().ConnString()

	for expected, arguments := range map[string][]string{
		"role must be member or admin":   {"--contact", "ana@example.org", "--role", "owner"},
		"must be between 1 and 30":       {"--contact", "ana@example.org", "--expires-in-days", "31"},
		"quote a value":                  {"Silva", "--contact", "ana@example.org"},
		"SMS_WEBHOOK_URL is not set":     {"--contact", "+390655500123"},
		"must be an e-mail address or a": {"--contact", "ana"},
	} {
		_, err := runInvite(t, databaseURL, arguments...)

		assert.ErrorContains(t, err, expected)
	}
}
