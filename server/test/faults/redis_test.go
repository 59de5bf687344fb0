package faults_test

import (
	"context"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
)

// A Redis call blocks for a second or more when it gets no reply, so operationCount operations in
// sequence cannot finish within sequenceTimeout if each of them waits for one.
const (
	operationCount  = 48
	sequenceTimeout = 45 * time.Second
)

func (d *deployment) connectRedis() *redis.Client {
	client := redis.NewClient(&redis.Options{Network: "unix", Addr: d.Redis.SocketPath})
	d.t.Cleanup(func() { assert.NoError(d.t, client.Close()) })
	return client
}

// flushRedis empties the test's private Redis once it holds the room's expiry task.
func (d *deployment) flushRedis() {
	d.t.Helper()
	client := d.connectRedis()
	waitUntil(d.t, func(c *assert.CollectT) {
		assert.NotEmpty(c, client.Keys(d.t.Context(), "asynq:*:scheduled").Val())
	})
	require.NoError(d.t, client.FlushAll(d.t.Context()).Err())
}

// waitForSubscribers waits until Redis delivers notifications to instanceCount instances.
func (d *deployment) waitForSubscribers(instanceCount int64) {
	d.t.Helper()
	const channel = "auxpopuli:0:rooms"
	client := d.connectRedis()
	waitUntil(d.t, func(c *assert.CollectT) {
		assert.Equal(c, instanceCount, client.PubSubNumSub(d.t.Context(), channel).Val()[channel])
	})
}

// runForEachRedisFault adds the loss of every key to the outages.
func runForEachRedisFault(t *testing.T, test func(d *deployment, setting string, startFault func())) {
	t.Helper()
	runForEachOutage(t, func(t *testing.T, startOutage func(*proxy)) {
		d := createDeployment(t)
		redisProxy := d.startRedisProxy()
		test(d, redisProxy.setting, func() { startOutage(redisProxy) })
	})
	t.Run("emptied", func(t *testing.T) {
		t.Parallel()
		d := createDeployment(t)
		test(d, "REDIS_URL="+d.Redis.URL, d.flushRedis)
	})
}

func TestVotesDoNotWaitForRedisAndReachAnotherInstance(t *testing.T) {
	t.Parallel()
	runForEachRedisFault(t, func(d *deployment, setting string, startFault func()) {
		first, second := d.startInstancePair(setting)
		p := d.startParty(first, 4)
		p.addGuests(second, 4)
		votes := p.buildVoteRounds(operationCount / len(p.guests))

		startFault()
		deadline := time.Now().Add(sequenceTimeout)
		for index, vote := range votes {
			require.Empty(d.t, vote.execute())
			require.True(d.t, time.Now().Before(deadline), "sequenceTimeout=%s passed: index=%d", sequenceTimeout, index)
		}

		p.requireConsistency(votes...)
	})
}

func TestCreateRoomDoesNotWaitForRedis(t *testing.T) {
	t.Parallel()
	runForEachRedisFault(t, func(d *deployment, setting string, startFault func()) {
		instance := d.startInstance(setting)
		p := d.startParty(instance, 0)

		startFault()
		ctx, cancel := context.WithTimeout(d.t.Context(), sequenceTimeout)
		defer cancel()
		for range operationCount {
			require.NoError(d.t, instance.EndRoom(ctx, p.host.token, p.room.Code))
			var err error
			p.room, err = instance.CreateRoom(ctx, p.host.token, protocol.NewRoom{Name: "Next party", Mode: protocol.ModeVoting})
			require.NoError(d.t, err)
		}

		assert.Equal(d.t, 1, d.countRows(d.t, "rooms WHERE id = ?", p.room.ID))
	})
}

func TestInstancesStartWithoutRedisAndRelaySearchOnceItReturns(t *testing.T) {
	t.Parallel()
	runForEachOutage(t, func(t *testing.T, startOutage func(*proxy)) {
		d := createDeployment(t)
		redisProxy := d.startRedisProxy()
		startOutage(redisProxy)
		first, second := d.startInstancePair(redisProxy.setting)
		p := d.startParty(first, 0)
		guest := p.addGuests(second, 1)[0]

		redisProxy.restore()
		d.waitForSubscribers(2)

		assert.Empty(t, guest.buildRequest(p.searchSong(guest)).execute())
		p.requireConsistency()
	})
}
