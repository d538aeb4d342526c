package httpapi

import (
	"encoding/json"
	"net/http"
	"strconv"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
)

// writeError is the only function that writes an error response.
func (h *Handler) writeError(w http.ResponseWriter, r *http.Request, err error) {
	refusal := apperror.Classify(err)
	status := refusal.HTTPStatus()
	if status >= http.StatusInternalServerError && r.Context().Err() == nil {
		h.Logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
	}
	switch status {
	case http.StatusTooManyRequests:
		w.Header().Set("Retry-After", strconv.Itoa(max(1, refusal.RetryAfterSeconds())))
	case http.StatusUnauthorized:
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// A write error means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(api.Error{
		Code:              refusal.Code,
		Message:           refusal.Message,
		AttemptsRemaining: refusal.AttemptsRemaining,
	})
}

// writeRequestError answers a request whose parameters or body cannot be decoded.
func (h *Handler) writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	h.writeError(w, r, apperror.New(api.ErrorCodeInvalidRequest, "%v", err))
}
