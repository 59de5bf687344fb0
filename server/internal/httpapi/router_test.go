package httpapi_test

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"auxpopuli/server/internal/app"
	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/sockettest"
)

func TestMain(m *testing.M) {
	app.SetRedisLogger(slog.New(slog.DiscardHandler))
	// go-redis ends its reconnection goroutine up to 1 s after the client is closed.
	goleak.VerifyTestMain(m, goleak.IgnoreAnyFunction("github.com/redis/go-redis/v9/internal/pool.(*ConnPool).tryDial"))
}

func TestEveryPageRouteServesTheGuestPage(t *testing.T) {
	s := startServer(t)
	for _, path := range []string{"/", "/r/K7MQ4X", "/r/K7MQ4X/", "/r/K7MQ4X/display", "/r/K7MQ4X/poster"} {
		actual := s.sendJSON(http.MethodGet, path, "", nil)

		require.Equal(t, guestPageHTML, string(actual.body), path)
		require.Contains(t, actual.header.Get("Content-Security-Policy"), "default-src 'self'", path)
	}
}

func TestAssetIsServed(t *testing.T) {
	actual := startServer(t).sendJSON(http.MethodGet, "/assets/app.js", "", nil)

	require.Equal(t, http.StatusOK, actual.status)
}

func TestMissingAssetIsNotFound(t *testing.T) {
	actual := startServer(t).sendJSON(http.MethodGet, "/assets/old.js", "", nil)

	requireFailure(t, http.StatusNotFound, protocol.ErrorCodeNotFound, actual)
}

func TestMistypedAddressInABrowserLeadsToTheGuestPage(t *testing.T) {
	s := startServer(t)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, s.http.URL+"/join", nil)
	require.NoError(t, err)
	request.Header.Set("Accept", "text/html")

	require.Equal(t, guestPageHTML, string(s.sendRequest(request).body))
}

func TestDatabaseFailureAffectsReadinessButNotHealth(t *testing.T) {
	s := startServer(t, func(options *app.Options) {
		options.Storage.PingDatabase = func(context.Context) error { return errors.New("dial db.internal") }
	})

	readiness := s.sendJSON(http.MethodGet, "/readyz", "", nil)

	requireFailure(t, http.StatusServiceUnavailable, protocol.ErrorCodeUnavailable, readiness)
	require.NotContains(t, string(readiness.body), "db.internal")
	requireSuccess(t, s.sendJSON(http.MethodGet, "/healthz", "", nil))
}

func TestPanicBecomesAnInternalErrorAndLogsNoQuery(t *testing.T) {
	s := startServer(t, func(options *app.Options) {
		options.Storage.PingDatabase = func(context.Context) error { panic("nil pool") }
	})

	actual := s.sendJSON(http.MethodGet, "/readyz?token=secret-value", "", nil)

	requireFailure(t, http.StatusInternalServerError, protocol.ErrorCodeInternal, actual)
	require.Contains(t, s.readLog(), "nil pool")
	require.NotContains(t, s.readLog(), "secret-value")
}

func TestLogHoldsNoTokenEmailGuestNameOrSearchTerm(t *testing.T) {
	const guestName, searchTerm = "Zephyrine", "quixotic"
	s := startServer(t)
	p := s.startParty()
	s.requestResetCode(p.testHost)
	session := s.joinRoom(p, guestName)
	hostSocket, guestSocket := s.connectHost(p), s.connectGuest(p, session)
	commandID := guestSocket.Send("search", object{"term": searchTerm})
	hostSocket.AnswerSearch(seedSong)
	guestSocket.WaitForAck(commandID)
	guestSocket.Execute("search", object{"term": []string{searchTerm}})
	sockettest.Dial(t, sockettest.BuildURL(s.http.URL, unknownCode, session.SessionToken, "")).WaitForClose()
	s.sendJSON(http.MethodPost, "/auth/login", "", object{"email": []string{p.email}, "password": password})
	s.sendJSON(http.MethodPost, p.roomPath+"/join", "", object{"name": guestName, "joinId": guestName})
	s.sendJSON(http.MethodGet, "/"+guestName+"?token="+p.token, "", nil)

	actual := s.readLog()

	require.Contains(t, actual, `"route":"POST /rooms/:code/join"`)
	for _, secret := range []string{p.token, session.SessionToken, p.email, password, guestName, searchTerm, p.room.Code} {
		require.NotContains(t, actual, secret)
	}
}
