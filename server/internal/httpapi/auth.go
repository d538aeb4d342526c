package httpapi

import (
	"context"

	"porchlight/server/api"
)

// RequestSignInCode sends a one-time code.
func (h *Handler) RequestSignInCode(
	ctx context.Context, request api.RequestSignInCodeRequestObject,
) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode202Response{}, h.Auth.RequestCode(ctx, *request.Body)
}

// VerifySignInCode exchanges a code for a session.
func (h *Handler) VerifySignInCode(
	ctx context.Context, request api.VerifySignInCodeRequestObject,
) (api.VerifySignInCodeResponseObject, error) {
	newSession, err := h.Auth.VerifyCode(ctx, *request.Body)
	return api.VerifySignInCode200JSONResponse(newSession), err
}

// SignOut ends the caller's session.
func (h *Handler) SignOut(
	ctx context.Context, _ api.SignOutRequestObject,
) (api.SignOutResponseObject, error) {
	caller := getCaller(ctx)
	return api.SignOut204Response{}, h.Devices.SignOut(ctx, caller, caller.DeviceID)
}
