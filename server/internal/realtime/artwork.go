package realtime

import (
	"context"
	"errors"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/wire"
)

// RequestArtwork asks the host for an image that is not stored yet, once for all concurrent
// callers, and returns nil when isStored reports true. It fails with `not_found` if no song of
// the room has the artwork, or the host is offline or does not upload it in time.
func (h *Hub) RequestArtwork(ctx context.Context, roomID, artworkID string, size protocol.ArtworkSize, isStored func() bool) error {
	summary, err := h.requireOpenRoom(h.store.FindRoomByID(ctx, roomID))
	if err != nil {
		return err
	}
	catalogID, err := h.findArtworkCatalogID(ctx, roomID, artworkID)
	if err != nil {
		return err
	}
	active, err := h.activateRoom(summary)
	if err != nil {
		return err
	}
	request := protocol.ArtworkRequest{ArtworkID: artworkID, CatalogID: catalogID, Size: size}
	_, err, _ = active.relay.artwork.Do(getArtworkRequestID(artworkID, size), func() (any, error) {
		// The callers share this request, so the first one's cancellation must not end it.
		return nil, active.fetchArtwork(context.WithoutCancel(ctx), request, isStored)
	})
	return err
}

// AuthorizeArtworkUpload succeeds if the room is the host's and one of its songs has the artwork.
func (h *Hub) AuthorizeArtworkUpload(ctx context.Context, hostID, roomID, artworkID string) error {
	summary, err := h.requireOpenRoom(h.store.FindRoomByID(ctx, roomID))
	if err != nil {
		return err
	}
	if summary.HostID != hostID {
		return errNotOwnRoom
	}
	_, err = h.findArtworkCatalogID(ctx, roomID, artworkID)
	return err
}

// NotifyArtworkStored ends the RequestArtwork calls for the image on every instance.
func (h *Hub) NotifyArtworkStored(roomID, artworkID string, size protocol.ArtworkSize) {
	reply := HostReply{RequestID: getArtworkRequestID(artworkID, size)}
	h.broadcastNotification(Notification{RoomID: roomID, HostReply: &reply})
}

func (h *Hub) findArtworkCatalogID(ctx context.Context, roomID, artworkID string) (string, error) {
	song, err := h.store.FindSongByArtwork(ctx, roomID, artworkID)
	if errors.Is(err, ErrSongNotFound) {
		return "", wire.NewError(protocol.ErrorCodeNotFound, "no song of the room has this artwork")
	}
	return song.CatalogID, err
}

func (r *activeRoom) fetchArtwork(ctx context.Context, request protocol.ArtworkRequest, isStored func() bool) error {
	requestID := getArtworkRequestID(request.ArtworkID, request.Size)
	replies := r.relay.expectReply(requestID)
	defer r.relay.cancelReply(requestID)
	// An upload may have finished between the caller's miss and expectReply.
	if isStored() {
		return nil
	}
	isHostOnline, err := r.isHostOnline(ctx)
	if isHostOnline {
		_, err = r.askHost(wire.EncodeArtworkRequest(request), replies)
	}
	switch {
	case isStored():
		return nil
	case err != nil && !errors.Is(err, errRelayTimeout):
		return err
	default:
		return wire.NewError(protocol.ErrorCodeNotFound, "the host has not supplied the artwork")
	}
}

func getArtworkRequestID(artworkID string, size protocol.ArtworkSize) string {
	return artworkID + "/" + string(size)
}
