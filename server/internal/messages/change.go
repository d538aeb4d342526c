package messages

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/audit"
	"porchlight/server/internal/database"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

const editWindow = 24 * time.Hour

// ChangeFunc changes a message while its group is locked, and reports whether it changed anything.
type ChangeFunc = func(ctx context.Context, queries *store.Queries) (changed bool, err error)

// memberChange is the state that a member's change starts from, read under the group's lock.
type memberChange struct {
	queries *store.Queries
	access  store.GetGroupAccessRow
	message store.Message
	now     time.Time
}

// Change runs change in a transaction and, when it changed the message, increments the revision
// and publishes message.updated. It must not be called inside another transaction.
func (s *Service) Change(ctx context.Context, groupID, messageID uuid.UUID, change ChangeFunc) error {
	_, err := s.applyChange(ctx, groupID, messageID, api.MessageFrameTypeMessageUpdated, change)
	return err
}

// Edit replaces the text of the caller's own message. No earlier text is kept.
func (s *Service) Edit(ctx context.Context, caller session.Caller, messageID uuid.UUID, input string) (api.Message, error) {
	return s.applyMemberChange(ctx, caller, messageID, api.MessageFrameTypeMessageUpdated,
		func(ctx context.Context, state memberChange) (bool, error) {
			message := state.message
			switch {
			case message.SenderID != caller.UserID:
				return false, apperror.New(api.ErrorCodeForbidden, "only the sender can edit message %s", messageID)
			case message.DeletedAt != nil:
				return false, newMessageDeletedError(messageID)
			case !state.access.PostingAllowed:
				return false, newPostingForbiddenError(message.GroupID)
			case state.now.Sub(message.CreatedAt) > editWindow:
				return false, apperror.New(api.ErrorCodeEditWindowClosed, "message %s is older than %s", messageID, editWindow)
			}
			text, err := normalizeText(api.MessageKind(message.Kind), &input)
			if err != nil {
				return false, err
			}
			rowCount, err := state.queries.UpdateMessageText(ctx, store.UpdateMessageTextParams{
				ID: messageID, Text: text, EditedAt: &state.now,
			})
			return rowCount > 0, err
		})
}

// Delete erases a message with its reactions and files, for its sender or for an administrator who
// belongs to its group.
func (s *Service) Delete(ctx context.Context, caller session.Caller, messageID uuid.UUID) error {
	var storageKeys []string
	message, err := s.applyMemberChange(ctx, caller, messageID, api.MessageFrameTypeMessageDeleted,
		func(ctx context.Context, state memberChange) (bool, error) {
			isModeration := state.message.SenderID != caller.UserID
			if isModeration && state.access.Role != string(api.RoleAdmin) {
				return false, apperror.New(api.ErrorCodeForbidden, "only the sender or an administrator can delete message %s", messageID)
			}
			if state.message.DeletedAt != nil {
				return false, nil
			}
			err := state.queries.EraseMessage(ctx, store.EraseMessageParams{
				ID: messageID, DeletedAt: &state.now, RemovedByAdmin: isModeration,
			})
			if err != nil {
				return false, err
			}
			if storageKeys, err = state.queries.DeleteMessageMedia(ctx, state.message.MediaID); err != nil {
				return false, err
			}
			if !isModeration {
				return true, nil
			}
			return true, audit.Record(ctx, state.queries, state.now, audit.Entry{
				Action:    api.AuditActionMessageRemoved,
				ActorID:   &caller.UserID,
				SubjectID: &state.message.SenderID,
				GroupName: state.access.Group.Name,
			})
		})
	if err != nil {
		return err
	}
	s.files.RemoveFiles(storageKeys...)
	if message.RemovedByAdmin {
		s.hub.PublishAdminChanged(ctx, s.queries)
	}
	return nil
}

