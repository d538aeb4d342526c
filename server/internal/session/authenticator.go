package session

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/database"
	"porchlight/server/internal/store"
)

const (
	tokenByteCount = 32
	// lastSeenResolution bounds the writes to a device's lastSeenAt.
	lastSeenResolution = time.Minute
)

// GenerateToken returns an opaque 256-bit session token, and the hash to store for it.
func GenerateToken() (token string, tokenHash []byte) {
	secret := make([]byte, tokenByteCount)
	rand.Read(secret)
	token = base64.RawURLEncoding.EncodeToString(secret)
	return token, hashToken(token)
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// Authenticator resolves session tokens.
type Authenticator struct {
	queries *store.Queries
	clock   clock.Clock
}

// NewAuthenticator returns an Authenticator that reads sessions from pool.
func NewAuthenticator(pool *pgxpool.Pool, clock clock.Clock) *Authenticator {
	return &Authenticator{queries: store.New(pool), clock: clock}
}

// Authenticate returns the caller that token belongs to and updates the device's lastSeenAt. Only
// an unknown or ended session is `unauthorized`; a database failure is an internal error.
func (a *Authenticator) Authenticate(ctx context.Context, token string) (Caller, error) {
	device, err := a.queries.GetSessionByTokenHash(ctx, hashToken(token))
	if database.IsNoRows(err) {
		return Caller{}, apperror.New(api.ErrorCodeUnauthorized, "the session token is missing, unknown or revoked")
	}
	if err != nil {
		return Caller{}, fmt.Errorf("read session: %w", err)
	}
	if now := a.clock.Now(); now.Sub(device.LastSeenAt) >= lastSeenResolution {
		if err := a.queries.UpdateDeviceLastSeen(ctx, now, device.ID); err != nil {
			return Caller{}, fmt.Errorf("update lastSeenAt: %w", err)
		}
	}
	return Caller{UserID: device.UserID, DeviceID: device.ID}, nil
}

// RequireAdministrator returns `forbidden` unless userID is an active administrator.
func RequireAdministrator(ctx context.Context, queries *store.Queries, userID uuid.UUID) error {
	isAdministrator, err := queries.IsActiveAdministrator(ctx, userID)
	if err != nil {
		return fmt.Errorf("read role: %w", err)
	}
	if !isAdministrator {
		return apperror.New(api.ErrorCodeForbidden, "the operation requires the admin role")
	}
	return nil
}
