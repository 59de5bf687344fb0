package account_test

import (
	"crypto/rand"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/dev/memory"
	"auxpopuli/server/dev/testdatabase"
	"auxpopuli/server/internal/account"
	"auxpopuli/server/internal/postgres"
)

// Each case gets an account of its own, with a pending password reset.
type storeFixture struct {
	account.Store

	stored account.Account
	reset  account.PasswordReset
}

var storeContract = map[string]func(*testing.T, storeFixture){
	"returns the created account by id and by email hash": func(t *testing.T, f storeFixture) {
		byID, err := f.GetAccount(t.Context(), f.stored.ID)
		require.NoError(t, err)
		byEmailHash, err := f.GetAccountByEmailHash(t.Context(), f.stored.EmailHash)
		require.NoError(t, err)

		require.Equal(t, f.stored, byID)
		require.Equal(t, f.stored, byEmailHash)
	},
	"matches no account with an empty id": func(t *testing.T, f storeFixture) {
		_, getErr := f.GetAccount(t.Context(), "")
		_, updateErr := f.SetMusicLinked(t.Context(), "", true)

		require.ErrorIs(t, getErr, account.ErrNotFound)
		require.ErrorIs(t, updateErr, account.ErrNotFound)
	},
	"rejects a duplicate email hash": func(t *testing.T, f storeFixture) {
		duplicate := f.stored
		duplicate.ID = rand.Text()

		require.ErrorIs(t, f.CreateAccount(t.Context(), duplicate), account.ErrDuplicateEmail)
	},
	"stores musicLinked=false": func(t *testing.T, f storeFixture) {
		expected := f.stored
		expected.MusicLinked = false

		actual, err := f.SetMusicLinked(t.Context(), f.stored.ID, false)

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	},
	"never shortens a pass": func(t *testing.T, f storeFixture) {
		var actual account.Account
		for _, dayCount := range []time.Duration{1, 3, 2} {
			var err error
			actual, err = f.ExtendPass(t.Context(), f.stored.ID, startTime.Add(dayCount*day))
			require.NoError(t, err)
		}

		require.Equal(t, startTime.Add(3*day), *actual.PassExpiresAt)
	},
	"deletes the reset with its account": func(t *testing.T, f storeFixture) {
		require.NoError(t, f.DeleteAccount(t.Context(), f.stored.ID))

		_, accountErr := f.GetAccount(t.Context(), f.stored.ID)
		_, resetErr := f.IncrementResetAttempts(t.Context(), f.stored.ID)
		require.ErrorIs(t, accountErr, account.ErrNotFound)
		require.ErrorIs(t, resetErr, account.ErrNotFound)
		require.ErrorIs(t, f.SavePasswordReset(t.Context(), f.reset), account.ErrNotFound)
	},
	"replaces a reset and its attempt count": func(t *testing.T, f storeFixture) {
		_, err := f.IncrementResetAttempts(t.Context(), f.stored.ID)
		require.NoError(t, err)
		expected := account.PasswordReset{AccountID: f.stored.ID, CodeHash: []byte("second"), ExpiresAt: startTime.Add(day)}
		require.NoError(t, f.SavePasswordReset(t.Context(), expected))
		expected.AttemptCount = 1

		actual, err := f.IncrementResetAttempts(t.Context(), f.stored.ID)

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	},
	"refuses to complete a reset with another code hash": func(t *testing.T, f storeFixture) {
		f.reset.CodeHash = []byte("replaced")

		_, err := f.CompletePasswordReset(t.Context(), f.reset, []byte("new"))

		require.ErrorIs(t, err, account.ErrNotFound)
	},
	"completes a reset once among concurrent calls": func(t *testing.T, f storeFixture) {
		var successCount atomic.Int32
		var calls sync.WaitGroup
		for range 10 {
			calls.Go(func() {
				if _, err := f.CompletePasswordReset(t.Context(), f.reset, []byte("new")); err == nil {
					successCount.Add(1)
				}
			})
		}
		calls.Wait()

		expected := f.stored
		expected.PasswordHash, expected.SessionVersion = []byte("new"), 1
		actual, err := f.GetAccount(t.Context(), f.stored.ID)
		require.NoError(t, err)
		require.Equal(t, expected, actual)
		require.EqualValues(t, 1, successCount.Load())
	},
	"deletes a reset at its expiry and not before": func(t *testing.T, f storeFixture) {
		require.NoError(t, f.DeleteExpiredPasswordResets(t.Context(), f.reset.ExpiresAt.Add(-time.Second)))
		_, errBeforeExpiry := f.IncrementResetAttempts(t.Context(), f.stored.ID)
		require.NoError(t, f.DeleteExpiredPasswordResets(t.Context(), f.reset.ExpiresAt))
		_, errAtExpiry := f.IncrementResetAttempts(t.Context(), f.stored.ID)

		require.NoError(t, errBeforeExpiry)
		require.ErrorIs(t, errAtExpiry, account.ErrNotFound)
	},
	"keeps the first key fingerprint": func(t *testing.T, f storeFixture) {
		_, err := f.InitializeKeyFingerprint(t.Context(), []byte("first"))
		require.NoError(t, err)

		actual, err := f.InitializeKeyFingerprint(t.Context(), []byte("second"))

		require.NoError(t, err)
		require.Equal(t, []byte("first"), actual)
	},
}

func TestMemoryStoreMeetsContract(t *testing.T) {
	runStoreContract(t, memory.NewAccountStore())
}

func TestPostgresStoreMeetsContract(t *testing.T) {
	runStoreContract(t, postgres.NewAccountStore(testdatabase.Open(t)))
}

func runStoreContract(t *testing.T, store account.Store) {
	for name, check := range storeContract {
		t.Run(name, func(t *testing.T) {
			stored := account.Account{
				ID:           rand.Text(),
				EmailHash:    []byte(rand.Text()),
				PasswordHash: []byte("old"),
				MusicLinked:  true,
				CreatedAt:    startTime,
			}
			reset := account.PasswordReset{AccountID: stored.ID, CodeHash: []byte("first"), ExpiresAt: startTime.Add(time.Hour)}
			require.NoError(t, store.CreateAccount(t.Context(), stored))
			require.NoError(t, store.SavePasswordReset(t.Context(), reset))

			check(t, storeFixture{Store: store, stored: stored, reset: reset})
		})
	}
}
