// Package auth exchanges one-time codes for device sessions. A contact that cannot sign in gets the
// same responses as one that can, and no message.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"porchlight/server/api"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/contact"
	"porchlight/server/internal/database"
	"porchlight/server/internal/devices"
	"porchlight/server/internal/invitations"
	"porchlight/server/internal/store"
	"porchlight/server/internal/users"
	"porchlight/server/internal/usertext"
)

// Service holds the sign-in operations.
type Service struct {
	Pool       *pgxpool.Pool
	Clock      clock.Clock
	Queue      *river.Client[pgx.Tx]
	Users      *users.Service
	Devices    *devices.Service
	CanSendSMS bool
}

// RequestCode enqueues the delivery of a new code.
func (s *Service) RequestCode(ctx context.Context, request api.SignInCodeRequest) error {
	normalizedContact, err := contact.Normalize(request.Contact)
	if err != nil {
		return err
	}
	if err := contact.RequireReachable(normalizedContact, s.CanSendSMS); err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		queries := store.New(tx)
		state, err := lockState(ctx, queries, s.Clock.Now(), normalizedContact)
		if err != nil {
			return err
		}
		found, err := findAccount(ctx, queries, state.now, normalizedContact, request.InvitationCode)
		if err != nil {
			return err
		}
		if state.hasIssuedCode() {
			// The app asks for a code before it shows the field for the operator's one. That code stays
			// valid, and the request meets the usual limits, which would otherwise reveal the contact.
			if err := state.countRequest(); err != nil {
				return err
			}
			return state.save(ctx, queries)
		}
		if found.invitation != nil && !state.Deliverable {
			// The invited person first chose "Sign in", which sent nothing to wait for.
			state.clearRequest()
		}
		if err := state.startRequest(found.canSignIn()); err != nil {
			return err
		}
		if _, err := s.Queue.InsertTx(ctx, tx, DeliveryArgs{RequestID: *state.RequestID}, nil); err != nil {
			return fmt.Errorf("enqueue code delivery: %w", err)
		}
		return state.save(ctx, queries)
	})
}

// VerifyCode consumes a code, redeems the invitation if one is given, and creates a session.
func (s *Service) VerifyCode(ctx context.Context, request api.SignInVerification) (api.Session, error) {
	normalizedContact, err := contact.Normalize(request.Contact)
	if err != nil {
		return api.Session{}, err
	}
	var found account
	var newSession api.Session
	// A wrong code must commit its failure count, so its refusal is not the transaction's error.
	var wrongCodeError error
	err = s.Users.RunAccessChange(ctx, nil, func(queries *store.Queries) error {
		state, err := lockState(ctx, queries, s.Clock.Now(), normalizedContact)
		if err != nil {
			return err
		}
		if found, err = findAccount(ctx, queries, state.now, normalizedContact, request.InvitationCode); err != nil {
			return err
		}
		if !state.matchesCode(usertext.CleanCode(request.Code)) || !found.canSignIn() {
			wrongCodeError = state.recordFailure()
			return state.save(ctx, queries)
		}
		if newSession, err = createSession(ctx, queries, state.now, found, request.Device); err != nil {
			return err
		}
		state.recordSuccess()
		return state.save(ctx, queries)
	})
	if err != nil {
		return api.Session{}, err
	}
	if wrongCodeError != nil {
		return api.Session{}, wrongCodeError
	}
	if found.invitation != nil {
		s.Users.PublishChange(ctx, newSession.User.ID)
	}
	s.Devices.PublishChange(ctx, newSession.User.ID)
	return newSession, nil
}

// DeleteIdleStates removes the contacts whose code, lockout and daily limit have all lapsed.
func (s *Service) DeleteIdleStates(ctx context.Context) error {
	return store.New(s.Pool).DeleteIdleSignInStates(ctx, s.Clock.Now().Add(-unusedCodeWindow))
}

// account is what a contact can sign in with. At most one field is set.
type account struct {
	activeUser *store.User
	invitation *store.Invitation
}

func (a account) canSignIn() bool { return a.activeUser != nil || a.invitation != nil }

// findAccount fails with `invitation_invalid` only when invitationCode is given.
func findAccount(
	ctx context.Context, queries *store.Queries, now time.Time, normalizedContact string, invitationCode *string,
) (account, error) {
	if invitationCode != nil && *invitationCode != "" {
		invitation, err := invitations.FindRedeemable(ctx, queries, now, *invitationCode, normalizedContact)
		if err != nil {
			return account{}, err
		}
		return account{invitation: &invitation}, nil
	}
	user, err := queries.GetUserByContact(ctx, normalizedContact)
	if err != nil && !database.IsNoRows(err) {
		return account{}, fmt.Errorf("read user by contact: %w", err)
	}
	if api.UserStatus(user.Status) != api.UserStatusActive {
		return account{}, nil
	}
	return account{activeUser: &user}, nil
}

func createSession(
	ctx context.Context, queries *store.Queries, now time.Time, found account, newDevice api.NewDevice,
) (api.Session, error) {
	user := found.activeUser
	if found.invitation != nil {
		activatedUser, err := invitations.Redeem(ctx, queries, *found.invitation)
		if err != nil {
			return api.Session{}, err
		}
		user = &activatedUser
	}
	token, device, err := devices.Register(ctx, queries, now, *user, newDevice)
	if err != nil {
		return api.Session{}, err
	}
	return api.Session{Token: token, User: users.ToAPI(*user), Device: device}, nil
}
