package inspect_test

import (
	"bytes"
	"io"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/media/inspect"
	"porchlight/server/internal/media/mediatest"
)

func openSection(content []byte) *io.SectionReader {
	return io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content)))
}

func requireRefusal(t *testing.T, expectedCode api.ErrorCode, err error) {
	t.Helper()
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, expectedCode, refusal.Code, refusal.Message)
}

func TestDetectFormatIdentifiesSupportedFiles(t *testing.T) {
	for name, testCase := range map[string]struct {
		header   []byte
		expected inspect.Format
	}{
		"JPEG":                   {mediatest.NewJPEG(t, 8, 8), inspect.Format{Kind: "photo", MIMEType: "image/jpeg"}},
		"PNG":                    {[]byte("\x89PNG\r\n\x1A\n"), inspect.Format{Kind: "photo", MIMEType: "image/png"}},
		"WebP":                   {newWebP(), inspect.Format{Kind: "photo", MIMEType: "image/webp"}},
		"MP4":                    {mediatest.Video{}.Encode(), inspect.Format{Kind: "video", MIMEType: "video/mp4"}},
		"QuickTime":              {mediatest.Video{Brand: "qt  "}.Encode(), inspect.Format{Kind: "video", MIMEType: "video/quicktime"}},
		"QuickTime without ftyp": {mediatest.NewBox("moov", make([]byte, 8)), inspect.Format{Kind: "video", MIMEType: "video/quicktime"}},
		"PDF":                    {mediatest.NewPDF(1), inspect.Format{Kind: "pdf", MIMEType: "application/pdf"}},
		"PDF after a BOM":        {[]byte("\xEF\xBB\xBF\r\n%PDF-2.0"), inspect.Format{Kind: "pdf", MIMEType: "application/pdf"}},
	} {
		t.Run(name, func(t *testing.T) {
			format, err := inspect.DetectFormat(testCase.header)
			require.NoError(t, err)
			require.Equal(t, testCase.expected, format)
		})
	}
}

func TestDetectFormatRefusesOtherFiles(t *testing.T) {
	for name, header := range map[string]string{
		"HTML": "<!doctype html><script></script>",
		"SVG":  `<svg xmlns="http://www.w3.org/2000/svg"/>`,
		"GIF":  "GIF89a\x01\x00\x01\x00",
		"HEIC": "\x00\x00\x00\x18ftypheic\x00\x00\x00\x00",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := inspect.DetectFormat([]byte(header))
			requireRefusal(t, "media_type_unsupported", err)
		})
	}
}

func TestDetectFormatRefusesAnEmptyFile(t *testing.T) {
	_, err := inspect.DetectFormat(nil)
	requireRefusal(t, "media_invalid", err)
}
