// Package usertext cleans short text that people type or paste.
package usertext

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// CleanLine returns text in NFC, with each run of white space and control characters reduced to one
// space and none at the ends. Text without a visible character becomes empty.
func CleanLine(text string) string {
	words := strings.FieldsFunc(text, func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) })
	if strings.TrimFunc(strings.Join(words, ""), isFormatCharacter) == "" {
		return ""
	}
	return norm.NFC.String(strings.Join(words, " "))
}

// CleanIdentifier returns text in NFKC and trimmed, without the invisible direction marks and
// zero-width characters that address books add to copied values.
func CleanIdentifier(text string) string {
	return strings.TrimSpace(norm.NFKC.String(removeRunes(text, isFormatCharacter)))
}

// CleanCode returns text in upper case, without white space and hyphens.
func CleanCode(text string) string {
	isSeparator := func(r rune) bool { return unicode.IsSpace(r) || unicode.Is(unicode.Dash, r) }
	return strings.ToUpper(removeRunes(CleanIdentifier(text), isSeparator))
}

func isFormatCharacter(r rune) bool { return unicode.Is(unicode.Cf, r) }

func removeRunes(text string, shouldRemove func(rune) bool) string {
	return strings.Join(strings.FieldsFunc(text, shouldRemove), "")
}
