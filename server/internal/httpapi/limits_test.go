package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/app"
	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/sockettest"
)

const (
	unknownCode = "AAAAAA"
	// Addresses from the documentation ranges. They appear only in X-Forwarded-For.
	venueAddress  = "192.0.2.1"
	mobileAddress = "198.51.100.1"
)

// freezeClock keeps the buckets from refilling during a test.
func freezeClock(options *app.Options) {
	options.Clock = clockwork.NewFakeClock()
}

func trustLoopbackProxy(options *app.Options) {
	options.TrustedProxies = []string{"127.0.0.1"}
}

func limitToOneRegistration(options *app.Options) {
	options.RegistrationsPerHour = 1
}

func (s *testServer) exhaustRoomCodeGuesses() {
	s.t.Helper()
	for number := range 60 {
		requireFailure(s.t, http.StatusNotFound, protocol.ErrorCodeRoomNotFound, s.previewWrongCode(number))
	}
}

// previewWrongCode looks up a different well-formed code for each number below 1,024.
func (s *testServer) previewWrongCode(number int) response {
	code := room.EncodeCode([room.CodeLength]byte{byte(number % 32), byte(number / 32)})
	return s.sendJSON(http.MethodGet, "/rooms/"+code, "", nil)
}

// startVenueParty returns a room for 150 guests that no request from venueAddress has used yet.
// Later requests come from venueAddress.
func startVenueParty(t *testing.T) (*testServer, party) {
	t.Helper()
	s := startServer(t, freezeClock, trustLoopbackProxy)
	s.forwardedFor = mobileAddress
	host := s.registerHost()
	s.buyPass(host, time.Hour)
	p := s.createRoom(host)
	s.forwardedFor = venueAddress
	return s, p
}

func requireRateLimited(t *testing.T, actual response) {
	t.Helper()
	requireFailure(t, http.StatusTooManyRequests, protocol.ErrorCodeRateLimited, actual)
}

func TestGuesserCannotTellValidCodesFromInvalidOnes(t *testing.T) {
	s := startServer(t, freezeClock, trustLoopbackProxy)
	p, otherHost := s.startParty(), s.registerHost()
	s.forwardedFor = venueAddress
	s.exhaustRoomCodeGuesses()

	for _, path := range []string{p.roomPath, "/rooms/" + unknownCode} {
		requireRateLimited(t, s.sendJSON(http.MethodGet, path, "", nil))
		requireRateLimited(t, s.sendJSON(http.MethodPost, path+"/join", "", object{"name": "Sam"}))
		requireRateLimited(t, s.sendJSON(http.MethodPost, path+"/display-token", otherHost.token, nil))
		requireRateLimited(t, s.sendJSON(http.MethodDelete, path, otherHost.token, nil))
	}
}

func TestGuesserDoesNotLockAVenueOutOfItsRoom(t *testing.T) {
	s, p := startVenueParty(t)
	s.joinRoom(p, "Maya")
	s.exhaustRoomCodeGuesses()

	actual := s.sendJSON(http.MethodPost, p.roomPath+"/join", "", object{"name": "Sam"})

	requireSuccess(t, actual)
}

func TestGuestsWithYesterdaysRoomDoNotLockOutTheVenue(t *testing.T) {
	s, p := startVenueParty(t)
	for range 150 {
		s.sendJSON(http.MethodGet, "/rooms/"+unknownCode, "", nil)
	}
	sockettest.Dial(t, sockettest.BuildURL(s.http.URL, unknownCode, "guest_yesterday", "")).WaitForClose()

	actual := s.sendJSON(http.MethodPost, p.roomPath+"/join", "", object{"name": "Sam"})

	requireSuccess(t, actual)
}

func TestMalformedCodesDoNotLockOutTheVenue(t *testing.T) {
	s, p := startVenueParty(t)
	for number := range 150 {
		s.sendJSON(http.MethodGet, fmt.Sprint("/rooms/O", number), "", nil)
	}

	actual := s.sendJSON(http.MethodPost, p.roomPath+"/join", "", object{"name": "Sam"})

	requireSuccess(t, actual)
}

