package httpapi

import (
	"context"
	"errors"
	"mime/multipart"
	"net/http"
	"strconv"

	"auxpopuli/server/internal/artwork"
	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/wire"
)

const imageFieldName = "image"

// imageResponse adds the cache header that the generated response type cannot carry.
type imageResponse []byte

func (content imageResponse) VisitGetArtworkResponse(w http.ResponseWriter) error {
	// The URL is valid for the room's 24 hours. A shared cache would outlive the room's erasure.
	w.Header().Set("Cache-Control", "private, max-age=86400, immutable")
	w.Header().Set("Content-Type", http.DetectContentType(content))
	w.Header().Set("Content-Length", strconv.Itoa(len(content)))
	_, err := w.Write(content)
	return err
}

func (h *handlers) GetArtwork(ctx context.Context, request protocol.GetArtworkRequestObject) (protocol.GetArtworkResponseObject, error) {
	key := newArtworkKey(request.RoomID, request.ArtworkID, request.Params.Size)
	if err := h.Hub.CheckRoomOpen(ctx, key.RoomID); err != nil {
		return nil, err
	}
	isStored := func() bool { return h.Artwork.HasImage(key) }
	if !isStored() {
		if err := h.Hub.RequestArtwork(ctx, key.RoomID, key.ArtworkID, key.Size, isStored); err != nil {
			return nil, err
		}
	}
	content, err := h.Artwork.ReadImage(key)
	return imageResponse(content), err
}

func (h *handlers) UploadArtwork(ctx context.Context, request protocol.UploadArtworkRequestObject) (protocol.UploadArtworkResponseObject, error) {
	key := newArtworkKey(request.RoomID, request.ArtworkID, request.Params.Size)
	if err := h.Hub.AuthorizeArtworkUpload(ctx, getHost(ctx).ID, key.RoomID, key.ArtworkID); err != nil {
		return nil, err
	}
	image, err := findImagePart(request.Body)
	if err != nil {
		return nil, err
	}
	if err := h.Artwork.SaveImage(key, image); err != nil {
		return nil, err
	}
	// A room that ended during the upload was erased before the file existed.
	if err := h.Hub.CheckRoomOpen(ctx, key.RoomID); wire.IsRoomNotFound(err) {
		return nil, errors.Join(err, h.Artwork.DeleteRoom(key.RoomID))
	}
	h.Hub.NotifyArtworkStored(key.RoomID, key.ArtworkID, key.Size)
	return protocol.UploadArtwork204Response{}, nil
}

// findImagePart ignores the part's file name and declared content type.
func findImagePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, artwork.ErrInvalidImage
		}
		if part.FormName() == imageFieldName {
			return part, nil
		}
	}
}

func newArtworkKey(roomID, artworkID string, size *protocol.ArtworkSize) artwork.Key {
	key := artwork.Key{RoomID: roomID, ArtworkID: artworkID, Size: protocol.ArtworkSizeSmall}
	if size != nil {
		key.Size = *size
	}
	return key
}
