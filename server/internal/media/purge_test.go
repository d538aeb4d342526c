package media_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/media"
	"porchlight/server/internal/store"
)

const orphanName = "7b0c1f5e-52d1-4c0e-9d55-0a3a6f1f9c11"

func (f fixture) setRetention(days any) {
	f.admin.UpdateGroup(f.groupID, apptest.Object{"retentionDays": days})
}

func (f fixture) createStrayFile(t *testing.T, name string) {
	path := filepath.Join(f.Config.MediaDirectory, name)
	require.NoError(t, os.WriteFile(path, []byte("content"), 0o600))
	require.NoError(t, os.Chtimes(path, f.Clock.Now(), f.Clock.Now()))
}

func TestMediaExpiresOnReadBeforeThePurgeRuns(t *testing.T) {
	f := startFixture(t)
	f.setRetention(1)
	message := f.sendFile(f.photo, nil)

	f.Clock.Advance(24*time.Hour - time.Second)
	f.admin.Get(formatMediaPath(message, "/stream")).RequireStatus(200)
	f.Clock.Advance(time.Second)

	for _, route := range fetchRoutes {
		f.admin.Get(formatMediaPath(message, route)).RequireError(410, "media_expired")
	}
	require.True(t, f.getLastMessage(f.admin).Media.Purged)
}

func TestPurgeRemovesExpiredFilesAndKeepsTheCaption(t *testing.T) {
	f := startFixture(t)
	f.setRetention(1)
	message := f.sendFile(f.photo, apptest.Object{"text": "First snow"})

	f.AdvanceClock(25 * time.Hour)

	require.Empty(t, f.ListMediaFiles())
	require.Equal(t, new("First snow"), f.getLastMessage(f.recipient).Text)
	for _, route := range fetchRoutes {
		f.admin.Get(formatMediaPath(message, route)).RequireError(410, "media_expired")
	}
}

func TestPurgePublishesTheExpiryOnce(t *testing.T) {
	f := startFixture(t)
	f.setRetention(1)
	message := f.sendFile(f.photo, nil)
	socket := f.recipient.OpenSocket()

	f.AdvanceClock(25 * time.Hour)
	f.AdvanceClock(25 * time.Hour)

	updated := socket.ReadMessage("message.updated")
	require.True(t, updated.Media.Purged)
	require.Equal(t, message.Revision+1, updated.Revision)
	require.Empty(t, socket.ReadPendingTypes())
}

func TestRetentionChangeAppliesOnlyToNewUploads(t *testing.T) {
	f := startFixture(t)
	sentBefore := f.sendFile(f.photo, nil)
	f.setRetention(1)
	sentDuring := f.sendFile(f.photo, nil)
	f.setRetention(nil)

	f.AdvanceClock(400 * 24 * time.Hour)

	f.recipient.Get(formatMediaPath(sentBefore, "/stream")).RequireStatus(200)
	f.recipient.Get(formatMediaPath(sentBefore, "/thumbnail")).RequireStatus(200)
	f.recipient.Get(formatMediaPath(sentDuring, "/stream")).RequireError(410, "media_expired")
}

func TestPurgeRemovesAnUnsentUploadAfter24Hours(t *testing.T) {
	f := startFixture(t)
	uploaded := f.sender.UploadMedia(f.groupID, f.photo)

	f.AdvanceClock(23 * time.Hour)
	require.Len(t, f.ListMediaFiles(), 2)
	f.AdvanceClock(time.Hour)
	require.Empty(t, f.ListMediaFiles())

	f.sender.PostMessage(f.groupID, apptest.Object{"kind": "photo", "mediaId": uploaded.ID}).
		RequireError(422, "media_unavailable")
}

func TestPurgeRemovesAFileWithoutARowAfter24Hours(t *testing.T) {
	f := startFixture(t)
	f.createStrayFile(t, orphanName)

	f.AdvanceClock(23 * time.Hour)
	require.Len(t, f.ListMediaFiles(), 1)
	f.AdvanceClock(time.Hour)
	require.Empty(t, f.ListMediaFiles())
}

func TestPurgeRemovesThePartialFileOfACrashAtOnce(t *testing.T) {
	f := startFixture(t)
	f.createStrayFile(t, orphanName+".partial")

	f.AdvanceClock(0)

	require.Empty(t, f.ListMediaFiles())
}

func TestPurgeKeepsAFileThatTheServerDidNotCreate(t *testing.T) {
	f := startFixture(t)
	f.createStrayFile(t, "wedding.jpg")

	f.AdvanceClock(48 * time.Hour)

	require.Equal(t, []string{"wedding.jpg"}, f.ListMediaFiles())
}

func TestDeletingAMessageRemovesItsFiles(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(f.photo, nil)

	f.sender.Delete(apptest.FormatMessagePath(message, "")).RequireStatus(204)

	require.Empty(t, f.ListMediaFiles())
	f.recipient.Get(formatMediaPath(message, "/stream")).RequireError(404, "not_found")
}

func TestDeletingAGroupRemovesSentAndUnsentFiles(t *testing.T) {
	f := startFixture(t)
	f.sendFile(f.photo, nil)
	f.sender.UploadMedia(f.groupID, f.photo)

	f.admin.Delete("/admin/groups/" + f.groupID.String()).RequireStatus(204)

	require.Empty(t, f.ListMediaFiles())
}

func TestBackupOmitsViewOnceUnsentAndExpiredMedia(t *testing.T) {
	f := startFixture(t)
	f.sendFile(f.photo, nil)
	expectedNames := f.ListMediaFiles()
	f.sendFile(f.photo, viewOnce)
	f.sender.UploadMedia(f.groupID, f.photo)
	f.setRetention(1)
	f.sendFile(f.photo, nil)

	names, err := media.ListBackupFileNames(t.Context(), store.New(f.Pool), apptest.StartTime.Add(25*time.Hour))

	require.NoError(t, err)
	require.Equal(t, expectedNames, names)
}
