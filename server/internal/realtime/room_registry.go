package realtime

import (
	"maps"
	"slices"

	"auxpopuli/server/internal/protocol"
)

// activateRoom returns the room's goroutine, started if necessary. The room then stays active
// for at least idleRoomTimeout, unless it ends.
func (h *Hub) activateRoom(summary RoomSummary) (*activeRoom, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.lifetime.Err() != nil {
		return nil, errShuttingDown
	}
	active := h.activeRooms[summary.ID]
	if active == nil {
		active = newActiveRoom(h, summary)
		h.activeRooms[summary.ID] = active
		h.goroutines.Go(active.run)
	}
	active.activatedAt = h.clock.Now()
	return active, nil
}

// unloadIfIdle ends the goroutine of a room with no sockets that no request has used recently.
func (h *Hub) unloadIfIdle(active *activeRoom) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.activeRooms[active.ID] == active && h.clock.Since(active.activatedAt) >= idleRoomTimeout {
		delete(h.activeRooms, active.ID)
		active.inbox.close(protocol.CloseCodeUnavailable)
	}
}

func (h *Hub) removeActiveRoom(active *activeRoom) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.activeRooms[active.ID] == active {
		delete(h.activeRooms, active.ID)
	}
}

func (h *Hub) findActiveRoom(roomID string) *activeRoom {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.activeRooms[roomID]
}

func (h *Hub) listActiveRooms() []*activeRoom {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Collect(maps.Values(h.activeRooms))
}
