package httpapi_test

import (
	"bytes"
	"crypto/rand"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"net/textproto"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/sockettest"
)

const password = "correct horse"

var seedSong = protocol.Song{CatalogID: "seed", Title: "Opener", Artist: "The Seeds", DurationMs: 200_000, ArtworkID: new("cover")}

type testHost struct {
	email string
	token string
}

// party is a host and their open room, in which seedSong plays.
type party struct {
	testHost

	room        protocol.Room
	roomPath    string
	artworkPath string
}

func generateCredentials() protocol.Credentials {
	return protocol.Credentials{Email: strings.ToLower(rand.Text()) + "@example.com", Password: password}
}

func (s *testServer) registerHost() testHost {
	s.t.Helper()
	credentials := generateCredentials()
	session := decodeSuccess[protocol.Session](s.t, s.sendJSON(http.MethodPost, "/auth/register", "", credentials))
	return testHost{email: credentials.Email, token: session.Token}
}

func (s *testServer) requestResetCode(host testHost) string {
	s.t.Helper()
	requireSuccess(s.t, s.sendJSON(http.MethodPost, "/auth/password-reset", "", object{"email": host.email}))
	s.Accounts.WaitForMail()
	messages := s.mailbox.ListMessages()
	require.NotEmpty(s.t, messages)
	return regexp.MustCompile(`\d{6}`).FindString(messages[len(messages)-1].Body)
}

func (s *testServer) createRoom(host testHost) party {
	s.t.Helper()
	request := protocol.NewRoom{Name: "Rooftop", Mode: protocol.ModeVoting, Seed: &seedSong}
	room := decodeSuccess[protocol.Room](s.t, s.sendJSON(http.MethodPost, "/rooms", host.token, request))
	return party{testHost: host, room: room, roomPath: "/rooms/" + room.Code, artworkPath: "/artwork/" + room.ID + "/cover"}
}

func (s *testServer) startParty() party {
	s.t.Helper()
	return s.createRoom(s.registerHost())
}

func (s *testServer) joinRoom(p party, name string) protocol.GuestSession {
	s.t.Helper()
	return decodeSuccess[protocol.GuestSession](s.t, s.sendJSON(http.MethodPost, p.roomPath+"/join", "", object{"name": name}))
}

func (s *testServer) connectHost(p party) *sockettest.Client {
	s.t.Helper()
	return sockettest.Connect(s.t, sockettest.BuildURL(s.http.URL, p.room.Code, p.token, "phone"))
}

func (s *testServer) connectGuest(p party, session protocol.GuestSession) *sockettest.Client {
	s.t.Helper()
	return sockettest.Connect(s.t, sockettest.BuildURL(s.http.URL, p.room.Code, session.SessionToken, ""))
}

// uploadImage declares a content type and a file name that the server must not rely on.
func (s *testServer) uploadImage(path, token string, content []byte) response {
	s.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreatePart(textproto.MIMEHeader{
		"Content-Disposition": {multipart.FileContentDisposition("image", "../cover.jpg")},
		"Content-Type":        {"image/jpeg"},
	})
	require.NoError(s.t, err)
	_, err = part.Write(content)
	require.NoError(s.t, err)
	require.NoError(s.t, form.Close())
	return s.sendBytes(http.MethodPut, path, token, form.FormDataContentType(), body.Bytes())
}

func encodeCover(t *testing.T) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return content.Bytes()
}
