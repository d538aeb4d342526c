package httpapi

import (
	"context"

	"porchlight/server/api"
	"porchlight/server/internal/audit"
	"porchlight/server/internal/store"
)

// ListAuditEntries returns a page of the audit log.
func (h *Handler) ListAuditEntries(
	ctx context.Context, request api.ListAuditEntriesRequestObject,
) (api.ListAuditEntriesResponseObject, error) {
	page, err := audit.List(ctx, store.New(h.Pool), request.Params)
	return api.ListAuditEntries200JSONResponse(page), err
}
