-- +goose Up
-- The searchable text of a message, without case and accents. The server folds it, so that results
-- do not depend on the database's locale. Rows are added after the send, up to
-- groups.search_revision, and removed in the transaction that edits or deletes the message.
CREATE TABLE search_documents (
    message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
    group_id   uuid NOT NULL,
    content    text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX search_documents_created_at ON search_documents (created_at, message_id);

-- Hashes of the group id and of every substring of 1 to 3 characters within a word. pg_trgm cannot
-- serve queries of 1 or 2 characters, and skips non-ASCII letters under the C locale.
CREATE FUNCTION build_search_keys(group_id uuid, content text)
RETURNS integer[] LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT hashtext(group_id::text) || ARRAY(
        SELECT hashtext(substr(word, start_index, gram_length))
        FROM (SELECT word, generate_series(1, char_length(word)) AS start_index
              FROM unnest(string_to_array(content, ' ')) AS word) AS positions,
            (VALUES (1), (2), (3)) AS lengths (gram_length)
    )
$$;
CREATE INDEX search_documents_keys ON search_documents USING gin (build_search_keys(group_id, content));
