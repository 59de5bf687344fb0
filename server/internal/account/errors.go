package account

import (
	"errors"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/wire"
)

// Errors that a client can cause. Their messages contain no user input.
var (
	ErrInvalidEmail       = wire.NewError(protocol.ErrorCodeInvalidEmail, "email is not a valid address")
	ErrEmailTaken         = wire.NewError(protocol.ErrorCodeEmailTaken, "email already has an account")
	ErrPasswordTooShort   = wire.NewError(protocol.ErrorCodePasswordTooShort, "password has fewer than %d characters", minPasswordLength)
	ErrPasswordTooLong    = wire.NewError(protocol.ErrorCodePasswordTooLong, "password exceeds %d bytes", maxPasswordBytes)
	ErrInvalidCredentials = wire.NewError(protocol.ErrorCodeInvalidCredentials, "email or password is incorrect")
	ErrInvalidToken       = wire.NewError(protocol.ErrorCodeUnauthorized, "host token is missing, invalid, expired or revoked")
	ErrTooManyAttempts    = wire.NewError(protocol.ErrorCodeRateLimited, "too many attempts for this email")
	ErrInvalidResetCode   = wire.NewError(protocol.ErrorCodeInvalidResetCode, "resetCode is incorrect, expired or already used")
	ErrMailUnavailable    = wire.NewError(protocol.ErrorCodeMailUnavailable, "server has no SMTP configuration")
	ErrInvalidReceipt     = wire.NewError(protocol.ErrorCodeInvalidReceipt, "receipt was rejected")
	ErrBillingUnavailable = wire.NewError(protocol.ErrorCodeBillingUnavailable, "server cannot verify receipts")
)

// ErrEmailKeyMismatch means that no stored email hash can match a hash under the configured key.
var ErrEmailKeyMismatch = errors.New("EMAIL_HASH_KEY differs from the key that the database was created with")
