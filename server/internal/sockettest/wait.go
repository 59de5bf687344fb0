package sockettest

import (
	"encoding/json"
	"slices"
	"time"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
)

const waitTimeout = 30 * time.Second

// GetReplica returns a copy of the room as this client sees it now.
func (c *Client) GetReplica() *Replica {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.replica.clone()
}

// GetEvents returns the received events of one type, those inside batches included.
func (c *Client) GetEvents(eventType string) []Event {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.filterEvents(eventType)
}

// GetEventTypes returns the type of every received event, in order.
func (c *Client) GetEventTypes() []string {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	eventTypes := make([]string, len(c.events))
	for index, event := range c.events {
		eventTypes[index] = event.Type
	}
	return eventTypes
}

// WaitForReplica waits until isExpected holds, and returns a copy of the replica at that moment.
func (c *Client) WaitForReplica(isExpected func(*Replica) bool) *Replica {
	c.t.Helper()
	var replica *Replica
	c.waitUntil("the expected room state", func() bool {
		replica = c.replica.clone()
		return isExpected(replica)
	})
	return replica
}

// WaitForVersion waits until the client has merged the frame with roomVersion.
func (c *Client) WaitForVersion(roomVersion int64) *Replica {
	c.t.Helper()
	return c.WaitForReplica(func(replica *Replica) bool { return replica.RoomVersion >= roomVersion })
}

// WaitForAck returns the acknowledgment of commandID, once for each time that it arrives.
func (c *Client) WaitForAck(commandID string) protocol.Acknowledgment {
	c.t.Helper()
	var ack protocol.Acknowledgment
	c.waitUntil("ack of commandId="+commandID, func() bool {
		var isReceived bool
		ack, isReceived = c.acks[commandID]
		delete(c.acks, commandID)
		return isReceived
	})
	return ack
}

// WaitForEvent returns the oldest event of the type that it has not returned before.
func (c *Client) WaitForEvent(eventType string) Event {
	c.t.Helper()
	var event Event
	c.waitUntil("event of type="+eventType, func() bool {
		unconsumed := c.filterEvents(eventType)[c.consumedCounts[eventType]:]
		if len(unconsumed) == 0 {
			return false
		}
		event = unconsumed[0]
		c.consumedCounts[eventType]++
		return true
	})
	return event
}

// WaitForClose waits for the end of the connection. The code is 1006 if no close frame arrived.
func (c *Client) WaitForClose() protocol.CloseCode {
	c.t.Helper()
	var closeCode protocol.CloseCode
	c.waitUntil("close", func() bool {
		closeCode = c.closeCode
		return closeCode != 0
	})
	return closeCode
}

// AnswerSearch waits for the next searchRequest event, answers it with songs and returns it.
func (c *Client) AnswerSearch(songs ...protocol.Song) protocol.SearchRequest {
	c.t.Helper()
	var request protocol.SearchRequest
	require.NoError(c.t, json.Unmarshal(c.WaitForEvent("searchRequest").Payload, &request))
	c.MustExecute("searchResult", protocol.SearchResultPayload{
		SearchID: request.SearchID,
		Songs:    append([]protocol.Song{}, songs...),
	})
	return request
}

func (c *Client) filterEvents(eventType string) []Event {
	return slices.DeleteFunc(slices.Clone(c.events), func(event Event) bool { return event.Type != eventType })
}

// waitUntil calls isDone under c.mutex after each message. It fails the test on a timeout, or if
// the connection ends first.
func (c *Client) waitUntil(description string, isDone func() bool) {
	c.t.Helper()
	timeout := time.After(waitTimeout)
	for {
		c.mutex.Lock()
		hasSucceeded, closeCode, changed := isDone(), c.closeCode, c.changed
		c.mutex.Unlock()
		if hasSucceeded {
			return
		}
		if closeCode != 0 {
			c.t.Fatalf("wait for %s: connection ended: closeCode=%d", description, closeCode)
		}
		select {
		case <-changed:
		case <-timeout:
			c.t.Fatalf("wait for %s: timeout=%s", description, waitTimeout)
		}
	}
}
