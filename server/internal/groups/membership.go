package groups

import (
	"context"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/database"
	"porchlight/server/internal/messages"
	"porchlight/server/internal/optional"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

var muteDurations = map[api.MuteDuration]time.Duration{
	api.MuteDurationEightHours: 8 * time.Hour,
	api.MuteDurationOneWeek:    7 * 24 * time.Hour,
}

// UpdateMembership changes the caller's read marker, wallpaper or mute, and tells their devices.
// The read marker only moves forward.
func (s *Service) UpdateMembership(
	ctx context.Context, caller session.Caller, groupID uuid.UUID, update api.MembershipUpdate,
) (api.Membership, error) {
	var (
		membership  store.Membership
		markerMoved bool
		unreadCount int
	)
	now := s.Clock.Now()
	err := database.RunTransaction(ctx, s.Pool, func(queries *store.Queries) (err error) {
		if membership, err = queries.LockMembership(ctx, groupID, caller.UserID); err != nil {
			return apperror.WrapLookup(err, "group", groupID)
		}
		if update.LastReadMessageID != nil {
			sequence, err := messages.GetSequence(ctx, queries, groupID, *update.LastReadMessageID)
			if err != nil {
				return err
			}
			if markerMoved = sequence > membership.LastReadSequence; markerMoved {
				membership.LastReadMessageID, membership.LastReadSequence = update.LastReadMessageID, sequence
			}
		}
		if update.Mute != nil {
			membership.MutedAlways, membership.MutedUntil = *update.Mute == api.MuteDurationAlways, nil
			if duration, isTimed := muteDurations[*update.Mute]; isTimed {
				membership.MutedUntil = new(now.Add(duration))
			}
		}
		membership.Wallpaper = optional.Patch(membership.Wallpaper, update.Wallpaper)
		unreadCount, err = queries.UpdateMembership(ctx, store.UpdateMembershipParams{
			GroupID:           groupID,
			UserID:            caller.UserID,
			LastReadMessageID: membership.LastReadMessageID,
			LastReadSequence:  membership.LastReadSequence,
			Wallpaper:         membership.Wallpaper,
			MutedUntil:        membership.MutedUntil,
			MutedAlways:       membership.MutedAlways,
		})
		return err
	})
	if err != nil {
		return api.Membership{}, err
	}

	ownID := []uuid.UUID{caller.UserID}
	if markerMoved {
		s.Hub.Publish(ownID, api.ReadFrame{Type: api.ReadFrameTypeReadChanged, Data: api.ReadMarker{
			GroupID:           groupID,
			LastReadMessageID: *membership.LastReadMessageID,
			LastReadSequence:  membership.LastReadSequence,
			UnreadCount:       unreadCount,
		}})
	}
	if update.Mute != nil || update.Wallpaper.IsSpecified() {
		s.Hub.PublishMembershipChanged(groupID, ownID)
	}
	return toMembership(membership, now), nil
}

// toMembership leaves out a mute that has ended.
func toMembership(row store.Membership, now time.Time) api.Membership {
	membership := api.Membership{
		GroupID:           row.GroupID,
		UserID:            row.UserID,
		CanPost:           row.CanPost,
		CanDownload:       row.CanDownload,
		JoinedAt:          row.JoinedAt,
		LastReadMessageID: row.LastReadMessageID,
		LastReadSequence:  row.LastReadSequence,
		Wallpaper:         row.Wallpaper,
		MutedAlways:       row.MutedAlways,
	}
	if row.MutedUntil != nil && row.MutedUntil.After(now) {
		membership.MutedUntil = row.MutedUntil
	}
	return membership
}
