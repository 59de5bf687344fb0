// Package config reads and validates the environment of the release server.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"

	"auxpopuli/server/internal/account"
	"auxpopuli/server/internal/mail"
)

// A random key has more distinct characters than this, even in hexadecimal.
const minDistinctKeyCharacters = 10

// Config holds the settings that docs/deployment.md describes.
type Config struct {
	HTTPAddress            string      `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress         string      `env:"METRICS_ADDRESS"`
	PublicURL              string      `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies         []string    `env:"TRUSTED_PROXIES"`
	DatabaseURL            string      `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int         `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string      `env:"REDIS_URL,notEmpty"`
	ArtworkDirectory       string      `env:"ARTWORK_DIRECTORY,notEmpty"`
	JWTKey                 string      `env:"JWT_KEY,notEmpty"`
	EmailHashKey           string      `env:"EMAIL_HASH_KEY,notEmpty"`
	RegistrationsPerHour   int         `env:"REGISTRATIONS_PER_HOUR" envDefault:"20"`
	LogLevel               slog.Level  `env:"LOG_LEVEL" envDefault:"info"`
	SMTP                   mail.Config `envPrefix:"SMTP_"`
}

// Load parses environment, a list of NAME=value entries, and reports every invalid setting.
func Load(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}

	config.PublicURL, err = NormalizePublicURL(config.PublicURL)
	err = errors.Join(err,
		validateKey("JWT_KEY", config.JWTKey),
		validateKey("EMAIL_HASH_KEY", config.EmailHashKey),
		validateCount("DATABASE_MAX_CONNECTIONS", config.DatabaseMaxConnections),
		validateCount("REGISTRATIONS_PER_HOUR", config.RegistrationsPerHour),
	)
	if config.JWTKey == config.EmailHashKey {
		err = errors.Join(err, errors.New("JWT_KEY and EMAIL_HASH_KEY must differ"))
	}
	return config, err
}

// NormalizePublicURL returns the origin in value with no trailing slash.
func NormalizePublicURL(value string) (string, error) {
	origin := strings.TrimRight(strings.TrimSpace(value), "/")
	parsed, err := url.Parse(origin)
	isOrigin := err == nil && parsed.Host != "" && strings.EqualFold(origin, parsed.Scheme+"://"+parsed.Host)
	if !isOrigin || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return "", fmt.Errorf("PUBLIC_URL=%q: expected an origin with no path, such as https://party.example.com", value)
	}
	return parsed.String(), nil
}

func validateKey(name, key string) error {
	characters := []byte(key)
	slices.Sort(characters)
	if len(key) < account.MinKeyBytes || len(slices.Compact(characters)) < minDistinctKeyCharacters {
		return fmt.Errorf("%s is weak: expected at least %d random characters, such as the output of `openssl rand -hex 32`",
			name, account.MinKeyBytes)
	}
	return nil
}

func validateCount(name string, count int) error {
	if count < 1 {
		return fmt.Errorf("%s=%d: expected at least 1", name, count)
	}
	return nil
}
