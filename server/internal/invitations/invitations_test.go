package invitations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"porchlight/server/api"
	"porchlight/server/internal/app"
	"porchlight/server/internal/app/apptest"
)

func startWithAdmin(t *testing.T, options ...apptest.Option) (*apptest.Server, *apptest.Client) {
	t.Helper()
	server := apptest.StartServer(t, options...)
	return server, server.CreateAdmin("Ana")
}

func listStatuses(admin *apptest.Client) []string {
	var statuses []string
	for _, invitation := range apptest.Decode[api.InvitationList](admin.Get("/admin/invitations"), 200).Invitations {
		statuses = append(statuses, string(invitation.Status))
	}
	return statuses
}

func formatPath(invitation api.Invitation) string {
	return "/admin/invitations/" + invitation.ID.String()
}

func postReissue(admin *apptest.Client, invitation api.Invitation) *apptest.Response {
	return admin.Post(formatPath(invitation)+"/reissue", apptest.Object{"expiresInDays": 3})
}

func TestInvitationHasACodeALinkAndAnExpiry(t *testing.T) {
	t.Parallel()
	_, admin := startWithAdmin(t)

	invitation := admin.CreateInvitation(nil)

	assert.Regexp(t, `^[A-Z2-9]{8}$`, invitation.Code)
	assert.Equal(t, "porchlight://join?server=https%3A%2F%2Fchat.example.org&code="+invitation.Code, invitation.InvitationURL)
	assert.Equal(t, "2027-03-08T12:00:00Z", invitation.ExpiresAt.Format(time.RFC3339))
}

func TestInvitedUserJoinsTheRequestedGroups(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	groupID := admin.CreateGroup("Family")

	invitation := admin.CreateInvitation(apptest.Object{"groupIds": []uuid.UUID{groupID, groupID}})

	assert.Equal(t, 2, server.NewInvitedLogin(invitation).SignIn().GetGroup(groupID).MemberCount)
}

func TestUnknownGroupCreatesNothing(t *testing.T) {
	t.Parallel()
	_, admin := startWithAdmin(t)

	admin.PostInvitation(apptest.Object{"groupIds": []uuid.UUID{uuid.New()}}).RequireError(404, "not_found")

	assert.Empty(t, listStatuses(admin))
}

func TestContactOfAnActiveUserCannotBeInvited(t *testing.T) {
	t.Parallel()
	_, admin := startWithAdmin(t)

	admin.PostInvitation(apptest.Object{"contact": "ANA@example.org"}).RequireError(409, "contact_in_use")
}

func TestInvitingAgainReplacesTheInvitationOfTheSameUser(t *testing.T) {
	t.Parallel()
	_, admin := startWithAdmin(t)
	first := admin.CreateInvitation(nil)

	second := admin.CreateInvitation(nil)

	assert.Equal(t, first.UserID, second.UserID)
	assert.Equal(t, []string{"pending", "revoked"}, listStatuses(admin))
}

func TestPhoneInvitationIsRefusedWithoutSMS(t *testing.T) {
	t.Parallel()
	_, admin := startWithAdmin(t, func(dependencies *app.Dependencies) { dependencies.SMS = nil })

	refusal := admin.PostInvitation(apptest.Object{"contact": "+39 06 5550 0123"}).RequireError(422, "sms_unavailable")

	assert.Contains(t, refusal.Message, "SMS_WEBHOOK_URL")
}

func TestInvitationIsListedAsExpiredFromItsExpiry(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	admin.CreateInvitation(apptest.Object{"expiresInDays": 1})

	server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, []string{"expired"}, listStatuses(admin))
}

func TestReissueInvalidatesThePreviousCode(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	first := admin.CreateInvitation(nil)

	second := apptest.Decode[api.Invitation](postReissue(admin, first), http.StatusCreated)

	server.NewInvitedLogin(first).CheckInvitation().RequireStatus(http.StatusNotFound)
	server.NewInvitedLogin(second).CheckInvitation().RequireStatus(http.StatusNoContent)
}

func TestRedeemedInvitationCannotBeReissued(t *testing.T) {
	t.Parallel()
	server, admin := startWithAdmin(t)
	invitation := admin.CreateInvitation(nil)
	server.NewInvitedLogin(invitation).SignIn()

	postReissue(admin, invitation).RequireError(http.StatusNotFound, "not_found")
}

func TestInvitationOfADeactivatedUserCannotBeReissued(t *testing.T) {
	t.Parallel()
	_, admin := startWithAdmin(t)
	invitation := admin.CreateInvitation(nil)
	admin.SetUserStatus(invitation.UserID, "deactivated")

	postReissue(admin, invitation).RequireError(http.StatusConflict, "contact_in_use")
}
