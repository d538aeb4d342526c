package users

import (
	"context"
	"fmt"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/audit"
	"porchlight/server/internal/contact"
	"porchlight/server/internal/database"
	"porchlight/server/internal/store"
)

// FindByContact returns the user whose contact is input once it is normalised, or `not_found`.
func FindByContact(ctx context.Context, queries *store.Queries, input string) (store.User, error) {
	normalizedContact, err := contact.Normalize(input)
	if err != nil {
		return store.User{}, err
	}
	user, err := queries.GetUserByContact(ctx, normalizedContact)
	if database.IsNoRows(err) {
		return store.User{}, apperror.New(api.ErrorCodeNotFound, "no user has this contact")
	}
	if err != nil {
		return store.User{}, fmt.Errorf("read user by contact: %w", err)
	}
	return user, nil
}

// ChangeContact is the operator's replacement of a user's contact. The user's sessions continue, and
// an unused sign-in code stops working.
func (s *Service) ChangeContact(ctx context.Context, currentContact, newContact string, canSendSMS bool) (api.User, error) {
	newContact, err := contact.Normalize(newContact)
	if err != nil {
		return api.User{}, err
	}
	if err := contact.RequireReachable(newContact, canSendSMS); err != nil {
		return api.User{}, err
	}
	var user store.User
	err = s.RunAccessChange(ctx, nil, func(queries *store.Queries) error {
		if user, err = FindByContact(ctx, queries, currentContact); err != nil {
			return err
		}
		if _, err := queries.GetUserByContact(ctx, newContact); err == nil {
			return apperror.New(api.ErrorCodeContactInUse, "the new contact already belongs to a user")
		} else if !database.IsNoRows(err) {
			return fmt.Errorf("read user by contact: %w", err)
		}
		if err := queries.DeleteSignInStates(ctx, []string{user.Contact, newContact}); err != nil {
			return fmt.Errorf("delete sign-in states of user %s: %w", user.ID, err)
		}
		user, err = queries.UpdateUserContact(ctx, store.UpdateUserContactParams{
			ID: user.ID, Contact: newContact, IsEmail: contact.IsEmail(newContact),
		})
		if err != nil {
			return fmt.Errorf("update contact of user %s: %w", user.ID, err)
		}
		return audit.Record(ctx, queries, s.Clock.Now(), audit.Entry{Action: api.AuditActionContactChanged, SubjectID: &user.ID})
	})
	return ToAPI(user), err
}
