package auth

import (
	"context"
	"crypto/sha256"
	"crypto/subtle"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/store"
)

const (
	codeLifetime     = 10 * time.Minute
	resendInterval   = time.Minute
	maxFailureCount  = 5
	lockoutDuration  = 15 * time.Minute
	maxUnusedCodes   = 10
	unusedCodeWindow = 24 * time.Hour
)

// signInState is the row of one contact, locked until its transaction ends.
type signInState struct {
	store.SignInState

	now time.Time
}

// lockState returns the state of normalizedContact, or `sign_in_locked` during a lockout.
func lockState(ctx context.Context, queries *store.Queries, now time.Time, normalizedContact string) (*signInState, error) {
	row, err := queries.LockSignInState(ctx, normalizedContact, now)
	if err != nil {
		return nil, fmt.Errorf("lock sign-in state: %w", err)
	}
	if row.LockedUntil != nil && now.Before(*row.LockedUntil) {
		return nil, newLockoutError(min(lockoutDuration, row.LockedUntil.Sub(now)))
	}
	row.UnusedRequestTimes = slices.DeleteFunc(row.UnusedRequestTimes, func(requestedAt time.Time) bool {
		return now.Sub(requestedAt) >= unusedCodeWindow
	})
	return &signInState{SignInState: row, now: now}, nil
}

func (s *signInState) save(ctx context.Context, queries *store.Queries) error {
	err := queries.SaveSignInState(ctx, store.SaveSignInStateParams{
		Contact:            s.Contact,
		RequestID:          s.RequestID,
		RequestedAt:        s.RequestedAt,
		Deliverable:        s.Deliverable,
		CodeHash:           s.CodeHash,
		UnusedRequestTimes: s.UnusedRequestTimes,
		FailureCount:       s.FailureCount,
		LockedUntil:        s.LockedUntil,
	})
	if err != nil {
		return fmt.Errorf("save sign-in state: %w", err)
	}
	return nil
}

// countRequest applies the daily limit and the resend interval to a request, and records its time.
func (s *signInState) countRequest() error {
	if len(s.UnusedRequestTimes) >= maxUnusedCodes {
		return apperror.NewRetryable(api.ErrorCodeCodeLimitReached, s.UnusedRequestTimes[0].Add(unusedCodeWindow).Sub(s.now),
			"contact has %d unused codes within 24 hours", maxUnusedCodes)
	}
	if s.RequestID != nil && len(s.UnusedRequestTimes) > 0 {
		lastRequestTime := s.UnusedRequestTimes[len(s.UnusedRequestTimes)-1]
		if remaining := lastRequestTime.Add(resendInterval).Sub(s.now); remaining > 0 {
			return apperror.NewRetryable(api.ErrorCodeCodeResendTooSoon, remaining,
				"the previous code is unused and less than 60 seconds old")
		}
	}
	s.UnusedRequestTimes = append(s.UnusedRequestTimes, s.now)
	return nil
}

// startRequest replaces the unused code with a new request, and keeps the failure count.
func (s *signInState) startRequest(deliverable bool) error {
	if err := s.countRequest(); err != nil {
		return err
	}
	s.RequestID, s.RequestedAt, s.Deliverable, s.CodeHash = new(uuid.New()), &s.now, deliverable, nil
	return nil
}

func (s *signInState) clearRequest() {
	s.RequestID, s.RequestedAt, s.Deliverable, s.CodeHash = nil, nil, false, nil
}

func (s *signInState) matchesCode(code string) bool {
	return s.RequestID != nil && s.now.Sub(*s.RequestedAt) < codeLifetime &&
		subtle.ConstantTimeCompare(s.CodeHash, hashCode(*s.RequestID, code)) == 1
}

// recordSuccess consumes the code, which then counts towards no limit.
func (s *signInState) recordSuccess() {
	s.UnusedRequestTimes = slices.DeleteFunc(s.UnusedRequestTimes, s.RequestedAt.Equal)
	s.FailureCount = 0
	s.clearRequest()
}

// recordFailure counts a wrong code and returns the refusal for it.
func (s *signInState) recordFailure() *apperror.Error {
	s.FailureCount++
	if s.FailureCount < maxFailureCount {
		refusal := apperror.New(api.ErrorCodeCodeInvalid, "code is wrong, expired or already used")
		refusal.AttemptsRemaining = new(maxFailureCount - s.FailureCount)
		return refusal
	}
	s.FailureCount = 0
	s.LockedUntil = new(s.now.Add(lockoutDuration))
	s.clearRequest()
	return newLockoutError(lockoutDuration)
}

func newLockoutError(remaining time.Duration) *apperror.Error {
	return apperror.NewRetryable(api.ErrorCodeSignInLocked, remaining, "sign-in is locked after %d wrong codes", maxFailureCount)
}

func hashCode(requestID uuid.UUID, code string) []byte {
	hash := sha256.Sum256(append(requestID[:], code...))
	return hash[:]
}
