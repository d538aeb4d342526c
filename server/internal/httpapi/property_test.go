package httpapi_test

import (
	"encoding/json"
	"fmt"
	"hash/crc32"
	"maps"
	"math"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/optional"
)

const requestsPerOperation = 60

var (
	// identifierSamples are placeholders of authorizationFixture, and an id that nothing has.
	identifierSamples = []string{
		"{group}", "{message}", "{photo}", "{viewOncePhoto}", "{device}", "{invitation}", "{invitee}",
		"00000000-0000-4000-8000-000000000000",
	}
	textSamples = []string{"flour", "rui@example.org", "ines@example.org", "+390655500123", "{code}", "123456", "👍"}
	characters  = []rune("aZ09 \t\n\x00%_\\'\"@+.éßİ中\u0301\u200d\u202e\ufeff😂\U0010ffff")
)

// requestGenerator draws values that satisfy a schema, so that they get past validation.
type requestGenerator struct{ *rand.Rand }

func pickElement[T any](generator requestGenerator, elements []T) T {
	return elements[generator.IntN(len(elements))]
}

func (g requestGenerator) generateValue(schema *openapi3.Schema) any {
	switch {
	case schema.Nullable && g.IntN(2) == 0:
		return nil
	case len(schema.AllOf) > 0:
		return g.generateValue(schema.AllOf[0].Value)
	case len(schema.Enum) > 0:
		return pickElement(g, schema.Enum)
	case schema.Type.Is(openapi3.TypeObject):
		return g.generateObject(schema)
	case schema.Type.Is(openapi3.TypeArray):
		items := make([]any, g.IntN(4))
		for index := range items {
			items[index] = g.generateValue(schema.Items.Value)
		}
		return items
	case schema.Type.Is(openapi3.TypeBoolean):
		return g.IntN(2) == 0
	case schema.Type.Is(openapi3.TypeString):
		return g.generateString(schema)
	}
	minimum, maximum := optional.GetOrDefault(schema.Min, math.MinInt32), optional.GetOrDefault(schema.Max, 1<<62)
	number := pickElement(g, []float64{minimum, maximum, min(max(minimum, 3), maximum), minimum + g.Float64()*(maximum-minimum)})
	if schema.Type.Is(openapi3.TypeInteger) {
		return int64(number)
	}
	return number
}

func (g requestGenerator) generateObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		if slices.Contains(schema.Required, name) || g.IntN(2) == 0 {
			object[name] = g.generateValue(schema.Properties[name].Value)
		}
	}
	return object
}

func (g requestGenerator) generateString(schema *openapi3.Schema) string {
	if schema.Format == "uuid" {
		return pickElement(g, identifierSamples)
	}
	if g.IntN(2) == 0 {
		return pickElement(g, textSamples)
	}
	maxLength := optional.GetOrDefault(schema.MaxLength, 4000)
	text := make([]rune, pickElement(g, []uint64{schema.MinLength, min(8, maxLength), maxLength}))
	for index := range text {
		text[index] = pickElement(g, characters)
	}
	return string(text)
}

// generatePath keeps the ids of row, which name existing objects, in three of four paths.
func (g requestGenerator) generatePath(fixture *authorizationFixture, operation *openapi3.Operation, row authorizationRow) string {
	path, _, _ := strings.Cut(row.path, "?")
	segments := strings.Split(path, "/")
	for index, segment := range segments {
		if strings.HasPrefix(segment, "{") && g.IntN(4) == 0 {
			segments[index] = pickElement(g, identifierSamples)
		}
	}
	query := url.Values{}
	for _, reference := range operation.Parameters {
		if parameter := reference.Value; parameter.In == openapi3.ParameterInQuery && (parameter.Required || g.IntN(2) == 0) {
			query.Set(parameter.Name, fixture.values.Replace(fmt.Sprint(g.generateValue(parameter.Schema.Value))))
		}
	}
	return strings.Join(segments, "/") + "?" + query.Encode()
}

// The client also validates each response against openapi.yaml.
func TestNoRequestBuiltFromTheContractCausesAServerError(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(t *testing.T, method string, operation *openapi3.Operation, row authorizationRow) {
		t.Helper()
		fixture := newAuthorizationFixture(t)
		generator := requestGenerator{rand.New(rand.NewPCG(1, uint64(crc32.ChecksumIEEE([]byte(operation.OperationID)))))}

		for range requestsPerOperation {
			caller := pickElement(generator, []*apptest.Client{fixture.owner, fixture.owner, fixture.member})
			path := generator.generatePath(fixture, operation, row)
			var body []byte
			if row.body != "" {
				var err error
				body, err = json.Marshal(generator.generateValue(operation.RequestBody.Value.Content["application/json"].Schema.Value))
				require.NoError(t, err)
			}

			response := fixture.sendRequest(caller, method, path, string(body))

			require.Less(t, response.Status, http.StatusInternalServerError, "%.300s %.300s", path, body)
		}
	})
}
