package inspect

import (
	"context"
	"io"
	"time"

	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/model"
)

const (
	pdfParseTimeout   = 5 * time.Second
	maxPDFObjectCount = 500_000
	maxPDFDecodeBytes = 8 << 20
	// maxPDFIndexBytes limits the index of one object stream. It fits 20,000 objects.
	maxPDFIndexBytes = 256 << 10
)

// CountPDFPages returns nil for a document that is encrypted, damaged or too costly to parse.
// A phone's viewer may still open it, so none of these is an error.
func (i *Inspector) CountPDFPages(ctx context.Context, file *io.SectionReader) (*int, error) {
	release, err := i.reservePixels(ctx, MaxPixelCount/2)
	if err != nil {
		return nil, err
	}
	defer release()

	ctx, cancel := context.WithTimeout(ctx, pdfParseTimeout)
	defer cancel()
	return readPageCount(ctx, file), nil
}

func readPageCount(ctx context.Context, file io.ReadSeeker) (pageCount *int) {
	// pdfcpu reports some malformed input by panicking.
	defer func() {
		if recover() != nil {
			pageCount = nil
		}
	}()

	configuration := model.NewStatelessConfiguration()
	configuration.Limits.MaxObjectCount = maxPDFObjectCount
	configuration.Limits.MaxXRefEntries = maxPDFObjectCount
	configuration.Limits.MaxObjectBytes = maxPDFDecodeBytes
	configuration.Limits.MaxDecodeBytes = maxPDFDecodeBytes
	configuration.Limits.MaxObjectStreamFirst = maxPDFIndexBytes
	document, err := pdfcpu.Read(ctx, file, configuration)
	if err != nil || document.Encrypt != nil || document.EnsurePageCount() != nil {
		return nil
	}
	// Every page is an object, so a larger count is false.
	if document.PageCount < 1 || document.PageCount > len(document.Table) {
		return nil
	}
	return new(document.PageCount)
}
