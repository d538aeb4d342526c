package messages

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/database"
	"porchlight/server/internal/session"
)

const typingInterval = 2 * time.Second

// StartTyping tells the group's other members that the caller is typing, at most once per
// typingInterval for each device. It does nothing for a caller who may not post in the group.
func (s *Service) StartTyping(ctx context.Context, caller session.Caller, groupID uuid.UUID) error {
	now := s.clock.Now()
	if lastTime, exists := s.lastTypingTimes.Load(caller.DeviceID); exists && now.Sub(lastTime.(time.Time)) < typingInterval {
		return nil
	}
	s.lastTypingTimes.Store(caller.DeviceID, now)
	access, err := s.queries.GetGroupAccess(ctx, groupID, caller.UserID)
	if err != nil && !database.IsNoRows(err) {
		return fmt.Errorf("read membership of group %s: %w", groupID, err)
	}
	if !access.PostingAllowed {
		return nil
	}
	memberIDs, err := s.queries.ListMemberIDs(ctx, groupID)
	if err != nil {
		return fmt.Errorf("list members of group %s: %w", groupID, err)
	}
	otherIDs := slices.DeleteFunc(memberIDs, func(id uuid.UUID) bool { return id == caller.UserID })
	s.hub.Publish(otherIDs, api.TypingFrame{
		Type: api.TypingFrameTypeTypingStarted,
		Data: api.Typist{GroupID: groupID, UserID: caller.UserID, DisplayName: access.DisplayName},
	})
	return nil
}
