package room

import (
	"cmp"
	"math/big"
	"slices"
	"time"
)

// State is one room in memory. It is not safe for concurrent use.
type State struct {
	room Room
	// guests is in Sequence order.
	guests     []*guestEntry
	guestsByID map[string]*guestEntry
	// tracks is in Sequence order and omits the removed tracks, which tracksByID includes.
	tracks     []*trackEntry
	tracksByID map[string]*trackEntry
	// battle is the zero value if the room has none.
	battle Battle
	// battleVotes maps a guest id to the id of the chosen track.
	battleVotes  map[string]string
	blockedSongs []blockedEntry
	pending      pendingWrites
}

type guestEntry struct {
	Guest
	// index is the guest's position in State.guests and their bit in trackEntry.voters.
	index int
}

type trackEntry struct {
	Track
	matchKey string
	// voters is a bit set of the guests with a Voting-mode vote on the track.
	voters big.Int
}

type blockedEntry struct {
	BlockedSong
	matchKey string
}

// GetRoom returns the room's record.
func (state *State) GetRoom() Room {
	return state.room
}

// GetSnapshot returns a copy of the records that clients may see. Its slices are never nil.
func (state *State) GetSnapshot() Snapshot {
	snapshot := Snapshot{
		Room:         state.room,
		Guests:       make([]Guest, len(state.guests)),
		Tracks:       make([]Track, len(state.tracks)),
		Battle:       state.copyBattle(),
		BlockedSongs: state.copyBlockedSongs(),
	}
	for index, guest := range state.guests {
		snapshot.Guests[index] = guest.Guest
	}
	for index, track := range state.tracks {
		snapshot.Tracks[index] = track.Track
	}
	return snapshot
}

// GetGuestVotes returns the votes of guestID. An unknown or empty guestID has none.
func (state *State) GetGuestVotes(guestID string) GuestVotes {
	votes := GuestVotes{TrackIDs: []string{}, BattleTrackID: state.battleVotes[guestID]}
	guest, isKnown := state.guestsByID[guestID]
	if !isKnown {
		return votes
	}
	for _, track := range state.tracks {
		if track.hasVoter(guest) {
			votes.TrackIDs = append(votes.TrackIDs, track.ID)
		}
	}
	return votes
}

// FindGuest returns the guest with guestID, whatever their status.
func (state *State) FindGuest(guestID string) (Guest, bool) {
	guest, isKnown := state.guestsByID[guestID]
	if !isKnown {
		return Guest{}, false
	}
	return guest.Guest, true
}

// FindGuestByTokenHash returns the guest with tokenHash, whatever their status.
func (state *State) FindGuestByTokenHash(tokenHash string) (Guest, bool) {
	for _, guest := range state.guests {
		if tokenHash != "" && guest.TokenHash == tokenHash {
			return guest.Guest, true
		}
	}
	return Guest{}, false
}

// IsExpired reports whether the room's lifetime has passed at now.
func (room Room) IsExpired(now time.Time) bool {
	return !now.Before(room.ExpiresAt)
}

func (state *State) insertGuest(guest Guest) *guestEntry {
	entry := &guestEntry{Guest: guest, index: len(state.guests)}
	state.guests = append(state.guests, entry)
	state.guestsByID[guest.ID] = entry
	return entry
}

func (state *State) insertTrack(track Track) *trackEntry {
	entry := &trackEntry{Track: track, matchKey: buildMatchKey(track.Title, track.Artist)}
	state.tracksByID[track.ID] = entry
	state.updateTrackList(entry)
	return entry
}

// updateTrackList lists track in State.tracks unless its status is TrackRemoved.
func (state *State) updateTrackList(track *trackEntry) {
	index, isListed := slices.BinarySearchFunc(state.tracks, track.Sequence, func(other *trackEntry, sequence int) int {
		return cmp.Compare(other.Sequence, sequence)
	})
	isRemoved := track.Status == TrackRemoved
	if isListed && isRemoved {
		state.tracks = slices.Delete(state.tracks, index, index+1)
	} else if !isListed && !isRemoved {
		state.tracks = slices.Insert(state.tracks, index, track)
	}
}

// findTrack returns the earliest track that satisfies isMatch and is not removed, or nil.
func (state *State) findTrack(isMatch func(*trackEntry) bool) *trackEntry {
	index := slices.IndexFunc(state.tracks, isMatch)
	if index < 0 {
		return nil
	}
	return state.tracks[index]
}

// filterTracks returns the tracks that satisfy isMatch and are not removed, in Sequence order.
func (state *State) filterTracks(isMatch func(*trackEntry) bool) []*trackEntry {
	var matches []*trackEntry
	for _, track := range state.tracks {
		if isMatch(track) {
			matches = append(matches, track)
		}
	}
	return matches
}

// isWaiting reports whether the track has yet to play.
func (track *trackEntry) isWaiting() bool {
	return track.Status == TrackQueued || track.Status == TrackBattling
}

func compareGuestSequence(left, right Guest) int {
	return cmp.Compare(left.Sequence, right.Sequence)
}

func compareTrackSequence(left, right Track) int {
	return cmp.Compare(left.Sequence, right.Sequence)
}
