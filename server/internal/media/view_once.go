package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

// leaseDuration is how long after the open a player may make further range requests.
const leaseDuration = 10 * time.Minute

func (s *Service) openViewOnce(caller session.Caller, access store.GetMediaAccessRow, leaseID *uuid.UUID) (Content, error) {
	if err := authorizeViewOnce(caller, access, leaseID, s.clock.Now()); err != nil {
		return Content{}, err
	}
	content, err := s.openContent(access.Media, access.Media.StorageKey)
	if err == nil && access.OpenedAt == nil {
		content.RecordOpen = func(ctx context.Context) error {
			return s.recordOpen(ctx, caller, access, leaseID)
		}
	}
	return content, err
}

func authorizeViewOnce(caller session.Caller, access store.GetMediaAccessRow, leaseID *uuid.UUID, now time.Time) error {
	switch {
	case !access.IsRecipient:
		return apperror.New(api.ErrorCodeForbidden, "caller is not a recipient of view-once media %s", access.Media.ID)
	case access.OpenedAt != nil && !holdsLease(caller, access, leaseID, now):
		return apperror.New(api.ErrorCodeViewOnceOpened, "view-once media %s was already opened", access.Media.ID)
	case isUnavailable(access.Media, now):
		return newExpiredError(access.Media.ID)
	case leaseID == nil:
		return apperror.New(api.ErrorCodeInvalidRequest, "leaseId is required for view-once media")
	default:
		return nil
	}
}

func holdsLease(caller session.Caller, access store.GetMediaAccessRow, leaseID *uuid.UUID, now time.Time) bool {
	return leaseID != nil && *leaseID == *access.LeaseID &&
		caller.DeviceID == *access.LeaseDeviceID && now.Before(*access.LeaseEndsAt)
}

// recordOpen authorizes again under the group's lock, so that of two simultaneous first requests
// only those with the same lease succeed.
func (s *Service) recordOpen(ctx context.Context, caller session.Caller, access store.GetMediaAccessRow, leaseID *uuid.UUID) error {
	return s.messages.Change(ctx, access.Media.GroupID, access.MessageID,
		func(ctx context.Context, queries *store.Queries) (bool, error) {
			current, err := getAccess(ctx, queries, caller, access.Media.ID)
			if err != nil {
				return false, err
			}
			now := s.clock.Now()
			if err := authorizeViewOnce(caller, current, leaseID, now); err != nil || current.OpenedAt != nil {
				return false, err
			}
			return true, queries.StartViewOnceLease(ctx, store.StartViewOnceLeaseParams{
				MessageID:   current.MessageID,
				UserID:      caller.UserID,
				DeviceID:    &caller.DeviceID,
				LeaseID:     leaseID,
				OpenedAt:    &now,
				LeaseEndsAt: new(now.Add(leaseDuration)),
			})
		})
}

// EndLease ends the lease of the caller's device, if it has one. The end of the last recipient's
// lease purges the file.
func (s *Service) EndLease(ctx context.Context, caller session.Caller, mediaID uuid.UUID) error {
	access, err := getAccess(ctx, s.queries, caller, mediaID)
	if err != nil {
		return err
	}
	err = s.runWithGroupLock(ctx, access.Media.GroupID, func(queries *store.Queries) error {
		return queries.EndViewOnceLease(ctx, store.EndViewOnceLeaseParams{
			MessageID: access.MessageID,
			UserID:    caller.UserID,
			DeviceID:  &caller.DeviceID,
			Now:       s.clock.Now(),
		})
	})
	if err != nil {
		return fmt.Errorf("end lease of media %s: %w", mediaID, err)
	}
	return s.purgeSentMedia(ctx, &mediaID)
}
