-- +goose Up
-- The searchable text of a message, without case and accents. The server folds it, so that results
-- do not depend on the database's locale. Rows are added after the send, up to
-- groups.search_revision, and removed in the transaction that edits or deletes the message.
CREATE TABLE search_documents (
    message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
    group_id   uuid NOT NULL,
    content    text NOT NULL,
    created_at timestamptz NOT NULL,
    -- Hashes of the group id and of short substrings of each word; see internal/search/keys.go.
    keys       int4[] NOT NULL
);
CREATE INDEX search_documents_created_at ON search_documents (created_at, message_id);
CREATE INDEX search_documents_keys ON search_documents USING gin (keys);
