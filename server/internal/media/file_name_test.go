package media

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestNormalizeFileNameOfAPDF(t *testing.T) {
	for uploadedName, expected := range map[string]string{
		"Рецепт 100% #2.pdf":              "Рецепт 100% #2.pdf",
		"Scan.PDF":                        "Scan.PDF",
		"Minutes 3.1.2027":                "Minutes 3.1.2027.pdf",
		"Cafe\u0301 menu.pdf":             "Caf\u00E9 menu.pdf",
		"👨\u200D👩\u200D👧 tree.pdf":        "👨\u200D👩\u200D👧 tree.pdf",
		"The %22big%22 trip.pdf":          `The "big" trip.pdf`,
		`C:\Users\Ana\tickets.pdf`:        "tickets.pdf",
		"../../tickets.pdf":               "tickets.pdf",
		"setup.exe":                       "setup.exe.pdf",
		"invoice\u202Efdp.apk":            "invoicefdp.apk.pdf",
		"line\r\nbreak\x00\xFF.pdf":       "linebreak.pdf",
		" .hidden.pdf ":                   "hidden.pdf",
		"":                                "document.pdf",
		strings.Repeat("語", 200) + ".pdf": strings.Repeat("語", 80) + ".pdf",
	} {
		t.Run(expected, func(t *testing.T) {
			require.Equal(t, expected, normalizeFileName(uploadedName, "pdf", "application/pdf"))
		})
	}
}

func TestNormalizeFileNameMatchesTheExtensionToTheStoredType(t *testing.T) {
	require.Equal(t, "IMG_0042.jpg", normalizeFileName("IMG_0042.HEIC", "photo", "image/jpeg"))
	require.Equal(t, "clip.mov", normalizeFileName("clip.mp4", "video", "video/quicktime"))
}
