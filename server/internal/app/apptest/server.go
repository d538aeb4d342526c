// Package apptest runs the real server on a database of its own, for tests that call its routes.
// A package that uses it calls databasetest.Run from TestMain.
package apptest

import (
	"bytes"
	"log/slog"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/clock/clocktest"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database/databasetest"
	"porchlight/server/internal/inboxtest"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

// StartTime is where the clock of every Server starts.
var StartTime = time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)

// Server is a running server with a fixed clock and an in-memory inbox.
type Server struct {
	URL    string
	App    *app.App
	Config config.Server
	Pool   *pgxpool.Pool
	Clock  *clocktest.Adjustable
	Inbox  *inboxtest.Inbox

	t             testing.TB
	logs          *logBuffer
	startJobQueue sync.Once
}

// Option changes the dependencies before the server is wired.
type Option func(*app.Dependencies)

// StartServer starts a server and stops it at the end of the test.
func StartServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	return StartServerOnPool(t, databasetest.NewPool(t), options...)
}

// StartServerOnPool is StartServer on the migrated database of pool.
func StartServerOnPool(t testing.TB, pool *pgxpool.Pool, options ...Option) *Server {
	t.Helper()
	server := &Server{
		Pool:  pool,
		Clock: clocktest.NewFixed(StartTime),
		Inbox: &inboxtest.Inbox{},
		t:     t,
		logs:  &logBuffer{},
	}
	serverConfig, err := config.Load[config.Server](config.Environment{
		"DATABASE_URL":    server.Pool.Config().ConnString(),
		"PUBLIC_URL":      "https://chat.example.org",
		"MEDIA_DIRECTORY": t.TempDir(),
	})
	require.NoError(t, err)
	dependencies := app.Dependencies{
		Config: serverConfig,
		Clock:  server.Clock,
		Logger: slog.New(slog.NewTextHandler(server.logs, nil)),
		Mail:   server.Inbox,
		SMS:    server.Inbox,
	}
	for _, option := range options {
		option(&dependencies)
	}
	server.Config = dependencies.Config
	server.App, err = app.New(server.Pool, dependencies)
	require.NoError(t, err)

	httpServer := httptest.NewServer(server.App.Handler)
	server.URL = httpServer.URL
	t.Cleanup(func() {
		server.App.Close()
		httpServer.Close()
		if t.Failed() {
			t.Log("server log:\n" + server.ReadLogs())
		}
	})
	return server
}

// AttachServer returns a Server for a process that listens on serverURL. Only the clients work, and
// with a pool also the functions that create users.
func AttachServer(t testing.TB, serverURL string, pool *pgxpool.Pool) *Server {
	return &Server{URL: serverURL, Pool: pool, Clock: clocktest.NewRunning(), t: t}
}

// UseSystemTime is an Option for tests in which another component reads the system clock.
func UseSystemTime(dependencies *app.Dependencies) { dependencies.Clock = clock.System{} }

// ReadLogs returns everything that the server has logged.
func (s *Server) ReadLogs() string { return s.logs.String() }

// AdvanceClock moves the clock and runs the periodic jobs.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.t.Helper()
	s.Clock.Advance(duration)
	require.NoError(s.t, s.App.RunPeriodicJobs(s.t.Context()))
}

// NewClient returns a client without a session.
func (s *Server) NewClient() *Client { return &Client{server: s} }

// CreateAdmin returns a signed-in administrator. The contact of "Ana Silva" is ana.silva@example.org.
func (s *Server) CreateAdmin(displayName string) *Client {
	s.t.Helper()
	return s.createUser(displayName, api.RoleAdmin)
}

// CreateMember returns a signed-in user with the member role.
func (s *Server) CreateMember(displayName string) *Client {
	s.t.Helper()
	return s.createUser(displayName, api.RoleMember)
}

// CreateDevice returns a client for another signed-in device of user.
func (s *Server) CreateDevice(user *Client) *Client {
	s.t.Helper()
	token, tokenHash := session.GenerateToken()
	client := &Client{server: s, Token: token, UserID: user.UserID, DeviceID: uuid.New(), Contact: user.Contact}
	_, err := store.New(s.Pool).InsertDevice(s.t.Context(), store.InsertDeviceParams{
		ID:        client.DeviceID,
		UserID:    client.UserID,
		TokenHash: tokenHash,
		Platform:  string(api.DevicePlatformAndroid),
		Label:     "Test phone",
		CreatedAt: s.Clock.Now(),
	})
	require.NoError(s.t, err)
	return client
}

func (s *Server) createUser(displayName string, role api.Role) *Client {
	s.t.Helper()
	user := &Client{
		UserID:  uuid.New(),
		Contact: strings.ToLower(strings.ReplaceAll(displayName, " ", ".")) + "@example.org",
	}
	_, err := store.New(s.Pool).InsertUser(s.t.Context(), store.InsertUserParams{
		ID:          user.UserID,
		DisplayName: displayName,
		Contact:     user.Contact,
		Role:        string(role),
		Status:      string(api.UserStatusActive),
		CreatedAt:   s.Clock.Now(),
	})
	require.NoError(s.t, err)
	return s.CreateDevice(user)
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
