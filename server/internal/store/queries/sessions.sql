-- name: GetSessionByTokenHash :one
SELECT id, user_id, last_seen_at FROM devices WHERE token_hash = @token_hash AND revoked_at IS NULL;

-- name: UpdateDeviceLastSeen :exec
-- Run it as a transaction of its own: its commit does not wait for the disk. A database crash can
-- lose the newest lastSeenAt, which the device's next request writes again.
UPDATE devices SET last_seen_at = @last_seen_at
FROM set_config('synchronous_commit', 'off', true)
WHERE id = @id AND last_seen_at < @last_seen_at;

-- name: IsActiveAdministrator :one
SELECT EXISTS (SELECT FROM users WHERE id = @id AND role = 'admin' AND status = 'active');

-- name: InsertDevice :one
INSERT INTO devices (id, user_id, token_hash, platform, label, created_at, last_seen_at, unusual_reason)
VALUES (@id, @user_id, @token_hash, @platform, @label, @created_at, @created_at, @unusual_reason)
RETURNING *;
