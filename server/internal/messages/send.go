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
	"porchlight/server/internal/database"
	"porchlight/server/internal/optional"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

// errNotInserted means that the clientId is a duplicate or that the sender may not post.
var errNotInserted = errors.New("message was not inserted")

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
	params, err := s.prepareSend(caller, groupID, request)
	if err != nil {
		reply(api.Message{}, err)
		return
	}
	if s.sends.push(pendingSend{params: params, mediaID: request.MediaID, reply: reply}) {
		go s.drainSends(groupID)
	}
}

func (s *Service) prepareSend(caller session.Caller, groupID uuid.UUID, request api.NewMessage) (store.InsertMessageParams, error) {
	viewOnce := optional.GetOrDefault(request.ViewOnce, false)
	if err := validateShape(request, viewOnce); err != nil {
		return store.InsertMessageParams{}, err
	}
	text, err := normalizeText(request.Kind, request.Text)
	if err != nil {
		return store.InsertMessageParams{}, err
	}
	return store.InsertMessageParams{
		// Time-ordered ids keep inserts on the last page of the primary key.
		ID:        uuid.Must(uuid.NewV7()),
		GroupID:   groupID,
		SenderID:  caller.UserID,
		ClientID:  request.ClientID,
		Kind:      string(request.Kind),
		Text:      text,
		ReplyToID: request.ReplyToID,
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
			send.reply(results[index].message.buildForViewer(send.params.SenderID), results[index].err)
		}
	}
}

// commitBatch stores and publishes batch, and returns one result per send.
func (s *Service) commitBatch(groupID uuid.UUID, batch []pendingSend) (results []sendResult) {
	defer func() {
		// No request's goroutine is above this one to recover it.
		if value := recover(); value != nil {
			results = slices.Repeat([]sendResult{{err: fmt.Errorf("panic in send: %v\n%s", value, debug.Stack())}}, len(batch))
		}
	}()
	if s.clock.Now().Sub(batch[0].params.CreatedAt) > maxQueueDuration {
		refusal := apperror.New(api.ErrorCodeServiceUnavailable, "message was queued for more than %s", maxQueueDuration)
		return slices.Repeat([]sendResult{{err: refusal}}, len(batch))
	}
	ctx, endWrite := s.beginWrite(context.Background(), groupID)
	defer endWrite()
	var memberIDs []uuid.UUID
	if batch[0].hasReferences() {
		results = make([]sendResult, 1)
		results[0], memberIDs = s.insertWithReferences(ctx, batch[0])
	} else {
		results, memberIDs = insertMessages(ctx, s.pool, batch)
	}

	inserted := make([]resolvedMessage, 0, len(batch))
	for index, result := range results {
		if result.err == nil {
			inserted = append(inserted, result.message)
		} else if errors.Is(result.err, errNotInserted) {
			results[index].message, results[index].err = s.findDuplicate(ctx, batch[index].params)
		}
	}
	s.publishMessages(api.MessageFrameTypeMessageNew, memberIDs, inserted...)
	return results
}

// insertMessages takes one round trip, and also returns the members at the time of the insert.
// The returned messages have no quote or media yet.
func insertMessages(ctx context.Context, sender store.BatchSender, batch []pendingSend) ([]sendResult, []uuid.UUID) {
	groupID := batch[0].params.GroupID
	paramsList := make([]store.InsertMessageParams, len(batch))
	for index, send := range batch {
		paramsList[index] = send.params
	}
	inserted, err := store.LockGroupAndInsertMessages(ctx, sender, groupID, paramsList)
	results := make([]sendResult, len(batch))
	for index, row := range inserted.Rows {
		switch {
		case err != nil:
			results[index].err = apperror.WrapLookup(err, "group", groupID)
		case row == nil:
			results[index].err = apperror.NewNotFound("group", groupID)
		case row.Sequence == 0:
			results[index].err = errNotInserted
		default:
			results[index].message.Message = toInsertedMessage(paramsList[index], *row)
		}
	}
	return results, inserted.MemberIDs
}

func toInsertedMessage(params store.InsertMessageParams, row store.InsertMessageRow) api.Message {
	return toMessage(store.MessageDetail{
		ID:         params.ID,
		GroupID:    params.GroupID,
		SenderID:   params.SenderID,
		SenderName: row.SenderName,
		ClientID:   params.ClientID,
		Sequence:   row.Sequence,
		Revision:   row.Sequence,
		Kind:       params.Kind,
		Text:       params.Text,
		CreatedAt:  params.CreatedAt,
	})
}

// findDuplicate returns the first message with the clientId of params. Without one, it was the
// posting policy that prevented the insert.
func (s *Service) findDuplicate(ctx context.Context, params store.InsertMessageParams) (resolvedMessage, error) {
	first, err := s.queries.GetMessageIDByClientID(ctx, params.SenderID, params.ClientID)
	switch {
	case database.IsNoRows(err):
		return resolvedMessage{}, newPostingForbiddenError(params.GroupID)
	case err != nil:
		return resolvedMessage{}, fmt.Errorf("read message with clientId %s: %w", params.ClientID, err)
	case first.GroupID != params.GroupID:
		return resolvedMessage{}, apperror.New(api.ErrorCodeInvalidRequest, "clientId %s belongs to another group", params.ClientID)
	}
	return loadMessage(ctx, s.queries, params.CreatedAt, first.ID)
}
