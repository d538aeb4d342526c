package apptest

import (
	"context"
	"encoding/json"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
)

const socketTimeout = 30 * time.Second

// Socket is a WebSocket client. Every frame that it reads is validated against openapi.yaml.
type Socket struct {
	Connection *websocket.Conn

	t testing.TB
}

// Frame is a frame from the server.
type Frame struct {
	Type string          `json:"type"`
	Data json.RawMessage `json:"data"`
}

// DialSocket connects to the socket of the server at serverURL, without authenticating.
func DialSocket(t testing.TB, serverURL string) *Socket {
	t.Helper()
	return DialSocketWithOptions(t, serverURL, nil)
}

// DialSocketWithOptions is DialSocket with options for the WebSocket client.
func DialSocketWithOptions(t testing.TB, serverURL string, options *websocket.DialOptions) *Socket {
	t.Helper()
	connection, response, err := websocket.Dial(t.Context(), serverURL+"/socket", options)
	require.NoError(t, err)
	if response.Body != nil {
		require.NoError(t, response.Body.Close())
	}
	connection.SetReadLimit(-1)
	t.Cleanup(func() { _ = connection.CloseNow() })
	return &Socket{Connection: connection, t: t}
}

// OpenSocket returns an authenticated socket that has read session.ready.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	socket := DialSocket(c.server.t, c.server.URL)
	socket.Write("session.authenticate", Object{"token": c.Token})
	socket.RequireFrame("session.ready")
	return socket
}

// Write sends one frame.
func (s *Socket) Write(frameType string, data any) {
	s.t.Helper()
	require.NoError(s.t, wsjson.Write(s.t.Context(), s.Connection, Object{"type": frameType, "data": data}))
}

// WriteMessage sends message.send, by default of kind text and with a new clientId.
func (s *Socket) WriteMessage(groupID uuid.UUID, fields Object) {
	s.t.Helper()
	message := buildMessage(fields)
	message["groupId"] = groupID
	s.Write("message.send", message)
}

// ReadPayload returns the next frame without validating it.
func (s *Socket) ReadPayload() []byte {
	s.t.Helper()
	payload, err := s.readPayload()
	require.NoError(s.t, err)
	return payload
}

// ReadFrame returns the next frame.
func (s *Socket) ReadFrame() Frame {
	s.t.Helper()
	payload := s.ReadPayload()
	contract, err := api.LoadContract()
	require.NoError(s.t, err)
	var document any
	require.NoError(s.t, json.Unmarshal(payload, &document))
	require.NoError(s.t, contract.Components.Schemas["ServerFrame"].Value.VisitJSON(document))
	var frame Frame
	require.NoError(s.t, json.Unmarshal(payload, &frame))
	return frame
}

// RequireFrame stops the test unless the next frame has expectedType.
func (s *Socket) RequireFrame(expectedType string) Frame {
	s.t.Helper()
	frame := s.ReadFrame()
	require.Equal(s.t, expectedType, frame.Type, "frame data: %.500s", frame.Data)
	return frame
}

// ReadPendingTypes returns the types of the frames that were queued before this call.
func (s *Socket) ReadPendingTypes() []string {
	s.t.Helper()
	s.Write("ping", nil)
	frameTypes := []string{}
	for frame := s.ReadFrame(); frame.Type != "pong"; frame = s.ReadFrame() {
		frameTypes = append(frameTypes, frame.Type)
	}
	return frameTypes
}

// RequireClose stops the test unless the server closes the socket with expectedStatus next.
func (s *Socket) RequireClose(expectedStatus websocket.StatusCode) {
	s.t.Helper()
	payload, err := s.readPayload()
	require.Equal(s.t, expectedStatus, websocket.CloseStatus(err), "frame: %.500s, error: %v", payload, err)
}

// ReadData requires that the next frame has expectedType, and returns its data.
func ReadData[T any](socket *Socket, expectedType string) T {
	socket.t.Helper()
	var data T
	require.NoError(socket.t, json.Unmarshal(socket.RequireFrame(expectedType).Data, &data))
	return data
}

// ReadMessage requires that the next frame has expectedType, and returns its message.
func (s *Socket) ReadMessage(expectedType string) api.Message {
	s.t.Helper()
	return ReadData[api.MessageEvent](s, expectedType).Message
}

func (s *Socket) readPayload() ([]byte, error) {
	ctx, cancel := context.WithTimeout(s.t.Context(), socketTimeout)
	defer cancel()
	_, payload, err := s.Connection.Read(ctx)
	return payload, err
}
