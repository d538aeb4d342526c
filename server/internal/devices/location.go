package devices

import (
	"context"
	"fmt"
	"math"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/area"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

// A first location more than this far from every earlier area of the user is unusual.
const distantLocationKm = 500

// UpdateLocation stores the calling device's consent and rounded coordinates. Without consent it
// erases the device's coordinates and areas.
func (s *Service) UpdateLocation(ctx context.Context, caller session.Caller, update api.LocationUpdate) error {
	if update.LocationConsent && (update.Latitude == nil) != (update.Longitude == nil) {
		return apperror.New(api.ErrorCodeInvalidRequest, "latitude and longitude must be sent together")
	}
	return s.changeDevice(ctx, caller.DeviceID, func(queries *store.Queries, device store.Device) error {
		switch {
		case !update.LocationConsent:
			return queries.EraseDeviceLocation(ctx, device.ID)
		case update.Latitude == nil:
			return queries.GrantLocationConsent(ctx, device.ID)
		}
		current := area.Round(*update.Latitude, *update.Longitude)
		if !device.DistanceEvaluated {
			if err := flagDistantLocation(ctx, queries, device, current); err != nil {
				return err
			}
		}
		return queries.StoreDeviceLocation(ctx, store.StoreDeviceLocationParams{
			ID: device.ID, Latitude: &current.Latitude, Longitude: &current.Longitude,
		})
	})
}

func flagDistantLocation(ctx context.Context, queries *store.Queries, device store.Device, current area.Area) error {
	earlierAreas, err := queries.ListUserAreas(ctx, device.UserID)
	if err != nil {
		return fmt.Errorf("list areas of user %s: %w", device.UserID, err)
	}
	nearestDistanceKm := math.Inf(1)
	for _, earlier := range earlierAreas {
		nearestDistanceKm = min(nearestDistanceKm, current.ComputeDistanceKm(area.Area(earlier)))
	}
	if len(earlierAreas) == 0 || nearestDistanceKm <= distantLocationKm {
		return nil
	}
	return queries.UpdateDeviceFlag(ctx, store.UpdateDeviceFlagParams{
		ID:                device.ID,
		UnusualReason:     new(string(api.UnusualReasonDistantLocation)),
		UnusualDistanceKm: new(int(math.Round(nearestDistanceKm))),
	})
}
