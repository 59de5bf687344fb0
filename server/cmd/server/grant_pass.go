package main

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"time"

	"auxpopuli/server/internal/account"
	"auxpopuli/server/internal/app"
	"auxpopuli/server/internal/config"
)

const (
	defaultPassDays = 365
	maxPassDays     = 36_500
)

func parseGrantPass(arguments []string) (command, error) {
	if len(arguments) < 1 || len(arguments) > 2 {
		return nil, errUsage
	}
	dayCount := defaultPassDays
	if len(arguments) == 2 {
		var err error
		if dayCount, err = strconv.Atoi(arguments[1]); err != nil || dayCount < 1 || dayCount > maxPassDays {
			return nil, fmt.Errorf("grant pass: DAYS=%q: expected an integer from 1 to %d", arguments[1], maxPassDays)
		}
	}
	return func(ctx context.Context, _ config.Config, options app.Options) error {
		return grantPass(ctx, options, arguments[0], dayCount)
	}, nil
}

func grantPass(ctx context.Context, options app.Options, email string, dayCount int) error {
	accounts, err := app.NewAccountService(ctx, options)
	if err != nil {
		return err
	}
	updated, err := accounts.GrantPass(ctx, email, dayCount)
	if errors.Is(err, account.ErrNotFound) {
		return fmt.Errorf("grant pass: no account has EMAIL=%q", email)
	}
	if err != nil {
		return fmt.Errorf("grant pass: %w", err)
	}
	fmt.Println("Party Pass is active until", updated.PassExpiresAt.Format(time.RFC3339))
	return nil
}
