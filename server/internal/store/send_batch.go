package store

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// BatchSender is a pool or a transaction.
type BatchSender interface {
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

// InsertedBatch is the result of LockGroupAndInsertMessages.
type InsertedBatch struct {
	// Rows has one element per message, which is nil when the sender is not a member.
	Rows      []*InsertMessageRow
	MemberIDs []uuid.UUID
}

// LockGroupAndInsertMessages runs LockGroup, InsertMessage for each of messages, and
// AdvanceGroupRevision in one round trip; sqlc batches only repetitions of one query. On a pool,
// the batch is one transaction that has committed on return.
func LockGroupAndInsertMessages(
	ctx context.Context, sender BatchSender, groupID uuid.UUID, messages []InsertMessageParams,
) (InsertedBatch, error) {
	inserted := InsertedBatch{Rows: make([]*InsertMessageRow, len(messages))}
	batch := &pgx.Batch{}
	batch.Queue(lockGroup, groupID)
	for index, arg := range messages {
		batch.Queue(insertMessage,
			arg.GroupID, arg.SenderID, arg.ID, arg.ClientID, arg.Kind, arg.Text, arg.ReplyToID, arg.ViewOnce, arg.CreatedAt,
		).Query(func(rows pgx.Rows) error {
			if !rows.Next() {
				return rows.Err()
			}
			row := &InsertMessageRow{}
			inserted.Rows[index] = row
			return rows.Scan(&row.Sequence, &row.SenderName)
		})
	}
	batch.Queue(advanceGroupRevision, groupID).QueryRow(func(row pgx.Row) error { return row.Scan(&inserted.MemberIDs) })
	err := sender.SendBatch(ctx, batch).Close()
	return inserted, err
}
