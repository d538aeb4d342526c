package main

import (
	"net"
	"net/http"
	"net/url"
)

// allowLoopbackOrigins lets the browser preview call api on the server's own port, which is the
// address in an invitation link.
func allowLoopbackOrigins(api http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		origin, err := url.Parse(r.Header.Get("Origin"))
		if err != nil || !isLoopback(origin.Hostname()) {
			api.ServeHTTP(w, r)
			return
		}
		w.Header().Set("Access-Control-Allow-Origin", origin.String())
		w.Header().Set("Access-Control-Allow-Methods", "*")
		// The wildcard does not cover Authorization.
		w.Header().Set("Access-Control-Allow-Headers", "*, Authorization")
		w.Header().Set("Access-Control-Expose-Headers", "*")
		if r.Method != http.MethodOptions {
			api.ServeHTTP(w, r)
		}
	})
}

func isLoopback(host string) bool { return host == "localhost" || net.ParseIP(host).IsLoopback() }
