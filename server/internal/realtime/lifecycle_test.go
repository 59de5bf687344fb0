package realtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/room"
)

func TestCreatedRoomHasJoinURLAndPlayingSeed(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	seed := p.host.GetReplica().FindTrack("seed")

	assert.Equal(t, publicURL+"/r/"+p.room.Code, p.room.JoinURL)
	assert.Equal(t, &seed.ID, p.room.NowPlayingID)
	assert.Equal(t, "/artwork/"+p.room.ID+"/cover-seed", seed.ArtworkURL)
}

func TestHostCannotOpenASecondRoom(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	_, err := p.hub.CreateRoom(t.Context(), hostID, false, protocol.NewRoom{Name: "Second", Mode: protocol.ModeVoting})

	assert.Equal(t, protocol.ErrorCodeRoomAlreadyOpen, getErrorCode(err))
}

func TestGetOpenRoomReturnsTheCurrentRecord(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	p.enqueuePick("a")

	actual := must(p.hub.GetOpenRoom(t.Context(), hostID))

	assert.Equal(t, &p.host.GetReplica().Room, actual)
}

func TestPreviewShowsTheCurrentTheme(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	p.host.MustExecute("settings", payload{"theme": "gold"})

	actual := must(p.hub.GetRoomPreview(t.Context(), p.room.Code))

	assert.Equal(t, protocol.RoomPreview{Name: "Friday", Theme: protocol.ThemeNameGold}, actual)
}

func TestEndRoomClosesSocketsAndErasesTheRoom(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")

	require.NoError(t, p.hub.EndRoom(t.Context(), hostID, p.room.Code))

	assert.Equal(t, protocol.CloseCodeEnded, maya.WaitForClose())
	assert.Equal(t, protocol.CloseCodeEnded, p.host.WaitForClose())
	p.requireErased()
}

func TestEndHostRoomErasesTheRoom(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	require.NoError(t, p.hub.EndHostRoom(t.Context(), hostID))

	p.requireErased()
}

func TestEndHostRoomSucceedsForAHostWithNoRoom(t *testing.T) {
	assert.NoError(t, startMemoryInstance(t).hub.EndHostRoom(t.Context(), hostID))
}

func TestDeleteExpiredRoomsErasesTheRoomAtItsExpiry(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	require.NoError(t, p.hub.DeleteExpiredRooms(t.Context(), p.room.ExpiresAt))

	assert.Equal(t, protocol.CloseCodeExpired, p.host.WaitForClose())
	p.requireErased()
}

func TestExpiredRoomIsClosedBeforeItIsErased(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	p.clock.Advance(room.Lifetime)

	_, joinErr := p.joinRoom(protocol.JoinRequest{Name: "Maya"})
	assert.Equal(t, protocol.ErrorCodeRoomNotFound, getErrorCode(joinErr))
	assert.Equal(t, protocol.ErrorCodeRoomNotFound, getErrorCode(p.hub.CheckRoomOpen(t.Context(), p.room.ID)))
	assert.Nil(t, must(p.hub.GetOpenRoom(t.Context(), hostID)))
	assert.Equal(t, protocol.CloseCodeExpired, p.host.WaitForClose())
}

// This test does not run in parallel, since it inspects every goroutine of the process.
func TestEndedRoomLeavesNoGoroutine(t *testing.T) {
	server := startMemoryInstance(t)
	existingGoroutines := goleak.IgnoreCurrent()
	p := server.openParty(protocol.ModeVoting, false)
	p.connectGuest("Maya").Send("search", payload{"term": "unanswered"})
	p.host.WaitForEvent("searchRequest")

	require.NoError(t, p.hub.EndRoom(t.Context(), hostID, p.room.Code))

	require.EventuallyWithT(t, func(attempt *assert.CollectT) {
		assert.NoError(attempt, goleak.Find(existingGoroutines, goleak.IgnoreAnyFunction("github.com/stretchr/testify/assert.EventuallyWithT")))
	}, waitTimeout, pollInterval)
}

func TestIdleRoomIsUnloadedAndLoadedAgain(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	p.enqueuePick("a")
	p.host.Close()

	require.Eventually(t, func() bool {
		p.clock.Advance(10 * time.Second)
		return p.getMetric("auxpopuli_active_rooms") == 0
	}, waitTimeout, 10*pollInterval)

	assert.Len(t, p.connectHost("phone").GetReplica().Tracks, 2)
}

func (p *party) requireErased() {
	_, err := p.store.FindRoomByID(p.t.Context(), p.room.ID)
	require.ErrorIs(p.t, err, realtime.ErrRoomNotFound)
	_, areFilesDeleted := p.deletedRoomIDs.Load(p.room.ID)
	require.True(p.t, areFilesDeleted)
	require.Equal(p.t, protocol.CloseCodeRoomNotFound, p.getRefusalCode(hostID))
}
