// Package messages sends, changes and reads the messages of groups.
//
// Every change to a message locks its group's row and increments the group's revision in the same
// transaction. Its event is published after the commit.
package messages

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/internal/clock"
	"porchlight/server/internal/ratelimit"
	"porchlight/server/internal/realtime"
	"porchlight/server/internal/store"
)

const writeTimeout = 10 * time.Second

// FileRemover removes stored files after the commit that made them unreachable.
type FileRemover interface {
	// RemoveFiles removes files and their thumbnails.
	RemoveFiles(storageKeys ...string)
	RemoveThumbnail(storageKey string)
}

// Service holds the message operations, for HTTP and the socket alike.
type Service struct {
	pool        *pgxpool.Pool
	queries     *store.Queries
	clock       clock.Clock
	hub         *realtime.Hub
	files       FileRemover
	sendLimiter *ratelimit.Limiter[uuid.UUID]
	sends       sendQueue
	// writerSlots has one slot per database connection. A writer takes its batch only once it has a
	// slot, so that the batch includes the sends that arrived during the wait.
	writerSlots chan struct{}
	// lastTypingTimes maps a device id to the time of its last accepted typing.start.
	lastTypingTimes sync.Map
	// unconfirmedWrites is a set of unconfirmedWrite.
	unconfirmedWrites sync.Map
	// groupMutexes is indexed by the last byte of a group's random id.
	groupMutexes [256]sync.Mutex
}

// NewService returns a Service that accepts messagesPerMinute sends from each device.
func NewService(
	pool *pgxpool.Pool, clock clock.Clock, hub *realtime.Hub, files FileRemover, messagesPerMinute int,
) *Service {
	return &Service{
		pool:        pool,
		queries:     store.New(pool),
		clock:       clock,
		hub:         hub,
		files:       files,
		sendLimiter: ratelimit.New[uuid.UUID](clock, messagesPerMinute),
		sends:       sendQueue{sendsByGroup: map[uuid.UUID][]pendingSend{}},
		writerSlots: make(chan struct{}, pool.Config().MaxConns),
	}
}

// beginWrite waits for the group's previous write to publish. Events therefore leave in revision
// order, and the writers of one busy group do not occupy the whole pool. The returned context
// ignores the caller's cancellation, which could otherwise fall between a commit and its event.
func (s *Service) beginWrite(ctx context.Context, groupID uuid.UUID) (writeCtx context.Context, endWrite func()) {
	writeCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), writeTimeout)
	mutex := &s.groupMutexes[groupID[len(groupID)-1]]
	mutex.Lock()
	return writeCtx, func() {
		mutex.Unlock()
		cancel()
	}
}
