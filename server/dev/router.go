package main

import (
	"errors"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/rs/cors"

	"auxpopuli/server/dev/fakes"
	"auxpopuli/server/internal/app"
)

type clockAdvance struct {
	// The maximum is 10 years, well within the range of time.Duration.
	AdvanceMs *int64 `json:"advanceMs" binding:"required,min=0,max=315360000000"`
}

// newRouter adds the /dev routes to the app, and CORS for the host app's browser preview.
// The /dev routes get no CORS headers, so that no web page can read the mailbox.
func newRouter(instance *app.App, clock *fakes.OffsetClock, mailbox *fakes.Mailbox) http.Handler {
	controls := gin.New()
	controls.Use(requireLoopback)
	controls.GET("/dev/mailbox", func(c *gin.Context) { c.JSON(http.StatusOK, mailbox.ListMessages()) })
	controls.POST("/dev/clock", func(c *gin.Context) { advanceClock(c, instance, clock) })

	router := http.NewServeMux()
	router.Handle("/dev/", controls)
	router.Handle("/", cors.AllowAll().Handler(instance.Handler))
	return router
}

func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusForbidden)
	}
}

func advanceClock(c *gin.Context, instance *app.App, clock *fakes.OffsetClock) {
	var request clockAdvance
	if err := c.ShouldBindJSON(&request); err != nil {
		c.String(http.StatusBadRequest, "advance clock: %v", err)
		return
	}
	clock.Advance(time.Duration(*request.AdvanceMs) * time.Millisecond)

	ctx := c.Request.Context()
	if err := errors.Join(instance.DeleteExpiredData(ctx), instance.Hub.CheckHostPresence(ctx)); err != nil {
		c.String(http.StatusInternalServerError, "advance clock: %v", err)
		return
	}
	c.JSON(http.StatusOK, gin.H{"now": clock.Now().UTC()})
}
