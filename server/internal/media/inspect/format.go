// Package inspect decides a file's type and properties from its bytes, and removes location and
// camera metadata from photos and videos.
package inspect

import (
	"bytes"
	"net/http"
	"slices"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
)

// HeaderSize is the number of leading bytes that DetectFormat needs. PDF readers accept the
// signature anywhere in this range.
const HeaderSize = 1024

// The MIME types of accepted uploads.
const (
	JPEG      = "image/jpeg"
	PNG       = "image/png"
	WebP      = "image/webp"
	MP4       = "video/mp4"
	QuickTime = "video/quicktime"
	PDF       = "application/pdf"
)

// Format is the type of an upload.
type Format struct {
	Kind     api.MediaKind
	MIMEType string
}

// stillImageBrands are HEIF, AVIF and Canon raw images, which share the MP4 container.
var stillImageBrands = []string{
	"heic", "heix", "heim", "heis", "hevc", "hevx", "mif1", "msf1", "avif", "avis", "crx ",
}

// DetectFormat returns the format of the file that starts with header.
func DetectFormat(header []byte) (Format, error) {
	if len(header) == 0 {
		return Format{}, apperror.New(api.ErrorCodeMediaInvalid, "file is empty")
	}
	switch mimeType := http.DetectContentType(header); mimeType {
	case JPEG, PNG, WebP:
		return Format{Kind: api.MediaKindPhoto, MIMEType: mimeType}, nil
	}
	if mimeType := detectVideoType(header); mimeType != "" {
		return Format{Kind: api.MediaKindVideo, MIMEType: mimeType}, nil
	}
	if bytes.Contains(header, []byte("%PDF-")) {
		return Format{Kind: api.MediaKindPdf, MIMEType: PDF}, nil
	}
	return Format{}, apperror.New(api.ErrorCodeMediaTypeUnsupported,
		"file is not a JPEG, PNG, WebP, MP4, QuickTime or PDF file")
}

func detectVideoType(header []byte) string {
	if len(header) < 12 {
		return ""
	}
	firstBoxType, majorBrand := string(header[4:8]), string(header[8:12])
	switch {
	case firstBoxType == "ftyp" && majorBrand == "qt  ":
		return QuickTime
	case firstBoxType == "ftyp" && !slices.Contains(stillImageBrands, majorBrand):
		return MP4
	case firstBoxType == "moov", firstBoxType == "mdat", firstBoxType == "wide":
		// The ftyp box is optional in QuickTime files.
		return QuickTime
	default:
		return ""
	}
}
