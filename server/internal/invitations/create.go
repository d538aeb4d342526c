package invitations

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/contact"
	"porchlight/server/internal/database"
	"porchlight/server/internal/groups"
	"porchlight/server/internal/store"
	"porchlight/server/internal/users"
)

const maxExpiryDays = 30

// Create invites a person and adds them to the requested groups. Inviting a contact that is still
// invited replaces its invitation. actorID is nil for the operator.
func (s *Service) Create(ctx context.Context, actorID *uuid.UUID, request api.NewInvitation) (api.Invitation, error) {
	request, err := s.normalizeRequest(request)
	if err != nil {
		return api.Invitation{}, err
	}
	var invitation api.Invitation
	memberIDsByGroup := map[uuid.UUID][]uuid.UUID{}
	err = s.Users.RunAccessChange(ctx, actorID, func(queries *store.Queries) error {
		user, err := s.saveInvitedUser(ctx, queries, request)
		if err != nil {
			return err
		}
		invitation, err = s.issueCode(ctx, queries, actorID, user, request.ExpiresInDays, api.AuditActionInvitationCreated)
		if err != nil {
			return err
		}
		for _, groupID := range sortGroupIDs(request.GroupIds) {
			memberIDsByGroup[groupID], err = groups.AddMember(ctx, queries, s.Clock.Now(), actorID, groupID, user.ID)
			if err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return api.Invitation{}, err
	}
	for groupID, memberIDs := range memberIDsByGroup {
		s.Hub.PublishMembershipChanged(groupID, memberIDs)
	}
	s.Users.PublishChange(ctx, invitation.UserID)
	return invitation, nil
}

// normalizeRequest repeats the contract's rules, because the operator's command bypasses HTTP.
func (s *Service) normalizeRequest(request api.NewInvitation) (api.NewInvitation, error) {
	if !request.Role.Valid() {
		return request, apperror.New(api.ErrorCodeInvalidRequest, "role must be member or admin, got %q", request.Role)
	}
	if request.ExpiresInDays < 1 || request.ExpiresInDays > maxExpiryDays {
		return request, apperror.New(api.ErrorCodeInvalidRequest,
			"expiresInDays must be between 1 and %d, got %d", maxExpiryDays, request.ExpiresInDays)
	}
	var err error
	if request.DisplayName, err = users.NormalizeDisplayName(request.DisplayName); err != nil {
		return request, err
	}
	if request.Contact, err = contact.Normalize(request.Contact); err != nil {
		return request, err
	}
	return request, contact.RequireReachable(request.Contact, s.CanSendSMS)
}

// saveInvitedUser creates the user, or updates one who is still invited. It returns any other
// existing user unchanged.
func (s *Service) saveInvitedUser(ctx context.Context, queries *store.Queries, request api.NewInvitation) (store.User, error) {
	user, err := queries.GetUserByContact(ctx, request.Contact)
	switch {
	case database.IsNoRows(err):
		user, err = queries.InsertUser(ctx, store.InsertUserParams{
			ID:          uuid.New(),
			DisplayName: request.DisplayName,
			Contact:     request.Contact,
			Role:        string(request.Role),
			Status:      string(api.UserStatusInvited),
			CreatedAt:   s.Clock.Now(),
		})
	case err == nil && api.UserStatus(user.Status) == api.UserStatusInvited:
		user, err = queries.UpdateUser(ctx, store.UpdateUserParams{
			ID: user.ID, DisplayName: &request.DisplayName, Role: new(string(request.Role)),
		})
	}
	if err != nil {
		return store.User{}, fmt.Errorf("save invited user: %w", err)
	}
	return user, nil
}

// sortGroupIDs returns the order in which a transaction must lock groups.
func sortGroupIDs(groupIDs *[]uuid.UUID) []uuid.UUID {
	if groupIDs == nil {
		return nil
	}
	return slices.SortedFunc(slices.Values(*groupIDs), func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
}
