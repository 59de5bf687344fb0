package realtime_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/sockettest"
)

func TestOversizedMessageIsRefusedAfterDecompression(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")

	maya.Send("search", payload{"term": strings.Repeat("a", 8<<20)})

	assert.Equal(t, protocol.ErrorCodeTooLarge, getAckCode(maya.WaitForAck("")))
	maya.MustExecute("vote", buildVote(p.enqueuePick("a")))
}

func TestMessageLimitIsHigherForTheHost(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")
	largePayload := payload{"padding": strings.Repeat("a", 17<<10)}

	maya.Send("pause", largePayload)

	assert.Equal(t, protocol.ErrorCodeTooLarge, getAckCode(maya.WaitForAck("")))
	assert.Nil(t, p.host.Execute("pause", largePayload).Error)
}

func TestMalformedMessageLeavesTheSocketOpen(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	require.NoError(t, p.host.SendRaw([]byte("{not json")))

	assert.Equal(t, protocol.ErrorCodeInvalidRequest, getAckCode(p.host.WaitForAck("")))
	p.host.MustExecute("pause", payload{})
}

// exhaustRateLimit relies on the fake clock, which refills nothing until it is advanced.
func exhaustRateLimit(t *testing.T, sender guest, vote payload) {
	for range 100 {
		if getAckCode(sender.Execute("vote", vote)) == protocol.ErrorCodeRateLimited {
			return
		}
	}
	require.Fail(t, "100 votes did not reach the rate limit")
}

func TestRateLimitAppliesToTheTokenAndNotToOtherGuests(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya, noor, vote := p.connectGuest("Maya"), p.connectGuest("Noor"), buildVote(p.enqueuePick("a"))
	secondTab := p.connectToken(maya.token)

	exhaustRateLimit(t, maya, vote)

	assert.Equal(t, protocol.ErrorCodeRateLimited, getAckCode(secondTab.Execute("vote", vote)))
	assert.Equal(t, protocol.CloseCodeRateLimited, p.getRefusalCode(maya.token))
	assert.Nil(t, noor.Execute("vote", vote).Error)
}

func TestRateLimitRecoversWithTime(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya, vote := p.connectGuest("Maya"), buildVote(p.enqueuePick("a"))
	exhaustRateLimit(t, maya, vote)

	p.advanceClock(time.Second)

	assert.Nil(t, maya.Execute("vote", vote).Error)
}

func TestPersistentRateViolationClosesTheSocket(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya, vote := p.connectGuest("Maya"), buildVote(p.enqueuePick("a"))
	exhaustRateLimit(t, maya, vote)

	for range 100 {
		maya.Execute("vote", vote)
	}

	assert.Equal(t, protocol.CloseCodeRateLimited, maya.WaitForClose())
}

func TestSeventeenthTabReplacesTheOldest(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")

	for range 16 {
		p.connectToken(maya.token)
	}

	assert.Equal(t, protocol.CloseCodeReplaced, maya.WaitForClose())
	p.waitForMetric("auxpopuli_connections", 16+1)
}

func TestRateLimitedAddressLearnsNothingAboutACode(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	p.isRateLimited.Store(true)

	unknownRoom := sockettest.Dial(t, sockettest.BuildURL(p.url, "AAAAAA", "guest_unknown", ""))

	assert.Equal(t, protocol.CloseCodeRateLimited, unknownRoom.WaitForClose())
	assert.Equal(t, protocol.CloseCodeRateLimited, p.getRefusalCode("guest_unknown"))
}

func TestRateLimitedAddressConnectsWithAValidToken(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	p.isRateLimited.Store(true)

	maya := p.connectGuest("Maya")

	assert.Equal(t, p.room.ID, maya.GetReplica().Room.ID)
}
