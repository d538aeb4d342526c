package invitations

import (
	"context"
	"fmt"
	"time"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/contact"
	"porchlight/server/internal/database"
	"porchlight/server/internal/store"
)

// errInvalid is the one refusal for every cause, so that a response reveals neither codes nor contacts.
var errInvalid = apperror.New(api.ErrorCodeInvitationInvalid, "no pending invitation matches code and contact")

// Check returns `invitation_invalid` unless the code and contact can be redeemed.
func (s *Service) Check(ctx context.Context, check api.InvitationCheck) error {
	normalizedContact, err := contact.Normalize(check.Contact)
	if err != nil {
		return errInvalid
	}
	_, err = FindRedeemable(ctx, store.New(s.Pool), s.Clock.Now(), check.Code, normalizedContact)
	return err
}

// FindRedeemable returns the pending, unexpired invitation with code for normalizedContact, or
// `invitation_invalid`.
func FindRedeemable(
	ctx context.Context, queries *store.Queries, now time.Time, code, normalizedContact string,
) (store.Invitation, error) {
	invitation, err := queries.GetRedeemableInvitation(ctx, store.GetRedeemableInvitationParams{
		Code: normalizeCode(code), Contact: normalizedContact, Now: now,
	})
	if database.IsNoRows(err) {
		return store.Invitation{}, errInvalid
	}
	if err != nil {
		return store.Invitation{}, fmt.Errorf("read invitation: %w", err)
	}
	return invitation, nil
}

// Redeem marks invitation as redeemed and activates its user. The transaction must hold the access
// lock since FindRedeemable.
func Redeem(ctx context.Context, queries *store.Queries, invitation store.Invitation) (store.User, error) {
	if err := queries.UpdateInvitationStatus(ctx, string(api.InvitationStatusRedeemed), invitation.ID); err != nil {
		return store.User{}, fmt.Errorf("redeem invitation %s: %w", invitation.ID, err)
	}
	user, err := queries.UpdateUser(ctx, store.UpdateUserParams{
		ID: invitation.UserID, Status: new(string(api.UserStatusActive)),
	})
	if err != nil {
		return store.User{}, fmt.Errorf("activate user %s: %w", invitation.UserID, err)
	}
	return user, nil
}
