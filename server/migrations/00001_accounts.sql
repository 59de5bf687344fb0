-- +goose Up
CREATE TABLE host_accounts (
    id              text PRIMARY KEY,
    -- HMAC-SHA256 of the normalized address. The address itself is never stored.
    email_hash      bytea NOT NULL UNIQUE,
    password_hash   bytea NOT NULL,
    -- A session token is valid only while it carries the current value.
    session_version integer NOT NULL,
    music_linked    boolean NOT NULL,
    pass_expires_at timestamptz,
    created_at      timestamptz NOT NULL
);

CREATE TABLE password_resets (
    account_id    text PRIMARY KEY REFERENCES host_accounts (id) ON DELETE CASCADE,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- One row that identifies the EMAIL_HASH_KEY with which email_hash values are computed.
CREATE TABLE email_key_fingerprints (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    fingerprint  bytea NOT NULL
);

-- +goose Down
DROP TABLE email_key_fingerprints;
DROP TABLE password_resets;
DROP TABLE host_accounts;
