package search

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
)

// maxGramLength is the longest substring that build_search_keys indexes.
const maxGramLength = 3

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// query matches the documents that contain each of its words, in any order.
type query struct {
	// patterns are the LIKE patterns that decide a match.
	patterns []string
	// grams are the index keys that every match has.
	grams []string
}

func parseQuery(text string) query {
	var parsed query
	for _, word := range splitWords(text) {
		parsed.patterns = append(parsed.patterns, "%"+likeEscaper.Replace(word)+"%")
		characters := []rune(word)
		gramLength := min(maxGramLength, len(characters))
		for start := range len(characters) - gramLength + 1 {
			parsed.grams = append(parsed.grams, string(characters[start:start+gramLength]))
		}
	}
	slices.Sort(parsed.grams)
	parsed.grams = slices.Compact(parsed.grams)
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
