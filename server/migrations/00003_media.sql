-- +goose Up
CREATE TABLE media (
    id            uuid PRIMARY KEY,
    group_id      uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    uploader_id   uuid NOT NULL REFERENCES users,
    kind          text NOT NULL CHECK (kind IN ('photo', 'video', 'pdf')),
    storage_key   text NOT NULL UNIQUE,
    file_name     text NOT NULL,
    mime_type     text NOT NULL,
    size_bytes    bigint NOT NULL,
    width         integer,
    height        integer,
    duration_sec  double precision,
    page_count    integer,
    has_thumbnail boolean NOT NULL,
    purged        boolean NOT NULL DEFAULT false,
    created_at    timestamptz NOT NULL,
    expires_at    timestamptz
);
CREATE INDEX media_group_id ON media (group_id);
