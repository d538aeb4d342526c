package auth_test

import (
	"testing"

	"porchlight/server/internal/database/databasetest"
)

func TestMain(m *testing.M) { databasetest.Run(m) }
