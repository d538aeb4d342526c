// Package backup writes and restores archives of the database and the media directory. An archive is
// an age-encrypted ZIP file, which both directions stream without a plaintext copy on disk.
package backup

import (
	"fmt"
	"io"
	"time"

	"porchlight/server/internal/clock"
	"porchlight/server/internal/config"
)

// Entries of an archive.
const (
	manifestEntry    = "manifest.json"
	dumpEntry        = "database.dump"
	mediaEntryPrefix = "media/"
)

// Manifest describes an archive.
type Manifest struct {
	CreatedAt time.Time `json:"createdAt"`
	// FileNames holds the media files that belong to the database dump.
	FileNames []string `json:"fileNames"`
	// MissingFileNames holds the files that the dump refers to and the media directory lacked.
	MissingFileNames []string `json:"missingFileNames"`
}

// Archiver creates and restores the archives of one server.
type Archiver struct {
	Config config.Storage
	Clock  clock.Clock
	// Progress receives one line per step.
	Progress io.Writer
}

// reportProgress ignores a write error, which is no reason to abandon an archive.
func (a *Archiver) reportProgress(format string, values ...any) {
	_, _ = fmt.Fprintf(a.Progress, format+"\n", values...)
}

// reportFileProgress reports each time that doneCount completes another 5% of totalCount.
func (a *Archiver) reportFileProgress(doneCount, totalCount int) {
	const stepCount = 20
	if doneCount*stepCount/totalCount > (doneCount-1)*stepCount/totalCount {
		a.reportProgress("Copied %d of %d media files (%d%%)", doneCount, totalCount, doneCount*100/totalCount)
	}
}
