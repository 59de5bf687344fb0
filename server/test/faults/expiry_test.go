package faults_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
)

func TestExpiredRoomIsErasedWhileRedisRefusesConnections(t *testing.T) {
	checkErasureOfExpiredRoom(t, func(_ *deployment, redisProxy *proxy) { redisProxy.refuseConnections() })
}

func TestExpiredRoomIsErasedWhileRedisIsUnresponsive(t *testing.T) {
	checkErasureOfExpiredRoom(t, func(_ *deployment, redisProxy *proxy) { redisProxy.discardTraffic() })
}

func TestExpiredRoomIsErasedAfterRedisIsEmptied(t *testing.T) {
	checkErasureOfExpiredRoom(t, func(d *deployment, _ *proxy) { d.flushRedis() })
}

func checkErasureOfExpiredRoom(t *testing.T, startFault func(*deployment, *proxy)) {
	d := createDeployment(t)
	redisProxy := d.startRedisProxy()
	instance := d.startInstance(redisProxy.setting)
	p := d.startParty(instance, 2)
	executeAll(t, p.buildVoteRound())
	p.uploadArtwork(instance, p.queueTrack())

	startFault(d, redisProxy)
	// The release entry has a real clock. The new version makes the instance reload the room.
	require.NoError(t, d.db.Exec("UPDATE rooms SET expires_at = created_at, version = version + 1").Error)
	// The scan runs once a minute. Pausing only now lets other tests run during that minute.
	t.Parallel()

	p.waitForErasure()
	// The instance cached the original expiry, so its version check may report the room as ended.
	expected := []protocol.CloseCode{protocol.CloseCodeExpired, protocol.CloseCodeEnded}
	for _, current := range p.listMembers() {
		assert.Contains(t, expected, current.WaitForClose())
	}
}
