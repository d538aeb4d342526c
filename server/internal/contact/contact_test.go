package contact_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/contact"
)

var normalizedByInput = map[string]string{
	" Ines.Prado@Example.org ":           "ines.prado@example.org",
	"mailto:ines+family@example.org":     "ines+family@example.org",
	"Ines Prado <ines@example.org>":      "ines@example.org",
	"o'brien@example.org\u200b":          "o'brien@example.org",
	"+39 06 5550 0123":                   "+390655500123",
	"+44 (0)20 7946 0123":                "+442079460123",
	"0044 20 7946 0123":                  "+442079460123",
	"\u202a+1 (202) 555\u20110123\u202c": "+12025550123",
	"＋１２０２５５５０１２３":                       "+12025550123",
}

func TestTypedContactsAreNormalized(t *testing.T) {
	t.Parallel()
	for input, expected := range normalizedByInput {
		normalized, err := contact.Normalize(input)

		require.NoError(t, err, input)
		assert.Equal(t, expected, normalized)
	}
}

func TestMalformedContactsAreRefused(t *testing.T) {
	t.Parallel()
	for _, input := range []string{
		"", "ines", "ines@", "ines@example", "ines prado@example.org", `"a b"@example.org`, "a@example.org, b@example.org",
		"ines@example.org\r\nBcc: b@example.org", "in\x00es@example.org", strings.Repeat("a", 250) + "@example.org",
		"020 7946 0123", "+44 20", "+1 555 0123", "+1 800 FLOWERS", "+1 202 555 0123 ext. 4", "+91 00 00000 00000",
	} {
		_, err := contact.Normalize(input)

		assert.ErrorContains(t, err, "contact_invalid", "%q", input)
	}
}

func FuzzNormalizeIsIdempotent(f *testing.F) {
	for input := range normalizedByInput {
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		normalized, err := contact.Normalize(input)
		if err != nil {
			require.ErrorContains(t, err, "contact_invalid")
			return
		}

		renormalized, err := contact.Normalize(normalized)

		require.NoError(t, err)
		assert.Equal(t, normalized, renormalized)
	})
}
