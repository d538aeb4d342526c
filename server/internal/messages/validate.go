package messages

import (
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
)

const maxTextCodePoints = 4000

// validateShape checks the rules of a new message that need no database. The socket has no schema
// validation in front of it.
func validateShape(request api.NewMessage, viewOnce bool) error {
	isText := request.Kind == api.MessageKindText
	switch {
	case request.ClientID == uuid.Nil:
		return apperror.New(api.ErrorCodeInvalidRequest, "clientId must be a non-nil UUID")
	case !request.Kind.Valid():
		return apperror.New(api.ErrorCodeInvalidRequest, "kind must be text, photo, video or pdf")
	case isText && (request.MediaID != nil || viewOnce):
		return apperror.New(api.ErrorCodeInvalidRequest, "kind text excludes mediaId and viewOnce")
	case !isText && request.MediaID == nil:
		return apperror.New(api.ErrorCodeInvalidRequest, "kind %s requires mediaId", request.Kind)
	default:
		return nil
	}
}

// normalizeText returns the text to store for a message of kind: nil for a blank caption. It drops
// NUL characters, which pasted text can hold and PostgreSQL cannot store.
func normalizeText(kind api.MessageKind, input *string) (*string, error) {
	var text string
	if input != nil {
		text = strings.ReplaceAll(*input, "\x00", "")
	}
	if count := utf8.RuneCountInString(text); count > maxTextCodePoints {
		return nil, apperror.New(api.ErrorCodeTextTooLong, "text has %d code points; the limit is %d", count, maxTextCodePoints)
	}
	if strings.TrimSpace(text) != "" {
		return &text, nil
	}
	if kind == api.MessageKindText {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "kind text requires text that is not blank")
	}
	return nil, nil
}

func newPostingForbiddenError(groupID uuid.UUID) error {
	return apperror.New(api.ErrorCodePostingForbidden, "the postingPolicy of group %s excludes the caller", groupID)
}
