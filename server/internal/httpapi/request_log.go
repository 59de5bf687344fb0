package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"auxpopuli/server/internal/wire"
)

// recordRequests logs and measures each request by its route pattern. It records no path, query,
// header, body or client address, since those hold tokens, codes and names.
func recordRequests(logger *slog.Logger, metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "auxpopuli_http_request_duration_seconds",
		Help: "Duration of HTTP requests by route and status.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		duration := time.Since(startedAt)

		route := "other"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		status := c.Writer.Status()
		durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())

		level := slog.LevelInfo
		attributes := []any{"route", route, "status", status, "durationMs", duration.Milliseconds()}
		if failure := c.Errors.Last(); failure != nil {
			attributes = append(attributes, "code", wire.GetErrorBody(failure.Err).Code)
			// The text of a client error can quote the request, and a disconnect is no fault.
			if status >= http.StatusInternalServerError && c.Request.Context().Err() == nil {
				level = slog.LevelError
				attributes = append(attributes, "error", failure.Err.Error())
			}
		}
		logger.Log(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics passes no writer to Gin, whose own report prints the query string.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		abortWithError(c, fmt.Errorf("%w: panic: %v\n%s", errInternal, recovered, debug.Stack()))
	})
}
