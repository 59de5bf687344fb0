package account_test

import (
	"io"
	"log/slog"
	"regexp"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"auxpopuli/server/dev/fakes"
	"auxpopuli/server/dev/memory"
	"auxpopuli/server/internal/account"
)

const (
	email       = "maya@example.com"
	password    = "correct horse"
	newPassword = "battery staple"
	day         = 24 * time.Hour
)

var startTime = time.Date(2030, time.June, 1, 20, 0, 0, 0, time.UTC)

// fixture is a service with one registered account.
type fixture struct {
	*account.Service

	options account.Options
	clock   *clockwork.FakeClock
	mailbox *fakes.Mailbox
	session account.Session
}

func newFixture(t *testing.T, overrides ...func(*account.Options)) *fixture {
	t.Helper()
	f := &fixture{clock: clockwork.NewFakeClockAt(startTime), mailbox: fakes.NewMailbox(io.Discard)}
	f.options = account.Options{
		Store:           memory.NewAccountStore(),
		Clock:           f.clock,
		Logger:          slog.New(slog.DiscardHandler),
		JWTKey:          fakes.JWTKey,
		EmailHashKey:    fakes.EmailHashKey,
		BcryptCost:      bcrypt.MinCost,
		Mailer:          f.mailbox,
		ReceiptVerifier: fakes.ReceiptVerifier{},
	}
	for _, override := range overrides {
		override(&f.options)
	}
	var err error
	f.Service, err = account.NewService(t.Context(), f.options)
	require.NoError(t, err)
	f.session, err = f.Register(t.Context(), email, password)
	require.NoError(t, err)
	return f
}

func (f *fixture) requestResetCode(t *testing.T) string {
	t.Helper()
	require.NoError(t, f.RequestPasswordReset(t.Context(), email))
	f.WaitForMail()
	messages := f.mailbox.ListMessages()
	require.NotEmpty(t, messages)
	return regexp.MustCompile(`\d{6}`).FindString(messages[len(messages)-1].Body)
}
