-- name: LockDevice :one
SELECT * FROM devices WHERE id = @id FOR NO KEY UPDATE;

-- name: ListSignedInDevices :many
SELECT sqlc.embed(devices), users.display_name
FROM devices JOIN users ON users.id = devices.user_id
WHERE revoked_at IS NULL AND (sqlc.narg(user_id)::uuid IS NULL OR user_id = sqlc.narg(user_id))
ORDER BY unusual_reason IS NULL, last_seen_at DESC, devices.id;

-- name: HasSignInSince :one
SELECT EXISTS (SELECT FROM devices WHERE user_id = @user_id AND created_at >= @since);

-- name: RevokeDevice :exec
UPDATE devices SET revoked_at = @now::timestamptz, push_handle = NULL WHERE id = @id;

-- name: RevokeUserDevices :many
UPDATE devices SET revoked_at = @now::timestamptz, push_handle = NULL
WHERE user_id = @user_id AND revoked_at IS NULL
RETURNING id, label;

-- name: UpdateDeviceFlag :exec
UPDATE devices SET unusual_reason = @unusual_reason, unusual_distance_km = @unusual_distance_km WHERE id = @id;

-- name: GrantLocationConsent :exec
UPDATE devices SET location_consent = true WHERE id = @id;

-- name: StoreDeviceLocation :exec
WITH area AS (
    INSERT INTO device_areas (device_id, latitude, longitude) VALUES (@id, @latitude, @longitude)
    ON CONFLICT DO NOTHING
)
UPDATE devices
SET location_consent = true, last_approx_lat = @latitude, last_approx_lon = @longitude, distance_evaluated = true
WHERE id = @id;

-- name: EraseDeviceLocation :exec
WITH areas AS (DELETE FROM device_areas WHERE device_id = @id)
UPDATE devices SET location_consent = false, last_approx_lat = NULL, last_approx_lon = NULL WHERE id = @id;

-- name: ListUserAreas :many
SELECT DISTINCT latitude, longitude
FROM device_areas JOIN devices ON devices.id = device_areas.device_id
WHERE devices.user_id = @user_id;
