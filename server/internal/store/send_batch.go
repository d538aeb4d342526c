package store

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
)

// BatchSender is a pool or a transaction.
type BatchSender interface {
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

// LockGroupAndInsertMessage runs LockGroup and InsertMessage in one round trip; sqlc batches only
// repetitions of one query. On a pool, the batch is one transaction that has committed on return.
func LockGroupAndInsertMessage(ctx context.Context, sender BatchSender, arg InsertMessageParams) (InsertMessageRow, error) {
	batch := &pgx.Batch{}
	batch.Queue(lockGroup, arg.GroupID)
	batch.Queue(insertMessage,
		arg.GroupID, arg.SenderID, arg.ID, arg.ClientID, arg.Kind, arg.Text, arg.ReplyToID, arg.ViewOnce, arg.CreatedAt)
	results := sender.SendBatch(ctx, batch)

	var row InsertMessageRow
	_, err := results.Exec()
	if err == nil {
		err = results.QueryRow().Scan(&row.Sequence, &row.SenderName, &row.MemberIds)
	}
	return row, errors.Join(err, results.Close())
}
