package invitations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
)

func TestRedemptionActivatesTheUserWithTheInvitedRole(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	invitation := admin.CreateInvitation(apptest.Object{"role": "admin"})

	newAdmin := server.NewInvitedLogin(invitation).SignIn()

	assert.Equal(t, []string{"redeemed"}, listStatuses(newAdmin))
}

func TestEveryInvalidInvitationGetsTheSameResponse(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	inviteContact := func(address string, days int) api.Invitation {
		return admin.CreateInvitation(apptest.Object{"contact": address, "expiresInDays": days})
	}
	pending, expired := inviteContact("pending@example.org", 7), inviteContact("expired@example.org", 1)
	revoked, redeemed := inviteContact("revoked@example.org", 7), inviteContact("redeemed@example.org", 7)
	admin.Delete(formatPath(revoked)).RequireStatus(http.StatusNoContent)
	server.NewInvitedLogin(redeemed).SignIn()
	server.Clock.Advance(24 * time.Hour)

	for _, invalid := range []api.Invitation{
		expired, revoked, redeemed,
		{Contact: "other@example.org", Code: pending.Code},
		{Contact: "not a contact", Code: pending.Code},
		{Contact: pending.Contact, Code: "99999999"},
	} {
		response := server.NewInvitedLogin(invalid).CheckInvitation().RequireStatus(http.StatusNotFound)

		assert.JSONEq(t, `{"code":"invitation_invalid","message":"no pending invitation matches code and contact"}`,
			string(response.Body), invalid.Contact)
	}
}

func TestMismatchedContactReceivesNoCode(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	login := server.NewInvitedLogin(admin.CreateInvitation(nil))
	login.Contact = "other@example.org"

	login.RequestCode().RequireError(http.StatusNotFound, "invitation_invalid")

	assert.Empty(t, server.DeliverMessages())
}

func TestEmailIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	invitation := admin.CreateInvitation(apptest.Object{"contact": "Ines.Prado@Example.org"})
	login := server.NewInvitedLogin(invitation)
	login.Contact = " ines.prado@example.org "

	assert.Equal(t, invitation.UserID, login.SignIn().UserID)
}

func TestPhoneNumberReceivesItsCodeBySMS(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	login := server.NewInvitedLogin(admin.CreateInvitation(apptest.Object{"contact": "+44 (0)20 7946 0123"}))

	login.SignIn()

	assert.Len(t, server.Inbox.ListMessages("+442079460123"), 1)
}

func TestCodeIgnoresCaseSeparatorsAndLookalikeDigits(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	login := server.NewInvitedLogin(admin.CreateInvitation(nil))
	_, err := server.Pool.Exec(t.Context(), "UPDATE invitations SET code = 'KOIM4XPD'")
	require.NoError(t, err)

	login.InvitationCode = " k01m - 4xpd\n"

	login.CheckInvitation().RequireStatus(http.StatusNoContent)
}

func TestVerifyRechecksTheInvitation(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	invitation := admin.CreateInvitation(nil)
	login := server.NewInvitedLogin(invitation)
	code := login.ReceiveCode()

	admin.Delete(formatPath(invitation)).RequireStatus(http.StatusNoContent)

	login.Verify(code).RequireError(http.StatusNotFound, "invitation_invalid")
}

func TestInvitedUserCannotVerifyWithoutTheInvitationCode(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	invitation := admin.CreateInvitation(nil)
	code := server.NewInvitedLogin(invitation).ReceiveCode()

	server.NewLogin(invitation.Contact).Verify(code).RequireError(http.StatusUnprocessableEntity, "code_invalid")
}

func TestInvitationRedeemsOnceAmongParallelRequests(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	login := server.NewInvitedLogin(admin.CreateInvitation(nil))
	code := login.ReceiveCode()

	statuses := apptest.CountConcurrentStatuses(4, func(int) *apptest.Response { return login.Verify(code) })

	assert.Equal(t, map[int]int{200: 1, 404: 3}, statuses)
}

func TestInvitedPersonWhoFirstTriedSignInNeedNotWait(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	invitation := admin.CreateInvitation(nil)
	server.NewLogin(invitation.Contact).RequestCode().RequireStatus(http.StatusAccepted)

	server.NewInvitedLogin(invitation).RequestCode().RequireStatus(http.StatusAccepted)
}
