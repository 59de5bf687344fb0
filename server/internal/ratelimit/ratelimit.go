// Package ratelimit provides token buckets by key, held in the memory of one instance.
package ratelimit

import (
	"fmt"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/jonboulle/clockwork"
	"golang.org/x/time/rate"
)

const maxKeyCount = 100_000

// Rate allows Burst events at once and one more after each Interval.
type Rate struct {
	Burst    int
	Interval time.Duration
}

// Limiter applies one Rate to each key. It evicts the least recently used keys.
type Limiter struct {
	rate    Rate
	clock   clockwork.Clock
	buckets *lru.Cache[string, *rate.Limiter]
}

// New returns a Limiter in which every key starts with a full bucket.
func New(limit Rate, clock clockwork.Clock) *Limiter {
	return &Limiter{rate: limit, clock: clock, buckets: newCache[*rate.Limiter]()}
}

// Allow takes a token for key and reports whether one was available.
func (l *Limiter) Allow(key string) bool {
	return l.getBucket(key).AllowN(l.clock.Now(), 1)
}

// IsExhausted reports whether key has no token left. It takes none.
func (l *Limiter) IsExhausted(key string) bool {
	bucket, ok := l.buckets.Get(key)
	return ok && bucket.TokensAt(l.clock.Now()) < 1
}

// RecordFailure takes a token even from an empty bucket, so that concurrent attempts that all
// passed IsExhausted delay the next attempt accordingly.
func (l *Limiter) RecordFailure(key string) {
	l.getBucket(key).ReserveN(l.clock.Now(), 1)
}

// Reset refills the bucket of key.
func (l *Limiter) Reset(key string) {
	l.buckets.Remove(key)
}

func (l *Limiter) getBucket(key string) *rate.Limiter {
	if bucket, ok := l.buckets.Get(key); ok {
		return bucket
	}
	bucket := rate.NewLimiter(rate.Every(l.rate.Interval), l.rate.Burst)
	if existing, ok, _ := l.buckets.PeekOrAdd(key, bucket); ok {
		return existing
	}
	return bucket
}

func newCache[Value any]() *lru.Cache[string, Value] {
	cache, err := lru.New[string, Value](maxKeyCount)
	if err != nil {
		panic(fmt.Sprintf("create cache: size=%d: %v", maxKeyCount, err))
	}
	return cache
}
