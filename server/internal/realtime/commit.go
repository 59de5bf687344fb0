package realtime

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"auxpopuli/server/internal/room"
)

// commitBatch applies the tasks' commands in one transaction, fills in outcomes, and sends the
// commit's frame. After an error it drops the cache, which may hold uncommitted changes or lack
// a commit whose reply was lost. The next transaction reloads it under the row lock.
func (r *activeRoom) commitBatch(tasks []task, outcomes []outcome) error {
	startedAt := time.Now()
	commit, err := r.runTransaction(tasks, outcomes)
	switch {
	case errors.Is(err, ErrRoomNotFound):
		r.inbox.close(r.getDeletionCloseCode(r.hub.getNow()))
		return errRoomNotOpen
	case err != nil:
		r.state = nil
		r.hub.metrics.failedTransactions.Inc()
		r.hub.logger.Error("room transaction failed", "roomId", r.ID, "taskCount", len(tasks), "error", err)
		return err
	case commit != nil:
		r.hub.metrics.commitSeconds.Observe(time.Since(startedAt).Seconds())
		r.broadcastCommit(commit)
		r.hub.bus.Publish(Notification{RoomID: r.ID, Commit: commit})
	}
	return nil
}

// runTransaction returns a nil Commit if no command changed anything.
func (r *activeRoom) runTransaction(tasks []task, outcomes []outcome) (commit *Commit, err error) {
	// A defect that one room triggers must not end every room of the process.
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("panic: %v\n%s", cause, debug.Stack())
		}
	}()
	// Shutdown does not cancel the transaction, since it drains the queued commands.
	err = r.hub.store.UpdateRoom(context.Background(), r.ID, func(locked LockedRoom) (*room.Writes, error) {
		if err := r.synchronize(locked); err != nil {
			return nil, err
		}
		events := r.applyCommands(tasks, outcomes)
		if len(events) == 0 {
			return nil, nil
		}
		version := locked.Version + 1
		commit = &Commit{Version: version, Frame: r.hub.encoder.EncodeFrame(version, events), Writes: r.state.TakeWrites()}
		return &commit.Writes, nil
	})
	return commit, err
}

// applyCommands applies the tasks' commands and any due presence change to the cached state.
func (r *activeRoom) applyCommands(tasks []task, outcomes []outcome) []room.Event {
	now := r.hub.getNow()
	var events []room.Event
	apply := func(command room.Command, actor room.Actor) outcome {
		if command == nil {
			return outcome{}
		}
		result, err := r.state.Apply(command, room.Input{Actor: actor, Now: now, GenerateID: generateID})
		events = append(events, result.Events...)
		return outcome{result: result, err: err}
	}
	for index, current := range tasks {
		outcomes[index] = apply(current.command, current.actor)
	}
	apply(r.getPresenceCommand(now))
	return events
}

// getPresenceCommand returns the command that the time makes due, or nil. The instance that
// holds the playback connection refreshes the presence, and any instance applies the timeouts.
func (r *activeRoom) getPresenceCommand(now time.Time) (room.Command, room.Actor) {
	record := r.state.GetRoom()
	if now.Sub(record.HostLastSeenAt) >= room.HostRefreshInterval {
		if host := r.findPlaybackSession(); host != nil && host.conn.IsResponsive() {
			return room.RefreshHostPresence{}, host.actor
		}
	}
	if record.GetHostStatus(now) != record.HostStatus {
		return room.CheckHostPresence{}, room.Actor{}
	}
	return nil, room.Actor{}
}

func (r *activeRoom) broadcastCommit(commit *Commit) {
	r.version, r.snapshot = commit.Version, nil
	for _, member := range r.sessions {
		member.conn.Send(commit.Frame)
	}
}
