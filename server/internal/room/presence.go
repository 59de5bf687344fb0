package room

import "time"

const (
	// HostRefreshInterval is the least time between two writes that RefreshHostPresence causes.
	HostRefreshInterval = 10 * time.Second
	// HostSilenceTimeout is the time after which a silent playback connection counts as offline.
	// It detects a socket whose close was never reported, as when its instance was killed.
	HostSilenceTimeout = 30 * time.Second
	// HostDisconnectTimeout is the time after the host was last seen at which guests are told.
	HostDisconnectTimeout = 60 * time.Second
)

// GetHostStatus returns the host's status at now. If it differs from room.HostStatus, applying
// [CheckHostPresence] stores it. Time alone never improves the status, whatever the clock skew.
func (room Room) GetHostStatus(now time.Time) HostStatus {
	silence := now.Sub(room.HostLastSeenAt)
	switch {
	case silence >= HostDisconnectTimeout:
		return HostDisconnected
	case silence >= HostSilenceTimeout && room.HostStatus == HostOnline:
		return HostOffline
	default:
		return room.HostStatus
	}
}

func (ConnectHost) apply(change *transition) error {
	if deviceID := change.room.HostDeviceID; deviceID != "" && deviceID != change.Actor.DeviceID {
		return change.Authorize(change.Actor, RoleHost)
	}
	return ClaimPlayback{}.apply(change)
}

func (ClaimPlayback) apply(change *transition) error {
	if err := change.Authorize(change.Actor, RoleHost); err != nil {
		return err
	}
	change.room.HostDeviceID = change.Actor.DeviceID
	change.room.HostConnectionID = change.Actor.ConnectionID
	change.markHostSeen()
	change.emitEvent(EventHostPresence)
	return nil
}

func (DisconnectHost) apply(change *transition) error {
	if err := change.Authorize(change.Actor, RoleHost); err != nil || !change.isPlaybackConnection() {
		return err
	}
	// A socket that had already timed out was last seen then, not at its close.
	if change.room.HostStatus == HostOnline {
		change.room.HostStatus = HostOffline
		change.room.HostLastSeenAt = change.Now
	}
	change.room.HostConnectionID = ""
	change.emitEvent(EventHostPresence)
	return nil
}

func (RefreshHostPresence) apply(change *transition) error {
	if err := change.Authorize(change.Actor, RoleHost); err != nil || !change.isPlaybackConnection() {
		return err
	}
	if change.room.HostStatus != HostOnline || change.Now.Sub(change.room.HostLastSeenAt) >= HostRefreshInterval {
		change.markHostSeen()
		change.emitEvent(EventHostPresence)
	}
	return nil
}

func (CheckHostPresence) apply(change *transition) error {
	change.room.HostStatus = change.room.GetHostStatus(change.Now)
	change.emitEvent(EventHostPresence)
	return nil
}

func (change *transition) markHostSeen() {
	change.room.HostStatus = HostOnline
	change.room.HostLastSeenAt = change.Now
}

func (change *transition) isPlaybackConnection() bool {
	return change.room.HostConnectionID != "" && change.room.HostConnectionID == change.Actor.ConnectionID
}
