package realtime

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"net/url"
	"regexp"
	"strings"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/socket"
	"auxpopuli/server/internal/wire"
)

// defaultDeviceID is the device of a host socket that names none.
const defaultDeviceID = "default"

var (
	deviceIDPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{1,64}$`)
	errUnknownToken = wire.NewError(protocol.ErrorCodeUnauthorized, "the token is not valid for this room")
)

// ServeSocket handles GET /ws and returns once the socket is authenticated or refused. It always
// responds by itself: browsers cannot read a refused handshake, so it upgrades and then closes
// with a code. The error lets the caller count unknown rooms (`room_not_found`). With
// isRateLimited every refusal closes with CloseCodeRateLimited, so that a client learns nothing
// about a code, while a valid token from the same address still connects.
func (h *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request, isRateLimited bool) error {
	conn, err := h.upgrader.Upgrade(writer, request)
	if err != nil {
		return wire.NewError(protocol.ErrorCodeInvalidRequest, "%v", err)
	}
	if !h.retainLifetime() {
		h.refuseConn(conn, protocol.CloseCodeRestarting)
		return errShuttingDown
	}
	defer h.goroutines.Done()

	// A session that the room has attached must be read, so the request cannot cancel the wait.
	member, err := h.openSession(context.WithoutCancel(request.Context()), conn, request.URL.Query())
	if err != nil {
		h.refuseConn(conn, getRefusalCloseCode(err, isRateLimited))
		return err
	}
	h.goroutines.Go(member.run)
	return nil
}

func (h *Hub) refuseConn(conn *socket.Conn, code protocol.CloseCode) {
	conn.Close(code)
	if !h.startGoroutine(conn.DiscardMessages) {
		conn.DiscardMessages()
	}
}

func getRefusalCloseCode(err error, isRateLimited bool) protocol.CloseCode {
	switch {
	case isRateLimited, errors.Is(err, errRateLimited):
		return protocol.CloseCodeRateLimited
	case errors.Is(err, errRoomNotOpen):
		return protocol.CloseCodeRoomNotFound
	case errors.Is(err, errUnknownToken):
		return protocol.CloseCodeInvalidToken
	case errors.Is(err, errShuttingDown):
		return protocol.CloseCodeRestarting
	default:
		return protocol.CloseCodeUnavailable
	}
}

func (h *Hub) openSession(ctx context.Context, conn *socket.Conn, query url.Values) (*session, error) {
	summary, err := h.findOpenRoom(ctx, query.Get("room"))
	if err != nil {
		return nil, err
	}
	member := &session{conn: conn}
	// The session outlives the request, and must not keep its whole URL in memory.
	token := strings.Clone(query.Get("token"))
	member.actor, err = h.authenticateRole(ctx, summary, token, strings.Clone(query.Get("deviceId")))
	if err != nil {
		return nil, err
	}
	member.room, err = h.activateRoom(summary)
	if err != nil {
		return nil, err
	}

	connect := task{needsLatestState: true}
	if member.actor.Role == room.RoleHost {
		member.hostToken = token
		connect.command, connect.actor = room.ConnectHost{}, member.actor
	}
	return member, member.room.execute(ctx, connect, func(room.Result) error {
		return member.room.attachSession(member, token)
	})
}

// authenticateRole verifies a host's or display's token. A guest's token needs the room's state,
// so attachSession verifies it.
func (h *Hub) authenticateRole(ctx context.Context, summary RoomSummary, token, deviceID string) (room.Actor, error) {
	if strings.HasPrefix(token, guestTokenPrefix) {
		return room.Actor{Role: room.RoleGuest}, nil
	}
	if h.tokens.isDisplayToken(summary.ID, token) {
		return room.Actor{Role: room.RoleDisplay}, nil
	}

	hostID, err := h.verifyHostToken(ctx, token)
	if err != nil && !errors.Is(err, ErrInvalidToken) {
		return room.Actor{}, err
	}
	deviceID = cmp.Or(deviceID, defaultDeviceID)
	if err != nil || hostID != summary.HostID || !deviceIDPattern.MatchString(deviceID) {
		return room.Actor{}, errUnknownToken
	}
	return room.Actor{Role: room.RoleHost, DeviceID: deviceID, ConnectionID: generateID()}, nil
}
