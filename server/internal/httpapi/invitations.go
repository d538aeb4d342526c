package httpapi

import (
	"context"

	"porchlight/server/api"
)

// CheckInvitation checks a code against a contact.
func (h *Handler) CheckInvitation(
	ctx context.Context, request api.CheckInvitationRequestObject,
) (api.CheckInvitationResponseObject, error) {
	return api.CheckInvitation204Response{}, h.Invitations.Check(ctx, *request.Body)
}

// ListInvitations lists all invitations.
func (h *Handler) ListInvitations(
	ctx context.Context, _ api.ListInvitationsRequestObject,
) (api.ListInvitationsResponseObject, error) {
	invitations, err := h.Invitations.List(ctx)
	return api.ListInvitations200JSONResponse{Invitations: invitations}, err
}

// CreateInvitation invites a person.
func (h *Handler) CreateInvitation(
	ctx context.Context, request api.CreateInvitationRequestObject,
) (api.CreateInvitationResponseObject, error) {
	invitation, err := h.Invitations.Create(ctx, new(getCaller(ctx).UserID), *request.Body)
	return api.CreateInvitation201JSONResponse(invitation), err
}

// RevokeInvitation revokes a pending invitation.
func (h *Handler) RevokeInvitation(
	ctx context.Context, request api.RevokeInvitationRequestObject,
) (api.RevokeInvitationResponseObject, error) {
	return api.RevokeInvitation204Response{}, h.Invitations.Revoke(ctx, getCaller(ctx), request.ID)
}

// ReissueInvitation replaces an unredeemed invitation.
func (h *Handler) ReissueInvitation(
	ctx context.Context, request api.ReissueInvitationRequestObject,
) (api.ReissueInvitationResponseObject, error) {
	invitation, err := h.Invitations.Reissue(ctx, getCaller(ctx), request.ID, request.Body.ExpiresInDays)
	return api.ReissueInvitation201JSONResponse(invitation), err
}
