// Package groups manages groups, their rules and their members.
package groups

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/audit"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/database"
	"porchlight/server/internal/messages"
	"porchlight/server/internal/realtime"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

// Service holds the group operations. The HTTP layer requires the admin role for those under /admin.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	Hub   *realtime.Hub
	Files messages.FileRemover
}

// groupChange is a transaction that holds the lock of one group.
type groupChange struct {
	queries *store.Queries
	group   store.Group
	actorID *uuid.UUID
	now     time.Time
	// formerMemberIDs are removed members, who still get membership.changed.
	formerMemberIDs []uuid.UUID
}

func lockGroup(
	ctx context.Context, queries *store.Queries, now time.Time, actorID *uuid.UUID, groupID uuid.UUID,
) (*groupChange, error) {
	group, err := queries.LockGroup(ctx, groupID)
	if err != nil {
		return nil, apperror.WrapLookup(err, "group", groupID)
	}
	return &groupChange{queries: queries, group: group, actorID: actorID, now: now}, nil
}

// recordAudit stores entry with the actor and the group's current name.
func (c *groupChange) recordAudit(ctx context.Context, entry audit.Entry) error {
	entry.ActorID, entry.GroupName = c.actorID, c.group.Name
	return audit.Record(ctx, c.queries, c.now, entry)
}

// difference is the audit entry of one setting, for the case that it changed.
type difference struct {
	action  api.AuditAction
	changed bool
	detail  string
}

func (c *groupChange) recordDifferences(ctx context.Context, subjectID *uuid.UUID, differences []difference) error {
	for _, setting := range differences {
		if !setting.changed {
			continue
		}
		if err := c.recordAudit(ctx, audit.Entry{Action: setting.action, SubjectID: subjectID, Detail: setting.detail}); err != nil {
			return err
		}
	}
	return nil
}

func (c *groupChange) listAffectedUserIDs(ctx context.Context) ([]uuid.UUID, error) {
	memberIDs, err := c.queries.ListMemberIDs(ctx, c.group.ID)
	if err != nil {
		return nil, fmt.Errorf("list members of group %s: %w", c.group.ID, err)
	}
	return slices.Concat(memberIDs, c.formerMemberIDs), nil
}

// changeGroup runs apply under the group's lock, then publishes the change.
func (s *Service) changeGroup(
	ctx context.Context, caller session.Caller, groupID uuid.UUID, apply func(context.Context, *groupChange) error,
) error {
	return s.commitAndPublish(ctx, func(ctx context.Context, queries *store.Queries) (*groupChange, error) {
		change, err := lockGroup(ctx, queries, s.Clock.Now(), &caller.UserID, groupID)
		if err != nil {
			return nil, err
		}
		return change, apply(ctx, change)
	})
}

// commitAndPublish runs body in a transaction, then tells the members and the administrators. It
// ignores the caller's cancellation, which could otherwise fall between the commit and the events.
func (s *Service) commitAndPublish(
	ctx context.Context, body func(context.Context, *store.Queries) (*groupChange, error),
) error {
	ctx = context.WithoutCancel(ctx)
	var (
		change  *groupChange
		userIDs []uuid.UUID
	)
	err := database.RunTransaction(ctx, s.Pool, func(queries *store.Queries) (err error) {
		if change, err = body(ctx, queries); err != nil {
			return err
		}
		userIDs, err = change.listAffectedUserIDs(ctx)
		return err
	})
	if err != nil {
		return err
	}
	s.Hub.PublishMembershipChanged(change.group.ID, userIDs)
	s.Hub.PublishAdminChanged(ctx, store.New(s.Pool))
	return nil
}
