// Package mailtest runs a real SMTP server on loopback.
package mailtest

import (
	"crypto/tls"
	"encoding/pem"
	"fmt"
	"io"
	"net"
	"net/http/httptest"
	"strconv"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/config"
)

const (
	// UnknownRecipient is refused with status 550.
	UnknownRecipient = "unknown@example.org"

	username           = "porchlight"
	password           = "test password"
	maxPendingMessages = 100
)

// Message is a received e-mail.
type Message struct {
	Recipient string
	Data      string
}

// Server is an SMTP server that requires authentication.
type Server struct {
	// Config is the configuration that delivers to this server.
	Config   config.SMTP
	Messages chan Message
	// CertificatePEM is the self-signed certificate of a server with TLS.
	CertificatePEM []byte
}

// StartServer starts a server without TLS and stops it at the end of the test.
func StartServer(t testing.TB) *Server {
	t.Helper()
	return StartServerWithSecurity(t, config.SMTPSecurityNone)
}

// StartServerWithSecurity is StartServer for a value of SMTP_SECURITY.
func StartServerWithSecurity(t testing.TB, security string) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	messages := make(chan Message, maxPendingMessages)
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{messages: messages}, nil
	}))
	var certificatePEM []byte
	if security == config.SMTPSecurityNone {
		smtpServer.AllowInsecureAuth = true
	} else {
		smtpServer.TLSConfig, certificatePEM = loadLoopbackCertificate()
	}
	if security == config.SMTPSecurityTLS {
		listener = tls.NewListener(listener, smtpServer.TLSConfig)
	}
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return &Server{Messages: messages, CertificatePEM: certificatePEM, Config: config.SMTP{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		Security: security,
		Username: username,
		Password: password,
		From:     "Porchlight <porchlight@example.org>",
	}}
}

// BuildEnvironment returns the SMTP_* variables that deliver to this server.
func (s *Server) BuildEnvironment() config.Environment {
	return config.Environment{
		"SMTP_HOST": s.Config.Host, "SMTP_PORT": strconv.Itoa(s.Config.Port), "SMTP_SECURITY": s.Config.Security,
		"SMTP_USERNAME": s.Config.Username, "SMTP_PASSWORD": s.Config.Password, "SMTP_FROM": s.Config.From,
	}
}

// loadLoopbackCertificate returns the certificate of httptest, which is valid for 127.0.0.1.
func loadLoopbackCertificate() (*tls.Config, []byte) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	certificatePEM := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: server.Certificate().Raw})
	return &tls.Config{Certificates: server.TLS.Certificates}, certificatePEM
}

type session struct {
	messages        chan<- Message
	isAuthenticated bool
	recipient       string
}

func (*session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, givenUsername, givenPassword string) error {
		s.isAuthenticated = givenUsername == username && givenPassword == password
		if !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UnknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: fmt.Sprintf("<%s>: no such user", recipient)}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err == nil {
		s.messages <- Message{Recipient: s.recipient, Data: string(data)}
	}
	return err
}

func (*session) Reset() {}

func (*session) Logout() error { return nil }
