-- name: InsertUser :exec
INSERT INTO users (id, display_name, contact, role, status, created_at)
VALUES (@id, @display_name, @contact, @role, @status, @created_at);
