package httpapi_test

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/media/mediatest"
)

// expectedStatuses holds the status for each caller. The member sent the fixture's message and photo.
type expectedStatuses struct{ anonymous, revoked, deactivated, nonMember, outsideAdmin, member int }

func allowEveryone(status int) expectedStatuses {
	return expectedStatuses{status, status, status, status, status, status}
}

func allowSessions(status int) expectedStatuses {
	return expectedStatuses{401, 401, 401, status, status, status}
}

func allowMember(status int) expectedStatuses {
	return expectedStatuses{401, 401, 401, 404, 404, status}
}

func allowAdmin(status int) expectedStatuses {
	return expectedStatuses{401, 401, 401, 403, status, 403}
}

// authorizationRow is one request. In path and body, {name} stands for a value of the fixture.
type authorizationRow struct {
	path     string
	body     string
	expected expectedStatuses
}

const newDevice = `"device":{"platform":"ios","label":"iPhone"}`

var authorizationRows = map[string]authorizationRow{
	"getHealth": {"/healthz", "", allowEveryone(200)},
	// A plain GET is no upgrade. The socket authenticates with its first frame;
	// see TestSocketRefusesEndedSessions.
	"openSocket":        {"/socket", "", allowEveryone(400)},
	"checkInvitation":   {"/invitations/check", `{"code":"{code}","contact":"ines@example.org"}`, allowEveryone(204)},
	"requestSignInCode": {"/auth/code", `{"contact":"{unique}@example.org"}`, allowEveryone(202)},
	"verifySignInCode":  {"/auth/verify", `{"contact":"{unique}@example.org","code":"0",` + newDevice + `}`, allowEveryone(422)},

	"signOut":              {"/auth/sign-out", "", allowSessions(204)},
	"getMe":                {"/me", "", allowSessions(200)},
	"updateMe":             {"/me", `{"displayName":"Eva"}`, allowSessions(200)},
	"listDevices":          {"/devices", "", allowSessions(200)},
	"updateDeviceLocation": {"/devices/location", `{"locationConsent":false}`, allowSessions(204)},
	"listGroups":           {"/groups", "", allowSessions(200)},
	"searchMessages":       {"/messages/search?query=flour", "", allowSessions(200)},

	"signOutDevice":     {"/devices/{device}", "", allowMember(204)},
	"getGroup":          {"/groups/{group}", "", allowMember(200)},
	"updateMembership":  {"/groups/{group}/membership", `{"mute":"always"}`, allowMember(200)},
	"leaveGroup":        {"/groups/{group}/membership", "", allowMember(204)},
	"listMessages":      {"/groups/{group}/messages", "", allowMember(200)},
	"sendMessage":       {"/groups/{group}/messages", `{"clientId":"{unique}","kind":"text","text":"eggs"}`, allowMember(201)},
	"listChanges":       {"/groups/{group}/changes?afterRevision=0", "", allowMember(200)},
	"listGallery":       {"/groups/{group}/gallery?section=visual", "", allowMember(200)},
	"editMessage":       {"/messages/{message}", `{"text":"milk"}`, allowMember(200)},
	"deleteMessage":     {"/messages/{message}", "", allowMember(204)},
	"setReaction":       {"/messages/{message}/reaction", `{"emoji":"👍"}`, allowMember(200)},
	"removeReaction":    {"/messages/{message}/reaction", "", allowMember(200)},
	"uploadMedia":       {"/media", "", allowMember(201)},
	"streamMedia":       {"/media/{photo}/stream", "", allowMember(200)},
	"getMediaThumbnail": {"/media/{photo}/thumbnail", "", allowMember(200)},
	"downloadMedia":     {"/media/{photo}/download", "", allowMember(200)},
	"endMediaLease":     {"/media/{viewOncePhoto}/lease", "", allowMember(204)},

	"listUsers":       {"/admin/users", "", allowAdmin(200)},
	"updateUser":      {"/admin/users/{invitee}", `{"role":"admin"}`, allowAdmin(200)},
	"listInvitations": {"/admin/invitations", "", allowAdmin(200)},
	"createInvitation": {
		"/admin/invitations", `{"displayName":"Eva","contact":"eva@example.org","role":"member","expiresInDays":1}`,
		allowAdmin(201),
	},
	"revokeInvitation":  {"/admin/invitations/{invitation}", "", allowAdmin(204)},
	"reissueInvitation": {"/admin/invitations/{invitation}/reissue", `{"expiresInDays":1}`, allowAdmin(201)},
	"listAdminGroups":   {"/admin/groups", "", allowAdmin(200)},
	"createGroup":       {"/admin/groups", `{"name":"Cousins"}`, allowAdmin(201)},
	"updateGroup":       {"/admin/groups/{group}", `{"name":"Cousins"}`, allowAdmin(200)},
	"deleteGroup":       {"/admin/groups/{group}", "", allowAdmin(204)},
	"putGroupMember":    {"/admin/groups/{group}/members/{invitee}", `{"canPost":true}`, allowAdmin(200)},
	"removeGroupMember": {"/admin/groups/{group}/members/{invitee}", "", allowAdmin(204)},
	"listAdminDevices":  {"/admin/devices", "", allowAdmin(200)},
	"revokeDevice":      {"/admin/devices/{device}", "", allowAdmin(204)},
	"reviewDevice":      {"/admin/devices/{device}/review", "", allowAdmin(204)},
	"listAuditEntries":  {"/admin/audit", "", allowAdmin(200)},
}

func TestEveryOperationAuthorizesItsCallers(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(t *testing.T, method string, operation *openapi3.Operation, row authorizationRow) {
		t.Helper()
		fixture := newAuthorizationFixture(t)
		getStatus := func(caller *apptest.Client) int {
			if operation.OperationID == "uploadMedia" {
				return caller.PostMedia(fixture.groupID, mediatest.NewPDF(1)).Status
			}
			return fixture.sendRequest(caller, method, row.path, row.body).Status
		}

		assert.Equal(t, row.expected, expectedStatuses{
			anonymous:    getStatus(fixture.server.NewClient()),
			revoked:      getStatus(fixture.revoked),
			deactivated:  getStatus(fixture.deactivated),
			nonMember:    getStatus(fixture.nonMember),
			outsideAdmin: getStatus(fixture.outsideAdmin),
			member:       getStatus(fixture.member),
		})
	})
}

func TestSocketRefusesEndedSessions(t *testing.T) {
	t.Parallel()
	fixture := newAuthorizationFixture(t)

	for _, caller := range []*apptest.Client{fixture.server.NewClient(), fixture.revoked, fixture.deactivated} {
		socket := apptest.DialSocket(t, fixture.server.URL)
		socket.Write("session.authenticate", apptest.Object{"token": caller.Token})

		socket.RequireClose(4401)
	}
}
