// Command dev runs the server for development and tests, with a test login, a mailbox that sends
// nothing, a fake receipt verifier and a controllable clock.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/prometheus/client_golang/prometheus"
	"golang.org/x/crypto/bcrypt"

	"auxpopuli/server/dev/fakes"
	"auxpopuli/server/internal/app"
)

const (
	persistentRegistrationsPerHour = 20
	// Tests register a host each, all from the loopback address.
	testRegistrationsPerHour = 100_000
)

func main() {
	storageMode := flag.String("storage", persistentStorage, "persistent, temporary or memory")
	flag.Parse()
	if err := runServer(*storageMode); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(storageMode string) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	defer stop()

	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("HTTP_ADDRESS"), ":8080"))
	if err != nil {
		return fmt.Errorf("%w; stop the process on that port, or set HTTP_ADDRESS", err)
	}
	listenAddress := listener.Addr().(*net.TCPAddr)
	publicURL, err := resolvePublicURL(os.Getenv("PUBLIC_URL"), listenAddress)
	if err != nil {
		return err
	}

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	app.SetRedisLogger(logger)
	storage := &devStorage{}
	defer func() { err = errors.Join(err, storage.release()) }()
	if err := storage.open(ctx, storageMode); err != nil {
		return err
	}

	clock, mailbox := fakes.NewOffsetClock(), fakes.NewMailbox(os.Stderr)
	options := app.Options{
		Storage:              storage.stores,
		Clock:                clock,
		Logger:               logger,
		Metrics:              prometheus.DefaultRegisterer,
		PublicURL:            publicURL,
		ArtworkDirectory:     storage.artworkDirectory,
		GuestPageFiles:       os.DirFS(cmp.Or(os.Getenv("GUEST_PAGE_DIRECTORY"), "internal/guestpage/dist")),
		IsOriginAllowed:      func(*http.Request) bool { return true },
		JWTKey:               fakes.JWTKey,
		EmailHashKey:         fakes.EmailHashKey,
		BcryptCost:           bcrypt.MinCost,
		RegistrationsPerHour: testRegistrationsPerHour,
		Mailer:               mailbox,
		ReceiptVerifier:      fakes.ReceiptVerifier{},
	}
	if storageMode == persistentStorage {
		options.BcryptCost = bcrypt.DefaultCost
		options.RegistrationsPerHour = persistentRegistrationsPerHour
	}
	instance, err := app.Start(ctx, options)
	if err != nil {
		return err
	}
	if err := createTestLogin(ctx, instance.Accounts); err != nil {
		return errors.Join(err, instance.Shutdown(ctx))
	}

	fmt.Fprintf(os.Stderr, "Guest page and API: %s\nTest login: %s / %s (server/dev/login.go)\n",
		publicURL, testEmail, testPassword)
	fmt.Println("listening on", getLocalURL(listenAddress))
	return instance.Run(ctx, listener, newRouter(instance, clock, mailbox))
}
