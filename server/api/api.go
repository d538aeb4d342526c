// Package api holds the OpenAPI contract and the Go types and handler interfaces generated from it.
package api

//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
