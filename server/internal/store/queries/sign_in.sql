-- name: LockSignInState :one
INSERT INTO sign_in_states (contact, updated_at) VALUES (@contact, @now)
ON CONFLICT (contact) DO UPDATE SET updated_at = excluded.updated_at
RETURNING *;

-- name: SaveSignInState :exec
UPDATE sign_in_states
SET request_id = @request_id, requested_at = @requested_at, deliverable = @deliverable, code_hash = @code_hash,
    unused_request_times = @unused_request_times::timestamptz[], failure_count = @failure_count,
    locked_until = @locked_until
WHERE contact = @contact;

-- name: StoreSignInCodeHash :one
UPDATE sign_in_states SET code_hash = @code_hash
WHERE request_id = @request_id::uuid AND deliverable AND requested_at > @requested_after::timestamptz
RETURNING contact;

-- The request stays, so that the contact's responses do not reveal the revocation.
-- name: RevokeSignInCode :exec
UPDATE sign_in_states SET code_hash = NULL, deliverable = false WHERE contact = @contact;

-- name: DeleteIdleSignInStates :exec
DELETE FROM sign_in_states WHERE updated_at <= @idle_since;

-- name: DeleteSignInStates :exec
DELETE FROM sign_in_states WHERE contact = ANY(@contacts::text[]);
