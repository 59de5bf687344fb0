package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"auxpopuli/server/internal/ratelimit"
)

// MinKeyBytes is the minimum length of Options.JWTKey and Options.EmailHashKey.
const MinKeyBytes = 32

// Both rates apply per email address, whether or not it has an account.
var (
	loginRate     = ratelimit.Rate{Burst: 10, Interval: 30 * time.Second}
	resetMailRate = ratelimit.Rate{Burst: 5, Interval: time.Hour}
)

// Options holds the dependencies of a Service.
type Options struct {
	Store        Store
	Clock        clockwork.Clock
	Logger       *slog.Logger
	JWTKey       []byte
	EmailHashKey []byte
	BcryptCost   int
	// Mailer is nil on a server that cannot send mail.
	Mailer Mailer
	// ReceiptVerifier is nil on a server that has no store integration.
	ReceiptVerifier ReceiptVerifier
}

// Service manages host accounts. It is safe for concurrent use.
type Service struct {
	options          Options
	loginLimiter     *ratelimit.Limiter
	resetMailLimiter *ratelimit.Limiter
	pendingMail      sync.WaitGroup
	// dummyPasswordHash makes a sign-in with an unknown address take as long as any other.
	dummyPasswordHash []byte
}

// NewService returns ErrEmailKeyMismatch if the store was initialized with another EmailHashKey.
func NewService(ctx context.Context, options Options) (*Service, error) {
	if len(options.JWTKey) < MinKeyBytes || len(options.EmailHashKey) < MinKeyBytes {
		return nil, fmt.Errorf("create account service: JWTKey and EmailHashKey need at least %d bytes", MinKeyBytes)
	}
	service := &Service{
		options:          options,
		loginLimiter:     ratelimit.New(loginRate, options.Clock),
		resetMailLimiter: ratelimit.New(resetMailRate, options.Clock),
	}

	fingerprint := service.computeHash("key-fingerprint", "")
	storedFingerprint, err := options.Store.InitializeKeyFingerprint(ctx, fingerprint)
	if err != nil {
		return nil, err
	}
	if !hmac.Equal(fingerprint, storedFingerprint) {
		return nil, ErrEmailKeyMismatch
	}

	service.dummyPasswordHash, err = service.hashPassword(rand.Text())
	if err != nil {
		return nil, err
	}
	return service, nil
}

// Register creates an account and signs it in.
func (s *Service) Register(ctx context.Context, email, password string) (Session, error) {
	address, err := s.parseEmail(email)
	if err != nil {
		return Session{}, err
	}
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return Session{}, err
	}
	created := Account{ID: rand.Text(), EmailHash: address.hash, PasswordHash: passwordHash, CreatedAt: s.getTime()}
	err = s.options.Store.CreateAccount(ctx, created)
	if errors.Is(err, ErrDuplicateEmail) {
		return Session{}, ErrEmailTaken
	}
	if err != nil {
		return Session{}, err
	}
	return s.createSession(created)
}

// Login returns ErrInvalidCredentials for an unknown address and for a wrong password alike.
func (s *Service) Login(ctx context.Context, email, password string) (Session, error) {
	address, err := s.parseEmail(email)
	if err != nil {
		return Session{}, err
	}
	if !s.loginLimiter.Allow(string(address.hash)) {
		return Session{}, ErrTooManyAttempts
	}
	found, err := s.options.Store.GetAccountByEmailHash(ctx, address.hash)
	if errors.Is(err, ErrNotFound) {
		_ = bcrypt.CompareHashAndPassword(s.dummyPasswordHash, []byte(password))
		return Session{}, ErrInvalidCredentials
	}
	if err != nil {
		return Session{}, err
	}
	// bcrypt ignores the bytes after maxPasswordBytes when it compares.
	if bcrypt.CompareHashAndPassword(found.PasswordHash, []byte(password)) != nil || len(password) > maxPasswordBytes {
		return Session{}, ErrInvalidCredentials
	}
	s.loginLimiter.Reset(string(address.hash))
	return s.createSession(found)
}

// SetMusicLinked records whether the host has linked a music library.
func (s *Service) SetMusicLinked(ctx context.Context, accountID string, isLinked bool) (Account, error) {
	return s.options.Store.SetMusicLinked(ctx, accountID, isLinked)
}

// DeleteAccount erases the account, which invalidates its tokens.
func (s *Service) DeleteAccount(ctx context.Context, accountID string) error {
	return s.options.Store.DeleteAccount(ctx, accountID)
}

// getTime returns the current time at the precision that PostgreSQL stores.
func (s *Service) getTime() time.Time {
	return s.options.Clock.Now().UTC().Truncate(time.Microsecond)
}
