// Package artwork stores cover images as files, in one directory per room.
package artwork

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Registers the format with image.DecodeConfig.
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"strings"

	_ "golang.org/x/image/webp" // Registers the format with image.DecodeConfig.

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/wire"
)

// MaxImageBytes is the size limit of one image.
const MaxImageBytes = 1 << 20

const (
	// A small file can decode to gigabytes in a guest's browser.
	maxDimensionPixels = 4096
	// The prefix keeps the store from listing or deleting a directory that it did not create.
	roomDirectoryPrefix = "room-"
	directoryMode       = 0o700
)

// Errors that a client can cause.
var (
	ErrNotFound     = wire.NewError(protocol.ErrorCodeNotFound, "artwork does not exist")
	ErrTooLarge     = wire.NewError(protocol.ErrorCodeTooLarge, "image exceeds %d bytes", MaxImageBytes)
	ErrInvalidImage = wire.NewError(protocol.ErrorCodeInvalidImage,
		"image is not a JPEG, PNG or WebP of at most %d pixels per side", maxDimensionPixels)
	ErrInvalidKey = wire.NewError(protocol.ErrorCodeInvalidRequest, "roomId, artworkId or size is malformed")
)

var idPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{1,64}$`)

// Key identifies one image.
type Key struct {
	RoomID    string
	ArtworkID string
	Size      protocol.ArtworkSize
}

// Store keeps images under a directory that several instances can share.
type Store struct {
	directory string
}

// NewStore creates directory if it does not exist.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create artwork directory: %w", err)
	}
	return &Store{directory: directory}, nil
}

// SaveImage checks the size and the content of an image, and stores it atomically. It evicts the
// room's oldest images beyond MaxRoomImages or MaxRoomBytes.
func (s *Store) SaveImage(key Key, reader io.Reader) error {
	path, err := s.getImagePath(key)
	if err != nil {
		return err
	}
	content, err := io.ReadAll(io.LimitReader(reader, MaxImageBytes+1))
	if err != nil {
		return ErrInvalidImage
	}
	if len(content) > MaxImageBytes {
		return ErrTooLarge
	}
	config, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || max(config.Width, config.Height) > maxDimensionPixels {
		return ErrInvalidImage
	}
	if err := writeFileAtomically(path, content); err != nil {
		return fmt.Errorf("save image: %w", err)
	}
	if err := evictExcessImages(filepath.Dir(path)); err != nil {
		return fmt.Errorf("evict images: %w", err)
	}
	return nil
}

// HasImage reports whether the image is stored.
func (s *Store) HasImage(key Key) bool {
	path, err := s.getImagePath(key)
	if err != nil {
		return false
	}
	_, err = os.Stat(path)
	return err == nil
}

// ReadImage returns the content of a stored image, or ErrNotFound.
func (s *Store) ReadImage(key Key) ([]byte, error) {
	path, err := s.getImagePath(key)
	if err != nil {
		return nil, err
	}
	content, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	return content, err
}

// DeleteRoom removes every image of a room.
func (s *Store) DeleteRoom(roomID string) error {
	if !idPattern.MatchString(roomID) {
		return ErrInvalidKey
	}
	return os.RemoveAll(filepath.Join(s.directory, roomDirectoryPrefix+roomID))
}

// ListRoomIDs returns the rooms that have a directory.
func (s *Store) ListRoomIDs() ([]string, error) {
	entries, err := os.ReadDir(s.directory)
	if err != nil {
		return nil, fmt.Errorf("list artwork directory: %w", err)
	}
	var roomIDs []string
	for _, entry := range entries {
		if roomID, ok := strings.CutPrefix(entry.Name(), roomDirectoryPrefix); ok && entry.IsDir() {
			roomIDs = append(roomIDs, roomID)
		}
	}
	return roomIDs, nil
}

func (s *Store) getImagePath(key Key) (string, error) {
	if !idPattern.MatchString(key.RoomID) || !idPattern.MatchString(key.ArtworkID) || !key.Size.Valid() {
		return "", ErrInvalidKey
	}
	return filepath.Join(s.directory, roomDirectoryPrefix+key.RoomID, key.ArtworkID+"."+string(key.Size)), nil
}

func writeFileAtomically(path string, content []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	file, err := os.CreateTemp(filepath.Dir(path), ".upload-")
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	if err = errors.Join(err, file.Close()); err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	return os.Rename(file.Name(), path)
}
