package faults_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"auxpopuli/server/internal/postgres"
	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/test/cluster"
)

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 100 * time.Millisecond

	guestConnectionsSeries = `auxpopuli_connections{role="guest"}`
)

// deployment is one test's cluster, with a connection to its database that passes no proxy.
type deployment struct {
	*cluster.Cluster

	t  *testing.T
	db *gorm.DB
}

// createDeployment fails the test, when it ends, unless every instance that is still running
// exits cleanly on SIGTERM and none has reported a data race.
func createDeployment(t *testing.T) *deployment {
	t.Helper()
	created, err := cluster.Create(t.Context(), executablePath)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, created.Close()) })

	db, err := postgres.Open(t.Context(), created.DatabaseURL, 1)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, postgres.Close(db)) })
	return &deployment{Cluster: created, t: t, db: db}
}

func (d *deployment) startInstance(environment ...string) *cluster.Instance {
	d.t.Helper()
	environment = append(environment, "DATABASE_MAX_CONNECTIONS=2", "GORACE=atexit_sleep_ms=0")
	instance, err := d.StartInstance(d.t.Context(), environment...)
	require.NoError(d.t, err)
	// The instance stops before the proxies that it uses.
	d.t.Cleanup(func() {
		assert.NoError(d.t, instance.Terminate())
		if d.t.Failed() {
			d.t.Logf("end of the log of %s:\n%s", instance.URL, getLogTail(d.readLog(instance)))
		}
	})
	return instance
}

// startInstancePair starts both at once, so they also race to migrate the empty database.
func (d *deployment) startInstancePair(environment ...string) (first, second *cluster.Instance) {
	d.t.Helper()
	var instances [2]*cluster.Instance
	runConcurrently(d.t, len(instances), func(index int) { instances[index] = d.startInstance(environment...) })
	return instances[0], instances[1]
}

func (d *deployment) readLog(instance *cluster.Instance) string {
	d.t.Helper()
	content, err := instance.ReadLog()
	require.NoError(d.t, err)
	return content
}

func getLogTail(content string) string {
	const maxBytes = 4000
	return content[max(0, len(content)-maxBytes):]
}

// runConcurrently starts every call at once, and ends the test if one of them fails.
func runConcurrently(t *testing.T, callCount int, call func(index int)) {
	t.Helper()
	start := make(chan struct{})
	var calls sync.WaitGroup
	for index := range callCount {
		calls.Go(func() {
			<-start
			call(index)
		})
	}
	close(start)
	calls.Wait()
	if t.Failed() {
		t.FailNow()
	}
}

// waitUntil repeats check until none of its assertions fails.
func waitUntil(t *testing.T, check func(*assert.CollectT)) {
	t.Helper()
	require.EventuallyWithT(t, check, waitTimeout, pollInterval)
}

func waitForMetric(t *testing.T, instance *cluster.Instance, series string, expected float64) {
	t.Helper()
	waitUntil(t, func(c *assert.CollectT) {
		actual, err := instance.ReadMetric(t.Context(), series)
		require.NoError(c, err)
		assert.Equal(c, expected, actual, series)
	})
}

func checkEndpoint(t *testing.T, instance *cluster.Instance, path string) error {
	return instance.CallAPI(t.Context(), http.MethodGet, path, "", nil, nil)
}

func requireAPIError(t *testing.T, err error, expected protocol.ErrorCode) {
	t.Helper()
	var actual *cluster.APIError
	require.ErrorAs(t, err, &actual)
	require.Equal(t, expected, actual.Code)
}

// runForEachOutage runs a parallel subtest for each way in which a service fails.
func runForEachOutage(t *testing.T, test func(t *testing.T, startOutage func(*proxy))) {
	t.Helper()
	outages := map[string]func(*proxy){"refused": (*proxy).refuseConnections, "unresponsive": (*proxy).discardTraffic}
	for name, startOutage := range outages {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			test(t, startOutage)
		})
	}
}
