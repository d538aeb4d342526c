package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

// router is a ServeMux that guards each operation as the contract describes it: a session unless it
// has `security: []`, the admin role under /admin, and the schemas of its parameters and body.
type router struct {
	*http.ServeMux

	handler       *Handler
	contract      *openapi3.T
	signInLimiter *addressLimiter
}

func newRouter(handler *Handler) (*router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	signInLimiter, err := newAddressLimiter(handler.Clock, handler.Config)
	if err != nil {
		return nil, err
	}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /{$}", serveRootPage)
	mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		handler.writeError(w, r, apperror.New(api.ErrorCodeNotFound, "no operation matches the method and path"))
	})
	return &router{ServeMux: mux, handler: handler, contract: contract, signInLimiter: signInLimiter}, nil
}

// HandleFunc registers serveOperation behind its guards. The generated code calls it with a
// "METHOD /path" pattern for each operation.
func (rt *router) HandleFunc(pattern string, serveOperation func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	pathItem := rt.contract.Paths.Value(path)
	route := &routers.Route{
		Spec: rt.contract, Path: path, PathItem: pathItem, Method: method, Operation: pathItem.GetOperation(method),
	}
	isStreaming := hasTag(route, "media") || hasTag(route, "socket")
	rt.ServeMux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		ctx, err := rt.authorize(r, route)
		if err == nil {
			r = r.WithContext(ctx)
			err = validateRequest(w, r, route)
		}
		if err != nil {
			rt.handler.writeError(w, r, err)
			return
		}
		if isStreaming {
			clearDeadlines(w)
			serveOperation(w, r)
			return
		}
		ctx, cancel := context.WithTimeout(ctx, requestTimeout)
		defer cancel()
		serveOperation(w, r.WithContext(ctx))
	})
}

func hasTag(route *routers.Route, tag string) bool { return slices.Contains(route.Operation.Tags, tag) }

// authorize returns the context for the operation, which holds the caller unless route is public.
func (rt *router) authorize(r *http.Request, route *routers.Route) (context.Context, error) {
	ctx := r.Context()
	if security := route.Operation.Security; security != nil && len(*security) == 0 {
		if hasTag(route, "auth") {
			return ctx, rt.signInLimiter.consume(r)
		}
		return ctx, nil
	}
	caller, err := rt.handler.Authenticator.Authenticate(ctx, parseBearerToken(r))
	if err != nil {
		return nil, err
	}
	if strings.HasPrefix(route.Path, "/admin/") {
		if err := session.RequireAdministrator(ctx, store.New(rt.handler.Pool), caller.UserID); err != nil {
			return nil, err
		}
	}
	return context.WithValue(ctx, callerKey{}, caller), nil
}

func parseBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}
