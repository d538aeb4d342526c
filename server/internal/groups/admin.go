package groups

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/audit"
	"porchlight/server/internal/database"
	"porchlight/server/internal/optional"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
	"porchlight/server/internal/usertext"
)

var allMediaKinds = []api.MediaKind{api.MediaKindPhoto, api.MediaKindVideo, api.MediaKindPdf}

// ListAll returns every group with its members and without its content.
func (s *Service) ListAll(ctx context.Context) (groups []api.AdminGroup, err error) {
	err = database.ReadSnapshot(ctx, s.Pool, func(queries *store.Queries) error {
		rows, err := queries.ListAllGroups(ctx)
		if err != nil {
			return fmt.Errorf("list groups: %w", err)
		}
		usertext.SortByName(rows, func(row store.Group) string { return row.Name })
		groups, err = buildAdminGroups(ctx, queries, rows...)
		return err
	})
	return groups, err
}

// Create creates a group. The caller becomes a member who can post and download.
func (s *Service) Create(ctx context.Context, caller session.Caller, request api.NewGroup) (created api.AdminGroup, err error) {
	name, err := normalizeName(request.Name)
	if err != nil {
		return api.AdminGroup{}, err
	}
	err = s.commitAndPublish(ctx, func(ctx context.Context, queries *store.Queries) (*groupChange, error) {
		group, err := queries.InsertGroup(ctx, store.InsertGroupParams{
			ID:            uuid.New(),
			Name:          name,
			PostingPolicy: string(optional.GetOrDefault(request.PostingPolicy, api.PostingPolicyAll)),
			AllowedMedia:  normalizeMediaKinds(optional.GetOrDefault(request.AllowedMedia, allMediaKinds)),
			RetentionDays: request.RetentionDays,
			CreatedBy:     caller.UserID,
			CreatedAt:     s.Clock.Now(),
		})
		if err != nil {
			return nil, fmt.Errorf("insert group: %w", err)
		}
		change := &groupChange{queries: queries, group: group, actorID: &caller.UserID, now: group.CreatedAt}
		if err := change.addFirstMembers(ctx, optional.GetOrDefault(request.MemberIds, nil)); err != nil {
			return nil, err
		}
		created, err = change.buildAdminGroup(ctx)
		return change, err
	})
	return created, err
}

func (c *groupChange) addFirstMembers(ctx context.Context, userIDs []uuid.UUID) error {
	if err := c.recordAudit(ctx, audit.Entry{Action: api.AuditActionGroupCreated}); err != nil {
		return err
	}
	_, err := c.queries.InsertMembership(ctx, store.InsertMembershipParams{
		GroupID: c.group.ID, UserID: c.group.CreatedBy, CanPost: true, CanDownload: true, JoinedAt: c.now,
	})
	if err != nil {
		return fmt.Errorf("add creator to group %s: %w", c.group.ID, err)
	}
	for _, userID := range userIDs {
		if _, err := c.addMember(ctx, userID); err != nil {
			return err
		}
	}
	return nil
}

// Update changes a group's name or rules. An omitted field keeps its value.
func (s *Service) Update(
	ctx context.Context, caller session.Caller, groupID uuid.UUID, update api.GroupUpdate,
) (updated api.AdminGroup, err error) {
	err = s.changeGroup(ctx, caller, groupID, func(ctx context.Context, change *groupChange) (err error) {
		previous := change.group
		if change.group, err = applyUpdate(previous, update); err != nil {
			return err
		}
		group := change.group
		err = change.queries.UpdateGroup(ctx, store.UpdateGroupParams{
			ID:            groupID,
			Name:          group.Name,
			PostingPolicy: group.PostingPolicy,
			AllowedMedia:  group.AllowedMedia,
			RetentionDays: group.RetentionDays,
		})
		if err != nil {
			return fmt.Errorf("update group %s: %w", groupID, err)
		}
		err = change.recordDifferences(ctx, nil, []difference{
			{api.AuditActionGroupRenamed, group.Name != previous.Name, previous.Name},
			{api.AuditActionPostingPolicyChanged, group.PostingPolicy != previous.PostingPolicy, group.PostingPolicy},
			{api.AuditActionAllowedMediaChanged, !slices.Equal(group.AllowedMedia, previous.AllowedMedia), strings.Join(group.AllowedMedia, ",")},
			{api.AuditActionRetentionChanged, formatRetention(group) != formatRetention(previous), formatRetention(group)},
		})
		if err != nil {
			return err
		}
		updated, err = change.buildAdminGroup(ctx)
		return err
	})
	return updated, err
}

