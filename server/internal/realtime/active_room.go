package realtime

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/wire"
)

// activeRoom is a room in use on this instance: its goroutine, cached state and sockets.
type activeRoom struct {
	RoomSummary
	hub           *Hub
	inbox         inbox
	relay         *relay
	remoteCommits chan *Commit
	// stopped is closed when the goroutine has ended.
	stopped chan struct{}
	// activatedAt is guarded by hub.mutex.
	activatedAt time.Time

	// Only the room's goroutine uses the remaining fields.

	// state is nil before the first transaction and after a failed one.
	state *room.State
	// version is the roomVersion of state, and of the last frame that the sessions received.
	version int64
	// earlyCommits holds, by version, the remote commits whose predecessor has not arrived.
	earlyCommits map[int64]*Commit
	// snapshot caches the part of the state event that all viewers share, or is nil.
	snapshot wire.SharedSnapshot
	// sessions is in connection order.
	sessions   []*session
	rateLimits map[tokenOwner]*rateLimits
}

func newActiveRoom(hub *Hub, summary RoomSummary) *activeRoom {
	return &activeRoom{
		RoomSummary:   summary,
		hub:           hub,
		inbox:         inbox{changed: make(chan struct{}, 1)},
		relay:         newRelay(),
		remoteCommits: make(chan *Commit, maxQueuedRemoteCommits),
		stopped:       make(chan struct{}),
		earlyCommits:  map[int64]*Commit{},
		rateLimits:    map[tokenOwner]*rateLimits{},
	}
}

func (r *activeRoom) run() {
	r.hub.metrics.activeRooms.Inc()
	for {
		select {
		case <-r.inbox.changed:
		case commit := <-r.remoteCommits:
			r.mergeRemoteCommit(commit)
		}
		tasks, closeCode := r.inbox.take()
		r.processBatch(tasks)
		if closeCode != 0 {
			r.stop(closeCode)
			return
		}
	}
}

func (r *activeRoom) stop(closeCode protocol.CloseCode) {
	r.hub.removeActiveRoom(r)
	r.hub.metrics.activeRooms.Dec()
	for _, member := range r.sessions {
		member.conn.Close(closeCode)
	}
	close(r.stopped)
}

// processBatch commits the tasks' commands together, and then completes the tasks in order.
func (r *activeRoom) processBatch(tasks []task) {
	outcomes := make([]outcome, len(tasks))
	var err error
	switch {
	case r.isExpired(r.hub.getNow()):
		r.inbox.close(protocol.CloseCodeExpired)
		err = errRoomNotOpen
	case r.needsTransaction(tasks):
		err = r.commitBatch(tasks, outcomes)
	}
	for index, current := range tasks {
		if err != nil {
			outcomes[index] = outcome{err: err}
		}
		if current.complete != nil {
			current.complete(outcomes[index])
		}
	}
	// A guest who leaves gets the acknowledgment before the close frame.
	if err == nil {
		r.closeUnauthorizedSessions()
	}
}

func (r *activeRoom) needsTransaction(tasks []task) bool {
	if r.state == nil || len(r.earlyCommits) > 0 {
		return true
	}
	if slices.ContainsFunc(tasks, func(next task) bool { return next.command != nil || next.needsLatestState }) {
		return true
	}
	command, _ := r.getPresenceCommand(r.hub.getNow())
	return command != nil
}

// submit queues a task that needs no handling if the room has stopped.
func (r *activeRoom) submit(next task) {
	// A stopped room has closed its sockets, and the periodic check repeats a refused command.
	_ = r.inbox.push(next)
}

// execute queues a task and waits until read has run on the room's goroutine, which it does only
// if the task succeeds. The caller may use what read wrote only if the error is nil.
func (r *activeRoom) execute(ctx context.Context, next task, read func(room.Result) error) error {
	done := make(chan error, 1)
	next.complete = func(result outcome) {
		if result.err == nil {
			result.err = read(result.result)
		}
		done <- result.err
	}
	if err := r.inbox.push(next); err != nil {
		return err
	}
	select {
	case err := <-done:
		return err
	case <-ctx.Done():
		return fmt.Errorf("wait for room: roomID=%s: %w", r.ID, ctx.Err())
	}
}

// readRoom returns the room's record, with the commits of every instance.
func (r *activeRoom) readRoom(ctx context.Context) (room.Room, error) {
	var record room.Room
	err := r.execute(ctx, task{needsLatestState: true}, func(room.Result) error {
		record = r.state.GetRoom()
		return nil
	})
	if err != nil {
		return room.Room{}, err
	}
	return record, nil
}

func (s RoomSummary) isExpired(now time.Time) bool {
	return room.Room{ExpiresAt: s.ExpiresAt}.IsExpired(now)
}

// getDeletionCloseCode returns the close code for a room whose rows are gone.
func (s RoomSummary) getDeletionCloseCode(now time.Time) protocol.CloseCode {
	if s.isExpired(now) {
		return protocol.CloseCodeExpired
	}
	return protocol.CloseCodeEnded
}

// translateStoreError replaces ErrRoomNotFound with the error that a client sees.
func translateStoreError(err error) error {
	if errors.Is(err, ErrRoomNotFound) {
		return errRoomNotOpen
	}
	return err
}
