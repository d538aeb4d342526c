// Package clock is the server's only source of the current time.
package clock

import "time"

// Clock returns the current time.
type Clock interface {
	Now() time.Time
}

// System reads the operating system's clock.
type System struct{}

// Now returns the current UTC time at PostgreSQL's microsecond precision.
func (System) Now() time.Time { return time.Now().UTC().Truncate(time.Microsecond) }
