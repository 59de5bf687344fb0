package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/dev/fakes"
	"auxpopuli/server/internal/config"
)

var strongKey = strings.Repeat("0123456789abcdef", 2)

func loadConfig(overrides ...string) (config.Config, error) {
	return config.Load(append([]string{
		"PUBLIC_URL=https://party.example.com",
		"DATABASE_URL=postgres:///party",
		"REDIS_URL=redis://127.0.0.1",
		"ARTWORK_DIRECTORY=artwork",
		"JWT_KEY=" + strongKey,
		"EMAIL_HASH_KEY=e" + strongKey,
	}, overrides...))
}

func TestLoadHasSafeDefaults(t *testing.T) {
	actual, err := loadConfig()

	require.NoError(t, err)
	require.Empty(t, actual.TrustedProxies)
	require.Empty(t, actual.MetricsAddress)
	require.Equal(t, "starttls", actual.SMTP.Security)
}

func TestLoadNormalizesTypedValues(t *testing.T) {
	actual, err := loadConfig("PUBLIC_URL= HTTPS://party.example.com/", "TRUSTED_PROXIES=127.0.0.1, 10.0.0.0/8")

	require.NoError(t, err)
	require.Equal(t, "https://party.example.com", actual.PublicURL)
	require.Equal(t, []string{"127.0.0.1", "10.0.0.0/8"}, actual.TrustedProxies)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load([]string{"HTTP_ADDRESS=:8080"})

	for _, name := range []string{"PUBLIC_URL", "DATABASE_URL", "REDIS_URL", "ARTWORK_DIRECTORY", "JWT_KEY", "EMAIL_HASH_KEY"} {
		require.ErrorContains(t, err, name)
	}
}

func TestLoadRejectsInvalidValue(t *testing.T) {
	cases := map[string]string{
		"JWT_KEY=" + strongKey[1:]:                     "JWT_KEY is weak",
		"JWT_KEY=" + strings.Repeat("changeme", 8):     "JWT_KEY is weak",
		"JWT_KEY=" + string(fakes.JWTKey):              "JWT_KEY is weak",
		"EMAIL_HASH_KEY=" + string(fakes.EmailHashKey): "EMAIL_HASH_KEY is weak",
		"EMAIL_HASH_KEY=" + strongKey:                  "must differ",
		"PUBLIC_URL=party.example.com":                 "PUBLIC_URL",
		"PUBLIC_URL=https://example.com/party":         "PUBLIC_URL",
		"REGISTRATIONS_PER_HOUR=0":                     "REGISTRATIONS_PER_HOUR",
		"DATABASE_MAX_CONNECTIONS=0":                   "DATABASE_MAX_CONNECTIONS",
	}
	for override, expected := range cases {
		t.Run(override, func(t *testing.T) {
			_, err := loadConfig(override)

			require.ErrorContains(t, err, expected)
		})
	}
}
