-- name: ExportSnapshot :one
SELECT pg_export_snapshot()::text;

-- name: RevokeAllAccess :exec
WITH ended_sessions AS (
    UPDATE devices SET revoked_at = @now::timestamptz, push_handle = NULL WHERE revoked_at IS NULL
), deleted_codes AS (
    DELETE FROM sign_in_states
)
UPDATE invitations SET status = 'revoked' WHERE status = 'pending' AND expires_at > @now::timestamptz;

-- name: ExpireMediaWithoutFile :exec
UPDATE media SET expires_at = least(expires_at, @now::timestamptz)
WHERE NOT purged AND storage_key NOT IN (SELECT unnest(@file_names::text[]));
