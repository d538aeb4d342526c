package app_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"porchlight/server/internal/app"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/clock/clocktest"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database/databasetest"
	"porchlight/server/internal/inboxtest"
	"porchlight/server/internal/media/mediatest"
)

// startServing runs app.Serve with handler and returns its address, a function that stops it, and
// its result.
func startServing(t *testing.T, handler http.HandlerFunc) (serverURL string, stop func(), result <-chan error) {
	t.Helper()
	return startServingOnPool(t, databasetest.NewPool(t), func(*app.App) http.Handler { return handler })
}

func startServingOnPool(
	t *testing.T, pool *pgxpool.Pool, selectHandler func(*app.App) http.Handler,
) (serverURL string, stop func(), result <-chan error) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	serverConfig, err := config.Load[config.Server](config.Environment{
		"DATABASE_URL":    pool.Config().ConnString(),
		"PUBLIC_URL":      "https://chat.example.org",
		"MEDIA_DIRECTORY": t.TempDir(),
		"LISTEN_ADDRESS":  listener.Addr().String(),
	})
	require.NoError(t, err)
	dependencies := app.Dependencies{
		Config: serverConfig, Clock: clocktest.NewRunning(), Logger: slog.New(slog.DiscardHandler), Mail: &inboxtest.Inbox{},
	}
	ctx, stop := context.WithCancel(t.Context())
	listening, serveResult := make(chan struct{}), make(chan error, 1)
	go func() {
		serveResult <- app.Serve(ctx, dependencies, func(server *app.App) http.Handler {
			close(listening)
			return selectHandler(server)
		})
	}()
	select {
	case <-listening:
	case err := <-serveResult:
		require.NoError(t, err)
	}
	return "http://" + serverConfig.ListenAddress, stop, serveResult
}

// getStatus returns 0 when the request fails.
func getStatus(ctx context.Context, serverURL string, header http.Header) int {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, serverURL, nil)
	if err != nil {
		return 0
	}
	request.Header = header
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0
	}
	_ = response.Body.Close()
	return response.StatusCode
}

func TestShutdownFinishesTheRequestInProgress(t *testing.T) {
	t.Parallel()
	started, release := make(chan struct{}), make(chan struct{})
	serverURL, stop, result := startServing(t, func(_ http.ResponseWriter, r *http.Request) {
		if r.URL.Path == "/slow" {
			close(started)
			<-release
		}
	})
	status := make(chan int)
	go func() { status <- getStatus(t.Context(), serverURL+"/slow", http.Header{}) }()
	<-started

	stop()
	require.Eventually(t, func() bool { return getStatus(t.Context(), serverURL, http.Header{}) == 0 }, 30*time.Second, time.Millisecond)
	close(release)

	assert.Equal(t, http.StatusOK, <-status)
	assert.NoError(t, <-result)
}

// This test is not parallel, because it inspects every goroutine of the process.
func TestShutdownLeavesNoGoroutine(t *testing.T) {
	pool := databasetest.NewPool(t)
	earlierGoroutines := goleak.IgnoreCurrent()
	serverURL, stop, result := startServingOnPool(t, pool, func(server *app.App) http.Handler { return server.Handler })
	server := apptest.AttachServer(t, serverURL, pool)
	ana := server.CreateAdmin("Ana")
	groupID := ana.CreateGroup("Family")
	ana.SendMedia(ana.UploadMedia(groupID, mediatest.NewPDF(1)), nil)
	server.NewLogin(ana.Contact).RequestCode().RequireStatus(http.StatusAccepted)
	require.NoError(t, ana.OpenSocket().Connection.CloseNow())
	openSocket := ana.OpenSocket()

	stop()

	openSocket.RequireClose(websocket.StatusGoingAway)
	require.NoError(t, <-result)
	goleak.VerifyNone(t, earlierGoroutines)
}

func TestSocketsMustReconnectAfterALostDatabaseConnection(t *testing.T) {
	t.Parallel()
	pool := databasetest.NewPool(t)
	serverURL, stop, result := startServingOnPool(t, pool, func(server *app.App) http.Handler { return server.Handler })
	socket := apptest.AttachServer(t, serverURL, pool).CreateMember("Ines").OpenSocket()

	_, err := pool.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_locks
		WHERE locktype = 'advisory' AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`)

	require.NoError(t, err)
	socket.RequireClose(websocket.StatusTryAgainLater)
	stop()
	assert.NoError(t, <-result)
}

func TestOversizedHeaderIsRefused(t *testing.T) {
	t.Parallel()
	serverURL, stop, result := startServing(t, http.NotFound)

	status := getStatus(t.Context(), serverURL, http.Header{"Cookie": {strings.Repeat("a", 24<<10)}})

	assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, status)
	stop()
	assert.NoError(t, <-result)
}

func TestDatabaseOutageIsNeverAnEndedSession(t *testing.T) {
	t.Parallel()
	server := apptest.StartServerOnPool(t, databasetest.NewDisposablePool(t))
	member := server.CreateMember("Ines")

	databasetest.RefuseConnections(t, server.Pool)

	member.Get("/me").RequireError(http.StatusServiceUnavailable, "service_unavailable")
	member.Get("/healthz").RequireError(http.StatusServiceUnavailable, "service_unavailable")
}
