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
    -- Outlives a withdrawal of consent, because distance is evaluated only once per device.
    distance_evaluated  boolean NOT NULL DEFAULT false,
    unusual_reason      text CHECK (unusual_reason IN ('distant_location', 'concurrent_sign_in')),
    unusual_distance_km integer
);
CREATE INDEX devices_user_id ON devices (user_id);

CREATE TABLE device_areas (
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    latitude  double precision NOT NULL,
    longitude double precision NOT NULL,
    PRIMARY KEY (device_id, latitude, longitude)
);

-- A pending invitation counts as expired from expires_at.
CREATE TABLE invitations (
    id         uuid PRIMARY KEY,
    ordinal    bigint GENERATED ALWAYS AS IDENTITY,
    user_id    uuid NOT NULL REFERENCES users,
    code       text NOT NULL UNIQUE,
    status     text NOT NULL CHECK (status IN ('pending', 'redeemed', 'revoked')),
    created_by uuid REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX invitations_pending_user_id ON invitations (user_id) WHERE status = 'pending';

-- One row per contact, known or not, so that both get the same responses.
CREATE TABLE sign_in_states (
    contact              text PRIMARY KEY,
    -- The latest request, until its code is used or revoked.
    request_id           uuid UNIQUE,
    requested_at         timestamptz,
    deliverable          boolean NOT NULL DEFAULT false,
    code_hash            bytea,
    unused_request_times timestamptz[] NOT NULL DEFAULT '{}',
    failure_count        integer NOT NULL DEFAULT 0,
    locked_until         timestamptz,
    updated_at           timestamptz NOT NULL
);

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
