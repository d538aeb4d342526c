-- name: InsertMedia :one
INSERT INTO media (
    id, group_id, uploader_id, kind, storage_key, file_name, mime_type, size_bytes,
    width, height, duration_sec, page_count, has_thumbnail, created_at, expires_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
RETURNING *;

-- name: GetMediaAccess :one
-- Returns no row unless the media is sent and the user is a member of its group.
SELECT
    sqlc.embed(media),
    messages.id AS message_id,
    messages.view_once,
    memberships.can_download,
    (recipients.user_id IS NOT NULL)::boolean AS is_recipient,
    recipients.opened_at,
    recipients.lease_id,
    recipients.lease_device_id,
    recipients.lease_ends_at
FROM media
JOIN messages ON messages.media_id = media.id AND messages.deleted_at IS NULL
JOIN memberships ON memberships.group_id = media.group_id AND memberships.user_id = @user_id
LEFT JOIN view_once_recipients recipients
    ON recipients.message_id = messages.id AND recipients.user_id = @user_id
WHERE media.id = @media_id;

-- name: StartViewOnceLease :exec
UPDATE view_once_recipients
SET opened_at = @opened_at, lease_id = @lease_id, lease_device_id = @device_id, lease_ends_at = @lease_ends_at
WHERE message_id = @message_id AND user_id = @user_id;

-- name: EndViewOnceLease :exec
UPDATE view_once_recipients
SET lease_ends_at = least(lease_ends_at, @now::timestamptz)
WHERE message_id = @message_id AND user_id = @user_id AND lease_device_id = @device_id;

-- name: ListPurgeableMedia :many
-- Returns sent media that is expired, or view-once and no longer available to any recipient.
-- View-once media always has expires_at, so media without it needs no join.
SELECT media.id, media.group_id, media.storage_key, messages.id AS message_id
FROM media
JOIN messages ON messages.media_id = media.id
WHERE NOT media.purged AND media.expires_at IS NOT NULL
    AND (sqlc.narg(media_id)::uuid IS NULL OR media.id = sqlc.narg(media_id))
    AND (
        media.expires_at <= @now::timestamptz
        OR messages.view_once AND NOT EXISTS (
            SELECT FROM view_once_recipients recipients
            WHERE recipients.message_id = messages.id
                AND (recipients.opened_at IS NULL OR recipients.lease_ends_at > @now::timestamptz)
        )
    )
ORDER BY messages.created_at;

-- name: MarkMediaPurged :execrows
UPDATE media SET purged = true, has_thumbnail = false WHERE id = @id AND NOT purged;

-- name: ListUnsentMedia :many
SELECT id, group_id, storage_key
FROM media
WHERE media.created_at <= @cutoff AND NOT EXISTS (SELECT FROM messages WHERE messages.media_id = media.id);

-- name: DeleteUnsentMedia :execrows
DELETE FROM media
WHERE media.id = @id AND NOT EXISTS (SELECT FROM messages WHERE messages.media_id = media.id);

-- name: ListStoredMedia :many
SELECT storage_key, has_thumbnail FROM media WHERE NOT purged;

-- name: ListDurableMedia :many
-- Media is durable once it is sent, unless it is view-once.
SELECT media.storage_key, media.has_thumbnail, media.expires_at
FROM media
JOIN messages ON messages.media_id = media.id
WHERE NOT media.purged AND NOT messages.view_once
ORDER BY media.storage_key;
