package fakes

import (
	"context"
	"strings"
	"time"

	"auxpopuli/server/internal/account"
)

const receiptPrefix = "dev-pass:"

// ReceiptVerifier accepts the receipts of the host app's fake store: `dev-pass:<RFC 3339 expiry>`.
type ReceiptVerifier struct{}

// VerifyReceipt implements account.ReceiptVerifier.
func (ReceiptVerifier) VerifyReceipt(_ context.Context, _, receipt string) (time.Time, error) {
	expiry, hasPrefix := strings.CutPrefix(receipt, receiptPrefix)
	expiresAt, err := time.Parse(time.RFC3339, expiry)
	if !hasPrefix || err != nil {
		return time.Time{}, account.ErrInvalidReceipt
	}
	return expiresAt, nil
}

// CreateReceipt returns a receipt that ReceiptVerifier accepts.
func CreateReceipt(expiresAt time.Time) string {
	return receiptPrefix + expiresAt.Format(time.RFC3339)
}
