package realtime_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
)

func TestSearchRelaysTheCleanedTermAndReturnsTheHostsSongs(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")

	commandID := maya.Send("search", payload{"term": "  Déjà\x00\tVu "})
	request := p.host.AnswerSearch(buildSong("a"))

	expected := &protocol.SearchResponse{Results: []protocol.SearchResult{{
		CatalogID: "a", Title: "Title a", Artist: "Artist", DurationMs: 180_000,
		ArtworkURL: "/artwork/" + p.room.ID + "/cover-a",
	}}}
	assert.Equal(t, "Déjà Vu", request.Term)
	assert.Equal(t, expected, maya.WaitForAck(commandID).Search)
}

func TestSearchResultNamesWhyItCannotBeRequested(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	p.enqueuePick("queued")

	results := p.searchSongs(p.connectGuest("Maya"), "seed", "queued").Search.Results

	assert.Equal(t, new(protocol.ErrorCodeSongPlaying), results[0].RejectionCode)
	assert.Equal(t, new(protocol.ErrorCodeSongQueued), results[1].RejectionCode)
}

func TestSearchOmitsRepeatedAndUnstorableSongs(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")

	commandID := maya.Send("search", payload{"term": "a"})
	p.host.AnswerSearch(buildSong("a"), buildSong("a"), protocol.Song{CatalogID: "b\x00"})

	assert.Len(t, maya.WaitForAck(commandID).Search.Results, 1)
}

func TestIdenticalSearchesShareOneRequestToTheHost(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya, noor := p.connectGuest("Maya"), p.connectGuest("Noor")
	firstID, secondID := maya.Send("search", payload{"term": "neon"}), noor.Send("search", payload{"term": " NEON"})
	waitUntilQueued(maya.Client)
	waitUntilQueued(noor.Client)

	p.host.AnswerSearch(buildSong("a"))

	assert.Len(t, maya.WaitForAck(firstID).Search.Results, 1)
	assert.Len(t, noor.WaitForAck(secondID).Search.Results, 1)
	assert.Len(t, p.host.GetEvents("searchRequest"), 1)
}

func TestUnansweredSearchTimesOut(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")
	commandID := maya.Send("search", payload{"term": "neon"})
	p.host.WaitForEvent("searchRequest")

	p.clock.Advance(5 * time.Second)

	assert.Equal(t, protocol.ErrorCodeSearchTimeout, getAckCode(maya.WaitForAck(commandID)))
}

func TestFailedSearchDiffersFromNoResults(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")
	commandID := maya.Send("search", payload{"term": "neon"})
	var request protocol.SearchRequest
	require.NoError(t, json.Unmarshal(p.host.WaitForEvent("searchRequest").Payload, &request))

	p.host.MustExecute("searchResult", payload{"searchId": request.SearchID, "songs": []protocol.Song{}, "hasFailed": true})

	assert.Equal(t, protocol.ErrorCodeSearchFailed, getAckCode(maya.WaitForAck(commandID)))
	assert.Equal(t, []protocol.SearchResult{}, p.searchSongs(maya).Search.Results)
}

func TestSearchMatchesKnownSongsWhileTheHostIsOffline(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")
	p.searchSongs(maya, "neon", "velvet")
	p.disconnectHost(maya)

	actual := maya.MustExecute("search", payload{"term": "NEON artist"}).Search

	assert.True(t, actual.IsLimited)
	require.Len(t, actual.Results, 1)
	assert.Equal(t, "neon", actual.Results[0].CatalogID)
}

func TestSearchesAreRateLimitedApartFromVotes(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")
	for range 20 {
		p.searchSongs(maya)
	}

	actual := maya.Execute("search", payload{"term": "neon"})

	assert.Equal(t, protocol.ErrorCodeRateLimited, getAckCode(actual))
	assert.Nil(t, maya.Execute("vote", buildVote(p.enqueuePick("a"))).Error)
}

func TestRequestForASongThatNoSearchReturnedIsRejected(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	actual := p.connectGuest("Maya").Execute("request", payload{"catalogId": "invented"})

	assert.Equal(t, protocol.ErrorCodeSongNotFound, getAckCode(actual))
}
