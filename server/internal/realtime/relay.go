package realtime

import (
	"errors"
	"sync"
	"time"

	"golang.org/x/sync/singleflight"
)

const relayTimeout = 5 * time.Second

var errRelayTimeout = errors.New("the host did not reply in time")

// relay matches a room's requests to the playback device with its replies.
type relay struct {
	// searches and artwork let concurrent identical requests share one round trip.
	searches singleflight.Group
	artwork  singleflight.Group

	mutex   sync.Mutex
	waiters map[string]chan HostReply
}

func newRelay() *relay {
	return &relay{waiters: map[string]chan HostReply{}}
}

// expectReply returns the channel of a request's reply. The caller calls cancelReply, and uses
// each requestID once at a time.
func (r *relay) expectReply(requestID string) <-chan HostReply {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	waiter := make(chan HostReply, 1)
	r.waiters[requestID] = waiter
	return waiter
}

func (r *relay) cancelReply(requestID string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.waiters, requestID)
}

// deliverReply ignores a reply that is late, repeated or meant for another instance.
func (r *relay) deliverReply(reply HostReply) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if waiter, exists := r.waiters[reply.RequestID]; exists {
		delete(r.waiters, reply.RequestID)
		waiter <- reply
	}
}

// askHost sends event to the playback connection, on whichever instance, and waits for the reply.
func (r *activeRoom) askHost(event []byte, replies <-chan HostReply) (HostReply, error) {
	timeout := r.hub.clock.NewTimer(relayTimeout)
	defer timeout.Stop()
	r.submit(task{complete: func(outcome) {
		if !r.sendToPlaybackSession(event) {
			r.hub.bus.Publish(Notification{RoomID: r.ID, HostEvent: event})
		}
	}})
	select {
	case reply := <-replies:
		return reply, nil
	case <-timeout.Chan():
		return HostReply{}, errRelayTimeout
	case <-r.stopped:
		return HostReply{}, errShuttingDown
	}
}
