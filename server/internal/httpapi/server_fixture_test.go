package httpapi_test

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"
	"testing/fstest"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"auxpopuli/server/dev/fakes"
	"auxpopuli/server/dev/memory"
	"auxpopuli/server/internal/app"
	"auxpopuli/server/internal/protocol"
)

const guestPageHTML = "<!doctype html>"

type object = map[string]any

// testServer is the whole app behind a loopback listener, on in-memory stores by default.
type testServer struct {
	*app.App

	t                *testing.T
	http             *httptest.Server
	clock            *fakes.OffsetClock
	mailbox          *fakes.Mailbox
	artworkDirectory string
	logPath          string
	// forwardedFor is sent as X-Forwarded-For with every request.
	forwardedFor string
}

type response struct {
	status int
	header http.Header
	body   []byte
}

func startServer(t *testing.T, overrides ...func(*app.Options)) *testServer {
	t.Helper()
	s := &testServer{t: t, clock: fakes.NewOffsetClock(), mailbox: fakes.NewMailbox(io.Discard), artworkDirectory: t.TempDir()}
	s.logPath = filepath.Join(t.TempDir(), "server.log")
	logFile, err := os.Create(s.logPath)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, logFile.Close()) })

	options := app.Options{
		Storage: app.Storage{
			Accounts:     memory.NewAccountStore(),
			Rooms:        memory.NewRoomStore(),
			PingDatabase: func(context.Context) error { return nil },
		},
		Clock:                s.clock,
		Logger:               slog.New(slog.NewJSONHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Metrics:              prometheus.NewRegistry(),
		PublicURL:            "https://party.test",
		ArtworkDirectory:     s.artworkDirectory,
		GuestPageFiles:       fstest.MapFS{"index.html": {Data: []byte(guestPageHTML)}, "assets/app.js": {}},
		JWTKey:               fakes.JWTKey,
		EmailHashKey:         fakes.EmailHashKey,
		BcryptCost:           bcrypt.MinCost,
		RegistrationsPerHour: 100,
		Mailer:               s.mailbox,
		ReceiptVerifier:      fakes.ReceiptVerifier{},
	}
	for _, override := range overrides {
		override(&options)
	}
	s.App, err = app.Start(t.Context(), options)
	require.NoError(t, err)
	s.http = httptest.NewServer(s.Handler)
	t.Cleanup(func() {
		s.http.Close()
		require.NoError(t, s.Shutdown(context.Background()))
	})
	return s
}

// sendJSON omits the Authorization header for an empty token, and the body for a nil one.
func (s *testServer) sendJSON(method, path, token string, body any) response {
	s.t.Helper()
	if body == nil {
		return s.sendBytes(method, path, token, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(s.t, err)
	return s.sendBytes(method, path, token, "application/json", encoded)
}

func (s *testServer) sendBytes(method, path, token, contentType string, body []byte) response {
	s.t.Helper()
	request, err := http.NewRequestWithContext(s.t.Context(), method, s.http.URL+path, bytes.NewReader(body))
	require.NoError(s.t, err)
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("X-Forwarded-For", s.forwardedFor)
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	return s.sendRequest(request)
}

func (s *testServer) sendRequest(request *http.Request) response {
	s.t.Helper()
	received, err := s.http.Client().Do(request)
	require.NoError(s.t, err)
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	require.NoError(s.t, err)
	return response{status: received.StatusCode, header: received.Header, body: body}
}

// readLog waits for the requests in progress, and accepts no later one.
func (s *testServer) readLog() string {
	s.t.Helper()
	s.http.Close()
	content, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(content)
}

// getErrorCode returns "" for a successful response.
func (r response) getErrorCode() protocol.ErrorCode {
	var failure protocol.ErrorBody
	if r.status >= http.StatusMultipleChoices && (json.Unmarshal(r.body, &failure) != nil || failure.Code == "") {
		return protocol.ErrorCode("not an ErrorBody: " + string(r.body))
	}
	return failure.Code
}

func decodeSuccess[Body any](t *testing.T, actual response) Body {
	t.Helper()
	requireSuccess(t, actual)
	var body Body
	require.NoError(t, json.Unmarshal(actual.body, &body))
	return body
}

func requireSuccess(t *testing.T, actual response) {
	t.Helper()
	require.Empty(t, actual.getErrorCode(), string(actual.body))
}

func requireFailure(t *testing.T, expectedStatus int, expectedCode protocol.ErrorCode, actual response) {
	t.Helper()
	require.Equal(t, expectedCode, actual.getErrorCode(), string(actual.body))
	require.Equal(t, expectedStatus, actual.status)
}
