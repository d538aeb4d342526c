// Package apperror defines the refusals that domain functions return to HTTP and socket callers.
package apperror

import (
	"fmt"
	"net/http"
	"time"

	"porchlight/server/api"
)

// Error is a refusal that the caller may see. Any other error is an internal failure.
type Error struct {
	Code    api.ErrorCode
	Message string
	// RetryAfter is set on every refusal with status 429.
	RetryAfter        time.Duration
	AttemptsRemaining *int
}

// New returns a refusal. The message must hold no message text, contact, code or token.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewRetryable returns a refusal with status 429.
func NewRetryable(code api.ErrorCode, retryAfter time.Duration, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...), RetryAfter: retryAfter}
}

// RetryAfterSeconds returns RetryAfter rounded up to whole seconds.
func (e *Error) RetryAfterSeconds() int { return int((e.RetryAfter + time.Second - 1) / time.Second) }

func (e *Error) Error() string { return string(e.Code) + ": " + e.Message }

// HTTPStatus returns the status of the refusal's code.
func (e *Error) HTTPStatus() int {
	switch e.Code {
	case api.ErrorCodeInvalidRequest:
		return http.StatusBadRequest
	case api.ErrorCodeUnauthorized:
		return http.StatusUnauthorized
	case api.ErrorCodeForbidden, api.ErrorCodePostingForbidden, api.ErrorCodeDownloadForbidden,
		api.ErrorCodeMediaTypeForbidden, api.ErrorCodeEditWindowClosed:
		return http.StatusForbidden
	case api.ErrorCodeNotFound, api.ErrorCodeInvitationInvalid:
		return http.StatusNotFound
	case api.ErrorCodeContactInUse, api.ErrorCodeLastAdministrator, api.ErrorCodeMessageDeleted:
		return http.StatusConflict
	case api.ErrorCodeMediaExpired, api.ErrorCodeViewOnceOpened:
		return http.StatusGone
	case api.ErrorCodeRequestTooLarge, api.ErrorCodeMediaTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeMediaTypeUnsupported:
		return http.StatusUnsupportedMediaType
	case api.ErrorCodeRateLimited, api.ErrorCodeSignInLocked, api.ErrorCodeCodeResendTooSoon,
		api.ErrorCodeCodeLimitReached:
		return http.StatusTooManyRequests
	case api.ErrorCodeInternalError:
		return http.StatusInternalServerError
	case api.ErrorCodeServiceUnavailable:
		return http.StatusServiceUnavailable
	case api.ErrorCodeStorageFull:
		return http.StatusInsufficientStorage
	default:
		return http.StatusUnprocessableEntity
	}
}
