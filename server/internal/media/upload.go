package media

import (
	"bufio"
	"bytes"
	"context"
	"errors"
	"io"
	"slices"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/media/filestore"
	"porchlight/server/internal/media/inspect"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

const (
	// MaxFileBytes is the largest of the size limits.
	MaxFileBytes = 100 << 20
	// MaxThumbnailBytes limits the frame that accompanies a video.
	MaxThumbnailBytes = 4 << 20

	writeBufferBytes = 256 << 10
)

var maxBytesByKind = map[api.MediaKind]int64{
	api.MediaKindPhoto: 25 << 20,
	api.MediaKindVideo: MaxFileBytes,
	api.MediaKindPdf:   25 << 20,
}

// UploadedFile is a file as the client sent it. Nothing in it is trusted.
type UploadedFile struct {
	Name    string
	Content io.Reader
	// Thumbnail is an optional frame of a video.
	Thumbnail []byte
}

// Upload stores a file for a later message in the group. It calls openFile only after the caller
// is known to be allowed to post there.
func (s *Service) Upload(
	ctx context.Context, caller session.Caller, groupID uuid.UUID, openFile func() (UploadedFile, error),
) (api.Media, error) {
	group, err := authorizePosting(ctx, s.queries, caller, groupID)
	if err != nil {
		return api.Media{}, err
	}
	if len(group.AllowedMedia) == 0 {
		return api.Media{}, apperror.New(api.ErrorCodeMediaTypeForbidden, "group allows no media")
	}
	file, err := openFile()
	if err != nil {
		return api.Media{}, err
	}
	row, err := s.storeFile(ctx, caller, group, file)
	if filestore.IsStorageFull(err) {
		return api.Media{}, apperror.New(api.ErrorCodeStorageFull, "media directory has no free space")
	}
	if err != nil {
		return api.Media{}, err
	}
	return ToAPI(row, row.CreatedAt, false), nil
}

func (s *Service) storeFile(
	ctx context.Context, caller session.Caller, group store.Group, file UploadedFile,
) (store.Media, error) {
	content := bufio.NewReaderSize(file.Content, inspect.HeaderSize)
	header, err := content.Peek(inspect.HeaderSize)
	if err != nil && !errors.Is(err, io.EOF) {
		return store.Media{}, err
	}
	format, err := inspect.DetectFormat(header)
	if err != nil {
		return store.Media{}, err
	}
	if err := checkKindAllowed(group, string(format.Kind)); err != nil {
		return store.Media{}, err
	}

	draft, err := s.files.CreateDraft()
	if err != nil {
		return store.Media{}, err
	}
	defer draft.Close()
	row := store.InsertMediaParams{
		ID:         uuid.New(),
		GroupID:    group.ID,
		UploaderID: caller.UserID,
		Kind:       string(format.Kind),
		StorageKey: draft.StorageKey,
		MimeType:   format.MIMEType,
	}
	if row.SizeBytes, err = copyWithinLimit(draft.Content, content, format.Kind); err != nil {
		return store.Media{}, err
	}
	switch format.Kind {
	case api.MediaKindPhoto:
		err = s.preparePhoto(ctx, draft, &row)
	case api.MediaKindVideo:
		err = s.prepareVideo(ctx, draft, &row, file.Thumbnail)
	case api.MediaKindPdf:
		row.PageCount, err = s.inspector.CountPDFPages(ctx, io.NewSectionReader(draft.Content, 0, row.SizeBytes))
	}
	if err != nil {
		return store.Media{}, err
	}
	row.FileName = normalizeFileName(file.Name, format.Kind, row.MimeType)
	row.CreatedAt = s.clock.Now()

	if err := draft.Persist(row.CreatedAt); err != nil {
		return store.Media{}, err
	}
	inserted, err := s.insertRow(ctx, caller, row)
	if err != nil {
		return store.Media{}, err
	}
	draft.Keep()
	return inserted, nil
}

func copyWithinLimit(destination io.Writer, source io.Reader, kind api.MediaKind) (int64, error) {
	maxBytes := maxBytesByKind[kind]
	// A multipart part yields 4 KB per read. Hiding ReadFrom makes bufio collect those reads.
	buffered := bufio.NewWriterSize(struct{ io.Writer }{destination}, writeBufferBytes)
	sizeBytes, err := io.Copy(buffered, io.LimitReader(source, maxBytes+1))
	if err != nil {
		return 0, err
	}
	if sizeBytes > maxBytes {
		return 0, apperror.New(api.ErrorCodeMediaTooLarge, "%s exceeds the limit of %d bytes", kind, maxBytes)
	}
	return sizeBytes, buffered.Flush()
}

func (s *Service) preparePhoto(ctx context.Context, draft *filestore.Draft, row *store.InsertMediaParams) error {
	photo, err := s.inspector.NormalizePhoto(ctx, io.NewSectionReader(draft.Content, 0, row.SizeBytes))
	if err != nil {
		return err
	}
	row.MimeType, row.SizeBytes = inspect.JPEG, int64(len(photo.Content))
	row.Width, row.Height, row.HasThumbnail = &photo.Width, &photo.Height, true
	return errors.Join(draft.ReplaceContent(photo.Content), draft.WriteThumbnail(photo.Thumbnail))
}

func (s *Service) prepareVideo(
	ctx context.Context, draft *filestore.Draft, row *store.InsertMediaParams, thumbnail []byte,
) error {
	video, err := inspect.SanitizeVideo(draft.Content, row.SizeBytes)
	if err != nil {
		return err
	}
	row.DurationSec = &video.DurationSeconds
	if video.Width > 0 && video.Height > 0 {
		row.Width, row.Height = &video.Width, &video.Height
	}
	frame, err := s.inspector.NormalizePhoto(ctx,
		io.NewSectionReader(bytes.NewReader(thumbnail), 0, int64(len(thumbnail))))
	// A missing or unreadable frame is no reason to make the sender upload the video again.
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return nil
	}
	if err != nil {
		return err
	}
	row.HasThumbnail = true
	return draft.WriteThumbnail(frame.Thumbnail)
}

// insertRow checks the rules again, because they may have changed during the transfer.
func (s *Service) insertRow(
	ctx context.Context, caller session.Caller, row store.InsertMediaParams,
) (inserted store.Media, err error) {
	err = s.runWithGroupLock(ctx, row.GroupID, func(queries *store.Queries) error {
		group, err := authorizePosting(ctx, queries, caller, row.GroupID)
		if err != nil {
			return err
		}
		if err := checkKindAllowed(group, row.Kind); err != nil {
			return err
		}
		if group.RetentionDays != nil {
			row.ExpiresAt = new(row.CreatedAt.Add(time.Duration(*group.RetentionDays) * day))
		}
		inserted, err = queries.InsertMedia(ctx, row)
		return err
	})
	return inserted, err
}

func authorizePosting(
	ctx context.Context, queries *store.Queries, caller session.Caller, groupID uuid.UUID,
) (store.Group, error) {
	access, err := queries.GetGroupAccess(ctx, groupID, caller.UserID)
	if err != nil {
		return store.Group{}, apperror.WrapLookup(err, "group", groupID)
	}
	if !access.PostingAllowed {
		return store.Group{}, apperror.New(api.ErrorCodePostingForbidden,
			"posting policy %q excludes the caller", access.Group.PostingPolicy)
	}
	return access.Group, nil
}

func checkKindAllowed(group store.Group, kind string) error {
	if !slices.Contains(group.AllowedMedia, kind) {
		return apperror.New(api.ErrorCodeMediaTypeForbidden, "group does not allow media kind %q", kind)
	}
	return nil
}
