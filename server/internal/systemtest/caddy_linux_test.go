//go:build caddy

package systemtest

import (
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/database/databasetest"
	"porchlight/server/internal/media/mediatest"
)

// loopbackCaddyfile wraps deploy/Caddyfile, so that Caddy opens one port and requests no certificate.
const loopbackCaddyfile = `{
	admin off
	auto_https off
	default_bind 127.0.0.1
	skip_install_trust
}
import %s
`

// startServerBehindCaddy returns a Server whose URL is Caddy's.
func startServerBehindCaddy(t *testing.T) *apptest.Server {
	t.Helper()
	deployment := newDeployment(t, databasetest.NewURL(t), "none")
	_, upstreamAddress := deployment.startServer()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	caddyURL, directory := "http://"+listener.Addr().String(), t.TempDir()
	sitePath, err := filepath.Abs("../../deploy/Caddyfile")
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(filepath.Join(directory, "Caddyfile"), fmt.Appendf(nil, loopbackCaddyfile, sitePath), 0o600))

	command := exec.CommandContext(t.Context(), "caddy", "run", "--config", "Caddyfile")
	command.Dir = directory
	command.Env = []string{"HOME=" + directory, "PORCHLIGHT_DOMAIN=" + caddyURL, "PORCHLIGHT_UPSTREAM=" + upstreamAddress}
	startProcess(t, command).waitForLog("serving initial configuration")
	return apptest.AttachServer(t, caddyURL, deployment.openPool())
}

func TestSocketWorksThroughCaddy(t *testing.T) {
	t.Parallel()
	ana := startServerBehindCaddy(t).CreateAdmin("Ana")
	groupID := ana.CreateGroup("Family")
	socket := ana.OpenSocket()

	socket.WriteMessage(groupID, apptest.Object{"text": "Dinner at 7"})

	assert.Equal(t, "Dinner at 7", *socket.ReadMessage("message.new").Text)
}

func TestVideoOf100MiBPassesThroughCaddy(t *testing.T) {
	t.Parallel()
	ana := startServerBehindCaddy(t).CreateAdmin("Ana")
	upload := apptest.Upload{GroupID: ana.CreateGroup("Family"), Content: mediatest.OpenLargeVideo(100 << 20)}

	video := apptest.Decode[api.Media](ana.Send(ana.NewUploadRequest(upload)), http.StatusCreated)

	ana.SendMedia(video, nil)
	receivedBytes := len(ana.Get("/media/" + video.ID.String() + "/stream").RequireStatus(http.StatusOK).Body)
	assert.Equal(t, 104_857_600, receivedBytes)
}

func TestRefusalOfALargerVideoPassesThroughCaddy(t *testing.T) {
	t.Parallel()
	ana := startServerBehindCaddy(t).CreateAdmin("Ana")
	upload := apptest.Upload{GroupID: ana.CreateGroup("Family"), Content: mediatest.OpenLargeVideo(101 << 20)}

	ana.Send(ana.NewUploadRequest(upload)).RequireError(http.StatusRequestEntityTooLarge, "media_too_large")
}
