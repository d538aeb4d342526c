package groups

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/audit"
	"porchlight/server/internal/optional"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
	"porchlight/server/internal/usertext"
)

// AddMember adds userID to groupID in the caller's transaction, and does nothing for an existing
// member. It returns the members, who get membership.changed after the commit. A transaction that
// adds to several groups must do so in id order, to avoid a deadlock.
func AddMember(
	ctx context.Context, queries *store.Queries, now time.Time, actorID *uuid.UUID, groupID, userID uuid.UUID,
) ([]uuid.UUID, error) {
	change, err := lockGroup(ctx, queries, now, actorID, groupID)
	if err != nil {
		return nil, err
	}
	if _, err := change.addMember(ctx, userID); err != nil {
		return nil, err
	}
	return change.listAffectedUserIDs(ctx)
}

// PutMember adds a member or changes their permissions. An omitted permission keeps its value.
func (s *Service) PutMember(
	ctx context.Context, caller session.Caller, groupID, userID uuid.UUID, permissions api.MemberPermissions,
) (member api.GroupMember, err error) {
	err = s.changeGroup(ctx, caller, groupID, func(ctx context.Context, change *groupChange) error {
		previous, err := change.addMember(ctx, userID)
		if err != nil {
			return err
		}
		member = previous
		member.CanPost = optional.GetOrDefault(permissions.CanPost, previous.CanPost)
		member.CanDownload = optional.GetOrDefault(permissions.CanDownload, previous.CanDownload)
		err = change.queries.UpdateMemberPermissions(ctx, store.UpdateMemberPermissionsParams{
			GroupID: groupID, UserID: userID, CanPost: member.CanPost, CanDownload: member.CanDownload,
		})
		if err != nil {
			return fmt.Errorf("update permissions of user %s: %w", userID, err)
		}
		return change.recordDifferences(ctx, &userID, []difference{
			{api.AuditActionMemberPostingChanged, member.CanPost != previous.CanPost, strconv.FormatBool(member.CanPost)},
			{api.AuditActionMemberDownloadChanged, member.CanDownload != previous.CanDownload, strconv.FormatBool(member.CanDownload)},
		})
	})
	return member, err
}

// RemoveMember removes userID from a group. It succeeds when the user is not a member.
func (s *Service) RemoveMember(ctx context.Context, caller session.Caller, groupID, userID uuid.UUID) error {
	return s.changeGroup(ctx, caller, groupID, func(ctx context.Context, change *groupChange) error {
		return change.removeMember(ctx, userID, api.AuditActionMemberRemoved)
	})
}

// Leave removes the caller from a group.
func (s *Service) Leave(ctx context.Context, caller session.Caller, groupID uuid.UUID) error {
	return s.changeGroup(ctx, caller, groupID, func(ctx context.Context, change *groupChange) error {
		if _, err := change.queries.GetGroupAccess(ctx, groupID, caller.UserID); err != nil {
			return apperror.WrapLookup(err, "group", groupID)
		}
		return change.removeMember(ctx, caller.UserID, api.AuditActionMemberLeft)
	})
}

// addMember returns the new or existing member.
func (c *groupChange) addMember(ctx context.Context, userID uuid.UUID) (api.GroupMember, error) {
	rowCount, err := c.queries.InsertMembership(ctx, store.InsertMembershipParams{
		GroupID: c.group.ID, UserID: userID, LastReadSequence: c.group.Revision, JoinedAt: c.now,
	})
	if err != nil {
		return api.GroupMember{}, fmt.Errorf("add user %s to group %s: %w", userID, c.group.ID, err)
	}
	if rowCount > 0 {
		if err := c.recordAudit(ctx, audit.Entry{Action: api.AuditActionMemberAdded, SubjectID: &userID}); err != nil {
			return api.GroupMember{}, err
		}
	}
	row, err := c.queries.GetGroupMember(ctx, c.group.ID, userID)
	if err != nil {
		return api.GroupMember{}, apperror.WrapLookup(err, "user", userID)
	}
	return toMember(store.ListGroupMembersRow(row)), nil
}

func (c *groupChange) removeMember(ctx context.Context, userID uuid.UUID, action api.AuditAction) error {
	rowCount, err := c.queries.DeleteMembership(ctx, c.group.ID, userID)
	if err != nil {
		return fmt.Errorf("remove user %s from group %s: %w", userID, c.group.ID, err)
	}
	if rowCount == 0 {
		return nil
	}
	c.formerMemberIDs = append(c.formerMemberIDs, userID)
	return c.recordAudit(ctx, audit.Entry{Action: action, SubjectID: &userID})
}

// listMembers returns the members of each of groupIDs, by name. A group may have none.
func listMembers(ctx context.Context, queries *store.Queries, groupIDs ...uuid.UUID) (map[uuid.UUID][]api.GroupMember, error) {
	rows, err := queries.ListGroupMembers(ctx, groupIDs)
	if err != nil {
		return nil, fmt.Errorf("list group members: %w", err)
	}
	usertext.SortByName(rows, func(row store.ListGroupMembersRow) string { return row.DisplayName })
	membersByGroup := make(map[uuid.UUID][]api.GroupMember, len(groupIDs))
	for _, groupID := range groupIDs {
		membersByGroup[groupID] = []api.GroupMember{}
	}
	for _, row := range rows {
		membersByGroup[row.Membership.GroupID] = append(membersByGroup[row.Membership.GroupID], toMember(row))
	}
	return membersByGroup, nil
}

func toMember(row store.ListGroupMembersRow) api.GroupMember {
	return api.GroupMember{
		UserID:      row.Membership.UserID,
		DisplayName: row.DisplayName,
		Role:        api.Role(row.Role),
		Status:      api.UserStatus(row.Status),
		CanPost:     row.Membership.CanPost,
		CanDownload: row.Membership.CanDownload,
		JoinedAt:    row.Membership.JoinedAt,
	}
}
