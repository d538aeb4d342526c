package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"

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
	// An active socket authenticates again at this interval, which updates the device's lastSeenAt.
	sessionRefreshInterval = 5 * time.Minute
)

// Authenticator resolves a session token. Only an ended session is an unauthorized refusal.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (session.Caller, error)
}

// Messenger performs the operations that the app requests over the socket.
type Messenger interface {
	Send(ctx context.Context, caller session.Caller, groupID uuid.UUID, request api.NewMessage) (api.Message, error)
	StartTyping(ctx context.Context, caller session.Caller, groupID uuid.UUID) error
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
	go h.serveSocket(&socket{connection: connection, transport: writer.transport})
}

func (h *Handler) serveSocket(socket *socket) {
	defer socket.close(websocket.StatusInternalError)
	defer func() {
		// net/http recovers only the request's goroutine.
		if value := recover(); value != nil {
			h.Logger.Error("socket panic", "value", value, "stack", string(debug.Stack()))
		}
	}()
	if !h.authenticate(socket) {
		return
	}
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

// handleFrame ignores an unknown type, so that a newer app works with this server.
func (h *Handler) handleFrame(socket *socket, payload []byte) {
	frame, err := parseFrame(payload)
	if err != nil {
		socket.close(websocket.StatusInvalidFramePayloadData)
		return
	}
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()
	switch frame.Type {
	case string(api.SendMessageFrameTypeMessageSend):
		socket.send(h.sendMessage(ctx, socket.caller, frame.Data))
	case string(api.StartTypingFrameTypeTypingStart):
		h.startTyping(ctx, socket.caller, frame.Data)
	case string(api.PingFrameTypePing):
		socket.send(Signal(api.SignalFrameTypePong))
	}
}

// sendMessage returns message.ack or message.rejected.
func (h *Handler) sendMessage(ctx context.Context, caller session.Caller, data json.RawMessage) any {
	groupID, request, err := parseMessage(data)
	if err != nil {
		return buildRejection(request.ClientID, h.toRefusal(err))
	}
	message, err := h.Messenger.Send(ctx, caller, groupID, request)
	if err != nil {
		return buildRejection(request.ClientID, h.toRefusal(err))
	}
	return api.AckFrame{
		Type: api.AckFrameTypeMessageAck,
		Data: api.MessageAck{ClientID: request.ClientID, Message: message},
	}
}

// startTyping has no reply, so a malformed frame is dropped.
func (h *Handler) startTyping(ctx context.Context, caller session.Caller, data json.RawMessage) {
	var reference api.GroupReference
	if json.Unmarshal(data, &reference) != nil {
		return
	}
	if err := h.Messenger.StartTyping(ctx, caller, reference.GroupID); err != nil {
		h.Logger.Warn("typing.start failed", "error", err)
	}
}

// toRefusal returns what the app may see of err, and logs an internal failure.
func (h *Handler) toRefusal(err error) *apperror.Error {
	refusal := apperror.Classify(err)
	if refusal.HTTPStatus() >= http.StatusInternalServerError {
		h.Logger.Error("socket operation failed", "error", err)
	}
	return refusal
}
