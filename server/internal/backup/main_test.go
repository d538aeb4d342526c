package backup_test

import (
	"io"
	"os"
	"path/filepath"
	"testing"

	"filippo.io/age"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/backup"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database"
	"porchlight/server/internal/database/databasetest"
	"porchlight/server/internal/media/mediatest"
)

func TestMain(m *testing.M) { databasetest.Run(m) }

// fixture is a running server and an empty target, which share one clock.
type fixture struct {
	apptest.Family

	t              *testing.T
	path           string
	identity       *age.HybridIdentity
	source, target *backup.Archiver
}

func startFixture(t *testing.T) *fixture {
	t.Helper()
	family := apptest.CreateFamily(t)
	identity, err := age.GenerateHybridIdentity()
	require.NoError(t, err)
	newArchiver := func(databaseURL, mediaDirectory string) *backup.Archiver {
		storage := config.Storage{Database: config.Database{DatabaseURL: databaseURL}, MediaDirectory: mediaDirectory}
		return &backup.Archiver{Config: storage, Clock: family.Server.Clock, Progress: io.Discard}
	}
	return &fixture{
		Family: family, t: t, path: filepath.Join(t.TempDir(), "family.zip.age"), identity: identity,
		source: newArchiver(family.Server.Config.DatabaseURL, family.Server.Config.MediaDirectory),
		target: newArchiver(databasetest.NewEmptyURL(t), t.TempDir()),
	}
}

func (f *fixture) sendPhoto(fields apptest.Object) api.Message {
	return f.Ana.SendMedia(f.Ana.UploadMedia(f.GroupID, mediatest.NewJPEG(f.t, 16, 16)), fields)
}

func (f *fixture) createBackup() backup.Manifest {
	f.t.Helper()
	manifest, err := f.source.Create(f.t.Context(), f.path, f.identity.Recipient())
	require.NoError(f.t, err)
	return manifest
}

func (f *fixture) restoreBackup() error {
	_, err := f.target.Restore(f.t.Context(), f.path, f.identity)
	return err
}

func (f *fixture) openTargetPool() *pgxpool.Pool {
	f.t.Helper()
	pool, err := database.Open(f.t.Context(), f.target.Config.DatabaseURL)
	require.NoError(f.t, err)
	f.t.Cleanup(pool.Close)
	return pool
}

// startRestoredServer restores the backup and serves the result.
func (f *fixture) startRestoredServer() *apptest.Server {
	f.t.Helper()
	require.NoError(f.t, f.restoreBackup())
	return apptest.StartServerOnPool(f.t, f.openTargetPool(), func(dependencies *app.Dependencies) {
		dependencies.Config.MediaDirectory = f.target.Config.MediaDirectory
	})
}

// readFiles maps the names in directory to their content.
func readFiles(t *testing.T, directory string) map[string][]byte {
	t.Helper()
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	files := map[string][]byte{}
	for _, entry := range entries {
		files[entry.Name()], err = os.ReadFile(filepath.Join(directory, entry.Name()))
		require.NoError(t, err)
	}
	return files
}

// progressHook runs a function at each progress line.
type progressHook func(line string)

func (hook progressHook) Write(line []byte) (int, error) {
	hook(string(line))
	return len(line), nil
}
