// Package realtime serves the WebSocket and delivers frames to connected devices.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"

	"github.com/coder/websocket"
	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/store"
)

const (
	// StatusSessionEnded tells the app to erase its data. No other failure may use it.
	StatusSessionEnded websocket.StatusCode = 4401

	// A reconnecting device can leave half-open sockets behind, so the oldest one is replaced.
	maxSocketsPerDevice = 4

	// Without this limit, a mass reconnection fills the pool's queue, and every authentication times
	// out between its two queries.
	maxConcurrentAuthentications = 8
)

// Hub holds the authenticated sockets. Publishing never blocks on a client. Publish an event only
// after its transaction has committed.
type Hub struct {
	authenticationSlots chan struct{}

	mutex           sync.RWMutex
	socketsByUser   socketIndex
	socketsByDevice socketIndex
	revocationCount uint64
	closed          bool
}

// NewHub returns a hub without sockets.
func NewHub() *Hub {
	return &Hub{
		authenticationSlots: make(chan struct{}, maxConcurrentAuthentications),
		socketsByUser:       socketIndex{},
		socketsByDevice:     socketIndex{},
	}
}

// BuildSignal returns a frame that has no data.
func BuildSignal(frameType api.SignalFrameType) api.SignalFrame {
	return api.SignalFrame{Type: frameType}
}

// Publish encodes frames once and queues them together on every socket of userIDs.
func (h *Hub) Publish(userIDs []uuid.UUID, frames ...any) {
	payloads := make([][]byte, len(frames))
	for index, frame := range frames {
		payloads[index] = encodeFrame(frame)
	}
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, userID := range userIDs {
		enqueueOnAll(h.socketsByUser[userID], payloads...)
	}
}

// PublishToAll queues frame on every socket.
func (h *Hub) PublishToAll(frame any) {
	payload := encodeFrame(frame)
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, sockets := range h.socketsByUser {
		enqueueOnAll(sockets, payload)
	}
}

// PublishMembershipChanged tells userIDs to read groupID again.
func (h *Hub) PublishMembershipChanged(groupID uuid.UUID, userIDs []uuid.UUID) {
	h.Publish(userIDs, api.MembershipFrame{
		Type: api.MembershipFrameTypeMembershipChanged,
		Data: api.GroupReference{GroupID: groupID},
	})
}

// PublishAdminChanged tells the administrators that a response under /admin changed. The change
// has already committed, so a failure is only logged.
func (h *Hub) PublishAdminChanged(ctx context.Context, queries *store.Queries) {
	administratorIDs, err := queries.ListAdminChangeRecipients(ctx)
	if err != nil {
		slog.WarnContext(ctx, "list recipients of admin.changed", "error", err)
		return
	}
	h.Publish(administratorIDs, BuildSignal(api.SignalFrameTypeAdminChanged))
}

// RevokeDevices sends device.revoked to the sockets of deviceIDs and closes them with 4401.
func (h *Hub) RevokeDevices(deviceIDs ...uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.revocationCount++
	for _, deviceID := range deviceIDs {
		for _, socket := range h.socketsByDevice[deviceID] {
			socket.endSession()
		}
	}
}

// Close closes every socket with 1001 and refuses new ones.
func (h *Hub) Close() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.closed = true
	h.closeSocketsLocked(websocket.StatusGoingAway)
}

// DisconnectAll closes every socket with 1013, so that the apps reconnect and read what they missed.
func (h *Hub) DisconnectAll() {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	h.closeSocketsLocked(websocket.StatusTryAgainLater)
}

func (h *Hub) closeSocketsLocked(status websocket.StatusCode) {
	for _, sockets := range h.socketsByUser {
		for _, socket := range sockets {
			socket.close(status)
		}
	}
}

func (h *Hub) getRevocationCount() uint64 {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return h.revocationCount
}

// register subscribes socket and queues session.ready as its first frame. It returns false when
// a device was revoked since revocationCount was read: the caller must authenticate again.
func (h *Hub) register(socket *socket, revocationCount uint64) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.revocationCount != revocationCount {
		return false
	}
	if h.closed {
		socket.close(websocket.StatusGoingAway)
		return true
	}
	if sockets := h.socketsByDevice[socket.caller.DeviceID]; len(sockets) >= maxSocketsPerDevice {
		sockets[0].close(websocket.StatusPolicyViolation)
		h.removeLocked(sockets[0])
	}
	h.socketsByUser.add(socket.caller.UserID, socket)
	h.socketsByDevice.add(socket.caller.DeviceID, socket)
	socket.send(BuildSignal(api.SignalFrameTypeSessionReady))
	return true
}

func (h *Hub) unregister(socket *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeLocked(socket)
}

func (h *Hub) removeLocked(socket *socket) {
	h.socketsByUser.remove(socket.caller.UserID, socket)
	h.socketsByDevice.remove(socket.caller.DeviceID, socket)
}

// socketIndex lists sockets by user or device id, oldest first.
type socketIndex map[uuid.UUID][]*socket

func (index socketIndex) add(id uuid.UUID, added *socket) {
	index[id] = append(index[id], added)
}

func (index socketIndex) remove(id uuid.UUID, removed *socket) {
	index[id] = slices.DeleteFunc(index[id], func(other *socket) bool { return other == removed })
	if len(index[id]) == 0 {
		delete(index, id)
	}
}

func enqueueOnAll(sockets []*socket, payloads ...[]byte) {
	for _, socket := range sockets {
		socket.enqueue(payloads...)
	}
}

// encodeFrame panics on a value that is not a frame of package api, which is a programming error.
func encodeFrame(frame any) []byte {
	payload, err := json.Marshal(frame)
	if err != nil {
		panic(fmt.Errorf("encode frame %T: %w", frame, err))
	}
	return payload
}
