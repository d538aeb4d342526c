package users

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/audit"
	"porchlight/server/internal/database"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

// RunAccessChange runs body in a transaction that excludes every other change of roles, statuses
// and invitations, and every sign-in. A non-nil actorID must still be an administrator once the
// lock is held.
func (s *Service) RunAccessChange(ctx context.Context, actorID *uuid.UUID, body func(*store.Queries) error) error {
	return database.RunTransaction(ctx, s.Pool, func(queries *store.Queries) error {
		if err := queries.AcquireTransactionLock(ctx, database.AccessLockKey); err != nil {
			return fmt.Errorf("acquire the access lock: %w", err)
		}
		if actorID != nil {
			if err := session.RequireAdministrator(ctx, queries, *actorID); err != nil {
				return err
			}
		}
		return body(queries)
	})
}

// UpdateAccess changes the role or status of userID, unless no active administrator would remain.
func (s *Service) UpdateAccess(
	ctx context.Context, caller session.Caller, userID uuid.UUID, update api.UserUpdate,
) (api.User, error) {
	var user store.User
	var revokedDeviceIDs []uuid.UUID
	err := s.RunAccessChange(ctx, &caller.UserID, func(queries *store.Queries) error {
		previous, err := queries.GetUser(ctx, userID)
		if err != nil {
			return apperror.WrapLookup(err, "user", userID)
		}
		if user, err = applyAccessUpdate(ctx, queries, previous, update); err != nil {
			return err
		}
		if api.UserStatus(user.Status) == api.UserStatusDeactivated {
			if revokedDeviceIDs, err = s.revokeAccess(ctx, queries, caller, user); err != nil {
				return err
			}
		}
		for _, action := range listAuditActions(previous, user) {
			entry := audit.Entry{Action: action, ActorID: &caller.UserID, SubjectID: &userID}
			if err := audit.Record(ctx, queries, s.Clock.Now(), entry); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return api.User{}, err
	}
	s.Hub.RevokeDevices(revokedDeviceIDs...)
	s.PublishChange(ctx, userID)
	return ToAPI(user), nil
}

func applyAccessUpdate(
	ctx context.Context, queries *store.Queries, previous store.User, update api.UserUpdate,
) (store.User, error) {
	status, err := resolveStatus(ctx, queries, previous, update.Status)
	if err != nil {
		return store.User{}, err
	}
	user, err := queries.UpdateUser(ctx, store.UpdateUserParams{
		ID: previous.ID, Role: (*string)(update.Role), Status: new(string(status)),
	})
	if err != nil {
		return store.User{}, fmt.Errorf("update user %s: %w", previous.ID, err)
	}
	hasAdministrator, err := queries.HasActiveAdministrator(ctx)
	if err != nil {
		return store.User{}, fmt.Errorf("count administrators: %w", err)
	}
	if !hasAdministrator {
		return store.User{}, apperror.New(api.ErrorCodeLastAdministrator, "one active administrator must remain")
	}
	return user, nil
}

// resolveStatus returns the status to store. Only a redeemed invitation makes a user active, so
// reactivating a user who never signed in makes them invited again.
func resolveStatus(
	ctx context.Context, queries *store.Queries, user store.User, requested *api.UserStatus,
) (api.UserStatus, error) {
	current := api.UserStatus(user.Status)
	switch {
	case requested == nil || *requested == current:
		return current, nil
	case *requested == api.UserStatusDeactivated:
		return api.UserStatusDeactivated, nil
	case current != api.UserStatusDeactivated || *requested != api.UserStatusActive:
		return "", apperror.New(api.ErrorCodeInvalidRequest, "status cannot change from %s to %s", current, *requested)
	}
	hasSignedIn, err := queries.HasUserSignedIn(ctx, user.ID)
	if err != nil {
		return "", fmt.Errorf("read devices of user %s: %w", user.ID, err)
	}
	if !hasSignedIn {
		return api.UserStatusInvited, nil
	}
	return api.UserStatusActive, nil
}

// revokeAccess revokes the user's code, devices and the pending invitations for or from them.
func (s *Service) revokeAccess(
	ctx context.Context, queries *store.Queries, caller session.Caller, user store.User,
) (deviceIDs []uuid.UUID, err error) {
	if err := queries.RevokeSignInCode(ctx, user.Contact); err != nil {
		return nil, fmt.Errorf("revoke sign-in code of user %s: %w", user.ID, err)
	}
	if err := queries.RevokeInvitationsForUser(ctx, user.ID); err != nil {
		return nil, fmt.Errorf("revoke invitations for user %s: %w", user.ID, err)
	}
	if err := queries.RevokeInvitationsFromUser(ctx, user.ID); err != nil {
		return nil, fmt.Errorf("revoke invitations from user %s: %w", user.ID, err)
	}
	devices, err := queries.RevokeUserDevices(ctx, s.Clock.Now(), user.ID)
	if err != nil {
		return nil, fmt.Errorf("revoke devices of user %s: %w", user.ID, err)
	}
	for _, device := range devices {
		deviceIDs = append(deviceIDs, device.ID)
		entry := audit.Entry{Action: api.AuditActionDeviceRevoked, ActorID: &caller.UserID, SubjectID: &user.ID, Detail: device.Label}
		if err := audit.Record(ctx, queries, s.Clock.Now(), entry); err != nil {
			return nil, err
		}
	}
	return deviceIDs, nil
}

func listAuditActions(previous, current store.User) []api.AuditAction {
	var actions []api.AuditAction
	if current.Role != previous.Role {
		action := api.AuditActionUserDemoted
		if api.Role(current.Role) == api.RoleAdmin {
			action = api.AuditActionUserPromoted
		}
		actions = append(actions, action)
	}
	if current.Status != previous.Status {
		action := api.AuditActionUserReactivated
		if api.UserStatus(current.Status) == api.UserStatusDeactivated {
			action = api.AuditActionUserDeactivated
		}
		actions = append(actions, action)
	}
	return actions
}
