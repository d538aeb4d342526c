package audit_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
)

func getPage(admin *apptest.Client, query string) api.AuditPage {
	return apptest.Decode[api.AuditPage](admin.Get("/admin/audit"+query), http.StatusOK)
}

func describeEntries(page api.AuditPage) []string {
	var descriptions []string
	for _, entry := range page.Entries {
		descriptions = append(descriptions, fmt.Sprintf("%s %s %s", *entry.ActorName, entry.Action, *entry.SubjectName))
	}
	return descriptions
}

func TestAccessChangesAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	admin, member := server.CreateAdmin("Ana"), server.CreateMember("Rui")
	invitationPath := "/admin/invitations/" + admin.CreateInvitation(nil).ID.String()
	devicePath := "/admin/devices/" + server.NewLogin(member.Contact).SignIn().DeviceID.String()

	admin.Delete(invitationPath)
	admin.Post(invitationPath+"/reissue", apptest.Object{"expiresInDays": 1})
	admin.Post(devicePath+"/review", nil)
	admin.Delete(devicePath)
	admin.PatchUser(member.UserID, apptest.Object{"role": "admin"})
	admin.PatchUser(member.UserID, apptest.Object{"role": "member", "status": "deactivated"})
	admin.SetUserStatus(member.UserID, "active")

	assert.Equal(t, []string{
		"Ana user_reactivated Rui", "Ana user_deactivated Rui", "Ana user_demoted Rui", "Ana device_revoked Rui",
		"Ana user_promoted Rui", "Ana device_revoked Rui", "Ana device_reviewed Rui",
		"Ana invitation_reissued Ines", "Ana invitation_revoked Ines", "Ana invitation_created Ines",
	}, describeEntries(getPage(admin, "")))
}

func TestDeactivationRecordsEachDeviceThatItRevokes(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	admin, member := server.CreateAdmin("Ana"), server.CreateMember("Rui")
	server.CreateDevice(member)

	admin.SetUserStatus(member.UserID, "deactivated")

	assert.Equal(t, []string{"Ana user_deactivated Rui", "Ana device_revoked Rui", "Ana device_revoked Rui"},
		describeEntries(getPage(admin, "")))
}

func TestRefusedOrRepeatedChangeLeavesNoEntry(t *testing.T) {
	t.Parallel()
	admin := apptest.StartServer(t).CreateAdmin("Ana")

	admin.PatchUser(admin.UserID, apptest.Object{"role": "member"}).RequireStatus(http.StatusConflict)
	admin.PatchUser(admin.UserID, apptest.Object{"role": "admin"}).RequireStatus(http.StatusOK)

	assert.Empty(t, getPage(admin, "").Entries)
}

func TestNextPageContinuesBeforeTheLastEntry(t *testing.T) {
	t.Parallel()
	admin := apptest.StartServer(t).CreateAdmin("Ana")
	for _, name := range []string{"Eva", "Leo", "Tia"} {
		admin.CreateInvitation(apptest.Object{"displayName": name})
	}
	firstPage := getPage(admin, "?limit=2")
	require.True(t, firstPage.HasMore)

	secondPage := getPage(admin, fmt.Sprintf("?limit=1&beforeId=%d", firstPage.Entries[1].ID))

	assert.Equal(t, []string{"Ana invitation_created Eva"}, describeEntries(secondPage))
	assert.False(t, secondPage.HasMore)
}
