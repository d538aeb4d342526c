package backup

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestToolReceivesThePasswordOnlyInItsEnvironment(t *testing.T) {
	t.Parallel()
	for _, databaseURL := range []string{
		"postgres://ana:s%40cret@db.example.org/family?sslmode=require&pool_max_conns=8",
		"postgres://ana@db.example.org/family?sslmode=require&password=s%40cret",
	} {
		command, err := buildToolCommand(t.Context(), databaseURL, "pg_dump")

		require.NoError(t, err)
		assert.Equal(t, []string{"pg_dump", "--no-password", "--dbname=postgres://ana@db.example.org/family?sslmode=require"}, command.Args)
		assert.Equal(t, "PGPASSWORD=s@cret", command.Env[len(command.Env)-1])
	}
}