// SetReaction sets or replaces the caller's reaction. Members who may not post can still react.
func (s *Service) SetReaction(
	ctx context.Context, caller session.Caller, messageID uuid.UUID, emoji api.Emoji,
) (api.Message, error) {
	return s.applyMemberChange(ctx, caller, messageID, api.MessageFrameTypeReactionChanged,
		func(ctx context.Context, state memberChange) (bool, error) {
			if state.message.DeletedAt != nil {
				return false, newMessageDeletedError(messageID)
			}
			rowCount, err := state.queries.UpsertReaction(ctx, store.UpsertReactionParams{
				MessageID: messageID, UserID: caller.UserID, Emoji: string(emoji), CreatedAt: state.now,
			})
			return rowCount > 0, err
		})
}

// RemoveReaction removes the caller's reaction, if there is one.
func (s *Service) RemoveReaction(ctx context.Context, caller session.Caller, messageID uuid.UUID) (api.Message, error) {
	return s.applyMemberChange(ctx, caller, messageID, api.MessageFrameTypeReactionChanged,
		func(ctx context.Context, state memberChange) (bool, error) {
			rowCount, err := state.queries.DeleteReaction(ctx, messageID, caller.UserID)
			return rowCount > 0, err
		})
}

// applyMemberChange is applyChange for a caller who must belong to the message's group.
func (s *Service) applyMemberChange(
	ctx context.Context, caller session.Caller, messageID uuid.UUID, frameType api.MessageFrameType,
	change func(context.Context, memberChange) (changed bool, err error),
) (api.Message, error) {
	// This read only finds the group to lock. The rules use the second read, under the lock.
	unlocked, err := s.queries.GetVisibleMessage(ctx, messageID, caller.UserID)
	if err != nil {
		return api.Message{}, apperror.WrapLookup(err, "message", messageID)
	}
	message, err := s.applyChange(ctx, unlocked.GroupID, messageID, frameType,
		func(ctx context.Context, queries *store.Queries) (_ bool, err error) {
			state := memberChange{queries: queries, now: s.clock.Now()}
			if state.access, err = queries.GetGroupAccess(ctx, unlocked.GroupID, caller.UserID); err != nil {
				return false, apperror.WrapLookup(err, "message", messageID)
			}
			if state.message, err = queries.GetVisibleMessage(ctx, messageID, caller.UserID); err != nil {
				return false, apperror.WrapLookup(err, "message", messageID)
			}
			return change(ctx, state)
		})
	return message.buildForViewer(caller.UserID), err
}

func (s *Service) applyChange(
	ctx context.Context, groupID, messageID uuid.UUID, frameType api.MessageFrameType, change ChangeFunc,
) (resolvedMessage, error) {
	ctx, endWrite := s.beginWrite(ctx, groupID)
	defer endWrite()
	var (
		message   resolvedMessage
		memberIDs []uuid.UUID
	)
	err := database.RunTransaction(ctx, s.pool, func(queries *store.Queries) error {
		if _, err := queries.LockGroup(ctx, groupID); err != nil {
			return apperror.WrapLookup(err, "group", groupID)
		}
		changed, err := change(ctx, queries)
		if err != nil {
			return err
		}
		if changed {
			if err := queries.IncrementMessageRevision(ctx, messageID, groupID); err != nil {
				return fmt.Errorf("increment revision of group %s: %w", groupID, err)
			}
			if memberIDs, err = queries.ListMemberIDs(ctx, groupID); err != nil {
				return fmt.Errorf("list members of group %s: %w", groupID, err)
			}
		}
		message, err = loadMessage(ctx, queries, s.clock.Now(), messageID)
		return err
	})
	if err != nil {
		s.recordIfUnconfirmed(unconfirmedWrite{groupID, messageID, frameType}, err)
		return resolvedMessage{}, err
	}
	s.publishMessages(frameType, memberIDs, message)
	return message, nil
}

func newMessageDeletedError(messageID uuid.UUID) error {
	return apperror.New(api.ErrorCodeMessageDeleted, "message %s is deleted", messageID)
}
