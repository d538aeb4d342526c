package messages

import (
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/store"
)

const (
	// maxBatchSize bounds the frames that one commit queues on a socket.
	maxBatchSize = 32
	// maxQueueDuration bounds the backlog while the database stalls and each batch takes writeTimeout.
	maxQueueDuration = 20 * time.Second
)

// pendingSend is a validated message that is waiting for its commit.
type pendingSend struct {
	// draft has no sequence, revision or sender name yet.
	draft store.MessageDetail
	reply func(api.Message, error)
}

// hasReferences reports whether the send can be rolled back, and so needs its own transaction.
func (p pendingSend) hasReferences() bool { return p.draft.ReplyToID != nil || p.draft.MediaID != nil }

// sendQueue holds the pending sends of each group in arrival order. Those that arrive during one
// commit share the next, so nothing waits on a timer.
type sendQueue struct {
	mutex sync.Mutex
	// sendsByGroup has a key for exactly as long as the group has a writer goroutine.
	sendsByGroup map[uuid.UUID][]pendingSend
}

// push returns true when the caller must start the group's writer.
func (q *sendQueue) push(send pendingSend) (needsWriter bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	sends, hasWriter := q.sendsByGroup[send.draft.GroupID]
	q.sendsByGroup[send.draft.GroupID] = append(sends, send)
	return !hasWriter
}

// takeBatch removes the oldest sends that can share a transaction.
func (q *sendQueue) takeBatch(groupID uuid.UUID) []pendingSend {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	sends := q.sendsByGroup[groupID]
	batchSize := min(len(sends), maxBatchSize)
	if index := slices.IndexFunc(sends[:batchSize], pendingSend.hasReferences); index >= 0 {
		batchSize = max(index, 1)
	}
	q.sendsByGroup[groupID] = sends[batchSize:]
	return sends[:batchSize]
}

// removeIfEmpty returns true when the group's writer must end.
func (q *sendQueue) removeIfEmpty(groupID uuid.UUID) bool {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if len(q.sendsByGroup[groupID]) > 0 {
		return false
	}
	delete(q.sendsByGroup, groupID)
	return true
}
