// Package session identifies the authenticated caller of a domain function.
package session

import "github.com/google/uuid"

// Caller is a signed-in device and its user. It holds no role, because a socket outlives a role
// change: rules read the current role from the database.
type Caller struct {
	UserID   uuid.UUID
	DeviceID uuid.UUID
}
