package httpapi

import (
	_ "embed"
	"net/http"
)

//go:embed root_page.html
var rootPage []byte

// serveRootPage answers a browser at PUBLIC_URL, which messengers show as a link in an invitation.
// The app never requests it, so it is not in openapi.yaml.
func serveRootPage(w http.ResponseWriter, _ *http.Request) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	_, _ = w.Write(rootPage)
}
