package account_test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/dev/fakes"
	"auxpopuli/server/internal/account"
)

func TestNewServiceRejectsAnotherEmailHashKey(t *testing.T) {
	options := newFixture(t).options
	options.EmailHashKey = []byte(strings.Repeat("x", account.MinKeyBytes))

	_, err := account.NewService(t.Context(), options)

	require.ErrorIs(t, err, account.ErrEmailKeyMismatch)
}

func TestNewServiceRejectsEmptyJWTKey(t *testing.T) {
	options := newFixture(t).options
	options.JWTKey = nil

	_, err := account.NewService(t.Context(), options)

	require.ErrorContains(t, err, "JWTKey")
}

func TestRegisterRejectsBadInput(t *testing.T) {
	cases := map[string]struct {
		email, password string
		expected        error
	}{
		"empty email":         {"", password, account.ErrInvalidEmail},
		"no at sign":          {"sam.example.com", password, account.ErrInvalidEmail},
		"domain with no dot":  {"sam@example", password, account.ErrInvalidEmail},
		"display name":        {"Sam <sam@example.com>", password, account.ErrInvalidEmail},
		"line break":          {"sam@example.com\r\nBcc: x@example.com", password, account.ErrInvalidEmail},
		"NUL":                 {"sam\x00@example.com", password, account.ErrInvalidEmail},
		"email over 254":      {strings.Repeat("a", 250) + "@example.com", password, account.ErrInvalidEmail},
		"7 characters":        {"sam@example.com", "ééééééé", account.ErrPasswordTooShort},
		"73 bytes":            {"sam@example.com", strings.Repeat("a", 73), account.ErrPasswordTooLong},
		"taken in other case": {" MAYA@example.com", password, account.ErrEmailTaken},
	}
	f := newFixture(t)
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := f.Register(t.Context(), testCase.email, testCase.password)

			require.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestLoginIgnoresCaseAndSurroundingSpaceInEmail(t *testing.T) {
	f := newFixture(t)

	actual, err := f.Login(t.Context(), "  Maya@Example.COM\n", password)

	require.NoError(t, err)
	require.Equal(t, f.session.Account, actual.Account)
}

func TestLoginFailsAlikeForUnknownEmailAndWrongPassword(t *testing.T) {
	f := newFixture(t)

	_, unknownEmailErr := f.Login(t.Context(), "sam@example.com", password)
	_, wrongPasswordErr := f.Login(t.Context(), email, newPassword)

	require.Equal(t, account.ErrInvalidCredentials, unknownEmailErr)
	require.Equal(t, account.ErrInvalidCredentials, wrongPasswordErr)
}

func TestLoginRejectsPasswordThatMatchesOnlyInItsFirst72Bytes(t *testing.T) {
	f := newFixture(t)
	longestPassword := strings.Repeat("a", 72)
	_, err := f.Register(t.Context(), "sam@example.com", longestPassword)
	require.NoError(t, err)

	_, err = f.Login(t.Context(), "sam@example.com", longestPassword+"b")

	require.ErrorIs(t, err, account.ErrInvalidCredentials)
}

func TestLoginIsLimitedPerEmailWhetherOrNotItHasAnAccount(t *testing.T) {
	f := newFixture(t)
	for _, address := range []string{email, "sam@example.com"} {
		for range 10 {
			_, err := f.Login(t.Context(), address, newPassword)
			require.ErrorIs(t, err, account.ErrInvalidCredentials)
		}

		_, err := f.Login(t.Context(), address, password)

		require.ErrorIs(t, err, account.ErrTooManyAttempts)
	}
}

func TestLoginDoesNotCountSuccessfulAttempts(t *testing.T) {
	f := newFixture(t)
	for range 11 {
		_, err := f.Login(t.Context(), email, password)

		require.NoError(t, err)
	}
}

func TestAuthenticateAcceptsTokenFor30Days(t *testing.T) {
	f := newFixture(t)

	f.clock.Advance(30*day - time.Second)
	_, errBeforeExpiry := f.Authenticate(t.Context(), f.session.Token)
	f.clock.Advance(time.Second)
	_, errAtExpiry := f.Authenticate(t.Context(), f.session.Token)

	require.NoError(t, errBeforeExpiry)
	require.ErrorIs(t, errAtExpiry, account.ErrInvalidToken)
}

func TestAuthenticateRejectsTokenThatTheServiceDidNotIssue(t *testing.T) {
	f := newFixture(t)
	claims := jwt.MapClaims{"sub": f.session.Account.ID, "exp": startTime.Add(day).Unix()}
	cases := map[string]struct {
		method jwt.SigningMethod
		claims jwt.MapClaims
		key    any
	}{
		"other key":    {jwt.SigningMethodHS256, claims, fakes.EmailHashKey},
		"other method": {jwt.SigningMethodHS512, claims, fakes.JWTKey},
		"no signature": {jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType},
		"no expiry":    {jwt.SigningMethodHS256, jwt.MapClaims{"sub": f.session.Account.ID}, fakes.JWTKey},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			token, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
			require.NoError(t, err)

			_, err = f.Authenticate(t.Context(), token)

			require.ErrorIs(t, err, account.ErrInvalidToken)
		})
	}
}

func TestDeleteAccountInvalidatesItsTokenEvenAfterTheEmailRegistersAgain(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DeleteAccount(t.Context(), f.session.Account.ID))
	_, err := f.Register(t.Context(), email, password)
	require.NoError(t, err)

	_, err = f.Authenticate(t.Context(), f.session.Token)

	require.ErrorIs(t, err, account.ErrInvalidToken)
}
