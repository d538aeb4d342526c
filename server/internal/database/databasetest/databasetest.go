// Package databasetest gives each test a real PostgreSQL database, and drops it afterwards.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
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

// templateName is set by Run. The template is migrated once per test binary.
var templateName string

var createTemplate = sync.OnceValue(func() error {
	ctx := context.Background()
	if err := executeOnServer("CREATE DATABASE " + templateName); err != nil {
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

// Run runs a package's tests and drops their template database. Call it from TestMain.
func Run(m *testing.M) {
	templateName = generateName()
	m.Run()
	if err := dropDatabase(templateName); err != nil {
		log.Printf("drop template database: %v", err)
	}
}

// NewPool returns a pool on a new, migrated database.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(t.Context(), NewURL(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// NewURL returns the URL of a new, migrated database.
func NewURL(t testing.TB) string {
	t.Helper()
	require.NotEmpty(t, templateName, "TestMain must call databasetest.Run")
	require.NoError(t, createTemplate(), "the tests need PostgreSQL at DATABASE_URL")
	return createDatabase(t, templateName)
}

// NewEmptyURL returns the URL of a new database without tables.
func NewEmptyURL(t testing.TB) string {
	t.Helper()
	return createDatabase(t, "template0")
}

func createDatabase(t testing.TB, template string) string {
	t.Helper()
	name := generateName()
	require.NoError(t, executeOnServer("CREATE DATABASE "+name+" TEMPLATE "+template))
	t.Cleanup(func() { require.NoError(t, dropDatabase(name)) })
	databaseURL, err := buildURL(name)
	require.NoError(t, err)
	return databaseURL
}

func dropDatabase(name string) error {
	return executeOnServer("DROP DATABASE IF EXISTS " + name + " WITH (FORCE)")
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

func executeOnServer(statement string) error {
	ctx := context.Background()
	maintenanceURL, err := buildURL("postgres")
	if err != nil {
		return err
	}
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(ctx) }()
	_, err = connection.Exec(ctx, statement)
	return err
}
