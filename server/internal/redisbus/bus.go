// Package redisbus carries notifications between server instances over Redis pub/sub.
package redisbus

import (
	"bytes"
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"

	"auxpopuli/server/internal/realtime"
)

const (
	maxQueuedNotifications = 4096
	publishTimeout         = time.Second
)

// Bus implements realtime.Bus with one channel for all rooms. A message is the sender's
// instance id followed by the notification as JSON.
type Bus struct {
	client     *redis.Client
	logger     *slog.Logger
	channel    string
	instanceID []byte
	queue      chan realtime.Notification

	lifetime    context.Context
	endLifetime context.CancelFunc
	goroutines  sync.WaitGroup
}

// New starts a Bus without waiting for Redis. The client needs ContextTimeoutEnabled, and must
// stay open until Close returns.
func New(client *redis.Client, logger *slog.Logger) *Bus {
	bus := &Bus{
		client: client,
		logger: logger,
		// Pub/sub ignores the database number, which is what separates deployments.
		channel:    fmt.Sprintf("auxpopuli:%d:rooms", client.Options().DB),
		instanceID: []byte(rand.Text()),
		queue:      make(chan realtime.Notification, maxQueuedNotifications),
	}
	bus.lifetime, bus.endLifetime = context.WithCancel(context.Background())
	bus.goroutines.Go(bus.publishQueue)
	return bus
}

// Publish implements realtime.Bus. It drops the notification if the queue is full.
func (b *Bus) Publish(notification realtime.Notification) {
	select {
	case b.queue <- notification:
	default:
		// Only an unresponsive Redis fills the queue, and publishQueue logs that.
	}
}

// Subscribe implements realtime.Bus. The subscription is retried until Close.
func (b *Bus) Subscribe(receive func(realtime.Notification), resynchronize func()) {
	b.goroutines.Go(func() {
		subscription := b.client.Subscribe(b.lifetime, b.channel)
		context.AfterFunc(b.lifetime, func() {
			if err := subscription.Close(); err != nil {
				b.logger.Warn("close Redis subscription failed", "error", err)
			}
		})
		for received := range subscription.ChannelWithSubscriptions() {
			switch message := received.(type) {
			case *redis.Subscription:
				resynchronize()
			case *redis.Message:
				b.decodeMessage([]byte(message.Payload), receive)
			}
		}
	})
}

// Close publishes the queued notifications and ends the Bus's goroutines.
func (b *Bus) Close() {
	b.endLifetime()
	b.goroutines.Wait()
}

func (b *Bus) decodeMessage(message []byte, receive func(realtime.Notification)) {
	if bytes.HasPrefix(message, b.instanceID) || len(message) < len(b.instanceID) {
		return
	}
	var notification realtime.Notification
	if err := json.Unmarshal(message[len(b.instanceID):], &notification); err != nil {
		b.logger.Warn("decode notification failed", "byteCount", len(message), "error", err)
		return
	}
	receive(notification)
}

// publishQueue logs the start and the end of an outage instead of every failure.
func (b *Bus) publishQueue() {
	isFailing := false
	for b.lifetime.Err() == nil || (len(b.queue) > 0 && !isFailing) {
		select {
		case <-b.lifetime.Done():
		case first := <-b.queue:
			err := b.publishBatch(first)
			if err != nil && !isFailing {
				b.logger.Warn("publish to Redis failed; other instances rely on version checks", "error", err)
			} else if err == nil && isFailing {
				b.logger.Info("publish to Redis recovered")
			}
			isFailing = err != nil
		}
	}
}

// publishBatch sends first and every queued notification in one round trip, with no retry.
func (b *Bus) publishBatch(first realtime.Notification) error {
	notifications := []realtime.Notification{first}
	for range len(b.queue) {
		notifications = append(notifications, <-b.queue)
	}
	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	_, err := b.client.Pipelined(ctx, func(pipeline redis.Pipeliner) error {
		for _, notification := range notifications {
			message := bytes.NewBuffer(bytes.Clone(b.instanceID))
			if err := json.NewEncoder(message).Encode(notification); err != nil {
				return err
			}
			pipeline.Publish(ctx, b.channel, message.Bytes())
		}
		return nil
	})
	return err
}
