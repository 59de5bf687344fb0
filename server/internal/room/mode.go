package room

func (command ChangeMode) apply(change *transition) error {
	if err := change.Authorize(change.Actor, RoleHost); err != nil {
		return err
	}
	if err := validateMode(command.Mode); err != nil {
		return err
	}
	change.room.PendingMode = ""
	if command.Mode != change.room.Mode {
		change.room.PendingMode = command.Mode
		if change.battle.Status == BattleOpen {
			change.cancelBattle()
		}
	}
	if change.room.NowPlayingID == "" {
		change.applyPendingMode()
	}
	change.emitEvent(EventModeChange)
	return nil
}

// applyPendingMode clears every streak, since streaks exist only in Battle mode.
func (change *transition) applyPendingMode() {
	if change.room.PendingMode == "" {
		return
	}
	change.room.Mode, change.room.PendingMode = change.room.PendingMode, ""
	for _, guest := range change.guests {
		change.resetStreak(guest.ID)
	}
}

func validateMode(mode Mode) error {
	if mode != ModeVoting && mode != ModeBattle && mode != ModeJukebox {
		return reject(CodeInvalidRequest, "unknown mode=%q", mode)
	}
	return nil
}
