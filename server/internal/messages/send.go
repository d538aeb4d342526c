package messages

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"slices"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/optional"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

// sendResult is a stored message, or the reason that it was not stored.
type sendResult struct {
	message resolvedMessage
	err     error
}

// Send is QueueSend for a caller that waits for the result.
func (s *Service) Send(caller session.Caller, groupID uuid.UUID, request api.NewMessage) (message api.Message, err error) {
	done := make(chan struct{})
	s.QueueSend(caller, groupID, request, func(sent api.Message, sendErr error) {
		message, err = sent, sendErr
		close(done)
	})
	<-done
	return message, err
}

// QueueSend stores a message after the group's earlier ones and publishes message.new. It calls
// reply once, after the commit or with a refusal; reply must not block. A repeated clientId yields
// the first message. The sender's read marker stays: a message queued offline does not prove that
// earlier ones were read.
func (s *Service) QueueSend(caller session.Caller, groupID uuid.UUID, request api.NewMessage, reply func(api.Message, error)) {
	draft, err := s.prepareSend(caller, groupID, request)
	if err != nil {
		reply(api.Message{}, err)
		return
	}
	if s.sends.push(pendingSend{draft: draft, reply: reply}) {
		go s.drainSends(groupID)
	}
}

func (s *Service) prepareSend(caller session.Caller, groupID uuid.UUID, request api.NewMessage) (store.MessageDetail, error) {
	viewOnce := optional.GetOrDefault(request.ViewOnce, false)
	if err := validateShape(request, viewOnce); err != nil {
		return store.MessageDetail{}, err
	}
	text, err := normalizeText(request.Kind, request.Text)
	if err != nil {
		return store.MessageDetail{}, err
	}
	return store.MessageDetail{
		// Time-ordered ids keep inserts on the last page of the primary key.
		ID:        uuid.Must(uuid.NewV7()),
		GroupID:   groupID,
		SenderID:  caller.UserID,
		ClientID:  request.ClientID,
		Kind:      string(request.Kind),
		Text:      text,
		ReplyToID: request.ReplyToID,
		MediaID:   request.MediaID,
		ViewOnce:  viewOnce,
		CreatedAt: s.clock.Now(),
	}, s.sendLimiter.Consume(caller.DeviceID)
}

func (s *Service) drainSends(groupID uuid.UUID) {
	for hasMore := true; hasMore; hasMore = !s.sends.removeIfEmpty(groupID) {
		s.writerSlots <- struct{}{}
		batch := s.sends.takeBatch(groupID)
		results := s.commitBatch(groupID, batch)
		<-s.writerSlots
		for index, send := range batch {
			send.reply(results[index].message.buildForViewer(send.draft.SenderID), results[index].err)
		}
	}
}

// commitBatch stores and publishes batch, and returns one result per send.
func (s *Service) commitBatch(groupID uuid.UUID, batch []pendingSend) (results []sendResult) {
	defer func() {
		// No request's goroutine is above this one to recover it.
		if value := recover(); value != nil {
			results = failBatch(batch, fmt.Errorf("panic in send: %v\n%s", value, debug.Stack()))
		}
	}()
	if s.clock.Now().Sub(batch[0].draft.CreatedAt) > maxQueueDuration {
		return failBatch(batch, apperror.New(api.ErrorCodeServiceUnavailable, "message was queued for more than %s", maxQueueDuration))
	}
	ctx, endWrite := s.beginWrite(context.Background(), groupID)
	defer endWrite()
	var memberIDs []uuid.UUID
	if batch[0].hasReferences() {
		results = make([]sendResult, 1)
		results[0], memberIDs = s.insertWithReferences(ctx, batch[0])
	} else {
		results, memberIDs = insertMessages(ctx, s.queries, batch)
	}

	inserted := make([]resolvedMessage, 0, len(batch))
	for index, result := range results {
		draft := batch[index].draft
		switch {
		case result.err == nil:
			inserted = append(inserted, result.message)
		case errors.Is(result.err, errNotInserted):
			results[index].message, results[index].err = s.findDuplicate(ctx, draft)
		default:
			s.recordIfUnconfirmed(unconfirmedWrite{groupID, draft.ID, api.MessageFrameTypeMessageNew}, result.err)
		}
	}
	s.publishMessages(api.MessageFrameTypeMessageNew, memberIDs, inserted...)
	return results
}

func failBatch(batch []pendingSend, err error) []sendResult {
	return slices.Repeat([]sendResult{{err: err}}, len(batch))
}
