package realtime

import (
	"context"
	"encoding/json"

	"github.com/coder/websocket"
	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/session"
)

// Messenger performs the operations that the app requests over the socket.
type Messenger interface {
	// QueueSend calls reply once, on any goroutine.
	QueueSend(caller session.Caller, groupID uuid.UUID, request api.NewMessage, reply func(api.Message, error))
	StartTyping(ctx context.Context, caller session.Caller, groupID uuid.UUID) error
}

// handleFrame ignores an unknown type, so that a newer app works with this server.
func (h *Handler) handleFrame(socket *socket, payload []byte) {
	frame, err := parseFrame(payload)
	if err != nil {
		socket.close(websocket.StatusInvalidFramePayloadData)
		return
	}
	switch frame.Type {
	case string(api.SendMessageFrameTypeMessageSend):
		h.sendMessage(socket, frame.Data)
	case string(api.StartTypingFrameTypeTypingStart):
		socket.waitForSends()
		h.startTyping(socket.caller, frame.Data)
	case string(api.PingFrameTypePing):
		socket.waitForSends()
		socket.send(BuildSignal(api.SignalFrameTypePong))
	}
}

// sendMessage returns before the commit, so that the socket's next sends can share it. The reply
// is message.ack or message.rejected.
func (h *Handler) sendMessage(socket *socket, data json.RawMessage) {
	groupID, request, err := parseMessage(data)
	if err != nil {
		socket.send(buildRejection(request.ClientID, h.toRefusal(err)))
		return
	}
	_ = socket.sendSlots.Acquire(context.Background(), 1) // Only a context can make it fail.
	h.Messenger.QueueSend(socket.caller, groupID, request, func(message api.Message, err error) {
		defer socket.sendSlots.Release(1)
		if err != nil {
			socket.send(buildRejection(request.ClientID, h.toRefusal(err)))
			return
		}
		socket.send(api.AckFrame{Type: api.AckFrameTypeMessageAck, Data: api.MessageAck{ClientID: request.ClientID, Message: message}})
	})
}

// startTyping has no reply, so a malformed frame is dropped.
func (h *Handler) startTyping(caller session.Caller, data json.RawMessage) {
	var reference api.GroupReference
	if json.Unmarshal(data, &reference) != nil {
		return
	}
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()
	if err := h.Messenger.StartTyping(ctx, caller, reference.GroupID); err != nil {
		h.Logger.Warn("typing.start failed", "error", err)
	}
}
