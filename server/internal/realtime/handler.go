package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/coder/websocket"
	"golang.org/x/sync/semaphore"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/session"
)

const (
	maxFirstFrameBytes = 1 << 10
	// 4,000 code points take at most 48,000 bytes as JSON escapes.
	maxFrameBytes    = 64 << 10
	operationTimeout = 10 * time.Second
	// authenticationQueueTimeout limits the wait for one of the hub's authenticationSlots.
	authenticationQueueTimeout = 30 * time.Second
	// An active socket authenticates again at this interval, which updates the device's lastSeenAt.
	sessionRefreshInterval = 5 * time.Minute
)

// Authenticator resolves a session token. Only an ended session is an unauthorized refusal.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (session.Caller, error)
}

// Timeouts are the network deadlines of a socket.
type Timeouts struct {
	// Authentication limits the wait for the first frame.
	Authentication time.Duration
	// Heartbeat is the interval between WebSocket pings, and the limit for each pong. The phone's
	// network stack answers them even while the app's timers are suspended.
	Heartbeat time.Duration
}

// DefaultTimeouts are the production values.
var DefaultTimeouts = Timeouts{Authentication: 5 * time.Second, Heartbeat: 45 * time.Second}

// Handler serves GET /socket.
type Handler struct {
	Hub           *Hub
	Authenticator Authenticator
	Messenger     Messenger
	Timeouts      Timeouts
	Clock         clock.Clock
	Logger        *slog.Logger
}

// ServeHTTP upgrades the request and returns at once, which releases the request's memory.
func (h *Handler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	writer := &upgradeWriter{ResponseWriter: w}
	// The credential is a token in the first frame, never a cookie, so the origin grants nothing.
	connection, err := websocket.Accept(writer, r, &websocket.AcceptOptions{InsecureSkipVerify: true})
	if err != nil {
		return // Accept has written the response.
	}
	go h.startSession(&socket{connection: connection, transport: writer.transport, sendSlots: semaphore.NewWeighted(maxPipelinedSends)})
}

// startSession hands over to a new goroutine, because the query for the session has grown the stack
// of this one, and the reader lasts as long as the socket.
func (h *Handler) startSession(socket *socket) {
	defer h.closeOnPanic(socket)
	if h.authenticate(socket) {
		go h.readFrames(socket)
	} else {
		socket.close(websocket.StatusPolicyViolation)
	}
}

// closeOnPanic must be deferred: net/http recovers only the request's goroutine.
func (h *Handler) closeOnPanic(socket *socket) {
	if value := recover(); value != nil {
		h.Logger.Error("socket panic", "value", value, "stack", string(debug.Stack()))
		socket.close(websocket.StatusInternalError)
	}
}

func (h *Handler) readFrames(socket *socket) {
	defer h.closeOnPanic(socket)
	defer socket.close(websocket.StatusInternalError)
	defer h.Hub.unregister(socket)
	h.scheduleHeartbeat(socket)
	socket.connection.SetReadLimit(maxFrameBytes)
	for {
		_, payload, err := socket.connection.Read(context.Background())
		if err != nil || !socket.isOpen() {
			return
		}
		if h.refreshSession(socket) {
			h.handleFrame(socket, payload)
		}
	}
}

// authenticate registers socket with the hub, or closes it and returns false.
func (h *Handler) authenticate(socket *socket) bool {
	socket.connection.SetReadLimit(maxFirstFrameBytes)
	timer := time.AfterFunc(h.Timeouts.Authentication, func() { socket.close(websocket.StatusPolicyViolation) })
	_, payload, err := socket.connection.Read(context.Background())
	if !timer.Stop() || err != nil {
		return false
	}
	if socket.token, err = parseToken(payload); err != nil {
		socket.close(websocket.StatusPolicyViolation)
		return false
	}

	select {
	case h.Hub.authenticationSlots <- struct{}{}:
		defer func() { <-h.Hub.authenticationSlots }()
	case <-time.After(authenticationQueueTimeout):
		socket.close(websocket.StatusTryAgainLater)
		return false
	}
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()
	for {
		revocationCount := h.Hub.getRevocationCount()
		socket.caller, err = h.Authenticator.Authenticate(ctx, socket.token)
		if err != nil {
			if h.toRefusal(err).Code == api.ErrorCodeUnauthorized {
				socket.close(StatusSessionEnded)
			} else {
				socket.close(websocket.StatusTryAgainLater)
			}
			return false
		}
		socket.authenticatedAt = h.Clock.Now()
		if h.Hub.register(socket, revocationCount) {
			return true
		}
	}
}

// refreshSession returns false when it finds that the session has ended.
func (h *Handler) refreshSession(socket *socket) bool {
	now := h.Clock.Now()
	if now.Sub(socket.authenticatedAt) < sessionRefreshInterval {
		return true
	}
	socket.authenticatedAt = now
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()
	_, err := h.Authenticator.Authenticate(ctx, socket.token)
	if err != nil && h.toRefusal(err).Code == api.ErrorCodeUnauthorized {
		socket.endSession()
		return false
	}
	return true
}

func (h *Handler) scheduleHeartbeat(socket *socket) {
	time.AfterFunc(h.Timeouts.Heartbeat, func() {
		ctx, cancel := context.WithTimeout(context.Background(), h.Timeouts.Heartbeat)
		defer cancel()
		if err := socket.connection.Ping(ctx); err != nil {
			_ = socket.transport.Close()
			return
		}
		h.scheduleHeartbeat(socket)
	})
}

// toRefusal returns what the app may see of err, and logs an internal failure.
func (h *Handler) toRefusal(err error) *apperror.Error {
	refusal := apperror.Classify(err)
	if refusal.HTTPStatus() >= http.StatusInternalServerError {
		h.Logger.Error("socket operation failed", "error", err)
	}
	return refusal
}
