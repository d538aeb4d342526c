package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"porchlight/server/internal/clock"
	"porchlight/server/internal/contact"
	"porchlight/server/internal/database"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/sms"
	"porchlight/server/internal/store"
)

const (
	codeCount     = 1_000_000
	maxRetryDelay = 30 * time.Second

	codeSubject = "Your Porchlight sign-in code"
	codeText    = "Your Porchlight code is %s.\n\nIt works for 10 minutes. Don't share it with anyone.\n" +
		"If you didn't ask for it, you can ignore this message.\n"
)

// DeliveryArgs names a request, so that the job table holds neither contact nor code.
type DeliveryArgs struct {
	RequestID uuid.UUID `json:"requestId"`
}

// Kind implements river.JobArgs.
func (DeliveryArgs) Kind() string { return "deliver_sign_in_code" }

// DeliveryWorker generates a code, stores its hash and sends it. A retry generates a new code.
type DeliveryWorker struct {
	river.WorkerDefaults[DeliveryArgs]

	Pool  *pgxpool.Pool
	Clock clock.Clock
	Mail  mail.Sender
	// SMS is nil when the server cannot reach phone numbers.
	SMS sms.Sender
}

// Work sends nothing for a request that is undeliverable, replaced, revoked or expired.
func (w *DeliveryWorker) Work(ctx context.Context, job *river.Job[DeliveryArgs]) error {
	code, err := generateCode()
	if err != nil {
		return err
	}
	recipient, err := store.New(w.Pool).StoreSignInCodeHash(ctx, store.StoreSignInCodeHashParams{
		RequestID:      job.Args.RequestID,
		CodeHash:       hashCode(job.Args.RequestID, code),
		RequestedAfter: w.Clock.Now().Add(-codeLifetime),
	})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("store code hash: %w", err)
	}
	body := fmt.Sprintf(codeText, code)
	switch {
	case contact.IsEmail(recipient):
		return w.Mail.SendMail(ctx, mail.Message{To: recipient, Subject: codeSubject, Body: body})
	case w.SMS != nil:
		return w.SMS.SendSMS(ctx, recipient, body)
	default:
		return river.JobCancel(errors.New("SMS_WEBHOOK_URL was unset after the request"))
	}
}

// NextRetry keeps delays short, because a person is waiting. River schedules by the system clock.
func (*DeliveryWorker) NextRetry(job *river.Job[DeliveryArgs]) time.Time {
	return time.Now().Add(min(time.Duration(job.Attempt*job.Attempt)*time.Second, maxRetryDelay))
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(codeCount))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
