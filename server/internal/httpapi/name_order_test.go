package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/server/internal/app/apptest"
)

func TestListsSortAccentedNamesWithTheirBaseLetter(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	zoe := server.CreateAdmin("Zoe")
	groupID := zoe.CreateGroup("Zoo", server.CreateMember("ben"), server.CreateMember("Álvaro"))
	zoe.CreateGroup("Été")

	assert.Regexp(t, "Álvaro.*ben.*Zoe", string(zoe.Get("/admin/users").RequireStatus(http.StatusOK).Body))
	assert.Regexp(t, "Álvaro.*ben.*Zoe", string(zoe.Get(apptest.FormatGroupPath(groupID, "")).RequireStatus(http.StatusOK).Body))
	assert.Regexp(t, "Été.*Zoo", string(zoe.Get("/admin/groups").RequireStatus(http.StatusOK).Body))
}
