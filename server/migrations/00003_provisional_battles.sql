-- +goose Up
ALTER TABLE battles ADD COLUMN is_provisional boolean NOT NULL DEFAULT false;

-- +goose Down
ALTER TABLE battles DROP COLUMN is_provisional;
