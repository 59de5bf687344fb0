package ratelimit

import (
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/jonboulle/clockwork"
)

// repeatedFailureRate is how often one wrong code counts. A repeat is no new guess: every guest of
// a venue can scan the same outdated poster, or reopen yesterday's page.
var repeatedFailureRate = Rate{Burst: 1, Interval: 10 * time.Minute}

// GuessLimiter limits the wrong room codes that one address may try.
//
// An exhausted address is refused valid codes too, since the response would otherwise still tell
// valid from invalid. Codes that the address has already used stay available, so one guesser
// cannot lock out a venue that shares their address.
type GuessLimiter struct {
	// failures is keyed by address, and the other fields by address and code.
	failures         *Limiter
	repeatedFailures *Limiter
	knownCodes       *lru.Cache[string, struct{}]
}

// NewGuessLimiter returns a GuessLimiter that allows wrong codes at failureRate.
func NewGuessLimiter(failureRate Rate, clock clockwork.Clock) *GuessLimiter {
	return &GuessLimiter{
		failures:         New(failureRate, clock),
		repeatedFailures: New(repeatedFailureRate, clock),
		knownCodes:       newCache[struct{}](),
	}
}

// IsAllowed reports whether address may look up code.
func (g *GuessLimiter) IsAllowed(address, code string) bool {
	return g.isKnown(address, code) || !g.failures.IsExhausted(address)
}

// RecordSuccess exempts code from the limit of address.
func (g *GuessLimiter) RecordSuccess(address, code string) {
	g.knownCodes.Add(buildCodeKey(address, code), struct{}{})
}

// RecordFailure counts a wrong code. The code of a room that address used before it ended is not
// a guess.
func (g *GuessLimiter) RecordFailure(address, code string) {
	if !g.isKnown(address, code) && g.repeatedFailures.Allow(buildCodeKey(address, code)) {
		g.failures.RecordFailure(address)
	}
}

func (g *GuessLimiter) isKnown(address, code string) bool {
	_, isKnown := g.knownCodes.Get(buildCodeKey(address, code))
	return isKnown
}

func buildCodeKey(address, code string) string {
	return address + " " + code
}
