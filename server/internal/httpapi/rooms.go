package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"auxpopuli/server/internal/protocol"
)

func (h *handlers) CreateRoom(ctx context.Context, request protocol.CreateRoomRequestObject) (protocol.CreateRoomResponseObject, error) {
	host := getHost(ctx)
	created, err := h.Hub.CreateRoom(ctx, host.ID, host.IsPassActive(h.Clock.Now()), *request.Body)
	if err != nil {
		return nil, err
	}
	h.ScheduleExpiry(created.ExpiresAt)
	h.limits.roomCodes.RecordSuccess(getClientAddress(ctx), created.Code)
	return protocol.CreateRoom201JSONResponse(created), nil
}

func (h *handlers) GetOpenRoom(ctx context.Context, _ protocol.GetOpenRoomRequestObject) (protocol.GetOpenRoomResponseObject, error) {
	openRoom, err := h.Hub.GetOpenRoom(ctx, getHost(ctx).ID)
	if err != nil {
		return nil, err
	}
	if openRoom != nil {
		h.limits.roomCodes.RecordSuccess(getClientAddress(ctx), openRoom.Code)
	}
	return protocol.GetOpenRoom200JSONResponse{Room: openRoom}, nil
}

func (h *handlers) GetRoomPreview(ctx context.Context, request protocol.GetRoomPreviewRequestObject) (protocol.GetRoomPreviewResponseObject, error) {
	var preview protocol.RoomPreview
	err := h.limits.limitRoomLookup(ctx, request.Code, func() (err error) {
		preview, err = h.Hub.GetRoomPreview(ctx, request.Code)
		return err
	})
	return protocol.GetRoomPreview200JSONResponse(preview), err
}

func (h *handlers) JoinRoom(ctx context.Context, request protocol.JoinRoomRequestObject) (protocol.JoinRoomResponseObject, error) {
	var session protocol.GuestSession
	err := h.limits.limitRoomLookup(ctx, request.Code, func() (err error) {
		session, err = h.Hub.JoinRoom(ctx, request.Code, *request.Body)
		return err
	})
	return protocol.JoinRoom200JSONResponse(session), err
}

func (h *handlers) CreateDisplayToken(ctx context.Context, request protocol.CreateDisplayTokenRequestObject) (protocol.CreateDisplayTokenResponseObject, error) {
	var access protocol.DisplayAccess
	err := h.limits.limitRoomLookup(ctx, request.Code, func() (err error) {
		access, err = h.Hub.CreateDisplayAccess(ctx, getHost(ctx).ID, request.Code)
		return err
	})
	return protocol.CreateDisplayToken200JSONResponse(access), err
}

func (h *handlers) EndRoom(ctx context.Context, request protocol.EndRoomRequestObject) (protocol.EndRoomResponseObject, error) {
	err := h.limits.limitRoomLookup(ctx, request.Code, func() error {
		return h.Hub.EndRoom(ctx, getHost(ctx).ID, request.Code)
	})
	return protocol.EndRoom204Response{}, err
}

// serveSocket admits a valid token even from an address that has guessed too many codes.
func (h *handlers) serveSocket(c *gin.Context) {
	address, typedCode := resolveClientAddress(c), c.Query("room")
	isRateLimited := !h.limits.isRoomLookupAllowed(address, typedCode)
	err := h.Hub.ServeSocket(c.Writer, c.Request, isRateLimited)
	if err != nil {
		_ = c.Error(err)
	}
	// A refused attempt revealed nothing, so it does not extend the limit.
	if err == nil || !isRateLimited {
		h.limits.recordRoomLookup(address, typedCode, err)
	}
}
