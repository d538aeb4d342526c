// Package store holds the SQL in queries/ and the Go code that sqlc generates from it.
package store

//go:generate go tool -modfile=../../tools/go.mod sqlc generate
