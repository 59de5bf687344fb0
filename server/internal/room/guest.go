package room

// maxGuestRecords bounds the guests of every status, which joining and leaving would let grow.
const maxGuestRecords = 1000

func (command Join) apply(change *transition) error {
	known, isKnown := change.FindGuestByTokenHash(command.ResumeTokenHash)
	if !isKnown {
		known, isKnown = change.FindGuestByTokenHash(command.TokenHash)
	}
	if isKnown {
		return change.resumeGuest(change.guestsByID[known.ID], command.Name)
	}

	name, err := normalizeName(command.Name, maxGuestNameLength)
	if err != nil {
		return err
	}
	if change.room.Settings.IsLocked {
		return reject(CodeRoomLocked, "room accepts no new guest: isLocked=true")
	}
	if len(change.guests) >= maxGuestRecords {
		return reject(CodeRoomFull, "room has reached its guest record limit=%d", maxGuestRecords)
	}
	if err := change.checkCapacity(); err != nil {
		return err
	}
	change.activateGuest(change.insertGuest(Guest{
		ID:        change.GenerateID(),
		RoomID:    change.room.ID,
		JoinedAt:  change.Now,
		Sequence:  len(change.guests) + 1,
		TokenHash: command.TokenHash,
	}), name)
	return nil
}

// resumeGuest returns an active guest unchanged. A guest who left comes back under typedName.
func (change *transition) resumeGuest(guest *guestEntry, typedName string) error {
	if guest.Status == GuestKicked {
		return reject(CodeGuestKicked, "guest was kicked: guestId=%s", guest.ID)
	}
	if guest.Status == GuestActive {
		change.result.Guest = guest.Guest
		return nil
	}
	name, err := normalizeName(typedName, maxGuestNameLength)
	if err != nil {
		return err
	}
	if err := change.checkCapacity(); err != nil {
		return err
	}
	change.activateGuest(guest, name)
	return nil
}

func (change *transition) activateGuest(guest *guestEntry, name string) {
	change.editGuest(guest).Status = GuestActive
	guest.Name = change.selectUniqueName(name, guest.ID)
	change.result.Guest = guest.Guest
	change.emitEvent(EventJoin)
}

func (state *State) checkCapacity() error {
	activeCount := 0
	for _, guest := range state.guests {
		if guest.Status == GuestActive {
			activeCount++
		}
	}
	if activeCount >= state.room.Cap {
		return reject(CodeRoomFull, "room has reached its cap=%d", state.room.Cap)
	}
	return nil
}

func (Leave) apply(change *transition) error {
	guest := change.guestsByID[change.Actor.GuestID]
	if guest != nil && guest.Status == GuestLeft {
		return nil
	}
	if err := change.Authorize(change.Actor, RoleGuest); err != nil {
		return err
	}
	change.editGuest(guest).Status = GuestLeft
	change.emitEvent(EventLeave)
	return nil
}

func (command Kick) apply(change *transition) error {
	if err := change.Authorize(change.Actor, RoleHost); err != nil {
		return err
	}
	guest, isKnown := change.guestsByID[command.GuestID]
	if !isKnown {
		return reject(CodeGuestNotFound, "kick: unknown guestId=%q", command.GuestID)
	}
	if guest.Status == GuestKicked {
		return nil
	}
	change.editGuest(guest).Status = GuestKicked
	change.resetStreak(guest.ID)
	for _, track := range change.filterWaitingTracks(guest.ID) {
		change.removeTrack(track)
	}
	for _, track := range change.tracks {
		change.setTrackVote(track, guest, false)
	}
	change.setBattleVote(guest.ID, "")
	change.emitEvent(EventKick)
	return nil
}
