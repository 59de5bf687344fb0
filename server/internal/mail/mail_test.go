package mail_test

import (
	"bytes"
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/mail"
)

const (
	recipient        = "maya@example.com"
	unknownRecipient = "nobody@example.com"
)

// recordingSession accepts mail for recipient only.
type recordingSession struct {
	messages chan []byte
}

func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }

func (recordingSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to != recipient {
		return &smtp.SMTPError{Code: 550, Message: "no such user: " + to}
	}
	return nil
}

func (s recordingSession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	s.messages <- message
	return err
}

// startSender returns a sender for a loopback SMTP server that offers neither TLS nor AUTH.
func startSender(t *testing.T, config mail.Config) (*mail.Sender, chan []byte) {
	t.Helper()
	session := recordingSession{messages: make(chan []byte, 1)}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return connectSender(t, createServer(session), listener, config), session.messages
}

func createServer(session smtp.Session) *smtp.Server {
	return smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
}

// connectSender runs server on listener until the test ends, and returns a sender for it.
func connectSender(t *testing.T, server *smtp.Server, listener net.Listener, config mail.Config) *mail.Sender {
	t.Helper()
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { require.NoError(t, server.Close()) })

	config.Host, config.Port = "127.0.0.1", listener.Addr().(*net.TCPAddr).Port
	config.From = "Aux Populi <party@example.com>"
	sender, err := mail.NewSender(config)
	require.NoError(t, err)
	return sender
}

func TestSendMailDeliversSubjectAndBody(t *testing.T) {
	sender, messages := startSender(t, mail.Config{Security: "none"})

	require.NoError(t, sender.SendMail(t.Context(), recipient, "Reset code", "Code = 123456 ✓"))

	message, err := netmail.ReadMessage(bytes.NewReader(<-messages))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	require.Equal(t, "Reset code", message.Header.Get("Subject"))
	require.Equal(t, "Code = 123456 ✓", string(bytes.TrimSpace(body)))
}

func TestSendMailErrorOmitsTheRecipient(t *testing.T) {
	sender, _ := startSender(t, mail.Config{Security: "none"})

	err := sender.SendMail(t.Context(), unknownRecipient, "Reset code", "123456")

	require.ErrorContains(t, err, "status=550")
	require.NotContains(t, err.Error(), unknownRecipient)
}

func TestSendMailRefusesServerWithNoSTARTTLS(t *testing.T) {
	sender, messages := startSender(t, mail.Config{Security: "starttls"})

	err := sender.SendMail(t.Context(), recipient, "Reset code", "123456")

	require.ErrorContains(t, err, "STARTTLS")
	require.Empty(t, messages)
}

func TestSendMailDoesNotIgnoreCredentials(t *testing.T) {
	sender, messages := startSender(t, mail.Config{Security: "none", Username: "party", Password: "secret"})

	err := sender.SendMail(t.Context(), recipient, "Reset code", "123456")

	require.ErrorContains(t, err, "AUTH")
	require.Empty(t, messages)
}

func TestNewSenderNamesTheInvalidSetting(t *testing.T) {
	cases := map[string]mail.Config{
		"SMTP_FROM":     {Host: "127.0.0.1", Port: 587, Security: "tls"},
		"SMTP_SECURITY": {Host: "127.0.0.1", Port: 587, Security: "ssl", From: "party@example.com"},
	}
	for expected, config := range cases {
		_, err := mail.NewSender(config)

		require.ErrorContains(t, err, expected)
	}
}
