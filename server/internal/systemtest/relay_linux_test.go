package systemtest

import (
	"context"
	"io"
	"net"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

// relay forwards TCP connections from a fixed address to a target that may change or be absent.
type relay struct {
	t       *testing.T
	address *net.TCPAddr
	route   atomic.Pointer[route]
}

// route is a target and the lifetime of its connections.
type route struct {
	target string
	ctx    context.Context
	cancel context.CancelFunc
}

func startRelay(t *testing.T) *relay {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	r := &relay{t: t, address: listener.Addr().(*net.TCPAddr)}
	r.setTarget("")
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go r.route.Load().forward(connection)
		}
	}()
	return r
}

// setTarget cuts every open connection. With an empty target, new connections close at once.
func (r *relay) setTarget(target string) {
	ctx, cancel := context.WithCancel(r.t.Context())
	if previous := r.route.Swap(&route{target: target, ctx: ctx, cancel: cancel}); previous != nil {
		previous.cancel()
	}
}

func (r *route) forward(client net.Conn) {
	defer func() { _ = client.Close() }()
	if r.target == "" {
		return
	}
	server, err := new(net.Dialer).DialContext(r.ctx, "tcp", r.target)
	if err != nil {
		return
	}
	defer func() { _ = server.Close() }()
	ctx, cancel := context.WithCancel(r.ctx)
	defer cancel()
	copyStream := func(destination, source net.Conn) {
		defer cancel()
		_, _ = io.Copy(destination, source)
	}
	go copyStream(server, client)
	go copyStream(client, server)
	<-ctx.Done()
}
