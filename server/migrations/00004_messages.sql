-- +goose Up
CREATE TABLE messages (
    id               uuid PRIMARY KEY,
    group_id         uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    sender_id        uuid NOT NULL REFERENCES users,
    client_id        uuid NOT NULL,
    sequence         bigint NOT NULL,
    revision         bigint NOT NULL,
    kind             text NOT NULL CHECK (kind IN ('text', 'photo', 'video', 'pdf')),
    text             text CHECK (char_length(text) <= 4000),
    reply_to_id      uuid,
    media_id         uuid REFERENCES media ON DELETE SET NULL,
    -- A copy of media.purged, which keeps expired media out of the gallery's index.
    media_purged     boolean NOT NULL DEFAULT false,
    view_once        boolean NOT NULL,
    created_at       timestamptz NOT NULL,
    edited_at        timestamptz,
    deleted_at       timestamptz,
    removed_by_admin boolean NOT NULL DEFAULT false,
    UNIQUE (sender_id, client_id),
    UNIQUE (group_id, sequence)
);
CREATE INDEX messages_group_revision ON messages (group_id, revision);
CREATE UNIQUE INDEX messages_media_id ON messages (media_id) WHERE media_id IS NOT NULL;
CREATE INDEX messages_gallery ON messages (group_id, (kind = 'pdf'), sequence)
    WHERE media_id IS NOT NULL AND NOT media_purged AND NOT view_once;

CREATE TABLE reactions (
    message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    emoji      text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (message_id, user_id)
);

-- One row per recipient at the time of the send; opened_at records the single open.
CREATE TABLE view_once_recipients (
    message_id      uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
    user_id         uuid NOT NULL REFERENCES users,
    opened_at       timestamptz,
    lease_id        uuid,
    lease_device_id uuid,
    lease_ends_at   timestamptz,
    PRIMARY KEY (message_id, user_id)
);

-- The limit keeps the cost independent of the length of the history.
-- +goose StatementBegin
CREATE FUNCTION count_unread_messages(target_group_id uuid, reader_id uuid, last_read_sequence bigint)
RETURNS integer LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (
        SELECT count(*) FROM (
            SELECT FROM messages
            WHERE group_id = target_group_id AND sequence > last_read_sequence
                AND sender_id <> reader_id AND deleted_at IS NULL
            ORDER BY sequence DESC
            LIMIT 1000
        ) AS unread
    );
END
$$;
-- +goose StatementEnd

CREATE VIEW message_details AS
SELECT id, group_id, sender_id, client_id, sequence, revision, kind, text, reply_to_id, media_id,
    media_purged, view_once, created_at, edited_at, deleted_at, removed_by_admin,
    (SELECT display_name FROM users WHERE users.id = messages.sender_id)::text AS sender_name,
    (
        SELECT json_agg(json_build_object('userId', user_id, 'emoji', emoji) ORDER BY reactions.created_at, user_id)
        FROM reactions WHERE reactions.message_id = messages.id
    )::json AS reactions
FROM messages;
