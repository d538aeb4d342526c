-- name: InsertInvitation :one
INSERT INTO invitations (id, user_id, code, status, created_by, created_at, expires_at)
VALUES (@id, @user_id, @code, 'pending', @created_by, @created_at, @expires_at)
RETURNING *;

-- name: GetInvitation :one
SELECT sqlc.embed(invitations), sqlc.embed(users)
FROM invitations JOIN users ON users.id = invitations.user_id
WHERE invitations.id = @id;

-- name: ListInvitations :many
SELECT sqlc.embed(invitations), sqlc.embed(users)
FROM invitations JOIN users ON users.id = invitations.user_id
ORDER BY invitations.ordinal DESC;

-- name: GetRedeemableInvitation :one
SELECT invitations.*
FROM invitations JOIN users ON users.id = invitations.user_id
WHERE code = @code AND contact = @contact AND invitations.status = 'pending' AND expires_at > @now
    AND users.status = 'invited';

-- name: UpdateInvitationStatus :exec
UPDATE invitations SET status = @status WHERE id = @id;

-- name: RevokeInvitationsForUser :exec
UPDATE invitations SET status = 'revoked' WHERE status = 'pending' AND user_id = @user_id;

-- name: RevokeInvitationsFromUser :exec
UPDATE invitations SET status = 'revoked' WHERE status = 'pending' AND created_by = @user_id::uuid;
