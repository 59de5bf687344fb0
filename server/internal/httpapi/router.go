// Package httpapi implements the contract's HTTP operations, and mounts the WebSocket endpoint
// and the guest page beside them.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"

	"auxpopuli/server/internal/account"
	"auxpopuli/server/internal/artwork"
	"auxpopuli/server/internal/guestpage"
	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/realtime"
)

// Clients time out after 10 s, so an operation fails before that with a retryable error.
const operationTimeout = 8 * time.Second

// Options holds the dependencies of the router.
type Options struct {
	Accounts  *account.Service
	Hub       *realtime.Hub
	Artwork   *artwork.Store
	GuestPage *guestpage.Bundle
	Clock     clockwork.Clock
	Logger    *slog.Logger
	Metrics   prometheus.Registerer
	// PingDatabase decides readiness. Rooms keep working without Redis.
	PingDatabase func(ctx context.Context) error
	// ScheduleExpiry must not block.
	ScheduleExpiry func(expiresAt time.Time)
	// TrustedProxies lists the IP addresses and CIDR ranges whose X-Forwarded-For is used.
	TrustedProxies []string
	// RegistrationsPerHour limits account creation per client address.
	RegistrationsPerHour int
}

// handlers implements protocol.StrictServerInterface.
type handlers struct {
	Options

	limits limits
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of every public route.
func NewRouter(options Options) (http.Handler, error) {
	h := &handlers{Options: options, limits: newLimits(options.RegistrationsPerHour, options.Clock)}

	router := gin.New()
	router.ContextWithFallback = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse trusted proxies: %w", err)
	}
	router.Use(recordRequests(options.Logger, options.Metrics), recoverPanics(), setDefaultHeaders)

	if err := h.registerOperations(router); err != nil {
		return nil, err
	}
	router.GET("/ws", h.serveSocket)
	for _, path := range []string{"/", "/r/:code", "/r/:code/display", "/r/:code/poster"} {
		router.Match([]string{http.MethodGet, http.MethodHead}, path, gin.WrapF(options.GuestPage.ServePage))
	}
	router.NoRoute(h.serveAsset)
	return router, nil
}

func (h *handlers) registerOperations(router *gin.Engine) error {
	validateRequest, err := h.newRequestValidator()
	if err != nil {
		return err
	}
	operations := protocol.NewStrictHandlerWithOptions(h,
		[]protocol.StrictMiddlewareFunc{createOperationContext},
		protocol.StrictGinServerOptions{
			RequestErrorHandlerFunc:  abortWithInvalidRequest,
			HandlerErrorFunc:         abortWithError,
			ResponseErrorHandlerFunc: abortWithError,
		})
	protocol.RegisterHandlersWithOptions(router.Group("", limitBody, validateRequest), operations, protocol.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithInvalidRequest(c, err) },
	})
	return nil
}

// createOperationContext gives an operation a deadline and a copy of the Gin context. The
// original is pooled, and a goroutine may still read its context after the response.
func createOperationContext(next protocol.StrictHandlerFunc, _ string) protocol.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), operationTimeout)
		defer cancel()
		c.Set(clientAddressKey, resolveClientAddress(c))
		operationContext := c.Copy()
		operationContext.Request = c.Request.WithContext(ctx)
		return next(operationContext, request)
	}
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Content-Type-Options", "nosniff")
}

func (h *handlers) serveAsset(c *gin.Context) {
	if h.GuestPage.ServeAsset(c.Writer, c.Request) {
		return
	}
	// A mistyped address in a browser leads to the Join form.
	if strings.Contains(c.GetHeader("Accept"), "text/html") {
		c.Redirect(http.StatusFound, "/")
		return
	}
	abortWithError(c, errUnknownRoute)
}
