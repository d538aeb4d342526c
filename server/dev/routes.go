package main

import (
	"encoding/json"
	"net/http"
	"time"

	"porchlight/server/internal/app"
	"porchlight/server/internal/clock/clocktest"
	"porchlight/server/internal/contact"
	"porchlight/server/internal/inboxtest"
	"porchlight/server/internal/jobs/jobstest"
)

const maxAdvanceSeconds = 10 * 365 * 24 * 60 * 60

type devRoutes struct {
	server *app.App
	inbox  *inboxtest.Inbox
	clock  *clocktest.Adjustable
}

func addDevRoutes(server *app.App, inbox *inboxtest.Inbox, clock *clocktest.Adjustable) http.Handler {
	routes := devRoutes{server: server, inbox: inbox, clock: clock}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /dev/inbox", routes.listInbox)
	mux.HandleFunc("POST /dev/clock", routes.advanceClock)
	mux.Handle("/", allowLoopbackOrigins(server.Handler))
	return mux
}

// listInbox first waits for queued deliveries, so that a requested code is always in the response.
func (d devRoutes) listInbox(w http.ResponseWriter, r *http.Request) {
	if err := jobstest.WaitUntilIdle(r.Context(), d.server.Pool); err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	recipient := r.URL.Query().Get("contact")
	if normalized, err := contact.Normalize(recipient); err == nil {
		recipient = normalized
	}
	writeJSON(w, map[string]any{"messages": d.inbox.ListMessages(recipient)})
}

// advanceClock first waits for queued deliveries, which would otherwise find their codes expired.
func (d devRoutes) advanceClock(w http.ResponseWriter, r *http.Request) {
	var body struct {
		AdvanceSeconds float64 `json:"advanceSeconds"`
	}
	if json.NewDecoder(r.Body).Decode(&body) != nil || body.AdvanceSeconds < 0 || body.AdvanceSeconds > maxAdvanceSeconds {
		http.Error(w, "advanceSeconds must be a number from 0 to ten years", http.StatusBadRequest)
		return
	}
	err := jobstest.WaitUntilIdle(r.Context(), d.server.Pool)
	if err == nil {
		d.clock.Advance(time.Duration(body.AdvanceSeconds * float64(time.Second)).Truncate(time.Microsecond))
		err = d.server.RunPeriodicJobs(r.Context())
	}
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	writeJSON(w, map[string]any{"now": d.clock.Now()})
}

func writeJSON(w http.ResponseWriter, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Cache-Control", "no-store")
	// A write error means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(body)
}
