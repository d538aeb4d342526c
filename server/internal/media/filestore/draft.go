package filestore

import (
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"
)

// Draft is an upload's files until its row is committed. Close removes them unless Keep was called.
type Draft struct {
	StorageKey string
	// Content is the media file.
	Content File

	store  *Store
	files  map[string]File
	isKept bool
}

// CreateDraft returns a draft with a new storage key and empty content.
func (s *Store) CreateDraft() (*Draft, error) {
	draft := &Draft{StorageKey: uuid.NewString(), store: s, files: map[string]File{}}
	s.draftKeys.Store(draft.StorageKey, true)
	content, err := draft.createFile(draft.StorageKey)
	if err != nil {
		draft.Close()
		return nil, err
	}
	draft.Content = content
	return draft, nil
}

func (d *Draft) createFile(name string) (File, error) {
	file, err := d.store.CreateFile(d.store.getPath(name + partialSuffix))
	if err != nil {
		return nil, fmt.Errorf("create media file: %w", err)
	}
	d.files[name] = file
	return file, nil
}

// ReplaceContent replaces the whole media file.
func (d *Draft) ReplaceContent(content []byte) error {
	if _, err := d.Content.WriteAt(content, 0); err != nil {
		return fmt.Errorf("replace media file: %w", err)
	}
	if err := d.Content.Truncate(int64(len(content))); err != nil {
		return fmt.Errorf("truncate media file: %w", err)
	}
	return nil
}

// WriteThumbnail adds the thumbnail.
func (d *Draft) WriteThumbnail(content []byte) error {
	file, err := d.createFile(GetThumbnailName(d.StorageKey))
	if err != nil {
		return err
	}
	if _, err := file.Write(content); err != nil {
		return fmt.Errorf("write thumbnail: %w", err)
	}
	return nil
}

// Persist syncs the files and gives them their final names. They then survive a power failure.
// now becomes their modification time, which Sweep compares with the server's clock.
func (d *Draft) Persist(now time.Time) error {
	for name, file := range d.files {
		partialPath := d.store.getPath(name + partialSuffix)
		if err := errors.Join(os.Chtimes(partialPath, now, now), file.Sync()); err != nil {
			return fmt.Errorf("sync media file: %w", err)
		}
		if err := os.Rename(partialPath, d.store.getPath(name)); err != nil {
			return fmt.Errorf("rename media file: %w", err)
		}
	}
	return d.store.SyncDirectory()
}

// Keep records that a committed row refers to the persisted files.
func (d *Draft) Keep() { d.isKept = true }

// Close releases the draft.
func (d *Draft) Close() {
	for name, file := range d.files {
		if err := file.Close(); err != nil {
			d.store.logger.Error("close media file", "error", err)
		}
		if !d.isKept {
			d.store.removeFile(name + partialSuffix)
			d.store.removeFile(name)
		}
	}
	d.store.draftKeys.Delete(d.StorageKey)
}
