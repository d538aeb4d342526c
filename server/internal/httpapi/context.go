package httpapi

import (
	"context"
	"net/http"

	"porchlight/server/api"
	"porchlight/server/internal/session"
)

type (
	callerKey  struct{}
	requestKey struct{}
)

// getCaller returns the authenticated caller. It panics in an operation with `security: []`.
func getCaller(ctx context.Context) session.Caller { return ctx.Value(callerKey{}).(session.Caller) }

// getRequest returns the HTTP request, for the operations that serve ranges or upgrade.
func getRequest(ctx context.Context) *http.Request { return ctx.Value(requestKey{}).(*http.Request) }

func exposeRequest(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		return next(context.WithValue(ctx, requestKey{}, r), w, r, request)
	}
}
