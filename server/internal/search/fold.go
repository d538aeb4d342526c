package search

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// accents are the combining marks that people leave out when they type a query. Other marks, such
// as Indic vowel signs and the Japanese dakuten, distinguish letters and stay.
var accents = &unicode.RangeTable{R16: []unicode.Range16{
	{Lo: 0x0300, Hi: 0x036f, Stride: 1}, // Latin, Greek and Cyrillic diacritics
	{Lo: 0x0591, Hi: 0x05c7, Stride: 1}, // Hebrew points
	{Lo: 0x0610, Hi: 0x061a, Stride: 1}, // Arabic signs
	{Lo: 0x064b, Hi: 0x065f, Stride: 1}, // Arabic vowel marks
	{Lo: 0x0670, Hi: 0x0670, Stride: 1}, // Arabic superscript alef
	{Lo: 0xfe00, Hi: 0xfe0f, Stride: 1}, // variation selectors
}}

// baseLetters maps the letters and quotes that Unicode does not decompose.
var baseLetters = strings.NewReplacer(
	"ø", "o", "ł", "l", "đ", "d", "ħ", "h", "ı", "i", "æ", "ae", "œ", "oe",
	"’", "'", "‘", "'", "ʼ", "'", "׳", "'", "“", `"`, "”", `"`, "„", `"`, "״", `"`,
)

// splitWords returns the words of text without case, accents, width and invisible characters.
func splitWords(text string) []string {
	decomposed := cases.Fold().String(norm.NFKD.String(text))
	stripped := strings.Map(func(character rune) rune {
		isAccent := unicode.Is(accents, character) && unicode.Is(unicode.Mn, character)
		if isAccent || character == 0 || unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, decomposed)
	return strings.Fields(baseLetters.Replace(norm.NFC.String(stripped)))
}
