package httpapi

import (
	"bufio"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"os"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/media"
)

const (
	maxGroupIDBytes   = 64
	uploadBufferBytes = 256 << 10
)

// errUploadStalled is a 503, so that the app retries the upload.
var errUploadStalled = apperror.New(api.ErrorCodeServiceUnavailable, "upload made no progress for %s", transferIdleTimeout)

// uploadForm reads the parts groupId, thumbnail and file in that order, and skips any other part.
type uploadForm struct{ parts *multipart.Reader }

// newUploadForm replaces the generated multipart reader, which makes one system call per 4 KiB.
func newUploadForm(contentType string, body io.Reader) uploadForm {
	// The generated handler has already parsed contentType.
	_, parameters, _ := mime.ParseMediaType(contentType)
	return uploadForm{parts: multipart.NewReader(bufio.NewReaderSize(body, uploadBufferBytes), parameters["boundary"])}
}

func (f uploadForm) readGroupID() (uuid.UUID, error) {
	for {
		part, err := f.parts.NextPart()
		if err != nil {
			return uuid.Nil, describePartError("groupId", err)
		}
		switch part.FormName() {
		case "file", "thumbnail":
			return uuid.Nil, apperror.New(api.ErrorCodeInvalidRequest, "part groupId must precede part %s", part.FormName())
		case "groupId":
			value, err := io.ReadAll(io.LimitReader(partReader{part}, maxGroupIDBytes))
			if err != nil {
				return uuid.Nil, err
			}
			groupID, err := uuid.ParseBytes(value)
			if err != nil {
				return uuid.Nil, apperror.New(api.ErrorCodeInvalidRequest, "groupId must be a UUID")
			}
			return groupID, nil
		}
	}
}

func (f uploadForm) openFile() (media.UploadedFile, error) {
	var thumbnail []byte
	for {
		part, err := f.parts.NextPart()
		if err != nil {
			return media.UploadedFile{}, describePartError("file", err)
		}
		switch part.FormName() {
		case "file":
			return media.UploadedFile{Name: part.FileName(), Content: partReader{part}, Thumbnail: thumbnail}, nil
		case "thumbnail":
			if thumbnail, err = io.ReadAll(io.LimitReader(partReader{part}, media.MaxThumbnailBytes+1)); err != nil {
				return media.UploadedFile{}, err
			}
			if len(thumbnail) > media.MaxThumbnailBytes {
				return media.UploadedFile{}, apperror.New(api.ErrorCodeMediaTooLarge,
					"thumbnail exceeds the limit of %d bytes", media.MaxThumbnailBytes)
			}
		}
	}
}

// partReader reports a failed read as a refusal, which tells it apart from a failed write to disk.
type partReader struct{ part *multipart.Part }

func (r partReader) Read(buffer []byte) (int, error) {
	count, err := r.part.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return count, describePartError(r.part.FormName(), err)
	}
	return count, err
}

func describePartError(name string, err error) error {
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return errUploadStalled
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "part %s is missing or incomplete: %v", name, err)
}
