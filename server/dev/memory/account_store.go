package memory

import (
	"bytes"
	"context"
	"maps"
	"sync"
	"time"

	"auxpopuli/server/internal/account"
)

// AccountStore implements account.Store in memory.
type AccountStore struct {
	mutex          sync.Mutex
	accounts       map[string]account.Account
	resets         map[string]account.PasswordReset
	keyFingerprint []byte
}

// NewAccountStore returns an empty store.
func NewAccountStore() *AccountStore {
	return &AccountStore{accounts: map[string]account.Account{}, resets: map[string]account.PasswordReset{}}
}

// CreateAccount implements account.Store.
func (s *AccountStore) CreateAccount(_ context.Context, created account.Account) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if _, err := s.findAccount(created.EmailHash); err == nil {
		return account.ErrDuplicateEmail
	}
	s.accounts[created.ID] = created
	return nil
}

// GetAccount implements account.Store.
func (s *AccountStore) GetAccount(_ context.Context, accountID string) (account.Account, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	found, ok := s.accounts[accountID]
	if !ok {
		return account.Account{}, account.ErrNotFound
	}
	return found, nil
}

// GetAccountByEmailHash implements account.Store.
func (s *AccountStore) GetAccountByEmailHash(_ context.Context, emailHash []byte) (account.Account, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.findAccount(emailHash)
}

// SetMusicLinked implements account.Store.
func (s *AccountStore) SetMusicLinked(_ context.Context, accountID string, isLinked bool) (account.Account, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.updateAccount(accountID, func(stored *account.Account) { stored.MusicLinked = isLinked })
}

// ExtendPass implements account.Store.
func (s *AccountStore) ExtendPass(_ context.Context, accountID string, expiresAt time.Time) (account.Account, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.updateAccount(accountID, func(stored *account.Account) {
		if !stored.IsPassActive(expiresAt) {
			stored.PassExpiresAt = &expiresAt
		}
	})
}

// DeleteAccount implements account.Store.
func (s *AccountStore) DeleteAccount(_ context.Context, accountID string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.accounts, accountID)
	delete(s.resets, accountID)
	return nil
}

// SavePasswordReset implements account.Store.
func (s *AccountStore) SavePasswordReset(_ context.Context, reset account.PasswordReset) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if _, ok := s.accounts[reset.AccountID]; !ok {
		return account.ErrNotFound
	}
	s.resets[reset.AccountID] = reset
	return nil
}

// IncrementResetAttempts implements account.Store.
func (s *AccountStore) IncrementResetAttempts(_ context.Context, accountID string) (account.PasswordReset, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	reset, ok := s.resets[accountID]
	if !ok {
		return account.PasswordReset{}, account.ErrNotFound
	}
	reset.AttemptCount++
	s.resets[accountID] = reset
	return reset, nil
}

// CompletePasswordReset implements account.Store.
func (s *AccountStore) CompletePasswordReset(_ context.Context, reset account.PasswordReset, passwordHash []byte) (account.Account, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if pending, ok := s.resets[reset.AccountID]; !ok || !bytes.Equal(pending.CodeHash, reset.CodeHash) {
		return account.Account{}, account.ErrNotFound
	}
	delete(s.resets, reset.AccountID)
	return s.updateAccount(reset.AccountID, func(stored *account.Account) {
		stored.PasswordHash = passwordHash
		stored.SessionVersion++
	})
}

// DeleteExpiredPasswordResets implements account.Store.
func (s *AccountStore) DeleteExpiredPasswordResets(_ context.Context, now time.Time) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	maps.DeleteFunc(s.resets, func(_ string, reset account.PasswordReset) bool { return !now.Before(reset.ExpiresAt) })
	return nil
}

// InitializeKeyFingerprint implements account.Store.
func (s *AccountStore) InitializeKeyFingerprint(_ context.Context, fingerprint []byte) ([]byte, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.keyFingerprint == nil {
		s.keyFingerprint = fingerprint
	}
	return s.keyFingerprint, nil
}

func (s *AccountStore) findAccount(emailHash []byte) (account.Account, error) {
	for _, stored := range s.accounts {
		if bytes.Equal(stored.EmailHash, emailHash) {
			return stored, nil
		}
	}
	return account.Account{}, account.ErrNotFound
}

func (s *AccountStore) updateAccount(accountID string, update func(*account.Account)) (account.Account, error) {
	stored, ok := s.accounts[accountID]
	if !ok {
		return account.Account{}, account.ErrNotFound
	}
	update(&stored)
	s.accounts[accountID] = stored
	return stored, nil
}
