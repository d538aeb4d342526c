package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/audit"
	"porchlight/server/internal/store"
	"porchlight/server/internal/users"
)

// IssuedCode is a sign-in code that the operator passes on.
type IssuedCode struct {
	User      api.User
	Code      string
	ExpiresAt time.Time
}

// IssueCode creates a code without delivering it, and ends the contact's lockout and daily limit.
func (s *Service) IssueCode(ctx context.Context, userContact string) (IssuedCode, error) {
	code, err := generateCode()
	if err != nil {
		return IssuedCode{}, err
	}
	now := s.Clock.Now()
	var user store.User
	err = s.Users.RunAccessChange(ctx, nil, func(queries *store.Queries) error {
		if user, err = users.FindByContact(ctx, queries, userContact); err != nil {
			return err
		}
		if api.UserStatus(user.Status) == api.UserStatusDeactivated {
			return apperror.New(api.ErrorCodeInvalidRequest, "user is deactivated; an administrator must reactivate them first")
		}
		if _, err := queries.LockSignInState(ctx, user.Contact, now); err != nil {
			return fmt.Errorf("lock sign-in state: %w", err)
		}
		requestID := uuid.New()
		state := signInState{SignInState: store.SignInState{
			Contact: user.Contact, RequestID: &requestID, RequestedAt: &now, CodeHash: hashCode(requestID, code),
			UnusedRequestTimes: []time.Time{},
		}}
		if err := state.save(ctx, queries); err != nil {
			return err
		}
		return audit.Record(ctx, queries, now, audit.Entry{Action: api.AuditActionSignInCodeIssued, SubjectID: &user.ID})
	})
	return IssuedCode{User: users.ToAPI(user), Code: code, ExpiresAt: now.Add(codeLifetime)}, err
}

// hasIssuedCode reports whether a code from IssueCode is still valid. Only such a code has a hash
// without being deliverable.
func (s *signInState) hasIssuedCode() bool {
	return s.CodeHash != nil && !s.Deliverable && s.now.Sub(*s.RequestedAt) < codeLifetime
}
