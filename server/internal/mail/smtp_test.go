package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/mail"
	"porchlight/server/internal/mail/mailtest"
)

var message = mail.Message{To: "ines@example.org", Subject: "Your code", Body: "Your code is 042917."}

func TestMessageArrivesThroughAuthenticatedSMTP(t *testing.T) {
	t.Parallel()
	server := mailtest.StartServer(t)

	require.NoError(t, mail.SMTPSender{Config: server.Config}.SendMail(t.Context(), message))

	received := <-server.Messages
	assert.Equal(t, "ines@example.org", received.Recipient)
	assert.Contains(t, received.Data, "Subject: Your code\r\n")
	assert.Contains(t, received.Data, "\r\n\r\nYour code is 042917.")
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	t.Parallel()
	server := mailtest.StartServer(t)
	server.Config.Security = "starttls"

	err := mail.SMTPSender{Config: server.Config}.SendMail(t.Context(), message)

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.Messages)
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	t.Parallel()
	for _, security := range []string{"starttls", "tls"} {
		server := mailtest.StartServerWithSecurity(t, security)

		err := mail.SMTPSender{Config: server.Config}.SendMail(t.Context(), message)

		assert.ErrorContains(t, err, "failed to verify certificate", security)
	}
}

func TestWrongPasswordIsNamedAsTheCause(t *testing.T) {
	t.Parallel()
	server := mailtest.StartServer(t)
	server.Config.Password = "wrong"

	err := mail.SMTPSender{Config: server.Config}.SendMail(t.Context(), message)

	assert.ErrorContains(t, err, "SMTP AUTH failed")
}

func TestRefusalOmitsTheRecipient(t *testing.T) {
	t.Parallel()
	sender := mail.SMTPSender{Config: mailtest.StartServer(t).Config}

	err := sender.SendMail(t.Context(), mail.Message{To: mailtest.UnknownRecipient, Subject: "Code", Body: "042917"})

	require.ErrorContains(t, err, "SMTP status 550")
	assert.NotContains(t, err.Error(), "example.org")
}
