// Package room holds the rules of a room. It performs no I/O: the caller passes in the time and
// the id generator, stores the [Writes] and broadcasts the [Event] values.
//
// In every record an empty id and a zero time mean "none". Fields marked "Derived" are not stored;
// [Restore] computes them.
package room

import "time"

// Mode is the rule that selects the next track.
type Mode string

// The play modes.
const (
	ModeVoting  Mode = "voting"
	ModeBattle  Mode = "battle"
	ModeJukebox Mode = "jukebox"
)

// HostStatus is the presence of the playback device.
type HostStatus string

// The host statuses.
const (
	HostOnline       HostStatus = "online"
	HostOffline      HostStatus = "offline"
	HostDisconnected HostStatus = "disconnected"
)

// Settings are the host's optional restrictions. The zero value turns all of them off.
type Settings struct {
	IsFallbackEnabled bool
	IsExplicitBlocked bool
	MaxDurationMs     int
	RepeatCooldownMs  int
	IsLocked          bool
	AreRequestsPaused bool
}

// Room is one open party. An ended or expired room is deleted, so it has no status field.
type Room struct {
	ID          string
	Code        string
	HostID      string
	Name        string
	Theme       string
	Mode        Mode
	PendingMode Mode
	CreatedAt   time.Time
	ExpiresAt   time.Time
	Cap         int
	Settings    Settings

	NowPlayingID       string
	NextTrackID        string // Derived.
	IsPlaying          bool
	PositionMs         int
	PositionReportedAt time.Time

	HostStatus       HostStatus
	HostDeviceID     string
	HostConnectionID string
	HostLastSeenAt   time.Time

	BattleID        string
	ChampionGuestID string
	ExcludedGuestID string
}

// GuestStatus is a guest's membership. A closed socket does not change it.
type GuestStatus string

// The guest statuses.
const (
	GuestActive GuestStatus = "active"
	GuestKicked GuestStatus = "kicked"
	GuestLeft   GuestStatus = "left"
)

// Guest is a member of one room.
type Guest struct {
	ID       string
	RoomID   string
	Name     string
	JoinedAt time.Time
	Status   GuestStatus
	Streak   int
	// Sequence is the join order, from 1.
	Sequence int
	// TokenHash identifies the session token. It is never sent to a client.
	TokenHash string
}

// Song is a catalog entry as the host reports it.
type Song struct {
	CatalogID string
	Title     string
	Artist    string
	// DurationMs is 0 if the duration is unknown.
	DurationMs int
	ArtworkID  string
	IsExplicit bool
}

// TrackStatus is the stage of a track.
type TrackStatus string

// The track statuses. A retired track lost a battle. A removed track is in no snapshot, and stays
// stored so that a repeated command is recognized and an offline phone can report that it played.
const (
	TrackQueued   TrackStatus = "queued"
	TrackBattling TrackStatus = "battling"
	TrackPlaying  TrackStatus = "playing"
	TrackPlayed   TrackStatus = "played"
	TrackRemoved  TrackStatus = "removed"
	TrackRetired  TrackStatus = "retired"
)

// HostRequester is the RequestedBy value of the host's tracks.
const HostRequester = "host"

// Track is a song requested in a room.
type Track struct {
	Song
	ID     string
	RoomID string
	// RequestedBy is a guest id or HostRequester.
	RequestedBy string
	// CommandID is the id of the command that added the track. It is never sent to a client.
	CommandID    string
	RequestedAt  time.Time
	EndedAt      time.Time
	Status       TrackStatus
	IsSeed       bool
	IsFallback   bool
	IsUnplayable bool
	// Wins is the number of battles that this track won.
	Wins int
	// Sequence is the arrival order, from 1.
	Sequence int
	// PlayIndex is the play order from 1, or 0 before the track starts.
	PlayIndex int
	Votes     int // Derived. Voting-mode votes only.
	Priority  int // Derived. The queue sorts by it in descending order, then by Sequence.
}

// Vote is a Voting-mode vote if BattleID is empty, and otherwise a vote in that battle.
// TrackID, GuestID and BattleID together are its key.
type Vote struct {
	RoomID   string
	TrackID  string
	GuestID  string
	BattleID string
	CastAt   time.Time
}

// BattleStatus tells whether a battle accepts votes.
type BattleStatus string

// The battle statuses.
const (
	BattleOpen    BattleStatus = "open"
	BattleDecided BattleStatus = "decided"
)

// NoClosingPosition is the ClosingPositionMs of a battle that no position report can close.
const NoClosingPosition = -1

// Battle is the contest for the next track. A room has at most one.
type Battle struct {
	ID     string
	RoomID string
	// TrackAID is the earlier request of the pair, which wins a tie.
	TrackAID      string
	TrackBID      string
	Status        BattleStatus
	WinnerTrackID string
	// IsProvisional is true if the battle opened as the current track started, until the phone
	// reports that track's position. A phone that replays offline advances never does.
	IsProvisional bool
	// ChampionGuestID is the defending champion while the battle is open, and the resulting
	// champion once it is decided.
	ChampionGuestID   string
	VotesA            int // Derived.
	VotesB            int // Derived.
	ClosingPositionMs int // Derived. NoClosingPosition if a seed is queued or the duration is 0.
}

// BlockedSong is a song that guests cannot request. Its key in a room is CatalogID.
type BlockedSong struct {
	CatalogID string
	Title     string
	Artist    string
}

// Records are all stored rows of one room. The slices may be in any order.
type Records struct {
	Room   Room
	Guests []Guest
	// Tracks includes the removed tracks.
	Tracks []Track
	// Votes may omit RoomID and CastAt, which Restore does not read.
	Votes []Vote
	// Battle is the battle that Room.BattleID names, or nil.
	Battle       *Battle
	BlockedSongs []BlockedSong
}
