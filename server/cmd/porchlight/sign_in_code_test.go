package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
)

func issueCode(t *testing.T, server *apptest.Server, contact string) string {
	t.Helper()
	output, err := runCommand(t, buildEnvironment(server), "sign-in-code", "--contact", contact)
	require.NoError(t, err)
	return apptest.SignInCodePattern.FindString(output)
}

func TestIssuedCodeEndsALockout(t *testing.T) {
	family := apptest.CreateFamily(t, apptest.UseSystemTime)
	login := family.Server.NewLogin("ben@example.org")
	for range 5 {
		login.Verify("wrong")
	}
	login.RequestCode().RequireError(http.StatusTooManyRequests, "sign_in_locked")

	code := issueCode(t, family.Server, " Ben@Example.org ")

	assert.Equal(t, family.Ben.UserID, login.SignInWithCode(code).UserID)
}

func TestIssuedCodeSurvivesTheRequestThatTheAppMakesFirst(t *testing.T) {
	family := apptest.CreateFamily(t, apptest.UseSystemTime)
	login := family.Server.NewInvitedLogin(family.Ana.CreateInvitation(nil))
	code := issueCode(t, family.Server, "ines@example.org")

	login.RequestCode().RequireStatus(http.StatusAccepted)

	assert.Empty(t, family.Server.DeliverMessages())
	login.Verify(code).RequireStatus(http.StatusOK)
}

func TestIssuedCodeSurvivesAQueuedDelivery(t *testing.T) {
	family := apptest.CreateFamily(t, apptest.UseSystemTime)
	login := family.Server.NewLogin("ben@example.org")
	login.RequestCode().RequireStatus(http.StatusAccepted)

	code := issueCode(t, family.Server, "ben@example.org")

	assert.Empty(t, family.Server.DeliverMessages())
	login.Verify(code).RequireStatus(http.StatusOK)
}

func TestIssuedCodeIsAudited(t *testing.T) {
	family := apptest.CreateFamily(t, apptest.UseSystemTime)

	issueCode(t, family.Server, "ben@example.org")

	assert.Contains(t, family.Server.ListAuditSummaries(), "sign_in_code_issued Ben")
}

func TestSignInCodeNamesTheCauseOfARefusal(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.SetUserStatus(family.Ben.UserID, api.UserStatusDeactivated)

	for contact, expected := range map[string]string{
		"ben@example.org": "user is deactivated", "eva@example.org": "no user has this contact", "ben": "must be an e-mail address",
	} {
		_, err := runCommand(t, buildEnvironment(family.Server), "sign-in-code", "--contact", contact)

		assert.ErrorContains(t, err, expected)
	}
}
