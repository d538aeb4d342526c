package messages

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/database"
	"porchlight/server/internal/optional"
	"porchlight/server/internal/store"
)

// errNotInserted means that the clientId is a duplicate or that the sender may not post.
var errNotInserted = errors.New("message was not inserted")

// insertMessages takes one round trip, and also returns the members at the time of the insert. With
// the queries of a pool, it has committed on return. The returned messages have no quote or media.
func insertMessages(ctx context.Context, queries *store.Queries, batch []pendingSend) ([]sendResult, []uuid.UUID) {
	groupID := batch[0].draft.GroupID
	inserted, err := queries.InsertMessages(ctx, buildInsertParams(batch))
	if err != nil {
		return failBatch(batch, fmt.Errorf("insert messages into group %s: %w", groupID, err)), nil
	}
	results := make([]sendResult, len(batch))
	for index, send := range batch {
		row, sequence := send.draft, inserted.Sequences[index]
		switch {
		case sequence > 0:
			row.Sequence, row.Revision, row.SenderName = sequence, sequence, inserted.SenderNames[index]
			results[index].message.Message = toMessage(row)
		case slices.Contains(inserted.MemberIds, row.SenderID):
			results[index].err = errNotInserted
		default:
			results[index].err = apperror.NewNotFound("group", groupID)
		}
	}
	return results, inserted.MemberIds
}

func buildInsertParams(batch []pendingSend) store.InsertMessagesParams {
	params := store.InsertMessagesParams{GroupID: batch[0].draft.GroupID}
	for _, send := range batch {
		params.Ids = append(params.Ids, send.draft.ID)
		params.SenderIds = append(params.SenderIds, send.draft.SenderID)
		params.ClientIds = append(params.ClientIds, send.draft.ClientID)
		params.Kinds = append(params.Kinds, send.draft.Kind)
		params.Texts = append(params.Texts, optional.GetOrDefault(send.draft.Text, ""))
		params.ReplyToIds = append(params.ReplyToIds, optional.GetOrDefault(send.draft.ReplyToID, uuid.Nil))
		params.ViewOnceFlags = append(params.ViewOnceFlags, send.draft.ViewOnce)
		params.CreationTimes = append(params.CreationTimes, send.draft.CreatedAt)
	}
	return params
}

// findDuplicate returns the first message with the clientId of draft. Without one, it was the
// posting policy that prevented the insert.
func (s *Service) findDuplicate(ctx context.Context, draft store.MessageDetail) (resolvedMessage, error) {
	first, err := s.queries.GetMessageIDByClientID(ctx, draft.SenderID, draft.ClientID)
	switch {
	case database.IsNoRows(err):
		return resolvedMessage{}, newPostingForbiddenError(draft.GroupID)
	case err != nil:
		return resolvedMessage{}, fmt.Errorf("read message with clientId %s: %w", draft.ClientID, err)
	case first.GroupID != draft.GroupID:
		return resolvedMessage{}, apperror.New(api.ErrorCodeInvalidRequest, "clientId %s belongs to another group", draft.ClientID)
	}
	return loadMessage(ctx, s.queries, draft.CreatedAt, first.ID)
}
