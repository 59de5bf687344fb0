package artwork

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
)

// The bounds of one room's directory. The host uploads an evicted image again on the next miss.
const (
	MaxRoomImages = 2000
	MaxRoomBytes  = 128 << 20
)

// evictExcessImages deletes the oldest files in roomDirectory until it is within the bounds.
// A missing file is no error, since another upload or the room's erasure can delete it first.
func evictExcessImages(roomDirectory string) error {
	files, err := listFiles(roomDirectory)
	if err != nil {
		return err
	}
	slices.SortFunc(files, func(left, right fs.FileInfo) int { return right.ModTime().Compare(left.ModTime()) })

	var byteCount int64
	for index, file := range files {
		byteCount += file.Size()
		if index < MaxRoomImages && byteCount <= MaxRoomBytes {
			continue
		}
		if err := os.Remove(filepath.Join(roomDirectory, file.Name())); ignoreMissingFile(err) != nil {
			return err
		}
	}
	return nil
}

func listFiles(directory string) ([]fs.FileInfo, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, ignoreMissingFile(err)
	}
	var files []fs.FileInfo
	for _, entry := range entries {
		file, err := entry.Info()
		if err == nil {
			files = append(files, file)
		} else if ignoreMissingFile(err) != nil {
			return nil, err
		}
	}
	return files, nil
}

func ignoreMissingFile(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
