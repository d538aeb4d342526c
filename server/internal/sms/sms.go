// Package sms sends text messages to phone numbers.
package sms

import "context"

// Sender delivers SMS. Its errors hold neither the number nor the body, so they can be logged.
type Sender interface {
	SendSMS(ctx context.Context, phoneNumber, body string) error
}
