package room

import "fmt"

// ErrorCode is a value of the contract's ErrorCode.
type ErrorCode string

// The codes with which the rules reject a command.
const (
	CodeInvalidRequest      ErrorCode = "invalid_request"
	CodeUnauthorized        ErrorCode = "unauthorized"
	CodeForbidden           ErrorCode = "forbidden"
	CodeNameEmpty           ErrorCode = "name_empty"
	CodeNameTooLong         ErrorCode = "name_too_long"
	CodeRoomNotFound        ErrorCode = "room_not_found"
	CodeRoomFull            ErrorCode = "room_full"
	CodeRoomLocked          ErrorCode = "room_locked"
	CodeGuestKicked         ErrorCode = "guest_kicked"
	CodeGuestNotFound       ErrorCode = "guest_not_found"
	CodeTrackNotFound       ErrorCode = "track_not_found"
	CodeTrackNotQueued      ErrorCode = "track_not_queued"
	CodeSongNotFound        ErrorCode = "song_not_found"
	CodeSongQueued          ErrorCode = "song_queued"
	CodeSongPlaying         ErrorCode = "song_playing"
	CodeSongBlocked         ErrorCode = "song_blocked"
	CodeSongExplicit        ErrorCode = "song_explicit"
	CodeSongTooLong         ErrorCode = "song_too_long"
	CodeSongInCooldown      ErrorCode = "song_in_cooldown"
	CodeRequestLimitReached ErrorCode = "request_limit_reached"
	CodeRequestsPaused      ErrorCode = "requests_paused"
	CodeQueueFull           ErrorCode = "queue_full"
	CodeFallbackNotNeeded   ErrorCode = "fallback_not_needed"
	CodeVotingDisabled      ErrorCode = "voting_disabled"
	CodeBattleClosed        ErrorCode = "battle_closed"
	CodeNotPlaybackDevice   ErrorCode = "not_playback_device"
)

// RejectionError is the type of every error that this package returns.
type RejectionError struct {
	Code ErrorCode
	// Message is for developers. It holds no name, token or search term, so it can be logged.
	Message string
}

func (rejection *RejectionError) Error() string {
	return string(rejection.Code) + ": " + rejection.Message
}

func reject(code ErrorCode, format string, arguments ...any) error {
	return &RejectionError{Code: code, Message: fmt.Sprintf(format, arguments...)}
}
