// Package audit records who changed access or rules, and when. It never holds message content.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/store"
)

// Entry describes one action.
type Entry struct {
	Action api.AuditAction
	// ActorID is nil for an operator command.
	ActorID   *uuid.UUID
	SubjectID *uuid.UUID
	GroupName string
	Detail    string
}

// Record stores entry. Pass the queries of the transaction that performs the action.
func Record(ctx context.Context, queries *store.Queries, now time.Time, entry Entry) error {
	err := queries.InsertAuditEntry(ctx, store.InsertAuditEntryParams{
		Action:    string(entry.Action),
		ActorID:   entry.ActorID,
		SubjectID: entry.SubjectID,
		GroupName: entry.GroupName,
		Detail:    entry.Detail,
		CreatedAt: now,
	})
	if err != nil {
		return fmt.Errorf("record audit action %s: %w", entry.Action, err)
	}
	return nil
}
