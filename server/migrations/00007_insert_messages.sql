-- +goose Up
-- Stores the messages of one group in order; the array parameters have one element per message. An
-- empty text and a nil reply_to_id stand for NULL. A message that was not inserted gets sequence 0:
-- its client_id is a duplicate, or its sender is not among member_ids or may not post.
-- +goose StatementBegin
CREATE FUNCTION insert_messages(
    target_group_id uuid, ids uuid[], sender_ids uuid[], client_ids uuid[], kinds text[], texts text[],
    reply_to_ids uuid[], view_once_flags boolean[], creation_times timestamptz[],
    OUT sequences bigint[], OUT sender_names text[], OUT member_ids uuid[]
) LANGUAGE plpgsql AS $$
DECLARE
    locked_group record;
    sender record;
    last_revision bigint;
BEGIN
    sequences := array_fill(0::bigint, ARRAY[cardinality(ids)]);
    sender_names := array_fill(''::text, ARRAY[cardinality(ids)]);

    -- Each later statement takes a new snapshot, so it sees what committed during the wait.
    SELECT revision, posting_policy INTO locked_group FROM groups WHERE id = target_group_id FOR NO KEY UPDATE;
    last_revision := locked_group.revision;
    member_ids := ARRAY(SELECT user_id FROM memberships WHERE group_id = target_group_id);

    FOR i IN 1..cardinality(ids) LOOP
        SELECT display_name, role, can_post INTO sender
        FROM memberships JOIN users ON users.id = user_id
        WHERE group_id = target_group_id AND user_id = sender_ids[i];
        CONTINUE WHEN NOT FOUND OR NOT is_posting_allowed(locked_group.posting_policy, sender.role, sender.can_post);

        INSERT INTO messages (id, group_id, sender_id, client_id, sequence, revision, kind, text, reply_to_id, view_once, created_at)
        VALUES (
            ids[i], target_group_id, sender_ids[i], client_ids[i], last_revision + 1, last_revision + 1, kinds[i],
            nullif(texts[i], ''), nullif(reply_to_ids[i], '00000000-0000-0000-0000-000000000000'),
            view_once_flags[i], creation_times[i]
        )
        ON CONFLICT (sender_id, client_id) DO NOTHING;
        CONTINUE WHEN NOT FOUND;

        last_revision := last_revision + 1;
        sequences[i] := last_revision;
        sender_names[i] := sender.display_name;
    END LOOP;

    IF last_revision > locked_group.revision THEN
        UPDATE groups SET revision = last_revision WHERE id = target_group_id;
    END IF;
END
$$;
-- +goose StatementEnd
