package postgres

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"auxpopuli/server/internal/account"
)

type passwordResetRow struct {
	AccountID    string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

func (passwordResetRow) TableName() string { return "password_resets" }

// SavePasswordReset implements account.Store.
func (s *AccountStore) SavePasswordReset(ctx context.Context, reset account.PasswordReset) error {
	err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(new(passwordResetRow(reset))).Error
	return wrapAccountError("save password reset", err)
}

// IncrementResetAttempts implements account.Store.
func (s *AccountStore) IncrementResetAttempts(ctx context.Context, accountID string) (account.PasswordReset, error) {
	var row passwordResetRow
	result := s.db.WithContext(ctx).Model(&row).Clauses(clause.Returning{}).
		Where("account_id = ?", accountID).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	row.ExpiresAt = row.ExpiresAt.UTC()
	return account.PasswordReset(row), wrapAccountError("increment reset attempts", requireAffectedRow(result))
}

// CompletePasswordReset implements account.Store.
func (s *AccountStore) CompletePasswordReset(ctx context.Context, reset account.PasswordReset, passwordHash []byte) (account.Account, error) {
	var updated account.Account
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := requireAffectedRow(
			tx.Where("account_id = ? AND code_hash = ?", reset.AccountID, reset.CodeHash).Delete(&passwordResetRow{}))
		if err != nil {
			return err
		}
		updated, err = updateAccount(tx, reset.AccountID, map[string]any{
			"password_hash":   passwordHash,
			"session_version": gorm.Expr("session_version + 1"),
		})
		return err
	})
	return updated, wrapAccountError("complete password reset", err)
}

// DeleteExpiredPasswordResets implements account.Store.
func (s *AccountStore) DeleteExpiredPasswordResets(ctx context.Context, now time.Time) error {
	err := s.db.WithContext(ctx).Where("expires_at <= ?", now).Delete(&passwordResetRow{}).Error
	return wrapAccountError("delete expired password resets", err)
}
