// Package httpapi serves the operations of openapi.yaml. A handler decodes its request, calls one
// domain function and encodes the result. Authentication, the administrator guard, limits and
// validation come from the contract and run before it; see router.go.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/api"
	"porchlight/server/internal/auth"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/config"
	"porchlight/server/internal/devices"
	"porchlight/server/internal/groups"
	"porchlight/server/internal/invitations"
	"porchlight/server/internal/media"
	"porchlight/server/internal/messages"
	"porchlight/server/internal/search"
	"porchlight/server/internal/session"
	"porchlight/server/internal/users"
)

// Handler implements api.StrictServerInterface.
type Handler struct {
	Config        config.Server
	Clock         clock.Clock
	Logger        *slog.Logger
	Pool          *pgxpool.Pool
	Authenticator *session.Authenticator
	Auth          *auth.Service
	Devices       *devices.Service
	Invitations   *invitations.Service
	Users         *users.Service
	Groups        *groups.Service
	Media         *media.Service
	Messages      *messages.Service
	Search        *search.Service
	Socket        http.Handler
}

// NewHTTPHandler returns the HTTP handler for all of handler's operations.
func NewHTTPHandler(handler *Handler) (http.Handler, error) {
	routes, err := newRouter(handler)
	if err != nil {
		return nil, err
	}
	strictHandler := api.NewStrictHandlerWithOptions(handler, []api.StrictMiddlewareFunc{exposeRequest},
		api.StrictHTTPServerOptions{
			RequestErrorHandlerFunc:  handler.writeRequestError,
			ResponseErrorHandlerFunc: handler.writeError,
		})
	api.HandlerWithOptions(strictHandler, api.StdHTTPServerOptions{
		BaseRouter:       routes,
		ErrorHandlerFunc: handler.writeRequestError,
	})
	return logRequests(handler.Logger, setSecurityHeaders(setDeadlines(routes))), nil
}

// GetHealth answers 200 when the database answers.
func (h *Handler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("ping database: %w", err)
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}
