package cluster

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"slices"
	"sync/atomic"
	"syscall"
	"time"
)

const (
	startTimeout    = 2 * time.Minute
	exitTimeout     = time.Minute
	logPollInterval = 20 * time.Millisecond
)

// Instance is one server process.
type Instance struct {
	// URL is the origin of the API and the sockets, as in http://127.0.0.1:40000.
	URL string
	// MetricsURL is the address of the Prometheus metrics.
	MetricsURL string

	command    *exec.Cmd
	httpClient *http.Client
	logPath    string
	isKilled   atomic.Bool
	// exited is closed once stderr and exitError are final.
	exited    chan struct{}
	stderr    bytes.Buffer
	exitError error
}

// StartInstance starts a server and waits until it listens. The NAME=value entries of environment
// override the cluster's settings.
func (c *Cluster) StartInstance(ctx context.Context, environment ...string) (*Instance, error) {
	logFile, err := os.CreateTemp(c.directory, "server-*.log")
	if err != nil {
		return nil, fmt.Errorf("create server log: %w", err)
	}
	defer logFile.Close()

	instance := &Instance{
		command:    exec.Command(c.executablePath),
		httpClient: &http.Client{Transport: &http.Transport{}, Timeout: requestTimeout},
		logPath:    logFile.Name(),
		exited:     make(chan struct{}),
	}
	instance.command.Env = slices.Concat(c.environment, environment)
	instance.command.Stdout, instance.command.Stderr = logFile, &instance.stderr
	if err := instance.command.Start(); err != nil {
		return nil, fmt.Errorf("start server: %w", err)
	}
	go func() {
		instance.exitError = instance.command.Wait()
		close(instance.exited)
	}()
	if err := instance.waitUntilListening(ctx); err != nil {
		return nil, errors.Join(err, instance.Kill())
	}

	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.instances = append(c.instances, instance)
	return instance, nil
}

// GetPID returns the id of the process.
func (i *Instance) GetPID() int {
	return i.command.Process.Pid
}

// ReadLog returns what the process has written to stdout.
func (i *Instance) ReadLog() (string, error) {
	content, err := os.ReadFile(i.logPath)
	return string(content), err
}

// Terminate sends SIGTERM and waits for the exit. It fails if the process exits with a nonzero
// status or has written to stderr, where a panic and a data race are reported.
func (i *Instance) Terminate() error {
	// The server waits for a connection that was opened and has sent no request.
	i.httpClient.CloseIdleConnections()
	if err := errors.Join(i.sendSignal(syscall.SIGTERM), i.Resume()); err != nil {
		return err
	}
	select {
	case <-i.exited:
		return i.getFailure()
	case <-time.After(exitTimeout):
		return errors.Join(fmt.Errorf("terminate server: pid=%d: timeout=%s", i.GetPID(), exitTimeout), i.Kill())
	}
}

// Kill sends SIGKILL and waits for the exit. It fails if the process has written to stderr.
func (i *Instance) Kill() error {
	i.isKilled.Store(true)
	if err := i.sendSignal(syscall.SIGKILL); err != nil {
		return err
	}
	<-i.exited
	return i.getFailure()
}

// Freeze sends SIGSTOP and waits until every thread has stopped.
func (i *Instance) Freeze() error {
	if err := i.sendSignal(syscall.SIGSTOP); err != nil {
		return err
	}
	_, err := syscall.Wait4(i.GetPID(), nil, syscall.WUNTRACED, nil)
	return err
}

// Resume continues a frozen process.
func (i *Instance) Resume() error {
	return i.sendSignal(syscall.SIGCONT)
}

func (i *Instance) sendSignal(signal syscall.Signal) error {
	if err := i.command.Process.Signal(signal); err != nil && !errors.Is(err, os.ErrProcessDone) {
		return fmt.Errorf("send signal=%q: pid=%d: %w", signal, i.GetPID(), err)
	}
	return nil
}

// getFailure requires that the process has exited.
func (i *Instance) getFailure() error {
	if i.stderr.Len() == 0 && (i.exitError == nil || i.isKilled.Load()) {
		return nil
	}
	return fmt.Errorf("server failed: pid=%d: %s\n%s", i.GetPID(), i.command.ProcessState, &i.stderr)
}

func (i *Instance) waitUntilListening(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	for i.URL == "" {
		select {
		case <-i.exited:
			return errors.New("server exited before it listened")
		case <-ctx.Done():
			return fmt.Errorf("wait until the server listens: %w", ctx.Err())
		case <-time.After(logPollInterval):
		}
		if err := i.readAddresses(); err != nil {
			return err
		}
	}
	return nil
}

func (i *Instance) readAddresses() error {
	content, err := os.ReadFile(i.logPath)
	for line := range bytes.Lines(content) {
		var record struct{ Msg, Address string }
		// The last line can be incomplete.
		if json.Unmarshal(line, &record) != nil {
			continue
		}
		switch record.Msg {
		case "serving metrics":
			i.MetricsURL = "http://" + record.Address + "/metrics"
		case "listening":
			i.URL = "http://" + record.Address
		}
	}
	return err
}
