package realtime_test

import (
	"crypto/rand"
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/sockettest"
)

type payload = sockettest.Payload

// party is an open room with a playing seed and a connected host, seen through one instance.
type party struct {
	*instance
	room protocol.Room
	host *sockettest.Client
}

type guest struct {
	*sockettest.Client
	id    string
	token string
}

func startParty(t *testing.T, mode protocol.Mode) *party {
	t.Parallel()
	return startMemoryInstance(t).openParty(mode, false)
}

func (i *instance) openParty(mode protocol.Mode, isPassActive bool) *party {
	request := protocol.NewRoom{Name: "Friday", Mode: mode, Seed: new(buildSong("seed"))}
	opened := &party{instance: i, room: must(i.hub.CreateRoom(i.t.Context(), hostID, isPassActive, request))}
	opened.host = opened.connectHost("phone")
	return opened
}

func buildSong(catalogID string) protocol.Song {
	return protocol.Song{
		CatalogID:  catalogID,
		Title:      "Title " + catalogID,
		Artist:     "Artist",
		DurationMs: 180_000,
		ArtworkID:  new("cover-" + catalogID),
	}
}

// viewThrough returns the same party, with new guests and sockets going to another instance.
func (p *party) viewThrough(other *instance) *party {
	return &party{instance: other, room: p.room, host: p.host}
}

func (p *party) buildSocketURL(token, deviceID string) string {
	return sockettest.BuildURL(p.url, p.room.Code, token, deviceID)
}

func (p *party) connectHost(deviceID string) *sockettest.Client {
	return sockettest.Connect(p.t, p.buildSocketURL(hostID, deviceID))
}

func (p *party) connectToken(token string) *sockettest.Client {
	return sockettest.Connect(p.t, p.buildSocketURL(token, ""))
}

func (p *party) getRefusalCode(token string) protocol.CloseCode {
	return sockettest.Dial(p.t, p.buildSocketURL(token, "")).WaitForClose()
}

func (p *party) connectDisplay() *sockettest.Client {
	return p.connectToken(must(p.hub.CreateDisplayAccess(p.t.Context(), hostID, p.room.Code)).DisplayToken)
}

func (p *party) joinRoom(request protocol.JoinRequest) (protocol.GuestSession, error) {
	return p.hub.JoinRoom(p.t.Context(), p.room.Code, request)
}

func (p *party) connectGuest(name string) guest {
	session := must(p.joinRoom(protocol.JoinRequest{Name: name}))
	return guest{Client: p.connectToken(session.SessionToken), id: session.Guest.ID, token: session.SessionToken}
}

// searchSongs runs a guest's search, which the host answers with the songs of catalogIDs.
func (p *party) searchSongs(searcher guest, catalogIDs ...string) protocol.Acknowledgment {
	var songs []protocol.Song
	for _, catalogID := range catalogIDs {
		songs = append(songs, buildSong(catalogID))
	}
	commandID := searcher.Send("search", payload{"term": rand.Text()})
	p.host.AnswerSearch(songs...)
	return searcher.WaitForAck(commandID)
}

// requestSong searches for and requests a song, and returns the id of its track.
func (p *party) requestSong(requester guest, catalogID string) string {
	require.Nil(p.t, p.searchSongs(requester, catalogID).Error)
	requester.MustExecute("request", payload{"catalogId": catalogID})
	return requester.GetReplica().FindTrack(catalogID).ID
}

// enqueuePick adds a host pick and returns the id of its track.
func (p *party) enqueuePick(catalogID string) string {
	p.host.MustExecute("enqueue", payload{"kind": "pick", "song": buildSong(catalogID)})
	return p.host.GetReplica().FindTrack(catalogID).ID
}

// skipCurrentTrack ends the track that is playing.
func (p *party) skipCurrentTrack() {
	p.host.MustExecute("skip", payload{"endedTrackId": p.host.WaitForVersion(p.getStoredVersion()).Room.NowPlayingID, "reason": "ended"})
}

func (p *party) getStoredVersion() int64 {
	return must(p.store.GetVersions(p.t.Context(), []string{p.room.ID}))[p.room.ID]
}

// readStoredState returns the snapshot of a new instance, which has nothing cached.
func (p *party) readStoredState() *sockettest.Replica {
	return p.viewThrough(p.startInstance(realtime.LocalBus{})).connectDisplay().GetReplica()
}

// requireConvergence checks that each client, after merging its events, equals the store.
func (p *party) requireConvergence(clients ...*sockettest.Client) {
	p.t.Helper()
	expected := p.readStoredState()
	for _, client := range clients {
		actual := client.WaitForVersion(expected.RoomVersion)
		actual.Viewer, actual.ServerTime = expected.Viewer, expected.ServerTime
		require.Equal(p.t, expected, actual)
	}
}

func buildVote(trackID string) payload {
	return payload{"trackId": trackID, "isVoted": true}
}

func hasHostStatus(expected protocol.HostStatus) func(*sockettest.Replica) bool {
	return func(replica *sockettest.Replica) bool { return replica.Room.HostStatus == expected }
}

// waitUntilQueued returns once the server has read every message that client has sent.
func waitUntilQueued(client *sockettest.Client) {
	client.Send("heartbeat", nil)
	client.WaitForEvent("heartbeat")
}
