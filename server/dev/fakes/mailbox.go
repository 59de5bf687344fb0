package fakes

import (
	"context"
	"fmt"
	"io"
	"sync"
)

// Mail is a message that a Mailbox received.
type Mail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Mailbox implements account.Mailer. It keeps and prints each message instead of sending it.
type Mailbox struct {
	output   io.Writer
	mutex    sync.Mutex
	messages []Mail
}

// NewMailbox returns an empty Mailbox that prints to output.
func NewMailbox(output io.Writer) *Mailbox {
	return &Mailbox{output: output}
}

// SendMail implements account.Mailer.
func (m *Mailbox) SendMail(_ context.Context, recipient, subject, body string) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, Mail{To: recipient, Subject: subject, Body: body})
	_, err := fmt.Fprintf(m.output, "Mail to %s: %s\n%s\n", recipient, subject, body)
	return err
}

// ListMessages returns the messages in the order received. The result is never nil.
func (m *Mailbox) ListMessages() []Mail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([]Mail{}, m.messages...)
}
