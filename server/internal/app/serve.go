package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 30 * time.Second
	writeTimeout      = time.Minute
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	// Shutdown waits for the HTTP requests and then for the rooms. A room may need two transaction
	// timeouts and a close handshake.
	requestShutdownTimeout = 10 * time.Second
	roomShutdownTimeout    = 18 * time.Second
)

// Run serves handler, which is or wraps a.Handler, until ctx is done, and then shuts a down.
func (a *App) Run(ctx context.Context, listener net.Listener, handler http.Handler) error {
	err := ServeHTTP(ctx, listener, handler, a.logger)
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), roomShutdownTimeout)
	defer cancel()
	return errors.Join(err, a.Shutdown(shutdownCtx))
}

// ServeHTTP serves handler until ctx is done, and then waits for the requests in progress.
func ServeHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: address=%s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestShutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		logger.Warn("close unfinished requests", "address", listener.Addr().String(), "error", err)
		return server.Close()
	}
	return nil
}
