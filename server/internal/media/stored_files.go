package media

import (
	"context"
	"fmt"
	"time"

	"porchlight/server/internal/media/filestore"
	"porchlight/server/internal/store"
)

// ListBackupFileNames returns the files in the media directory that belong in a backup. It omits
// expired and view-once media, and unsent uploads, which may yet be sent as view-once.
func ListBackupFileNames(ctx context.Context, queries *store.Queries, now time.Time) ([]string, error) {
	rows, err := queries.ListStoredMedia(ctx)
	if err != nil {
		return nil, fmt.Errorf("list stored media: %w", err)
	}
	var names []string
	for _, row := range rows {
		if row.IsDurable && !hasExpired(row.ExpiresAt, now) {
			names = append(names, getFileNames(row)...)
		}
	}
	return names, nil
}

func getFileNames(row store.ListStoredMediaRow) []string {
	if row.HasThumbnail {
		return []string{row.StorageKey, filestore.GetThumbnailName(row.StorageKey)}
	}
	return []string{row.StorageKey}
}

func (s *Service) sweepFiles(ctx context.Context) error {
	// The cutoff precedes the query, so a file whose row commits after the query is newer.
	cutoff := s.clock.Now().Add(-unreferencedLifetime)
	rows, err := s.queries.ListStoredMedia(ctx)
	if err != nil {
		return fmt.Errorf("list stored media: %w", err)
	}
	referencedNames := map[string]bool{}
	for _, row := range rows {
		for _, name := range getFileNames(row) {
			referencedNames[name] = true
		}
	}
	return s.files.Sweep(referencedNames, cutoff)
}
