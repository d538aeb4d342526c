package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/media/mediatest"
)

// authorizationFixture is one group with content, and each kind of caller. The revoked and the
// deactivated caller are administrators in the group, so only their ended sessions refuse them.
type authorizationFixture struct {
	server  *apptest.Server
	groupID uuid.UUID
	values  *strings.Replacer

	owner, member, nonMember, outsideAdmin, revoked, deactivated *apptest.Client
}

func newAuthorizationFixture(t *testing.T) *authorizationFixture {
	t.Helper()
	server := apptest.StartServer(t)
	owner, member, deactivated := server.CreateAdmin("Ana"), server.CreateMember("Rui"), server.CreateAdmin("Leo")
	revoked := server.CreateDevice(owner)
	groupID := owner.CreateGroup("Family", member, deactivated)
	owner.PutMember(groupID, member, apptest.Object{"canDownload": true})
	owner.SetUserStatus(deactivated.UserID, "deactivated")
	owner.Delete("/admin/devices/" + revoked.DeviceID.String()).RequireStatus(http.StatusNoContent)
	invitation := owner.CreateInvitation(apptest.Object{"groupIds": []uuid.UUID{groupID}})
	photo := member.SendMedia(member.UploadMedia(groupID, mediatest.NewJPEG(t, 16, 16)), nil)
	viewOncePhoto := owner.SendMedia(owner.UploadMedia(groupID, mediatest.NewJPEG(t, 16, 16)), apptest.Object{"viewOnce": true})

	return &authorizationFixture{
		server: server, groupID: groupID, owner: owner, member: member, revoked: revoked, deactivated: deactivated,
		nonMember:    server.CreateMember("Tia"),
		outsideAdmin: server.CreateAdmin("Max"),
		values: strings.NewReplacer(
			"{group}", groupID.String(),
			"{message}", member.SendText(groupID, "flour").ID.String(),
			"{photo}", photo.MediaID.String(),
			"{viewOncePhoto}", viewOncePhoto.MediaID.String(),
			"{device}", server.CreateDevice(member).DeviceID.String(),
			"{invitation}", invitation.ID.String(),
			"{invitee}", invitation.UserID.String(),
			"{code}", invitation.Code,
		),
	}
}

func (f *authorizationFixture) sendRequest(caller *apptest.Client, method, path, body string) *apptest.Response {
	body = strings.ReplaceAll(f.values.Replace(body), "{unique}", uuid.NewString())
	request := caller.NewRequest(method, f.values.Replace(path), strings.NewReader(body))
	request.Header.Set("Content-Type", "application/json")
	return caller.Send(request)
}

// forEachOperation runs check as a subtest for every operation of openapi.yaml, and fails for an
// operation without a row.
func forEachOperation(t *testing.T, check func(*testing.T, string, *openapi3.Operation, authorizationRow)) {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	for _, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				t.Parallel()
				require.Contains(t, slices.Collect(maps.Keys(authorizationRows)), operation.OperationID,
					"authorizationRows needs a row for each operation")
				check(t, method, operation, authorizationRows[operation.OperationID])
			})
		}
	}
}
