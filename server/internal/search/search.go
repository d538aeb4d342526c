// Package search finds messages by parts of their text, caption or file name. Its index follows
// each group's revision after the send, so that a send does not pay for it.
package search

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/database"
	"porchlight/server/internal/messages"
	"porchlight/server/internal/optional"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

// recentDocumentCount is the number of newest documents that are scanned before the index is used.
const recentDocumentCount = 10_000

// Service searches messages and maintains their index.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}

// FindMessages returns a page of the matching messages in the caller's groups, newest first.
func (s *Service) FindMessages(ctx context.Context, caller session.Caller, params api.SearchMessagesParams) (api.SearchPage, error) {
	position, err := parseCursor(params.Cursor)
	if err != nil {
		return api.SearchPage{}, err
	}
	groupIDs, err := s.prepareGroups(ctx, caller, params.GroupID)
	if err != nil {
		return api.SearchPage{}, err
	}
	page := api.SearchPage{Messages: []api.Message{}}
	parsed := parseQuery(params.Query)
	if len(parsed.patterns) == 0 || len(groupIDs) == 0 {
		return page, nil
	}
	pageSize := optional.GetOrDefault(params.Limit, messages.DefaultPageSize)
	err = database.ReadSnapshot(ctx, s.Pool, func(queries *store.Queries) error {
		messageIDs, err := findMessageIDs(ctx, queries, groupIDs, parsed, position, pageSize+1)
		if err != nil {
			return fmt.Errorf("search documents: %w", err)
		}
		rows, err := queries.ListMessagesByID(ctx, messageIDs[:min(len(messageIDs), pageSize)])
		if err != nil {
			return fmt.Errorf("read search results: %w", err)
		}
		if page.Messages, err = messages.BuildMessages(ctx, queries, s.Clock.Now(), caller.UserID, rows); err != nil {
			return err
		}
		if len(messageIDs) > pageSize {
			page.NextCursor = new(formatCursor(page.Messages[pageSize-1]))
		}
		return nil
	})
	return page, err
}

// prepareGroups returns the groups to search, after bringing their index up to date.
func (s *Service) prepareGroups(ctx context.Context, caller session.Caller, groupID *uuid.UUID) ([]uuid.UUID, error) {
	groups, err := store.New(s.Pool).ListSearchableGroups(ctx, caller.UserID, groupID)
	if err != nil {
		return nil, fmt.Errorf("list groups of user %s: %w", caller.UserID, err)
	}
	if groupID != nil && len(groups) == 0 {
		return nil, apperror.NewNotFound("group", *groupID)
	}
	groupIDs := make([]uuid.UUID, len(groups))
	for index, group := range groups {
		groupIDs[index] = group.ID
		if !group.Indexed {
			if err := s.indexGroup(ctx, group.ID); err != nil {
				return nil, err
			}
		}
	}
	return groupIDs, nil
}

// findMessageIDs scans the newest documents first. The index returns every match in no order, which
// is slow for a frequent word; such a word fills the page from the scan.
func findMessageIDs(
	ctx context.Context, queries *store.Queries, groupIDs []uuid.UUID, parsed query, position cursor, rowLimit int,
) ([]uuid.UUID, error) {
	if err := queries.ConfigureSearchPlanner(ctx); err != nil {
		return nil, err
	}
	messageIDs, err := queries.SearchRecentDocuments(ctx, store.SearchRecentDocumentsParams{
		GroupIds:   groupIDs,
		Patterns:   parsed.patterns,
		BeforeTime: position.createdAt,
		BeforeID:   position.messageID,
		ScanLimit:  recentDocumentCount,
		RowLimit:   rowLimit,
	})
	if err != nil || len(messageIDs) == rowLimit {
		return messageIDs, err
	}
	groupKeys := make([]int32, len(groupIDs))
	for index, groupID := range groupIDs {
		groupKeys[index] = buildGroupKey(groupID)
	}
	return queries.SearchAllDocuments(ctx, store.SearchAllDocumentsParams{
		GroupIds:   groupIDs,
		Patterns:   parsed.patterns,
		QueryKeys:  parsed.keys,
		GroupKeys:  groupKeys,
		BeforeTime: position.createdAt,
		BeforeID:   position.messageID,
		RowLimit:   rowLimit,
	})
}
