package messages

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/database"
	"porchlight/server/internal/store"
)

// insertWithReferences checks the quote and the media under the group's lock, and rolls the insert
// back when either is refused.
func (s *Service) insertWithReferences(ctx context.Context, send pendingSend) (result sendResult, memberIDs []uuid.UUID) {
	draft := send.draft
	var storageKey string
	result.err = database.RunTransaction(ctx, s.pool, func(queries *store.Queries) (err error) {
		var results []sendResult
		if results, memberIDs = insertMessages(ctx, queries, []pendingSend{send}); results[0].err != nil {
			return results[0].err
		}
		if draft.ReplyToID != nil {
			if _, err := GetSequence(ctx, queries, draft.GroupID, *draft.ReplyToID); err != nil {
				return err
			}
		}
		if draft.MediaID != nil {
			if storageKey, err = attachMedia(ctx, queries, draft); err != nil {
				return err
			}
		}
		result.message, err = loadMessage(ctx, queries, draft.CreatedAt, draft.ID)
		return err
	})
	if result.err == nil && draft.ViewOnce {
		s.files.RemoveThumbnail(storageKey)
	}
	return result, memberIDs
}

// GetSequence returns the sequence of a message that a request body refers to. An unknown message
// is a 400, because the app takes a 404 to mean that it lost the group.
func GetSequence(ctx context.Context, queries *store.Queries, groupID, messageID uuid.UUID) (int64, error) {
	sequence, err := queries.GetMessageSequence(ctx, messageID, groupID)
	if database.IsNoRows(err) {
		return 0, apperror.New(api.ErrorCodeInvalidRequest, "message %s is not in group %s", messageID, groupID)
	}
	return sequence, err
}

func attachMedia(ctx context.Context, queries *store.Queries, draft store.MessageDetail) (storageKey string, err error) {
	mediaID := *draft.MediaID
	upload, err := queries.GetAttachableMedia(ctx, store.GetAttachableMediaParams{
		ID: mediaID, GroupID: draft.GroupID, UploaderID: draft.SenderID, Now: draft.CreatedAt,
	})
	switch {
	case database.IsNoRows(err):
		return "", apperror.New(api.ErrorCodeMediaUnavailable, "media %s is not an unsent upload of the caller to this group", mediaID)
	case err != nil:
		return "", fmt.Errorf("read media %s: %w", mediaID, err)
	case !upload.KindAllowed:
		return "", apperror.New(api.ErrorCodeMediaTypeForbidden, "allowedMedia of the group excludes %s", upload.Kind)
	case upload.Kind != draft.Kind:
		return "", apperror.New(api.ErrorCodeInvalidRequest, "kind is %s, but media %s is %s", draft.Kind, mediaID, upload.Kind)
	}
	if err := queries.AttachMessageMedia(ctx, &mediaID, draft.ID); err != nil {
		return "", fmt.Errorf("attach media %s: %w", mediaID, err)
	}
	if draft.ViewOnce {
		if err := queries.PrepareViewOnceMessage(ctx, draft.ID); err != nil {
			return "", fmt.Errorf("store view-once recipients: %w", err)
		}
	}
	return upload.StorageKey, nil
}
