package httpapi

import (
	"errors"
	"maps"
	"net/http"
	"time"

	"porchlight/server/api"
	"porchlight/server/internal/media"
)

var errBodySuppressed = errors.New("response body is suppressed")

// fileResponse serves a media file with range support, and closes it.
type fileResponse struct {
	request     *http.Request
	content     media.Content
	disposition string
}

func (f fileResponse) VisitStreamMediaResponse(w http.ResponseWriter) error { return f.serveFile(w) }

func (f fileResponse) VisitDownloadMediaResponse(w http.ResponseWriter) error { return f.serveFile(w) }

func (f fileResponse) VisitGetMediaThumbnailResponse(w http.ResponseWriter) error {
	return f.serveFile(w)
}

func (f fileResponse) serveFile(w http.ResponseWriter) error {
	// Closing a read-only file loses nothing.
	defer func() { _ = f.content.File.Close() }()

	writer := &fileResponseWriter{
		response:    f,
		destination: w,
		header:      http.Header{"Content-Type": {f.content.MIMEType}, "Content-Disposition": {f.disposition}},
	}
	http.ServeContent(writer, f.request, "", time.Time{}, f.content.File)
	if writer.status < http.StatusBadRequest {
		return writer.openError
	}
	if contentRange := writer.header.Get("Content-Range"); contentRange != "" {
		w.Header().Set("Content-Range", contentRange)
	}
	return api.StreamMediadefaultJSONResponse{
		StatusCode: writer.status,
		Body:       api.Error{Code: api.ErrorCodeInvalidRequest, Message: http.StatusText(writer.status)},
	}.VisitStreamMediaResponse(w)
}

// fileResponseWriter withholds the output of http.ServeContent until its status is known. A
// view-once open is then recorded only for a response with content, and can still be refused.
type fileResponseWriter struct {
	response    fileResponse
	destination http.ResponseWriter
	header      http.Header

	status    int
	openError error
}

func (w *fileResponseWriter) Header() http.Header { return w.header }

func (w *fileResponseWriter) WriteHeader(status int) {
	w.status = status
	request, recordOpen := w.response.request, w.response.content.RecordOpen
	hasContent := request.Method == http.MethodGet && (status == http.StatusOK || status == http.StatusPartialContent)
	if hasContent && recordOpen != nil {
		w.openError = recordOpen(request.Context())
	}
	if w.isSuppressed() {
		return
	}
	maps.Copy(w.destination.Header(), w.header)
	w.destination.WriteHeader(status)
}

func (w *fileResponseWriter) Write(data []byte) (int, error) {
	if w.isSuppressed() {
		return 0, errBodySuppressed
	}
	return idleTimeoutWriter{writer: w.destination, connection: http.NewResponseController(w.destination)}.Write(data)
}

func (w *fileResponseWriter) isSuppressed() bool {
	return w.status >= http.StatusBadRequest || w.openError != nil
}
