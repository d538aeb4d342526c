package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"porchlight/server/internal/config"
)

// SMTPSender delivers each message over a connection of its own.
type SMTPSender struct {
	Config config.SMTP
}

// SendMail implements Sender.
func (s SMTPSender) SendMail(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := email.From(s.Config.From); err != nil {
		return fmt.Errorf("set SMTP_FROM: %w", err)
	}
	if email.To(message.To) != nil {
		return errors.New("recipient is not a valid e-mail address")
	}
	email.Subject(message.Subject)
	email.SetGenHeader("Auto-Submitted", "auto-generated")
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(s.Config.Host, s.buildOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, email)
	// The text of a SendError, and of the server's reply in it, names the recipient.
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("send mail: %s: SMTP status %d %s",
			sendError.Reason, sendError.ErrorCode(), sendError.EnhancedStatusCode())
	}
	if err != nil {
		return fmt.Errorf("send mail through %s:%d: %w", s.Config.Host, s.Config.Port, err)
	}
	return nil
}

func (s SMTPSender) buildOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.Config.Port)}
	authentication := gomail.SMTPAuthAutoDiscover
	switch s.Config.Security {
	case config.SMTPSecurityTLS:
		options = append(options, gomail.WithSSL())
	case config.SMTPSecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authentication = gomail.SMTPAuthPlainNoEnc
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if s.Config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(authentication),
			gomail.WithUsername(s.Config.Username), gomail.WithPassword(s.Config.Password))
	}
	return options
}
