package devices

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
	"porchlight/server/internal/usertext"
)

// A sign-in at most this long after another sign-in of the same user is unusual.
const concurrentSignInWindow = 10 * time.Minute

var defaultLabels = map[api.DevicePlatform]string{
	api.DevicePlatformIos:     "iPhone",
	api.DevicePlatformAndroid: "Android",
}

// Register creates a device session for user in the caller's transaction.
func Register(
	ctx context.Context, queries *store.Queries, now time.Time, user store.User, newDevice api.NewDevice,
) (token string, device api.Device, err error) {
	isConcurrent, err := queries.HasSignInSince(ctx, user.ID, now.Add(-concurrentSignInWindow))
	if err != nil {
		return "", api.Device{}, fmt.Errorf("read recent sign-ins of user %s: %w", user.ID, err)
	}
	var unusualReason *string
	if isConcurrent {
		unusualReason = new(string(api.UnusualReasonConcurrentSignIn))
	}
	token, tokenHash := session.GenerateToken()
	row, err := queries.InsertDevice(ctx, store.InsertDeviceParams{
		ID:            uuid.New(),
		UserID:        user.ID,
		TokenHash:     tokenHash,
		Platform:      string(newDevice.Platform),
		Label:         cmp.Or(usertext.CleanLine(newDevice.Label), defaultLabels[newDevice.Platform]),
		CreatedAt:     now,
		UnusualReason: unusualReason,
	})
	if err != nil {
		return "", api.Device{}, fmt.Errorf("insert device of user %s: %w", user.ID, err)
	}
	return token, toAPI(row, user.DisplayName), nil
}
