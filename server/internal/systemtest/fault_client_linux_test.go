package systemtest

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/realtime"
)

const reconnectInterval = 100 * time.Millisecond

// errPermanent marks a refusal that would make the app drop a message or sign out.
var errPermanent = errors.New("permanent refusal")

// faultClient follows the app's protocol. It sends its outbox in order, repeats an unacknowledged
// message with the same clientId, and reads `changes` after a reconnect or a gap in revisions.
type faultClient struct {
	serverURL string
	token     string
	groupID   uuid.UUID
	outbox    []uuid.UUID

	acknowledgedSequences map[uuid.UUID]int64
	clientIDBySequence    map[int64]uuid.UUID
	syncedRevision        int64
	sendCount             int
}

// run reconnects until ctx ends. It signals each acknowledgement on acknowledgements.
func (c *faultClient) run(ctx context.Context, acknowledgements chan<- struct{}) error {
	return retryUntilDone(ctx, func() error { return c.runSocket(ctx, acknowledgements) })
}

// retryUntilDone returns when action succeeds, fails permanently, or ctx ends.
func retryUntilDone(ctx context.Context, action func() error) error {
	for {
		if err := action(); err == nil || errors.Is(err, errPermanent) {
			return err
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(reconnectInterval):
		}
	}
}

func (c *faultClient) runSocket(ctx context.Context, acknowledgements chan<- struct{}) error {
	connection, response, err := websocket.Dial(ctx, c.serverURL+"/socket", nil)
	if response != nil && response.Body != nil {
		_ = response.Body.Close()
	}
	if err != nil {
		return err
	}
	defer func() { _ = connection.CloseNow() }()
	err = wsjson.Write(ctx, connection, apptest.Object{"type": "session.authenticate", "data": apptest.Object{"token": c.token}})
	for err == nil {
		err = c.handleNextFrame(ctx, connection, acknowledgements)
	}
	if websocket.CloseStatus(err) == realtime.StatusSessionEnded {
		return errors.Join(errPermanent, err)
	}
	return err
}

// receivedMessage holds the fields of a message that decide its identity and order.
type receivedMessage struct {
	ClientID           uuid.UUID
	Sequence, Revision int64
}

func (c *faultClient) handleNextFrame(ctx context.Context, connection *websocket.Conn, acknowledgements chan<- struct{}) error {
	var frame struct {
		Type string
		Data struct {
			Message receivedMessage
			Status  int
		}
	}
	if err := wsjson.Read(ctx, connection, &frame); err != nil {
		return err
	}
	switch message := frame.Data.Message; frame.Type {
	case "session.ready":
		if err := c.readChanges(ctx); err != nil {
			return err
		}
		return c.sendNext(ctx, connection)
	case "message.new":
		if message.Revision > c.syncedRevision+1 {
			return c.readChanges(ctx)
		}
		c.syncedRevision = max(c.syncedRevision, message.Revision)
		return c.storeMessage(message)
	case "message.ack":
		c.acknowledgedSequences[c.outbox[0]], c.outbox = message.Sequence, c.outbox[1:]
		select {
		case acknowledgements <- struct{}{}:
			return c.sendNext(ctx, connection)
		case <-ctx.Done():
			return ctx.Err()
		}
	case "message.rejected":
		return classifyStatus(frame.Data.Status)
	}
	return nil
}

func (c *faultClient) sendNext(ctx context.Context, connection *websocket.Conn) error {
	if len(c.outbox) == 0 {
		return nil
	}
	c.sendCount++
	return wsjson.Write(ctx, connection, apptest.Object{"type": "message.send", "data": apptest.Object{
		"groupId": c.groupID, "clientId": c.outbox[0], "kind": "text", "text": c.outbox[0].String(),
	}})
}

func (c *faultClient) storeMessage(message receivedMessage) error {
	if previous, exists := c.clientIDBySequence[message.Sequence]; exists && previous != message.ClientID {
		return fmt.Errorf("%w: sequence %d names two messages", errPermanent, message.Sequence)
	}
	c.clientIDBySequence[message.Sequence] = message.ClientID
	return nil
}

func (c *faultClient) readChanges(ctx context.Context) error {
	for hasMore := true; hasMore; {
		page, err := c.fetchChanges(ctx)
		if err != nil {
			return err
		}
		for _, message := range page.Messages {
			if err := c.storeMessage(message); err != nil {
				return err
			}
		}
		c.syncedRevision, hasMore = page.Revision, page.HasMore
	}
	return nil
}

type changesPage struct {
	Messages []receivedMessage
	Revision int64
	HasMore  bool
}

func (c *faultClient) fetchChanges(ctx context.Context) (page changesPage, err error) {
	path := apptest.FormatGroupPath(c.groupID, fmt.Sprintf("/changes?afterRevision=%d", c.syncedRevision))
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.serverURL+path, nil)
	if err != nil {
		return page, err
	}
	request.Header.Set("Authorization", "Bearer "+c.token)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return page, err
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode != http.StatusOK {
		return page, classifyStatus(response.StatusCode)
	}
	err = json.NewDecoder(response.Body).Decode(&page)
	return page, err
}

func classifyStatus(status int) error {
	if status == http.StatusTooManyRequests || status >= http.StatusInternalServerError {
		return fmt.Errorf("retryable status %d", status)
	}
	return fmt.Errorf("%w: status %d", errPermanent, status)
}

// listHistory returns the clientIds in the order in which the app would show them.
func (c *faultClient) listHistory() []uuid.UUID {
	var history []uuid.UUID
	for _, sequence := range slices.Sorted(maps.Keys(c.clientIDBySequence)) {
		history = append(history, c.clientIDBySequence[sequence])
	}
	return history
}
