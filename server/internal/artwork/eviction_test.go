package artwork_test

import (
	"bytes"
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/artwork"
)

// fillRoomDirectory creates sparse files in the directory of coverKey's room, the oldest first.
func fillRoomDirectory(t *testing.T, directory string, fileCount int, bytesPerFile int64) (paths []string) {
	t.Helper()
	roomDirectory := filepath.Join(directory, "room-"+coverKey.RoomID)
	require.NoError(t, os.Mkdir(roomDirectory, 0o700))
	for index := range fileCount {
		path, modifiedAt := filepath.Join(roomDirectory, fmt.Sprintf("old%d.small", index)), time.Unix(int64(index+1), 0)
		require.NoError(t, os.WriteFile(path, nil, 0o600))
		require.NoError(t, os.Truncate(path, bytesPerFile))
		require.NoError(t, os.Chtimes(path, modifiedAt, modifiedAt))
		paths = append(paths, path)
	}
	return paths
}

func TestSaveImageEvictsOnlyTheOldestImageOfAFullRoom(t *testing.T) {
	cases := map[string]struct {
		fileCount    int
		bytesPerFile int64
	}{
		"image count": {artwork.MaxRoomImages, 1},
		"byte count":  {artwork.MaxRoomBytes / artwork.MaxImageBytes, artwork.MaxImageBytes},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			store, directory := createStore(t)
			paths := fillRoomDirectory(t, directory, testCase.fileCount, testCase.bytesPerFile)

			require.NoError(t, store.SaveImage(coverKey, bytes.NewReader(encodePNG(t, 1))))

			require.NoFileExists(t, paths[0])
			require.FileExists(t, paths[1])
			require.True(t, store.HasImage(coverKey))
		})
	}
}
