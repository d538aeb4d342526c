-- +goose Up
CREATE TABLE users (
    id              uuid PRIMARY KEY,
    display_name    text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
    contact         text NOT NULL UNIQUE,
    role            text NOT NULL CHECK (role IN ('member', 'admin')),
    status          text NOT NULL CHECK (status IN ('invited', 'active', 'deactivated')),
    email_reminders boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL
);

CREATE TABLE devices (
    id                  uuid PRIMARY KEY,
    user_id             uuid NOT NULL REFERENCES users,
    token_hash          bytea NOT NULL UNIQUE,
    platform            text NOT NULL CHECK (platform IN ('ios', 'android')),
    label               text NOT NULL,
    push_handle         text,
    created_at          timestamptz NOT NULL,
    last_seen_at        timestamptz NOT NULL,
    revoked_at          timestamptz,
    location_consent    boolean NOT NULL DEFAULT false,
    last_approx_lat     double precision,
    last_approx_lon     double precision,
    unusual_reason      text CHECK (unusual_reason IN ('distant_location', 'concurrent_sign_in')),
    unusual_distance_km integer
);
CREATE INDEX devices_user_id ON devices (user_id);

-- Names are copies, so that an entry outlives a renamed user or a deleted group.
CREATE TABLE audit_entries (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    action       text NOT NULL,
    actor_name   text,
    subject_name text,
    group_name   text,
    detail       text,
    created_at   timestamptz NOT NULL
);
