-- +goose Up
ALTER TABLE room_songs ADD COLUMN saved_at timestamptz NOT NULL DEFAULT now();

-- +goose Down
ALTER TABLE room_songs DROP COLUMN saved_at;
