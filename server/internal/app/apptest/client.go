package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
)

// Object is a JSON request body.
type Object = map[string]any

// Client calls a Server as one device. Every response is validated against openapi.yaml.
type Client struct {
	Token    string
	UserID   uuid.UUID
	DeviceID uuid.UUID
	Contact  string

	server *Server
}

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// Duration runs from sending the request to the last byte of Body.
	Duration time.Duration

	t testing.TB
}

// Get calls GET path.
func (c *Client) Get(path string) *Response { return c.Call(http.MethodGet, path, nil) }

// Post calls POST path with body as JSON.
func (c *Client) Post(path string, body any) *Response { return c.Call(http.MethodPost, path, body) }

// Put calls PUT path with body as JSON.
func (c *Client) Put(path string, body any) *Response { return c.Call(http.MethodPut, path, body) }

// Patch calls PATCH path with body as JSON.
func (c *Client) Patch(path string, body any) *Response { return c.Call(http.MethodPatch, path, body) }

// Delete calls DELETE path.
func (c *Client) Delete(path string) *Response { return c.Call(http.MethodDelete, path, nil) }

// Call sends body as JSON, or no body when it is nil.
func (c *Client) Call(method, path string, body any) *Response {
	c.server.t.Helper()
	if body == nil {
		return c.Send(c.NewRequest(method, path, nil))
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	request := c.NewRequest(method, path, bytes.NewReader(encodedBody))
	request.Header.Set("Content-Type", "application/json")
	return c.Send(request)
}

// NewRequest returns a request with the client's token, for Send.
func (c *Client) NewRequest(method, path string, body io.Reader) *http.Request {
	c.server.t.Helper()
	request, err := http.NewRequestWithContext(c.server.t.Context(), method, c.server.URL+path, body)
	require.NoError(c.server.t, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Send performs request and validates the response.
func (c *Client) Send(request *http.Request) *Response {
	t := c.server.t
	t.Helper()
	startTime := time.Now()
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer func() { require.NoError(t, httpResponse.Body.Close()) }()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, Duration: time.Since(startTime), t: t}
	response.validateAgainstContract(request)
	return response
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %.500s", r.Body)
	return r
}

// RequireError stops the test unless the response is a refusal with this status and code.
func (r *Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	refusal := Decode[api.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, refusal.Code, refusal.Message)
	return refusal
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(expectedStatus).Body, &value))
	return value
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func (r *Response) validateAgainstContract(request *http.Request) {
	r.t.Helper()
	require.Equal(r.t, "no-store", r.Header.Get("Cache-Control"))
	if r.Status == http.StatusTooManyRequests {
		require.NotEmpty(r.t, r.Header.Get("Retry-After"))
	}
	if request.Method == http.MethodHead {
		return
	}
	contractRouter, err := loadContractRouter()
	require.NoError(r.t, err)
	route, pathParameters, err := contractRouter.FindRoute(request)
	if err != nil {
		require.Equal(r.t, http.StatusNotFound, r.Status, "status of a path outside openapi.yaml")
		return
	}
	if r.Status < http.StatusBadRequest {
		require.NotNil(r.t, route.Operation.Responses.Status(r.Status), "status %d is not in openapi.yaml", r.Status)
	}
	isFile := r.Status < http.StatusBadRequest && !strings.HasPrefix(r.Header.Get("Content-Type"), "application/json")
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: request, PathParams: pathParameters, Route: route,
		},
		Status:  r.Status,
		Header:  r.Header,
		Body:    io.NopCloser(bytes.NewReader(r.Body)),
		Options: &openapi3filter.Options{ExcludeResponseBody: isFile},
	}))
}
