package main

import (
	"errors"
	"log"
	"math/rand/v2"
	"slices"

	"auxpopuli/server/internal/protocol"
)

// Short prefixes match songs in any library.
var searchTerms = []string{"the", "lo", "ni", "da", "su", "ma", "go", "be", "ca", "st", "he", "mi", "re", "pa", "sa", "co"}

// takeTurn requests a song if the guest may, and then casts at most one vote.
func (g simulatedGuest) takeTurn(c *connection) error {
	var requestErr error
	if g.canRequest(c.snapshot) {
		requestErr = g.requestSong(c)
	}
	return errors.Join(requestErr, g.castVote(c))
}

func (g simulatedGuest) leaveRoom(c *connection) error {
	// The server closes the socket of a guest who leaves.
	if _, err := c.executeCommand("leave", nil); err != nil && !errors.Is(err, errSessionEnded) {
		return err
	}
	log.Printf("%s left", g.name)
	return nil
}

func (g simulatedGuest) canRequest(snapshot protocol.Snapshot) bool {
	requestCount := 0
	for _, track := range snapshot.Tracks {
		isWaiting := track.Status == protocol.TrackStatusQueued || track.Status == protocol.TrackStatusBattling
		if isWaiting && track.RequestedBy == g.id {
			requestCount++
		}
	}
	return requestCount < snapshot.Room.RequestLimit && !snapshot.Room.Settings.AreRequestsPaused
}

func (g simulatedGuest) requestSong(c *connection) error {
	ack, err := c.executeCommand("search", protocol.SearchPayload{Term: selectRandomItem(searchTerms)})
	if err != nil {
		return err
	}
	songs := slices.DeleteFunc(ack.Search.Results, func(song protocol.SearchResult) bool { return song.RejectionCode != nil })
	if len(songs) == 0 {
		return nil
	}
	song := selectRandomItem(songs)
	if _, err := c.executeCommand("request", protocol.RequestPayload{CatalogID: song.CatalogID}); err != nil {
		return err
	}
	log.Printf("%s requested %q", g.name, song.Title)
	return nil
}

func (g simulatedGuest) castVote(c *connection) error {
	candidates := slices.DeleteFunc(slices.Clone(c.snapshot.Tracks), func(track protocol.Track) bool {
		return !canVote(c.snapshot, track)
	})
	if len(candidates) == 0 {
		return nil
	}
	track := selectRandomItem(candidates)
	vote := protocol.VotePayload{TrackID: track.ID, IsVoted: true, BattleID: c.snapshot.Room.BattleID}
	if _, err := c.executeCommand("vote", vote); err != nil {
		return err
	}
	log.Printf("%s voted for %q", g.name, track.Title)
	return nil
}

func canVote(snapshot protocol.Snapshot, track protocol.Track) bool {
	if battle := snapshot.Battle; battle != nil {
		isVoteOpen := battle.Status == protocol.BattleStatusOpen && snapshot.Viewer.BattleVoteTrackID == nil
		return isVoteOpen && track.Status == protocol.TrackStatusBattling
	}
	isFallback := track.IsFallback != nil && *track.IsFallback
	return snapshot.Room.Mode == protocol.ModeVoting && track.Status == protocol.TrackStatusQueued &&
		!track.IsSeed && !isFallback && !slices.Contains(snapshot.Viewer.VotedTrackIds, track.ID)
}

func selectRandomItem[Item any](items []Item) Item {
	return items[rand.N(len(items))]
}
