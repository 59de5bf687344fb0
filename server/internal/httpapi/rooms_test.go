package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
)

func TestCreateRoomBuildsJoinURLFromPublicURL(t *testing.T) {
	actual := startServer(t).startParty().room

	require.Equal(t, "https://party.test/r/"+actual.Code, actual.JoinURL)
}

func TestCreateRoomRefusesASecondRoom(t *testing.T) {
	s := startServer(t)

	actual := s.sendJSON(http.MethodPost, "/rooms", s.startParty().token, object{"name": "Cellar", "mode": "voting"})

	requireFailure(t, http.StatusConflict, protocol.ErrorCodeRoomAlreadyOpen, actual)
}

func TestCreateRoomCountsGraphemeClustersInName(t *testing.T) {
	s := startServer(t)
	name := strings.Repeat("👨‍👩‍👧‍👦", 10)

	actual := s.sendJSON(http.MethodPost, "/rooms", s.registerHost().token, object{"name": name, "mode": "voting"})

	require.Equal(t, name, decodeSuccess[protocol.Room](t, actual).Name)
}

func TestRoomPreviewAcceptsCodeAsTypedAndHoldsOnlyNameAndTheme(t *testing.T) {
	s := startServer(t)
	code := strings.ToLower(s.startParty().room.Code)

	actual := s.sendJSON(http.MethodGet, "/rooms/%20"+code[:3]+"-"+code[3:], "", nil)

	require.JSONEq(t, `{"name": "Rooftop", "theme": "sunset"}`, string(actual.body))
}

func TestNinthGuestOfAFreeRoomIsRefused(t *testing.T) {
	s := startServer(t)
	p := s.startParty()
	for range 8 {
		s.joinRoom(p, "Maya")
	}

	actual := s.sendJSON(http.MethodPost, p.roomPath+"/join", "", object{"name": "Sam"})

	requireFailure(t, http.StatusConflict, protocol.ErrorCodeRoomFull, actual)
}
