package artwork_test

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/jpeg"
	"image/png"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/artwork"
	"auxpopuli/server/internal/protocol"
)

// A lossless WebP of one pixel. The standard library has no WebP encoder.
const webpBase64 = "UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA=="

var coverKey = artwork.Key{RoomID: "room1", ArtworkID: "cover1", Size: protocol.ArtworkSizeSmall}

func createStore(t *testing.T) (store *artwork.Store, directory string) {
	t.Helper()
	directory = t.TempDir()
	store, err := artwork.NewStore(directory)
	require.NoError(t, err)
	return store, directory
}

func encodePNG(t *testing.T, width int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, width, 1))))
	return content.Bytes()
}

func padImage(content []byte, byteCount int) []byte {
	return append(content, make([]byte, byteCount-len(content))...)
}

func TestSaveImageStoresSupportedImages(t *testing.T) {
	var jpegContent bytes.Buffer
	require.NoError(t, jpeg.Encode(&jpegContent, image.NewGray(image.Rect(0, 0, 1, 1)), nil))
	webpContent, err := base64.StdEncoding.DecodeString(webpBase64)
	require.NoError(t, err)
	cases := map[string][]byte{
		"PNG":           encodePNG(t, 4096),
		"JPEG":          jpegContent.Bytes(),
		"WebP":          webpContent,
		"exactly 1 MiB": padImage(encodePNG(t, 1), artwork.MaxImageBytes),
	}
	for name, expected := range cases {
		t.Run(name, func(t *testing.T) {
			store, _ := createStore(t)

			require.NoError(t, store.SaveImage(coverKey, bytes.NewReader(expected)))

			actual, err := store.ReadImage(coverKey)
			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func TestSaveImageRejectsBadContentAndWritesNothing(t *testing.T) {
	cases := map[string]struct {
		content  []byte
		expected error
	}{
		"empty":           {nil, artwork.ErrInvalidImage},
		"SVG":             {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), artwork.ErrInvalidImage},
		"signature only":  {[]byte("\x89PNG\r\n\x1a\n<html>"), artwork.ErrInvalidImage},
		"too many pixels": {encodePNG(t, 4097), artwork.ErrInvalidImage},
		"one byte over":   {padImage(encodePNG(t, 1), artwork.MaxImageBytes+1), artwork.ErrTooLarge},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			store, directory := createStore(t)

			err := store.SaveImage(coverKey, bytes.NewReader(testCase.content))

			require.ErrorIs(t, err, testCase.expected)
			entries, err := os.ReadDir(directory)
			require.NoError(t, err)
			require.Empty(t, entries)
		})
	}
}

func TestSaveImageRejectsKeyThatNamesAPath(t *testing.T) {
	store, _ := createStore(t)
	for _, key := range []artwork.Key{
		{RoomID: "a/..", ArtworkID: "cover1", Size: protocol.ArtworkSizeSmall},
		{RoomID: "room1", ArtworkID: "../cover1", Size: protocol.ArtworkSizeSmall},
		{RoomID: "room1", ArtworkID: "cover1", Size: "/small"},
	} {
		require.ErrorIs(t, store.SaveImage(key, bytes.NewReader(encodePNG(t, 1))), artwork.ErrInvalidKey)
	}
}

func TestDeleteRoomKeepsOtherRooms(t *testing.T) {
	store, _ := createStore(t)
	otherKey := artwork.Key{RoomID: "room2", ArtworkID: "cover1", Size: protocol.ArtworkSizeSmall}
	require.NoError(t, store.SaveImage(coverKey, bytes.NewReader(encodePNG(t, 1))))
	require.NoError(t, store.SaveImage(otherKey, bytes.NewReader(encodePNG(t, 1))))

	require.NoError(t, store.DeleteRoom(coverKey.RoomID))

	require.False(t, store.HasImage(coverKey))
	require.True(t, store.HasImage(otherKey))
}

func TestListRoomIDsIgnoresDirectoriesThatTheStoreDidNotCreate(t *testing.T) {
	store, directory := createStore(t)
	require.NoError(t, os.Mkdir(filepath.Join(directory, "backups"), 0o700))
	require.NoError(t, store.SaveImage(coverKey, bytes.NewReader(encodePNG(t, 1))))

	actual, err := store.ListRoomIDs()

	require.NoError(t, err)
	require.Equal(t, []string{coverKey.RoomID}, actual)
}
