package room

import (
	"slices"
	"time"
)

// GetSongRejection returns the song_* code with which a guest's request for song would fail at
// now, or the empty code.
func (state *State) GetSongRejection(song Song, now time.Time) ErrorCode {
	if code := state.getDuplicateRejection(song); code != "" {
		return code
	}
	return state.getRestrictionRejection(song, now)
}

// getDuplicateRejection ignores a queued fallback track, which a request replaces.
func (state *State) getDuplicateRejection(song Song) ErrorCode {
	for _, track := range state.tracks {
		if track.CatalogID != song.CatalogID {
			continue
		}
		if track.Status == TrackPlaying {
			return CodeSongPlaying
		}
		if track.isWaiting() && !track.IsFallback {
			return CodeSongQueued
		}
	}
	return ""
}

func (state *State) getRestrictionRejection(song Song, now time.Time) ErrorCode {
	settings := state.room.Settings
	matchKey := buildMatchKey(song.Title, song.Artist)
	isSameSong := func(otherCatalogID, otherMatchKey string) bool {
		return otherCatalogID == song.CatalogID || (matchKey != "" && otherMatchKey == matchKey)
	}
	isBlocked := func(blocked blockedEntry) bool {
		return isSameSong(blocked.CatalogID, blocked.matchKey)
	}
	isRecentPlay := func(track *trackEntry) bool {
		return isSameSong(track.CatalogID, track.matchKey) && track.isInCooldown(settings.RepeatCooldownMs, now)
	}
	switch {
	case slices.ContainsFunc(state.blockedSongs, isBlocked):
		return CodeSongBlocked
	case settings.IsExplicitBlocked && song.IsExplicit:
		return CodeSongExplicit
	case settings.MaxDurationMs > 0 && song.DurationMs > settings.MaxDurationMs:
		return CodeSongTooLong
	case settings.RepeatCooldownMs > 0 && slices.ContainsFunc(state.tracks, isRecentPlay):
		return CodeSongInCooldown
	default:
		return ""
	}
}

// isInCooldown reports whether the track is audible, or was less than cooldownMs before now.
func (track *trackEntry) isInCooldown(cooldownMs int, now time.Time) bool {
	if track.Status == TrackPlaying {
		return true
	}
	return track.Status == TrackPlayed && !track.IsUnplayable &&
		now.Sub(track.EndedAt) < time.Duration(cooldownMs)*time.Millisecond
}

func rejectSong(code ErrorCode, song Song) error {
	return reject(code, "song cannot be queued: catalogId=%q", song.CatalogID)
}
