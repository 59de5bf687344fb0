package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/dev/fakes"
	"auxpopuli/server/internal/protocol"
)

type accessLevel int

const (
	anyone accessLevel = iota
	anyHost
	roomOwner
)

// accessCase sends one valid request about the party with the token of the role under test.
type accessCase struct {
	level accessLevel
	send  func(s *testServer, p party, token string) response
}

func newAccessCase(level accessLevel, method string, getPath func(party) string, body any) accessCase {
	return accessCase{level, func(s *testServer, p party, token string) response {
		return s.sendJSON(method, getPath(p), token, body)
	}}
}

func usePath(path string) func(party) string {
	return func(party) string { return path }
}

func useRoomPath(suffix string) func(party) string {
	return func(p party) string { return p.roomPath + suffix }
}

var accessCases = map[string]accessCase{
	"CheckHealth":          newAccessCase(anyone, http.MethodGet, usePath("/healthz"), nil),
	"CheckReadiness":       newAccessCase(anyone, http.MethodGet, usePath("/readyz"), nil),
	"RequestPasswordReset": newAccessCase(anyone, http.MethodPost, usePath("/auth/password-reset"), object{"email": "sam@example.com"}),
	"Register":             newAccessCase(anyone, http.MethodPost, usePath("/auth/register"), generateCredentials()),
	"GetRoomPreview":       newAccessCase(anyone, http.MethodGet, useRoomPath(""), nil),
	"JoinRoom":             newAccessCase(anyone, http.MethodPost, useRoomPath("/join"), object{"name": "Sam"}),
	"GetAccount":           newAccessCase(anyHost, http.MethodGet, usePath("/account"), nil),
	"UpdateAccount":        newAccessCase(anyHost, http.MethodPatch, usePath("/account"), object{"musicLinked": true}),
	"DeleteAccount":        newAccessCase(anyHost, http.MethodDelete, usePath("/account"), nil),
	"SubmitReceipt":        newAccessCase(anyHost, http.MethodPost, usePath("/account/receipt"), object{"receipt": fakes.CreateReceipt(time.Time{})}),
	"GetOpenRoom":          newAccessCase(anyHost, http.MethodGet, usePath("/account/room"), nil),
	"CreateDisplayToken":   newAccessCase(roomOwner, http.MethodPost, useRoomPath("/display-token"), nil),
	"EndRoom":              newAccessCase(roomOwner, http.MethodDelete, useRoomPath(""), nil),
	"Login": {anyone, func(s *testServer, p party, token string) response {
		return s.sendJSON(http.MethodPost, "/auth/login", token, object{"email": p.email, "password": password})
	}},
	"ConfirmPasswordReset": {anyone, func(s *testServer, p party, token string) response {
		body := object{"email": p.email, "resetCode": s.requestResetCode(p.testHost), "password": password}
		return s.sendJSON(http.MethodPost, "/auth/password-reset/confirm", token, body)
	}},
	"GetArtwork": {anyone, func(s *testServer, p party, token string) response {
		requireSuccess(s.t, s.uploadImage(p.artworkPath, p.token, encodeCover(s.t)))
		return s.sendJSON(http.MethodGet, p.artworkPath, token, nil)
	}},
	"CreateRoom": {anyHost, func(s *testServer, p party, token string) response {
		requireSuccess(s.t, s.sendJSON(http.MethodDelete, p.roomPath, p.token, nil))
		return s.sendJSON(http.MethodPost, "/rooms", token, object{"name": "Cellar", "mode": "battle"})
	}},
	"UploadArtwork": {roomOwner, func(s *testServer, p party, token string) response {
		return s.uploadImage(p.artworkPath, token, encodeCover(s.t))
	}},
}

var accessRoles = map[string]struct {
	level    accessLevel
	getToken func(s *testServer, p party) string
}{
	"anonymous": {anyone, func(*testServer, party) string { return "" }},
	"guest":     {anyone, func(s *testServer, p party) string { return s.joinRoom(p, "Maya").SessionToken }},
	"kicked guest": {anyone, func(s *testServer, p party) string {
		session := s.joinRoom(p, "Maya")
		s.connectHost(p).MustExecute("kick", object{"guestId": session.Guest.ID})
		return session.SessionToken
	}},
	"display": {anyone, func(s *testServer, p party) string {
		return decodeSuccess[protocol.DisplayAccess](s.t, s.sendJSON(http.MethodPost, p.roomPath+"/display-token", p.token, nil)).DisplayToken
	}},
	"guest of another room": {anyone, func(s *testServer, _ party) string { return s.joinRoom(s.startParty(), "Maya").SessionToken }},
	"another host":          {anyHost, func(s *testServer, _ party) string { return s.registerHost().token }},
	"host":                  {roomOwner, func(_ *testServer, p party) string { return p.token }},
}

func TestAccessTableCoversEveryOperation(t *testing.T) {
	spec, err := protocol.GetSpec()
	require.NoError(t, err)
	var expected []string
	for _, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			expected = append(expected, operation.OperationID)
		}
	}

	require.ElementsMatch(t, expected, slices.Collect(maps.Keys(accessCases)))
}

func TestEachOperationAdmitsOnlyItsRoles(t *testing.T) {
	for roleName, role := range accessRoles {
		s := startServer(t)
		for operationID, operation := range accessCases {
			t.Run(roleName+"/"+operationID, func(t *testing.T) {
				s.t = t
				p := s.startParty()

				actual := operation.send(s, p, role.getToken(s, p))

				switch {
				case role.level >= operation.level:
					requireSuccess(t, actual)
				case role.level == anyHost:
					requireFailure(t, http.StatusForbidden, protocol.ErrorCodeForbidden, actual)
				default:
					requireFailure(t, http.StatusUnauthorized, protocol.ErrorCodeUnauthorized, actual)
				}
			})
		}
	}
}

func TestKickedGuestCannotRejoinWithTheirToken(t *testing.T) {
	s := startServer(t)
	p := s.startParty()
	body := object{"name": "Maya", "sessionToken": accessRoles["kicked guest"].getToken(s, p)}

	actual := s.sendJSON(http.MethodPost, p.roomPath+"/join", "", body)

	requireFailure(t, http.StatusForbidden, protocol.ErrorCodeGuestKicked, actual)
}

func TestAnotherHostDoesNotSeeTheRoomAsTheirOwn(t *testing.T) {
	s := startServer(t)
	s.startParty()

	actual := decodeSuccess[protocol.OpenRoom](t, s.sendJSON(http.MethodGet, "/account/room", s.registerHost().token, nil))

	require.Nil(t, actual.Room)
}
