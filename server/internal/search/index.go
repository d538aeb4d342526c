package search

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"porchlight/server/internal/database"
	"porchlight/server/internal/store"
)

// indexBatchSize bounds how long a send waits for the group's lock.
const indexBatchSize = 200

// UpdateIndex indexes the new and edited messages of every group. A search does the same for its
// own groups first, so this job only keeps that backlog short.
func (s *Service) UpdateIndex(ctx context.Context) error {
	groupIDs, err := store.New(s.Pool).ListUnindexedGroupIDs(ctx)
	if err != nil {
		return fmt.Errorf("list unindexed groups: %w", err)
	}
	for _, groupID := range groupIDs {
		if err := s.indexGroup(ctx, groupID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) indexGroup(ctx context.Context, groupID uuid.UUID) error {
	for hasMore := true; hasMore; {
		err := database.RunTransaction(ctx, s.Pool, func(queries *store.Queries) (err error) {
			hasMore, err = indexBatch(ctx, queries, groupID)
			return err
		})
		if err != nil {
			return fmt.Errorf("index group %s: %w", groupID, err)
		}
	}
	return nil
}

// indexBatch holds the group's lock, so that it cannot store text that is being deleted.
func indexBatch(ctx context.Context, queries *store.Queries, groupID uuid.UUID) (hasMore bool, err error) {
	group, err := queries.LockGroup(ctx, groupID)
	if database.IsNoRows(err) {
		return false, nil
	}
	if err != nil {
		return false, err
	}
	if err := queries.ConfigureSearchPlanner(ctx); err != nil {
		return false, err
	}
	rows, err := queries.ListUnindexedMessages(ctx, store.ListUnindexedMessagesParams{
		GroupID: groupID, AfterRevision: group.SearchRevision, RowLimit: indexBatchSize,
	})
	if err != nil {
		return false, err
	}
	documents := make([]store.InsertSearchDocumentsParams, 0, len(rows))
	for _, row := range rows {
		if words := splitWords(row.Content); len(words) > 0 && !row.HasDocument {
			documents = append(documents, store.InsertSearchDocumentsParams{
				MessageID: row.ID,
				GroupID:   groupID,
				Content:   strings.Join(words, " "),
				CreatedAt: row.CreatedAt,
				Keys:      buildDocumentKeys(groupID, words),
			})
		}
	}
	if _, err := queries.InsertSearchDocuments(ctx, documents); err != nil {
		return false, err
	}
	indexedRevision := group.Revision
	if hasMore = len(rows) == indexBatchSize; hasMore {
		indexedRevision = rows[len(rows)-1].Revision
	}
	return hasMore, queries.UpdateSearchRevision(ctx, indexedRevision, groupID)
}
