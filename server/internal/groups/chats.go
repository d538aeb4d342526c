package groups

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/database"
	"porchlight/server/internal/messages"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

// List returns the caller's groups, most recent activity first.
func (s *Service) List(ctx context.Context, caller session.Caller) (groups []api.Group, err error) {
	err = database.ReadSnapshot(ctx, s.Pool, func(queries *store.Queries) error {
		groups, err = s.readGroups(ctx, queries, caller.UserID, nil)
		return err
	})
	slices.SortFunc(groups, func(first, second api.Group) int {
		return cmp.Or(getLastActivity(second).Compare(getLastActivity(first)), cmp.Compare(first.Name, second.Name))
	})
	return groups, err
}

// Get returns one of the caller's groups with its members.
func (s *Service) Get(ctx context.Context, caller session.Caller, groupID uuid.UUID) (group api.Group, err error) {
	err = database.ReadSnapshot(ctx, s.Pool, func(queries *store.Queries) error {
		groups, err := s.readGroups(ctx, queries, caller.UserID, &groupID)
		if err != nil {
			return err
		}
		if len(groups) == 0 {
			return apperror.NewNotFound("group", groupID)
		}
		membersByGroup, err := listMembers(ctx, queries, groupID)
		group = groups[0]
		group.Members = new(membersByGroup[groupID])
		return err
	})
	return group, err
}

// readGroups reads the groups of userID, or only groupID when it is not nil.
func (s *Service) readGroups(ctx context.Context, queries *store.Queries, userID uuid.UUID, groupID *uuid.UUID) ([]api.Group, error) {
	rows, err := queries.ListUserGroups(ctx, userID, groupID)
	if err != nil {
		return nil, fmt.Errorf("list groups of user %s: %w", userID, err)
	}
	groupIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		groupIDs[index] = row.Group.ID
	}
	messageRows, err := queries.ListLastMessages(ctx, groupIDs)
	if err != nil {
		return nil, fmt.Errorf("list last messages: %w", err)
	}
	now := s.Clock.Now()
	lastMessages, err := messages.BuildMessages(ctx, queries, now, userID, messageRows)
	if err != nil {
		return nil, err
	}
	lastMessageByGroup := make(map[uuid.UUID]*api.Message, len(lastMessages))
	for _, message := range lastMessages {
		lastMessageByGroup[message.GroupID] = &message
	}

	groups := make([]api.Group, len(rows))
	for index, row := range rows {
		groups[index] = api.Group{
			ID:             row.Group.ID,
			Name:           row.Group.Name,
			PostingPolicy:  api.PostingPolicy(row.Group.PostingPolicy),
			AllowedMedia:   toMediaKinds(row.Group.AllowedMedia),
			RetentionDays:  row.Group.RetentionDays,
			CreatedBy:      row.Group.CreatedBy,
			CreatedAt:      row.Group.CreatedAt,
			Revision:       row.Group.Revision,
			MemberCount:    row.MemberCount,
			UnreadCount:    row.UnreadCount,
			PostingAllowed: row.PostingAllowed,
			LastMessage:    lastMessageByGroup[row.Group.ID],
			Membership:     toMembership(row.Membership, now),
		}
	}
	return groups, nil
}

func getLastActivity(group api.Group) time.Time {
	if group.LastMessage == nil {
		return group.CreatedAt
	}
	return group.LastMessage.CreatedAt
}
