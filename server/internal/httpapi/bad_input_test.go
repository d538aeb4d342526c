package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// edgeValues are JSON values that a buggy or outdated app could send in any field.
var edgeValues = []string{
	`null`, `true`, `0`, `-1`, `1.5`, `2147483648`, `9223372036854775807`, `1e400`, `""`, `" "`, `"a\u0000b"`,
	`"\ud800"`, `"%_\\'"`, `"unknown"`, `"00000000-0000-0000-0000-000000000000"`, `"` + strings.Repeat("😂", 4001) + `"`,
	`[]`, `[null]`, `["unknown"]`, `["00000000-0000-0000-0000-000000000000"]`, `{}`,
	`{"platform":"ios","label":"\u0000"}`,
}

// listRequestVariants returns row with one field, query parameter or the whole body replaced, for
// each of edgeValues.
func listRequestVariants(t *testing.T, operation *openapi3.Operation, row authorizationRow) []authorizationRow {
	t.Helper()
	var variants []authorizationRow
	path, rawQuery, _ := strings.Cut(row.path, "?")
	for _, value := range append(edgeValues, "\x00", "\xff", "") {
		for _, parameter := range operation.Parameters {
			if parameter.Value.In == openapi3.ParameterInQuery {
				query, err := url.ParseQuery(rawQuery)
				require.NoError(t, err)
				query.Set(parameter.Value.Name, strings.Trim(value, `"`))
				variants = append(variants, authorizationRow{path: path + "?" + query.Encode()})
			}
		}
		if operation.RequestBody != nil {
			variants = append(variants, authorizationRow{path: row.path, body: value})
		}
		if row.body != "" {
			for field := range operation.RequestBody.Value.Content["application/json"].Schema.Value.Properties {
				// Of two members with one name, the later one counts.
				body := fmt.Sprintf(`%s,%q:%s}`, strings.TrimSuffix(row.body, "}"), field, value)
				variants = append(variants, authorizationRow{path: row.path, body: body})
			}
		}
	}
	return variants
}

func TestNoEdgeValueCausesAServerError(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(t *testing.T, method string, operation *openapi3.Operation, row authorizationRow) {
		t.Helper()
		fixture := newAuthorizationFixture(t)
		caller := fixture.member
		if strings.HasPrefix(row.path, "/admin/") {
			caller = fixture.owner
		}

		for _, variant := range append(listRequestVariants(t, operation, row), row) {
			response := fixture.sendRequest(caller, method, variant.path, variant.body)

			assert.Less(t, response.Status, http.StatusInternalServerError, "%.200s %.200s", variant.path, variant.body)
		}
	})
}
