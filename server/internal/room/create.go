package room

import (
	"cmp"
	"time"
)

const (
	// Lifetime is the time from a room's creation to its expiry.
	Lifetime = 24 * time.Hour
	// FreeCap is the number of active guests allowed without a Party Pass.
	FreeCap = 8
	// PassCap is the number of active guests allowed with a Party Pass.
	PassCap = 150
	// DefaultTheme is the theme of a room that names none.
	DefaultTheme = "sunset"
)

// NewRoom describes a room to create.
type NewRoom struct {
	HostID       string
	Code         string
	Name         string
	Theme        string
	Mode         Mode
	Settings     Settings
	IsPassActive bool
	// Seed, if not nil, is the current track from the start.
	Seed *Song
}

// GetCap returns the cap of a room that is created now.
func GetCap(isPassActive bool) int {
	if isPassActive {
		return PassCap
	}
	return FreeCap
}

// Create returns the records of a new room. It ignores input.Actor.
func Create(newRoom NewRoom, input Input) (Records, error) {
	name, err := normalizeName(newRoom.Name, maxRoomNameLength)
	if err != nil {
		return Records{}, err
	}
	if err := validateMode(newRoom.Mode); err != nil {
		return Records{}, err
	}
	// These two switches never carry over from the host's previous room.
	newRoom.Settings.IsLocked = false
	newRoom.Settings.AreRequestsPaused = false

	now := normalizeTime(input.Now)
	state := Restore(Records{Room: Room{
		ID:                 input.GenerateID(),
		Code:               newRoom.Code,
		HostID:             newRoom.HostID,
		Name:               name,
		Theme:              cmp.Or(newRoom.Theme, DefaultTheme),
		Mode:               newRoom.Mode,
		CreatedAt:          now,
		ExpiresAt:          now.Add(Lifetime),
		Cap:                GetCap(newRoom.IsPassActive),
		Settings:           newRoom.Settings,
		IsPlaying:          true,
		PositionReportedAt: now,
		HostStatus:         HostOffline,
		HostLastSeenAt:     now,
	}})
	if newRoom.Seed != nil {
		input.Actor = Actor{Role: RoleHost}
		if _, err := state.Apply(Enqueue{Song: *newRoom.Seed, Kind: EnqueueSeed}, input); err != nil {
			return Records{}, err
		}
	}
	return Records{Room: state.room, Tracks: state.TakeWrites().Tracks}, nil
}
