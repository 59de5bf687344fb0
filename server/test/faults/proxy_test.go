package faults_test

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"math/rand/v2"
	"net"
	"net/url"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/Shopify/toxiproxy/v2"
	"github.com/Shopify/toxiproxy/v2/toxics"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/rs/zerolog"
	"github.com/stretchr/testify/require"
)

// A proxy listens below the ephemeral port range, so that the kernel gives its port to no other
// socket while it refuses connections.
const minProxyPort, proxyPortCount = 20_000, 10_000

var (
	toxiproxyServer = toxiproxy.NewServer(toxiproxy.NewMetricsContainer(nil), zerolog.Nop())
	claimedPorts    sync.Map
)

// proxy is a toxiproxy between the instances and one service.
type proxy struct {
	t       *testing.T
	current *toxiproxy.Proxy
	// setting is the NAME=value entry that makes an instance use the proxy.
	setting string
}

func (d *deployment) startPostgresProxy() *proxy {
	d.t.Helper()
	config, err := pgconn.ParseConfig(d.DatabaseURL)
	require.NoError(d.t, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	started := startProxy(d.t, network, address)
	proxyURL := url.URL{
		Scheme: "postgres",
		User:   url.UserPassword(config.User, config.Password),
		Host:   started.current.Listen,
		Path:   config.Database,
		// commitReplyToxic reads the protocol.
		RawQuery: "sslmode=disable",
	}
	started.setting = "DATABASE_URL=" + proxyURL.String()
	return started
}

func (d *deployment) startRedisProxy() *proxy {
	d.t.Helper()
	started := startProxy(d.t, "unix", d.Redis.SocketPath)
	started.setting = "REDIS_URL=redis://" + started.current.Listen
	return started
}

func startProxy(t *testing.T, network, address string) *proxy {
	t.Helper()
	upstream := startBridge(t, network, address)
	started := &proxy{t: t}
	var err error = syscall.EADDRINUSE
	for errors.Is(err, syscall.EADDRINUSE) {
		port := minProxyPort + rand.IntN(proxyPortCount)
		if _, isClaimed := claimedPorts.LoadOrStore(port, true); !isClaimed {
			err = started.listen(fmt.Sprintf("127.0.0.1:%d", port), upstream)
		}
	}
	require.NoError(t, err)
	t.Cleanup(func() { started.current.Stop() })
	return started
}

func (p *proxy) listen(address, upstream string) error {
	p.current = toxiproxy.NewProxy(toxiproxyServer, address, address, upstream)
	return p.current.Start()
}

// refuseConnections also closes the open ones.
func (p *proxy) refuseConnections() {
	p.current.Stop()
}

// discardTraffic accepts connections and passes nothing in either direction.
func (p *proxy) discardTraffic() {
	p.addToxic(`{"type": "timeout", "stream": "upstream"}`)
	p.addToxic(`{"type": "timeout", "stream": "downstream"}`)
}

func (p *proxy) addToxic(definition string) {
	p.t.Helper()
	_, err := p.current.Toxics.AddToxicJson(strings.NewReader(definition))
	require.NoError(p.t, err)
}

// restore ends every fault, and closes the connections that it may have corrupted.
func (p *proxy) restore() {
	p.t.Helper()
	p.current.Stop()
	require.NoError(p.t, p.listen(p.current.Listen, p.current.Upstream))
}

// startBridge returns a loopback TCP address that leads to a service, because toxiproxy cannot
// dial a Unix socket.
func startBridge(t *testing.T, network, address string) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go forwardConnection(client, network, address)
		}
	}()
	return listener.Addr().String()
}

// forwardConnection reports a failure by closing client.
func forwardConnection(client net.Conn, network, address string) {
	defer client.Close()
	service, err := net.Dial(network, address)
	if err != nil {
		return
	}
	go func() {
		defer service.Close()
		_, _ = io.Copy(service, client)
	}()
	_, _ = io.Copy(client, service)
}

// commitReplyToxic discards PostgreSQL's reply to each COMMIT.
type commitReplyToxic struct {
	// ShouldClose ends the connection too. Otherwise the client waits for the reply.
	ShouldClose bool
}

func init() {
	toxics.Register("commit_reply", new(commitReplyToxic))
}

func (p *proxy) discardCommitReplies(shouldClose bool) {
	p.t.Helper()
	p.addToxic(fmt.Sprintf(`{"type": "commit_reply", "attributes": {"shouldClose": %t}}`, shouldClose))
}

func (toxic *commitReplyToxic) Pipe(stub *toxics.ToxicStub) {
	for {
		select {
		case <-stub.Interrupt:
			return
		case chunk := <-stub.Input:
			isCommitReply := chunk != nil && bytes.Contains(chunk.Data, []byte("COMMIT\x00"))
			if chunk == nil || (isCommitReply && toxic.ShouldClose) {
				stub.Close()
				return
			}
			if !isCommitReply {
				stub.Output <- chunk
			}
		}
	}
}
