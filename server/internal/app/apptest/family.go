package apptest

import (
	"testing"

	"github.com/google/uuid"
)

// Family is a server with one group: the administrator Ana and the members Ben and Cleo.
type Family struct {
	Server         *Server
	Ana, Ben, Cleo *Client
	GroupID        uuid.UUID
}

// CreateFamily marks the test as parallel and starts its Family.
func CreateFamily(t *testing.T, options ...Option) Family {
	t.Helper()
	t.Parallel()
	server := StartServer(t, options...)
	ana, ben, cleo := server.CreateAdmin("Ana"), server.CreateMember("Ben"), server.CreateMember("Cleo")
	return Family{Server: server, Ana: ana, Ben: ben, Cleo: cleo, GroupID: ana.CreateGroup("Family", ben, cleo)}
}
