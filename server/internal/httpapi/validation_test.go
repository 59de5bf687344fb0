package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
)

func TestBadInputGetsAStableErrorCode(t *testing.T) {
	s := startServer(t)
	p := s.startParty()
	token := s.registerHost().token
	joinPath := p.roomPath + "/join"
	cases := map[string]struct {
		path, body     string
		expectedStatus int
		expectedCode   protocol.ErrorCode
	}{
		"no body":          {"/auth/login", ``, 400, protocol.ErrorCodeInvalidRequest},
		"truncated JSON":   {"/auth/login", `{"email":`, 400, protocol.ErrorCodeInvalidRequest},
		"null body":        {"/auth/login", `null`, 400, protocol.ErrorCodeInvalidRequest},
		"missing field":    {"/auth/login", `{"email":"a@example.com"}`, 400, protocol.ErrorCodeInvalidRequest},
		"wrong type":       {"/auth/login", `{"email":1,"password":2}`, 400, protocol.ErrorCodeInvalidRequest},
		"deep nesting":     {"/auth/login", strings.Repeat("[", 30_000) + strings.Repeat("]", 30_000), 400, protocol.ErrorCodeInvalidRequest},
		"over 64 KiB":      {"/auth/login", `"` + strings.Repeat("a", 64<<10) + `"`, 413, protocol.ErrorCodeTooLarge},
		"wrong password":   {"/auth/login", `{"email":"` + p.email + `","password":"x"}`, 401, protocol.ErrorCodeInvalidCredentials},
		"malformed email":  {"/auth/register", `{"email":"a","password":"12345678"}`, 400, protocol.ErrorCodeInvalidEmail},
		"short password":   {"/auth/register", `{"email":"a@example.com","password":"1"}`, 400, protocol.ErrorCodePasswordTooShort},
		"taken email":      {"/auth/register", `{"email":"` + p.email + `","password":"12345678"}`, 409, protocol.ErrorCodeEmailTaken},
		"unknown mode":     {"/rooms", `{"name":"Cellar","mode":"karaoke"}`, 400, protocol.ErrorCodeInvalidRequest},
		"blank room name":  {"/rooms", `{"name":" ","mode":"voting"}`, 400, protocol.ErrorCodeNameEmpty},
		"NUL guest name":   {joinPath, `{"name":"\u0000"}`, 400, protocol.ErrorCodeNameEmpty},
		"long guest name":  {joinPath, `{"name":"` + strings.Repeat("a", 21) + `"}`, 400, protocol.ErrorCodeNameTooLong},
		"short joinId":     {joinPath, `{"name":"Sam","joinId":"1"}`, 400, protocol.ErrorCodeInvalidRequest},
		"unknown code":     {"/rooms/AAAAAA/join", `{"name":"Sam"}`, 404, protocol.ErrorCodeRoomNotFound},
		"NUL in code":      {"/rooms/AAA%00AA/join", `{"name":"Sam"}`, 404, protocol.ErrorCodeRoomNotFound},
		"no such endpoint": {"/rooms/AAAAAA/skip", `{}`, 404, protocol.ErrorCodeNotFound},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual := s.sendBytes(http.MethodPost, testCase.path, token, "application/json", []byte(testCase.body))

			requireFailure(t, testCase.expectedStatus, testCase.expectedCode, actual)
		})
	}
}

func TestBodyLimitAppliesWithNoContentLength(t *testing.T) {
	s := startServer(t)
	chunkedBody := io.MultiReader(strings.NewReader(strings.Repeat(" ", 64<<10+1)))
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, s.http.URL+"/auth/login", chunkedBody)
	require.NoError(t, err)

	requireFailure(t, http.StatusRequestEntityTooLarge, protocol.ErrorCodeTooLarge, s.sendRequest(request))
}
