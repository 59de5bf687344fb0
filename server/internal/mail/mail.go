// Package mail sends messages over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// A context does not bound the wait for the server's greeting.
const connectionTimeout = 15 * time.Second

// Config describes an SMTP server. The tags name its environment variables after `SMTP_`.
type Config struct {
	Host     string `env:"HOST"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
	// Security is "starttls", "tls" or "none".
	Security string `env:"SECURITY" envDefault:"starttls"`
}

// Sender implements account.Mailer.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender validates config. It opens no connection.
func NewSender(config Config) (*Sender, error) {
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(connectionTimeout)}
	switch config.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY=%q: expected starttls, tls or none", config.Security)
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: config.From}, nil
}

// SendMail delivers one plain-text message. Its errors do not contain recipient.
func (s *Sender) SendMail(ctx context.Context, recipient, subject, body string) error {
	message := gomail.NewMsg()
	if message.From(s.from) != nil || message.To(recipient) != nil {
		return errors.New("send mail: sender or recipient is not a valid address")
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)

	err := s.client.DialAndSendWithContext(ctx, message)
	// The text of a SendError lists the recipient, and the server's reply can repeat it.
	if sendErr, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("send mail: %s: status=%d", sendErr.Reason, sendErr.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
