package main

import (
	"bytes"
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/gorilla/websocket"

	"auxpopuli/server/internal/protocol"
)

const responseTimeout = 15 * time.Second

var errSessionEnded = errors.New("guest was removed or the room ended")

type simulatedGuest struct {
	id        string
	name      string
	socketURL string
}

// connection is a socket and the snapshot that it started with. Each turn opens its own, so the
// simulation merges no events and survives a server restart.
type connection struct {
	socket   *websocket.Conn
	snapshot protocol.Snapshot
}

func joinRoom(ctx context.Context, serverURL, code, name string) (simulatedGuest, error) {
	ctx, cancel := context.WithTimeout(ctx, responseTimeout)
	defer cancel()
	body, err := json.Marshal(protocol.JoinRequest{Name: name})
	if err != nil {
		return simulatedGuest{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, serverURL+"/rooms/"+code+"/join", bytes.NewReader(body))
	if err != nil {
		return simulatedGuest{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return simulatedGuest{}, fmt.Errorf("%w; start the server with `npm run dev`, or pass -server", err)
	}
	defer response.Body.Close()

	var result struct {
		protocol.GuestSession
		protocol.ErrorBody
	}
	if err := json.NewDecoder(response.Body).Decode(&result); err != nil || response.StatusCode != http.StatusOK {
		return simulatedGuest{}, fmt.Errorf("join room: code=%s status=%d error=%s", code, response.StatusCode, result.Code)
	}
	query := url.Values{"room": {code}, "token": {result.SessionToken}}
	socketURL := "ws" + strings.TrimPrefix(serverURL, "http") + "/ws?" + query.Encode()
	return simulatedGuest{id: result.Guest.ID, name: result.Guest.Name, socketURL: socketURL}, nil
}

func (g simulatedGuest) useConnection(use func(*connection) error) error {
	socket, _, err := websocket.DefaultDialer.Dial(g.socketURL, nil)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer socket.Close()
	opened := &connection{socket: socket}
	if err := opened.readEvent("state", &opened.snapshot); err != nil {
		return err
	}
	return use(opened)
}

func (c *connection) executeCommand(commandType string, payload any) (protocol.Acknowledgment, error) {
	var ack protocol.Acknowledgment
	command := map[string]any{"type": commandType, "commandId": rand.Text()}
	if payload != nil {
		command["payload"] = payload
	}
	if err := c.socket.WriteJSON(command); err != nil {
		return ack, fmt.Errorf("send %s: %w", commandType, err)
	}
	if err := c.readEvent("ack", &ack); err != nil {
		return ack, err
	}
	if ack.Error != nil {
		return ack, fmt.Errorf("%s was rejected: %s", commandType, ack.Error.Code)
	}
	return ack, nil
}

// readEvent decodes the payload of the next event of eventType, and discards earlier events.
func (c *connection) readEvent(eventType string, payload any) error {
	if err := c.socket.SetReadDeadline(time.Now().Add(responseTimeout)); err != nil {
		return err
	}
	for {
		var event struct {
			Type    string
			Payload json.RawMessage
		}
		err := c.socket.ReadJSON(&event)
		if closeErr, ok := errors.AsType[*websocket.CloseError](err); ok && closeErr.Code >= int(protocol.CloseCodeKicked) {
			return errSessionEnded
		}
		if err != nil {
			return fmt.Errorf("read %s: %w", eventType, err)
		}
		if event.Type == eventType {
			return json.Unmarshal(event.Payload, payload)
		}
	}
}
