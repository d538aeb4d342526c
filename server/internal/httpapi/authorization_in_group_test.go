package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/server/internal/app/apptest"
)

// inGroupRows are the requests whose result differs between callers who all have a session. The
// peer is a second member, and neither they nor the inside administrator sent the message.
var inGroupRows = map[string]struct {
	method, path, body                         string
	nonMember, outsideAdmin, peer, insideAdmin int
}{
	"search in a group":        {http.MethodGet, "/messages/search?query=flour&groupId={group}", "", 404, 404, 200, 200},
	"edit another's message":   {http.MethodPatch, "/messages/{message}", `{"text":"milk"}`, 404, 404, 403, 403},
	"remove another's message": {http.MethodDelete, "/messages/{message}", "", 404, 404, 403, 204},
}

func TestOperationsInAGroupAuthorizeEachRole(t *testing.T) {
	t.Parallel()
	for name, row := range inGroupRows {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newAuthorizationFixture(t)
			peer := fixture.server.CreateMember("Eva")
			fixture.owner.PutMember(fixture.groupID, peer, apptest.Object{"canPost": true})

			var statuses []int
			for _, caller := range []*apptest.Client{fixture.nonMember, fixture.outsideAdmin, peer, fixture.owner} {
				statuses = append(statuses, fixture.sendRequest(caller, row.method, row.path, row.body).Status)
			}

			assert.Equal(t, []int{row.nonMember, row.outsideAdmin, row.peer, row.insideAdmin}, statuses)
		})
	}
}

func TestTypingIsRelayedOnlyFromMembers(t *testing.T) {
	t.Parallel()
	fixture := newAuthorizationFixture(t)
	recipient := fixture.owner.OpenSocket()
	framesByCaller := map[string][]string{}

	for name, caller := range map[string]*apptest.Client{
		"nonMember": fixture.nonMember, "outsideAdmin": fixture.outsideAdmin, "member": fixture.member,
	} {
		socket := caller.OpenSocket()
		recipient.ReadPendingTypes()
		socket.Write("typing.start", apptest.Object{"groupId": fixture.groupID})
		socket.ReadPendingTypes()
		framesByCaller[name] = recipient.ReadPendingTypes()
	}

	assert.Equal(t, map[string][]string{"nonMember": {}, "outsideAdmin": {}, "member": {"typing.started"}}, framesByCaller)
}
