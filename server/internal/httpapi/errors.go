package httpapi

import (
	"cmp"
	"net/http"

	"github.com/gin-gonic/gin"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/wire"
)

var (
	errUnknownRoute = wire.NewError(protocol.ErrorCodeNotFound, "no operation or file has this method and path")
	errRateLimited  = wire.NewError(protocol.ErrorCodeRateLimited, "too many requests; retry later")
	errInternal     = wire.NewError(protocol.ErrorCodeInternal, "request handler failed")
)

// Every other code is a 400.
var statusByErrorCode = map[protocol.ErrorCode]int{
	protocol.ErrorCodeUnauthorized:       http.StatusUnauthorized,
	protocol.ErrorCodeInvalidCredentials: http.StatusUnauthorized,
	protocol.ErrorCodeForbidden:          http.StatusForbidden,
	protocol.ErrorCodeGuestKicked:        http.StatusForbidden,
	protocol.ErrorCodeRoomLocked:         http.StatusForbidden,
	protocol.ErrorCodeNotFound:           http.StatusNotFound,
	protocol.ErrorCodeRoomNotFound:       http.StatusNotFound,
	protocol.ErrorCodeEmailTaken:         http.StatusConflict,
	protocol.ErrorCodeRoomAlreadyOpen:    http.StatusConflict,
	protocol.ErrorCodeRoomFull:           http.StatusConflict,
	protocol.ErrorCodeTooLarge:           http.StatusRequestEntityTooLarge,
	protocol.ErrorCodeRateLimited:        http.StatusTooManyRequests,
	protocol.ErrorCodeInternal:           http.StatusInternalServerError,
	protocol.ErrorCodeUnavailable:        http.StatusServiceUnavailable,
	protocol.ErrorCodeMailUnavailable:    http.StatusServiceUnavailable,
	protocol.ErrorCodeBillingUnavailable: http.StatusServiceUnavailable,
}

// abortWithError responds with the code of err, and keeps err for the request log.
func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	if c.Writer.Written() {
		c.Abort()
		return
	}
	body := wire.GetErrorBody(err)
	c.AbortWithStatusJSON(cmp.Or(statusByErrorCode[body.Code], http.StatusBadRequest), body)
}

// abortWithInvalidRequest withholds the decoder's error, which can quote the request.
func abortWithInvalidRequest(c *gin.Context, _ error) {
	abortWithError(c, wire.NewError(protocol.ErrorCodeInvalidRequest, "request body or parameter cannot be decoded"))
}
