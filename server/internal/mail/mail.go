// Package mail sends plain-text e-mail.
package mail

import "context"

// Message is one plain-text e-mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers e-mail. Its errors hold neither the recipient nor the body, so they can be logged.
type Sender interface {
	SendMail(ctx context.Context, message Message) error
}
