// Package devices manages device sessions, their approximate locations and the Unusual flag.
package devices

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/area"
	"porchlight/server/internal/audit"
	"porchlight/server/internal/clock"
	"porchlight/server/internal/database"
	"porchlight/server/internal/realtime"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

// Service holds the operations on devices.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	Hub   *realtime.Hub
}

// List returns the signed-in devices of userID, or of all users when it is nil. Flagged devices
// come first, then the most recently seen.
func (s *Service) List(ctx context.Context, userID *uuid.UUID) ([]api.Device, error) {
	rows, err := store.New(s.Pool).ListSignedInDevices(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list devices: %w", err)
	}
	devices := make([]api.Device, len(rows))
	for index, row := range rows {
		devices[index] = toAPI(row.Device, row.DisplayName)
	}
	return devices, nil
}

// SignOut ends the session of one of the caller's own devices. It is idempotent.
func (s *Service) SignOut(ctx context.Context, caller session.Caller, deviceID uuid.UUID) error {
	return s.endSession(ctx, deviceID, func(_ *store.Queries, device store.Device) error {
		if device.UserID != caller.UserID {
			return apperror.NewNotFound("device", deviceID)
		}
		return nil
	})
}

// Revoke ends the session of any device, as an administrator. It is idempotent.
func (s *Service) Revoke(ctx context.Context, caller session.Caller, deviceID uuid.UUID) error {
	return s.endSession(ctx, deviceID, func(queries *store.Queries, device store.Device) error {
		if device.RevokedAt != nil {
			return nil
		}
		return s.recordAction(ctx, queries, api.AuditActionDeviceRevoked, caller, device)
	})
}

// Review clears the Unusual flag, as an administrator. It is idempotent.
func (s *Service) Review(ctx context.Context, caller session.Caller, deviceID uuid.UUID) error {
	return s.changeDevice(ctx, deviceID, func(queries *store.Queries, device store.Device) error {
		if device.UnusualReason == nil {
			return nil
		}
		if err := queries.UpdateDeviceFlag(ctx, store.UpdateDeviceFlagParams{ID: deviceID}); err != nil {
			return fmt.Errorf("clear flag of device %s: %w", deviceID, err)
		}
		return s.recordAction(ctx, queries, api.AuditActionDeviceReviewed, caller, device)
	})
}

// PublishChange announces a committed change to the devices of userID.
func (s *Service) PublishChange(ctx context.Context, userID uuid.UUID) {
	s.Hub.Publish([]uuid.UUID{userID}, realtime.BuildSignal(api.SignalFrameTypeDevicesChanged))
	s.Hub.PublishAdminChanged(ctx, store.New(s.Pool))
}

type deviceChange func(*store.Queries, store.Device) error

// endSession revokes deviceID unless prepare fails, and closes its sockets after the commit.
func (s *Service) endSession(ctx context.Context, deviceID uuid.UUID, prepare deviceChange) error {
	userID, err := s.commitChange(ctx, deviceID, func(queries *store.Queries, device store.Device) error {
		if err := prepare(queries, device); err != nil || device.RevokedAt != nil {
			return err
		}
		return queries.RevokeDevice(ctx, s.Clock.Now(), deviceID)
	})
	if err != nil {
		return err
	}
	s.Hub.RevokeDevices(deviceID)
	s.PublishChange(ctx, userID)
	return nil
}

func (s *Service) changeDevice(ctx context.Context, deviceID uuid.UUID, change deviceChange) error {
	userID, err := s.commitChange(ctx, deviceID, change)
	if err == nil {
		s.PublishChange(ctx, userID)
	}
	return err
}

// commitChange runs change in a transaction that locks the device, and returns the device's user.
func (s *Service) commitChange(ctx context.Context, deviceID uuid.UUID, change deviceChange) (uuid.UUID, error) {
	var userID uuid.UUID
	err := database.RunTransaction(ctx, s.Pool, func(queries *store.Queries) error {
		device, err := queries.LockDevice(ctx, deviceID)
		if err != nil {
			return apperror.WrapLookup(err, "device", deviceID)
		}
		userID = device.UserID
		return change(queries, device)
	})
	return userID, err
}

func (s *Service) recordAction(
	ctx context.Context, queries *store.Queries, action api.AuditAction, caller session.Caller, device store.Device,
) error {
	entry := audit.Entry{Action: action, ActorID: &caller.UserID, SubjectID: &device.UserID, Detail: device.Label}
	return audit.Record(ctx, queries, s.Clock.Now(), entry)
}

func toAPI(device store.Device, userName string) api.Device {
	var areaName *string
	if device.LastApproxLat != nil && device.LastApproxLon != nil {
		areaName = area.Area{Latitude: *device.LastApproxLat, Longitude: *device.LastApproxLon}.FindCityName()
	}
	return api.Device{
		ID:                device.ID,
		UserID:            device.UserID,
		UserName:          userName,
		Platform:          api.DevicePlatform(device.Platform),
		Label:             device.Label,
		PushHandle:        device.PushHandle,
		CreatedAt:         device.CreatedAt,
		LastSeenAt:        device.LastSeenAt,
		RevokedAt:         device.RevokedAt,
		LocationConsent:   device.LocationConsent,
		LastApproxLat:     device.LastApproxLat,
		LastApproxLon:     device.LastApproxLon,
		AreaName:          areaName,
		Unusual:           device.UnusualReason != nil,
		UnusualReason:     (*api.UnusualReason)(device.UnusualReason),
		UnusualDistanceKm: device.UnusualDistanceKm,
	}
}
