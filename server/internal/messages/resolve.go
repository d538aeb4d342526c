package messages

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/media"
	"porchlight/server/internal/store"
)

// resolvedMessage is a message with everything except the fields that depend on its viewer.
type resolvedMessage struct {
	api.Message
	// recipientIDs and openerIDs are set for a view-once message.
	recipientIDs []uuid.UUID
	openerIDs    []uuid.UUID
}

func (m resolvedMessage) getViewOnceState(viewerID uuid.UUID) api.ViewOnceState {
	switch {
	case viewerID == m.SenderID:
		return api.ViewOnceStateSent
	case slices.Contains(m.openerIDs, viewerID):
		return api.ViewOnceStateOpened
	case slices.Contains(m.recipientIDs, viewerID):
		return api.ViewOnceStateUnopened
	default:
		return api.ViewOnceStateUnavailable
	}
}

// buildForViewer fills the view-once fields. Only the sender learns how many have opened it.
func (m resolvedMessage) buildForViewer(viewerID uuid.UUID) api.Message {
	message := m.Message
	if m.ViewOnce {
		message.ViewOnceState = new(m.getViewOnceState(viewerID))
		if viewerID == m.SenderID {
			message.OpenedCount = new(len(m.openerIDs))
		}
	}
	return message
}

// BuildMessages returns rows as viewerID sees them. Pass the queries of the snapshot that read rows.
func BuildMessages(
	ctx context.Context, queries *store.Queries, now time.Time, viewerID uuid.UUID, rows []store.MessageDetail,
) ([]api.Message, error) {
	resolvedMessages, err := resolveMessages(ctx, queries, now, rows)
	if err != nil {
		return nil, err
	}
	messages := make([]api.Message, len(rows))
	for index, resolved := range resolvedMessages {
		messages[index] = resolved.buildForViewer(viewerID)
	}
	return messages, nil
}

func loadMessage(ctx context.Context, queries *store.Queries, now time.Time, id uuid.UUID) (resolvedMessage, error) {
	row, err := queries.GetMessage(ctx, id)
	if err != nil {
		return resolvedMessage{}, fmt.Errorf("read message %s: %w", id, err)
	}
	resolvedMessages, err := resolveMessages(ctx, queries, now, []store.MessageDetail{row})
	if err != nil {
		return resolvedMessage{}, err
	}
	return resolvedMessages[0], nil
}

// resolveMessages reads the quotes, media and view-once recipients of rows, one query for each.
func resolveMessages(
	ctx context.Context, queries *store.Queries, now time.Time, rows []store.MessageDetail,
) ([]resolvedMessage, error) {
	var quotedIDs, mediaIDs, viewOnceIDs []uuid.UUID
	for _, row := range rows {
		if row.ReplyToID != nil {
			quotedIDs = append(quotedIDs, *row.ReplyToID)
		}
		if row.MediaID != nil {
			mediaIDs = append(mediaIDs, *row.MediaID)
		}
		if row.ViewOnce {
			viewOnceIDs = append(viewOnceIDs, row.ID)
		}
	}
	quotedRows, err := loadByID(ctx, quotedIDs, queries.ListMessagesByID,
		func(row store.MessageDetail) uuid.UUID { return row.ID })
	if err != nil {
		return nil, err
	}
	mediaRows, err := loadByID(ctx, mediaIDs, queries.ListMessageMedia, func(row store.Media) uuid.UUID { return row.ID })
	if err != nil {
		return nil, err
	}
	recipientRows, err := loadByID(ctx, viewOnceIDs, queries.ListViewOnceRecipients,
		func(row store.ListViewOnceRecipientsRow) uuid.UUID { return row.MessageID })
	if err != nil {
		return nil, err
	}

	messages := make([]resolvedMessage, len(rows))
	for index, row := range rows {
		message := resolvedMessage{Message: toMessage(row)}
		if row.Reactions != nil {
			if err := json.Unmarshal(row.Reactions, &message.Reactions); err != nil {
				return nil, fmt.Errorf("decode reactions of message %s: %w", row.ID, err)
			}
		}
		if row.ReplyToID != nil {
			message.ReplyTo = toQuote(quotedRows[*row.ReplyToID])
		}
		if row.MediaID != nil {
			message.Media = new(media.ToAPI(mediaRows[*row.MediaID], now, row.ViewOnce))
		}
		recipients := recipientRows[row.ID]
		message.recipientIDs, message.openerIDs = recipients.RecipientIds, recipients.OpenerIds
		messages[index] = message
	}
	return messages, nil
}

// loadByID indexes the result of list by id, and skips the query when ids is empty.
func loadByID[Row any](
	ctx context.Context, ids []uuid.UUID, list func(context.Context, []uuid.UUID) ([]Row, error), getID func(Row) uuid.UUID,
) (map[uuid.UUID]Row, error) {
	rowsByID := make(map[uuid.UUID]Row, len(ids))
	if len(ids) == 0 {
		return rowsByID, nil
	}
	rows, err := list(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("read %T: %w", rows, err)
	}
	for _, row := range rows {
		rowsByID[getID(row)] = row
	}
	return rowsByID, nil
}

func toMessage(row store.MessageDetail) api.Message {
	return api.Message{
		ID:             row.ID,
		ClientID:       row.ClientID,
		GroupID:        row.GroupID,
		SenderID:       row.SenderID,
		SenderName:     row.SenderName,
		Sequence:       row.Sequence,
		Revision:       row.Revision,
		Kind:           api.MessageKind(row.Kind),
		Text:           row.Text,
		ReplyToID:      row.ReplyToID,
		MediaID:        row.MediaID,
		ViewOnce:       row.ViewOnce,
		Reactions:      []api.Reaction{},
		CreatedAt:      row.CreatedAt,
		EditedAt:       row.EditedAt,
		DeletedAt:      row.DeletedAt,
		RemovedByAdmin: row.RemovedByAdmin,
	}
}

func toQuote(row store.MessageDetail) *api.Quote {
	return &api.Quote{
		ID:         row.ID,
		Sequence:   row.Sequence,
		Revision:   row.Revision,
		SenderID:   row.SenderID,
		SenderName: row.SenderName,
		Kind:       api.MessageKind(row.Kind),
		Text:       row.Text,
		ViewOnce:   row.ViewOnce,
		DeletedAt:  row.DeletedAt,
	}
}
