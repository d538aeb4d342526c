package sms

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"
)

// webhookClient follows no redirect, which would repeat the POST as a GET without the message.
var webhookClient = &http.Client{
	Timeout:       15 * time.Second,
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// WebhookSender posts {"to", "body"} as JSON to the operator's gateway. Any 2xx status is a success.
type WebhookSender struct {
	URL string
}

// SendSMS implements Sender.
func (s WebhookSender) SendSMS(ctx context.Context, phoneNumber, body string) error {
	payload, err := json.Marshal(map[string]string{"to": phoneNumber, "body": body})
	if err != nil {
		return fmt.Errorf("encode SMS: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.URL, bytes.NewReader(payload))
	if err != nil {
		return wrapWithoutURL(err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := webhookClient.Do(request)
	if err != nil {
		return wrapWithoutURL(err)
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("SMS_WEBHOOK_URL answered with status %d", response.StatusCode)
	}
	return nil
}

// wrapWithoutURL drops the URL from err, because it can hold the gateway's credential.
func wrapWithoutURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		err = urlError.Err
	}
	return fmt.Errorf("post to SMS_WEBHOOK_URL: %w", err)
}
