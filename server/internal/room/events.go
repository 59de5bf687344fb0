package room

// EventType names the cause of an event. Its values are the contract's.
type EventType string

// The event types.
const (
	EventJoin         EventType = "join"
	EventLeave        EventType = "leave"
	EventKick         EventType = "kick"
	EventRequest      EventType = "request"
	EventVote         EventType = "vote"
	EventRemove       EventType = "remove"
	EventPlay         EventType = "play"
	EventPause        EventType = "pause"
	EventSkip         EventType = "skip"
	EventPosition     EventType = "position"
	EventModeChange   EventType = "modeChange"
	EventBattleResult EventType = "battleResult"
	EventSettings     EventType = "settings"
	EventHostPresence EventType = "hostPresence"
)

// Event is one step of a command. It holds copies, which later commands do not change.
type Event struct {
	Type EventType
	// Vote is set for EventVote, and Changes for every other type.
	Vote    *VoteChange
	Changes Changes
}

// Changes are the records that an event changed, with their values after it.
type Changes struct {
	Room   *Room
	Guests []Guest
	Tracks []Track
	Battle *Battle
	// BlockedSongs is nil if the list is unchanged, and otherwise the whole list, possibly empty.
	BlockedSongs []BlockedSong
}

// VoteChange is the effect of a vote.
type VoteChange struct {
	TrackID     string
	GuestID     string
	IsVoted     bool
	Votes       int
	Priority    int
	NextTrackID string
	// Battle is set for a battle vote only.
	Battle *Battle
}

// Result is the outcome of an accepted command.
type Result struct {
	// Events is empty if and only if the command changed nothing.
	Events []Event
	// Guest is set by Join. Its TokenHash tells which of the command's tokens is the guest's.
	Guest Guest
}

// Writes are the net changes to the stored records. A store applies them in field order, in one
// transaction. Deleting a row that does not exist is not an error.
type Writes struct {
	// Room replaces the room's row, unless it is nil.
	Room *Room
	// Guests and Tracks are inserted, or replace the rows with the same ID.
	Guests []Guest
	Tracks []Track
	// DeletedBattleID names a battle to delete together with its votes.
	DeletedBattleID string
	// Battle is inserted, or replaces the row with the same ID, unless it is nil.
	Battle        *Battle
	DeletedVotes  []Vote
	InsertedVotes []Vote
	// BlockedSongs replaces the whole list, unless it is nil.
	BlockedSongs []BlockedSong
}

// Snapshot is what every client of a room may see.
type Snapshot struct {
	Room Room
	// Guests and Tracks are in Sequence order. Tracks omits the removed tracks.
	Guests       []Guest
	Tracks       []Track
	Battle       *Battle
	BlockedSongs []BlockedSong
}

// GuestVotes are the votes of one guest.
type GuestVotes struct {
	// TrackIDs holds the Voting-mode votes. It is never nil.
	TrackIDs      []string
	BattleTrackID string
}
