package mediatest

import (
	"bytes"
	"fmt"
	"strings"
)

// NewPDF returns a document of pageCount empty pages.
func NewPDF(pageCount int) []byte {
	var pageReferences strings.Builder
	objects := []string{"<< /Type /Catalog /Pages 2 0 R >>", ""}
	for range pageCount {
		objects = append(objects, "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << >> >>")
		fmt.Fprintf(&pageReferences, "%d 0 R ", len(objects))
	}
	objects[1] = fmt.Sprintf("<< /Type /Pages /Count %d /Kids [%s] >>", pageCount, &pageReferences)
	return AssemblePDF(objects...)
}

// AssemblePDF returns a document with objects numbered from 1. The first is the catalog.
func AssemblePDF(objects ...string) []byte {
	document := bytes.NewBufferString("%PDF-1.7\n")
	table := fmt.Appendf(nil, "xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, object := range objects {
		table = fmt.Appendf(table, "%010d 00000 n \n", document.Len())
		fmt.Fprintf(document, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	fmt.Fprintf(document, "%strailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%d\n%%%%EOF\n",
		table, len(objects)+1, document.Len())
	return document.Bytes()
}
