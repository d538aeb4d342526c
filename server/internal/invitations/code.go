package invitations

import (
	"crypto/rand"
	"net/url"
	"strings"

	"porchlight/server/internal/usertext"
)

const codeLength = 8

// generateCode returns 40 random bits in base32, whose letters and digits 2–7 are within A–Z and 2–9.
func generateCode() string { return rand.Text()[:codeLength] }

var lookalikeDigits = strings.NewReplacer("0", "O", "1", "I")

// normalizeCode ignores case, spaces and hyphens, and reads 0 as O and 1 as I.
func normalizeCode(input string) string { return lookalikeDigits.Replace(usertext.CleanCode(input)) }

func buildURL(publicURL, code string) string {
	return "porchlight://join?server=" + url.QueryEscape(strings.TrimRight(publicURL, "/")) + "&code=" + code
}
