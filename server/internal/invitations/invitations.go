// Package invitations issues, checks and redeems the codes that let a person join.
package invitations

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/audit"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/contact"
	"porchlight/server/internal/realtime"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
	"porchlight/server/internal/users"
)

// Service holds the operations on invitations.
type Service struct {
	Pool       *pgxpool.Pool
	Clock      clock.Clock
	Hub        *realtime.Hub
	Users      *users.Service
	PublicURL  string
	CanSendSMS bool
}

// List returns all invitations, newest first.
func (s *Service) List(ctx context.Context) ([]api.Invitation, error) {
	rows, err := store.New(s.Pool).ListInvitations(ctx)
	if err != nil {
		return nil, fmt.Errorf("list invitations: %w", err)
	}
	invitations := make([]api.Invitation, len(rows))
	for index, row := range rows {
		invitations[index] = s.toAPI(row.Invitation, row.User)
	}
	return invitations, nil
}

// Revoke makes an unredeemed invitation invalid. It is idempotent.
func (s *Service) Revoke(ctx context.Context, caller session.Caller, invitationID uuid.UUID) error {
	return s.changeUnredeemed(ctx, caller, invitationID, func(queries *store.Queries, row store.GetInvitationRow) error {
		if api.InvitationStatus(row.Invitation.Status) == api.InvitationStatusRevoked {
			return nil
		}
		if err := queries.UpdateInvitationStatus(ctx, string(api.InvitationStatusRevoked), invitationID); err != nil {
			return fmt.Errorf("revoke invitation %s: %w", invitationID, err)
		}
		return audit.Record(ctx, queries, s.Clock.Now(), audit.Entry{
			Action: api.AuditActionInvitationRevoked, ActorID: &caller.UserID, SubjectID: &row.User.ID,
		})
	})
}

// Reissue replaces an unredeemed invitation with one that has a new code and expiry.
func (s *Service) Reissue(
	ctx context.Context, caller session.Caller, invitationID uuid.UUID, expiresInDays int,
) (api.Invitation, error) {
	var invitation api.Invitation
	err := s.changeUnredeemed(ctx, caller, invitationID, func(queries *store.Queries, row store.GetInvitationRow) error {
		err := contact.RequireReachable(row.User.Contact, s.CanSendSMS)
		if err == nil {
			invitation, err = s.issueCode(ctx, queries, &caller.UserID, row.User, expiresInDays, api.AuditActionInvitationReissued)
		}
		return err
	})
	return invitation, err
}

// changeUnredeemed runs change under the access lock and then notifies the administrators.
func (s *Service) changeUnredeemed(
	ctx context.Context, caller session.Caller, invitationID uuid.UUID,
	change func(*store.Queries, store.GetInvitationRow) error,
) error {
	err := s.Users.RunAccessChange(ctx, &caller.UserID, func(queries *store.Queries) error {
		row, err := queries.GetInvitation(ctx, invitationID)
		if err != nil {
			return apperror.WrapLookup(err, "invitation", invitationID)
		}
		if api.InvitationStatus(row.Invitation.Status) == api.InvitationStatusRedeemed {
			return apperror.NewNotFound("unredeemed invitation", invitationID)
		}
		return change(queries, row)
	})
	if err == nil {
		s.Hub.PublishAdminChanged(ctx, store.New(s.Pool))
	}
	return err
}

// issueCode creates the only pending invitation of user.
func (s *Service) issueCode(
	ctx context.Context, queries *store.Queries, actorID *uuid.UUID, user store.User,
	expiresInDays int, action api.AuditAction,
) (api.Invitation, error) {
	if api.UserStatus(user.Status) != api.UserStatusInvited {
		return api.Invitation{}, apperror.New(api.ErrorCodeContactInUse, "contact belongs to a user who is %s", user.Status)
	}
	if err := queries.RevokeInvitationsForUser(ctx, user.ID); err != nil {
		return api.Invitation{}, fmt.Errorf("revoke earlier invitations of user %s: %w", user.ID, err)
	}
	now := s.Clock.Now()
	invitation, err := queries.InsertInvitation(ctx, store.InsertInvitationParams{
		ID:        uuid.New(),
		UserID:    user.ID,
		Code:      generateCode(),
		CreatedBy: actorID,
		CreatedAt: now,
		ExpiresAt: now.Add(time.Duration(expiresInDays) * 24 * time.Hour),
	})
	if err != nil {
		return api.Invitation{}, fmt.Errorf("insert invitation for user %s: %w", user.ID, err)
	}
	entry := audit.Entry{Action: action, ActorID: actorID, SubjectID: &user.ID, Detail: user.Role}
	return s.toAPI(invitation, user), audit.Record(ctx, queries, now, entry)
}

func (s *Service) toAPI(invitation store.Invitation, user store.User) api.Invitation {
	status := api.InvitationStatus(invitation.Status)
	if status == api.InvitationStatusPending && !s.Clock.Now().Before(invitation.ExpiresAt) {
		status = api.InvitationStatusExpired
	}
	return api.Invitation{
		ID:            invitation.ID,
		UserID:        user.ID,
		Code:          invitation.Code,
		InvitationURL: buildURL(s.PublicURL, invitation.Code),
		DisplayName:   user.DisplayName,
		Contact:       user.Contact,
		Role:          api.Role(user.Role),
		Status:        status,
		CreatedBy:     invitation.CreatedBy,
		CreatedAt:     invitation.CreatedAt,
		ExpiresAt:     invitation.ExpiresAt,
	}
}
