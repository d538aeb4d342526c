package backup

import (
	"archive/zip"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"slices"

	"filippo.io/age"
	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/api"
	"porchlight/server/internal/audit"
	"porchlight/server/internal/database"
	"porchlight/server/internal/media"
	"porchlight/server/internal/media/filestore"
	"porchlight/server/internal/store"
)

// errSnapshotOutdated means that a file of a snapshot was removed before it could be copied.
var errSnapshotOutdated = errors.New("a media file was removed after the snapshot")

// Create writes an archive to path, which must not exist. The server may be running. The file gets
// its name only once it is complete.
func (a *Archiver) Create(ctx context.Context, path string, recipients ...age.Recipient) (Manifest, error) {
	if _, err := os.Lstat(path); err == nil {
		return Manifest{}, fmt.Errorf("%s already exists; pass the name of a new file", path)
	}
	pool, err := database.Open(ctx, a.Config.DatabaseURL)
	if err != nil {
		return Manifest{}, err
	}
	defer pool.Close()
	if err := database.RequireCurrentSchema(ctx, pool); err != nil {
		return Manifest{}, err
	}
	output, err := os.CreateTemp(filepath.Dir(path), filepath.Base(path)+".*.partial")
	if err != nil {
		return Manifest{}, fmt.Errorf("create archive: %w", err)
	}
	manifest, err := a.writeArchive(ctx, pool, output, recipients)
	if err = errors.Join(err, output.Sync(), output.Close()); err == nil {
		err = os.Rename(output.Name(), path)
	}
	if err != nil {
		return Manifest{}, errors.Join(err, os.Remove(output.Name()))
	}
	return manifest, audit.Record(ctx, store.New(pool), a.Clock.Now(), audit.Entry{Action: api.AuditActionBackupCreated})
}

func (a *Archiver) writeArchive(
	ctx context.Context, pool *pgxpool.Pool, output io.Writer, recipients []age.Recipient,
) (manifest Manifest, err error) {
	files, err := filestore.Open(a.Config.MediaDirectory, slog.Default())
	if err != nil {
		return Manifest{}, err
	}
	plaintext, err := age.Encrypt(output, recipients...)
	if err != nil {
		return Manifest{}, fmt.Errorf("encrypt archive: %w", err)
	}
	writer := &archiveWriter{Archiver: a, entries: zip.NewWriter(plaintext), files: files, isCopied: map[string]bool{}}
	// Each further attempt copies only the files that are new since the previous one.
	for err = errSnapshotOutdated; errors.Is(err, errSnapshotOutdated); {
		err = database.ReadSnapshot(ctx, pool, func(queries *store.Queries) (err error) {
			manifest, err = writer.writeSnapshot(ctx, queries)
			return err
		})
	}
	if err != nil {
		return Manifest{}, err
	}
	entry, err := writer.createEntry(manifestEntry)
	if err != nil {
		return Manifest{}, err
	}
	return manifest, errors.Join(json.NewEncoder(entry).Encode(manifest), writer.entries.Close(), plaintext.Close())
}

type archiveWriter struct {
	*Archiver

	entries *zip.Writer
	files   *filestore.Store
	// isCopied has a key for each file that was attempted. The value is false for a missing file.
	isCopied map[string]bool
}

// writeSnapshot copies the files and dumps the rows that the transaction of queries sees. The server
// removes a file only after the commit that makes it unreachable. A missing file that a later
// snapshot still lists is therefore lost, and not deleted.
func (w *archiveWriter) writeSnapshot(ctx context.Context, queries *store.Queries) (Manifest, error) {
	manifest := Manifest{CreatedAt: w.Clock.Now()}
	names, err := media.ListBackupFileNames(ctx, queries, manifest.CreatedAt)
	if err != nil {
		return Manifest{}, err
	}
	newNames := slices.DeleteFunc(slices.Clone(names), func(name string) bool {
		_, isAttempted := w.isCopied[name]
		return isAttempted
	})
	if err := w.copyFiles(ctx, newNames); err != nil {
		return Manifest{}, err
	}
	for _, name := range names {
		if w.isCopied[name] {
			manifest.FileNames = append(manifest.FileNames, name)
		} else {
			manifest.MissingFileNames = append(manifest.MissingFileNames, name)
		}
	}

	w.reportProgress("Dumping the database")
	snapshotID, err := queries.ExportSnapshot(ctx)
	if err != nil {
		return Manifest{}, fmt.Errorf("export snapshot: %w", err)
	}
	entry, err := w.createEntry(dumpEntry)
	if err != nil {
		return Manifest{}, err
	}
	return manifest, dumpDatabase(ctx, w.Config.DatabaseURL, snapshotID, entry)
}

// copyFiles returns errSnapshotOutdated, after copying the others, when a file is missing.
func (w *archiveWriter) copyFiles(ctx context.Context, names []string) (result error) {
	for index, name := range names {
		if err := ctx.Err(); err != nil {
			return err
		}
		err := w.copyFile(name)
		w.isCopied[name] = err == nil
		if errors.Is(err, fs.ErrNotExist) {
			result = errSnapshotOutdated
		} else if err != nil {
			return fmt.Errorf("copy media file %s: %w", name, err)
		}
		w.reportFileProgress(index+1, len(names))
	}
	return result
}

func (w *archiveWriter) copyFile(name string) error {
	file, err := w.files.OpenFile(name)
	if err != nil {
		return err
	}
	entry, err := w.createEntry(mediaEntryPrefix + name)
	if err == nil {
		_, err = io.Copy(entry, file)
	}
	return errors.Join(err, file.Close())
}

// createEntry stores without compression, because media and the dump are compressed already.
func (w *archiveWriter) createEntry(name string) (io.Writer, error) {
	return w.entries.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Store, Modified: w.Clock.Now()})
}
