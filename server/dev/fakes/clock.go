package fakes

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// OffsetClock reports real time plus an offset. Its timers and tickers run in real time.
type OffsetClock struct {
	clockwork.Clock

	offset atomic.Int64
}

// NewOffsetClock returns a clock with an offset of zero.
func NewOffsetClock() *OffsetClock {
	return &OffsetClock{Clock: clockwork.NewRealClock()}
}

// Advance adds duration to the offset.
func (c *OffsetClock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Now implements clockwork.Clock.
func (c *OffsetClock) Now() time.Time {
	return c.Clock.Now().Add(time.Duration(c.offset.Load()))
}

// Since implements clockwork.Clock.
func (c *OffsetClock) Since(earlier time.Time) time.Duration {
	return c.Now().Sub(earlier)
}

// Until implements clockwork.Clock.
func (c *OffsetClock) Until(later time.Time) time.Duration {
	return later.Sub(c.Now())
}
