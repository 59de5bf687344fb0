package realtime_test

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
)

// startArtworkRequest returns a channel with the result of RequestArtwork for a small image.
func (p *party) startArtworkRequest(artworkID string, isStored *atomic.Bool) <-chan error {
	result := make(chan error, 1)
	go func() {
		result <- p.hub.RequestArtwork(p.t.Context(), p.room.ID, artworkID, protocol.ArtworkSizeSmall, isStored.Load)
	}()
	return result
}

func TestArtworkMissAsksTheHostAndEndsWithTheUpload(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	p.enqueuePick("a")
	var isStored atomic.Bool
	result := p.startArtworkRequest("cover-a", &isStored)
	request := p.host.WaitForEvent("artworkRequest")

	require.NoError(t, p.hub.AuthorizeArtworkUpload(t.Context(), hostID, p.room.ID, "cover-a"))
	isStored.Store(true)
	p.hub.NotifyArtworkStored(p.room.ID, "cover-a", protocol.ArtworkSizeSmall)

	assert.NoError(t, <-result)
	assert.JSONEq(t, `{"artworkId":"cover-a","catalogId":"a","size":"small"}`, string(request.Payload))
}

func TestArtworkThatTheHostDoesNotUploadIsNotFound(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	result := p.startArtworkRequest("cover-seed", new(atomic.Bool))
	p.host.WaitForEvent("artworkRequest")

	p.clock.Advance(5 * time.Second)

	assert.Equal(t, protocol.ErrorCodeNotFound, getErrorCode(<-result))
}

func TestArtworkIsNotFoundAtOnceWhileTheHostIsOffline(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	p.disconnectHost(p.connectGuest("Maya"))

	err := <-p.startArtworkRequest("cover-seed", new(atomic.Bool))

	assert.Equal(t, protocol.ErrorCodeNotFound, getErrorCode(err))
}

func TestArtworkOfNoSongIsNotFound(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	err := <-p.startArtworkRequest("unknown", new(atomic.Bool))

	assert.Equal(t, protocol.ErrorCodeNotFound, getErrorCode(err))
}

func TestUploadOfArtworkOfNoSongIsRefused(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	err := p.hub.AuthorizeArtworkUpload(t.Context(), hostID, p.room.ID, "unknown")

	assert.Equal(t, protocol.ErrorCodeNotFound, getErrorCode(err))
}
