package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/dev/fakes"
	"auxpopuli/server/internal/account"
)

func TestSubmitReceiptActivatesPassUntilItsExpiry(t *testing.T) {
	f := newFixture(t)
	expiresAt := startTime.Add(365 * day)

	actual, err := f.SubmitReceipt(t.Context(), f.session.Account.ID, fakes.CreateReceipt(expiresAt))

	require.NoError(t, err)
	require.True(t, actual.IsPassActive(expiresAt.Add(-time.Second)))
	require.False(t, actual.IsPassActive(expiresAt))
}

func TestSubmitReceiptRejectsUnverifiedReceipt(t *testing.T) {
	f := newFixture(t)

	_, err := f.SubmitReceipt(t.Context(), f.session.Account.ID, "paid")

	require.ErrorIs(t, err, account.ErrInvalidReceipt)
}

func TestSubmitReceiptFailsWithNoVerifier(t *testing.T) {
	f := newFixture(t, func(options *account.Options) { options.ReceiptVerifier = nil })

	_, err := f.SubmitReceipt(t.Context(), f.session.Account.ID, fakes.CreateReceipt(startTime.Add(day)))

	require.ErrorIs(t, err, account.ErrBillingUnavailable)
}

func TestGrantPassCountsDaysFromNow(t *testing.T) {
	actual, err := newFixture(t).GrantPass(t.Context(), "Maya@example.com", 30)

	require.NoError(t, err)
	require.Equal(t, startTime.Add(30*day), *actual.PassExpiresAt)
}
