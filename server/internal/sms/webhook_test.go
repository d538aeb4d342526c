package sms_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/sms"
)

func TestWebhookReceivesNumberAndBodyAsJSON(t *testing.T) {
	t.Parallel()
	bodies := make(chan []byte, 1)
	gateway := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		bodies <- body
	}))
	t.Cleanup(gateway.Close)

	require.NoError(t, sms.WebhookSender{URL: gateway.URL}.SendSMS(t.Context(), "+390655500123", "042917"))

	assert.JSONEq(t, `{"to":"+390655500123","body":"042917"}`, string(<-bodies))
}

func TestRedirectIsAFailure(t *testing.T) {
	t.Parallel()
	gateway := httptest.NewServer(http.RedirectHandler("/login", http.StatusFound))
	t.Cleanup(gateway.Close)

	err := sms.WebhookSender{URL: gateway.URL}.SendSMS(t.Context(), "+390655500123", "042917")

	assert.EqualError(t, err, "SMS_WEBHOOK_URL answered with status 302")
}

func TestConnectionErrorOmitsTheURL(t *testing.T) {
	t.Parallel()
	gateway := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }))
	t.Cleanup(gateway.Close)

	err := sms.WebhookSender{URL: gateway.URL + "?key=secret"}.SendSMS(t.Context(), "+390655500123", "042917")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret")
}
