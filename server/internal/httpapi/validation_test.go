package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
)

func TestNullInAnOptionalFieldReadsAsOmitted(t *testing.T) {
	family := apptest.CreateFamily(t)

	response := family.Ana.Post("/admin/groups", apptest.Object{"name": "Cousins", "postingPolicy": nil, "allowedMedia": nil})

	assert.Equal(t, api.PostingPolicyAll, apptest.Decode[api.AdminGroup](response, http.StatusCreated).PostingPolicy)
}

func TestNullInARequiredFieldIsRefused(t *testing.T) {
	family := apptest.CreateFamily(t)

	refusal := family.Ana.PostInvitation(apptest.Object{"role": nil}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Equal(t, `body.role: value is not one of the allowed values ["member","admin"]`, refusal.Message)
}

func TestEmptyBodyReadsAsAnEmptyObject(t *testing.T) {
	family := apptest.CreateFamily(t)
	path := "/admin/groups/" + family.GroupID.String() + "/members/" + family.Server.CreateMember("Tia").UserID.String()

	response := family.Ana.Send(family.Ana.NewRequest(http.MethodPut, path, http.NoBody))

	assert.Equal(t, "Tia", apptest.Decode[api.GroupMember](response, http.StatusOK).DisplayName)
}
