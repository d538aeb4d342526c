package search

import (
	"cmp"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
)

const trailingPunctuation = `".,;:!?。、،؟`

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// query matches the documents that contain each of its words, in any order.
type query struct {
	// patterns are the LIKE patterns that decide a match.
	patterns []string
	// keys are the index keys that every match has.
	keys []int32
}

func parseQuery(text string) query {
	words := splitWords(text)
	for index, word := range words {
		// The quotes around a phrase and the punctuation after a word are not part of the text to find.
		words[index] = cmp.Or(strings.TrimRight(strings.TrimLeft(word, `"`), trailingPunctuation), word)
	}
	parsed := query{keys: buildQueryKeys(words)}
	for _, word := range words {
		parsed.patterns = append(parsed.patterns, "%"+likeEscaper.Replace(word)+"%")
	}
	return parsed
}

// cursor is the sort key of the last result of the previous page.
type cursor struct {
	createdAt time.Time
	messageID uuid.UUID
}

var firstPageCursor = cursor{createdAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

func formatCursor(message api.Message) string {
	return fmt.Sprintf("%d.%s", message.CreatedAt.UnixMicro(), message.ID)
}

func parseCursor(text *string) (cursor, error) {
	if text == nil {
		return firstPageCursor, nil
	}
	timeText, idText, _ := strings.Cut(*text, ".")
	// 58 bits of microseconds reach past the year 9999 and stay within PostgreSQL's range.
	microseconds, timeErr := strconv.ParseUint(timeText, 10, 58)
	messageID, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil {
		return cursor{}, apperror.New(api.ErrorCodeInvalidRequest, "cursor is not a nextCursor of this operation")
	}
	return cursor{createdAt: time.UnixMicro(int64(microseconds)), messageID: messageID}, nil
}
