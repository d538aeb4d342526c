-- name: LockGroup :one
-- Every write to a group starts with this statement. Read members in a later statement: this one
-- keeps the snapshot from before its wait.
SELECT * FROM groups WHERE id = @id FOR NO KEY UPDATE;

-- name: GetGroupAccess :one
SELECT sqlc.embed(groups), sqlc.embed(memberships), users.role, users.display_name,
    is_posting_allowed(groups.posting_policy, users.role, memberships.can_post) AS posting_allowed
FROM memberships
JOIN groups ON groups.id = memberships.group_id
JOIN users ON users.id = memberships.user_id
WHERE memberships.group_id = @group_id AND memberships.user_id = @user_id;

-- name: ListUserGroups :many
SELECT sqlc.embed(groups), sqlc.embed(memberships),
    is_posting_allowed(groups.posting_policy, users.role, memberships.can_post) AS posting_allowed,
    (SELECT count(*) FROM memberships AS others WHERE others.group_id = groups.id)::integer AS member_count,
    count_unread_messages(groups.id, memberships.user_id, memberships.last_read_sequence) AS unread_count
FROM memberships
JOIN groups ON groups.id = memberships.group_id
JOIN users ON users.id = memberships.user_id
WHERE memberships.user_id = @user_id AND groups.id = coalesce(sqlc.narg(group_id), groups.id);

-- name: ListAllGroups :many
SELECT * FROM groups ORDER BY id;

-- name: InsertGroup :one
INSERT INTO groups (id, name, posting_policy, allowed_media, retention_days, created_by, created_at)
VALUES (@id, @name, @posting_policy, @allowed_media, @retention_days, @created_by, @created_at)
RETURNING *;

-- name: UpdateGroup :exec
UPDATE groups
SET name = @name, posting_policy = @posting_policy, allowed_media = @allowed_media,
    retention_days = @retention_days
WHERE id = @id;

-- name: ListGroupStorageKeys :many
SELECT storage_key FROM media WHERE group_id = @group_id;

-- name: DeleteGroup :exec
-- Memberships, media and messages cascade. The rows that refer to a message do not.
WITH unindexed AS (
    DELETE FROM search_documents USING messages WHERE messages.id = search_documents.message_id AND messages.group_id = @id
), without_reactions AS (
    DELETE FROM reactions USING messages WHERE messages.id = reactions.message_id AND messages.group_id = @id
), without_recipients AS (
    DELETE FROM view_once_recipients USING messages
    WHERE messages.id = view_once_recipients.message_id AND messages.group_id = @id
)
DELETE FROM groups WHERE groups.id = @id;

-- name: ListMemberIDs :many
SELECT user_id FROM memberships WHERE group_id = @group_id;

-- name: ListGroupMembers :many
SELECT sqlc.embed(memberships), users.display_name, users.role, users.status
FROM memberships
JOIN users ON users.id = memberships.user_id
WHERE memberships.group_id = ANY(@group_ids::uuid[])
ORDER BY users.id;

-- name: InsertMembership :execrows
-- The read marker starts at the group's revision, so the history is not unread.
INSERT INTO memberships (
    group_id, user_id, can_post, can_download, last_read_sequence, joined_at, last_read_message_id
)
SELECT @group_id, users.id, @can_post, @can_download, @last_read_sequence, @joined_at,
    (SELECT messages.id FROM messages WHERE messages.group_id = @group_id ORDER BY messages.sequence DESC LIMIT 1)
FROM users WHERE users.id = @user_id
ON CONFLICT DO NOTHING;

-- name: UpdateMemberPermissions :exec
UPDATE memberships SET can_post = @can_post, can_download = @can_download
WHERE group_id = @group_id AND user_id = @user_id;

-- name: LockMembership :one
SELECT * FROM memberships WHERE group_id = @group_id AND user_id = @user_id FOR NO KEY UPDATE;

-- name: UpdateMembership :one
UPDATE memberships
SET last_read_message_id = @last_read_message_id, last_read_sequence = @last_read_sequence,
    wallpaper = @wallpaper, muted_until = @muted_until, muted_always = @muted_always
WHERE group_id = @group_id AND user_id = @user_id
RETURNING count_unread_messages(group_id, user_id, last_read_sequence) AS unread_count;

-- name: DeleteMembership :execrows
DELETE FROM memberships WHERE group_id = @group_id AND user_id = @user_id;

-- name: ListAdminChangeRecipients :many
SELECT id FROM users WHERE role = 'admin' AND status = 'active';

-- name: GetGroupMember :one
SELECT sqlc.embed(memberships), users.display_name, users.role, users.status
FROM memberships
JOIN users ON users.id = memberships.user_id
WHERE memberships.group_id = @group_id AND memberships.user_id = @user_id;
