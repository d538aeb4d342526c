package apperror

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"

	"porchlight/server/api"
)

// SQLSTATE codes and classes.
const (
	sqlStateInvalidCharacter     = "22021"
	sqlStateOutOfRange           = "22003"
	sqlClassConnection           = "08"
	sqlClassResources            = "53"
	sqlClassOperatorIntervention = "57"
)

// Classify converts any error to the one that the caller sees. The details of an internal failure
// stay out of the result.
func Classify(err error) *Error {
	if refusal, ok := errors.AsType[*Error](err); ok {
		return refusal
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return New(api.ErrorCodeRequestTooLarge, "request body exceeds %d bytes", sizeError.Limit)
	}
	var sqlState string
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		sqlState = pgError.Code
	}
	switch {
	case sqlState == sqlStateInvalidCharacter:
		return New(api.ErrorCodeInvalidRequest, "text must be valid UTF-8 without NUL characters")
	case sqlState == sqlStateOutOfRange:
		return New(api.ErrorCodeInvalidRequest, "a number is out of range")
	case isConnectionFailure(err), strings.HasPrefix(sqlState, sqlClassConnection),
		strings.HasPrefix(sqlState, sqlClassResources), strings.HasPrefix(sqlState, sqlClassOperatorIntervention):
		return New(api.ErrorCodeServiceUnavailable, "the server is temporarily unavailable")
	default:
		return New(api.ErrorCodeInternalError, "internal server error")
	}
}

func isConnectionFailure(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, context.Canceled) ||
		errors.Is(err, context.DeadlineExceeded)
}
