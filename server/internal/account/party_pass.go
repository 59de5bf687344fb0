package account

import (
	"context"
	"errors"
	"time"
)

// ReceiptVerifier checks a purchase with the store that issued it.
type ReceiptVerifier interface {
	// VerifyReceipt returns the end of the paid period. It returns ErrInvalidReceipt if the store
	// rejects receipt or the purchase belongs to another account than accountID.
	VerifyReceipt(ctx context.Context, accountID, receipt string) (expiresAt time.Time, err error)
}

// SubmitReceipt grants or renews the Party Pass. An older receipt never shortens it.
func (s *Service) SubmitReceipt(ctx context.Context, accountID, receipt string) (Account, error) {
	if s.options.ReceiptVerifier == nil {
		return Account{}, ErrBillingUnavailable
	}
	expiresAt, err := s.options.ReceiptVerifier.VerifyReceipt(ctx, accountID, receipt)
	if errors.Is(err, ErrInvalidReceipt) {
		return Account{}, ErrInvalidReceipt
	}
	if err != nil {
		s.options.Logger.Error("verify receipt", "error", err)
		return Account{}, ErrBillingUnavailable
	}
	return s.options.Store.ExtendPass(ctx, accountID, expiresAt.UTC().Truncate(time.Microsecond))
}

// GrantPass gives the account of email a Party Pass for dayCount days from now, with no receipt.
// It is for the operator's command line and has no HTTP operation.
func (s *Service) GrantPass(ctx context.Context, email string, dayCount int) (Account, error) {
	address, err := s.parseEmail(email)
	if err != nil {
		return Account{}, err
	}
	found, err := s.options.Store.GetAccountByEmailHash(ctx, address.hash)
	if err != nil {
		return Account{}, err
	}
	return s.options.Store.ExtendPass(ctx, found.ID, s.getTime().AddDate(0, 0, dayCount))
}
