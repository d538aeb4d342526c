package systemtest

import (
	"maps"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database"
	"porchlight/server/internal/mail/mailtest"
)

// deployment runs the binary with nothing but its environment variables.
type deployment struct {
	t           testing.TB
	environment config.Environment
	mail        *mailtest.Server
}

func newDeployment(t testing.TB, databaseURL, smtpSecurity string) *deployment {
	t.Helper()
	mailServer := mailtest.StartServerWithSecurity(t, smtpSecurity)
	environment := config.Environment{
		"DATABASE_URL":    databaseURL,
		"PUBLIC_URL":      "https://chat.example.org",
		"MEDIA_DIRECTORY": filepath.Join(t.TempDir(), "media"),
		"LISTEN_ADDRESS":  "127.0.0.1:0",
	}
	maps.Copy(environment, mailServer.BuildEnvironment())
	return &deployment{t: t, environment: environment, mail: mailServer}
}

func (d *deployment) buildCommand(arguments ...string) *exec.Cmd {
	command := exec.CommandContext(d.t.Context(), binaryPath, arguments...)
	command.Dir = filepath.Dir(binaryPath)
	for name, value := range d.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// startServer returns the process and the address that it listens on.
func (d *deployment) startServer() (server *process, address string) {
	d.t.Helper()
	server = startProcess(d.t, d.buildCommand("serve"))
	return server, server.waitForLog(`"msg":"listening","address":"(.+?)"`)[1]
}

func (d *deployment) openPool() *pgxpool.Pool {
	d.t.Helper()
	pool, err := database.Open(d.t.Context(), d.environment["DATABASE_URL"])
	require.NoError(d.t, err)
	d.t.Cleanup(pool.Close)
	return pool
}

// inviteAdministrator returns the login of ana@example.org at serverURL.
func (d *deployment) inviteAdministrator(serverURL string) *apptest.Login {
	d.t.Helper()
	output, err := d.buildCommand("invite", "--role", "admin", "--name", "Ana", "--contact", "ana@example.org").CombinedOutput()
	require.NoError(d.t, err, "%s", output)
	login := apptest.AttachServer(d.t, serverURL, nil).NewLogin("ana@example.org")
	login.InvitationCode = string(regexp.MustCompile(`Code: (\w+)`).FindSubmatch(output)[1])
	return login
}

// receiveCode returns the sign-in code of the next mail.
func (d *deployment) receiveCode() string {
	d.t.Helper()
	select {
	case message := <-d.mail.Messages:
		_, body, _ := strings.Cut(message.Data, "\r\n\r\n")
		return apptest.SignInCodePattern.FindString(body)
	case <-time.After(waitTimeout):
		require.FailNow(d.t, "no mail arrived")
		return ""
	}
}
