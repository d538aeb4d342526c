// Package inboxtest is the mail and SMS stand-in of the tests and the dev server.
package inboxtest

import (
	"context"
	"sync"

	"porchlight/server/internal/mail"
)

// Message is a received e-mail or SMS.
type Message struct {
	Contact string `json:"contact"`
	Subject string `json:"subject,omitempty"`
	Body    string `json:"body"`
}

// Inbox implements mail.Sender and sms.Sender by keeping messages in memory.
type Inbox struct {
	// OnMessage, when set, is called for each received message.
	OnMessage func(Message)

	mutex    sync.Mutex
	messages []Message
}

// SendMail stores message.
func (i *Inbox) SendMail(_ context.Context, message mail.Message) error {
	i.storeMessage(Message{Contact: message.To, Subject: message.Subject, Body: message.Body})
	return nil
}

// SendSMS stores body under phoneNumber.
func (i *Inbox) SendSMS(_ context.Context, phoneNumber, body string) error {
	i.storeMessage(Message{Contact: phoneNumber, Body: body})
	return nil
}

// ListMessages returns the messages for contact, oldest first. An empty contact matches all.
func (i *Inbox) ListMessages(contact string) []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	matches := []Message{}
	for _, message := range i.messages {
		if contact == "" || message.Contact == contact {
			matches = append(matches, message)
		}
	}
	return matches
}

func (i *Inbox) storeMessage(message Message) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, message)
	if i.OnMessage != nil {
		i.OnMessage(message)
	}
}
