// Package ratelimit limits the rate of events per key.
package ratelimit

import (
	"maps"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/clock"
)

// Limiter keeps one token bucket per key. A bucket holds one minute's allowance.
type Limiter[Key comparable] struct {
	clock           clock.Clock
	eventsPerMinute int

	mutex      sync.Mutex
	buckets    map[Key]*rate.Limiter
	lastPruned time.Time
}

// New returns a Limiter that allows eventsPerMinute for each key.
func New[Key comparable](clock clock.Clock, eventsPerMinute int) *Limiter[Key] {
	return &Limiter[Key]{clock: clock, eventsPerMinute: eventsPerMinute, buckets: map[Key]*rate.Limiter{}}
}

// Consume counts one event for key, or returns `rate_limited` without counting it.
func (l *Limiter[Key]) Consume(key Key) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.clock.Now()
	l.pruneFullBuckets(now)
	refillInterval := time.Minute / time.Duration(l.eventsPerMinute)
	bucket, exists := l.buckets[key]
	if !exists {
		bucket = rate.NewLimiter(rate.Every(refillInterval), l.eventsPerMinute)
		l.buckets[key] = bucket
	}
	if !bucket.AllowN(now, 1) {
		return apperror.NewRetryable(api.ErrorCodeRateLimited, refillInterval, "more than %d requests per minute", l.eventsPerMinute)
	}
	return nil
}

// pruneFullBuckets bounds memory. A full bucket behaves like a missing one.
func (l *Limiter[Key]) pruneFullBuckets(now time.Time) {
	if now.Sub(l.lastPruned) < time.Minute {
		return
	}
	l.lastPruned = now
	maps.DeleteFunc(l.buckets, func(_ Key, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(l.eventsPerMinute)
	})
}
