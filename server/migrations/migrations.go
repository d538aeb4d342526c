// Package migrations embeds the numbered SQL migrations in the binary.
package migrations

import "embed"

// Files holds every migration. A released migration is never edited.
//
//go:embed *.sql
var Files embed.FS
