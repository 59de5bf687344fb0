package realtime

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/wire"
)

// maxCreateAttempts bounds the retries after a code collision.
const maxCreateAttempts = 5

// CreateRoom opens a room, or fails with `room_already_open`.
func (h *Hub) CreateRoom(ctx context.Context, hostID string, isPassActive bool, request protocol.NewRoom) (protocol.Room, error) {
	newRoom := wire.ConvertNewRoom(request)
	newRoom.HostID, newRoom.IsPassActive = hostID, isPassActive
	for range maxCreateAttempts {
		newRoom.Code = generateCode()
		records, err := room.Create(newRoom, room.Input{Now: h.getNow(), GenerateID: generateID})
		if err != nil {
			return protocol.Room{}, err
		}
		err = h.store.CreateRoom(ctx, records.Room, records.Tracks)
		if err == nil {
			return h.encoder.ConvertRoom(records.Room), nil
		}
		if errors.Is(err, ErrRoomConflict) {
			err = h.checkHostHasNoRoom(ctx, hostID)
		}
		if err != nil {
			return protocol.Room{}, err
		}
	}
	return protocol.Room{}, fmt.Errorf("create room: attemptCount=%d: %w", maxCreateAttempts, ErrRoomConflict)
}

// checkHostHasNoRoom erases an expired room that the expiry job has not reached yet.
func (h *Hub) checkHostHasNoRoom(ctx context.Context, hostID string) error {
	existing, err := h.store.FindRoomByHost(ctx, hostID)
	switch {
	case errors.Is(err, ErrRoomNotFound):
		return nil
	case err != nil:
		return err
	case existing.isExpired(h.getNow()):
		return h.eraseRoom(ctx, existing.ID, protocol.CloseCodeExpired)
	default:
		return wire.NewError(protocol.ErrorCodeRoomAlreadyOpen, "the host already has an open room")
	}
}

// EndRoom closes the room's sockets on every instance, and erases its records and files.
func (h *Hub) EndRoom(ctx context.Context, hostID, code string) error {
	summary, err := h.findOwnRoom(ctx, hostID, code)
	if err != nil {
		return err
	}
	return h.eraseRoom(ctx, summary.ID, protocol.CloseCodeEnded)
}

// EndHostRoom is EndRoom for whichever room the host has, if any.
func (h *Hub) EndHostRoom(ctx context.Context, hostID string) error {
	summary, err := h.store.FindRoomByHost(ctx, hostID)
	if errors.Is(err, ErrRoomNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return h.eraseRoom(ctx, summary.ID, summary.getDeletionCloseCode(h.getNow()))
}

// DeleteExpiredRooms erases every room that has expired at now. It is safe to repeat.
func (h *Hub) DeleteExpiredRooms(ctx context.Context, now time.Time) error {
	roomIDs, err := h.store.ListExpiredRoomIDs(ctx, now)
	failures := []error{err}
	for _, roomID := range roomIDs {
		failures = append(failures, h.eraseRoom(ctx, roomID, protocol.CloseCodeExpired))
	}
	return errors.Join(failures...)
}

// eraseRoom deletes the files before the rows, because a failure can be retried only while the
// rows exist, and again afterwards for an upload that finished in between.
func (h *Hub) eraseRoom(ctx context.Context, roomID string, closeCode protocol.CloseCode) error {
	if err := h.deleteRoomFiles(roomID); err != nil {
		return fmt.Errorf("delete room files: roomID=%s: %w", roomID, err)
	}
	if err := h.store.DeleteRoom(ctx, roomID); err != nil {
		return err
	}
	h.broadcastNotification(Notification{RoomID: roomID, CloseCode: closeCode})
	if err := h.deleteRoomFiles(roomID); err != nil {
		h.logFailure("delete room files", err)
	}
	return nil
}

func generateCode() string {
	var randomBytes [room.CodeLength]byte
	rand.Read(randomBytes[:])
	return room.EncodeCode(randomBytes)
}
