// Package reminders e-mails the users who opted in when they have unread messages.
package reminders

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/internal/clock"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/store"
)

const (
	minUnreadDuration = time.Hour
	minInterval       = 24 * time.Hour
	// reminderText is both the subject and the body: no sender, group or content.
	reminderText = "New activity"
)

// Service sends the reminders.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	Mail  mail.Sender
}

// SendDueReminders mails each user who has had a message unread for an hour in an unmuted group, at
// most once a day. The next run retries a delivery that failed.
func (s *Service) SendDueReminders(ctx context.Context) error {
	queries, now := store.New(s.Pool), s.Clock.Now()
	recipients, err := queries.ListReminderRecipients(ctx, store.ListReminderRecipientsParams{
		Now: now, UnreadSince: now.Add(-minUnreadDuration), RemindedBefore: now.Add(-minInterval),
	})
	if err != nil {
		return fmt.Errorf("list reminder recipients: %w", err)
	}
	var failures []error
	for _, recipient := range recipients {
		err := s.Mail.SendMail(ctx, mail.Message{To: recipient.Contact, Subject: reminderText, Body: reminderText})
		if err == nil {
			err = queries.RecordReminder(ctx, recipient.ID, now)
		}
		if err != nil {
			failures = append(failures, fmt.Errorf("remind user %s: %w", recipient.ID, err))
		}
	}
	return errors.Join(failures...)
}
