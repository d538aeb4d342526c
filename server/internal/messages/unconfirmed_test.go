package messages_test

import (
	"bytes"
	"context"
	"io"
	"net"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/database/databasetest"
)

// connectionFault breaks the next database connection that writes marker: after PostgreSQL has
// answered, or with losesRequest before it receives anything.
type connectionFault struct {
	marker       string
	losesRequest bool
}

type faultyConnection struct {
	net.Conn

	nextFault *atomic.Pointer[connectionFault]
}

func (c faultyConnection) Write(request []byte) (int, error) {
	fault := c.nextFault.Load()
	if fault == nil || !bytes.Contains(request, []byte(fault.marker)) {
		return c.Conn.Write(request)
	}
	c.nextFault.Store(nil)
	defer func() { _ = c.Close() }()
	if fault.losesRequest {
		return len(request), nil
	}
	count, err := c.Conn.Write(request)
	if err == nil {
		_, err = io.ReadFull(c.Conn, make([]byte, 1))
	}
	return count, err
}

type faultyFamily struct {
	server    *apptest.Server
	sender    *apptest.Client
	groupID   uuid.UUID
	nextFault atomic.Pointer[connectionFault]
}

func createFaultyFamily(t *testing.T) *faultyFamily {
	family := &faultyFamily{}
	poolConfig := databasetest.NewPool(t).Config()
	// The marker must be readable on the wire.
	poolConfig.ConnConfig.TLSConfig = nil
	poolConfig.ConnConfig.DialFunc = func(ctx context.Context, network, address string) (net.Conn, error) {
		connection, err := new(net.Dialer).DialContext(ctx, network, address)
		return faultyConnection{Conn: connection, nextFault: &family.nextFault}, err
	}
	pool, err := pgxpool.NewWithConfig(t.Context(), poolConfig)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	family.server = apptest.StartServerOnPool(t, pool)
	family.sender = family.server.CreateAdmin("Ana")
	family.groupID = family.sender.CreateGroup("Family")
	return family
}

func (f *faultyFamily) sendWithFault(fault connectionFault) {
	f.nextFault.Store(&fault)
	f.sender.PostMessage(f.groupID, object{"text": fault.marker}).RequireStatus(http.StatusServiceUnavailable)
}

func (f *faultyFamily) deleteWithFault(message api.Message, fault connectionFault) {
	f.nextFault.Store(&fault)
	f.sender.Delete(apptest.FormatMessagePath(message, "")).RequireStatus(http.StatusServiceUnavailable)
}

func TestSendWhoseCommitResponseWasLostIsPublishedOnce(t *testing.T) {
	family := createFaultyFamily(t)
	socket := family.sender.OpenSocket()
	family.sendWithFault(connectionFault{marker: "dinner at six"})

	family.server.AdvanceClock(0)
	family.server.AdvanceClock(0)

	require.Equal(t, "dinner at six", *socket.ReadMessage("message.new").Text)
	require.Empty(t, socket.ReadPendingTypes())
}

func TestSendThatNeverReachedTheDatabaseIsNotPublished(t *testing.T) {
	family := createFaultyFamily(t)
	socket := family.sender.OpenSocket()
	family.sendWithFault(connectionFault{marker: "dinner at six", losesRequest: true})

	family.server.AdvanceClock(0)

	require.Empty(t, socket.ReadPendingTypes())
}

func TestDeletionWhoseCommitResponseWasLostIsPublished(t *testing.T) {
	family := createFaultyFamily(t)
	message := family.sender.SendText(family.groupID, "wrong group")
	socket := family.sender.OpenSocket()
	family.deleteWithFault(message, connectionFault{marker: "commit\x00"})

	family.server.AdvanceClock(0)

	require.NotNil(t, socket.ReadMessage("message.deleted").DeletedAt)
}

func TestDeletionThatDidNotCommitIsNotPublished(t *testing.T) {
	family := createFaultyFamily(t)
	message := family.sender.SendText(family.groupID, "wrong group")
	socket := family.sender.OpenSocket()
	family.deleteWithFault(message, connectionFault{marker: "commit\x00", losesRequest: true})

	family.server.AdvanceClock(0)

	require.Empty(t, socket.ReadPendingTypes())
}
