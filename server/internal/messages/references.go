package messages

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/database"
	"porchlight/server/internal/store"
)

// insertWithReferences checks the quote and the media under the group's lock, and rolls the insert
// back when either is refused.
func (s *Service) insertWithReferences(ctx context.Context, send pendingSend) (result sendResult, memberIDs []uuid.UUID) {
	params := send.params
	var storageKey string
	result.err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		queries := store.New(tx)
		var results []sendResult
		if results, memberIDs = insertMessages(ctx, tx, []pendingSend{send}); results[0].err != nil {
			return results[0].err
		}
		if params.ReplyToID != nil {
			if _, err := GetSequence(ctx, queries, params.GroupID, *params.ReplyToID); err != nil {
				return err
			}
		}
		if send.mediaID != nil {
			if storageKey, err = attachMedia(ctx, queries, params, *send.mediaID); err != nil {
				return err
			}
		}
		result.message, err = loadMessage(ctx, queries, params.CreatedAt, params.ID)
		return err
	})
	if result.err == nil && params.ViewOnce {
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

func attachMedia(
	ctx context.Context, queries *store.Queries, params store.InsertMessageParams, mediaID uuid.UUID,
) (storageKey string, err error) {
	upload, err := queries.GetAttachableMedia(ctx, store.GetAttachableMediaParams{
		ID: mediaID, GroupID: params.GroupID, UploaderID: params.SenderID, Now: params.CreatedAt,
	})
	switch {
	case database.IsNoRows(err):
		return "", apperror.New(api.ErrorCodeMediaUnavailable, "media %s is not an unsent upload of the caller to this group", mediaID)
	case err != nil:
		return "", fmt.Errorf("read media %s: %w", mediaID, err)
	case !upload.KindAllowed:
		return "", apperror.New(api.ErrorCodeMediaTypeForbidden, "allowedMedia of the group excludes %s", upload.Kind)
	case upload.Kind != params.Kind:
		return "", apperror.New(api.ErrorCodeInvalidRequest, "kind is %s, but media %s is %s", params.Kind, mediaID, upload.Kind)
	}
	if err := queries.AttachMessageMedia(ctx, &mediaID, params.ID); err != nil {
		return "", fmt.Errorf("attach media %s: %w", mediaID, err)
	}
	if params.ViewOnce {
		if err := queries.PrepareViewOnceMessage(ctx, params.ID); err != nil {
			return "", fmt.Errorf("store view-once recipients: %w", err)
		}
	}
	return upload.StorageKey, nil
}
