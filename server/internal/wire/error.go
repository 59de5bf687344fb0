// Package wire translates between the room package's values and the contract's JSON: it decodes
// and validates commands, encodes events, and maps errors to error codes.
package wire

import (
	"errors"
	"fmt"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
)

// Error is a failure that a client may see. Its message never holds text that a user typed.
type Error struct {
	Code    protocol.ErrorCode
	Message string
}

// NewError returns an Error with a formatted message.
func NewError(code protocol.ErrorCode, format string, values ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, values...)}
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// GetErrorBody returns what a client is told about err. An error that is neither an Error nor a
// rejection comes from storage, so it becomes `unavailable` and its text is withheld.
func GetErrorBody(err error) protocol.ErrorBody {
	if wireError, isWireError := errors.AsType[*Error](err); isWireError {
		return protocol.ErrorBody{Code: wireError.Code, Message: wireError.Message}
	}
	if rejection, isRejection := errors.AsType[*room.RejectionError](err); isRejection {
		return protocol.ErrorBody{Code: protocol.ErrorCode(rejection.Code), Message: rejection.Message}
	}
	return protocol.ErrorBody{Code: protocol.ErrorCodeUnavailable, Message: "storage is unavailable; the operation is safe to repeat"}
}

// IsRoomNotFound reports whether a client would receive err as `room_not_found`.
func IsRoomNotFound(err error) bool {
	return err != nil && GetErrorBody(err).Code == protocol.ErrorCodeRoomNotFound
}
