package audit

import (
	"context"
	"fmt"

	"porchlight/server/api"
	"porchlight/server/internal/optional"
	"porchlight/server/internal/store"
)

const defaultPageSize = 50

// List returns a page of the log, newest first.
func List(ctx context.Context, queries *store.Queries, parameters api.ListAuditEntriesParams) (api.AuditPage, error) {
	pageSize := optional.GetOrDefault(parameters.Limit, defaultPageSize)
	rows, err := queries.ListAuditEntries(ctx, parameters.BeforeID, int64(pageSize)+1)
	if err != nil {
		return api.AuditPage{}, fmt.Errorf("list audit entries: %w", err)
	}
	page := api.AuditPage{Entries: []api.AuditEntry{}, HasMore: len(rows) > pageSize}
	for _, row := range rows[:min(len(rows), pageSize)] {
		page.Entries = append(page.Entries, api.AuditEntry{
			ID:          row.ID,
			Action:      api.AuditAction(row.Action),
			ActorName:   row.ActorName,
			SubjectName: row.SubjectName,
			GroupName:   row.GroupName,
			Detail:      row.Detail,
			CreatedAt:   row.CreatedAt,
		})
	}
	return page, nil
}
