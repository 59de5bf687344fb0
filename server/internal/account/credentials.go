package account

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"net/mail"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"
)

const (
	minPasswordLength = 8
	maxPasswordBytes  = 72
	maxEmailBytes     = 254
)

// emailAddress is a normalized address and its keyed hash. Only the hash is stored.
type emailAddress struct {
	text string
	hash []byte
}

// ValidateCredentials returns the error with which Register would reject email or password.
func ValidateCredentials(email, password string) error {
	if _, err := normalizeEmail(email); err != nil {
		return err
	}
	return validatePassword(password)
}

func (s *Service) parseEmail(input string) (emailAddress, error) {
	text, err := normalizeEmail(input)
	if err != nil {
		return emailAddress{}, err
	}
	return emailAddress{text: text, hash: s.computeHash("email", text)}, nil
}

func normalizeEmail(input string) (string, error) {
	text := norm.NFC.String(strings.ToLower(strings.TrimSpace(input)))
	// ParseAddress also accepts a display name and a domain with no dot.
	parsed, err := mail.ParseAddress(text)
	_, domain, _ := strings.Cut(text, "@")
	if err != nil || parsed.Address != text || !strings.Contains(domain, ".") || len(text) > maxEmailBytes {
		return "", ErrInvalidEmail
	}
	return text, nil
}

func validatePassword(password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return ErrPasswordTooShort
	}
	if len(password) > maxPasswordBytes {
		return ErrPasswordTooLong
	}
	return nil
}

func (s *Service) hashPassword(password string) ([]byte, error) {
	if err := validatePassword(password); err != nil {
		return nil, err
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.options.BcryptCost)
	if err != nil {
		return nil, fmt.Errorf("hash password: cost=%d: %w", s.options.BcryptCost, err)
	}
	return passwordHash, nil
}

// computeHash returns the HMAC of value under EmailHashKey. purpose separates the key's uses.
func (s *Service) computeHash(purpose, value string) []byte {
	mac := hmac.New(sha256.New, s.options.EmailHashKey)
	mac.Write([]byte(purpose + ":" + value))
	return mac.Sum(nil)
}
