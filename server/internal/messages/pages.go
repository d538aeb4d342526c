package messages

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/database"
	"porchlight/server/internal/optional"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

const (
	// DefaultPageSize applies when a request has no limit.
	DefaultPageSize = 50
	changesPageSize = 200
)

// ListHistory returns a page of a group's messages, oldest first.
func (s *Service) ListHistory(
	ctx context.Context, caller session.Caller, groupID uuid.UUID, params api.ListMessagesParams,
) (api.MessagePage, error) {
	if params.AfterSequence != nil && params.BeforeSequence != nil {
		return api.MessagePage{}, apperror.New(api.ErrorCodeInvalidRequest, "afterSequence excludes beforeSequence")
	}
	pageSize := optional.GetOrDefault(params.Limit, DefaultPageSize)
	if params.AfterSequence != nil {
		return s.readPage(ctx, caller, groupID, pageSize, func(queries *store.Queries, rowLimit int) ([]store.MessageDetail, error) {
			return queries.ListMessagesAfter(ctx, store.ListMessagesAfterParams{
				GroupID: groupID, AfterSequence: *params.AfterSequence, RowLimit: rowLimit,
			})
		})
	}
	page, err := s.readPage(ctx, caller, groupID, pageSize, func(queries *store.Queries, rowLimit int) ([]store.MessageDetail, error) {
		return queries.ListMessagesBefore(ctx, store.ListMessagesBeforeParams{
			GroupID: groupID, BeforeSequence: optional.GetOrDefault(params.BeforeSequence, math.MaxInt64), RowLimit: rowLimit,
		})
	})
	slices.Reverse(page.Messages)
	return page, err
}

// ListChanges returns the messages whose last change follows afterRevision, in revision order.
func (s *Service) ListChanges(
	ctx context.Context, caller session.Caller, groupID uuid.UUID, afterRevision int64,
) (api.MessagePage, error) {
	page, err := s.readPage(ctx, caller, groupID, changesPageSize, func(queries *store.Queries, rowLimit int) ([]store.MessageDetail, error) {
		return queries.ListChangedMessages(ctx, store.ListChangedMessagesParams{
			GroupID: groupID, AfterRevision: afterRevision, RowLimit: rowLimit,
		})
	})
	if page.HasMore {
		page.Revision = page.Messages[len(page.Messages)-1].Revision
	}
	return page, err
}

// ListGallery returns the messages with available media, newest first, without view-once media.
func (s *Service) ListGallery(
	ctx context.Context, caller session.Caller, groupID uuid.UUID, params api.ListGalleryParams,
) (api.MessagePage, error) {
	pageSize := optional.GetOrDefault(params.Limit, DefaultPageSize)
	return s.readPage(ctx, caller, groupID, pageSize, func(queries *store.Queries, rowLimit int) ([]store.MessageDetail, error) {
		return queries.ListGalleryMessages(ctx, store.ListGalleryMessagesParams{
			GroupID:        groupID,
			Documents:      params.Section == api.GallerySectionDocuments,
			BeforeSequence: optional.GetOrDefault(params.BeforeSequence, math.MaxInt64),
			Now:            s.clock.Now(),
			RowLimit:       rowLimit,
		})
	})
}

// readPage reads the membership, the group's revision and the rows from one snapshot.
func (s *Service) readPage(
	ctx context.Context, caller session.Caller, groupID uuid.UUID, pageSize int,
	listRows func(queries *store.Queries, rowLimit int) ([]store.MessageDetail, error),
) (api.MessagePage, error) {
	var page api.MessagePage
	err := database.ReadSnapshot(ctx, s.pool, func(queries *store.Queries) error {
		access, err := queries.GetGroupAccess(ctx, groupID, caller.UserID)
		if err != nil {
			return apperror.WrapLookup(err, "group", groupID)
		}
		rows, err := listRows(queries, pageSize+1)
		if err != nil {
			return fmt.Errorf("list messages of group %s: %w", groupID, err)
		}
		messages, err := BuildMessages(ctx, queries, s.clock.Now(), caller.UserID, rows[:min(len(rows), pageSize)])
		if err != nil {
			return err
		}
		page = api.MessagePage{Messages: messages, Revision: access.Group.Revision, HasMore: len(rows) > pageSize}
		return nil
	})
	return page, err
}
