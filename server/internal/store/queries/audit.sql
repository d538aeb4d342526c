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
