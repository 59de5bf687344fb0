package httpapi_test

import (
	"encoding/json"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/artwork"
	"auxpopuli/server/internal/protocol"
)

func TestArtworkIsServedByItsContentWithPrivateCaching(t *testing.T) {
	s := startServer(t)
	p := s.startParty()
	requireSuccess(t, s.uploadImage(p.artworkPath, p.token, encodeCover(t)))

	actual := s.sendJSON(http.MethodGet, p.artworkPath+"?size=small", "", nil)

	require.Equal(t, encodeCover(t), actual.body)
	require.Equal(t, "image/png", actual.header.Get("Content-Type"))
	require.Equal(t, "private, max-age=86400, immutable", actual.header.Get("Cache-Control"))
}

func TestMissingArtworkIsRequestedFromTheHost(t *testing.T) {
	s := startServer(t)
	p := s.startParty()
	hostSocket := s.connectHost(p)
	responses := make(chan response, 1)
	go func() {
		defer close(responses)
		responses <- s.sendJSON(http.MethodGet, p.artworkPath+"?size=large", "", nil)
	}()

	var request protocol.ArtworkRequest
	require.NoError(t, json.Unmarshal(hostSocket.WaitForEvent("artworkRequest").Payload, &request))
	requireSuccess(t, s.uploadImage(p.artworkPath+"?size=large", p.token, encodeCover(t)))

	require.Equal(t, protocol.ArtworkRequest{ArtworkID: "cover", CatalogID: "seed", Size: protocol.ArtworkSizeLarge}, request)
	require.Equal(t, encodeCover(t), (<-responses).body)
}

func TestMissingArtworkIsNotCachedWhileTheHostIsOffline(t *testing.T) {
	s := startServer(t)

	actual := s.sendJSON(http.MethodGet, s.startParty().artworkPath, "", nil)

	requireFailure(t, http.StatusNotFound, protocol.ErrorCodeNotFound, actual)
	require.Equal(t, "no-store", actual.header.Get("Cache-Control"))
}

func TestUploadRejectsBadInputAndStoresNothing(t *testing.T) {
	s := startServer(t)
	p := s.startParty()
	cases := map[string]struct {
		path     string
		content  []byte
		expected protocol.ErrorCode
	}{
		"HTML":            {p.artworkPath, []byte("<html>"), protocol.ErrorCodeInvalidImage},
		"one byte over":   {p.artworkPath, make([]byte, artwork.MaxImageBytes+1), protocol.ErrorCodeTooLarge},
		"8 KiB over":      {p.artworkPath, make([]byte, artwork.MaxImageBytes+8<<10), protocol.ErrorCodeTooLarge},
		"dots in id":      {p.artworkPath + "..", encodeCover(t), protocol.ErrorCodeInvalidRequest},
		"unknown size":    {p.artworkPath + "?size=huge", encodeCover(t), protocol.ErrorCodeInvalidRequest},
		"unknown artwork": {p.artworkPath + "2", encodeCover(t), protocol.ErrorCodeNotFound},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual := s.uploadImage(testCase.path, p.token, testCase.content)

			require.Equal(t, testCase.expected, actual.getErrorCode())
			require.Empty(t, s.listArtworkDirectory())
		})
	}
}

func TestScanDeletesOnlyArtworkWhoseRoomIsGone(t *testing.T) {
	s := startServer(t)
	p := s.startParty()
	requireSuccess(t, s.uploadImage(p.artworkPath, p.token, encodeCover(t)))
	require.NoError(t, os.Mkdir(filepath.Join(s.artworkDirectory, "room-erased"), 0o700))

	require.NoError(t, s.DeleteExpiredData(t.Context()))

	require.Equal(t, []string{filepath.Join(s.artworkDirectory, "room-"+p.room.ID)}, s.listArtworkDirectory())
}

func (s *testServer) listArtworkDirectory() []string {
	s.t.Helper()
	paths, err := filepath.Glob(filepath.Join(s.artworkDirectory, "*"))
	require.NoError(s.t, err)
	return paths
}
