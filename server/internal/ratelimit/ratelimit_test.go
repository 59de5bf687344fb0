package ratelimit_test

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/ratelimit"
)

var twoPerMinute = ratelimit.Rate{Burst: 2, Interval: 30 * time.Second}

func TestAllowRefillsOneTokenPerInterval(t *testing.T) {
	clock := clockwork.NewFakeClock()
	limiter := ratelimit.New(twoPerMinute, clock)

	actual := []bool{limiter.Allow("a"), limiter.Allow("a"), limiter.Allow("a")}
	clock.Advance(twoPerMinute.Interval)
	actual = append(actual, limiter.Allow("a"), limiter.Allow("a"))

	require.Equal(t, []bool{true, true, false, true, false}, actual)
}

func TestRecordFailureAffectsOnlyItsKey(t *testing.T) {
	limiter := ratelimit.New(twoPerMinute, clockwork.NewFakeClock())

	limiter.RecordFailure("a")
	limiter.RecordFailure("a")

	require.True(t, limiter.IsExhausted("a"))
	require.False(t, limiter.IsExhausted("b"))
}

func TestRecordFailureBeyondBurstDelaysTheRefill(t *testing.T) {
	clock := clockwork.NewFakeClock()
	limiter := ratelimit.New(twoPerMinute, clock)
	for range twoPerMinute.Burst + 1 {
		limiter.RecordFailure("a")
	}

	clock.Advance(twoPerMinute.Interval)
	require.True(t, limiter.IsExhausted("a"))
	clock.Advance(twoPerMinute.Interval)
	require.False(t, limiter.IsExhausted("a"))
}

func TestGuessLimiterAllowsExhaustedAddressOnlyItsOwnCodes(t *testing.T) {
	limiter := ratelimit.NewGuessLimiter(twoPerMinute, clockwork.NewFakeClock())
	limiter.RecordSuccess("venue", "AAAAAA")
	limiter.RecordSuccess("elsewhere", "BBBBBB")

	limiter.RecordFailure("venue", "XXXXXX")
	limiter.RecordFailure("venue", "YYYYYY")

	require.True(t, limiter.IsAllowed("venue", "AAAAAA"))
	require.False(t, limiter.IsAllowed("venue", "BBBBBB"))
}

func TestGuessLimiterDoesNotCountTheCodeOfAnEndedRoom(t *testing.T) {
	limiter := ratelimit.NewGuessLimiter(twoPerMinute, clockwork.NewFakeClock())
	limiter.RecordSuccess("venue", "AAAAAA")

	for range 150 {
		limiter.RecordFailure("venue", "AAAAAA")
	}

	require.True(t, limiter.IsAllowed("venue", "BBBBBB"))
}

func TestGuessLimiterCountsRepeatedCodeAgainAfterTenMinutes(t *testing.T) {
	clock := clockwork.NewFakeClock()
	limiter := ratelimit.NewGuessLimiter(ratelimit.Rate{Burst: 2, Interval: time.Hour}, clock)
	limiter.RecordFailure("venue", "XXXXXX")
	clock.Advance(10*time.Minute + time.Second)

	limiter.RecordFailure("venue", "XXXXXX")

	require.False(t, limiter.IsAllowed("venue", "AAAAAA"))
}
