// Command server runs the Aux Populi server. docs/deployment.md describes its configuration.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"auxpopuli/server/internal/app"
	"auxpopuli/server/internal/config"
	"auxpopuli/server/internal/guestpage"
	"auxpopuli/server/internal/mail"
)

var errUsage = errors.New(`usage:
  aux-populi-server                          run the server
  aux-populi-server grant-pass EMAIL [DAYS]  give an account a Party Pass for DAYS (default 365)`)

// command is the work of one invocation, once the configuration is loaded and storage is open.
type command func(ctx context.Context, settings config.Config, options app.Options) error

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) (err error) {
	execute, err := parseArguments(arguments)
	if err != nil {
		return err
	}
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	options, err := buildOptions(settings)
	if err != nil {
		return err
	}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	app.SetRedisLogger(options.Logger)
	options.Storage, err = app.OpenStorage(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections, settings.RedisURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, options.Storage.Close()) }()
	return execute(ctx, settings, options)
}

func parseArguments(arguments []string) (command, error) {
	if len(arguments) == 0 {
		return runServer, nil
	}
	if arguments[0] == "grant-pass" {
		return parseGrantPass(arguments[1:])
	}
	return nil, errUsage
}

// buildOptions sets no ReceiptVerifier, so only grant-pass gives a Party Pass.
func buildOptions(settings config.Config) (app.Options, error) {
	guestPageFiles, err := guestpage.GetEmbeddedFiles()
	if err != nil {
		return app.Options{}, err
	}
	options := app.Options{
		Clock:                clockwork.NewRealClock(),
		Logger:               slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		PublicURL:            settings.PublicURL,
		ArtworkDirectory:     settings.ArtworkDirectory,
		GuestPageFiles:       guestPageFiles,
		TrustedProxies:       settings.TrustedProxies,
		JWTKey:               []byte(settings.JWTKey),
		EmailHashKey:         []byte(settings.EmailHashKey),
		BcryptCost:           bcrypt.DefaultCost,
		RegistrationsPerHour: settings.RegistrationsPerHour,
	}
	if settings.SMTP.Host != "" {
		options.Mailer, err = mail.NewSender(settings.SMTP)
	}
	return options, err
}
