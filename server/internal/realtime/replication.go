package realtime

import (
	"fmt"
	"time"

	"auxpopuli/server/internal/room"
)

const (
	maxQueuedRemoteCommits = 256
	// remoteCommitTimeout is how long a transaction waits for the notification of another
	// instance's commit. The row lock is released before that notification is published, so it is
	// often a moment late, and a reload would send a snapshot to every client.
	remoteCommitTimeout = 50 * time.Millisecond
)

// receiveCommit queues another instance's commit. It is safe to call from any goroutine.
func (r *activeRoom) receiveCommit(commit *Commit) {
	select {
	case r.remoteCommits <- commit:
	default:
		// The room is behind, and its next transaction reloads it.
	}
}

// mergeRemoteCommit applies and forwards every commit that now follows without a gap.
func (r *activeRoom) mergeRemoteCommit(commit *Commit) {
	if r.state == nil || commit.Version <= r.version {
		return
	}
	r.earlyCommits[commit.Version] = commit
	for next := r.earlyCommits[r.version+1]; next != nil; next = r.earlyCommits[r.version+1] {
		delete(r.earlyCommits, next.Version)
		r.state.MergeWrites(next.Writes)
		r.broadcastCommit(next)
		r.closeUnauthorizedSessions()
	}
}

// synchronize brings the cache and the sessions to the locked version.
func (r *activeRoom) synchronize(locked LockedRoom) error {
	if r.state != nil && r.version < locked.Version {
		r.waitForRemoteCommits(locked.Version)
	}
	clear(r.earlyCommits)
	if r.state != nil && r.version == locked.Version {
		return nil
	}

	records, err := locked.LoadRecords()
	if err != nil {
		return fmt.Errorf("reload room: version=%d: %w", locked.Version, err)
	}
	r.hub.metrics.roomLoads.Inc()
	r.state = room.Restore(records)
	if r.version != locked.Version {
		r.version, r.snapshot = locked.Version, nil
		r.closeUnauthorizedSessions()
		for _, member := range r.sessions {
			r.sendSnapshot(member)
		}
	}
	return nil
}

// waitForRemoteCommits uses real time, since it waits for the network while holding a row lock.
func (r *activeRoom) waitForRemoteCommits(version int64) {
	timeout := time.After(remoteCommitTimeout)
	for r.version < version {
		select {
		case commit := <-r.remoteCommits:
			r.mergeRemoteCommit(commit)
		case <-timeout:
			return
		}
	}
}
