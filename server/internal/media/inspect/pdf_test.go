package inspect_test

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"runtime"
	"slices"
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

func TestCountPDFPagesReturnsNilForAnEncryptedDocumentWithoutACrossReferenceTable(t *testing.T) {
	objects, _, _ := strings.Cut(string(mediatest.NewPDF(1)), "xref\n")
	content := objects + "4 0 obj\n<< /Filter /Standard /V 1 /R 2 /O (owner) /U (user) /P -44 >>\nendobj\n" +
		"trailer\n<< /Size 5 /Root 1 0 R /Encrypt 4 0 R >>\nstartxref\n0\n%%EOF\n"

	require.Nil(t, countPages(t, []byte(content)))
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

// newExpandingPDF returns a one-page document with 100 object streams, each with an index that
// is padded by paddingBytes.
func newExpandingPDF(t *testing.T, paddingBytes int) []byte {
	document := bytes.NewBufferString("%PDF-1.7\n")
	// An entry is a type, an offset or a containing stream, and a generation or an index.
	entries := make([]byte, 6)
	addEntry := func(entryType byte, position int) {
		entries = append(binary.BigEndian.AppendUint32(append(entries, entryType), uint32(position)), 0)
	}
	addObject := func(object string) {
		addEntry(1, document.Len())
		fmt.Fprintf(document, "%d 0 obj\n%s\nendobj\n", len(entries)/6-1, object)
	}
	addObject("<< /Type /Catalog /Pages 2 0 R >>")
	addObject("<< /Type /Pages /Count 1 /Kids [3 0 R] >>")
	addObject("<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >>")
	var compressed bytes.Buffer
	compressor := zlib.NewWriter(&compressed)
	_, err := io.WriteString(compressor, "5 0"+strings.Repeat(" ", paddingBytes)+"null")
	require.NoError(t, errors.Join(err, compressor.Close()))
	for range 100 {
		addObject(fmt.Sprintf("<< /Type /ObjStm /N 1 /First %d /Filter /FlateDecode /Length %d >>\nstream\n%s\nendstream",
			3+paddingBytes, compressed.Len(), &compressed))
		addEntry(2, len(entries)/6-1)
	}
	tableOffset := document.Len()
	addObject(fmt.Sprintf("<< /Type /XRef /Size %d /W [1 4 1] /Root 1 0 R /Length %d >>\nstream\n%s\nendstream",
		len(entries)/6, len(entries), entries))
	fmt.Fprintf(document, "startxref\n%d\n%%%%EOF\n", tableOffset)
	return document.Bytes()
}

func TestCountPDFPagesDoesNotInflateOversizedObjectStreams(t *testing.T) {
	require.Equal(t, new(1), countPages(t, newExpandingPDF(t, 1)))
	content := newExpandingPDF(t, 7<<20)
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)

	require.Nil(t, countPages(t, content))

	runtime.ReadMemStats(&after)
	require.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(50<<20))
}

func TestCountPDFPagesStopsWhenManySmallObjectsFillTheHeap(t *testing.T) {
	objects := append([]string{"<< /Type /Catalog /Pages 2 0 R >>", "<< /Type /Pages /Count 1 /Kids [3 0 R] >>", "<< /Type /Page >>"},
		slices.Repeat([]string{"[" + strings.Repeat("<</a/b>>", 500) + "]"}, 6000)...)
	content := mediatest.AssemblePDF(objects...)
	runtime.GC()
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)

	require.Nil(t, countPages(t, content))

	runtime.ReadMemStats(&after)
	require.Less(t, after.HeapSys, before.HeapSys+400<<20)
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
