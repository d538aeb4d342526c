package realtime_test

import (
	"context"
	"net"
	"net/http"
	"testing"
	"testing/synctest"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
)

// singleConnectionListener accepts connection once, and then reports that it is closed.
type singleConnectionListener struct {
	net.Conn
	isAccepted bool
}

func (l *singleConnectionListener) Accept() (net.Conn, error) {
	if l.isAccepted {
		return nil, net.ErrClosed
	}
	l.isAccepted = true
	return l.Conn, nil
}

func (l *singleConnectionListener) Close() error   { return nil }
func (l *singleConnectionListener) Addr() net.Addr { return l.LocalAddr() }

// dialWithPingHandler authenticates a socket that answers a WebSocket ping when onPing returns true.
// The connection is in memory, so that synctest's clock advances while it waits.
func dialWithPingHandler(t *testing.T, onPing func() bool) *websocket.Conn {
	t.Helper()
	clientEnd, serverEnd := net.Pipe()
	require.ErrorIs(t, http.Serve(&singleConnectionListener{Conn: serverEnd}, newHandler()), net.ErrClosed)
	transport := &http.Transport{DialContext: func(context.Context, string, string) (net.Conn, error) { return clientEnd, nil }}
	socket := apptest.DialSocketWithOptions(t, "http://localhost", &websocket.DialOptions{
		HTTPClient:     &http.Client{Transport: transport},
		OnPingReceived: func(context.Context, []byte) bool { return onPing() },
	})
	socket.Write("session.authenticate", apptest.Object{"token": "token"})
	socket.RequireFrame("session.ready")
	return socket.Connection
}

func TestHeartbeatDisconnectsAtTheFirstUnansweredPing(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		pingCount := 0
		connection := dialWithPingHandler(t, func() bool {
			pingCount++
			return pingCount == 1
		})

		_, _, err := connection.Read(t.Context())

		require.Error(t, err)
		require.Equal(t, 2, pingCount)
	})
}
