// Package filestore keeps media files in one directory, named by random storage keys.
package filestore

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"sync"
	"syscall"
	"time"
)

const (
	thumbnailSuffix = ".thumbnail"
	partialSuffix   = ".partial"
)

// ownedNamePattern keeps the sweep away from any other file that is in the directory.
var ownedNamePattern = regexp.MustCompile(
	`^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(\.thumbnail)?(\.partial)?$`)

// File is the part of *os.File that a draft uses.
type File interface {
	io.WriteCloser
	io.ReaderAt
	io.WriterAt
	Sync() error
	Truncate(size int64) error
}

// Store is the media directory.
type Store struct {
	// CreateFile creates a file that does not exist yet.
	CreateFile func(path string) (File, error)

	directory string
	logger    *slog.Logger
	// draftKeys is the set of storage keys with an open Draft.
	draftKeys sync.Map
}

// Open returns the store in directory, which it creates if necessary.
func Open(directory string, logger *slog.Logger) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create media directory: %w", err)
	}
	return &Store{CreateFile: createPrivateFile, directory: directory, logger: logger}, nil
}

func createPrivateFile(path string) (File, error) {
	return os.OpenFile(path, os.O_RDWR|os.O_CREATE|os.O_EXCL, 0o600)
}

// GetThumbnailName returns the file name of a thumbnail. The media file's name is its storage key.
func GetThumbnailName(storageKey string) string { return storageKey + thumbnailSuffix }

// IsStorageFull reports whether err was caused by a full disk or an exhausted quota.
func IsStorageFull(err error) bool {
	return errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT)
}

// OpenFile opens a stored file for reading.
func (s *Store) OpenFile(name string) (*os.File, error) {
	return os.Open(s.getPath(name))
}

// GetFileSize returns the size of a stored file in bytes.
func (s *Store) GetFileSize(name string) (int64, error) {
	information, err := os.Stat(s.getPath(name))
	if err != nil {
		return 0, err
	}
	return information.Size(), nil
}

// ImportFile stores content under a name that another Store gave it. SyncDirectory makes it durable.
func (s *Store) ImportFile(name string, content io.Reader) error {
	if !ownedNamePattern.MatchString(name) {
		return fmt.Errorf("%q is not the name of a media file", name)
	}
	file, err := s.CreateFile(s.getPath(name))
	if err != nil {
		return fmt.Errorf("create media file: %w", err)
	}
	_, err = io.Copy(file, content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return fmt.Errorf("write media file %s: %w", name, err)
	}
	return nil
}

// SyncDirectory makes the names of new and renamed files survive a power failure.
func (s *Store) SyncDirectory() error {
	directory, err := os.Open(s.directory)
	if err != nil {
		return fmt.Errorf("open media directory: %w", err)
	}
	if err := errors.Join(directory.Sync(), directory.Close()); err != nil {
		return fmt.Errorf("sync media directory: %w", err)
	}
	return nil
}

// RemoveFiles removes the file and the thumbnail of each storage key. Call it after the commit
// that made them unreachable. A failure is logged, and a later sweep retries it.
func (s *Store) RemoveFiles(storageKeys ...string) {
	for _, storageKey := range storageKeys {
		s.removeFile(storageKey)
		s.RemoveThumbnail(storageKey)
	}
}

// RemoveThumbnail removes only the thumbnail, under the same terms as RemoveFiles.
func (s *Store) RemoveThumbnail(storageKey string) { s.removeFile(GetThumbnailName(storageKey)) }

// RemoveAllFiles removes every file whose name the server chose.
func (s *Store) RemoveAllFiles() error {
	return s.Sweep(nil, time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC))
}

// Sweep removes the partial files that a crash left, and the files that are not in
// referencedNames and were last modified at or before cutoff. It skips this Store's open drafts,
// so no other process may be writing to the directory.
func (s *Store) Sweep(referencedNames map[string]bool, cutoff time.Time) error {
	entries, err := os.ReadDir(s.directory)
	if err != nil {
		return fmt.Errorf("list media directory: %w", err)
	}
	for _, entry := range entries {
		if referencedNames[entry.Name()] {
			continue
		}
		match := ownedNamePattern.FindStringSubmatch(entry.Name())
		if match == nil {
			continue
		}
		if _, isDraft := s.draftKeys.Load(match[1]); isDraft {
			continue
		}
		info, err := entry.Info()
		if errors.Is(err, fs.ErrNotExist) {
			continue
		}
		if err != nil {
			return fmt.Errorf("read attributes of media file: %w", err)
		}
		if strings.HasSuffix(entry.Name(), partialSuffix) || !info.ModTime().After(cutoff) {
			s.removeFile(entry.Name())
		}
	}
	return nil
}

func (s *Store) getPath(name string) string { return filepath.Join(s.directory, name) }

func (s *Store) removeFile(name string) {
	if err := os.Remove(s.getPath(name)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		s.logger.Error("remove media file", "error", err)
	}
}
