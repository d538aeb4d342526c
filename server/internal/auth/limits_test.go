package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
)

func enterWrongCodes(login *apptest.Login, count int) *apptest.Response {
	for range count - 1 {
		login.Verify(wrongCode)
	}
	return login.Verify(wrongCode)
}

func requestUnusedCodes(server *apptest.Server, login *apptest.Login, count int) {
	for range count {
		login.RequestCode().RequireStatus(http.StatusAccepted)
		server.Clock.Advance(time.Minute)
	}
}

func TestWrongCodeReportsTheRemainingAttempts(t *testing.T) {
	t.Parallel()
	_, login := startWithMember(t)
	login.ReceiveCode()

	refusal := enterWrongCodes(login, 4).RequireError(http.StatusUnprocessableEntity, "code_invalid")

	assert.Equal(t, new(1), refusal.AttemptsRemaining)
}

func TestFifthWrongCodeLocksForFifteenMinutes(t *testing.T) {
	t.Parallel()
	_, login := startWithMember(t)

	response := enterWrongCodes(login, 5)

	response.RequireError(http.StatusTooManyRequests, "sign_in_locked")
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestLockoutRefusesTheCorrectCode(t *testing.T) {
	t.Parallel()
	_, login := startWithMember(t)
	code := login.ReceiveCode()

	enterWrongCodes(login, 5)

	login.Verify(code).RequireError(http.StatusTooManyRequests, "sign_in_locked")
}

func TestLockoutRefusesANewCodeUntilItsLastSecond(t *testing.T) {
	t.Parallel()
	server, login := startWithMember(t)
	enterWrongCodes(login, 5)

	server.AdvanceClock(15*time.Minute - time.Second)

	login.RequestCode().RequireError(http.StatusTooManyRequests, "sign_in_locked")
}

func TestLockoutEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server, login := startWithMember(t)
	enterWrongCodes(login, 5)

	server.Clock.Advance(15 * time.Minute)

	login.Verify(login.ReceiveCode()).RequireStatus(http.StatusOK)
}

func TestParallelGuessesCannotExceedFive(t *testing.T) {
	t.Parallel()
	_, login := startWithMember(t)

	statuses := apptest.CountConcurrentStatuses(20, func(int) *apptest.Response { return login.Verify(wrongCode) })

	assert.Equal(t, map[int]int{422: 4, 429: 16}, statuses)
}

func TestResendWithinSixtySecondsIsRefused(t *testing.T) {
	t.Parallel()
	server, login := startWithMember(t)
	login.RequestCode()
	server.Clock.Advance(59 * time.Second)

	response := login.RequestCode()

	response.RequireError(http.StatusTooManyRequests, "code_resend_too_soon")
	assert.Equal(t, "1", response.Header.Get("Retry-After"))
}

func TestResendKeepsTheFailureCount(t *testing.T) {
	t.Parallel()
	server, login := startWithMember(t)
	requestUnusedCodes(server, login, 1)
	enterWrongCodes(login, 4)

	requestUnusedCodes(server, login, 1)

	login.Verify(wrongCode).RequireError(http.StatusTooManyRequests, "sign_in_locked")
}

func TestSignInResetsTheFailureCount(t *testing.T) {
	t.Parallel()
	_, login := startWithMember(t)
	enterWrongCodes(login, 4)

	login.SignIn()

	assert.Equal(t, new(4), login.Verify(wrongCode).RequireError(422, "code_invalid").AttemptsRemaining)
}

func TestEleventhUnusedCodeInADayIsRefused(t *testing.T) {
	t.Parallel()
	server, login := startWithMember(t)

	requestUnusedCodes(server, login, 10)

	login.RequestCode().RequireError(http.StatusTooManyRequests, "code_limit_reached")
}

func TestUnusedCodeStopsCountingAfterADay(t *testing.T) {
	t.Parallel()
	server, login := startWithMember(t)
	requestUnusedCodes(server, login, 10)

	server.Clock.Advance(23*time.Hour + 50*time.Minute)

	login.RequestCode().RequireStatus(http.StatusAccepted)
}

func TestUsedCodesCountTowardsNoLimit(t *testing.T) {
	t.Parallel()
	server, login := startWithMember(t)
	requestUnusedCodes(server, login, 9)

	login.SignIn()

	login.RequestCode().RequireStatus(http.StatusAccepted)
}

func TestIdleContactsAreDeletedAfterADay(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.NewLogin("stranger@example.org").RequestCode()

	server.AdvanceClock(24 * time.Hour)

	var rowCount int
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT count(*) FROM sign_in_states").Scan(&rowCount))
	assert.Zero(t, rowCount)
}
