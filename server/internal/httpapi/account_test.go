package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/dev/fakes"
	"auxpopuli/server/internal/protocol"
)

func (s *testServer) buyPass(host testHost, duration time.Duration) {
	s.t.Helper()
	body := object{"receipt": fakes.CreateReceipt(s.clock.Now().Add(duration))}
	requireSuccess(s.t, s.sendJSON(http.MethodPost, "/account/receipt", host.token, body))
}

func (s *testServer) getAccount(host testHost) protocol.HostAccount {
	s.t.Helper()
	return decodeSuccess[protocol.HostAccount](s.t, s.sendJSON(http.MethodGet, "/account", host.token, nil))
}

func TestNewAccountHasTheFreeCap(t *testing.T) {
	s := startServer(t)

	actual := s.getAccount(s.registerHost())

	require.Equal(t, protocol.HostAccount{ID: actual.ID, CreatedAt: actual.CreatedAt, RoomCap: 8}, actual)
}

func TestUpdateAccountStoresMusicLinked(t *testing.T) {
	s := startServer(t)
	host := s.registerHost()

	requireSuccess(t, s.sendJSON(http.MethodPatch, "/account", host.token, object{"musicLinked": true}))

	require.True(t, s.getAccount(host).MusicLinked)
}

func TestClientCannotGrantItselfAPass(t *testing.T) {
	s := startServer(t)
	host := s.registerHost()

	update := s.sendJSON(http.MethodPatch, "/account", host.token, object{"musicLinked": true, "passActive": true})
	receipt := s.sendJSON(http.MethodPost, "/account/receipt", host.token, object{"receipt": "paid"})

	requireFailure(t, http.StatusBadRequest, protocol.ErrorCodeInvalidRequest, update)
	requireFailure(t, http.StatusBadRequest, protocol.ErrorCodeInvalidReceipt, receipt)
	require.False(t, s.getAccount(host).PassActive)
}

func TestExpiredPassLowersTheCapOfNewRoomsOnly(t *testing.T) {
	s := startServer(t)
	host := s.registerHost()
	s.buyPass(host, time.Hour)
	p := s.createRoom(host)

	s.clock.Advance(2 * time.Hour)

	openRoom := decodeSuccess[protocol.OpenRoom](t, s.sendJSON(http.MethodGet, "/account/room", host.token, nil))
	require.Equal(t, 150, openRoom.Room.Cap)
	requireSuccess(t, s.sendJSON(http.MethodDelete, p.roomPath, host.token, nil))
	require.Equal(t, 8, s.createRoom(host).room.Cap)
}

func TestPasswordResetEndsTheEarlierSessionAndItsSocket(t *testing.T) {
	s := startServer(t)
	p := s.startParty()
	socket := s.connectHost(p)
	body := object{"email": p.email, "resetCode": s.requestResetCode(p.testHost), "password": "battery staple"}

	requireSuccess(t, s.sendJSON(http.MethodPost, "/auth/password-reset/confirm", "", body))

	requireFailure(t, http.StatusUnauthorized, protocol.ErrorCodeUnauthorized, s.sendJSON(http.MethodGet, "/account", p.token, nil))
	require.Equal(t, protocol.CloseCodeInvalidToken, socket.WaitForClose())
}

func TestDeleteAccountEndsTheSessionAndTheRoom(t *testing.T) {
	s := startServer(t)
	p := s.startParty()
	guestSocket := s.connectGuest(p, s.joinRoom(p, "Maya"))

	requireSuccess(t, s.sendJSON(http.MethodDelete, "/account", p.token, nil))

	requireFailure(t, http.StatusUnauthorized, protocol.ErrorCodeUnauthorized, s.sendJSON(http.MethodGet, "/account", p.token, nil))
	require.Equal(t, protocol.CloseCodeEnded, guestSocket.WaitForClose())
}
