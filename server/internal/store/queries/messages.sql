-- name: InsertMessages :one
-- The migration that creates insert_messages describes it.
SELECT sequences::bigint[], sender_names::text[], member_ids::uuid[]
FROM insert_messages(
    @group_id::uuid, @ids::uuid[], @sender_ids::uuid[], @client_ids::uuid[], @kinds::text[], @texts::text[],
    @reply_to_ids::uuid[], @view_once_flags::boolean[], @creation_times::timestamptz[]
);

-- name: GetAttachableMedia :one
SELECT media.kind, media.storage_key, (media.kind = ANY(groups.allowed_media))::boolean AS kind_allowed
FROM media
JOIN groups ON groups.id = media.group_id
WHERE media.id = @id AND media.group_id = @group_id AND media.uploader_id = @uploader_id
    AND NOT media.purged AND (media.expires_at IS NULL OR media.expires_at > @now::timestamptz)
    AND NOT EXISTS (SELECT 1 FROM messages WHERE messages.media_id = media.id);

-- name: AttachMessageMedia :exec
UPDATE messages SET media_id = @media_id WHERE id = @id;

-- name: PrepareViewOnceMessage :exec
WITH restricted AS (
    UPDATE media
    SET has_thumbnail = false, expires_at = least(media.expires_at, messages.created_at + interval '336 hours')
    FROM messages
    WHERE messages.id = @message_id AND media.id = messages.media_id
)
INSERT INTO view_once_recipients (message_id, user_id)
SELECT messages.id, users.id
FROM messages
JOIN memberships ON memberships.group_id = messages.group_id
JOIN users ON users.id = memberships.user_id
WHERE messages.id = @message_id AND users.id <> messages.sender_id AND users.status <> 'deactivated';

-- name: IncrementMessageRevision :exec
WITH incremented AS (
    UPDATE groups SET revision = groups.revision + 1 WHERE groups.id = @group_id RETURNING groups.revision
)
UPDATE messages
SET revision = incremented.revision,
    media_purged = EXISTS (SELECT 1 FROM media WHERE media.id = messages.media_id AND media.purged)
FROM incremented WHERE messages.id = @id;

-- name: UpdateMessageText :execrows
WITH edited AS (
    UPDATE messages SET text = @text, edited_at = @edited_at
    WHERE messages.id = @id AND messages.text IS DISTINCT FROM @text
    RETURNING messages.id
), unindexed AS (
    DELETE FROM search_documents USING edited WHERE search_documents.message_id = edited.id
)
SELECT edited.id FROM edited;

-- name: EraseMessage :exec
WITH unindexed AS (DELETE FROM search_documents WHERE search_documents.message_id = @id),
    without_reactions AS (DELETE FROM reactions WHERE reactions.message_id = @id),
    without_recipients AS (DELETE FROM view_once_recipients WHERE view_once_recipients.message_id = @id)
UPDATE messages
SET text = NULL, reply_to_id = NULL, media_id = NULL, view_once = false, edited_at = NULL,
    deleted_at = @deleted_at, removed_by_admin = @removed_by_admin
WHERE messages.id = @id;

-- name: DeleteMessageMedia :many
DELETE FROM media WHERE id = sqlc.narg(id) RETURNING storage_key;

-- name: UpsertReaction :execrows
INSERT INTO reactions (message_id, user_id, emoji, created_at)
VALUES (@message_id, @user_id, @emoji, @created_at)
ON CONFLICT (message_id, user_id) DO UPDATE SET emoji = excluded.emoji, created_at = excluded.created_at
WHERE reactions.emoji <> excluded.emoji;

-- name: DeleteReaction :execrows
DELETE FROM reactions WHERE message_id = @message_id AND user_id = @user_id;

-- name: GetVisibleMessage :one
SELECT messages.* FROM messages
JOIN memberships ON memberships.group_id = messages.group_id
WHERE messages.id = @id AND memberships.user_id = @user_id;

-- name: GetMessageSequence :one
SELECT sequence FROM messages WHERE id = @id AND group_id = @group_id;

-- name: GetMessage :one
SELECT * FROM message_details WHERE id = @id;

-- name: GetMessageIDByClientID :one
SELECT id, group_id FROM messages WHERE sender_id = @sender_id AND client_id = @client_id;

-- name: ListMessagesByID :many
SELECT * FROM message_details WHERE id = ANY(@ids::uuid[]) ORDER BY created_at DESC, id DESC;

-- name: ListMessagesBefore :many
-- 201 is the largest page plus one row. Without a constant limit, PostgreSQL plans every call anew.
SELECT * FROM (
    SELECT * FROM message_details WHERE group_id = @group_id AND sequence < @before_sequence
    ORDER BY sequence DESC LIMIT 201
) AS largest_page
ORDER BY sequence DESC LIMIT @row_limit::integer;

-- name: ListMessagesAfter :many
SELECT * FROM message_details WHERE group_id = @group_id AND sequence > @after_sequence
ORDER BY sequence LIMIT @row_limit::integer;

-- name: ListChangedMessages :many
SELECT * FROM message_details WHERE group_id = @group_id AND revision > @after_revision
ORDER BY revision LIMIT @row_limit::integer;

-- name: ListGalleryMessages :many
SELECT * FROM message_details AS message
WHERE message.group_id = @group_id AND (message.kind = 'pdf') = @documents::boolean
    AND message.sequence < @before_sequence
    AND message.media_id IS NOT NULL AND NOT message.media_purged AND NOT message.view_once
    AND (
        SELECT NOT media.purged AND (media.expires_at IS NULL OR media.expires_at > @now::timestamptz)
        FROM media WHERE media.id = message.media_id
    )
ORDER BY message.sequence DESC LIMIT @row_limit::integer;

-- name: ListLastMessages :many
SELECT * FROM message_details
WHERE message_details.id = ANY(ARRAY(
    SELECT (SELECT messages.id FROM messages WHERE messages.group_id = groups.id ORDER BY messages.sequence DESC LIMIT 1)
    FROM groups WHERE groups.id = ANY(@group_ids::uuid[])
));

-- name: ListMessageMedia :many
SELECT * FROM media WHERE id = ANY(@ids::uuid[]);

-- name: ListViewOnceRecipients :many
SELECT message_id, array_agg(user_id)::uuid[] AS recipient_ids,
    (array_agg(user_id) FILTER (WHERE opened_at IS NOT NULL))::uuid[] AS opener_ids
FROM view_once_recipients WHERE message_id = ANY(@message_ids::uuid[])
GROUP BY message_id;
