package realtime_test

import (
	"context"
	"errors"
	"log/slog"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/clock/clocktest"
	"porchlight/server/internal/realtime"
	"porchlight/server/internal/session"
)

var (
	ben             = session.Caller{UserID: uuid.New(), DeviceID: uuid.New()}
	errSessionEnded = apperror.New(api.ErrorCodeUnauthorized, "revoked")
)

type authenticatorFunc func() (session.Caller, error)

func (authenticate authenticatorFunc) Authenticate(context.Context, string) (session.Caller, error) {
	return authenticate()
}

// socketServer serves sockets without a database. By default every token is Ben's.
type socketServer struct {
	t   *testing.T
	url string
	hub *realtime.Hub
}

func newHandler() *realtime.Handler {
	return &realtime.Handler{
		Hub:           realtime.NewHub(),
		Authenticator: authenticatorFunc(func() (session.Caller, error) { return ben, nil }),
		Timeouts:      realtime.DefaultTimeouts,
		Clock:         clocktest.NewFixed(apptest.StartTime),
		Logger:        slog.New(slog.DiscardHandler),
	}
}

func startSocketServer(t *testing.T, options ...func(*realtime.Handler)) socketServer {
	t.Helper()
	t.Parallel()
	handler := newHandler()
	for _, option := range options {
		option(handler)
	}
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return socketServer{t: t, url: server.URL, hub: handler.Hub}
}

func withAuthenticationError(err error) func(*realtime.Handler) {
	return func(handler *realtime.Handler) {
		handler.Authenticator = authenticatorFunc(func() (session.Caller, error) { return session.Caller{}, err })
	}
}

func (s socketServer) sendToken() *apptest.Socket {
	socket := apptest.DialSocket(s.t, s.url)
	socket.Write("session.authenticate", apptest.Object{"token": "token"})
	return socket
}

func (s socketServer) openSocket() *apptest.Socket {
	socket := s.sendToken()
	socket.RequireFrame("session.ready")
	return socket
}

func TestEndedSessionClosesWith4401(t *testing.T) {
	startSocketServer(t, withAuthenticationError(errSessionEnded)).sendToken().RequireClose(4401)
}

func TestDatabaseOutageClosesWith1013(t *testing.T) {
	startSocketServer(t, withAuthenticationError(errors.New("connection refused"))).sendToken().RequireClose(1013)
}

func TestRevocationDuringAuthenticationLeavesNoOpenSocket(t *testing.T) {
	server := startSocketServer(t, func(handler *realtime.Handler) {
		revoked := false
		handler.Authenticator = authenticatorFunc(func() (session.Caller, error) {
			if revoked {
				return session.Caller{}, errSessionEnded
			}
			revoked = true
			handler.Hub.RevokeDevices(ben.DeviceID)
			return ben, nil
		})
	})

	server.sendToken().RequireClose(4401)
}

func TestRevocationSendsDeviceRevokedThenClosesWith4401(t *testing.T) {
	server := startSocketServer(t)
	socket := server.openSocket()

	server.hub.RevokeDevices(ben.DeviceID)
	server.hub.PublishMembershipChanged(uuid.New(), []uuid.UUID{ben.UserID})

	socket.RequireFrame("device.revoked")
	socket.RequireClose(4401)
}

func TestRevocationOfAnotherDeviceKeepsSocketOpen(t *testing.T) {
	server := startSocketServer(t)
	socket := server.openSocket()

	server.hub.RevokeDevices(uuid.New())

	require.Empty(t, socket.ReadPendingTypes())
}

func TestFirstFrameMustAuthenticate(t *testing.T) {
	socket := apptest.DialSocket(t, startSocketServer(t).url)

	socket.Write("ping", nil)

	socket.RequireClose(1008)
}

func TestAuthenticationTimeoutClosesWith1008(t *testing.T) {
	server := startSocketServer(t, func(handler *realtime.Handler) { handler.Timeouts.Authentication = time.Millisecond })

	apptest.DialSocket(t, server.url).RequireClose(1008)
}

func TestUnknownFrameTypeIsIgnored(t *testing.T) {
	socket := startSocketServer(t).openSocket()

	socket.Write("call.start", nil)

	require.Empty(t, socket.ReadPendingTypes())
}

func TestMalformedJSONClosesWith1007(t *testing.T) {
	socket := startSocketServer(t).openSocket()

	require.NoError(t, socket.Connection.Write(t.Context(), websocket.MessageText, []byte("{")))

	socket.RequireClose(1007)
}

func TestOversizedFrameClosesWith1009(t *testing.T) {
	socket := startSocketServer(t).openSocket()

	socket.Write("ping", strings.Repeat("a", 64<<10))

	socket.RequireClose(1009)
}

func TestFifthSocketOfADeviceReplacesTheOldest(t *testing.T) {
	server := startSocketServer(t)
	oldest, second := server.openSocket(), server.openSocket()

	for range 3 {
		server.openSocket()
	}

	oldest.RequireClose(1008)
	require.Empty(t, second.ReadPendingTypes())
}

func TestShutdownClosesWith1001(t *testing.T) {
	server := startSocketServer(t)
	socket := server.openSocket()

	server.hub.Close()

	socket.RequireClose(1001)
	server.sendToken().RequireClose(1001)
}

func TestClientThatNeverReadsIsDisconnectedWithoutDelayingOthers(t *testing.T) {
	server := startSocketServer(t)
	stalled, reading := server.openSocket(), server.openSocket()
	largeFrame := strings.Repeat("a", 256<<10)
	const frameCount = 200

	for range frameCount {
		server.hub.Publish([]uuid.UUID{ben.UserID}, largeFrame)
		_, _, err := reading.Connection.Read(t.Context())
		require.NoError(t, err)
	}

	var err error
	for index := 0; index < frameCount && err == nil; index++ {
		_, _, err = stalled.Connection.Read(t.Context())
	}
	require.Error(t, err)
}

func TestDatabaseOutageDuringSessionRefreshKeepsSocketOpen(t *testing.T) {
	clock := clocktest.NewFixed(apptest.StartTime)
	server := startSocketServer(t, func(handler *realtime.Handler) {
		handler.Clock = clock
		handler.Authenticator = authenticatorFunc(func() (session.Caller, error) {
			if clock.Now().After(apptest.StartTime) {
				return session.Caller{}, errors.New("connection refused")
			}
			return ben, nil
		})
	})
	socket := server.openSocket()

	clock.Advance(time.Hour)

	require.Empty(t, socket.ReadPendingTypes())
}
