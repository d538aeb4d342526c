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
	rows, err := queries.ListDurableMedia(ctx)
	if err != nil {
		return nil, fmt.Errorf("list durable media: %w", err)
	}
	var names []string
	for _, row := range rows {
		if !hasExpired(row.ExpiresAt, now) {
			names = append(names, getFileNames(row.StorageKey, row.HasThumbnail)...)
		}
	}
	return names, nil
}

func getFileNames(storageKey string, hasThumbnail bool) []string {
	if hasThumbnail {
		return []string{storageKey, filestore.GetThumbnailName(storageKey)}
	}
	return []string{storageKey}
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
		for _, name := range getFileNames(row.StorageKey, row.HasThumbnail) {
			referencedNames[name] = true
		}
	}
	return s.files.Sweep(referencedNames, cutoff)
}
