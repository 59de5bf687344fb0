package room

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// CodeLength is the number of characters in a room code.
const CodeLength = 6

// codeAlphabet omits O, I, 0 and 1. Its 32 characters divide 256, so EncodeCode has no bias.
const codeAlphabet = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"

var joinAddressPattern = regexp.MustCompile(`/R/([^/?#]*)`)

// EncodeCode returns the room code for randomBytes.
func EncodeCode(randomBytes [CodeLength]byte) string {
	var code [CodeLength]byte
	for index, value := range randomBytes {
		code[index] = codeAlphabet[int(value)%len(codeAlphabet)]
	}
	return string(code[:])
}

// ParseCode returns the room code in text, which may have any case, spaces and hyphens, or be a
// join address. Text that cannot be a code is rejected with CodeRoomNotFound.
func ParseCode(text string) (string, error) {
	code := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, norm.NFKC.String(text))
	if match := joinAddressPattern.FindStringSubmatch(code); match != nil {
		code = match[1]
	}
	if len(code) != CodeLength || strings.Trim(code, codeAlphabet) != "" {
		return "", reject(CodeRoomNotFound, "code must be %d characters of %s", CodeLength, codeAlphabet)
	}
	return code, nil
}
