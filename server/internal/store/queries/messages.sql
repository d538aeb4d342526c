-- name: InsertMessage :one
-- Runs between LockGroup and AdvanceGroupRevision. It returns no row for a non-member, and
-- sequence 0 for a repeated client_id or a sender who may not post.
WITH sender AS (
    SELECT users.display_name,
        is_posting_allowed(groups.posting_policy, users.role, memberships.can_post) AS posting_allowed,
        1 + greatest(groups.revision, (
            SELECT messages.sequence FROM messages WHERE messages.group_id = @group_id ORDER BY messages.sequence DESC LIMIT 1
        )) AS sequence
    FROM memberships
    JOIN groups ON groups.id = memberships.group_id
    JOIN users ON users.id = memberships.user_id
    WHERE memberships.group_id = @group_id AND memberships.user_id = @sender_id
), inserted AS (
    INSERT INTO messages (
        id, group_id, sender_id, client_id, sequence, revision, kind, text, reply_to_id, view_once, created_at
    )
    SELECT @id, @group_id, @sender_id, @client_id, sender.sequence, sender.sequence, @kind,
        sqlc.narg(text), sqlc.narg(reply_to_id), @view_once, @created_at
    FROM sender WHERE sender.posting_allowed
    ON CONFLICT (sender_id, client_id) DO NOTHING
    RETURNING messages.sequence
)
SELECT coalesce((SELECT inserted.sequence FROM inserted), 0)::bigint AS sequence, sender.display_name AS sender_name
FROM sender;

-- name: AdvanceGroupRevision :one
-- Returns the members, who receive the inserted messages.
UPDATE groups
SET revision = greatest(groups.revision, (
    SELECT messages.sequence FROM messages WHERE messages.group_id = @id ORDER BY messages.sequence DESC LIMIT 1
))
WHERE groups.id = @id
RETURNING ARRAY(SELECT memberships.user_id FROM memberships WHERE memberships.group_id = @id)::uuid[] AS member_ids;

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
SELECT * FROM message_details WHERE group_id = @group_id AND sequence < @before_sequence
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
