-- name: InsertUser :one
INSERT INTO users (id, display_name, contact, role, status, created_at)
VALUES (@id, @display_name, @contact, @role, @status, @created_at)
RETURNING *;

-- name: AcquireTransactionLock :exec
SELECT pg_advisory_xact_lock(@key::bigint);

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: GetUserByContact :one
SELECT * FROM users WHERE contact = @contact;

-- name: ListUsers :many
SELECT * FROM users ORDER BY id;

-- name: UpdateUser :one
UPDATE users
SET display_name    = coalesce(sqlc.narg(display_name), display_name),
    email_reminders = coalesce(sqlc.narg(email_reminders), email_reminders),
    role            = coalesce(sqlc.narg(role), role),
    status          = coalesce(sqlc.narg(status), status)
WHERE id = @id
RETURNING *;

-- name: HasActiveAdministrator :one
SELECT EXISTS (SELECT FROM users WHERE role = 'admin' AND status = 'active');

-- name: HasUserSignedIn :one
SELECT EXISTS (SELECT FROM devices WHERE user_id = @user_id);

-- name: UpdateUserContact :one
UPDATE users SET contact = @contact, email_reminders = email_reminders AND @is_email::boolean
WHERE id = @id
RETURNING *;
