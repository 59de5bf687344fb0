package main

import (
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/dev/fakes"
	"auxpopuli/server/dev/testdatabase"
	"auxpopuli/server/dev/testredis"
	"auxpopuli/server/internal/app"
)

func sendDevRequest(method, path, body, remoteAddress string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, path, strings.NewReader(body))
	request.RemoteAddr = remoteAddress
	request.Header.Set("Origin", "http://localhost:8081")
	request.Header.Set("X-Forwarded-For", "127.0.0.1")
	response := httptest.NewRecorder()
	newRouter(&app.App{Handler: http.NotFoundHandler()}, fakes.NewOffsetClock(), fakes.NewMailbox(nil)).ServeHTTP(response, request)
	return response
}

func TestDevRoutesRefuseAPeerThatIsNotLoopback(t *testing.T) {
	require.Equal(t, http.StatusForbidden, sendDevRequest(http.MethodGet, "/dev/mailbox", "", "192.0.2.1:1").Code)
	require.Equal(t, http.StatusForbidden, sendDevRequest(http.MethodPost, "/dev/clock", `{"advanceMs":1}`, "192.0.2.1:1").Code)
}

func TestCORSCoversTheAPIButNotTheMailbox(t *testing.T) {
	api := sendDevRequest(http.MethodGet, "/account", "", "127.0.0.1:1")
	mailbox := sendDevRequest(http.MethodGet, "/dev/mailbox", "", "127.0.0.1:1")

	require.Equal(t, "*", api.Header().Get("Access-Control-Allow-Origin"))
	require.Equal(t, "[]", mailbox.Body.String())
	require.Empty(t, mailbox.Header().Get("Access-Control-Allow-Origin"))
}

func TestClockRejectsMissingOrNegativeAdvance(t *testing.T) {
	for _, body := range []string{`{}`, `{"advanceMs":-1}`} {
		require.Equal(t, http.StatusBadRequest, sendDevRequest(http.MethodPost, "/dev/clock", body, "127.0.0.1:1").Code)
	}
}

func TestPublicURLDefaultsToALoopbackListenAddress(t *testing.T) {
	actual, err := resolvePublicURL("", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1), Port: 4321})

	require.NoError(t, err)
	require.Equal(t, "http://127.0.0.1:4321", actual)
}

func requireOneLineStartupError(t *testing.T, expected string) {
	t.Helper()
	storage := &devStorage{}
	err := storage.open(t.Context(), persistentStorage)
	require.NoError(t, storage.release())
	require.ErrorContains(t, err, expected)
	require.NotContains(t, err.Error(), "\n")
}

func TestMissingPostgreSQLNamesDatabaseURL(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres:///party?host="+url.QueryEscape(t.TempDir()))

	requireOneLineStartupError(t, "start it, or set DATABASE_URL")
}

func TestMissingRedisNamesRedisURL(t *testing.T) {
	redisServer := testredis.Start(t)
	require.NoError(t, redisServer.Stop())
	t.Setenv("REDIS_URL", redisServer.URL)
	t.Setenv("DATABASE_URL", testdatabase.CreateEmpty(t))

	requireOneLineStartupError(t, "start redis-server, or set REDIS_URL")
}

func TestMissingRoleNamesTheCommandThatCreatesIt(t *testing.T) {
	actual := describeDatabaseError(&pgconn.PgError{Code: invalidRoleCode, Message: `role "maya" does not exist`})

	require.ErrorContains(t, actual, "createuser --createdb")
}
