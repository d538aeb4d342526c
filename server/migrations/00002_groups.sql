-- +goose Up
CREATE TABLE groups (
    id              uuid PRIMARY KEY,
    name            text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    posting_policy  text NOT NULL CHECK (posting_policy IN ('all', 'admins', 'selected')),
    allowed_media   text[] NOT NULL CHECK (allowed_media <@ ARRAY['photo', 'video', 'pdf']),
    retention_days  integer CHECK (retention_days BETWEEN 1 AND 365),
    revision        bigint NOT NULL DEFAULT 0,
    -- The search index holds every message change up to this revision.
    search_revision bigint NOT NULL DEFAULT 0,
    created_by      uuid NOT NULL REFERENCES users,
    created_at      timestamptz NOT NULL
);

CREATE TABLE memberships (
    group_id             uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id              uuid NOT NULL REFERENCES users,
    can_post             boolean NOT NULL,
    can_download         boolean NOT NULL,
    last_read_message_id uuid,
    last_read_sequence   bigint NOT NULL,
    wallpaper            text,
    muted_until          timestamptz,
    muted_always         boolean NOT NULL DEFAULT false,
    joined_at            timestamptz NOT NULL,
    PRIMARY KEY (group_id, user_id)
);
CREATE INDEX memberships_user_id ON memberships (user_id);

CREATE FUNCTION is_posting_allowed(posting_policy text, user_role text, can_post boolean)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE posting_policy WHEN 'all' THEN true WHEN 'admins' THEN user_role = 'admin' ELSE can_post END
$$;
