package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/auth"
	"porchlight/server/internal/users"
)

func TestContactWithIssuedCodeGetsTheResponsesOfAnUnknownOne(t *testing.T) {
	server := apptest.CreateFamily(t).Server
	service := auth.Service{Clock: server.Clock, Users: &users.Service{Pool: server.Pool}}
	_, err := service.IssueCode(t.Context(), "ben@example.org")
	require.NoError(t, err)
	statusesByContact := map[string][]int{}

	// The issued code expires between the last two requests.
	for _, delay := range []time.Duration{0, 0, 9*time.Minute + 45*time.Second, 45 * time.Second} {
		server.Clock.Advance(delay)
		for _, contact := range []string{"ben@example.org", "unknown@example.org"} {
			statusesByContact[contact] = append(statusesByContact[contact], server.NewLogin(contact).RequestCode().Status)
		}
	}

	assert.Equal(t, map[string][]int{
		"ben@example.org":     {202, 429, 202, 429},
		"unknown@example.org": {202, 429, 202, 429},
	}, statusesByContact)
}
