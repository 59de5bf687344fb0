// Package faults_test runs release servers as processes, injects a fault, and checks that no
// acknowledged command is lost or applied twice and that every client equals the database.
package faults_test

import (
	"context"
	"errors"
	"flag"
	"log"
	"os"
	"testing"

	// The test cache tracks imports and not the executable that runTests builds.
	_ "auxpopuli/server/internal/app"
	"auxpopuli/server/test/cluster"
)

// The tests mostly wait, so more of them run at once than the default of one per core. Each uses
// at most 5 of PostgreSQL's 100 connections.
const parallelTestCount = "8"

var executablePath string

func TestMain(m *testing.M) {
	if err := runTests(m); err != nil {
		log.Fatal(err)
	}
}

func runTests(m *testing.M) (err error) {
	// m.Run parses the command line afterwards, so -parallel still overrides this.
	if err := flag.Set("test.parallel", parallelTestCount); err != nil {
		return err
	}
	directory, err := os.MkdirTemp("", "aux-populi-faults-")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(directory)) }()

	// Instrumented bcrypt takes seconds per password, and its cipher shares no memory.
	executablePath, err = cluster.BuildServer(context.Background(), directory,
		"-race", "-gcflags=golang.org/x/crypto/blowfish=-race=false")
	if err == nil {
		m.Run()
	}
	return err
}
