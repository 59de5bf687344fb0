package faults_test

import (
	"fmt"
	"slices"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/sockettest"
	"auxpopuli/server/test/cluster"
)

const hostEmail = "host@example.com"

// party is a Voting room whose seed is playing and whose host is connected.
type party struct {
	*deployment

	room      protocol.Room
	host      *member
	guests    []*member
	songCount int
}

// openParty creates a room on instance, with a Party Pass if guestCount needs one. No guest has
// joined yet.
func (d *deployment) openParty(instance *cluster.Instance, guestCount int) *party {
	d.t.Helper()
	token, err := instance.RegisterHost(d.t.Context(), hostEmail)
	require.NoError(d.t, err)
	if guestCount > room.GetCap(false) {
		require.NoError(d.t, d.GrantPass(d.t.Context(), hostEmail))
	}

	p := &party{deployment: d}
	seed := p.buildSong()
	p.room, err = instance.CreateRoom(d.t.Context(), token, protocol.NewRoom{Name: "Party", Mode: protocol.ModeVoting, Seed: &seed})
	require.NoError(d.t, err)
	p.host = &member{t: d.t, roomCode: p.room.Code, token: token}
	p.host.connect(instance)
	return p
}

// startParty is openParty followed by addGuests.
func (d *deployment) startParty(instance *cluster.Instance, guestCount int) *party {
	d.t.Helper()
	p := d.openParty(instance, guestCount)
	p.addGuests(instance, guestCount)
	return p
}

// addGuests joins and connects guests, and returns the new ones.
func (p *party) addGuests(instance *cluster.Instance, guestCount int) []*member {
	p.t.Helper()
	guests := make([]*member, guestCount)
	runConcurrently(p.t, guestCount, func(index int) {
		var err error
		guests[index], err = p.joinRoom(instance, len(p.guests)+index)
		require.NoError(p.t, err)
	})
	connectAll(p.t, guests, instance)
	p.guests = append(p.guests, guests...)
	return guests
}

// joinRoom returns a guest who is not connected and not in p.guests.
func (p *party) joinRoom(instance *cluster.Instance, guestIndex int) (*member, error) {
	request := protocol.JoinRequest{Name: fmt.Sprintf("Guest %d", guestIndex)}
	session, err := instance.JoinRoom(p.t.Context(), p.room.Code, request)
	return &member{t: p.t, roomCode: p.room.Code, token: session.SessionToken, guestID: session.Guest.ID}, err
}

func (p *party) listMembers() []*member {
	return append(slices.Clone(p.guests), p.host)
}

func (p *party) buildSong() protocol.Song {
	p.songCount++
	return protocol.Song{
		CatalogID:  fmt.Sprintf("song-%d", p.songCount),
		Title:      fmt.Sprintf("Song %d", p.songCount),
		Artist:     "The Fixtures",
		DurationMs: 180_000,
		ArtworkID:  new(fmt.Sprintf("cover-%d", p.songCount)),
	}
}

// queueTrack has the host queue a new song, and returns its track.
func (p *party) queueTrack() protocol.Track {
	p.t.Helper()
	return p.queueSong(p.buildSong())
}

func (p *party) queueSong(song protocol.Song) protocol.Track {
	p.t.Helper()
	p.host.MustExecute("enqueue", protocol.EnqueuePayload{Kind: protocol.EnqueueKindPick, Song: song})
	return p.host.GetReplica().FindTrack(song.CatalogID)
}

// searchSong has guest find a new song in the host's library, so that it can be requested.
func (p *party) searchSong(guest *member) protocol.Song {
	p.t.Helper()
	song := p.buildSong()
	commandID := guest.Send("search", sockettest.Payload{"term": song.Title})
	p.host.AnswerSearch(song)
	ack := guest.WaitForAck(commandID)
	require.Nil(p.t, ack.Error)
	require.Len(p.t, ack.Search.Results, 1)
	require.Equal(p.t, song.CatalogID, ack.Search.Results[0].CatalogID)
	return song
}

// buildVoteRound queues a track and returns every guest's vote for it, not yet sent.
func (p *party) buildVoteRound() []command {
	p.t.Helper()
	trackID := p.queueTrack().ID
	votes := make([]command, len(p.guests))
	for index, guest := range p.guests {
		votes[index] = guest.buildVote(trackID)
	}
	return votes
}

// buildVoteRounds returns the votes of roundCount rounds, in round order.
func (p *party) buildVoteRounds(roundCount int) []command {
	p.t.Helper()
	var votes []command
	for range roundCount {
		votes = append(votes, p.buildVoteRound()...)
	}
	return votes
}
