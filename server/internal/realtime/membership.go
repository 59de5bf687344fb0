package realtime

import (
	"slices"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/wire"
)

// maxSessionsPerToken bounds the tabs of a guest, the devices of a host and the displays of a
// room on one instance. A further connection replaces the oldest.
const maxSessionsPerToken = 16

// The methods in this file run on the room's goroutine.

// attachSession sends the first snapshot and subscribes the session to the room's frames.
// A kicked or departed guest's socket is closed instead.
func (r *activeRoom) attachSession(member *session, token string) error {
	if member.actor.Role == room.RoleGuest {
		guest, isKnown := r.state.FindGuestByTokenHash(hashToken(token))
		if !isKnown {
			return errUnknownToken
		}
		member.actor.GuestID = guest.ID
	}
	member.limits = r.getRateLimits(member.getTokenOwner())
	if !member.limits.messages.AllowN(r.hub.clock.Now(), 1) {
		return errRateLimited
	}
	if closeCode := r.getSessionCloseCode(member); closeCode != 0 {
		member.conn.Close(closeCode)
		return nil
	}
	r.closeReplacedSessions(member)
	r.sessions = append(r.sessions, member)
	r.sendSnapshot(member)
	return nil
}

func (r *activeRoom) detachSession(member *session) {
	r.sessions = slices.DeleteFunc(r.sessions, func(other *session) bool { return other == member })
}

// closeReplacedSessions closes the sessions whose slot the new one takes.
func (r *activeRoom) closeReplacedSessions(newest *session) {
	sessionCount := 1
	for _, older := range slices.Backward(r.sessions) {
		if older.getTokenOwner() != newest.getTokenOwner() {
			continue
		}
		sessionCount++
		isSameDevice := newest.actor.Role == room.RoleHost && older.actor.DeviceID == newest.actor.DeviceID
		if isSameDevice || sessionCount > maxSessionsPerToken {
			older.conn.Close(protocol.CloseCodeReplaced)
		}
	}
}

// closeUnauthorizedSessions decides from the state and not from events, so that it works alike
// after a local commit, a remote commit and a reload.
func (r *activeRoom) closeUnauthorizedSessions() {
	for _, member := range r.sessions {
		if closeCode := r.getSessionCloseCode(member); closeCode != 0 {
			member.conn.Close(closeCode)
		}
	}
}

// getSessionCloseCode returns 0 for a session that may stay.
func (r *activeRoom) getSessionCloseCode(member *session) protocol.CloseCode {
	switch member.actor.Role {
	case room.RoleGuest:
		guest, _ := r.state.FindGuest(member.actor.GuestID)
		return getGuestCloseCode(guest.Status)
	case room.RoleHost:
		return getHostCloseCode(member.actor, r.state.GetRoom())
	default:
		return 0
	}
}

func getGuestCloseCode(status room.GuestStatus) protocol.CloseCode {
	switch status {
	case room.GuestActive:
		return 0
	case room.GuestKicked:
		return protocol.CloseCodeKicked
	default:
		return protocol.CloseCodeLeft
	}
}

// getHostCloseCode closes a socket of the playback device that is not the playback connection.
// If the room has none, the device reconnects and so becomes it again.
func getHostCloseCode(host room.Actor, record room.Room) protocol.CloseCode {
	switch {
	case host.DeviceID != record.HostDeviceID || host.ConnectionID == record.HostConnectionID:
		return 0
	case record.HostConnectionID == "":
		return protocol.CloseCodeUnavailable
	default:
		return protocol.CloseCodeReplaced
	}
}

// findPlaybackSession returns nil unless this instance holds the playback connection.
func (r *activeRoom) findPlaybackSession() *session {
	if r.state == nil {
		return nil
	}
	connectionID := r.state.GetRoom().HostConnectionID
	for _, member := range r.sessions {
		if member.actor.Role == room.RoleHost && member.actor.ConnectionID == connectionID {
			return member
		}
	}
	return nil
}

// sendToPlaybackSession reports whether this instance holds the playback connection.
func (r *activeRoom) sendToPlaybackSession(event []byte) bool {
	host := r.findPlaybackSession()
	if host != nil {
		host.conn.Send(event)
	}
	return host != nil
}

// sendSnapshot encodes the room once per version. Compression runs on the connection's writer.
func (r *activeRoom) sendSnapshot(member *session) {
	if r.snapshot == nil {
		r.snapshot = r.hub.encoder.EncodeSharedSnapshot(r.version, r.state.GetSnapshot())
	}
	votes := r.state.GetGuestVotes(member.actor.GuestID)
	member.conn.SendCompressed(r.snapshot, wire.EncodeSnapshotViewer(member.actor, votes, r.hub.getNow()))
}
