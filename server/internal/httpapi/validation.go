package httpapi

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"

	"auxpopuli/server/internal/account"
	"auxpopuli/server/internal/artwork"
	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/wire"
)

const (
	maxJSONBodyBytes = 64 << 10
	// The margin is for the multipart boundaries and headers.
	maxUploadBodyBytes = artwork.MaxImageBytes + 4<<10

	hostAccountKey = "hostAccount"
)

// limitBody buffers the body, so that its size is refused before anything parses it.
func limitBody(c *gin.Context) {
	if c.Request.ContentLength == 0 {
		return
	}
	maxBytes := int64(maxJSONBodyBytes)
	// The artwork upload is the only PUT operation.
	if c.Request.Method == http.MethodPut {
		maxBytes = maxUploadBodyBytes
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		abortWithError(c, wire.NewError(protocol.ErrorCodeTooLarge, "request body exceeds %d bytes", maxBytes))
		return
	}
	if err != nil {
		abortWithInvalidRequest(c, err)
		return
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
}

// newRequestValidator returns the middleware that enforces the contract's constraints and
// security requirements. The generated handlers enforce neither.
func (h *handlers) newRequestValidator() (gin.HandlerFunc, error) {
	spec, err := protocol.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load contract: %w", err)
	}
	return ginmiddleware.OapiRequestValidatorWithOptions(spec, &ginmiddleware.Options{
		Options: openapi3filter.Options{
			AuthenticationFunc: func(ctx context.Context, _ *openapi3filter.AuthenticationInput) error {
				c := ginmiddleware.GetGinContext(ctx)
				err := h.authenticateHost(c)
				if err != nil {
					// The validator would report the failure as a 400.
					abortWithError(c, err)
				}
				return err
			},
		},
		ErrorHandler: func(c *gin.Context, message string, _ int) {
			if !c.IsAborted() {
				detail := strings.TrimPrefix(message, "error in openapi3filter.RequestError: ")
				abortWithError(c, wire.NewError(protocol.ErrorCodeInvalidRequest, "%.300s", detail))
			}
		},
	}), nil
}

func (h *handlers) authenticateHost(c *gin.Context) error {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return account.ErrInvalidToken
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), operationTimeout)
	defer cancel()
	host, err := h.Accounts.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	if !h.limits.hostRequests.Allow(host.ID) {
		return errRateLimited
	}
	c.Set(hostAccountKey, host)
	return nil
}

// getHost panics in an operation that the contract does not secure with hostToken.
func getHost(ctx context.Context) account.Account {
	return ctx.Value(hostAccountKey).(account.Account)
}
