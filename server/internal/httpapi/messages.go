package httpapi

import (
	"context"

	"porchlight/server/api"
)

// ListMessages returns a page of history.
func (h *Handler) ListMessages(
	ctx context.Context, request api.ListMessagesRequestObject,
) (api.ListMessagesResponseObject, error) {
	page, err := h.Messages.ListHistory(ctx, getCaller(ctx), request.ID, request.Params)
	return api.ListMessages200JSONResponse(page), err
}

// ListChanges returns the messages changed after a revision.
func (h *Handler) ListChanges(
	ctx context.Context, request api.ListChangesRequestObject,
) (api.ListChangesResponseObject, error) {
	page, err := h.Messages.ListChanges(ctx, getCaller(ctx), request.ID, request.Params.AfterRevision)
	return api.ListChanges200JSONResponse(page), err
}

// ListGallery returns the messages with available media.
func (h *Handler) ListGallery(
	ctx context.Context, request api.ListGalleryRequestObject,
) (api.ListGalleryResponseObject, error) {
	page, err := h.Messages.ListGallery(ctx, getCaller(ctx), request.ID, request.Params)
	return api.ListGallery200JSONResponse(page), err
}

// SearchMessages searches the caller's groups.
func (h *Handler) SearchMessages(
	ctx context.Context, request api.SearchMessagesRequestObject,
) (api.SearchMessagesResponseObject, error) {
	page, err := h.Search.FindMessages(ctx, getCaller(ctx), request.Params)
	return api.SearchMessages200JSONResponse(page), err
}

// SendMessage sends a message.
func (h *Handler) SendMessage(
	ctx context.Context, request api.SendMessageRequestObject,
) (api.SendMessageResponseObject, error) {
	message, err := h.Messages.Send(getCaller(ctx), request.ID, *request.Body)
	return api.SendMessage201JSONResponse(message), err
}

// EditMessage replaces a message's text.
func (h *Handler) EditMessage(
	ctx context.Context, request api.EditMessageRequestObject,
) (api.EditMessageResponseObject, error) {
	message, err := h.Messages.Edit(ctx, getCaller(ctx), request.ID, request.Body.Text)
	return api.EditMessage200JSONResponse(message), err
}

// DeleteMessage erases a message.
func (h *Handler) DeleteMessage(
	ctx context.Context, request api.DeleteMessageRequestObject,
) (api.DeleteMessageResponseObject, error) {
	return api.DeleteMessage204Response{}, h.Messages.Delete(ctx, getCaller(ctx), request.ID)
}

// SetReaction sets the caller's reaction.
func (h *Handler) SetReaction(
	ctx context.Context, request api.SetReactionRequestObject,
) (api.SetReactionResponseObject, error) {
	message, err := h.Messages.SetReaction(ctx, getCaller(ctx), request.ID, request.Body.Emoji)
	return api.SetReaction200JSONResponse(message), err
}

// RemoveReaction removes the caller's reaction.
func (h *Handler) RemoveReaction(
	ctx context.Context, request api.RemoveReactionRequestObject,
) (api.RemoveReactionResponseObject, error) {
	message, err := h.Messages.RemoveReaction(ctx, getCaller(ctx), request.ID)
	return api.RemoveReaction200JSONResponse(message), err
}
