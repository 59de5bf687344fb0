// Package cluster runs processes of the release server on loopback, with a database, a Redis and
// an artwork directory of their own.
package cluster

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"sync"

	"auxpopuli/server/dev/testdatabase"
	"auxpopuli/server/dev/testredis"
)

// PublicURL is the PUBLIC_URL of every instance. Nothing connects to it.
const PublicURL = "http://party.test"

// Cluster is the storage that its instances share. Its methods are safe for concurrent use.
type Cluster struct {
	DatabaseURL      string
	ArtworkDirectory string
	Redis            *testredis.Server

	executablePath string
	directory      string
	environment    []string

	mutex     sync.Mutex
	instances []*Instance
}

// BuildServer compiles the release entry into outputDirectory and returns the executable's path.
// The working directory must be inside the module.
func BuildServer(ctx context.Context, outputDirectory string, buildFlags ...string) (string, error) {
	executablePath := filepath.Join(outputDirectory, "aux-populi-server")
	arguments := slices.Concat([]string{"build", "-o", executablePath}, buildFlags, []string{"auxpopuli/server/cmd/server"})
	if output, err := exec.CommandContext(ctx, "go", arguments...).CombinedOutput(); err != nil {
		return "", fmt.Errorf("build server: %w\n%s", err, output)
	}
	return executablePath, nil
}

// Create returns a Cluster with an empty database and no instance. The caller calls Close.
func Create(ctx context.Context, executablePath string) (*Cluster, error) {
	databaseURL, err := testdatabase.GenerateURL()
	if err != nil {
		return nil, err
	}
	directory, err := os.MkdirTemp("", "aux-populi-cluster-")
	if err != nil {
		return nil, fmt.Errorf("create cluster directory: %w", err)
	}
	redis, err := testredis.StartProcess(ctx)
	if err != nil {
		return nil, errors.Join(err, os.RemoveAll(directory))
	}
	if err := testdatabase.Create(ctx, databaseURL); err != nil {
		return nil, errors.Join(err, redis.Stop(), os.RemoveAll(directory))
	}

	artworkDirectory := filepath.Join(directory, "artwork")
	return &Cluster{
		DatabaseURL:      databaseURL,
		ArtworkDirectory: artworkDirectory,
		Redis:            redis,
		executablePath:   executablePath,
		directory:        directory,
		environment: append(os.Environ(),
			"HTTP_ADDRESS=127.0.0.1:0",
			"METRICS_ADDRESS=127.0.0.1:0",
			"PUBLIC_URL="+PublicURL,
			"DATABASE_URL="+databaseURL,
			"REDIS_URL="+redis.URL,
			"ARTWORK_DIRECTORY="+artworkDirectory,
			"JWT_KEY="+rand.Text()+rand.Text(),
			"EMAIL_HASH_KEY="+rand.Text()+rand.Text(),
			"REGISTRATIONS_PER_HOUR=100000",
			"LOG_LEVEL=info",
			"SMTP_HOST=",
		),
	}, nil
}

// GrantPass runs the operator's grant-pass command for the account of email.
func (c *Cluster) GrantPass(ctx context.Context, email string) error {
	command := exec.CommandContext(ctx, c.executablePath, "grant-pass", email)
	command.Env = c.environment
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("run grant-pass: %w\n%s", err, output)
	}
	return nil
}

// Close terminates the instances and removes the storage. Its error includes that of each
// Instance.Terminate, and so any crash or data race.
func (c *Cluster) Close() error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	var errs []error
	for _, instance := range c.instances {
		errs = append(errs, instance.Terminate())
	}
	errs = append(errs, c.Redis.Stop(), testdatabase.Drop(context.Background(), c.DatabaseURL), os.RemoveAll(c.directory))
	return errors.Join(errs...)
}
