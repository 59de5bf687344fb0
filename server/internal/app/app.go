// Package app assembles the server. The release and development entries differ only in the
// Options that they pass.
package app

import (
	"context"
	"crypto/hkdf"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"net/http"
	"sync"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"

	"auxpopuli/server/internal/account"
	"auxpopuli/server/internal/artwork"
	"auxpopuli/server/internal/guestpage"
	"auxpopuli/server/internal/httpapi"
	"auxpopuli/server/internal/jobs"
	"auxpopuli/server/internal/realtime"
	"auxpopuli/server/internal/redisbus"
	"auxpopuli/server/internal/wire"
)

// Options holds everything that an entry point supplies.
type Options struct {
	Storage Storage
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Metrics prometheus.Registerer

	// PublicURL is the origin in join addresses, with no trailing slash.
	PublicURL        string
	ArtworkDirectory string
	GuestPageFiles   fs.FS
	TrustedProxies   []string
	// IsOriginAllowed checks a WebSocket handshake. If it is nil, only the same origin is allowed.
	IsOriginAllowed func(*http.Request) bool

	JWTKey               []byte
	EmailHashKey         []byte
	BcryptCost           int
	RegistrationsPerHour int
	// Mailer and ReceiptVerifier are optional.
	Mailer          account.Mailer
	ReceiptVerifier account.ReceiptVerifier
}

// App is one running server instance.
type App struct {
	// Handler serves every public route.
	Handler  http.Handler
	Accounts *account.Service
	Hub      *realtime.Hub

	clock    clockwork.Clock
	logger   *slog.Logger
	artwork  *artwork.Store
	redisBus *redisbus.Bus
	jobs     *jobs.Runner
}

// Start assembles an App and starts its background work. The caller calls Shutdown.
func Start(ctx context.Context, options Options) (*App, error) {
	app := &App{clock: options.Clock, logger: options.Logger}
	if err := app.startComponents(ctx, options); err != nil {
		return nil, errors.Join(err, app.Shutdown(ctx))
	}
	return app, nil
}

// NewAccountService returns the account service of options, for use with no running App.
func NewAccountService(ctx context.Context, options Options) (*account.Service, error) {
	return account.NewService(ctx, account.Options{
		Store:           options.Storage.Accounts,
		Clock:           options.Clock,
		Logger:          options.Logger,
		JWTKey:          options.JWTKey,
		EmailHashKey:    options.EmailHashKey,
		BcryptCost:      options.BcryptCost,
		Mailer:          options.Mailer,
		ReceiptVerifier: options.ReceiptVerifier,
	})
}

// DeleteExpiredData erases expired rooms and reset codes, and artwork whose room is gone.
func (a *App) DeleteExpiredData(ctx context.Context) error {
	return errors.Join(
		a.Hub.DeleteExpiredRooms(ctx, a.clock.Now()),
		a.Accounts.DeleteExpiredPasswordResets(ctx),
		a.deleteOrphanedArtwork(ctx),
	)
}

// Shutdown drains the rooms, closes their sockets with a reconnect code and stops the jobs.
// Stop the HTTP server first: its own Shutdown ignores WebSockets.
func (a *App) Shutdown(ctx context.Context) error {
	// The jobs and the rooms stop concurrently, since each takes seconds if its service is down.
	var stoppingJobs sync.WaitGroup
	defer stoppingJobs.Wait()
	if a.jobs != nil {
		stoppingJobs.Go(a.jobs.Stop)
	}
	var err error
	if a.Hub != nil {
		err = a.Hub.Shutdown(ctx)
	}
	if a.redisBus != nil {
		a.redisBus.Close()
	}
	if a.Accounts != nil {
		a.Accounts.WaitForMail()
	}
	return err
}

func (a *App) startComponents(ctx context.Context, options Options) (err error) {
	if a.Accounts, err = NewAccountService(ctx, options); err != nil {
		return err
	}
	if a.artwork, err = artwork.NewStore(options.ArtworkDirectory); err != nil {
		return err
	}
	if a.Hub, err = a.startHub(options); err != nil {
		return err
	}
	a.jobs, err = jobs.Start(jobs.Options{
		Redis:             options.Storage.Redis,
		Clock:             options.Clock,
		Logger:            options.Logger,
		DeleteExpiredData: a.DeleteExpiredData,
	})
	if err != nil {
		return err
	}
	a.Handler, err = httpapi.NewRouter(httpapi.Options{
		Accounts:             a.Accounts,
		Hub:                  a.Hub,
		Artwork:              a.artwork,
		GuestPage:            guestpage.NewBundle(options.GuestPageFiles),
		Clock:                options.Clock,
		Logger:               options.Logger,
		Metrics:              options.Metrics,
		PingDatabase:         options.Storage.PingDatabase,
		ScheduleExpiry:       a.jobs.ScheduleExpiry,
		TrustedProxies:       options.TrustedProxies,
		RegistrationsPerHour: options.RegistrationsPerHour,
	})
	return err
}

func (a *App) startHub(options Options) (*realtime.Hub, error) {
	tokenKey, err := hkdf.Key(sha256.New, options.JWTKey, nil, "room tokens", sha256.Size)
	if err != nil {
		return nil, fmt.Errorf("derive room token key: %w", err)
	}
	var bus realtime.Bus = realtime.LocalBus{}
	if options.Storage.Redis != nil {
		a.redisBus = redisbus.New(options.Storage.Redis, options.Logger)
		bus = a.redisBus
	}
	return realtime.NewHub(realtime.Options{
		Store:           options.Storage.Rooms,
		Bus:             bus,
		Clock:           options.Clock,
		Logger:          options.Logger,
		Metrics:         options.Metrics,
		PublicURL:       options.PublicURL,
		TokenKey:        tokenKey,
		VerifyHostToken: a.verifyHostToken,
		IsOriginAllowed: options.IsOriginAllowed,
		DeleteRoomFiles: a.artwork.DeleteRoom,
	})
}

func (a *App) verifyHostToken(ctx context.Context, token string) (hostID string, err error) {
	host, err := a.Accounts.Authenticate(ctx, token)
	if errors.Is(err, account.ErrInvalidToken) {
		return "", realtime.ErrInvalidToken
	}
	return host.ID, err
}

// deleteOrphanedArtwork covers an instance that was killed between erasing rows and files.
func (a *App) deleteOrphanedArtwork(ctx context.Context) error {
	roomIDs, err := a.artwork.ListRoomIDs()
	if err != nil {
		return err
	}
	var errs []error
	for _, roomID := range roomIDs {
		err := a.Hub.CheckRoomOpen(ctx, roomID)
		if wire.IsRoomNotFound(err) {
			err = a.artwork.DeleteRoom(roomID)
		}
		errs = append(errs, err)
	}
	return errors.Join(errs...)
}
