package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database/databasetest"
)

func TestMain(m *testing.M) { databasetest.Run(m) }

func callDevRoute(t *testing.T, server *apptest.Server, method, path, body string) string {
	t.Helper()
	recorder := httptest.NewRecorder()
	request := httptest.NewRequestWithContext(t.Context(), method, path, strings.NewReader(body))
	addDevRoutes(server.App, server.Inbox, server.Clock).ServeHTTP(recorder, request)
	require.Equal(t, http.StatusOK, recorder.Code)
	return recorder.Body.String()
}

func TestAddressOutsideLoopbackIsRefused(t *testing.T) {
	t.Parallel()
	_, err := loadConfig(config.Environment{"DATABASE_URL": "postgres://", "MEDIA_DIRECTORY": "media", "LISTEN_ADDRESS": ":8080"})

	assert.ErrorContains(t, err, "must be a loopback address")
}

func TestInboxListsTheMessagesOfOneContact(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	require.NoError(t, server.Inbox.SendSMS(t.Context(), "+390655500123", "042917"))
	require.NoError(t, server.Inbox.SendSMS(t.Context(), "+442079460123", "111111"))

	body := callDevRoute(t, server, http.MethodGet, "/dev/inbox?contact=%2B39+06+5550+0123", "")

	assert.JSONEq(t, `{"messages":[{"contact":"+390655500123","body":"042917"}]}`, body)
}

func TestClockAdvances(t *testing.T) {
	t.Parallel()
	body := callDevRoute(t, apptest.StartServer(t), http.MethodPost, "/dev/clock", `{"advanceSeconds":90}`)

	assert.JSONEq(t, `{"now":"2027-03-01T12:01:30Z"}`, body)
}

func TestOnlyLoopbackOriginsMayReadTheAPI(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for name, testCase := range map[string]struct{ path, origin, expected string }{
		"preview":      {"/healthz", "http://127.0.0.1:8082", "http://127.0.0.1:8082"},
		"other origin": {"/healthz", "https://example.org", ""},
		"inbox":        {"/dev/inbox", "http://127.0.0.1:8082", ""},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			recorder := httptest.NewRecorder()
			request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, testCase.path, nil)
			request.Header.Set("Origin", testCase.origin)

			addDevRoutes(server.App, server.Inbox, server.Clock).ServeHTTP(recorder, request)

			assert.Equal(t, testCase.expected, recorder.Header().Get("Access-Control-Allow-Origin"))
		})
	}
}