func TestEveryGuestOfAVenueJoinsAfterMistypingTheCode(t *testing.T) {
	s, p := startVenueParty(t)

	for number := range 150 {
		s.previewWrongCode(number)
		requireSuccess(t, s.sendJSON(http.MethodPost, p.roomPath+"/join", "", object{"name": "Sam"}))
	}
}

func TestLimitedAddressOpensASocketOnlyWithAValidToken(t *testing.T) {
	s := startServer(t, freezeClock, trustLoopbackProxy)
	s.forwardedFor = mobileAddress
	p := s.startParty()
	session := s.joinRoom(p, "Maya")
	s.forwardedFor = ""
	s.exhaustRoomCodeGuesses()

	for _, code := range []string{p.room.Code, unknownCode} {
		socket := sockettest.Dial(t, sockettest.BuildURL(s.http.URL, code, "wrong", ""))
		require.Equal(t, protocol.CloseCodeRateLimited, socket.WaitForClose())
	}
	require.Equal(t, p.room.ID, s.connectGuest(p, session).GetReplica().Room.ID)
}

func TestFullRoomJoinsFromOneAddress(t *testing.T) {
	s, p := startVenueParty(t)

	for index := range 150 {
		requireSuccess(t, s.sendJSON(http.MethodPost, p.roomPath+"/join", "", object{"name": fmt.Sprint("Guest ", index)}))
	}
}

func TestFailedSignInsAreLimitedPerAddressAcrossEmails(t *testing.T) {
	s := startServer(t, freezeClock)
	for range 30 {
		actual := s.sendJSON(http.MethodPost, "/auth/login", "", generateCredentials())
		requireFailure(t, http.StatusUnauthorized, protocol.ErrorCodeInvalidCredentials, actual)
	}

	requireRateLimited(t, s.sendJSON(http.MethodPost, "/auth/login", "", generateCredentials()))
}

func TestResetRequestsAreLimitedPerAddressAcrossEmails(t *testing.T) {
	s := startServer(t, freezeClock)
	for range 20 {
		requireSuccess(t, s.sendJSON(http.MethodPost, "/auth/password-reset", "", object{"email": generateCredentials().Email}))
	}

	requireRateLimited(t, s.sendJSON(http.MethodPost, "/auth/password-reset", "", object{"email": "sam@example.com"}))
}

func TestHostRequestsAreLimitedPerAccount(t *testing.T) {
	s := startServer(t, freezeClock)
	host := s.registerHost()
	for range 1000 {
		s.getAccount(host)
	}

	requireRateLimited(t, s.sendJSON(http.MethodGet, "/account", host.token, nil))
	requireSuccess(t, s.sendJSON(http.MethodGet, "/account", s.registerHost().token, nil))
}

func TestMistypedRegistrationDoesNotCountAsAccountCreation(t *testing.T) {
	s := startServer(t, freezeClock, limitToOneRegistration)
	s.sendJSON(http.MethodPost, "/auth/register", "", object{"email": "sam@example", "password": password})

	requireSuccess(t, s.sendJSON(http.MethodPost, "/auth/register", "", generateCredentials()))
}

func TestClientAddressComesOnlyFromATrustedProxy(t *testing.T) {
	cases := map[string]struct {
		trustedProxies []string
		first, second  string
		expected       protocol.ErrorCode
	}{
		"untrusted peer":          {nil, venueAddress, mobileAddress, protocol.ErrorCodeRateLimited},
		"trusted proxy":           {[]string{"127.0.0.1"}, venueAddress, mobileAddress, ""},
		"entry that client added": {[]string{"127.0.0.1"}, venueAddress, mobileAddress + ", " + venueAddress, protocol.ErrorCodeRateLimited},
		"same IPv6 prefix":        {[]string{"127.0.0.1"}, "2001:db8::1", "2001:db8::2", protocol.ErrorCodeRateLimited},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			s := startServer(t, freezeClock, limitToOneRegistration, func(options *app.Options) { options.TrustedProxies = testCase.trustedProxies })
			s.forwardedFor = testCase.first
			s.registerHost()
			s.forwardedFor = testCase.second

			actual := s.sendJSON(http.MethodPost, "/auth/register", "", generateCredentials())

			require.Equal(t, testCase.expected, actual.getErrorCode())
		})
	}
}
