package apperror

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"porchlight/server/api"
)

// NewNotFound returns the 404 refusal for a resource that does not exist or that the caller may not see.
func NewNotFound(resource string, id uuid.UUID) *Error {
	return New(api.ErrorCodeNotFound, "%s %s was not found", resource, id)
}

// WrapLookup returns a 404 refusal when err reports no row, and otherwise wraps err.
func WrapLookup(err error, resource string, id uuid.UUID) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return NewNotFound(resource, id)
	}
	return fmt.Errorf("read %s %s: %w", resource, id, err)
}
