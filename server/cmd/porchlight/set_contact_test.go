package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
)

func setBensContact(t *testing.T, family apptest.Family, newContact string) error {
	t.Helper()
	_, err := runCommand(t, buildEnvironment(family.Server), "set-contact", "--contact", "ben@example.org", "--new-contact", newContact)
	return err
}

func TestNewContactSignsInAsTheSameUser(t *testing.T) {
	family := apptest.CreateFamily(t)

	require.NoError(t, setBensContact(t, family, " Ben.Silva@Example.org"))

	assert.Equal(t, family.Ben.UserID, family.Server.NewLogin("ben.silva@example.org").SignIn().UserID)
}

func TestSessionContinuesAfterAContactChange(t *testing.T) {
	family := apptest.CreateFamily(t)

	require.NoError(t, setBensContact(t, family, "ben.silva@example.org"))

	assert.Equal(t, "ben.silva@example.org", apptest.Decode[api.User](family.Ben.Get("/me"), http.StatusOK).Contact)
}

func TestPreviousContactReceivesNoQueuedCode(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Server.NewLogin("ben@example.org").RequestCode().RequireStatus(http.StatusAccepted)

	require.NoError(t, setBensContact(t, family, "ben.silva@example.org"))

	assert.Empty(t, family.Server.DeliverMessages())
}

func TestContactChangeIsAudited(t *testing.T) {
	family := apptest.CreateFamily(t)

	require.NoError(t, setBensContact(t, family, "ben.silva@example.org"))

	assert.Contains(t, family.Server.ListAuditSummaries(), "contact_changed Ben")
}

func TestSetContactNamesTheCauseOfARefusal(t *testing.T) {
	family := apptest.CreateFamily(t)

	for newContact, expected := range map[string]string{
		"cleo@example.org": "already belongs to a user", "+390655500123": "SMS_WEBHOOK_URL is not set", "ben": "must be an e-mail address",
	} {
		assert.ErrorContains(t, setBensContact(t, family, newContact), expected)
	}
}
