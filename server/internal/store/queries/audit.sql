-- name: InsertAuditEntry :exec
INSERT INTO audit_entries (action, actor_name, subject_name, group_name, detail, created_at)
VALUES (
    @action,
    (SELECT display_name FROM users WHERE users.id = sqlc.narg(actor_id)),
    (SELECT display_name FROM users WHERE users.id = sqlc.narg(subject_id)),
    nullif(@group_name::text, ''),
    nullif(@detail::text, ''),
    @created_at
);

-- name: ListAuditEntries :many
SELECT * FROM audit_entries
WHERE sqlc.narg(before_id)::bigint IS NULL OR id < sqlc.narg(before_id)
ORDER BY id DESC
LIMIT @row_limit::bigint;
