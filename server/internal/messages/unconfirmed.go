package messages

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/database"
	"porchlight/server/internal/store"
)

// unconfirmedWrite is a write that failed, by a timeout or a lost connection, but may have committed.
type unconfirmedWrite struct {
	groupID, messageID uuid.UUID
	frameType          api.MessageFrameType
}

// recordIfUnconfirmed keeps write for PublishUnconfirmedWrites, unless err rules out a commit.
func (s *Service) recordIfUnconfirmed(write unconfirmedWrite, err error) {
	_, isRefusal := errors.AsType[*apperror.Error](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	if !isRefusal && !isConnectError {
		s.unconfirmedWrites.Store(write, true)
	}
}

// PublishUnconfirmedWrites publishes the current state of the message of each unconfirmed write.
// After a failure, the remaining writes wait for the next call.
func (s *Service) PublishUnconfirmedWrites(ctx context.Context) error {
	for write := range s.unconfirmedWrites.Range {
		if err := s.publishUnconfirmedWrite(ctx, write.(unconfirmedWrite)); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) publishUnconfirmedWrite(ctx context.Context, write unconfirmedWrite) error {
	ctx, endWrite := s.beginWrite(ctx, write.groupID)
	defer endWrite()
	var (
		message   resolvedMessage
		memberIDs []uuid.UUID
	)
	err := database.RunTransaction(ctx, s.pool, func(queries *store.Queries) (err error) {
		// The lock waits for the write's transaction, which can outlive its connection.
		if _, err = queries.LockGroup(ctx, write.groupID); err != nil {
			return err
		}
		if memberIDs, err = queries.ListMemberIDs(ctx, write.groupID); err != nil {
			return err
		}
		message, err = loadMessage(ctx, queries, s.clock.Now(), write.messageID)
		return err
	})
	// Without a row, the send did not commit or the group has been deleted.
	if err != nil && !database.IsNoRows(err) {
		return err
	}
	s.unconfirmedWrites.Delete(write)
	isFailedDeletion := write.frameType == api.MessageFrameTypeMessageDeleted && message.DeletedAt == nil
	if err == nil && !isFailedDeletion {
		s.publishMessages(write.frameType, memberIDs, message)
	}
	return nil
}