// Delete deletes a group with its messages and files.
func (s *Service) Delete(ctx context.Context, caller session.Caller, groupID uuid.UUID) error {
	var storageKeys []string
	err := s.changeGroup(ctx, caller, groupID, func(ctx context.Context, change *groupChange) (err error) {
		if change.formerMemberIDs, err = change.listAffectedUserIDs(ctx); err != nil {
			return err
		}
		if storageKeys, err = change.queries.ListGroupStorageKeys(ctx, groupID); err != nil {
			return fmt.Errorf("list files of group %s: %w", groupID, err)
		}
		if err := change.queries.DeleteGroup(ctx, groupID); err != nil {
			return fmt.Errorf("delete group %s: %w", groupID, err)
		}
		return change.recordAudit(ctx, audit.Entry{Action: api.AuditActionGroupDeleted})
	})
	if err != nil {
		return err
	}
	s.Files.RemoveFiles(storageKeys...)
	return nil
}

func applyUpdate(group store.Group, update api.GroupUpdate) (_ store.Group, err error) {
	if update.Name != nil {
		if group.Name, err = normalizeName(*update.Name); err != nil {
			return store.Group{}, err
		}
	}
	if update.PostingPolicy != nil {
		group.PostingPolicy = string(*update.PostingPolicy)
	}
	if update.AllowedMedia != nil {
		group.AllowedMedia = normalizeMediaKinds(*update.AllowedMedia)
	}
	group.RetentionDays = optional.Patch(group.RetentionDays, update.RetentionDays)
	return group, nil
}

// normalizeName returns name as one clean line, or `invalid_request`.
func normalizeName(name string) (string, error) {
	name = usertext.CleanLine(name)
	if name == "" {
		return "", apperror.New(api.ErrorCodeInvalidRequest, "name must not be blank")
	}
	return name, nil
}

// normalizeMediaKinds returns kinds in a fixed order, without duplicates.
func normalizeMediaKinds(kinds []api.MediaKind) []string {
	names := []string{}
	for _, kind := range allMediaKinds {
		if slices.Contains(kinds, kind) {
			names = append(names, string(kind))
		}
	}
	return names
}

func toMediaKinds(names []string) []api.MediaKind {
	kinds := make([]api.MediaKind, len(names))
	for index, name := range names {
		kinds[index] = api.MediaKind(name)
	}
	return kinds
}

func formatRetention(group store.Group) string {
	if group.RetentionDays == nil {
		return "off"
	}
	return strconv.Itoa(*group.RetentionDays)
}

func (c *groupChange) buildAdminGroup(ctx context.Context) (api.AdminGroup, error) {
	groups, err := buildAdminGroups(ctx, c.queries, c.group)
	if err != nil {
		return api.AdminGroup{}, err
	}
	return groups[0], nil
}

func buildAdminGroups(ctx context.Context, queries *store.Queries, rows ...store.Group) ([]api.AdminGroup, error) {
	groupIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		groupIDs[index] = row.ID
	}
	membersByGroup, err := listMembers(ctx, queries, groupIDs...)
	if err != nil {
		return nil, err
	}
	groups := make([]api.AdminGroup, len(rows))
	for index, row := range rows {
		groups[index] = api.AdminGroup{
			ID:            row.ID,
			Name:          row.Name,
			PostingPolicy: api.PostingPolicy(row.PostingPolicy),
			AllowedMedia:  toMediaKinds(row.AllowedMedia),
			RetentionDays: row.RetentionDays,
			CreatedBy:     row.CreatedBy,
			CreatedAt:     row.CreatedAt,
			Members:       membersByGroup[row.ID],
		}
	}
	return groups, nil
}
