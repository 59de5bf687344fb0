package realtime

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
)

// A token with neither prefix is a host's.
const (
	guestTokenPrefix   = "guest_"
	displayTokenPrefix = "display_"
)

// idBytes encode to 12 characters. Longer ids make a compressed snapshot noticeably larger.
const idBytes = 9

// tokenSigner derives tokens instead of drawing them, so that a retried join gets the same one.
type tokenSigner struct {
	key []byte
}

func (s tokenSigner) signGuestToken(roomID, joinID string) string {
	return s.sign(guestTokenPrefix, roomID+":"+joinID)
}

func (s tokenSigner) signDisplayToken(roomID string) string {
	return s.sign(displayTokenPrefix, roomID)
}

func (s tokenSigner) isDisplayToken(roomID, token string) bool {
	return hmac.Equal([]byte(token), []byte(s.signDisplayToken(roomID)))
}

func (s tokenSigner) sign(prefix, subject string) string {
	mac := hmac.New(sha256.New, s.key)
	mac.Write([]byte(prefix + subject))
	return prefix + base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}

func hashToken(token string) string {
	hash := sha256.Sum256([]byte(token))
	return base64.RawURLEncoding.EncodeToString(hash[:])
}

func generateID() string {
	var randomBytes [idBytes]byte
	rand.Read(randomBytes[:])
	return base64.RawURLEncoding.EncodeToString(randomBytes[:])
}
