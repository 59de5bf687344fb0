// Package account implements registration, sign-in, password reset and the Party Pass.
package account

import (
	"context"
	"errors"
	"time"
)

// Errors that a Store returns.
var (
	ErrNotFound       = errors.New("account or password reset does not exist")
	ErrDuplicateEmail = errors.New("email hash already exists")
)

// Account is a host's account. It holds a keyed hash of the email address, never the address.
type Account struct {
	ID           string
	EmailHash    []byte
	PasswordHash []byte
	// SessionVersion increments on a password reset, which invalidates earlier tokens.
	SessionVersion int
	MusicLinked    bool
	PassExpiresAt  *time.Time
	CreatedAt      time.Time
}

// IsPassActive reports whether the account has a Party Pass at now.
func (a Account) IsPassActive(now time.Time) bool {
	return a.PassExpiresAt != nil && now.Before(*a.PassExpiresAt)
}

// PasswordReset is the pending reset of one account.
type PasswordReset struct {
	AccountID    string
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// Store persists accounts. Each method is atomic. Those that return a record return ErrNotFound
// if it does not exist.
type Store interface {
	// CreateAccount returns ErrDuplicateEmail if another account has the same EmailHash.
	CreateAccount(ctx context.Context, created Account) error
	GetAccount(ctx context.Context, accountID string) (Account, error)
	GetAccountByEmailHash(ctx context.Context, emailHash []byte) (Account, error)
	SetMusicLinked(ctx context.Context, accountID string, isLinked bool) (Account, error)
	// ExtendPass keeps the later of the stored expiry and expiresAt.
	ExtendPass(ctx context.Context, accountID string, expiresAt time.Time) (Account, error)
	// DeleteAccount also deletes the account's password reset.
	DeleteAccount(ctx context.Context, accountID string) error

	// SavePasswordReset replaces the account's pending reset.
	SavePasswordReset(ctx context.Context, reset PasswordReset) error
	// IncrementResetAttempts returns the pending reset with its new AttemptCount.
	IncrementResetAttempts(ctx context.Context, accountID string) (PasswordReset, error)
	// CompletePasswordReset deletes reset, sets passwordHash and increments SessionVersion.
	// It returns ErrNotFound if reset was already used or replaced.
	CompletePasswordReset(ctx context.Context, reset PasswordReset, passwordHash []byte) (Account, error)
	DeleteExpiredPasswordResets(ctx context.Context, now time.Time) error

	// InitializeKeyFingerprint stores fingerprint unless one exists, and returns the stored one.
	InitializeKeyFingerprint(ctx context.Context, fingerprint []byte) ([]byte, error)
}
