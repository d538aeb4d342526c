package httpapi

import (
	"context"

	"porchlight/server/api"
)

// ListDevices lists the caller's devices.
func (h *Handler) ListDevices(
	ctx context.Context, _ api.ListDevicesRequestObject,
) (api.ListDevicesResponseObject, error) {
	devices, err := h.Devices.List(ctx, new(getCaller(ctx).UserID))
	return api.ListDevices200JSONResponse{Devices: devices}, err
}

// SignOutDevice ends the session of one of the caller's devices.
func (h *Handler) SignOutDevice(
	ctx context.Context, request api.SignOutDeviceRequestObject,
) (api.SignOutDeviceResponseObject, error) {
	return api.SignOutDevice204Response{}, h.Devices.SignOut(ctx, getCaller(ctx), request.ID)
}

// UpdateDeviceLocation stores the calling device's consent and area.
func (h *Handler) UpdateDeviceLocation(
	ctx context.Context, request api.UpdateDeviceLocationRequestObject,
) (api.UpdateDeviceLocationResponseObject, error) {
	return api.UpdateDeviceLocation204Response{}, h.Devices.UpdateLocation(ctx, getCaller(ctx), *request.Body)
}

// ListAdminDevices lists every user's devices.
func (h *Handler) ListAdminDevices(
	ctx context.Context, _ api.ListAdminDevicesRequestObject,
) (api.ListAdminDevicesResponseObject, error) {
	devices, err := h.Devices.List(ctx, nil)
	return api.ListAdminDevices200JSONResponse{Devices: devices}, err
}

// RevokeDevice ends any device's session.
func (h *Handler) RevokeDevice(
	ctx context.Context, request api.RevokeDeviceRequestObject,
) (api.RevokeDeviceResponseObject, error) {
	return api.RevokeDevice204Response{}, h.Devices.Revoke(ctx, getCaller(ctx), request.ID)
}

// ReviewDevice clears the Unusual flag.
func (h *Handler) ReviewDevice(
	ctx context.Context, request api.ReviewDeviceRequestObject,
) (api.ReviewDeviceResponseObject, error) {
	return api.ReviewDevice204Response{}, h.Devices.Review(ctx, getCaller(ctx), request.ID)
}
