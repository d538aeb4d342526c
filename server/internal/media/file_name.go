package media

import (
	"path"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"porchlight/server/api"
	"porchlight/server/internal/media/inspect"
)

// maxFileNameStemBytes leaves room, within the 255 bytes of a phone's file system, for the
// extension and for a suffix that the phone adds to a duplicate.
const maxFileNameStemBytes = 240

// storedExtensions lists the extensions that suit each stored type, the default first.
var storedExtensions = map[string][]string{
	inspect.JPEG:      {".jpg", ".jpeg"},
	inspect.MP4:       {".mp4", ".m4v"},
	inspect.QuickTime: {".mov"},
	inspect.PDF:       {".pdf"},
}

var defaultStems = map[api.MediaKind]string{
	api.MediaKindPhoto: "photo",
	api.MediaKindVideo: "video",
	api.MediaKindPdf:   "document",
}

// replacedExtensions are dropped when they do not suit the stored type. Any other ending is part
// of the name, as in "Minutes 3.1.2027".
var replacedExtensions = []string{
	".jpg", ".jpeg", ".png", ".webp", ".heic", ".heif", ".mp4", ".m4v", ".mov", ".3gp", ".pdf",
}

// formDataUnescaper reverses the HTML standard's escaping of a multipart file name.
var formDataUnescaper = strings.NewReplacer("%22", `"`, "%0D", " ", "%0A", " ")

// normalizeFileName returns a name that is safe to display and to save, and whose extension
// matches mimeType.
func normalizeFileName(uploadedName string, kind api.MediaKind, mimeType string) string {
	name := uploadedName[strings.LastIndexAny(uploadedName, `/\`)+1:]
	name = strings.Map(func(character rune) rune {
		// A direction override can disguise the extension.
		if unicode.IsControl(character) || unicode.Is(unicode.Bidi_Control, character) {
			return -1
		}
		return character
	}, strings.ToValidUTF8(formDataUnescaper.Replace(name), ""))
	name = strings.TrimSpace(norm.NFC.String(name))

	extension := path.Ext(name)
	if slices.Contains(replacedExtensions, strings.ToLower(extension)) {
		name = strings.TrimSuffix(name, extension)
	}
	if !slices.Contains(storedExtensions[mimeType], strings.ToLower(extension)) {
		extension = storedExtensions[mimeType][0]
	}

	// A leading dot would hide the saved file.
	stem := strings.TrimLeft(name, ". ")
	stem = strings.ToValidUTF8(stem[:min(len(stem), maxFileNameStemBytes)], "")
	if stem == "" {
		stem = defaultStems[kind]
	}
	return stem + extension
}
