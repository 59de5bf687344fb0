package room

import "time"

// Role is the kind of client that sent a command.
type Role string

// The roles. A display may send no command.
const (
	RoleHost    Role = "host"
	RoleGuest   Role = "guest"
	RoleDisplay Role = "display"
)

// Actor is the authenticated sender of a command. Join and CheckHostPresence take the zero value.
type Actor struct {
	Role Role
	// GuestID is set for RoleGuest.
	GuestID string
	// DeviceID and ConnectionID are set for RoleHost. ConnectionID is unique per socket.
	DeviceID     string
	ConnectionID string
}

// Input is what a command needs from outside the rules.
type Input struct {
	Actor Actor
	Now   time.Time
	// GenerateID returns a new random id for a room, guest, track or battle.
	GenerateID func() string
}

// Command is a change that [State.Apply] accepts or rejects. Every command is safe to repeat.
type Command interface {
	// apply returns any rejection before its first change to the state.
	apply(change *transition) error
}

// Join adds a guest, or resumes the guest whom either hash identifies.
type Join struct {
	Name string
	// TokenHash is the hash of the token that a new guest receives.
	TokenHash string
	// ResumeTokenHash is the hash of a token from an earlier join. An unknown one is ignored.
	ResumeTokenHash string
}

// Leave frees the sending guest's slot. Their tracks and votes stay.
type Leave struct{}

// Request queues a song for the sending guest.
type Request struct {
	CommandID string
	// Song comes from the room's known songs. The zero value is rejected with CodeSongNotFound.
	Song Song
}

// Withdraw removes a queued track of the sending guest.
type Withdraw struct {
	TrackID string
}

// SetVote sets or clears the sending guest's vote, in a battle if BattleID is not empty.
type SetVote struct {
	TrackID  string
	BattleID string
	IsVoted  bool
}

// EnqueueKind is the kind of track that the host adds.
type EnqueueKind string

// The kinds of host track.
const (
	EnqueueSeed     EnqueueKind = "seed"
	EnqueuePick     EnqueueKind = "pick"
	EnqueueFallback EnqueueKind = "fallback"
)

// Enqueue adds a host track. It cleans Song with [CleanSong].
type Enqueue struct {
	CommandID string
	Song      Song
	Kind      EnqueueKind
}

// PlayerReport is the player's state. It applies only if TrackID is the current track.
type PlayerReport struct {
	TrackID string
	// PositionMs is nil if the report has no position.
	PositionMs *int
	// DurationMs is 0 if the report has no duration.
	DurationMs int
}

// Play reports that playback started or resumed. In an idle room it starts the next track.
type Play PlayerReport

// Pause reports that playback paused. In an idle room it lets requests collect.
type Pause PlayerReport

// ReportPosition reports the progress of the current track.
type ReportPosition PlayerReport

// SkipReason is the cause of an advance.
type SkipReason string

// The skip reasons.
const (
	SkipEnded      SkipReason = "ended"
	SkipSkipped    SkipReason = "skipped"
	SkipUnplayable SkipReason = "unplayable"
)

// Skip advances from EndedTrackID, if that is the current track. It leaves IsPlaying unchanged.
type Skip struct {
	EndedTrackID string
	Reason       SkipReason
	// StartedTrackID is the track that the phone started. If it is empty the rules select one.
	StartedTrackID string
}

// Remove removes a queued or battling track, and optionally blocks its song.
type Remove struct {
	TrackID     string
	ShouldBlock bool
}

// Unblock takes a song off the block list.
type Unblock struct {
	CatalogID string
}

// Kick removes a guest with their waiting tracks and their votes.
type Kick struct {
	GuestID string
}

// ChangeMode changes the mode after the current track. The current mode cancels a pending change.
type ChangeMode struct {
	Mode Mode
}

// UpdateSettings changes the fields that are not nil.
type UpdateSettings struct {
	Theme             *string
	IsFallbackEnabled *bool
	IsExplicitBlocked *bool
	MaxDurationMs     *int
	RepeatCooldownMs  *int
	IsLocked          *bool
	AreRequestsPaused *bool
}

// ConnectHost reports a new host socket. It becomes the playback connection if the room has no
// playback device yet or the socket belongs to that device.
type ConnectHost struct{}

// ClaimPlayback makes the sender's socket the playback connection.
type ClaimPlayback struct{}

// DisconnectHost reports a closed host socket. Only the playback connection has an effect.
type DisconnectHost struct{}

// RefreshHostPresence reports that a host socket is alive. Only the playback connection has an
// effect, and at most once per HostRefreshInterval.
type RefreshHostPresence struct{}

// CheckHostPresence applies the presence timeouts. See [Room.GetHostStatus].
type CheckHostPresence struct{}
