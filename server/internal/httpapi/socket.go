package httpapi

import (
	"context"
	"net/http"

	"porchlight/server/api"
)

// OpenSocket upgrades the request to the WebSocket.
func (h *Handler) OpenSocket(ctx context.Context, _ api.OpenSocketRequestObject) (api.OpenSocketResponseObject, error) {
	return socketUpgrade{handler: h.Socket, request: getRequest(ctx)}, nil
}

type socketUpgrade struct {
	handler http.Handler
	request *http.Request
}

func (u socketUpgrade) VisitOpenSocketResponse(w http.ResponseWriter) error {
	u.handler.ServeHTTP(w, u.request)
	return nil
}
