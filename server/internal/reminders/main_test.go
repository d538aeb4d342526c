package reminders_test

import (
	"testing"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/database/databasetest"
)

func TestMain(m *testing.M) { databasetest.Run(m) }

type object = apptest.Object
