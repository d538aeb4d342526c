// Package databasetest gives each test a real PostgreSQL database, and drops all that it creates.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/database"
)

const defaultServerURL = "postgres://postgres:postgres@127.0.0.1:5432/postgres"

// emptyTemplate selects the C locale, which knows no letter beyond ASCII, so that no test passes
// only because of the cluster's locale.
const emptyTemplate = "template0 ENCODING 'UTF8' LOCALE 'C'"

// templateName is set by Run. The template is migrated once per test binary.
var templateName string

var createTemplate = sync.OnceValue(func() error {
	ctx := context.Background()
	if err := executeOnServer("CREATE DATABASE " + templateName + " TEMPLATE " + emptyTemplate); err != nil {
		return err
	}
	templateURL, err := buildURL(templateName)
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, templateURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	return database.Migrate(ctx, pool)
})

// reusable holds the emptied databases of finished tests. Reuse saves a DROP DATABASE per test,
// each of which waits for a checkpoint.
var reusable struct {
	sync.Mutex

	names []string
}

// Run runs a package's tests and drops their remaining databases. Call it from TestMain.
func Run(m *testing.M) {
	templateName = generateName()
	m.Run()
	var drops sync.WaitGroup
	for _, name := range append(reusable.names, templateName) {
		drops.Go(func() {
			if err := dropDatabase(name); err != nil {
				log.Printf("drop database %s: %v", name, err)
			}
		})
	}
	drops.Wait()
}

// NewPool returns a pool on a migrated database without rows, which no other running test uses. A
// test that changes the schema or settings, or writes very many rows, uses NewDisposablePool instead.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	if _, isBenchmark := t.(*testing.B); isBenchmark {
		return NewDisposablePool(t)
	}
	name := takeReusableName()
	if name == "" {
		name = createDatabase(t, requireTemplate(t))
	}
	t.Cleanup(func() {
		if err := deleteRows(name); err != nil {
			require.NoError(t, errors.Join(err, dropDatabase(name)))
		}
		reusable.Lock()
		defer reusable.Unlock()
		reusable.names = append(reusable.names, name)
	})
	return openPool(t, requireURL(t, name))
}

// NewDisposablePool returns a pool on a new, migrated database that is dropped after the test.
func NewDisposablePool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	return openPool(t, NewURL(t))
}

// RefuseConnections simulates an outage of the database of a disposable pool.
func RefuseConnections(t testing.TB, pool *pgxpool.Pool) {
	t.Helper()
	require.NoError(t, executeOnServer("ALTER DATABASE "+pool.Config().ConnConfig.Database+" ALLOW_CONNECTIONS false"))
	pool.Reset()
}

// NewURL returns the URL of a new, migrated database.
func NewURL(t testing.TB) string {
	t.Helper()
	return createDisposableDatabase(t, requireTemplate(t))
}

// NewEmptyURL returns the URL of a new database without tables.
func NewEmptyURL(t testing.TB) string {
	t.Helper()
	return createDisposableDatabase(t, emptyTemplate)
}

// NewLatin1URL returns the URL of a new database without tables whose encoding is LATIN1.
func NewLatin1URL(t testing.TB) string {
	t.Helper()
	return createDisposableDatabase(t, "template0 ENCODING 'LATIN1' LOCALE 'C'")
}

func takeReusableName() string {
	reusable.Lock()
	defer reusable.Unlock()
	if len(reusable.names) == 0 {
		return ""
	}
	name := reusable.names[0]
	reusable.names = reusable.names[1:]
	return name
}

func openPool(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

func requireTemplate(t testing.TB) string {
	t.Helper()
	require.NotEmpty(t, templateName, "TestMain must call databasetest.Run")
	require.NoError(t, createTemplate(), "the tests need PostgreSQL at DATABASE_URL")
	return templateName
}

func requireURL(t testing.TB, name string) string {
	t.Helper()
	databaseURL, err := buildURL(name)
	require.NoError(t, err)
	return databaseURL
}

func createDatabase(t testing.TB, template string) string {
	t.Helper()
	name := generateName()
	require.NoError(t, executeOnServer("CREATE DATABASE "+name+" TEMPLATE "+template))
	return name
}

func createDisposableDatabase(t testing.TB, template string) string {
	t.Helper()
	name := createDatabase(t, template)
	t.Cleanup(func() { require.NoError(t, dropDatabase(name)) })
	return requireURL(t, name)
}

// deleteRows empties all tables in one statement, so that foreign keys are checked only at its end.
func deleteRows(name string) error {
	return executeInDatabase(name, `DO $$ BEGIN EXECUTE (
		SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM public.%1$I)', tablename), ', ') || ' SELECT'
		FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('goose_db_version', 'river_migration')
	); END $$`)
}

// dropDatabase avoids WITH (FORCE), which fails for an ordinary role while autovacuum is at work.
func dropDatabase(name string) error {
	return errors.Join(
		executeOnServer("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE usename = user AND datname = '"+name+"'"),
		executeOnServer("DROP DATABASE IF EXISTS "+name))
}

func generateName() string { return "porchlight_test_" + strings.ToLower(rand.Text()) }

// buildURL returns DATABASE_URL with its database replaced by name.
func buildURL(name string) (string, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	serverURL.Path = "/" + name
	return serverURL.String(), nil
}

func executeOnServer(statement string) error { return executeInDatabase("postgres", statement) }

func executeInDatabase(name, statement string) error {
	ctx := context.Background()
	databaseURL, err := buildURL(name)
	if err != nil {
		return err
	}
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(ctx) }()
	_, err = connection.Exec(ctx, statement)
	return err
}
