package realtime

import (
	"context"
	"errors"
	"maps"
	"slices"
	"time"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
)

const (
	roomCheckInterval  = 2 * time.Second
	tokenCheckInterval = 30 * time.Second
	idleRoomTimeout    = time.Minute
)

// CheckHostPresence applies the due presence changes of every active room, and waits for them.
// The Hub does so periodically by itself.
func (h *Hub) CheckHostPresence(ctx context.Context) error {
	var failures []error
	for _, active := range h.listActiveRooms() {
		err := active.execute(ctx, task{}, func(room.Result) error { return nil })
		if !errors.Is(err, errRoomNotOpen) && !errors.Is(err, errShuttingDown) {
			failures = append(failures, err)
		}
	}
	return errors.Join(failures...)
}

// CloseRevokedHostSockets makes every instance verify the tokens of the host's sockets again.
// An instance that misses the notification does so within tokenCheckInterval.
func (h *Hub) CloseRevokedHostSockets(ctx context.Context, hostID string) error {
	h.bus.Publish(Notification{RevokedHostID: hostID})
	return h.closeRevokedSessions(ctx, h.listHostSessions(hostID))
}

func (h *Hub) startPeriodicChecks() {
	h.startTicker(roomCheckInterval, h.checkRequests, h.checkRooms)
	h.startTicker(tokenCheckInterval, nil, func() { h.verifyHostSessions(h.lifetime, "") })
}

// startTicker calls check after each interval and each signal on requests, until Shutdown.
func (h *Hub) startTicker(interval time.Duration, requests <-chan struct{}, check func()) {
	ticker := h.clock.NewTicker(interval)
	h.goroutines.Go(func() {
		defer ticker.Stop()
		for {
			select {
			case <-ticker.Chan():
			case <-requests:
			case <-h.lifetime.Done():
				return
			}
			check()
		}
	})
}

// checkRooms finds the commits and deletions whose notifications were lost, with one query for
// all rooms. Its task also makes each room apply expiry and the presence timeouts.
func (h *Hub) checkRooms() {
	activeRooms := h.listActiveRooms()
	if len(activeRooms) == 0 {
		return
	}
	roomIDs := make([]string, len(activeRooms))
	for index, active := range activeRooms {
		roomIDs[index] = active.ID
	}
	versions, err := h.store.GetVersions(h.lifetime, roomIDs)
	if err != nil {
		h.logFailure("check room versions", err)
		return
	}
	for _, active := range activeRooms {
		if version, exists := versions[active.ID]; exists {
			active.submit(task{complete: func(outcome) { active.completeCheck(version) }})
		} else {
			active.inbox.close(active.getDeletionCloseCode(h.getNow()))
		}
	}
}

func (r *activeRoom) completeCheck(storedVersion int64) {
	// The cached snapshot serves a burst of connections, and is too large to keep in a quiet room.
	r.snapshot = nil
	if r.version < storedVersion {
		r.submit(task{needsLatestState: true})
	}
	if len(r.sessions) == 0 {
		r.hub.unloadIfIdle(r)
	}
}

// verifyHostSessions closes the revoked sessions of one host, or of all if hostID is empty.
func (h *Hub) verifyHostSessions(ctx context.Context, hostID string) {
	if err := h.closeRevokedSessions(ctx, h.listHostSessions(hostID)); err != nil {
		h.logFailure("verify host sessions", err)
	}
}

func (h *Hub) closeRevokedSessions(ctx context.Context, sessions []*session) error {
	for _, host := range sessions {
		_, err := h.verifyHostToken(ctx, host.hostToken)
		if errors.Is(err, ErrInvalidToken) {
			host.conn.Close(protocol.CloseCodeInvalidToken)
		} else if err != nil {
			return err
		}
	}
	return nil
}

// listHostSessions returns the sessions of one host, or of all if hostID is empty.
func (h *Hub) listHostSessions(hostID string) []*session {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.DeleteFunc(slices.Collect(maps.Keys(h.hostSessions)), func(host *session) bool {
		return hostID != "" && host.room.HostID != hostID
	})
}

// logFailure logs an error whose text reaches no caller, unless Shutdown caused it.
func (h *Hub) logFailure(operation string, err error) {
	if !errors.Is(err, context.Canceled) {
		h.logger.Error("room operation failed", "operation", operation, "error", err)
	}
}
