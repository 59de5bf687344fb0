package realtime

import (
	"golang.org/x/time/rate"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/wire"
)

// Rates are per second. A host's are higher because it answers every guest's searches.
const (
	guestMessageRate, guestMessageBurst = 30, 60
	hostMessageRate, hostMessageBurst   = 500, 1500
	searchRate, searchBurst             = 4, 20
	violationRate, violationBurst       = 10, 100
)

var errRateLimited = wire.NewError(protocol.ErrorCodeRateLimited, "too many messages with this token")

// tokenOwner identifies the sessions that share a token.
type tokenOwner struct {
	role    room.Role
	guestID string
}

// rateLimits are shared by the sessions of one token on one instance, and outlast a reconnect.
type rateLimits struct {
	// messages counts connections too.
	messages *rate.Limiter
	searches *rate.Limiter
	// violations counts the messages that exceed the limit. Exceeding it closes the socket.
	violations *rate.Limiter
}

func (r *activeRoom) getRateLimits(owner tokenOwner) *rateLimits {
	if limits, exists := r.rateLimits[owner]; exists {
		return limits
	}
	limits := &rateLimits{
		messages:   rate.NewLimiter(guestMessageRate, guestMessageBurst),
		searches:   rate.NewLimiter(searchRate, searchBurst),
		violations: rate.NewLimiter(violationRate, violationBurst),
	}
	if owner.role == room.RoleHost {
		limits.messages = rate.NewLimiter(hostMessageRate, hostMessageBurst)
	}
	r.rateLimits[owner] = limits
	return limits
}
