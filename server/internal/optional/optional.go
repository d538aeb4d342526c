// Package optional reads the optional fields of requests.
package optional

import "github.com/oapi-codegen/nullable"

// GetOrDefault returns *value, or defaultValue when value is nil.
func GetOrDefault[T any](value *T, defaultValue T) T {
	if value == nil {
		return defaultValue
	}
	return *value
}

// Patch returns current when field is omitted, nil when it is null, and otherwise its value.
func Patch[T any](current *T, field nullable.Nullable[T]) *T {
	switch {
	case !field.IsSpecified():
		return current
	case field.IsNull():
		return nil
	default:
		return new(field.MustGet())
	}
}
