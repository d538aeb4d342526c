package users_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
)

func startWithUsers(t *testing.T) (server *apptest.Server, admin, member *apptest.Client) {
	t.Helper()
	server = apptest.StartServer(t)
	return server, server.CreateAdmin("Ana"), server.CreateMember("Rui")
}

func TestDisplayNameIsCleaned(t *testing.T) {
	t.Parallel()
	_, _, member := startWithUsers(t)

	response := member.Patch("/me", apptest.Object{"displayName": "  Ine\u0302s \n Prado "})

	assert.Equal(t, "Inês Prado", apptest.Decode[api.User](response, http.StatusOK).DisplayName)
}

func TestBlankDisplayNameIsRefused(t *testing.T) {
	t.Parallel()
	_, _, member := startWithUsers(t)

	member.Patch("/me", apptest.Object{"displayName": " \u200b\x00"}).RequireError(400, "invalid_request")
}

func TestNewNameReachesOtherUsers(t *testing.T) {
	t.Parallel()
	server, _, member := startWithUsers(t)
	socket := server.CreateMember("Tia").OpenSocket()

	member.Patch("/me", apptest.Object{"displayName": "Rui Costa"})

	assert.Equal(t, member.UserID, apptest.ReadData[api.UserReference](socket, "user.changed").UserID)
}

func TestRemindersNeedAnEmailAddress(t *testing.T) {
	t.Parallel()
	server, admin, _ := startWithUsers(t)
	phoneUser := server.NewInvitedLogin(admin.CreateInvitation(apptest.Object{"contact": "+390655500123"})).SignIn()

	phoneUser.Patch("/me", apptest.Object{"emailReminders": true}).RequireError(422, "email_required")
}

func TestPromotionAppliesToAnExistingSession(t *testing.T) {
	t.Parallel()
	_, admin, member := startWithUsers(t)

	admin.PatchUser(member.UserID, apptest.Object{"role": "admin"}).RequireStatus(http.StatusOK)

	assert.Len(t, apptest.Decode[api.UserList](member.Get("/admin/users"), http.StatusOK).Users, 2)
}

func TestLastAdministratorCannotBeDemotedOrDeactivated(t *testing.T) {
	t.Parallel()
	_, admin, _ := startWithUsers(t)

	for _, update := range []apptest.Object{{"role": "member"}, {"status": "deactivated"}} {
		admin.PatchUser(admin.UserID, update).RequireError(http.StatusConflict, "last_administrator")
	}
}

func TestInvitedAdministratorDoesNotCountAsRemaining(t *testing.T) {
	t.Parallel()
	_, admin, _ := startWithUsers(t)
	admin.CreateInvitation(apptest.Object{"role": "admin"})

	admin.PatchUser(admin.UserID, apptest.Object{"role": "member"}).RequireError(409, "last_administrator")
}

func TestOneOfTwoAdministratorsWhoDemoteEachOtherRemains(t *testing.T) {
	t.Parallel()
	server, admin, _ := startWithUsers(t)
	admins := []*apptest.Client{admin, server.CreateAdmin("Tia")}

	statuses := apptest.CountConcurrentStatuses(2, func(index int) *apptest.Response {
		return admins[index].PatchUser(admins[1-index].UserID, apptest.Object{"role": "member"})
	})

	assert.Equal(t, map[int]int{200: 1, 403: 1}, statuses)
}

func TestOneOfSeveralAdministratorsWhoDemoteThemselvesRemains(t *testing.T) {
	t.Parallel()
	server, admin, _ := startWithUsers(t)
	admins := []*apptest.Client{admin, server.CreateAdmin("Tia"), server.CreateAdmin("Leo"), server.CreateAdmin("Eva")}

	statuses := apptest.CountConcurrentStatuses(4, func(index int) *apptest.Response {
		return admins[index].PatchUser(admins[index].UserID, apptest.Object{"role": "member"})
	})

	assert.Equal(t, map[int]int{200: 3, 409: 1}, statuses)
}

func TestDeactivationEndsEverySession(t *testing.T) {
	t.Parallel()
	server, admin, member := startWithUsers(t)
	socket := server.CreateDevice(member).OpenSocket()

	admin.SetUserStatus(member.UserID, "deactivated")

	member.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	socket.RequireFrame("device.revoked")
	socket.RequireClose(4401)
}

func TestDeactivationRevokesAnUnusedCode(t *testing.T) {
	t.Parallel()
	server, admin, member := startWithUsers(t)
	login := server.NewLogin(member.Contact)
	code := login.ReceiveCode()

	admin.SetUserStatus(member.UserID, "deactivated")
	admin.SetUserStatus(member.UserID, "active")

	login.Verify(code).RequireError(http.StatusUnprocessableEntity, "code_invalid")
}

func TestDeactivationRevokesInvitationsFromTheUser(t *testing.T) {
	t.Parallel()
	server, admin, _ := startWithUsers(t)
	inviter := server.CreateAdmin("Tia")
	login := server.NewInvitedLogin(inviter.CreateInvitation(nil))

	admin.SetUserStatus(inviter.UserID, "deactivated")

	login.CheckInvitation().RequireError(http.StatusNotFound, "invitation_invalid")
}

func TestReactivatedInviteeNeedsANewInvitation(t *testing.T) {
	t.Parallel()
	server, admin, _ := startWithUsers(t)
	invitation := admin.CreateInvitation(nil)
	admin.SetUserStatus(invitation.UserID, "deactivated")

	user := admin.SetUserStatus(invitation.UserID, "active")

	assert.Equal(t, api.UserStatusInvited, user.Status)
	server.NewInvitedLogin(invitation).CheckInvitation().RequireError(http.StatusNotFound, "invitation_invalid")
}

func TestReactivatedUserSignsInAgainWithoutOldSessions(t *testing.T) {
	t.Parallel()
	server, admin, member := startWithUsers(t)
	admin.SetUserStatus(member.UserID, "deactivated")

	admin.SetUserStatus(member.UserID, "active")

	member.Get("/me").RequireStatus(http.StatusUnauthorized)
	server.NewLogin(member.Contact).SignIn().Get("/me").RequireStatus(http.StatusOK)
}

func TestInvitedUserCannotBeActivatedWithoutRedeeming(t *testing.T) {
	t.Parallel()
	_, admin, _ := startWithUsers(t)

	response := admin.PatchUser(admin.CreateInvitation(nil).UserID, apptest.Object{"status": "active"})

	response.RequireError(http.StatusBadRequest, "invalid_request")
}

func TestMessagesOfADeactivatedUserKeepTheirName(t *testing.T) {
	t.Parallel()
	_, admin, member := startWithUsers(t)
	groupID := admin.CreateGroup("Family", member)
	member.SendText(groupID, "See you on Sunday")

	admin.SetUserStatus(member.UserID, "deactivated")

	assert.Equal(t, "Rui", admin.GetPage(groupID, "/messages").Messages[0].SenderName)
}
