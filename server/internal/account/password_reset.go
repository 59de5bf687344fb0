package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"
	"unicode"
)

const (
	resetCodeCount    = 1_000_000
	resetCodeLifetime = 15 * time.Minute
	maxResetAttempts  = 5
	resetMailTimeout  = 20 * time.Second

	resetMailSubject = "Your Aux Populi reset code"
	resetMailFormat  = `Your reset code is %s

Enter it in the Aux Populi app within %.0f minutes to choose a new password.

If you didn't ask for this, you can ignore this email. Your password stays the same.
`
)

// Mailer sends a plain-text message. Its errors must not contain the recipient.
type Mailer interface {
	SendMail(ctx context.Context, recipient, subject, body string) error
}

// RequestPasswordReset mails a code if email has an account. The mail is sent in the background,
// so that neither the result nor the response time reveals whether the account exists.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	if s.options.Mailer == nil {
		return ErrMailUnavailable
	}
	address, err := s.parseEmail(email)
	if err != nil {
		return err
	}
	if !s.resetMailLimiter.Allow(string(address.hash)) {
		return ErrTooManyAttempts
	}
	found, err := s.options.Store.GetAccountByEmailHash(ctx, address.hash)
	if errors.Is(err, ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	s.pendingMail.Go(func() {
		mailCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), resetMailTimeout)
		defer cancel()
		if err := s.sendResetCode(mailCtx, found.ID, address.text); err != nil {
			s.options.Logger.Error("send password reset code", "error", err)
		}
	})
	return nil
}

// WaitForMail blocks until every requested reset mail has been sent or has failed.
func (s *Service) WaitForMail() {
	s.pendingMail.Wait()
}

// ConfirmPasswordReset sets password, invalidates every earlier token and returns a new session.
func (s *Service) ConfirmPasswordReset(ctx context.Context, email, resetCode, password string) (Session, error) {
	address, err := s.parseEmail(email)
	if err != nil {
		return Session{}, err
	}
	// An unacceptable password must not consume an attempt.
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return Session{}, err
	}
	updated, err := s.redeemResetCode(ctx, address, resetCode, passwordHash)
	if errors.Is(err, ErrNotFound) {
		return Session{}, ErrInvalidResetCode
	}
	if err != nil {
		return Session{}, err
	}
	s.loginLimiter.Reset(string(address.hash))
	return s.createSession(updated)
}

// DeleteExpiredPasswordResets erases the codes that can no longer be used.
func (s *Service) DeleteExpiredPasswordResets(ctx context.Context) error {
	return s.options.Store.DeleteExpiredPasswordResets(ctx, s.getTime())
}

func (s *Service) sendResetCode(ctx context.Context, accountID, recipient string) error {
	number, err := rand.Int(rand.Reader, big.NewInt(resetCodeCount))
	if err != nil {
		return fmt.Errorf("generate reset code: %w", err)
	}
	resetCode := fmt.Sprintf("%06d", number)
	err = s.options.Store.SavePasswordReset(ctx, PasswordReset{
		AccountID: accountID,
		CodeHash:  s.hashResetCode(accountID, resetCode),
		ExpiresAt: s.getTime().Add(resetCodeLifetime),
	})
	if err != nil {
		return err
	}
	body := fmt.Sprintf(resetMailFormat, resetCode, resetCodeLifetime.Minutes())
	return s.options.Mailer.SendMail(ctx, recipient, resetMailSubject, body)
}

func (s *Service) redeemResetCode(ctx context.Context, address emailAddress, resetCode string, passwordHash []byte) (Account, error) {
	found, err := s.options.Store.GetAccountByEmailHash(ctx, address.hash)
	if err != nil {
		return Account{}, err
	}
	// The attempt is counted before the comparison, so that concurrent guesses are counted too.
	reset, err := s.options.Store.IncrementResetAttempts(ctx, found.ID)
	if err != nil {
		return Account{}, err
	}
	isUsable := reset.AttemptCount <= maxResetAttempts && s.getTime().Before(reset.ExpiresAt)
	if !isUsable || !hmac.Equal(reset.CodeHash, s.hashResetCode(found.ID, resetCode)) {
		return Account{}, ErrInvalidResetCode
	}
	return s.options.Store.CompletePasswordReset(ctx, reset, passwordHash)
}

// hashResetCode ignores the spaces and hyphens in resetCode.
func (s *Service) hashResetCode(accountID, resetCode string) []byte {
	digitGroups := strings.FieldsFunc(resetCode, func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Dash)
	})
	return s.computeHash("reset-code", accountID+":"+strings.Join(digitGroups, ""))
}
