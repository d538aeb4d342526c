package httpapi

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"strconv"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/media"
	"porchlight/server/internal/session"
)

const (
	maxGroupIDBytes = 64
	// maxUploadBytes allows 64 KiB for the boundaries, the part headers and the groupId.
	maxUploadBytes = media.MaxFileBytes + media.MaxThumbnailBytes + 64<<10
)

// uploadResponse performs the upload when it is visited, because read deadlines need the
// ResponseWriter.
type uploadResponse struct {
	handler *Handler
	request *http.Request
	caller  session.Caller
	parts   *multipart.Reader
}

func (u uploadResponse) VisitUploadMediaResponse(w http.ResponseWriter) error {
	controller := http.NewResponseController(w)
	if err := controller.SetReadDeadline(time.Now().Add(transferIdleTimeout)); err != nil {
		return err
	}
	uploaded, err := u.storeUpload(uploadForm{parts: u.parts, connection: controller})
	if err == nil {
		return api.UploadMedia201JSONResponse(uploaded).VisitUploadMediaResponse(w)
	}

	// The refusal is sent at once. Some clients read it only after they have sent the whole body,
	// and would report a closed connection as a network failure, so the rest is discarded.
	// Full duplex is limited to this path: net/http cannot reuse such a connection with unread bytes.
	if err := controller.EnableFullDuplex(); err != nil {
		return err
	}
	w.Header().Set("Connection", "close")
	u.handler.writeError(&singleWriteResponse{ResponseWriter: w}, u.request, err)
	if controller.Flush() == nil && !errors.Is(err, errUploadStalled) {
		// An error means that the client has stopped sending.
		_, _ = io.CopyN(io.Discard, idleTimeoutReader{reader: u.request.Body, connection: controller}, maxUploadBytes)
	}
	return nil
}

func (u uploadResponse) storeUpload(form uploadForm) (api.Media, error) {
	if u.request.ContentLength > maxUploadBytes {
		return api.Media{}, apperror.New(api.ErrorCodeMediaTooLarge, "file exceeds the limit of %d bytes", media.MaxFileBytes)
	}
	groupID, err := form.readGroupID()
	if err != nil {
		return api.Media{}, err
	}
	return u.handler.Media.Upload(u.request.Context(), u.caller, groupID, form.openFile)
}

// singleWriteResponse sets Content-Length from its only Write, so that the client has a complete
// response before the handler returns.
type singleWriteResponse struct {
	http.ResponseWriter
	status int
}

func (w *singleWriteResponse) WriteHeader(status int) { w.status = status }

func (w *singleWriteResponse) Write(body []byte) (int, error) {
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	w.ResponseWriter.WriteHeader(w.status)
	return w.ResponseWriter.Write(body)
}

// errUploadStalled is a 503, so that the app retries the upload.
var errUploadStalled = apperror.New(api.ErrorCodeServiceUnavailable, "upload made no progress for %s", transferIdleTimeout)

// uploadForm reads the parts groupId, thumbnail and file in that order, and skips any other part.
type uploadForm struct {
	parts      *multipart.Reader
	connection connectionDeadlines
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
			value, err := io.ReadAll(io.LimitReader(f.openPart(part), maxGroupIDBytes))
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
			return media.UploadedFile{Name: part.FileName(), Content: f.openPart(part), Thumbnail: thumbnail}, nil
		case "thumbnail":
			if thumbnail, err = io.ReadAll(io.LimitReader(f.openPart(part), media.MaxThumbnailBytes+1)); err != nil {
				return media.UploadedFile{}, err
			}
			if len(thumbnail) > media.MaxThumbnailBytes {
				return media.UploadedFile{}, apperror.New(api.ErrorCodeMediaTooLarge,
					"thumbnail exceeds the limit of %d bytes", media.MaxThumbnailBytes)
			}
		}
	}
}

func (f uploadForm) openPart(part *multipart.Part) io.Reader {
	return partReader{name: part.FormName(), reader: idleTimeoutReader{reader: part, connection: f.connection}}
}

// partReader reports a failed read as a refusal, which tells it apart from a failed write to disk.
type partReader struct {
	name   string
	reader io.Reader
}

func (r partReader) Read(buffer []byte) (int, error) {
	count, err := r.reader.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return count, describePartError(r.name, err)
	}
	return count, err
}

func describePartError(name string, err error) error {
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return errUploadStalled
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "part %s is missing or incomplete: %v", name, err)
}
