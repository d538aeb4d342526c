package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/database"
	"porchlight/server/internal/database/databasetest"
	"porchlight/server/migrations"
)

const firstReleaseSchemaVersion = 6

// firstReleaseRows gives a user, their group and their message the same id, $1.
const firstReleaseRows = `
WITH new_user AS (
    INSERT INTO users (id, display_name, contact, role, status, created_at)
    VALUES ($1, 'Ana', 'ana@example.org', 'admin', 'active', now())
), new_group AS (
    INSERT INTO groups (id, name, posting_policy, allowed_media, revision, created_by, created_at)
    VALUES ($1, 'Family', 'all', '{}', 2, $1, now())
), new_membership AS (
    INSERT INTO memberships (group_id, user_id, can_post, can_download, last_read_sequence, joined_at)
    VALUES ($1, $1, true, true, 0, now())
), new_message AS (
    INSERT INTO messages (id, group_id, sender_id, client_id, sequence, revision, kind, text, view_once, created_at)
    VALUES ($1, $1, $1, $1, 1, 2, 'text', 'before', false, now())
)
INSERT INTO reactions (message_id, user_id, emoji, created_at) VALUES ($1, $1, '👍', now())`

// upgradeFirstRelease returns the user and the group of firstReleaseRows, on the current schema.
func upgradeFirstRelease(t *testing.T) (*apptest.Client, uuid.UUID) {
	pool, err := database.Open(t.Context(), databasetest.NewEmptyURL(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(pool), migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), firstReleaseSchemaVersion)
	require.NoError(t, err)
	require.NoError(t, provider.Close())
	id := uuid.New()
	_, err = pool.Exec(t.Context(), firstReleaseRows, id)
	require.NoError(t, err)
	require.NoError(t, database.Migrate(t.Context(), pool))
	return apptest.StartServerOnPool(t, pool).CreateDevice(&apptest.Client{UserID: id}), id
}

func TestUpgradeKeepsMessagesAndReactions(t *testing.T) {
	t.Parallel()
	member, groupID := upgradeFirstRelease(t)

	page := member.GetPage(groupID, "/messages")

	require.Equal(t, []string{"before"}, apptest.ListTexts(page.Messages))
	require.Len(t, page.Messages[0].Reactions, 1)
}

func TestSendAfterAnUpgradeContinuesTheRevision(t *testing.T) {
	t.Parallel()
	member, groupID := upgradeFirstRelease(t)

	require.EqualValues(t, 3, member.SendText(groupID, "after").Sequence)
}
