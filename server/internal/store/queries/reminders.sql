-- name: ListReminderRecipients :many
-- A message that was already there at the previous reminder causes no further one.
SELECT users.id, users.contact
FROM users
LEFT JOIN email_reminders AS previous ON previous.user_id = users.id
WHERE users.email_reminders AND users.status = 'active' AND users.contact LIKE '%@%'
    AND (previous.sent_at IS NULL OR previous.sent_at <= @reminded_before::timestamptz)
    AND EXISTS (
        SELECT 1 FROM memberships
        JOIN messages ON messages.group_id = memberships.group_id
            AND messages.sequence > memberships.last_read_sequence
        WHERE memberships.user_id = users.id
            AND NOT memberships.muted_always
            AND (memberships.muted_until IS NULL OR memberships.muted_until <= @now::timestamptz)
            AND messages.sender_id <> users.id AND messages.deleted_at IS NULL
            AND messages.created_at <= @unread_since::timestamptz
            AND (previous.sent_at IS NULL OR messages.created_at >= previous.sent_at)
    );

-- name: RecordReminder :exec
INSERT INTO email_reminders (user_id, sent_at) VALUES (@user_id, @sent_at)
ON CONFLICT (user_id) DO UPDATE SET sent_at = excluded.sent_at;
