package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porchlight/server/internal/app"
	"porchlight/server/internal/app/apptest"
)

func startWithSignInLimit(t *testing.T, trustedProxies ...string) *apptest.Server {
	t.Helper()
	return apptest.StartServer(t, func(dependencies *app.Dependencies) {
		dependencies.Config.AuthRequestsPerMinute = 1
		dependencies.Config.TrustedProxies = trustedProxies
	})
}

// checkInvitationFrom answers 404 within the limit and 429 beyond it.
func checkInvitationFrom(server *apptest.Server, forwardedFor string) *apptest.Response {
	client := server.NewClient()
	request := client.NewRequest(http.MethodPost, "/invitations/check", strings.NewReader(`{"code":"","contact":""}`))
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return client.Send(request)
}

func TestForwardedAddressFromAnUntrustedPeerIsIgnored(t *testing.T) {
	t.Parallel()
	server := startWithSignInLimit(t)
	checkInvitationFrom(server, "192.0.2.1").RequireStatus(http.StatusNotFound)

	response := checkInvitationFrom(server, "192.0.2.2")

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestClientsBehindATrustedProxyHaveSeparateLimits(t *testing.T) {
	t.Parallel()
	server := startWithSignInLimit(t, "127.0.0.1")
	checkInvitationFrom(server, "192.0.2.1")

	checkInvitationFrom(server, "192.0.2.2").RequireStatus(http.StatusNotFound)
}

func TestOnlyTheAddressThatTheProxyAppendedCounts(t *testing.T) {
	t.Parallel()
	server := startWithSignInLimit(t, "127.0.0.1")
	checkInvitationFrom(server, "192.0.2.1")

	checkInvitationFrom(server, "192.0.2.2, 192.0.2.1").RequireStatus(http.StatusTooManyRequests)
}

func TestIPv6AddressesOfOneSubscriberShareALimit(t *testing.T) {
	t.Parallel()
	server := startWithSignInLimit(t, "127.0.0.1")
	checkInvitationFrom(server, "2001:db8::1")

	checkInvitationFrom(server, "2001:db8::2").RequireStatus(http.StatusTooManyRequests)
}

func TestSignInLimitRecoversAfterAMinute(t *testing.T) {
	t.Parallel()
	server := startWithSignInLimit(t)
	checkInvitationFrom(server, "")

	server.Clock.Advance(time.Minute)

	checkInvitationFrom(server, "").RequireStatus(http.StatusNotFound)
}

func TestTwentyFiveRelativesCanSignInFromOneAddressAtOnce(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	admin := server.CreateAdmin("Ana")
	logins := make([]*apptest.Login, 25)
	for index := range logins {
		invitation := admin.CreateInvitation(apptest.Object{"contact": fmt.Sprintf("relative%d@example.org", index)})
		logins[index] = server.NewInvitedLogin(invitation)
		logins[index].CheckInvitation().RequireStatus(http.StatusNoContent)
		logins[index].RequestCode().RequireStatus(http.StatusAccepted)
	}
	server.DeliverMessages()

	statuses := apptest.CountConcurrentStatuses(len(logins), func(index int) *apptest.Response {
		body := server.Inbox.ListMessages(logins[index].Contact)[0].Body
		return logins[index].Verify(apptest.SignInCodePattern.FindString(body))
	})

	assert.Equal(t, map[int]int{200: 25}, statuses)
}

func TestOutboxOf200MessagesIsAcceptedAtOnce(t *testing.T) {
	family := apptest.CreateFamily(t)

	for range 200 {
		family.Ben.SendText(family.GroupID, "written offline")
	}

	assert.Len(t, family.Ana.GetPage(family.GroupID, "/messages?limit=200").Messages, 200)
}
