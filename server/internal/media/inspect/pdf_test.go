package inspect_test

import (
	"bytes"
	"strings"
	"testing"

	pdfapi "github.com/pdfcpu/pdfcpu/pkg/api"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/model"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/media/inspect"
	"porchlight/server/internal/media/mediatest"
)

func countPages(t *testing.T, content []byte) *int {
	t.Helper()
	pageCount, err := inspect.NewInspector().CountPDFPages(t.Context(), openSection(content))
	require.NoError(t, err)
	return pageCount
}

// newCompressedPDF returns a document with object streams and a cross-reference stream.
func newCompressedPDF(t testing.TB, pageCount int) []byte {
	var output bytes.Buffer
	require.NoError(t, pdfapi.Optimize(t.Context(), bytes.NewReader(mediatest.NewPDF(pageCount)), &output,
		model.NewStatelessConfiguration(), nil))
	return output.Bytes()
}

func TestCountPDFPagesReadsACrossReferenceTable(t *testing.T) {
	require.Equal(t, new(3), countPages(t, mediatest.NewPDF(3)))
}

func TestCountPDFPagesReadsObjectStreams(t *testing.T) {
	require.Equal(t, new(12), countPages(t, newCompressedPDF(t, 12)))
}

func TestCountPDFPagesReturnsNilForAnEncryptedDocument(t *testing.T) {
	configuration := model.NewStatelessConfiguration()
	configuration.UserPW, configuration.OwnerPW = "reader", "owner"
	var encrypted bytes.Buffer
	require.NoError(t, pdfapi.Encrypt(t.Context(), bytes.NewReader(mediatest.NewPDF(2)), &encrypted, configuration))

	require.Nil(t, countPages(t, encrypted.Bytes()))
}

func TestCountPDFPagesReturnsNilForAnUnusualDocument(t *testing.T) {
	const catalog = "<< /Type /Catalog /Pages 2 0 R >>"
	for name, content := range map[string][]byte{
		"header only":        []byte("%PDF-1.4\n"),
		"false page count":   mediatest.AssemblePDF(catalog, "<< /Type /Pages /Count 9999999999 /Kids [] >>"),
		"circular reference": mediatest.AssemblePDF(catalog, "2 0 R"),
		"deep nesting":       mediatest.AssemblePDF(catalog, strings.Repeat("[", 100_000)),
	} {
		t.Run(name, func(t *testing.T) { require.Nil(t, countPages(t, content)) })
	}
}

func FuzzCountPDFPages(f *testing.F) {
	f.Add(mediatest.NewPDF(2))
	f.Add(newCompressedPDF(f, 2))
	f.Fuzz(func(t *testing.T, content []byte) {
		if pageCount := countPages(t, content); pageCount != nil {
			require.Positive(t, *pageCount)
		}
	})
}
