package messages_test

import (
	"testing"

	"github.com/google/uuid"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/database/databasetest"
)

func TestMain(m *testing.M) { databasetest.Run(m) }

type object = apptest.Object

// family is a group of the administrator Ana and the members Ben and Cleo.
type family struct {
	server         *apptest.Server
	ana, ben, cleo *apptest.Client
	groupID        uuid.UUID
}

func createFamily(t *testing.T, options ...apptest.Option) family {
	t.Helper()
	t.Parallel()
	server := apptest.StartServer(t, options...)
	ana, ben, cleo := server.CreateAdmin("Ana"), server.CreateMember("Ben"), server.CreateMember("Cleo")
	return family{server: server, ana: ana, ben: ben, cleo: cleo, groupID: ana.CreateGroup("Family", ben, cleo)}
}
