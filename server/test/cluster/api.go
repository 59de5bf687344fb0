package cluster

import (
	"bytes"
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"
	"time"

	"auxpopuli/server/internal/protocol"
)

const requestTimeout = time.Minute

// APIError is a response whose status is not 2xx.
type APIError struct {
	protocol.ErrorBody
	Status int
}

func (e *APIError) Error() string {
	return fmt.Sprintf("status=%d code=%s: %s", e.Status, e.Code, e.Message)
}

// RegisterHost creates an account with a random password and returns its token.
func (i *Instance) RegisterHost(ctx context.Context, email string) (token string, err error) {
	var session protocol.Session
	credentials := protocol.Credentials{Email: email, Password: rand.Text()}
	err = i.CallAPI(ctx, http.MethodPost, "/auth/register", "", credentials, &session)
	return session.Token, err
}

// CreateRoom opens a room for the host of hostToken.
func (i *Instance) CreateRoom(ctx context.Context, hostToken string, request protocol.NewRoom) (protocol.Room, error) {
	var created protocol.Room
	err := i.CallAPI(ctx, http.MethodPost, "/rooms", hostToken, request, &created)
	return created, err
}

// JoinRoom adds a guest to the room with code.
func (i *Instance) JoinRoom(ctx context.Context, code string, request protocol.JoinRequest) (protocol.GuestSession, error) {
	var session protocol.GuestSession
	err := i.CallAPI(ctx, http.MethodPost, "/rooms/"+code+"/join", "", request, &session)
	return session, err
}

// EndRoom erases the room with code.
func (i *Instance) EndRoom(ctx context.Context, hostToken, code string) error {
	return i.CallAPI(ctx, http.MethodDelete, "/rooms/"+code, hostToken, nil, nil)
}

// CallAPI sends body as JSON and decodes the response into result. Both may be nil.
func (i *Instance) CallAPI(ctx context.Context, method, path, token string, body, result any) error {
	var requestBody bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&requestBody).Encode(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, i.URL+path, &requestBody)
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	content, err := i.SendRequest(request, token)
	if err != nil || result == nil {
		return err
	}
	return json.Unmarshal(content, result)
}

// SendRequest adds the bearer token, unless it is empty, and returns the body of a 2xx response.
// Any other status is an *APIError.
func (i *Instance) SendRequest(request *http.Request, token string) ([]byte, error) {
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	response, err := i.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err != nil || response.StatusCode < http.StatusMultipleChoices {
		return content, err
	}
	failure := &APIError{Status: response.StatusCode}
	if json.Unmarshal(content, &failure.ErrorBody) != nil {
		failure.Message = string(content)
	}
	return nil, fmt.Errorf("%s %s: %w", request.Method, request.URL.Path, failure)
}

// ReadMetric returns the value of a series, such as `auxpopuli_connections{role="guest"}`.
func (i *Instance) ReadMetric(ctx context.Context, series string) (float64, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, i.MetricsURL, nil)
	if err != nil {
		return 0, err
	}
	content, err := i.SendRequest(request, "")
	if err != nil {
		return 0, err
	}
	for line := range strings.Lines(string(content)) {
		if value, isMatch := strings.CutPrefix(line, series+" "); isMatch {
			return strconv.ParseFloat(strings.TrimSpace(value), 64)
		}
	}
	return 0, fmt.Errorf("read metric: no series=%s", series)
}
