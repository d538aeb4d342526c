package httpapi

import (
	"errors"
	"io"
	"net/http"
	"strconv"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/media"
	"porchlight/server/internal/session"
)

// maxUploadBytes allows 64 KiB for the boundaries, the part headers and the groupId.
const maxUploadBytes = media.MaxFileBytes + media.MaxThumbnailBytes + 64<<10

// uploadResponse performs the upload when it is visited, because read deadlines need the
// ResponseWriter.
type uploadResponse struct {
	handler *Handler
	request *http.Request
	caller  session.Caller
}

func (u uploadResponse) VisitUploadMediaResponse(w http.ResponseWriter) error {
	controller := http.NewResponseController(w)
	body := idleTimeoutReader{reader: u.request.Body, connection: controller}
	uploaded, err := u.storeUpload(newUploadForm(u.request.Header.Get("Content-Type"), body))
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
		_, _ = io.CopyN(io.Discard, body, maxUploadBytes)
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
