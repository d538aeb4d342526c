package groups

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/audit"
	"porchlight/server/internal/store"
)

// AddMember adds userID to groupID in the caller's transaction, and does nothing for an existing
// member. It returns the members, who get membership.changed after the commit. A transaction that
// adds to several groups must do so in id order, to avoid a deadlock.
func AddMember(
	ctx context.Context, queries *store.Queries, now time.Time, actorID *uuid.UUID, groupID, userID uuid.UUID,
) ([]uuid.UUID, error) {
	group, err := queries.LockGroup(ctx, groupID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apperror.New(api.ErrorCodeNotFound, "group %s does not exist", groupID)
	}
	if err != nil {
		return nil, fmt.Errorf("lock group %s: %w", groupID, err)
	}
	rowCount, err := queries.InsertMembership(ctx, store.InsertMembershipParams{
		GroupID: group.ID, UserID: userID, LastReadSequence: group.Revision, JoinedAt: now,
	})
	if err != nil {
		return nil, fmt.Errorf("add user %s to group %s: %w", userID, group.ID, err)
	}
	if rowCount > 0 {
		entry := audit.Entry{Action: api.AuditActionMemberAdded, ActorID: actorID, SubjectID: &userID, GroupName: group.Name}
		if err := audit.Record(ctx, queries, now, entry); err != nil {
			return nil, err
		}
	}
	return queries.ListMemberIDs(ctx, groupID)
}
