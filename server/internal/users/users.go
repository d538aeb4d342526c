// Package users manages profiles, roles and statuses.
package users

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/contact"
	"porchlight/server/internal/realtime"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
	"porchlight/server/internal/usertext"
)

const maxDisplayNameLength = 40

// Service holds the operations on users.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	Hub   *realtime.Hub
}

// GetProfile returns the caller.
func (s *Service) GetProfile(ctx context.Context, caller session.Caller) (api.User, error) {
	user, err := store.New(s.Pool).GetUser(ctx, caller.UserID)
	if err != nil {
		return api.User{}, fmt.Errorf("read user %s: %w", caller.UserID, err)
	}
	return ToAPI(user), nil
}

// UpdateProfile changes the caller's display name or reminder setting.
func (s *Service) UpdateProfile(ctx context.Context, caller session.Caller, update api.ProfileUpdate) (api.User, error) {
	previous, err := s.GetProfile(ctx, caller)
	if err != nil {
		return api.User{}, err
	}
	if update.EmailReminders != nil && *update.EmailReminders && !contact.IsEmail(previous.Contact) {
		return api.User{}, apperror.New(api.ErrorCodeEmailRequired, "emailReminders requires an e-mail contact")
	}
	changes := store.UpdateUserParams{ID: caller.UserID, EmailReminders: update.EmailReminders}
	if update.DisplayName != nil {
		displayName, err := NormalizeDisplayName(*update.DisplayName)
		if err != nil {
			return api.User{}, err
		}
		changes.DisplayName = &displayName
	}
	user, err := store.New(s.Pool).UpdateUser(ctx, changes)
	if err != nil {
		return api.User{}, fmt.Errorf("update user %s: %w", caller.UserID, err)
	}
	if user.DisplayName != previous.DisplayName {
		s.PublishChange(ctx, user.ID)
	} else {
		s.Hub.Publish([]uuid.UUID{user.ID}, buildChangeFrame(user.ID))
	}
	return ToAPI(user), nil
}

// List returns all users by name.
func (s *Service) List(ctx context.Context) ([]api.User, error) {
	rows, err := store.New(s.Pool).ListUsers(ctx)
	if err != nil {
		return nil, fmt.Errorf("list users: %w", err)
	}
	usertext.SortByName(rows, func(row store.User) string { return row.DisplayName })
	users := make([]api.User, len(rows))
	for index, row := range rows {
		users[index] = ToAPI(row)
	}
	return users, nil
}

// PublishChange announces a committed change to the name, role or status of userID.
func (s *Service) PublishChange(ctx context.Context, userID uuid.UUID) {
	s.Hub.PublishToAll(buildChangeFrame(userID))
	s.Hub.PublishAdminChanged(ctx, store.New(s.Pool))
}

func buildChangeFrame(userID uuid.UUID) api.UserFrame {
	return api.UserFrame{Type: api.UserFrameTypeUserChanged, Data: api.UserReference{UserID: userID}}
}

// NormalizeDisplayName returns input as one clean line, or `invalid_request`.
func NormalizeDisplayName(input string) (string, error) {
	displayName := usertext.CleanLine(input)
	if length := utf8.RuneCountInString(displayName); length < 1 || length > maxDisplayNameLength {
		return "", apperror.New(api.ErrorCodeInvalidRequest,
			"displayName must have 1 to %d characters, got %d", maxDisplayNameLength, length)
	}
	return displayName, nil
}

// ToAPI converts a row. The result holds the contact, so only its owner and administrators get it.
func ToAPI(user store.User) api.User {
	return api.User{
		ID:             user.ID,
		DisplayName:    user.DisplayName,
		Contact:        user.Contact,
		Role:           api.Role(user.Role),
		Status:         api.UserStatus(user.Status),
		EmailReminders: user.EmailReminders,
		CreatedAt:      user.CreatedAt,
	}
}
