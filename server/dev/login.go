package main

import (
	"context"
	"errors"
	"fmt"

	"auxpopuli/server/internal/account"
)

const (
	testEmail    = "host@example.com"
	testPassword = "party-time"
)

// createTestLogin leaves an existing account as it is.
func createTestLogin(ctx context.Context, accounts *account.Service) error {
	_, err := accounts.Register(ctx, testEmail, testPassword)
	if err != nil && !errors.Is(err, account.ErrEmailTaken) {
		return fmt.Errorf("create test login: %w", err)
	}
	return nil
}
