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
