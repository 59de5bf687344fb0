package realtime

import (
	"context"
	"errors"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/socket"
	"auxpopuli/server/internal/wire"
)

const (
	maxGuestMessageBytes = 16 << 10
	maxHostMessageBytes  = 128 << 10
)

// session is an authenticated socket. Its fields do not change after attachSession.
type session struct {
	conn   *socket.Conn
	room   *activeRoom
	actor  room.Actor
	limits *rateLimits
	// hostToken is kept so that a revocation can be detected.
	hostToken string
}

func (s *session) getTokenOwner() tokenOwner {
	return tokenOwner{role: s.actor.Role, guestID: s.actor.GuestID}
}

func (s *session) getMaxMessageBytes() int {
	if s.actor.Role == room.RoleHost {
		return maxHostMessageBytes
	}
	return maxGuestMessageBytes
}

// run reads the socket until it ends.
func (s *session) run() {
	connections := s.room.hub.metrics.connections.WithLabelValues(string(s.actor.Role))
	connections.Inc()
	defer connections.Dec()
	if s.actor.Role == room.RoleHost {
		s.room.hub.addHostSession(s)
		defer s.room.hub.removeHostSession(s)
		defer s.room.submit(task{command: room.DisconnectHost{}, actor: s.actor})
	}
	s.conn.ReadMessages(s.getMaxMessageBytes(), s)
	s.room.submit(task{complete: func(outcome) { s.room.detachSession(s) }})
}

// HandleOversizedMessage implements socket.Handler.
func (s *session) HandleOversizedMessage() {
	if s.admitMessage(wire.Command{}) {
		s.acknowledge(wire.Command{}, wire.NewError(protocol.ErrorCodeTooLarge, "the message exceeds %d bytes", s.getMaxMessageBytes()))
	}
}

// HandleMessage implements socket.Handler.
func (s *session) HandleMessage(data []byte) {
	command, err := s.room.hub.decoder.DecodeCommand(data, s.actor.Role)
	if !s.admitMessage(command) {
		return
	}
	if err == nil {
		err = s.dispatchCommand(command)
	}
	if err != nil {
		s.acknowledge(command, err)
	}
}

// admitMessage applies the rate limit, and responds by itself if it reports false.
func (s *session) admitMessage(command wire.Command) bool {
	now := s.room.hub.clock.Now()
	if s.limits.messages.AllowN(now, 1) {
		return true
	}
	s.acknowledge(command, errRateLimited)
	if !s.limits.violations.AllowN(now, 1) {
		s.conn.Close(protocol.CloseCodeRateLimited)
	}
	return false
}

// dispatchCommand starts a command, which is acknowledged later unless an error is returned.
// The song queries run here, on the socket's goroutine, which keeps them off the room's
// goroutine and keeps the socket's commands in order.
func (s *session) dispatchCommand(command wire.Command) error {
	ctx, hub := context.Background(), s.room.hub
	switch payload := command.Payload.(type) {
	case wire.Heartbeat:
		s.conn.Send(wire.EncodeHeartbeat(hub.getNow()))
		return nil
	case wire.Search:
		return s.startSearch(command, payload.Term)
	case wire.SearchResult:
		hub.goroutines.Go(func() { s.acknowledge(command, s.room.completeSearch(ctx, payload)) })
		return nil
	case wire.SongRequest:
		// An unknown song stays the zero value, so that the rules choose the rejection.
		song, err := hub.store.FindSong(ctx, s.room.ID, payload.CatalogID)
		if err != nil && !errors.Is(err, ErrSongNotFound) {
			hub.logFailure("find requested song", err)
			return err
		}
		return s.queueCommand(command, room.Request{CommandID: command.ID, Song: song})
	case room.Enqueue:
		if _, err := s.room.saveSongs(ctx, []room.Song{payload.Song}); err != nil {
			return err
		}
		return s.queueCommand(command, payload)
	case room.Command:
		return s.queueCommand(command, payload)
	default:
		return wire.NewError(protocol.ErrorCodeInternal, "no handler for the command: type=%s", command.Type)
	}
}

func (s *session) queueCommand(command wire.Command, change room.Command) error {
	return s.room.inbox.push(task{
		command:  change,
		actor:    s.actor,
		complete: func(result outcome) { s.acknowledge(command, result.err) },
	})
}

func (s *session) acknowledge(command wire.Command, err error) {
	s.sendAck(command, nil, err)
}

func (s *session) sendAck(command wire.Command, search *protocol.SearchResponse, err error) {
	// The socket is about to close, and the client sends an unacknowledged command again.
	if errors.Is(err, errShuttingDown) {
		return
	}
	ack, resultLabel := protocol.Acknowledgment{CommandID: command.ID, Search: search}, "ok"
	if err != nil {
		ack.Error = new(wire.GetErrorBody(err))
		resultLabel = string(ack.Error.Code)
	}
	s.room.hub.metrics.commands.WithLabelValues(command.Type, resultLabel).Inc()
	s.conn.Send(wire.EncodeAck(ack))
}

func (h *Hub) addHostSession(host *session) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.hostSessions[host] = struct{}{}
}

func (h *Hub) removeHostSession(host *session) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.hostSessions, host)
}
