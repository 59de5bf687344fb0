package account_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/account"
)

// No generated code has seven digits.
const wrongCode = "0000000"

type failingMailer struct{}

func (failingMailer) SendMail(context.Context, string, string, string) error {
	return errors.New("connection refused")
}

func TestConfirmPasswordResetReplacesThePassword(t *testing.T) {
	f := newFixture(t)

	_, err := f.ConfirmPasswordReset(t.Context(), email, f.requestResetCode(t), newPassword)

	require.NoError(t, err)
	_, err = f.Login(t.Context(), email, password)
	require.ErrorIs(t, err, account.ErrInvalidCredentials)
	_, err = f.Login(t.Context(), email, newPassword)
	require.NoError(t, err)
}

func TestConfirmPasswordResetInvalidatesEarlierTokensOnly(t *testing.T) {
	f := newFixture(t)

	session, err := f.ConfirmPasswordReset(t.Context(), email, f.requestResetCode(t), newPassword)

	require.NoError(t, err)
	_, err = f.Authenticate(t.Context(), f.session.Token)
	require.ErrorIs(t, err, account.ErrInvalidToken)
	_, err = f.Authenticate(t.Context(), session.Token)
	require.NoError(t, err)
}

func TestConfirmPasswordResetIgnoresSpacesAndHyphensInCode(t *testing.T) {
	f := newFixture(t)
	code := f.requestResetCode(t)

	_, err := f.ConfirmPasswordReset(t.Context(), email, " "+code[:3]+" - "+code[3:]+"\n", newPassword)

	require.NoError(t, err)
}

func TestResetCodeWorksOnce(t *testing.T) {
	f := newFixture(t)
	code := f.requestResetCode(t)
	_, err := f.ConfirmPasswordReset(t.Context(), email, code, newPassword)
	require.NoError(t, err)

	_, err = f.ConfirmPasswordReset(t.Context(), email, code, password)

	require.ErrorIs(t, err, account.ErrInvalidResetCode)
}

func TestResetCodeExpiresAfter15Minutes(t *testing.T) {
	f := newFixture(t)
	code := f.requestResetCode(t)
	f.clock.Advance(15 * time.Minute)

	_, err := f.ConfirmPasswordReset(t.Context(), email, code, newPassword)

	require.ErrorIs(t, err, account.ErrInvalidResetCode)
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	for wrongAttemptCount, expected := range map[int]error{4: nil, 5: account.ErrInvalidResetCode} {
		f := newFixture(t)
		code := f.requestResetCode(t)
		for range wrongAttemptCount {
			_, err := f.ConfirmPasswordReset(t.Context(), email, wrongCode, newPassword)
			require.ErrorIs(t, err, account.ErrInvalidResetCode)
		}

		_, err := f.ConfirmPasswordReset(t.Context(), email, code, newPassword)

		require.ErrorIs(t, err, expected)
	}
}

func TestShortPasswordConsumesNoResetAttempt(t *testing.T) {
	f := newFixture(t)
	code := f.requestResetCode(t)
	for range 5 {
		_, err := f.ConfirmPasswordReset(t.Context(), email, code, "short")
		require.ErrorIs(t, err, account.ErrPasswordTooShort)
	}

	_, err := f.ConfirmPasswordReset(t.Context(), email, code, newPassword)

	require.NoError(t, err)
}

func TestConfirmPasswordResetDoesNotRevealUnknownEmail(t *testing.T) {
	_, err := newFixture(t).ConfirmPasswordReset(t.Context(), "sam@example.com", wrongCode, newPassword)

	require.Equal(t, account.ErrInvalidResetCode, err)
}

func TestRequestPasswordResetSucceedsAndSendsNothingForUnknownEmail(t *testing.T) {
	f := newFixture(t)

	err := f.RequestPasswordReset(t.Context(), "sam@example.com")
	f.WaitForMail()

	require.NoError(t, err)
	require.Empty(t, f.mailbox.ListMessages())
}

func TestRequestPasswordResetDoesNotRevealAccountThroughMailFailure(t *testing.T) {
	f := newFixture(t, func(options *account.Options) { options.Mailer = failingMailer{} })

	err := f.RequestPasswordReset(t.Context(), email)
	f.WaitForMail()

	require.NoError(t, err)
}

func TestRequestPasswordResetIsLimitedPerEmailWhetherOrNotItHasAnAccount(t *testing.T) {
	f := newFixture(t)
	for _, address := range []string{email, "sam@example.com"} {
		for range 5 {
			require.NoError(t, f.RequestPasswordReset(t.Context(), address))
		}

		require.ErrorIs(t, f.RequestPasswordReset(t.Context(), address), account.ErrTooManyAttempts)
	}
}

func TestRequestPasswordResetFailsWithNoMailer(t *testing.T) {
	f := newFixture(t, func(options *account.Options) { options.Mailer = nil })

	require.ErrorIs(t, f.RequestPasswordReset(t.Context(), email), account.ErrMailUnavailable)
}
