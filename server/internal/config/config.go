// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"strings"

	"github.com/realclientip/realclientip-go"
)

// Database is the configuration of commands that only use the database.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Validate accepts any DATABASE_URL, because database.Open parses it.
func (Database) Validate() error { return nil }

// Public adds the address that invitation links carry.
type Public struct {
	Database
	PublicURL string `env:"PUBLIC_URL,notEmpty"`
}

// Validate checks PUBLIC_URL.
func (p Public) Validate() error { return validateHTTPURL("PUBLIC_URL", p.PublicURL) }

// SMS is the configuration of outgoing text messages.
type SMS struct {
	WebhookURL string `env:"SMS_WEBHOOK_URL"`
}

// Validate checks SMS_WEBHOOK_URL, which is optional.
func (s SMS) Validate() error {
	if s.WebhookURL == "" {
		return nil
	}
	return validateHTTPURL("SMS_WEBHOOK_URL", s.WebhookURL)
}

// Server is the configuration of a running server, apart from mail and SMS delivery.
type Server struct {
	Public
	ListenAddress  string `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MediaDirectory string `env:"MEDIA_DIRECTORY,notEmpty"`
	// TrustedProxies holds the addresses and CIDR ranges whose X-Forwarded-For header counts.
	TrustedProxies        []string `env:"TRUSTED_PROXIES"`
	AuthRequestsPerMinute int      `env:"AUTH_REQUESTS_PER_MINUTE" envDefault:"120"`
	MessagesPerMinute     int      `env:"MESSAGES_PER_MINUTE"      envDefault:"600"`
}

// Validate returns an error for each invalid variable.
func (s Server) Validate() error {
	_, proxiesError := s.ParseTrustedProxies()
	_, _, addressError := net.SplitHostPort(s.ListenAddress)
	if addressError != nil {
		addressError = fmt.Errorf("LISTEN_ADDRESS must be host:port: %w", addressError)
	}
	return errors.Join(s.Public.Validate(), addressError, proxiesError,
		validatePositive("AUTH_REQUESTS_PER_MINUTE", s.AuthRequestsPerMinute),
		validatePositive("MESSAGES_PER_MINUTE", s.MessagesPerMinute))
}

// ParseTrustedProxies returns TrustedProxies as address ranges.
func (s Server) ParseTrustedProxies() ([]net.IPNet, error) {
	entries := strings.Fields(strings.Join(s.TrustedProxies, " "))
	ranges, err := realclientip.AddressesAndRangesToIPNets(entries...)
	if err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges: %w", err)
	}
	return ranges, nil
}

// Values of SMTP_SECURITY.
const (
	SMTPSecurityStartTLS = "starttls"
	SMTPSecurityTLS      = "tls"
	SMTPSecurityNone     = "none"
)

// SMTP is the configuration of outgoing mail.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT"     envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// Validate returns an error for each invalid variable.
func (s SMTP) Validate() error {
	var problems []error
	if s.Port < 1 || s.Port > 65535 {
		problems = append(problems, fmt.Errorf("SMTP_PORT must be between 1 and 65535, got %d", s.Port))
	}
	if s.Security != SMTPSecurityStartTLS && s.Security != SMTPSecurityTLS && s.Security != SMTPSecurityNone {
		problems = append(problems, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", s.Security))
	}
	if (s.Username == "") != (s.Password == "") {
		problems = append(problems, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together"))
	}
	if _, err := mail.ParseAddress(s.From); err != nil {
		problems = append(problems, fmt.Errorf("SMTP_FROM must be an e-mail address: %w", err))
	}
	return errors.Join(problems...)
}

// Production is the configuration of `porchlight serve`.
type Production struct {
	Server Server
	SMTP   SMTP
	SMS    SMS
}

// Validate returns an error for each invalid variable.
func (p Production) Validate() error {
	return errors.Join(p.Server.Validate(), p.SMTP.Validate(), p.SMS.Validate())
}

// Storage is the configuration of commands that use the database and the media directory.
type Storage struct {
	Database
	MediaDirectory string `env:"MEDIA_DIRECTORY,notEmpty"`
}

// validateHTTPURL omits value from its error, because a URL can hold a credential.
func validateHTTPURL(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an absolute http or https URL", name)
	}
	return nil
}

func validatePositive(name string, value int) error {
	if value < 1 {
		return fmt.Errorf("%s must be at least 1, got %d", name, value)
	}
	return nil
}
