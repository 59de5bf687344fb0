package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"auxpopuli/server/internal/account"
)

type accountRow struct {
	ID             string
	EmailHash      []byte
	PasswordHash   []byte
	SessionVersion int
	MusicLinked    bool
	PassExpiresAt  *time.Time
	CreatedAt      time.Time `gorm:"autoCreateTime:false"`
}

func (accountRow) TableName() string { return "host_accounts" }

func (row accountRow) toAccount() account.Account {
	row.CreatedAt = row.CreatedAt.UTC()
	if row.PassExpiresAt != nil {
		row.PassExpiresAt = new(row.PassExpiresAt.UTC())
	}
	return account.Account(row)
}

type keyFingerprintRow struct {
	Fingerprint []byte
}

func (keyFingerprintRow) TableName() string { return "email_key_fingerprints" }

// AccountStore implements account.Store.
type AccountStore struct {
	db *gorm.DB
}

// NewAccountStore returns a store on a migrated database.
func NewAccountStore(db *gorm.DB) *AccountStore {
	return &AccountStore{db: db}
}

// CreateAccount implements account.Store.
func (s *AccountStore) CreateAccount(ctx context.Context, created account.Account) error {
	return wrapAccountError("create account", s.db.WithContext(ctx).Create(new(accountRow(created))).Error)
}

// GetAccount implements account.Store.
func (s *AccountStore) GetAccount(ctx context.Context, accountID string) (account.Account, error) {
	var row accountRow
	err := s.db.WithContext(ctx).Where("id = ?", accountID).Take(&row).Error
	return row.toAccount(), wrapAccountError("get account", err)
}

// GetAccountByEmailHash implements account.Store.
func (s *AccountStore) GetAccountByEmailHash(ctx context.Context, emailHash []byte) (account.Account, error) {
	var row accountRow
	err := s.db.WithContext(ctx).Where("email_hash = ?", emailHash).Take(&row).Error
	return row.toAccount(), wrapAccountError("get account by email hash", err)
}

// SetMusicLinked implements account.Store.
func (s *AccountStore) SetMusicLinked(ctx context.Context, accountID string, isLinked bool) (account.Account, error) {
	updated, err := updateAccount(s.db.WithContext(ctx), accountID, map[string]any{"music_linked": isLinked})
	return updated, wrapAccountError("set music_linked", err)
}

// ExtendPass implements account.Store.
func (s *AccountStore) ExtendPass(ctx context.Context, accountID string, expiresAt time.Time) (account.Account, error) {
	updated, err := updateAccount(s.db.WithContext(ctx), accountID, map[string]any{
		"pass_expires_at": gorm.Expr("GREATEST(pass_expires_at, ?)", expiresAt),
	})
	return updated, wrapAccountError("extend pass", err)
}

// DeleteAccount implements account.Store.
func (s *AccountStore) DeleteAccount(ctx context.Context, accountID string) error {
	return wrapAccountError("delete account", s.db.WithContext(ctx).Where("id = ?", accountID).Delete(&accountRow{}).Error)
}

// InitializeKeyFingerprint implements account.Store.
func (s *AccountStore) InitializeKeyFingerprint(ctx context.Context, fingerprint []byte) ([]byte, error) {
	db := s.db.WithContext(ctx)
	err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&keyFingerprintRow{Fingerprint: fingerprint}).Error
	if err != nil {
		return nil, fmt.Errorf("store key fingerprint: %w", err)
	}
	var stored keyFingerprintRow
	if err := db.Take(&stored).Error; err != nil {
		return nil, fmt.Errorf("get key fingerprint: %w", err)
	}
	return stored.Fingerprint, nil
}

// updateAccount takes a map, since GORM skips the false and zero fields of a struct.
func updateAccount(db *gorm.DB, accountID string, values map[string]any) (account.Account, error) {
	var row accountRow
	result := db.Model(&row).Clauses(clause.Returning{}).Where("id = ?", accountID).Updates(values)
	return row.toAccount(), requireAffectedRow(result)
}

func requireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return gorm.ErrRecordNotFound
	}
	return result.Error
}

func wrapAccountError(operation string, err error) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, gorm.ErrForeignKeyViolated):
		err = account.ErrNotFound
	case errors.Is(err, gorm.ErrDuplicatedKey):
		err = account.ErrDuplicateEmail
	}
	return fmt.Errorf("%s: %w", operation, err)
}
