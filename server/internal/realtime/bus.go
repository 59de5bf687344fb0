package realtime

import (
	"encoding/json"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
)

// Bus carries notifications to the other instances, at most once. The periodic checks compensate
// for a lost one, except that a relayed search or artwork request then times out.
type Bus interface {
	// Publish never blocks. The caller does not change the notification afterwards.
	Publish(notification Notification)
	// Subscribe is called once. It passes the other instances' notifications to receive, and calls
	// resynchronize whenever some may have been lost. Neither function blocks.
	Subscribe(receive func(Notification), resynchronize func())
}

// LocalBus is the Bus of a server that runs as a single instance.
type LocalBus struct{}

// Publish discards the notification, since there is no other instance.
func (LocalBus) Publish(Notification) {}

// Subscribe calls neither function, since there is no other instance.
func (LocalBus) Subscribe(func(Notification), func()) {}

// Notification is a message between instances. Exactly one field besides RoomID is set.
type Notification struct {
	RoomID string `json:"roomId,omitempty"`

	Commit *Commit `json:"commit,omitempty"`
	// CloseCode reports that the room was deleted.
	CloseCode protocol.CloseCode `json:"closeCode,omitempty"`
	// HostEvent is an encoded event for the room's playback connection.
	HostEvent json.RawMessage `json:"hostEvent,omitempty"`
	HostReply *HostReply      `json:"hostReply,omitempty"`
	// RevokedHostID names a host whose tokens must be verified again.
	RevokedHostID string `json:"revokedHostId,omitempty"`
}

// Commit is one committed transaction: its frame for the clients and its writes for the caches.
type Commit struct {
	Version int64           `json:"version"`
	Frame   json.RawMessage `json:"frame"`
	Writes  room.Writes     `json:"writes"`
}

// HostReply is the playback device's response to a relayed request.
type HostReply struct {
	// RequestID is a searchId, or the id and size of an artwork.
	RequestID string      `json:"requestId"`
	Songs     []room.Song `json:"songs,omitempty"`
	HasFailed bool        `json:"hasFailed,omitempty"`
}

// broadcastNotification delivers a notification to this instance and to the others.
func (h *Hub) broadcastNotification(notification Notification) {
	h.receiveNotification(notification)
	h.bus.Publish(notification)
}

func (h *Hub) receiveNotification(notification Notification) {
	if notification.RevokedHostID != "" {
		h.startGoroutine(func() { h.verifyHostSessions(h.lifetime, notification.RevokedHostID) })
		return
	}
	active := h.findActiveRoom(notification.RoomID)
	switch {
	case active == nil:
	case notification.Commit != nil:
		active.receiveCommit(notification.Commit)
	case notification.CloseCode != 0:
		active.inbox.close(notification.CloseCode)
	case notification.HostEvent != nil:
		active.submit(task{complete: func(outcome) { active.sendToPlaybackSession(notification.HostEvent) }})
	case notification.HostReply != nil:
		active.relay.deliverReply(*notification.HostReply)
	}
}
