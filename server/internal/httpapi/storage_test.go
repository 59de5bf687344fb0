package httpapi_test

import (
	"encoding/hex"
	"fmt"
	"maps"
	"net/http"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"auxpopuli/server/dev/testdatabase"
	"auxpopuli/server/dev/testredis"
	"auxpopuli/server/internal/app"
	"auxpopuli/server/internal/protocol"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// persistentServer is a testServer on PostgreSQL and Redis.
type persistentServer struct {
	*testServer

	db    *gorm.DB
	redis *redis.Client
}

func startPersistentServer(t *testing.T, redisURL string) persistentServer {
	t.Helper()
	databaseURL := testdatabase.CreateEmpty(t)
	storage, err := app.OpenStorage(t.Context(), databaseURL, 4, redisURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, storage.Close()) })
	s := startServer(t, func(options *app.Options) { options.Storage = storage })
	return persistentServer{testServer: s, db: testdatabase.Connect(t, databaseURL), redis: storage.Redis}
}

// startActiveParty returns a room with a guest, a search, a request, a vote and a cover.
func (s persistentServer) startActiveParty() party {
	s.t.Helper()
	p := s.startParty()
	hostSocket, guestSocket := s.connectHost(p), s.connectGuest(p, s.joinRoom(p, "Maya"))
	commandID := guestSocket.Send("search", object{"term": "quixotic"})
	hostSocket.AnswerSearch(protocol.Song{CatalogID: "second", Title: "Second", DurationMs: 100_000})
	guestSocket.WaitForAck(commandID)
	guestSocket.MustExecute("request", object{"catalogId": "second"})
	guestSocket.MustExecute("vote", object{"trackId": guestSocket.GetReplica().FindTrack("second").ID, "isVoted": true})
	requireSuccess(s.t, s.uploadImage(p.artworkPath, p.token, encodeCover(s.t)))
	return p
}

// readRows returns, by table, the text of every row of application data.
func (s persistentServer) readRows() map[string][]string {
	s.t.Helper()
	tables, err := s.db.Migrator().GetTables()
	require.NoError(s.t, err)
	rowsByTable := map[string][]string{}
	for _, table := range tables {
		var rows []string
		require.NoError(s.t, s.db.Raw("SELECT record::text FROM "+table+" AS record").Scan(&rows).Error)
		if len(rows) > 0 && table != "goose_db_version" && table != "email_key_fingerprints" {
			rowsByTable[table] = rows
		}
	}
	return rowsByTable
}

func (s persistentServer) findRedisKeys(pattern string) []string {
	return s.redis.Keys(s.t.Context(), pattern).Val()
}

func TestErasureLeavesNoRowFileOrRedisKeyOfTheRoom(t *testing.T) {
	cases := map[string]struct {
		erase          func(persistentServer, party)
		expectedTables []string
	}{
		"end room": {func(s persistentServer, p party) {
			requireSuccess(s.t, s.sendJSON(http.MethodDelete, p.roomPath, p.token, nil))
		}, []string{"host_accounts", "password_resets"}},
		"expiry": {func(s persistentServer, _ party) {
			s.clock.Advance(24 * time.Hour)
			require.NoError(s.t, s.DeleteExpiredData(s.t.Context()))
		}, []string{"host_accounts"}},
		"account deletion": {func(s persistentServer, p party) {
			requireSuccess(s.t, s.sendJSON(http.MethodDelete, "/account", p.token, nil))
		}, nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			s := startPersistentServer(t, testredis.Start(t).URL)
			p := s.startActiveParty()
			s.requestResetCode(p.testHost)
			require.Eventually(t, func() bool { return len(s.findRedisKeys("asynq:*:scheduled")) > 0 }, waitTimeout, pollInterval)

			testCase.erase(s, p)

			require.ElementsMatch(t, testCase.expectedTables, slices.Collect(maps.Keys(s.readRows())))
			require.Empty(t, s.listArtworkDirectory())
			require.Empty(t, s.findRedisKeys("*"+p.room.ID+"*"))
			requireFailure(t, http.StatusNotFound, protocol.ErrorCodeRoomNotFound, s.sendJSON(http.MethodGet, p.roomPath, "", nil))
		})
	}
}

func TestDatabaseHoldsNoEmailPasswordTokenOrSearchTerm(t *testing.T) {
	s := startPersistentServer(t, testredis.Start(t).URL)
	p := s.startActiveParty()
	session := s.joinRoom(p, "Sam")

	actual := fmt.Sprint(s.readRows())

	require.Contains(t, actual, "Maya")
	for _, secret := range []string{p.email, password, session.SessionToken, "quixotic"} {
		require.NotContains(t, actual, secret)
		require.NotContains(t, actual, hex.EncodeToString([]byte(secret)))
	}
}

func TestRoomWorksAndExpiresWhileRedisRefusesConnections(t *testing.T) {
	s := startPersistentServer(t, "unix://"+filepath.Join(t.TempDir(), "absent.sock"))
	s.startActiveParty()

	s.clock.Advance(24 * time.Hour)
	require.NoError(t, s.DeleteExpiredData(t.Context()))

	require.NotContains(t, s.readRows(), "rooms")
}
