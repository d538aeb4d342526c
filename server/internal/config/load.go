package config

import (
	"errors"
	"fmt"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Environment maps variable names to values.
type Environment map[string]string

// ParseEnvironment converts the result of os.Environ.
func ParseEnvironment(entries []string) Environment { return env.ToMap(entries) }

// integerVariableByField names the variable in a parse error, which only reports the field.
var integerVariableByField = map[string]string{
	"AuthRequestsPerMinute": "AUTH_REQUESTS_PER_MINUTE",
	"MessagesPerMinute":     "MESSAGES_PER_MINUTE",
	"Port":                  "SMTP_PORT",
}

// Load reads one of this package's configuration types from environment and validates it.
func Load[T interface{ Validate() error }](environment Environment) (T, error) {
	configuration, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	if aggregate, ok := errors.AsType[env.AggregateError](err); ok {
		err = describeVariableErrors(aggregate.Errors)
	}
	if err == nil {
		err = configuration.Validate()
	}
	if err != nil {
		return configuration, fmt.Errorf("invalid configuration: %w", err)
	}
	return configuration, nil
}

func describeVariableErrors(failures []error) error {
	descriptions := make([]string, len(failures))
	for index, failure := range failures {
		descriptions[index] = failure.Error()
		if emptyError, ok := errors.AsType[env.EmptyVarError](failure); ok {
			descriptions[index] = emptyError.Key + " is not set"
		}
		if parseError, ok := errors.AsType[env.ParseError](failure); ok {
			descriptions[index] = integerVariableByField[parseError.Name] + " must be an integer"
		}
	}
	return errors.New(strings.Join(descriptions, "; "))
}
