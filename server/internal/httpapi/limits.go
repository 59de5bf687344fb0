package httpapi

import (
	"context"
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"auxpopuli/server/internal/ratelimit"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/wire"
)

const (
	clientAddressKey = "clientAddress"
	// One IPv6 subscriber controls every address of a prefix of this length.
	ipv6PrefixBits = 64
)

var (
	// A host uploads a cover for each search result that 150 guests see.
	hostRequestRate    = ratelimit.Rate{Burst: 1000, Interval: 10 * time.Millisecond}
	failedSignInRate   = ratelimit.Rate{Burst: 30, Interval: 10 * time.Second}
	resetRequestRate   = ratelimit.Rate{Burst: 20, Interval: time.Minute}
	failedRoomCodeRate = ratelimit.Rate{Burst: 60, Interval: 2 * time.Second}
)

// A whole venue can share one address, so nothing that a guest does successfully is limited by it.
type limits struct {
	// hostRequests is keyed by account. The others are keyed by client address.
	hostRequests  *ratelimit.Limiter
	registrations *ratelimit.Limiter
	resetRequests *ratelimit.Limiter
	failedSignIns *ratelimit.Limiter
	roomCodes     *ratelimit.GuessLimiter
}

func newLimits(registrationsPerHour int, clock clockwork.Clock) limits {
	registrationRate := ratelimit.Rate{Burst: registrationsPerHour, Interval: time.Hour / time.Duration(registrationsPerHour)}
	return limits{
		hostRequests:  ratelimit.New(hostRequestRate, clock),
		registrations: ratelimit.New(registrationRate, clock),
		resetRequests: ratelimit.New(resetRequestRate, clock),
		failedSignIns: ratelimit.New(failedSignInRate, clock),
		roomCodes:     ratelimit.NewGuessLimiter(failedRoomCodeRate, clock),
	}
}

// limitRoomLookup runs an operation whose response reveals whether a room has typedCode.
func (l limits) limitRoomLookup(ctx context.Context, typedCode string, operation func() error) error {
	address := getClientAddress(ctx)
	if !l.isRoomLookupAllowed(address, typedCode) {
		return errRateLimited
	}
	err := operation()
	l.recordRoomLookup(address, typedCode, err)
	return err
}

func (l limits) isRoomLookupAllowed(address, typedCode string) bool {
	return l.roomCodes.IsAllowed(address, normalizeRoomCode(typedCode))
}

func (l limits) recordRoomLookup(address, typedCode string, err error) {
	if err == nil {
		l.roomCodes.RecordSuccess(address, normalizeRoomCode(typedCode))
	}
	if wire.IsRoomNotFound(err) {
		l.roomCodes.RecordFailure(address, normalizeRoomCode(typedCode))
	}
}

// normalizeRoomCode returns "" for a malformed code, which no room has.
func normalizeRoomCode(typedCode string) string {
	code, _ := room.ParseCode(typedCode)
	return code
}

func resolveClientAddress(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return c.ClientIP()
	}
	return netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
}

func getClientAddress(ctx context.Context) string {
	return ctx.Value(clientAddressKey).(string)
}
