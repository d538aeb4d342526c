package messages

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/database"
	"porchlight/server/internal/optional"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

// errNotInserted means that the clientId is a duplicate or that the sender may not post.
var errNotInserted = errors.New("message was not inserted")

// insertion is a stored message and the members at the time of its commit.
type insertion struct {
	message   resolvedMessage
	memberIDs []uuid.UUID
}

// Send stores a message and publishes message.new. A repeated clientId returns the first message.
// The sender's read marker stays: a message queued offline does not prove that earlier ones were read.
func (s *Service) Send(
	ctx context.Context, caller session.Caller, groupID uuid.UUID, request api.NewMessage,
) (api.Message, error) {
	viewOnce := optional.GetOrDefault(request.ViewOnce, false)
	if err := validateShape(request, viewOnce); err != nil {
		return api.Message{}, err
	}
	text, err := normalizeText(request.Kind, request.Text)
	if err != nil {
		return api.Message{}, err
	}
	if err := s.sendLimiter.Consume(caller.DeviceID); err != nil {
		return api.Message{}, err
	}

	ctx, endWrite := s.beginWrite(ctx, groupID)
	defer endWrite()
	params := store.InsertMessageParams{
		// Time-ordered ids keep inserts on the last page of the primary key.
		ID:        uuid.Must(uuid.NewV7()),
		GroupID:   groupID,
		SenderID:  caller.UserID,
		ClientID:  request.ClientID,
		Kind:      string(request.Kind),
		Text:      text,
		ReplyToID: request.ReplyToID,
		ViewOnce:  viewOnce,
		CreatedAt: s.clock.Now(),
	}
	var inserted insertion
	if request.ReplyToID == nil && request.MediaID == nil {
		inserted, err = insertMessage(ctx, s.pool, params)
	} else {
		inserted, err = s.insertWithReferences(ctx, params, request.MediaID)
	}
	if errors.Is(err, errNotInserted) {
		return s.findDuplicate(ctx, params)
	}
	if err != nil {
		return api.Message{}, err
	}
	s.publishMessage(api.MessageFrameTypeMessageNew, inserted.message, inserted.memberIDs)
	return inserted.message.buildForViewer(caller.UserID), nil
}

// insertMessage takes one round trip. The returned message has no quote or media yet.
func insertMessage(ctx context.Context, sender store.BatchSender, params store.InsertMessageParams) (insertion, error) {
	row, err := store.LockGroupAndInsertMessage(ctx, sender, params)
	if err != nil {
		return insertion{}, apperror.WrapLookup(err, "group", params.GroupID)
	}
	if row.Sequence == 0 {
		return insertion{}, errNotInserted
	}
	message := toMessage(store.MessageDetail{
		ID:         params.ID,
		GroupID:    params.GroupID,
		SenderID:   params.SenderID,
		SenderName: row.SenderName,
		ClientID:   params.ClientID,
		Sequence:   row.Sequence,
		Revision:   row.Sequence,
		Kind:       params.Kind,
		Text:       params.Text,
		CreatedAt:  params.CreatedAt,
	})
	return insertion{message: resolvedMessage{Message: message}, memberIDs: row.MemberIds}, nil
}

// insertWithReferences checks the quote and the media under the group's lock, and rolls the insert
// back when either is refused.
func (s *Service) insertWithReferences(
	ctx context.Context, params store.InsertMessageParams, mediaID *uuid.UUID,
) (inserted insertion, err error) {
	var storageKey string
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		queries := store.New(tx)
		if inserted, err = insertMessage(ctx, tx, params); err != nil {
			return err
		}
		if params.ReplyToID != nil {
			if _, err := GetSequence(ctx, queries, params.GroupID, *params.ReplyToID); err != nil {
				return err
			}
		}
		if mediaID != nil {
			if storageKey, err = attachMedia(ctx, queries, params, *mediaID); err != nil {
				return err
			}
		}
		inserted.message, err = loadMessage(ctx, queries, params.CreatedAt, params.ID)
		return err
	})
	if err == nil && params.ViewOnce {
		s.files.RemoveThumbnail(storageKey)
	}
	return inserted, err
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

// findDuplicate returns the first message with the clientId of params. Without one, it was the
// posting policy that prevented the insert.
func (s *Service) findDuplicate(ctx context.Context, params store.InsertMessageParams) (api.Message, error) {
	first, err := s.queries.GetMessageIDByClientID(ctx, params.SenderID, params.ClientID)
	switch {
	case database.IsNoRows(err):
		return api.Message{}, newPostingForbiddenError(params.GroupID)
	case err != nil:
		return api.Message{}, fmt.Errorf("read message with clientId %s: %w", params.ClientID, err)
	case first.GroupID != params.GroupID:
		return api.Message{}, apperror.New(api.ErrorCodeInvalidRequest, "clientId %s belongs to another group", params.ClientID)
	}
	message, err := loadMessage(ctx, s.queries, params.CreatedAt, first.ID)
	return message.buildForViewer(params.SenderID), err
}
