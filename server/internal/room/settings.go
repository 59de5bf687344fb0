package room

func (command UpdateSettings) apply(change *transition) error {
	if err := change.Authorize(change.Actor, RoleHost); err != nil {
		return err
	}
	settings := &change.room.Settings
	assignIfPresent(&change.room.Theme, command.Theme)
	assignIfPresent(&settings.IsFallbackEnabled, command.IsFallbackEnabled)
	assignIfPresent(&settings.IsExplicitBlocked, command.IsExplicitBlocked)
	assignIfPresent(&settings.MaxDurationMs, command.MaxDurationMs)
	assignIfPresent(&settings.RepeatCooldownMs, command.RepeatCooldownMs)
	assignIfPresent(&settings.IsLocked, command.IsLocked)
	assignIfPresent(&settings.AreRequestsPaused, command.AreRequestsPaused)
	change.emitEvent(EventSettings)
	return nil
}

func assignIfPresent[Value any](target, source *Value) {
	if source != nil {
		*target = *source
	}
}
