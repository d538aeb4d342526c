-- Spreads 1,000,000 messages of 8 words over the groups of the database. The 40,000 invented words
-- have Zipf frequencies and share 20 syllables, so that most index keys are frequent.
SELECT setseed(0.5);

WITH vocabulary AS MATERIALIZED (
    SELECT jsonb_agg(concat(
        syllables[1 + rank % 20],
        syllables[1 + rank / 20 % 20],
        CASE WHEN rank >= 400 THEN syllables[1 + rank / 400 % 20] END,
        CASE WHEN rank >= 8000 THEN syllables[1 + rank / 8000] END
    ) ORDER BY rank) AS words
    FROM string_to_array('ma be ri to lu na se ki do pa ven tor mil gas 家 族 да ми fo ju', ' ') AS syllables,
        generate_series(0, 40000) AS rank
)
INSERT INTO messages (id, group_id, sender_id, client_id, sequence, revision, kind, text, view_once, created_at)
SELECT gen_random_uuid(), group_id, created_by, gen_random_uuid(), sequence, sequence, 'text',
    (
        SELECT string_agg((SELECT words FROM vocabulary) ->> word_index, ' ')
        FROM (SELECT floor(power(40000, random()))::integer FROM generate_series(sequence, sequence + 7)) AS draws (word_index)
    ),
    false, timestamptz '2017-01-01Z' + sequence * interval '20 minutes'
FROM (
    SELECT groups.id AS group_id, groups.created_by, sequence
    FROM groups, generate_series(1, 1000000 / (SELECT count(*) FROM groups)) AS sequence
    ORDER BY sequence
) AS positions;

UPDATE groups SET revision = (SELECT max(revision) FROM messages WHERE group_id = groups.id);
ANALYZE;
