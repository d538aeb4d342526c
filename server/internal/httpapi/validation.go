package httpapi

import (
	"errors"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
)

// maxJSONBodyBytes fits 4,000 code points that are each escaped as a surrogate pair.
const maxJSONBodyBytes = 64 << 10

// validateRequest checks parameters and a JSON body against the contract. An empty JSON body reads
// as {}. A multipart body is streamed, so its handler validates and limits it.
func validateRequest(w http.ResponseWriter, r *http.Request, route *routers.Route) error {
	if hasTag(route, "socket") && !strings.EqualFold(r.Header.Get("Upgrade"), "websocket") {
		return apperror.New(api.ErrorCodeInvalidRequest, "header Upgrade must be websocket; a proxy must forward it")
	}
	if api.HasJSONBody(route.Operation) {
		if r.ContentLength == 0 {
			r.Body = io.NopCloser(strings.NewReader("{}"))
			r.Header.Set("Content-Type", "application/json")
		}
		r.Body = http.MaxBytesReader(w, r.Body, maxJSONBodyBytes)
	}
	input := &openapi3filter.RequestValidationInput{
		Request:    r,
		Route:      route,
		PathParams: map[string]string{},
		Options:    &openapi3filter.Options{SkipSettingDefaults: true},
	}
	for _, parameter := range route.Operation.Parameters {
		input.PathParams[parameter.Value.Name] = r.PathValue(parameter.Value.Name)
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
			return describeViolation(parameter.Value.Name, err)
		}
	}
	if api.HasJSONBody(route.Operation) {
		if err := openapi3filter.ValidateRequestBody(r.Context(), input, route.Operation.RequestBody.Value); err != nil {
			return describeViolation("body", err)
		}
	}
	return nil
}

// describeViolation names the field and the rule, without the dump of schema and value that
// kin-openapi appends.
func describeViolation(name string, err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeError
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field := strings.Join(append([]string{name}, schemaError.JSONPointer()...), ".")
		return apperror.New(api.ErrorCodeInvalidRequest, "%s: %s", field, schemaError.Reason)
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "%v", err)
}
