package auth_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/inboxtest"
	"porchlight/server/internal/mail"
)

// wrongCode has five digits, so it never equals a generated code.
const wrongCode = "00000"

func startWithMember(t *testing.T, options ...apptest.Option) (*apptest.Server, *apptest.Login) {
	t.Helper()
	server := apptest.StartServer(t, options...)
	return server, server.NewLogin(server.CreateMember("Ines").Contact)
}

func TestCorrectCodeCreatesASession(t *testing.T) {
	t.Parallel()
	_, login := startWithMember(t)

	client := login.SignIn()

	assert.Equal(t, "Ines", apptest.Decode[api.User](client.Get("/me"), http.StatusOK).DisplayName)
}

func TestCodeIsAcceptedWithASpace(t *testing.T) {
	t.Parallel()
	_, login := startWithMember(t)
	code := login.ReceiveCode()

	login.Verify(code[:3] + " " + code[3:]).RequireStatus(http.StatusOK)
}

func TestCodeWorksOnceAmongParallelRequests(t *testing.T) {
	t.Parallel()
	_, login := startWithMember(t)
	code := login.ReceiveCode()

	statuses := apptest.CountConcurrentStatuses(4, func(int) *apptest.Response { return login.Verify(code) })

	assert.Equal(t, map[int]int{200: 1, 422: 3}, statuses)
}

func TestCodeWorksJustBeforeTenMinutes(t *testing.T) {
	t.Parallel()
	server, login := startWithMember(t)
	code := login.ReceiveCode()

	server.Clock.Advance(10*time.Minute - time.Second)

	login.Verify(code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAtTenMinutes(t *testing.T) {
	t.Parallel()
	server, login := startWithMember(t)
	code := login.ReceiveCode()

	server.Clock.Advance(10 * time.Minute)

	login.Verify(code).RequireError(http.StatusUnprocessableEntity, "code_invalid")
}

func TestNewRequestInvalidatesThePreviousCode(t *testing.T) {
	t.Parallel()
	server, login := startWithMember(t)
	firstCode := login.ReceiveCode()
	server.Clock.Advance(time.Minute)

	login.RequestCode().RequireStatus(http.StatusAccepted)

	login.Verify(firstCode).RequireError(http.StatusUnprocessableEntity, "code_invalid")
}

func TestUnknownContactGetsTheResponsesOfAKnownOne(t *testing.T) {
	t.Parallel()
	server, known := startWithMember(t)
	recordResponses := func(login *apptest.Login) []string {
		responses := []*apptest.Response{login.RequestCode(), login.RequestCode()}
		for range 5 {
			responses = append(responses, login.Verify(wrongCode))
		}
		var lines []string
		for _, response := range append(responses, login.RequestCode()) {
			lines = append(lines, fmt.Sprint(response.Status, response.Header["Retry-After"], string(response.Body)))
		}
		return lines
	}

	assert.Equal(t, recordResponses(known), recordResponses(server.NewLogin("stranger@example.org")))
}

func TestOnlyAnActiveUserReceivesACodeWithoutAnInvitationCode(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	admin, deactivated := server.CreateAdmin("Ana"), server.CreateMember("Rui")
	admin.SetUserStatus(deactivated.UserID, "deactivated")
	invitation := admin.CreateInvitation(nil)

	for _, address := range []string{"stranger@example.org", deactivated.Contact, invitation.Contact, admin.Contact} {
		server.NewLogin(address).RequestCode().RequireStatus(http.StatusAccepted)
	}

	messages := server.DeliverMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, "ana@example.org", messages[0].Contact)
}

func TestMalformedContactIsNamedAsTheCause(t *testing.T) {
	t.Parallel()
	login := apptest.StartServer(t).NewLogin("ines at example")

	login.RequestCode().RequireError(http.StatusUnprocessableEntity, "contact_invalid")
}

func TestSignOutEndsTheSession(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).CreateMember("Ines")

	client.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestSessionDoesNotExpire(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.CreateMember("Ines")

	server.AdvanceClock(10 * 365 * 24 * time.Hour)

	client.Get("/me").RequireStatus(http.StatusOK)
}

// recoveringSender fails its first delivery.
type recoveringSender struct {
	inbox     inboxtest.Inbox
	hasFailed atomic.Bool
}

func (s *recoveringSender) SendMail(ctx context.Context, message mail.Message) error {
	if !s.hasFailed.Swap(true) {
		return errors.New("connection refused")
	}
	return s.inbox.SendMail(ctx, message)
}

func TestFailedDeliveryIsRetried(t *testing.T) {
	t.Parallel()
	sender := &recoveringSender{}
	server, login := startWithMember(t, func(dependencies *app.Dependencies) { dependencies.Mail = sender })

	login.RequestCode().RequireStatus(http.StatusAccepted)
	server.DeliverMessages()

	messages := sender.inbox.ListMessages("ines@example.org")
	require.Len(t, messages, 1)
	login.Verify(apptest.SignInCodePattern.FindString(messages[0].Body)).RequireStatus(http.StatusOK)
}

func TestExpiredRequestIsNotDelivered(t *testing.T) {
	t.Parallel()
	server, login := startWithMember(t)
	login.RequestCode().RequireStatus(http.StatusAccepted)

	server.Clock.Advance(10 * time.Minute)

	assert.Empty(t, server.DeliverMessages())
}

func TestLogsHoldNoContactCodeOrToken(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	login := server.NewInvitedLogin(server.CreateAdmin("Ana").CreateInvitation(nil))
	code := login.ReceiveCode()
	login.Verify(wrongCode)
	token := apptest.Decode[api.Session](login.Verify(code), http.StatusOK).Token

	logs := server.ReadLogs()

	assert.Contains(t, logs, "POST /auth/verify")
	assert.NotRegexp(t, `example\.org|(^|[^.\d])`+code+`|`+login.InvitationCode+`|`+token, logs)
}

func TestTablesHoldNoCodeOrToken(t *testing.T) {
	t.Parallel()
	server, login := startWithMember(t)
	token := login.SignIn().Token
	code := login.ReceiveCode()

	var rows string
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT concat(
		(SELECT json_agg(s) FROM sign_in_states s), (SELECT json_agg(d) FROM devices d),
		(SELECT json_agg(args) FROM river_job))`).Scan(&rows))

	assert.Contains(t, rows, "requestId")
	assert.NotRegexp(t, `[^.\w]`+code+`\W|`+token, rows)
}
