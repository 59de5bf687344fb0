// This setting makes the certificate of TestMain the only trusted root, on every operating system.
//
//go:debug x509usefallbackroots=1
package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/mail"
)

const (
	username = "party"
	password = "secret"
)

// serverTLSConfig holds the certificate of httptest, which is valid for 127.0.0.1.
var serverTLSConfig *tls.Config

func TestMain(m *testing.M) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	serverTLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	x509.SetFallbackRoots(roots)
	m.Run()
}

// authenticatingSession accepts mail only after AUTH, which the server offers only over TLS.
type authenticatingSession struct {
	recordingSession

	isAuthenticated bool
}

func (*authenticatingSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *authenticatingSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, actualUsername, actualPassword string) error {
		s.isAuthenticated = actualUsername == username && actualPassword == password
		if !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *authenticatingSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

// startTLSSender returns a sender for a loopback SMTP server that requires TLS and AUTH.
func startTLSSender(t *testing.T, config mail.Config) (*mail.Sender, chan []byte) {
	t.Helper()
	session := &authenticatingSession{recordingSession: recordingSession{messages: make(chan []byte, 1)}}
	server := createServer(session)
	server.TLSConfig = serverTLSConfig
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if config.Security == "tls" {
		listener = tls.NewListener(listener, serverTLSConfig)
	}
	return connectSender(t, server, listener, config), session.messages
}

func TestSendMailAuthenticatesOverTLS(t *testing.T) {
	for _, security := range []string{"starttls", "tls"} {
		t.Run(security, func(t *testing.T) {
			sender, messages := startTLSSender(t, mail.Config{Security: security, Username: username, Password: password})

			require.NoError(t, sender.SendMail(t.Context(), recipient, "Reset code", "123456"))

			require.Contains(t, string(<-messages), "123456")
		})
	}
}

func TestSendMailReportsWrongPasswordWithoutQuotingIt(t *testing.T) {
	sender, _ := startTLSSender(t, mail.Config{Security: "starttls", Username: username, Password: "mistyped"})

	err := sender.SendMail(t.Context(), recipient, "Reset code", "123456")

	require.ErrorContains(t, err, "535")
	require.NotContains(t, err.Error(), "mistyped")
}
