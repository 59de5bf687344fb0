package main

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"net/http/pprof"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"auxpopuli/server/internal/app"
	"auxpopuli/server/internal/config"
)

func runServer(ctx context.Context, settings config.Config, options app.Options) error {
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	group, ctx := errgroup.WithContext(ctx)

	if settings.MetricsAddress != "" {
		metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		metricsRouter := http.NewServeMux()
		metricsRouter.Handle("GET /metrics", promhttp.Handler())
		metricsRouter.HandleFunc("GET /debug/pprof/", pprof.Index)
		metricsRouter.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
		options.Logger.Info("serving metrics", "address", metricsListener.Addr().String())
		group.Go(func() error { return app.ServeHTTP(ctx, metricsListener, metricsRouter, options.Logger) })
	}

	options.Metrics = prometheus.DefaultRegisterer
	instance, err := app.Start(ctx, options)
	if err != nil {
		return err
	}
	if options.Mailer == nil {
		options.Logger.Warn("SMTP_HOST is not set, so password reset is unavailable")
	}
	options.Logger.Info("listening", "address", listener.Addr().String(), "publicUrl", settings.PublicURL)
	group.Go(func() error { return instance.Run(ctx, listener, instance.Handler) })
	return group.Wait()
}
