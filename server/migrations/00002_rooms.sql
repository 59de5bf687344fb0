-- In these tables an empty id and the timestamp 0001-01-01 mean "none", as in the room package.

-- +goose Up
-- A room that ends or expires is deleted, so the unique columns apply to open rooms only.
CREATE TABLE rooms (
    id                   text PRIMARY KEY,
    code                 text NOT NULL UNIQUE,
    host_id              text NOT NULL UNIQUE REFERENCES host_accounts (id) ON DELETE CASCADE,
    -- Incremented first in every transaction, which makes this row the lock of the whole room.
    version              bigint NOT NULL DEFAULT 1,
    name                 text NOT NULL,
    theme                text NOT NULL,
    mode                 text NOT NULL,
    pending_mode         text NOT NULL,
    created_at           timestamptz NOT NULL,
    expires_at           timestamptz NOT NULL,
    cap                  integer NOT NULL,
    is_fallback_enabled  boolean NOT NULL,
    is_explicit_blocked  boolean NOT NULL,
    max_duration_ms      integer NOT NULL,
    repeat_cooldown_ms   integer NOT NULL,
    is_locked            boolean NOT NULL,
    are_requests_paused  boolean NOT NULL,
    now_playing_id       text NOT NULL,
    is_playing           boolean NOT NULL,
    position_ms          integer NOT NULL,
    position_reported_at timestamptz NOT NULL,
    host_status          text NOT NULL,
    host_device_id       text NOT NULL,
    host_connection_id   text NOT NULL,
    host_last_seen_at    timestamptz NOT NULL,
    battle_id            text NOT NULL,
    champion_guest_id    text NOT NULL,
    excluded_guest_id    text NOT NULL
);

CREATE INDEX rooms_expires_at_index ON rooms (expires_at);

CREATE TABLE guests (
    room_id    text NOT NULL REFERENCES rooms (id) ON DELETE CASCADE,
    id         text NOT NULL,
    name       text NOT NULL,
    joined_at  timestamptz NOT NULL,
    status     text NOT NULL,
    streak     integer NOT NULL,
    sequence   integer NOT NULL,
    -- SHA-256 of the session token. The token itself is never stored.
    token_hash text NOT NULL,
    PRIMARY KEY (room_id, id)
);

CREATE TABLE tracks (
    room_id       text NOT NULL REFERENCES rooms (id) ON DELETE CASCADE,
    id            text NOT NULL,
    catalog_id    text NOT NULL,
    title         text NOT NULL,
    artist        text NOT NULL,
    duration_ms   integer NOT NULL,
    artwork_id    text NOT NULL,
    is_explicit   boolean NOT NULL,
    requested_by  text NOT NULL,
    command_id    text NOT NULL,
    requested_at  timestamptz NOT NULL,
    ended_at      timestamptz NOT NULL,
    status        text NOT NULL,
    is_seed       boolean NOT NULL,
    is_fallback   boolean NOT NULL,
    is_unplayable boolean NOT NULL,
    wins          integer NOT NULL,
    sequence      integer NOT NULL,
    play_index    integer NOT NULL,
    PRIMARY KEY (room_id, id)
);

CREATE TABLE battles (
    room_id           text PRIMARY KEY REFERENCES rooms (id) ON DELETE CASCADE,
    id                text NOT NULL,
    track_a_id        text NOT NULL,
    track_b_id        text NOT NULL,
    status            text NOT NULL,
    winner_track_id   text NOT NULL,
    champion_guest_id text NOT NULL
);

-- One index and one foreign key only, because every vote pays for each of them.
CREATE TABLE votes (
    room_id   text NOT NULL REFERENCES rooms (id) ON DELETE CASCADE,
    battle_id text NOT NULL,
    track_id  text NOT NULL,
    guest_id  text NOT NULL,
    cast_at   timestamptz NOT NULL,
    PRIMARY KEY (room_id, battle_id, track_id, guest_id)
);

CREATE TABLE blocked_songs (
    room_id    text NOT NULL REFERENCES rooms (id) ON DELETE CASCADE,
    catalog_id text NOT NULL,
    title      text NOT NULL,
    artist     text NOT NULL,
    list_index integer NOT NULL,
    PRIMARY KEY (room_id, catalog_id)
);

-- The songs that the host has reported, from which requests are resolved. No search term is stored.
CREATE TABLE room_songs (
    room_id     text NOT NULL REFERENCES rooms (id) ON DELETE CASCADE,
    catalog_id  text NOT NULL,
    title       text NOT NULL,
    artist      text NOT NULL,
    duration_ms integer NOT NULL,
    artwork_id  text NOT NULL,
    is_explicit boolean NOT NULL,
    PRIMARY KEY (room_id, catalog_id)
);

CREATE INDEX room_songs_artwork_index ON room_songs (room_id, artwork_id);

-- +goose Down
DROP TABLE room_songs, blocked_songs, votes, battles, tracks, guests, rooms;
