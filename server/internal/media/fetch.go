package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/media/filestore"
	"porchlight/server/internal/media/inspect"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

// Content is an open file that the caller may read. The caller closes File.
type Content struct {
	File     *os.File
	FileName string
	MIMEType string
	// RecordOpen is set for view-once media that is not yet opened. It must succeed before the
	// first byte of File is sent, and must not be called when no byte is sent.
	RecordOpen func(ctx context.Context) error
}

// OpenStream opens media for viewing. leaseID is required for view-once media.
func (s *Service) OpenStream(
	ctx context.Context, caller session.Caller, mediaID uuid.UUID, leaseID *uuid.UUID,
) (Content, error) {
	access, err := getAccess(ctx, s.queries, caller, mediaID)
	if err != nil {
		return Content{}, err
	}
	if access.ViewOnce {
		return s.openViewOnce(caller, access, leaseID)
	}
	return s.openContent(access.Media, access.Media.StorageKey)
}

// OpenDownload opens media for saving, which needs download access.
func (s *Service) OpenDownload(ctx context.Context, caller session.Caller, mediaID uuid.UUID) (Content, error) {
	access, err := getAccess(ctx, s.queries, caller, mediaID)
	if err != nil {
		return Content{}, err
	}
	if access.ViewOnce {
		return Content{}, apperror.New(api.ErrorCodeDownloadForbidden, "view-once media cannot be downloaded")
	}
	// Expiry is the more useful answer, and the stream route reveals it to every member anyway.
	if !access.CanDownload && !isUnavailable(access.Media, s.clock.Now()) {
		return Content{}, apperror.New(api.ErrorCodeDownloadForbidden, "caller has no download access in this group")
	}
	return s.openContent(access.Media, access.Media.StorageKey)
}

// OpenThumbnail opens the JPEG thumbnail of a photo or video.
func (s *Service) OpenThumbnail(ctx context.Context, caller session.Caller, mediaID uuid.UUID) (Content, error) {
	access, err := getAccess(ctx, s.queries, caller, mediaID)
	if err != nil {
		return Content{}, err
	}
	if access.ViewOnce || !access.Media.HasThumbnail && !isUnavailable(access.Media, s.clock.Now()) {
		return Content{}, apperror.New(api.ErrorCodeNotFound, "media %s has no thumbnail", mediaID)
	}
	content, err := s.openContent(access.Media, filestore.GetThumbnailName(access.Media.StorageKey))
	content.FileName, content.MIMEType = "thumbnail.jpg", inspect.JPEG
	return content, err
}

func (s *Service) openContent(row store.Media, storedName string) (Content, error) {
	if isUnavailable(row, s.clock.Now()) {
		return Content{}, newExpiredError(row.ID)
	}
	file, err := s.files.OpenFile(storedName)
	// A purge or a deletion can follow the read of the row, and a backup omits view-once files.
	if errors.Is(err, fs.ErrNotExist) {
		return Content{}, newExpiredError(row.ID)
	}
	if err != nil {
		return Content{}, fmt.Errorf("open media %s: %w", row.ID, err)
	}
	return Content{File: file, FileName: row.FileName, MIMEType: row.MimeType}, nil
}

func getAccess(
	ctx context.Context, queries *store.Queries, caller session.Caller, mediaID uuid.UUID,
) (store.GetMediaAccessRow, error) {
	access, err := queries.GetMediaAccess(ctx, caller.UserID, mediaID)
	if err != nil {
		return access, apperror.WrapLookup(err, "media", mediaID)
	}
	return access, nil
}

func newExpiredError(mediaID uuid.UUID) error {
	return apperror.New(api.ErrorCodeMediaExpired, "media %s has expired", mediaID)
}
