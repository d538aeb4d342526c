package messages

import (
	"github.com/google/uuid"

	"porchlight/server/api"
)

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
