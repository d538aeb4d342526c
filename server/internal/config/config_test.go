package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/config"
)

func buildEnvironment() config.Environment {
	return config.Environment{
		"DATABASE_URL":    "postgres:///porchlight",
		"PUBLIC_URL":      "https://chat.example.org",
		"MEDIA_DIRECTORY": "/var/lib/porchlight",
		"SMTP_HOST":       "smtp.example.org",
		"SMTP_FROM":       "Porchlight <chat@example.org>",
	}
}

func TestDefaultsApply(t *testing.T) {
	t.Parallel()
	configuration, err := config.Load[config.Production](buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", configuration.Server.ListenAddress)
	assert.Equal(t, 120, configuration.Server.AuthRequestsPerMinute)
	assert.Equal(t, 600, configuration.Server.MessagesPerMinute)
	assert.Equal(t, "starttls", configuration.SMTP.Security)
}

func TestInvalidVariableIsNamed(t *testing.T) {
	t.Parallel()
	for name, value := range map[string]string{
		"DATABASE_URL": "", "PUBLIC_URL": "chat.example.org", "LISTEN_ADDRESS": "8080", "TRUSTED_PROXIES": "caddy",
		"AUTH_REQUESTS_PER_MINUTE": "0", "MESSAGES_PER_MINUTE": "many", "SMTP_PORT": "70000", "SMTP_SECURITY": "ssl",
		"SMTP_USERNAME": "chat", "SMTP_FROM": "Porchlight", "SMS_WEBHOOK_URL": "ftp://example.org",
	} {
		environment := buildEnvironment()
		environment[name] = value

		_, err := config.Load[config.Production](environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestEachMissingVariableIsNamed(t *testing.T) {
	t.Parallel()
	_, err := config.Load[config.Storage](config.Environment{})

	assert.EqualError(t, err, "invalid configuration: DATABASE_URL is not set; MEDIA_DIRECTORY is not set")
}

func TestTrustedProxiesMayContainSpaces(t *testing.T) {
	t.Parallel()
	ranges, err := config.Server{TrustedProxies: []string{"127.0.0.1", " 10.0.0.0/8 ", ""}}.ParseTrustedProxies()

	require.NoError(t, err)
	assert.Len(t, ranges, 2)
}
