package inspect

import (
	"context"
	"io"
	"runtime/metrics"
	"time"

	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/model"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/types"
)

const (
	pdfParseTimeout   = 5 * time.Second
	maxPDFObjectCount = 500_000
	maxPDFDecodeBytes = 8 << 20
	// maxPDFIndexBytes limits the index of one object stream. It fits 20,000 objects.
	maxPDFIndexBytes = 256 << 10

	maxPDFHeapGrowthBytes = 192 << 20
	heapSampleInterval    = 5 * time.Millisecond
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
	go cancelAboveHeapSize(ctx, cancel, readHeapBytes()+maxPDFHeapGrowthBytes)
	return readPageCount(ctx, file), nil
}

// cancelAboveHeapSize bounds what pdfcpu's limits leave open: they apply to one object at a time,
// and to 1 GiB in total. The heap is shared, so other work can at worst cost a document its page count.
func cancelAboveHeapSize(ctx context.Context, cancel context.CancelFunc, maxHeapBytes uint64) {
	defer cancel()
	ticker := time.NewTicker(heapSampleInterval)
	defer ticker.Stop()
	for readHeapBytes() <= maxHeapBytes {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func readHeapBytes() uint64 {
	samples := []metrics.Sample{{Name: "/memory/classes/heap/objects:bytes"}}
	metrics.Read(samples)
	return samples[0].Value.Uint64()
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
	if err != nil || isEncrypted(document) || document.EnsurePageCount() != nil {
		return nil
	}
	// Every page is an object, so a larger count is false.
	if document.PageCount < 1 || document.PageCount > len(document.Table) {
		return nil
	}
	return new(document.PageCount)
}

// isEncrypted also looks for the dictionary of the password security handler, because pdfcpu skips
// the trailer that refers to it when it rebuilds a missing cross-reference table.
func isEncrypted(document *model.Context) bool {
	for _, entry := range document.Table {
		if dictionary, ok := entry.Object.(types.Dict); ok && dictionary["Filter"] == types.Name("Standard") {
			return true
		}
	}
	return document.Encrypt != nil
}
