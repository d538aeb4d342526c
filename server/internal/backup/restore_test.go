package backup_test

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"runtime"
	"strings"
	"sync"
	"testing"
	"time"

	"filippo.io/age"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/database"
	"porchlight/server/internal/media/mediatest"
)

func TestRestoreReproducesEveryMessageReactionAndFile(t *testing.T) {
	f := startFixture(t)
	question := f.Ben.SendText(f.GroupID, "Pão de queijo?\n\\. 😋")
	f.Cleo.SetReaction(question, "👍")
	f.Ana.SetReaction(f.sendPhoto(apptest.Object{"text": "Here", "replyToId": question.ID}), "❤️")
	f.Ben.SendMedia(f.Ben.UploadMedia(f.GroupID, mediatest.Video{}.Encode()), nil)
	f.Cleo.SendMedia(f.Cleo.UploadMedia(f.GroupID, mediatest.NewPDF(3)), nil)
	f.Cleo.DeleteMessage(f.Cleo.SendText(f.GroupID, "wrong group"))
	f.Ben.EditMessage(question, "Pão de queijo!").RequireStatus(http.StatusOK)
	expectedPage, expectedFiles := f.Ben.GetPage(f.GroupID, "/messages"), readFiles(t, f.source.Config.MediaDirectory)
	f.createBackup()
	f.Ana.Delete("/admin/groups/" + f.GroupID.String()).RequireStatus(http.StatusNoContent)

	restored := f.startRestoredServer()

	assert.Equal(t, expectedPage, restored.NewLogin("ben@example.org").SignIn().GetPage(f.GroupID, "/messages"))
	assert.Equal(t, expectedFiles, readFiles(t, f.target.Config.MediaDirectory))
	assert.Len(t, expectedFiles, 4)
}

func TestRestoreEndsEverySession(t *testing.T) {
	f := startFixture(t)
	f.createBackup()

	revived := f.startRestoredServer().NewClient()

	revived.Token = f.Ana.Token
	revived.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestRestoreRevokesPendingInvitations(t *testing.T) {
	f := startFixture(t)
	invitation := f.Ana.CreateInvitation(nil)
	f.createBackup()

	restored := f.startRestoredServer()

	restored.NewInvitedLogin(invitation).CheckInvitation().RequireError(http.StatusNotFound, "invitation_invalid")
}

func TestRestorePurgesWhatExpiredAfterTheBackup(t *testing.T) {
	f := startFixture(t)
	f.Ana.UpdateGroup(f.GroupID, apptest.Object{"retentionDays": 1})
	f.sendPhoto(nil)
	require.Len(t, f.createBackup().FileNames, 2)
	f.Server.Clock.Advance(24 * time.Hour)

	assert.Empty(t, f.startRestoredServer().ListMediaFiles())
}

func TestRestoreShowsUnopenedViewOnceMediaAsPurged(t *testing.T) {
	f := startFixture(t)
	f.sendPhoto(apptest.Object{"viewOnce": true})
	f.createBackup()

	restored := f.startRestoredServer()

	assert.True(t, restored.CreateDevice(f.Ben).GetPage(f.GroupID, "/messages").Messages[0].Media.Purged)
}

func TestRestoreIsAudited(t *testing.T) {
	f := startFixture(t)
	f.createBackup()

	assert.Contains(t, f.startRestoredServer().ListAuditSummaries(), "backup_restored")
}

func TestRestoreRefusesADatabaseThatIsNotEmpty(t *testing.T) {
	f := startFixture(t)
	f.createBackup()
	f.target.Config.DatabaseURL = f.source.Config.DatabaseURL

	require.ErrorContains(t, f.restoreBackup(), "database of DATABASE_URL is not empty")

	f.Ana.Get("/me").RequireStatus(http.StatusOK)
}

func TestRestoreRefusesAMediaDirectoryThatIsNotEmpty(t *testing.T) {
	f := startFixture(t)
	f.sendPhoto(nil)
	f.createBackup()
	f.target.Config.MediaDirectory = f.source.Config.MediaDirectory

	require.ErrorContains(t, f.restoreBackup(), "MEDIA_DIRECTORY is not empty")

	assert.Len(t, f.Server.ListMediaFiles(), 2)
}

func TestRestoreNamesAWrongKey(t *testing.T) {
	f := startFixture(t)
	f.createBackup()
	var err error
	f.identity, err = age.GenerateHybridIdentity()
	require.NoError(t, err)

	assert.ErrorContains(t, f.restoreBackup(), "does not open this archive")
}

func TestRestoreNamesATruncatedArchive(t *testing.T) {
	f := startFixture(t)
	f.createBackup()
	require.NoError(t, os.Truncate(f.path, 10_000))

	assert.ErrorContains(t, f.restoreBackup(), "is damaged")
}

func TestFailedRestoreLeavesTheTargetEmpty(t *testing.T) {
	f := startFixture(t)
	f.Ana.SendMedia(f.Ana.UploadMedia(f.GroupID, append(mediatest.NewPDF(1), bytes.Repeat([]byte{' '}, 1<<20)...)), nil)
	f.createBackup()
	archive, err := os.ReadFile(f.path)
	require.NoError(t, err)
	archive[len(archive)/2] ^= 1
	damagedPath := filepath.Join(t.TempDir(), "damaged.zip.age")
	require.NoError(t, os.WriteFile(damagedPath, archive, 0o600))

	_, err = f.target.Restore(t.Context(), damagedPath, f.identity)

	require.ErrorContains(t, err, "write media file")
	assert.Empty(t, readFiles(t, f.target.Config.MediaDirectory))
	assert.NoError(t, f.restoreBackup())
}

// abortRestore ends a restore after its last file without any clean-up, as SIGKILL would.
func (f *fixture) abortRestore() {
	f.sendPhoto(nil)
	f.createBackup()
	archiver := *f.target
	archiver.Progress = progressHook(func(line string) {
		if strings.HasPrefix(line, "Purging") {
			runtime.Goexit()
		}
	})
	var restore sync.WaitGroup
	restore.Go(func() { _, _ = archiver.Restore(f.t.Context(), f.path, f.identity) })
	restore.Wait()
}

func TestServerRefusesTheResultOfAKilledRestore(t *testing.T) {
	f := startFixture(t)

	f.abortRestore()

	assert.ErrorIs(t, database.Migrate(t.Context(), f.openTargetPool()), database.ErrRestoreUnfinished)
}

func TestRestoreReplacesTheResultOfAKilledOne(t *testing.T) {
	f := startFixture(t)

	f.abortRestore()

	assert.Len(t, f.startRestoredServer().ListMediaFiles(), 2)
}

func TestRestoreAfterAKilledOneRemovesNothingFromAnotherDirectory(t *testing.T) {
	f := startFixture(t)
	f.abortRestore()
	f.target.Config.MediaDirectory = f.source.Config.MediaDirectory

	require.ErrorContains(t, f.restoreBackup(), "MEDIA_DIRECTORY is not empty")

	assert.Len(t, f.Server.ListMediaFiles(), 2)
}
