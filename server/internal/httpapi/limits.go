package httpapi

import (
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"slices"
	"time"

	"github.com/realclientip/realclientip-go"

	"porchlight/server/internal/clock"
	"porchlight/server/internal/config"
	"porchlight/server/internal/ratelimit"
)

const (
	// requestTimeout bounds reading a JSON request and, separately, handling it.
	requestTimeout = 30 * time.Second
	// responseTimeout runs from the start of a request to the last byte of its JSON response.
	responseTimeout = 2 * time.Minute
	// One IPv6 subscriber owns a whole /64.
	ipv6ClientPrefixBits = 64
)

// setDeadlines bounds how long a slow client can hold a connection. A deadline can only fail to be
// set on a closed connection, where the next read or write fails anyway.
func setDeadlines(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		controller := http.NewResponseController(w)
		_ = controller.SetReadDeadline(time.Now().Add(requestTimeout))
		_ = controller.SetWriteDeadline(time.Now().Add(responseTimeout))
		next.ServeHTTP(w, r)
	})
}

// clearDeadlines is for transfers and sockets, which may take any time and set idle timeouts instead.
func clearDeadlines(w http.ResponseWriter) {
	controller := http.NewResponseController(w)
	_ = controller.SetReadDeadline(time.Time{})
	_ = controller.SetWriteDeadline(time.Time{})
}

// addressLimiter applies AUTH_REQUESTS_PER_MINUTE to each client address.
type addressLimiter struct {
	limiter           *ratelimit.Limiter[netip.Addr]
	trustedProxies    []net.IPNet
	forwardedStrategy realclientip.Strategy
}

func newAddressLimiter(clock clock.Clock, serverConfig config.Server) (*addressLimiter, error) {
	trustedProxies, err := serverConfig.ParseTrustedProxies()
	if err != nil {
		return nil, err
	}
	forwardedStrategy, err := realclientip.NewRightmostTrustedRangeStrategy("X-Forwarded-For", trustedProxies)
	if err != nil {
		return nil, fmt.Errorf("apply TRUSTED_PROXIES: %w", err)
	}
	return &addressLimiter{
		limiter:           ratelimit.New[netip.Addr](clock, serverConfig.AuthRequestsPerMinute),
		trustedProxies:    trustedProxies,
		forwardedStrategy: forwardedStrategy,
	}, nil
}

func (l *addressLimiter) consume(r *http.Request) error {
	address := l.getClientAddress(r).Unmap()
	if address.Is6() {
		address = netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().Addr()
	}
	return l.limiter.Consume(address)
}

// getClientAddress reads X-Forwarded-For only when the peer is a trusted proxy.
func (l *addressLimiter) getClientAddress(r *http.Request) netip.Addr {
	// net/http sets RemoteAddr from the TCP connection, so it always parses.
	peer, _ := netip.ParseAddrPort(r.RemoteAddr)
	containsPeer := func(proxyRange net.IPNet) bool { return proxyRange.Contains(peer.Addr().AsSlice()) }
	if slices.ContainsFunc(l.trustedProxies, containsPeer) {
		if forwarded, err := netip.ParseAddr(l.forwardedStrategy.ClientIP(r.Header, r.RemoteAddr)); err == nil {
			return forwarded
		}
	}
	return peer.Addr()
}
