package backup

import (
	"archive/zip"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"filippo.io/age"
	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/api"
	"porchlight/server/internal/audit"
	"porchlight/server/internal/database"
	"porchlight/server/internal/media"
	"porchlight/server/internal/media/filestore"
	"porchlight/server/internal/messages"
	"porchlight/server/internal/realtime"
	"porchlight/server/internal/store"
)

// Restore fills an empty database and media directory from the archive at path. It purges what has
// expired, and ends every session and pending invitation, since some may have been revoked after the
// backup. A failed restore leaves both empty; a killed one is discarded by the next.
func (a *Archiver) Restore(ctx context.Context, path string, identities ...age.Identity) (Manifest, error) {
	input, err := os.Open(path)
	if err != nil {
		return Manifest{}, fmt.Errorf("open archive: %w", err)
	}
	defer func() { _ = input.Close() }()
	restoration := &restoration{Archiver: a}
	if err := restoration.openArchive(input, identities); err != nil {
		return Manifest{}, err
	}
	if restoration.mediaDirectory, err = filepath.Abs(a.Config.MediaDirectory); err != nil {
		return Manifest{}, fmt.Errorf("resolve MEDIA_DIRECTORY: %w", err)
	}
	if restoration.files, err = filestore.Open(a.Config.MediaDirectory, slog.Default()); err != nil {
		return Manifest{}, err
	}
	if restoration.pool, err = database.Open(ctx, a.Config.DatabaseURL); err != nil {
		return Manifest{}, err
	}
	defer restoration.pool.Close()
	lock, err := database.AcquireInstanceLock(ctx, restoration.pool)
	if err != nil {
		return Manifest{}, err
	}
	defer lock.Release(ctx)

	if err := restoration.claimTarget(ctx); err != nil {
		return Manifest{}, err
	}
	if err := restoration.fillTarget(ctx); err != nil {
		return Manifest{}, errors.Join(err, restoration.discardUnfinished(context.WithoutCancel(ctx)))
	}
	return restoration.manifest, nil
}

type restoration struct {
	*Archiver

	entries  *zip.Reader
	manifest Manifest
	pool     *pgxpool.Pool
	files    *filestore.Store
	// mediaDirectory is the absolute path of MEDIA_DIRECTORY.
	mediaDirectory string
}

func (r *restoration) openArchive(input *os.File, identities []age.Identity) error {
	encryptedSize, err := input.Seek(0, io.SeekEnd)
	if err != nil {
		return fmt.Errorf("read size of archive: %w", err)
	}
	plaintext, size, err := age.DecryptReaderAt(input, encryptedSize, identities...)
	if _, isWrongKey := errors.AsType[*age.NoIdentityMatchError](err); isWrongKey {
		return fmt.Errorf("the passphrase or identity does not open this archive: %w", err)
	}
	if err == nil {
		r.entries, err = zip.NewReader(plaintext, size)
	}
	if err == nil {
		err = r.readEntry(manifestEntry, func(content io.Reader) error { return json.NewDecoder(content).Decode(&r.manifest) })
	}
	if err != nil {
		return fmt.Errorf("%s is damaged or is not a Porchlight backup: %w", input.Name(), err)
	}
	return nil
}

func (r *restoration) readEntry(name string, read func(io.Reader) error) error {
	entry, err := r.entries.Open(name)
	if err != nil {
		return err
	}
	return errors.Join(read(entry), entry.Close())
}

func (r *restoration) claimTarget(ctx context.Context) error {
	if err := r.discardUnfinished(ctx); err != nil {
		return err
	}
	entries, err := os.ReadDir(r.mediaDirectory)
	if err != nil {
		return fmt.Errorf("list media directory: %w", err)
	}
	for _, entry := range entries {
		// The root of an empty ext4 volume holds lost+found.
		if entry.Name() != "lost+found" {
			return fmt.Errorf("MEDIA_DIRECTORY is not empty: it holds %s", entry.Name())
		}
	}
	return database.BeginRestore(ctx, r.pool, r.mediaDirectory)
}

// discardUnfinished does nothing unless the database carries the mark of a restore. It removes files
// only from the directory that this restore found empty, which MEDIA_DIRECTORY may no longer name.
func (r *restoration) discardUnfinished(ctx context.Context) error {
	markedDirectory, err := database.GetUnfinishedRestoreDirectory(ctx, r.pool)
	if err != nil || markedDirectory == "" {
		return err
	}
	r.reportProgress("Discarding the unfinished restore")
	if markedDirectory == r.mediaDirectory {
		if err := r.files.RemoveAllFiles(); err != nil {
			return err
		}
	}
	return database.DropSchemaObjects(ctx, r.pool)
}

func (r *restoration) fillTarget(ctx context.Context) error {
	r.reportProgress("Restoring the database")
	if err := r.readEntry(dumpEntry, func(dump io.Reader) error { return loadDump(ctx, r.Config.DatabaseURL, dump) }); err != nil {
		return err
	}
	if err := database.MigrateRestored(ctx, r.pool); err != nil {
		return err
	}
	if err := r.copyFiles(ctx); err != nil {
		return err
	}
	now := r.Clock.Now()
	if err := r.purgeMedia(ctx, now); err != nil {
		return err
	}
	return database.CommitRestore(ctx, r.pool, func(queries *store.Queries) error {
		if err := queries.RevokeAllAccess(ctx, now); err != nil {
			return fmt.Errorf("end sessions and invitations: %w", err)
		}
		return audit.Record(ctx, queries, now, audit.Entry{Action: api.AuditActionBackupRestored})
	})
}

func (r *restoration) copyFiles(ctx context.Context) error {
	for index, name := range r.manifest.FileNames {
		if err := ctx.Err(); err != nil {
			return err
		}
		if err := r.readEntry(mediaEntryPrefix+name, func(content io.Reader) error { return r.files.ImportFile(name, content) }); err != nil {
			return err
		}
		r.reportFileProgress(index+1, len(r.manifest.FileNames))
	}
	return r.files.SyncDirectory()
}

// purgeMedia also expires the media that has no file in the archive, such as view-once media.
func (r *restoration) purgeMedia(ctx context.Context, now time.Time) error {
	r.reportProgress("Purging expired media")
	if err := store.New(r.pool).ExpireMediaWithoutFile(ctx, now, r.manifest.FileNames); err != nil {
		return fmt.Errorf("expire media without a file: %w", err)
	}
	const unusedMessageRate = 1
	messageService := messages.NewService(r.pool, r.Clock, realtime.NewHub(), r.files, unusedMessageRate)
	return media.NewService(r.pool, r.Clock, r.files, messageService).Purge(ctx)
}
