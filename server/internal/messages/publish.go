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

// publishMessages encodes each event once. A view-once message is always published alone.
func (s *Service) publishMessages(frameType api.MessageFrameType, memberIDs []uuid.UUID, messages ...resolvedMessage) {
	frames := make([]any, 0, len(messages))
	for _, message := range messages {
		if message.ViewOnce {
			s.publishViewOnceMessage(frameType, memberIDs, message)
		} else {
			frames = append(frames, api.MessageFrame{Type: frameType, Data: api.MessageEvent{Message: message.Message}})
		}
	}
	s.hub.Publish(memberIDs, frames...)
}

// publishViewOnceMessage encodes the event once per view-once state.
func (s *Service) publishViewOnceMessage(frameType api.MessageFrameType, memberIDs []uuid.UUID, message resolvedMessage) {
	viewersByState := map[api.ViewOnceState][]uuid.UUID{}
	for _, memberID := range memberIDs {
		state := message.getViewOnceState(memberID)
		viewersByState[state] = append(viewersByState[state], memberID)
	}
	for _, viewerIDs := range viewersByState {
		event := api.MessageEvent{Message: message.buildForViewer(viewerIDs[0])}
		s.hub.Publish(viewerIDs, api.MessageFrame{Type: frameType, Data: event})
	}
}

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
