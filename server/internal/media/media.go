// Package media stores photos, videos and PDFs, and enforces who may fetch them and for how long.
package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/api"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/database"
	"porchlight/server/internal/media/filestore"
	"porchlight/server/internal/media/inspect"
	"porchlight/server/internal/store"
)

const day = 24 * time.Hour

// MessageChanger applies a change that the members of a group must learn of.
type MessageChanger interface {
	// Change runs change in a transaction that holds the group's lock. If change reports true, it
	// increments the message's revision and publishes the message after the commit.
	Change(ctx context.Context, groupID, messageID uuid.UUID,
		change func(ctx context.Context, queries *store.Queries) (changed bool, err error)) error
}

// Service holds the rules for media.
type Service struct {
	pool      *pgxpool.Pool
	queries   *store.Queries
	clock     clock.Clock
	files     *filestore.Store
	messages  MessageChanger
	inspector *inspect.Inspector
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, files *filestore.Store, messages MessageChanger) *Service {
	return &Service{
		pool:      pool,
		queries:   store.New(pool),
		clock:     clock,
		files:     files,
		messages:  messages,
		inspector: inspect.NewInspector(),
	}
}

// runWithGroupLock also runs action when the group no longer exists; its queries then match no row.
func (s *Service) runWithGroupLock(ctx context.Context, groupID uuid.UUID, action func(*store.Queries) error) error {
	return database.RunTransaction(ctx, s.pool, func(queries *store.Queries) error {
		if _, err := queries.LockGroup(ctx, groupID); err != nil && !database.IsNoRows(err) {
			return fmt.Errorf("lock group %s: %w", groupID, err)
		}
		return action(queries)
	})
}

// ToAPI returns row as clients see it at now. Expired media reads as purged before the purge runs.
func ToAPI(row store.Media, now time.Time, viewOnce bool) api.Media {
	purged := isUnavailable(row, now)
	return api.Media{
		ID:           row.ID,
		GroupID:      row.GroupID,
		Kind:         api.MediaKind(row.Kind),
		FileName:     row.FileName,
		MimeType:     row.MimeType,
		SizeBytes:    row.SizeBytes,
		Width:        row.Width,
		Height:       row.Height,
		DurationSec:  row.DurationSec,
		PageCount:    row.PageCount,
		HasThumbnail: row.HasThumbnail && !purged && !viewOnce,
		ExpiresAt:    row.ExpiresAt,
		Purged:       purged,
	}
}

func isUnavailable(row store.Media, now time.Time) bool {
	return row.Purged || hasExpired(row.ExpiresAt, now)
}

func hasExpired(expiresAt *time.Time, now time.Time) bool {
	return expiresAt != nil && !now.Before(*expiresAt)
}
