// Package api holds the OpenAPI contract and the Go types and handler interfaces generated from it.
package api

import (
	_ "embed"
	"slices"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var contractSource []byte

// LoadContract returns the parsed openapi.yaml. Callers share the result and must not modify it.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	contract, err := openapi3.NewLoader().LoadFromData(contractSource)
	if err != nil {
		return nil, err
	}
	for _, pathItem := range contract.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			allowNullInOptionalFields(operation)
		}
	}
	return contract, nil
})

// allowNullInOptionalFields makes the optional fields of operation's JSON body nullable. The
// generated types decode null as an omitted field.
func allowNullInOptionalFields(operation *openapi3.Operation) {
	if !HasJSONBody(operation) {
		return
	}
	body := operation.RequestBody.Value.Content["application/json"].Schema.Value
	for name, field := range body.Properties {
		if !slices.Contains(body.Required, name) {
			// A copy, because a required field of another schema can reference the same value.
			nullableField := *field.Value
			body.Properties[name] = nullableField.WithNullable().NewRef()
		}
	}
}

// HasJSONBody reports whether operation takes a JSON request body.
func HasJSONBody(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content["application/json"] != nil
}
