package systemtest

import (
	"debug/elf"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/database/databasetest"
)

func TestBinaryIsStaticallyLinked(t *testing.T) {
	t.Parallel()
	binary, err := elf.Open(binaryPath)
	require.NoError(t, err)
	defer func() { require.NoError(t, binary.Close()) }()

	assert.Nil(t, binary.Section(".interp"))
}

func TestBinaryTakesAnEmptyDatabaseToADeliveredMessage(t *testing.T) {
	t.Parallel()
	for _, smtpSecurity := range []string{"starttls", "tls"} {
		t.Run(smtpSecurity, func(t *testing.T) {
			t.Parallel()
			deployment := newDeployment(t, databasetest.NewEmptyURL(t), smtpSecurity)
			// Only this process trusts the certificate, and it verifies it as usual.
			deployment.environment["SSL_CERT_FILE"] = filepath.Join(t.TempDir(), "certificate.pem")
			require.NoError(t, os.WriteFile(deployment.environment["SSL_CERT_FILE"], deployment.mail.CertificatePEM, 0o600))
			_, address := deployment.startServer()
			signIn := func(login *apptest.Login) *apptest.Client {
				login.RequestCode().RequireStatus(http.StatusAccepted)
				return login.SignInWithCode(deployment.receiveCode())
			}
			ana := signIn(deployment.inviteAdministrator("http://" + address))
			ines := signIn(apptest.AttachServer(t, "http://"+address, nil).NewInvitedLogin(ana.CreateInvitation(nil)))
			groupID := ana.CreateGroup("Family", ines)
			socket := ines.OpenSocket()

			ana.SendText(groupID, "Dinner at 7")

			assert.Equal(t, "Dinner at 7", *socket.ReadMessage("message.new").Text)
		})
	}
}

func TestCodeArrivesOnceSMTPIsBack(t *testing.T) {
	t.Parallel()
	deployment, mailRelay := newDeployment(t, databasetest.NewURL(t), "none"), startRelay(t)
	mailAddress := net.JoinHostPort(deployment.environment["SMTP_HOST"], deployment.environment["SMTP_PORT"])
	deployment.environment["SMTP_PORT"] = strconv.Itoa(mailRelay.address.Port)
	server, address := deployment.startServer()
	login := deployment.inviteAdministrator("http://" + address)
	login.RequestCode().RequireStatus(http.StatusAccepted)
	server.waitForLog("send mail through")

	mailRelay.setTarget(mailAddress)

	login.Verify(deployment.receiveCode()).RequireStatus(http.StatusOK)
}

func TestSIGTERMStopsTheServerCleanly(t *testing.T) {
	t.Parallel()
	server, _ := newDeployment(t, databasetest.NewURL(t), "none").startServer()

	assert.Equal(t, 0, server.stop(syscall.SIGTERM))
}

func TestSecondInstanceIsRefusedAfterADatabaseRestart(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	deployment := newDeployment(t, cluster.getURL(), "none")
	_, address := deployment.startServer()

	cluster.restartAfterCrash()

	pool := deployment.openPool()
	require.Eventually(t, func() (isLocked bool) {
		err := pool.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM pg_locks WHERE locktype = 'advisory')").Scan(&isLocked)
		return err == nil && isLocked
	}, waitTimeout, pollInterval)
	startProcess(t, deployment.buildCommand("serve")).waitForLog("another Porchlight instance is serving this database")
	apptest.AttachServer(t, "http://"+address, nil).NewClient().Get("/healthz").RequireStatus(http.StatusOK)
}
