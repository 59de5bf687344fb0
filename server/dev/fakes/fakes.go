// Package fakes provides the stand-ins that the development server and tests hand to the app.
package fakes

import "strings"

// The release entry rejects both keys as weak, so neither can be deployed by accident.
var (
	JWTKey       = []byte(strings.Repeat("j", 32))
	EmailHashKey = []byte(strings.Repeat("e", 32))
)
