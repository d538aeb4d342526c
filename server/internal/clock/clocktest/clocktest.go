// Package clocktest provides a clock for tests and the dev server.
package clocktest

import (
	"sync/atomic"
	"time"

	"porchlight/server/internal/clock"
)

// Adjustable is a clock that can be moved.
type Adjustable struct {
	readBase func() time.Time
	offset   atomic.Int64
}

// NewFixed returns a clock that stays at start until it is advanced.
func NewFixed(start time.Time) *Adjustable {
	return &Adjustable{readBase: func() time.Time { return start }}
}

// NewRunning returns a clock that follows the system clock, plus all advances.
func NewRunning() *Adjustable { return &Adjustable{readBase: clock.System{}.Now} }

// Now returns the base time plus all advances.
func (c *Adjustable) Now() time.Time { return c.readBase().Add(time.Duration(c.offset.Load())) }

// Advance moves the clock by duration.
func (c *Adjustable) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }
