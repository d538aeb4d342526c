-- +goose Up
-- The last e-mail reminder of each user.
CREATE TABLE email_reminders (
    user_id uuid PRIMARY KEY REFERENCES users,
    sent_at timestamptz NOT NULL
);
