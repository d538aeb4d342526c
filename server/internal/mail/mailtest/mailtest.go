// Package mailtest runs a real SMTP server on loopback.
package mailtest

import (
	"fmt"
	"io"
	"net"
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

// Server is an SMTP server without TLS that requires authentication.
type Server struct {
	// Config is the configuration that delivers to this server.
	Config   config.SMTP
	Messages chan Message
}

// StartServer starts a server and stops it at the end of the test.
func StartServer(t testing.TB) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	messages := make(chan Message, maxPendingMessages)
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{messages: messages}, nil
	}))
	smtpServer.AllowInsecureAuth = true
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return &Server{Messages: messages, Config: config.SMTP{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		Security: config.SMTPSecurityNone,
		Username: username,
		Password: password,
		From:     "Porchlight <porchlight@example.org>",
	}}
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
