package ratelimit

import (
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/jonboulle/clockwork"
)

// GuessLimiter limits the wrong room codes that one address may try.
//
// An exhausted address is refused valid codes too, since the response would otherwise still tell
// valid from invalid. Codes that the address has already used stay available, so one guesser
// cannot lock out a venue that shares their address.
type GuessLimiter struct {
	failures   *Limiter
	knownCodes *lru.Cache[string, struct{}]
}

// NewGuessLimiter returns a GuessLimiter that allows wrong codes at failureRate.
func NewGuessLimiter(failureRate Rate, clock clockwork.Clock) *GuessLimiter {
	return &GuessLimiter{failures: New(failureRate, clock), knownCodes: newCache[struct{}]()}
}

// IsAllowed reports whether address may look up code.
func (g *GuessLimiter) IsAllowed(address, code string) bool {
	return g.isKnown(address, code) || !g.failures.IsExhausted(address)
}

// RecordSuccess exempts code from the limit of address.
func (g *GuessLimiter) RecordSuccess(address, code string) {
	g.knownCodes.Add(address+" "+code, struct{}{})
}

// RecordFailure counts a wrong code. The code of a room that address used before it ended is not
// a guess.
func (g *GuessLimiter) RecordFailure(address, code string) {
	if !g.isKnown(address, code) {
		g.failures.RecordFailure(address)
	}
}

func (g *GuessLimiter) isKnown(address, code string) bool {
	_, ok := g.knownCodes.Get(address + " " + code)
	return ok
}
