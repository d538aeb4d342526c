package realtime

import (
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
)

// clientFrame is the envelope of every frame from the app.
type clientFrame struct {
	Type string          `json:"type"`
	Data json.RawMessage `json:"data"`
}

func parseFrame(payload []byte) (clientFrame, error) {
	var frame clientFrame
	if err := json.Unmarshal(payload, &frame); err != nil {
		return clientFrame{}, fmt.Errorf("decode frame: %w", err)
	}
	return frame, nil
}

func parseToken(payload []byte) (string, error) {
	var frame api.AuthenticateFrame
	if err := json.Unmarshal(payload, &frame); err != nil {
		return "", fmt.Errorf("decode first frame: %w", err)
	}
	if !frame.Type.Valid() {
		return "", errors.New("first frame is not session.authenticate")
	}
	return frame.Data.Token, nil
}

// parseMessage decodes the data of message.send. On failure the result still holds a well-formed
// clientId, so that the app can match the rejection to its outbox entry.
func parseMessage(data json.RawMessage) (uuid.UUID, api.NewMessage, error) {
	var message api.SocketMessage
	if json.Unmarshal(data, &message) != nil {
		var reference struct {
			ClientID uuid.UUID `json:"clientId"`
		}
		_ = json.Unmarshal(data, &reference)
		return uuid.Nil, api.NewMessage{ClientID: reference.ClientID},
			apperror.New(api.ErrorCodeInvalidRequest, "data of message.send does not match SocketMessage")
	}
	return message.GroupID, api.NewMessage{
		ClientID:  message.ClientID,
		Kind:      message.Kind,
		Text:      message.Text,
		ReplyToID: message.ReplyToID,
		MediaID:   message.MediaID,
		ViewOnce:  message.ViewOnce,
	}, nil
}

func buildRejection(clientID uuid.UUID, refusal *apperror.Error) api.RejectedFrame {
	rejection := api.MessageRejection{ClientID: clientID, Status: refusal.HTTPStatus(), Code: refusal.Code}
	if refusal.RetryAfter > 0 {
		rejection.RetryAfterSeconds = new(refusal.RetryAfterSeconds())
	}
	return api.RejectedFrame{Type: api.RejectedFrameTypeMessageRejected, Data: rejection}
}
