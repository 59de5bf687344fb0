package faults_test

import (
	"crypto/rand"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/sockettest"
)

const postgresOutageDuration = 10 * time.Second

func TestCommandsFailRetryablyDuringPostgresOutageAndThenSucceed(t *testing.T) {
	t.Parallel()
	runForEachOutage(t, func(t *testing.T, startOutage func(*proxy)) {
		d := createDeployment(t)
		postgresProxy := d.startPostgresProxy()
		p := d.startParty(d.startInstance(postgresProxy.setting), 4)
		earlierVotes, votes := p.buildVoteRound(), p.buildVoteRound()
		song := p.searchSong(p.guests[0])
		commands := append([]command{p.guests[0].buildRequest(song)}, votes...)
		executeAll(t, earlierVotes)

		startOutage(postgresProxy)
		outageEnd := time.After(postgresOutageDuration)
		sendAll(commands)
		requireResults(t, commands, protocol.ErrorCodeUnavailable)
		<-outageEnd
		postgresProxy.restore()

		for _, repeated := range commands {
			repeated.executeWithRetry()
		}
		assert.Equal(t, 1, d.countTracks(song))
		p.requireConsistency(append(earlierVotes, votes...)...)
	})
}

func TestJoinAndSocketAreRefusedRetryablyDuringPostgresOutage(t *testing.T) {
	t.Parallel()
	runForEachOutage(t, func(t *testing.T, startOutage func(*proxy)) {
		d := createDeployment(t)
		postgresProxy := d.startPostgresProxy()
		instance := d.startInstance(postgresProxy.setting)
		p := d.startParty(instance, 1)
		vote := p.buildVoteRound()[0]

		startOutage(postgresProxy)
		secondTab := sockettest.Dial(t, p.guests[0].buildSocketURL(instance))
		_, joinError := p.joinRoom(instance, 1)

		requireAPIError(t, joinError, protocol.ErrorCodeUnavailable)
		assert.Equal(t, protocol.CloseCodeUnavailable, secondTab.WaitForClose())
		requireAPIError(t, checkEndpoint(t, instance, "/readyz"), protocol.ErrorCodeUnavailable)
		assert.NoError(t, checkEndpoint(t, instance, "/healthz"))

		postgresProxy.restore()
		waitUntil(t, func(c *assert.CollectT) { assert.NoError(c, checkEndpoint(t, instance, "/readyz")) })
		vote.executeWithRetry()
		p.addGuests(instance, 1)
		p.requireConsistency(vote)
	})
}

func TestSIGTERMDuringPostgresAndRedisOutageExitsCleanly(t *testing.T) {
	t.Parallel()
	runForEachOutage(t, func(t *testing.T, startOutage func(*proxy)) {
		d := createDeployment(t)
		postgresProxy, redisProxy := d.startPostgresProxy(), d.startRedisProxy()
		instance := d.startInstance(postgresProxy.setting, redisProxy.setting)
		p := d.startParty(instance, 2)
		votes := p.buildVoteRound()
		startOutage(postgresProxy)
		startOutage(redisProxy)
		for _, vote := range votes {
			vote.send()
			vote.sender.waitUntilQueued()
		}

		require.NoError(t, instance.Terminate())

		requireCloseCode(t, p.listMembers(), protocol.CloseCodeRestarting)
		assert.Empty(t, filterAcknowledged(t, votes))
	})
}

func TestFailureLogsHoldNoTokenEmailGuestNameOrSearchTerm(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	postgresProxy := d.startPostgresProxy()
	instance := d.startInstance(postgresProxy.setting)
	p := d.startParty(instance, 1)
	guest, vote := p.guests[0], p.buildVoteRound()[0]

	postgresProxy.refuseConnections()
	require.Equal(t, protocol.ErrorCodeUnavailable, vote.execute())
	require.NotNil(t, guest.Execute("search", sockettest.Payload{"term": "guilty pleasure"}).Error)
	for _, current := range p.listMembers() {
		sockettest.Dial(t, current.buildSocketURL(instance)).WaitForClose()
	}
	_, joinError := instance.JoinRoom(t.Context(), p.room.Code, protocol.JoinRequest{Name: "Secret Name"})
	_, registerError := instance.RegisterHost(t.Context(), hostEmail)
	requireAPIError(t, joinError, protocol.ErrorCodeUnavailable)
	requireAPIError(t, registerError, protocol.ErrorCodeUnavailable)
	require.NoError(t, instance.Terminate())

	actual := d.readLog(instance)
	require.Contains(t, actual, `"level":"ERROR"`)
	for _, secret := range []string{guest.token, p.host.token, hostEmail, "Secret Name", "Guest 0", "guilty pleasure"} {
		assert.NotContains(t, actual, secret)
	}
}

// The failed transaction has changed the cached room, in which the repeat would have no effect.
func TestVoteRepeatedAfterConnectionLossInsideItsTransactionIsStored(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	postgresProxy := d.startPostgresProxy()
	p := d.startParty(d.startInstance(postgresProxy.setting), 2)
	vote := p.buildVoteRound()[0]
	lock := d.acquireLock("LOCK TABLE votes IN SHARE MODE")
	vote.send()
	lock.waitForBlockedSessions(1)
	postgresProxy.refuseConnections()
	require.Equal(t, protocol.ErrorCodeUnavailable, vote.waitForResult())
	lock.release()
	postgresProxy.restore()

	vote.executeWithRetry()

	p.requireConsistency(vote)
}

func TestRequestRepeatedAfterLostCommitReplyAddsOneTrack(t *testing.T) {
	t.Parallel()
	for name, shouldClose := range map[string]bool{"connection closes": true, "connection stays open": false} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			d := createDeployment(t)
			postgresProxy := d.startPostgresProxy()
			p := d.startParty(d.startInstance(postgresProxy.setting), 3)
			song := p.searchSong(p.guests[0])
			request := p.guests[0].buildRequest(song)
			postgresProxy.discardCommitReplies(shouldClose)
			require.Equal(t, protocol.ErrorCodeUnavailable, request.execute())
			require.Equal(t, 1, d.countTracks(song))
			postgresProxy.restore()

			request.executeWithRetry()

			assert.Equal(t, 1, d.countTracks(song))
			p.requireConsistency()
		})
	}
}

func TestVoteWithLostCommitReplyReachesEveryClientWithNoRetry(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	postgresProxy := d.startPostgresProxy()
	first, second := d.startInstancePair(postgresProxy.setting)
	p := d.startParty(first, 1)
	p.addGuests(second, 1)
	vote := p.buildVoteRound()[0]

	postgresProxy.discardCommitReplies(true)
	require.Equal(t, protocol.ErrorCodeUnavailable, vote.execute())

	p.requireConsistency(vote)
}

func TestJoinRepeatedAfterLostCommitReplyAddsOneGuest(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	postgresProxy := d.startPostgresProxy()
	instance := d.startInstance(postgresProxy.setting)
	p := d.startParty(instance, 0)
	request := protocol.JoinRequest{Name: "Sam", JoinID: new(rand.Text())}
	postgresProxy.discardCommitReplies(true)
	_, err := instance.JoinRoom(t.Context(), p.room.Code, request)
	requireAPIError(t, err, protocol.ErrorCodeUnavailable)
	require.Equal(t, 1, d.countRows(t, "guests"))
	postgresProxy.restore()

	waitUntil(t, func(c *assert.CollectT) {
		_, err := instance.JoinRoom(t.Context(), p.room.Code, request)
		assert.NoError(c, err)
	})

	assert.Equal(t, 1, d.countRows(t, "guests"))
	p.requireConsistency()
}
