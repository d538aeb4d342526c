package backup_test

import (
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/media/mediatest"
)

func TestBackupOmitsViewOnceFiles(t *testing.T) {
	f := startFixture(t)
	f.sendPhoto(apptest.Object{"viewOnce": true})

	assert.Empty(t, f.createBackup().FileNames)
}

func TestBackupReportsProgress(t *testing.T) {
	f := startFixture(t)
	f.sendPhoto(nil)
	var progress strings.Builder
	f.source.Progress = &progress

	f.createBackup()

	assert.Equal(t, "Copied 1 of 2 media files (50%)\nCopied 2 of 2 media files (100%)\nDumping the database\n", progress.String())
}

func TestMessageSentDuringABackupIsLeftOutWithItsFile(t *testing.T) {
	f := startFixture(t)
	f.sendPhoto(apptest.Object{"text": "before"})
	sendOnce := sync.OnceFunc(func() { f.sendPhoto(apptest.Object{"text": "during"}) })
	f.source.Progress = progressHook(func(string) { sendOnce() })
	f.createBackup()

	restored := f.startRestoredServer()

	assert.Equal(t, []string{"before"}, apptest.ListTexts(restored.CreateDevice(f.Ana).GetPage(f.GroupID, "/messages").Messages))
	assert.Len(t, restored.ListMediaFiles(), 2)
}

func TestMessageDeletedDuringABackupIsRestoredAsDeleted(t *testing.T) {
	f := startFixture(t)
	photo := f.sendPhoto(nil)
	deleteOnce := sync.OnceFunc(func() { f.Ana.DeleteMessage(photo) })
	f.source.Progress = progressHook(func(string) { deleteOnce() })
	manifest := f.createBackup()

	restored := f.startRestoredServer()

	assert.Empty(t, manifest.MissingFileNames)
	assert.NotNil(t, restored.CreateDevice(f.Ana).GetPage(f.GroupID, "/messages").Messages[0].DeletedAt)
	assert.Empty(t, restored.ListMediaFiles())
}

func TestBackupNamesALostFileAndKeepsTheRest(t *testing.T) {
	f := startFixture(t)
	f.Ana.SendMedia(f.Ana.UploadMedia(f.GroupID, mediatest.NewPDF(1)), nil)
	lostName := f.Server.ListMediaFiles()[0]
	require.NoError(t, os.Remove(filepath.Join(f.source.Config.MediaDirectory, lostName)))
	f.sendPhoto(nil)

	manifest := f.createBackup()

	assert.Equal(t, []string{lostName}, manifest.MissingFileNames)
	assert.Len(t, manifest.FileNames, 2)
}

func TestBackupRefusesToOverwriteAFile(t *testing.T) {
	f := startFixture(t)
	f.createBackup()

	_, err := f.source.Create(t.Context(), f.path, f.identity.Recipient())

	assert.ErrorContains(t, err, "already exists")
}

func TestFailedBackupLeavesNoFile(t *testing.T) {
	f := startFixture(t)

	_, err := f.source.Create(t.Context(), f.path)

	require.ErrorContains(t, err, "no recipients")
	assert.Empty(t, readFiles(t, filepath.Dir(f.path)))
}

func TestBackupIsAudited(t *testing.T) {
	f := startFixture(t)

	f.createBackup()

	assert.Contains(t, f.Server.ListAuditSummaries(), "backup_created")
}
