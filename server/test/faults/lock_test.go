package faults_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"auxpopuli/server/internal/protocol"
)

// heldLock is a transaction of the test. It occupies deployment.db's only connection until release.
type heldLock struct {
	t  *testing.T
	tx *gorm.DB
}

func (d *deployment) acquireLock(statement string, values ...any) heldLock {
	d.t.Helper()
	tx := d.db.WithContext(d.t.Context()).Begin()
	require.NoError(d.t, tx.Exec("SET LOCAL idle_in_transaction_session_timeout = 0").Error)
	require.NoError(d.t, tx.Exec(statement, values...).Error)
	return heldLock{t: d.t, tx: tx}
}

// waitForBlockedSessions waits until sessionCount sessions of the database wait for any lock.
func (l heldLock) waitForBlockedSessions(sessionCount int) {
	l.t.Helper()
	const query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
	waitUntil(l.t, func(c *assert.CollectT) {
		var actual int
		// A transaction otherwise keeps its first view of pg_stat_activity.
		require.NoError(c, l.tx.Exec("SELECT pg_stat_clear_snapshot()").Error)
		require.NoError(c, l.tx.Raw(query).Find(&actual).Error)
		assert.GreaterOrEqual(c, actual, sessionCount)
	})
}

func (l heldLock) release() {
	l.t.Helper()
	require.NoError(l.t, l.tx.Rollback().Error)
}

// blockInTransaction locks the room, sends blocked, and returns once an instance waits for the lock.
func (p *party) blockInTransaction(blocked command) heldLock {
	p.t.Helper()
	lock := p.acquireLock("SELECT FROM rooms FOR NO KEY UPDATE")
	blocked.send()
	blocked.sender.waitUntilQueued()
	lock.waitForBlockedSessions(1)
	return lock
}

func TestEndRoomDoesNotDeadlockWithASearchResult(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	instance := d.startInstance()
	p := d.startParty(instance, 1)
	first, second := p.searchSong(p.guests[0]), p.searchSong(p.guests[0])
	// The result's transaction locks the first song and then waits for the second.
	lock := d.acquireLock("SELECT FROM room_songs WHERE catalog_id = ? FOR UPDATE", second.CatalogID)
	songs := []protocol.Song{first, second, p.buildSong()}
	save := p.host.buildCommand("searchResult", protocol.SearchResultPayload{SearchID: "late", Songs: songs})
	save.send()
	lock.waitForBlockedSessions(1)
	endErrors := make(chan error, 1)
	go func() { endErrors <- instance.EndRoom(t.Context(), p.host.token, p.room.Code) }()
	lock.waitForBlockedSessions(2)

	lock.release()

	require.NoError(t, <-endErrors)
	waitForMetric(t, instance, `auxpopuli_commands_total{result="ok",type="searchResult"}`, 3)
	p.waitForErasure()
}
