package main

import (
	"bufio"
	"encoding/json"
	"io"
	"net/http"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/dev/testdatabase"
	"auxpopuli/server/dev/testredis"
	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/sockettest"
)

// With this variable set, the test binary runs main instead of the tests.
const runMainVariable = "AUX_POPULI_RUN_MAIN"

var (
	strongKey   = strings.Repeat("0123456789abcdef", 2)
	credentials = protocol.Credentials{Email: "maya@example.com", Password: "correct horse"}
)

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

// environment is a valid configuration with a database and a Redis of its own.
type environment []string

func createEnvironment(t *testing.T) environment {
	t.Helper()
	return append(os.Environ(),
		runMainVariable+"=1",
		"HTTP_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"LOG_LEVEL=info",
		"SMTP_HOST=",
		"PUBLIC_URL=https://party.test",
		"DATABASE_URL="+testdatabase.CreateEmpty(t),
		"REDIS_URL="+testredis.Start(t).URL,
		"ARTWORK_DIRECTORY="+t.TempDir(),
		"JWT_KEY=j"+strongKey,
		"EMAIL_HASH_KEY=e"+strongKey,
	)
}

func (e environment) createCommand(t *testing.T, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), os.Args[0], arguments...)
	command.Env = e
	return command
}

type serverProcess struct {
	command    *exec.Cmd
	url        string
	metricsURL string
}

func (e environment) startServer(t *testing.T) serverProcess {
	t.Helper()
	server := serverProcess{command: e.createCommand(t)}
	server.command.Stderr = os.Stderr
	output, err := server.command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, server.command.Start())
	// The end of t.Context kills the process, so Wait returns an error.
	t.Cleanup(func() { _ = server.command.Wait() })

	for lines := bufio.NewScanner(output); server.url == "" && lines.Scan(); {
		var entry struct{ Msg, Address string }
		require.NoError(t, json.Unmarshal(lines.Bytes(), &entry))
		switch entry.Msg {
		case "serving metrics":
			server.metricsURL = "http://" + entry.Address
		case "listening":
			server.url = "http://" + entry.Address
		}
	}
	require.NotEmpty(t, server.url, "server exited before it listened")
	return server
}

func sendRequest(t *testing.T, method, url, token string, body any) []byte {
	t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), method, url, strings.NewReader(string(encoded)))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return content
}

func postJSON[Response any](t *testing.T, url, token string, body any) Response {
	t.Helper()
	var response Response
	require.NoError(t, json.Unmarshal(sendRequest(t, http.MethodPost, url, token, body), &response))
	return response
}

func TestReleaseBinaryImportsNoDevelopmentOrTestCode(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(output), "auxpopuli/server/internal/httpapi")
	require.NotContains(t, string(output), "auxpopuli/server/dev")
	require.NotContains(t, string(output), "testify")
}

func TestServerRefusesToStartWithMissingOrWeakSecret(t *testing.T) {
	valid := createEnvironment(t)
	for _, override := range []string{"JWT_KEY=", "JWT_KEY=secret"} {
		output, err := append(valid, override).createCommand(t).CombinedOutput()

		require.Error(t, err)
		require.Contains(t, string(output), "JWT_KEY")
	}
}

func TestServerRefusesToStartWithAnotherEmailHashKey(t *testing.T) {
	valid := createEnvironment(t)
	valid.startServer(t)

	output, err := append(valid, "EMAIL_HASH_KEY=x"+strongKey).createCommand(t).CombinedOutput()

	require.Error(t, err)
	require.Contains(t, string(output), "EMAIL_HASH_KEY differs")
}

func TestServerHasNoDevelopmentLoginRouteOrReceipt(t *testing.T) {
	server := createEnvironment(t).startServer(t)
	token := postJSON[protocol.Session](t, server.url+"/auth/register", "", credentials).Token

	login := postJSON[protocol.ErrorBody](t, server.url+"/auth/login", "", protocol.Credentials{Email: "host@example.com", Password: "party-time"})
	clock := postJSON[protocol.ErrorBody](t, server.url+"/dev/clock", "", map[string]int{"advanceMs": 1})
	receipt := postJSON[protocol.ErrorBody](t, server.url+"/account/receipt", token, protocol.ReceiptSubmission{Receipt: "dev-pass:2099-01-01T00:00:00Z"})

	require.Equal(t, protocol.ErrorCodeInvalidCredentials, login.Code)
	require.Equal(t, protocol.ErrorCodeNotFound, clock.Code)
	require.Equal(t, protocol.ErrorCodeBillingUnavailable, receipt.Code)
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	server := createEnvironment(t).startServer(t)

	public := sendRequest(t, http.MethodGet, server.url+"/metrics", "", nil)
	private := sendRequest(t, http.MethodGet, server.metricsURL+"/metrics", "", nil)

	require.NotContains(t, string(public), "auxpopuli_")
	require.Contains(t, string(private), "auxpopuli_http_request_duration_seconds")
}

func TestSIGTERMClosesSocketsWithReconnectCodeAndExitsCleanly(t *testing.T) {
	server := createEnvironment(t).startServer(t)
	token := postJSON[protocol.Session](t, server.url+"/auth/register", "", credentials).Token
	room := postJSON[protocol.Room](t, server.url+"/rooms", token, protocol.NewRoom{Name: "Rooftop", Mode: protocol.ModeVoting})
	socket := sockettest.Connect(t, sockettest.BuildURL(server.url, room.Code, token, "phone"))

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))

	require.Equal(t, protocol.CloseCodeRestarting, socket.WaitForClose())
	require.NoError(t, server.command.Wait())
}

func TestGrantPassRaisesTheRoomCap(t *testing.T) {
	valid := createEnvironment(t)
	server := valid.startServer(t)
	postJSON[protocol.Session](t, server.url+"/auth/register", "", credentials)

	output, err := valid.createCommand(t, "grant-pass", "Maya@Example.com").CombinedOutput()

	require.NoError(t, err, string(output))
	require.Equal(t, 150, postJSON[protocol.Session](t, server.url+"/auth/login", "", credentials).Account.RoomCap)
}

func TestGrantPassNamesTheBadArgument(t *testing.T) {
	valid := createEnvironment(t)
	cases := map[string][]string{
		"usage:":         {"grant-pass"},
		`DAYS="0"`:       {"grant-pass", credentials.Email, "0"},
		"no account has": {"grant-pass", credentials.Email},
	}
	for expected, arguments := range cases {
		output, err := valid.createCommand(t, arguments...).CombinedOutput()

		require.Error(t, err)
		require.Contains(t, string(output), expected)
	}
}
