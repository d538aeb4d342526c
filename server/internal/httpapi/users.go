package httpapi

import (
	"context"

	"porchlight/server/api"
)

// GetMe returns the caller.
func (h *Handler) GetMe(
	ctx context.Context, _ api.GetMeRequestObject,
) (api.GetMeResponseObject, error) {
	user, err := h.Users.GetProfile(ctx, getCaller(ctx))
	return api.GetMe200JSONResponse(user), err
}

// UpdateMe changes the caller's profile.
func (h *Handler) UpdateMe(
	ctx context.Context, request api.UpdateMeRequestObject,
) (api.UpdateMeResponseObject, error) {
	user, err := h.Users.UpdateProfile(ctx, getCaller(ctx), *request.Body)
	return api.UpdateMe200JSONResponse(user), err
}

// ListUsers lists all users.
func (h *Handler) ListUsers(
	ctx context.Context, _ api.ListUsersRequestObject,
) (api.ListUsersResponseObject, error) {
	users, err := h.Users.List(ctx)
	return api.ListUsers200JSONResponse{Users: users}, err
}

// UpdateUser changes a role or status.
func (h *Handler) UpdateUser(
	ctx context.Context, request api.UpdateUserRequestObject,
) (api.UpdateUserResponseObject, error) {
	user, err := h.Users.UpdateAccess(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.UpdateUser200JSONResponse(user), err
}
