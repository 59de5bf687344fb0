package room

import (
	"slices"
	"time"
)

// Apply runs command. After a rejection, a [*RejectionError], the state is unchanged.
func (state *State) Apply(command Command, input Input) (Result, error) {
	if state.room.IsExpired(input.Now) {
		return Result{}, reject(CodeRoomNotFound, "room expired: expiresAt=%s", state.room.ExpiresAt)
	}
	change := state.beginTransition(input)
	if err := command.apply(change); err != nil {
		return Result{}, err
	}
	return change.result, nil
}

// Authorize rejects an actor who lacks role, and a guest who is not active.
func (state *State) Authorize(actor Actor, role Role) error {
	if actor.Role != role {
		return reject(CodeForbidden, "command is not allowed: expectedRole=%s actualRole=%s", role, actor.Role)
	}
	if role != RoleGuest {
		return nil
	}
	guest, _ := state.FindGuest(actor.GuestID)
	if guest.Status == GuestKicked {
		return reject(CodeGuestKicked, "guest was kicked: guestId=%s", actor.GuestID)
	}
	if guest.Status != GuestActive {
		return reject(CodeUnauthorized, "guest is not in the room: guestId=%s", actor.GuestID)
	}
	return nil
}

// transition is the application of one command. It keeps the previous value of each record that
// the command edits, so that building an event costs nothing for the other records.
type transition struct {
	*State
	Input
	result Result

	previousRoom       Room
	previousBattle     Battle
	previousGuests     map[*guestEntry]Guest
	previousTracks     map[*trackEntry]Track
	isBlockListChanged bool
	// keptTracks left a canceled battle, and are paired first in the one that replaces it.
	keptTracks []*trackEntry
	// hasStartedTrack makes a battle that opens in this transition provisional.
	hasStartedTrack bool
}

func (state *State) beginTransition(input Input) *transition {
	input.Now = normalizeTime(input.Now)
	change := &transition{State: state, Input: input}
	change.resetPreviousValues()
	return change
}

// normalizeTime returns value as it reloads from the database, which keeps microseconds.
func normalizeTime(value time.Time) time.Time {
	return value.UTC().Truncate(time.Microsecond)
}

func (change *transition) resetPreviousValues() {
	change.previousRoom = change.room
	change.previousBattle = change.battle
	change.previousGuests = map[*guestEntry]Guest{}
	change.previousTracks = map[*trackEntry]Track{}
	change.isBlockListChanged = false
}

// editGuest returns guest for writing. Every change to a guest goes through it.
func (change *transition) editGuest(guest *guestEntry) *guestEntry {
	if _, isEdited := change.previousGuests[guest]; !isEdited {
		change.previousGuests[guest] = guest.Guest
	}
	return guest
}

// editTrack returns track for writing. Every change to a track goes through it.
func (change *transition) editTrack(track *trackEntry) *trackEntry {
	if _, isEdited := change.previousTracks[track]; !isEdited {
		change.previousTracks[track] = track.Track
	}
	return track
}

// emitEvent applies the rules that follow from the edits since the previous event, and appends an
// event with the records that differ, if any do.
func (change *transition) emitEvent(eventType EventType) {
	change.dropExcludedFallback()
	change.updateDerivedFields()
	if change.startTrackIfIdle() {
		change.updateDerivedFields()
	}
	if change.openBattleIfDue() {
		change.updateDerivedFields()
	}

	changes := change.collectChanges()
	change.resetPreviousValues()
	if !changes.isEmpty() {
		change.result.Events = append(change.result.Events, Event{Type: eventType, Changes: changes})
	}
}

// collectChanges returns the edited records that differ, and adds them to the pending writes.
func (change *transition) collectChanges() Changes {
	var changes Changes
	if room := change.room; room != change.previousRoom {
		changes.Room = &room
	}
	if change.battle != change.previousBattle {
		changes.Battle = change.copyBattle()
	}
	if change.isBlockListChanged {
		changes.BlockedSongs = change.copyBlockedSongs()
		change.pending.isBlockListChanged = true
	}
	for guest, previous := range change.previousGuests {
		if guest.Guest != previous {
			changes.Guests = append(changes.Guests, guest.Guest)
			change.pending.guests[guest] = struct{}{}
		}
	}
	for track, previous := range change.previousTracks {
		if track.Track != previous {
			changes.Tracks = append(changes.Tracks, track.Track)
		}
		if track.clearDerived() != previous.clearDerived() {
			change.pending.tracks[track] = struct{}{}
		}
	}
	slices.SortFunc(changes.Guests, compareGuestSequence)
	slices.SortFunc(changes.Tracks, compareTrackSequence)
	return changes
}

func (changes Changes) isEmpty() bool {
	return changes.Room == nil && changes.Battle == nil && changes.BlockedSongs == nil &&
		len(changes.Guests) == 0 && len(changes.Tracks) == 0
}
