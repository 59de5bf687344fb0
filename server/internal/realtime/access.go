package realtime

import (
	"context"
	"crypto/rand"
	"errors"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/wire"
)

var errNotOwnRoom = wire.NewError(protocol.ErrorCodeForbidden, "the room belongs to another host")

// GetOpenRoom returns the host's room, or nil.
func (h *Hub) GetOpenRoom(ctx context.Context, hostID string) (*protocol.Room, error) {
	summary, err := h.requireOpenRoom(h.store.FindRoomByHost(ctx, hostID))
	var record room.Room
	if err == nil {
		record, err = h.readRoom(ctx, summary)
	}
	if errors.Is(err, errRoomNotOpen) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return new(h.encoder.ConvertRoom(record)), nil
}

// GetRoomPreview returns what anyone with the code may know. Every method of Hub takes a code as
// the user typed it.
func (h *Hub) GetRoomPreview(ctx context.Context, code string) (protocol.RoomPreview, error) {
	summary, err := h.findOpenRoom(ctx, code)
	if err != nil {
		return protocol.RoomPreview{}, err
	}
	record, err := h.readRoom(ctx, summary)
	return protocol.RoomPreview{Name: record.Name, Theme: protocol.ThemeName(record.Theme)}, err
}

// JoinRoom adds a guest, or resumes the one whom the request's joinId or sessionToken identifies.
func (h *Hub) JoinRoom(ctx context.Context, code string, request protocol.JoinRequest) (protocol.GuestSession, error) {
	summary, err := h.findOpenRoom(ctx, code)
	if err != nil {
		return protocol.GuestSession{}, err
	}
	active, err := h.activateRoom(summary)
	if err != nil {
		return protocol.GuestSession{}, err
	}

	if request.JoinID == nil {
		request.JoinID = new(rand.Text())
	}
	token := h.tokens.signGuestToken(summary.ID, *request.JoinID)
	command := room.Join{Name: request.Name, TokenHash: hashToken(token)}
	if request.SessionToken != nil {
		command.ResumeTokenHash = hashToken(*request.SessionToken)
	}
	var guest room.Guest
	err = active.execute(ctx, task{command: command}, func(result room.Result) error {
		guest = result.Guest
		return nil
	})
	if err != nil {
		return protocol.GuestSession{}, err
	}
	if guest.TokenHash == command.ResumeTokenHash {
		token = *request.SessionToken
	}
	return protocol.GuestSession{SessionToken: token, Guest: wire.ConvertGuest(guest)}, nil
}

// CreateDisplayAccess returns the read-only token of the host's room.
func (h *Hub) CreateDisplayAccess(ctx context.Context, hostID, code string) (protocol.DisplayAccess, error) {
	summary, err := h.findOwnRoom(ctx, hostID, code)
	if err != nil {
		return protocol.DisplayAccess{}, err
	}
	token := h.tokens.signDisplayToken(summary.ID)
	displayURL := h.encoder.BuildJoinURL(summary.Code) + "/display#" + token
	return protocol.DisplayAccess{DisplayToken: token, DisplayURL: displayURL}, nil
}

// CheckRoomOpen fails with `room_not_found` if the room is erased or has expired.
func (h *Hub) CheckRoomOpen(ctx context.Context, roomID string) error {
	_, err := h.requireOpenRoom(h.store.FindRoomByID(ctx, roomID))
	return err
}

func (h *Hub) readRoom(ctx context.Context, summary RoomSummary) (room.Room, error) {
	active, err := h.activateRoom(summary)
	if err != nil {
		return room.Room{}, err
	}
	return active.readRoom(ctx)
}

func (h *Hub) findOpenRoom(ctx context.Context, typedCode string) (RoomSummary, error) {
	code, err := room.ParseCode(typedCode)
	if err != nil {
		return RoomSummary{}, errRoomNotOpen
	}
	shared, err, _ := h.codeLookups.Do(code, func() (any, error) {
		return h.store.FindRoomByCode(context.WithoutCancel(ctx), code)
	})
	summary, _ := shared.(RoomSummary)
	return h.requireOpenRoom(summary, err)
}

func (h *Hub) findOwnRoom(ctx context.Context, hostID, typedCode string) (RoomSummary, error) {
	summary, err := h.findOpenRoom(ctx, typedCode)
	if err == nil && summary.HostID != hostID {
		return RoomSummary{}, errNotOwnRoom
	}
	return summary, err
}

// requireOpenRoom takes the result of a Store lookup, and treats an expired room as missing.
func (h *Hub) requireOpenRoom(summary RoomSummary, err error) (RoomSummary, error) {
	if err == nil && summary.isExpired(h.getNow()) {
		return RoomSummary{}, errRoomNotOpen
	}
	return summary, translateStoreError(err)
}
