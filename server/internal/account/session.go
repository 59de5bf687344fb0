package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const sessionLifetime = 30 * 24 * time.Hour

// Session is a signed-in account and its bearer token.
type Session struct {
	Token   string
	Account Account
}

type sessionClaims struct {
	jwt.RegisteredClaims

	SessionVersion int `json:"ver"`
}

// Authenticate returns the account of token, or ErrInvalidToken. Any other error is the store's.
func (s *Service) Authenticate(ctx context.Context, token string) (Account, error) {
	var claims sessionClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.options.JWTKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.options.Clock.Now),
	)
	if err != nil {
		return Account{}, ErrInvalidToken
	}
	found, err := s.options.Store.GetAccount(ctx, claims.Subject)
	if errors.Is(err, ErrNotFound) {
		return Account{}, ErrInvalidToken
	}
	if err != nil {
		return Account{}, err
	}
	if found.SessionVersion != claims.SessionVersion {
		return Account{}, ErrInvalidToken
	}
	return found, nil
}

func (s *Service) createSession(owner Account) (Session, error) {
	claims := sessionClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   owner.ID,
			ExpiresAt: jwt.NewNumericDate(s.getTime().Add(sessionLifetime)),
		},
		SessionVersion: owner.SessionVersion,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.options.JWTKey)
	if err != nil {
		return Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return Session{Token: token, Account: owner}, nil
}
