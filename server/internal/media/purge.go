package media

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/store"
)

// unreferencedLifetime is how long an unsent upload, or a file without a row, is kept.
const unreferencedLifetime = day

// Purge removes the files of expired media, of view-once media that nobody can open any more, of
// unsent uploads, and files without a row. Only the process that serves the database may call it.
func (s *Service) Purge(ctx context.Context) error {
	return errors.Join(s.purgeSentMedia(ctx, nil), s.deleteUnsentMedia(ctx), s.sweepFiles(ctx))
}

// purgeSentMedia considers all media, or only mediaID when it is not nil.
func (s *Service) purgeSentMedia(ctx context.Context, mediaID *uuid.UUID) error {
	rows, err := s.queries.ListPurgeableMedia(ctx, mediaID, s.clock.Now())
	if err != nil {
		return fmt.Errorf("list purgeable media: %w", err)
	}
	var failures []error
	for _, row := range rows {
		err := s.messages.Change(ctx, row.GroupID, row.MessageID,
			func(ctx context.Context, queries *store.Queries) (bool, error) {
				rowCount, err := queries.MarkMediaPurged(ctx, row.ID)
				return rowCount > 0, err
			})
		refusal, isRefusal := errors.AsType[*apperror.Error](err)
		if isGroupDeleted := isRefusal && refusal.Code == api.ErrorCodeNotFound; err != nil && !isGroupDeleted {
			failures = append(failures, fmt.Errorf("purge media %s: %w", row.ID, err))
			continue
		}
		s.files.RemoveFiles(row.StorageKey)
	}
	return errors.Join(failures...)
}

func (s *Service) deleteUnsentMedia(ctx context.Context) error {
	rows, err := s.queries.ListUnsentMedia(ctx, s.clock.Now().Add(-unreferencedLifetime))
	if err != nil {
		return fmt.Errorf("list unsent media: %w", err)
	}
	for _, row := range rows {
		var rowCount int64
		err := s.runWithGroupLock(ctx, row.GroupID, func(queries *store.Queries) (err error) {
			rowCount, err = queries.DeleteUnsentMedia(ctx, row.ID)
			return err
		})
		if err != nil {
			return fmt.Errorf("delete unsent media %s: %w", row.ID, err)
		}
		if rowCount > 0 {
			s.files.RemoveFiles(row.StorageKey)
		}
	}
	return nil
}
