// Package testredis runs a private redis-server for tests and the development server.
package testredis

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	startTimeout = 30 * time.Second
	pollInterval = 5 * time.Millisecond
)

// Server is a redis-server process that listens on a Unix socket only and persists nothing.
type Server struct {
	// SocketPath is the path of the Unix socket.
	SocketPath string
	// URL is the address in the form that redis.ParseURL accepts.
	URL string

	command *exec.Cmd
}

// StartProcess starts a server and waits until it accepts connections. The caller calls Stop.
func StartProcess(ctx context.Context) (*Server, error) {
	directory, err := os.MkdirTemp("", "redis-")
	if err != nil {
		return nil, fmt.Errorf("create Redis directory: %w", err)
	}
	socketPath := filepath.Join(directory, "redis.sock")
	command := exec.CommandContext(context.WithoutCancel(ctx),
		"redis-server", "--port", "0", "--unixsocket", socketPath, "--save", "", "--dir", directory)
	if err := command.Start(); err != nil {
		return nil, errors.Join(fmt.Errorf("start redis-server: %w", err), os.RemoveAll(directory))
	}

	server := &Server{SocketPath: socketPath, URL: "unix://" + socketPath, command: command}
	if err := server.waitUntilListening(ctx); err != nil {
		return nil, errors.Join(err, server.Stop())
	}
	return server, nil
}

// Start returns a server that only this test uses and that stops when the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	server, err := StartProcess(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Stop()) })
	return server
}

// Stop kills the process and removes its directory. A repeated call has no effect.
func (s *Server) Stop() error {
	if s.command.ProcessState != nil {
		return nil
	}
	if err := s.command.Process.Kill(); err != nil {
		return fmt.Errorf("kill redis-server: %w", err)
	}
	// Wait returns an error for every killed process.
	_ = s.command.Wait()
	return os.RemoveAll(filepath.Dir(s.SocketPath))
}

func (s *Server) waitUntilListening(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	var dialer net.Dialer
	for {
		connection, err := dialer.DialContext(ctx, "unix", s.SocketPath)
		if err == nil {
			return connection.Close()
		}
		select {
		case <-ctx.Done():
			return fmt.Errorf("wait for redis-server: socket=%s: %w", s.SocketPath, err)
		case <-time.After(pollInterval):
		}
	}
}
