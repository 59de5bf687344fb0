package wire

import (
	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
)

// Encoder converts and encodes the values that include the server's address.
type Encoder struct {
	// PublicURL has no trailing slash.
	PublicURL string
}

// BuildJoinURL returns the address of a room's guest page.
func (e Encoder) BuildJoinURL(code string) string {
	return e.PublicURL + "/r/" + code
}

// ConvertRoom returns the room as clients see it.
func (e Encoder) ConvertRoom(record room.Room) protocol.Room {
	return protocol.Room{
		ID:           record.ID,
		Code:         record.Code,
		JoinURL:      e.BuildJoinURL(record.Code),
		Name:         record.Name,
		Theme:        protocol.ThemeName(record.Theme),
		Mode:         protocol.Mode(record.Mode),
		PendingMode:  omitZero(protocol.Mode(record.PendingMode)),
		Status:       protocol.RoomStatusOpen,
		CreatedAt:    record.CreatedAt,
		ExpiresAt:    record.ExpiresAt,
		Cap:          record.Cap,
		RequestLimit: room.RequestLimit,
		Settings: protocol.RoomSettings{
			IsFallbackEnabled: record.Settings.IsFallbackEnabled,
			IsExplicitBlocked: record.Settings.IsExplicitBlocked,
			MaxDurationMs:     record.Settings.MaxDurationMs,
			RepeatCooldownMs:  record.Settings.RepeatCooldownMs,
			IsLocked:          record.Settings.IsLocked,
			AreRequestsPaused: record.Settings.AreRequestsPaused,
		},
		NowPlayingID:       omitZero(record.NowPlayingID),
		NextTrackID:        omitZero(record.NextTrackID),
		IsPlaying:          record.IsPlaying,
		PositionMs:         record.PositionMs,
		PositionReportedAt: record.PositionReportedAt,
		HostStatus:         protocol.HostStatus(record.HostStatus),
		HostDeviceID:       omitZero(record.HostDeviceID),
		BattleID:           omitZero(record.BattleID),
		ChampionGuestID:    omitZero(record.ChampionGuestID),
		ExcludedGuestID:    omitZero(record.ExcludedGuestID),
	}
}

// ConvertGuest returns the guest as clients see it, without the token hash.
func ConvertGuest(guest room.Guest) protocol.Guest {
	return protocol.Guest{
		ID:       guest.ID,
		RoomID:   guest.RoomID,
		Name:     guest.Name,
		JoinedAt: guest.JoinedAt,
		Status:   protocol.GuestStatus(guest.Status),
		Streak:   guest.Streak,
	}
}

// ConvertSearchResult returns a song with the code that would reject a request for it, if any.
func ConvertSearchResult(roomID string, song room.Song, rejection room.ErrorCode) protocol.SearchResult {
	return protocol.SearchResult{
		CatalogID:     song.CatalogID,
		Title:         song.Title,
		Artist:        song.Artist,
		DurationMs:    song.DurationMs,
		ArtworkURL:    buildArtworkPath(roomID, song.ArtworkID),
		IsExplicit:    omitZero(song.IsExplicit),
		RejectionCode: omitZero(protocol.ErrorCode(rejection)),
	}
}

func convertTrack(track room.Track) protocol.Track {
	return protocol.Track{
		ID:           track.ID,
		RoomID:       track.RoomID,
		CatalogID:    track.CatalogID,
		Title:        track.Title,
		Artist:       track.Artist,
		DurationMs:   track.DurationMs,
		ArtworkURL:   buildArtworkPath(track.RoomID, track.ArtworkID),
		RequestedBy:  track.RequestedBy,
		IsSeed:       track.IsSeed,
		RequestedAt:  track.RequestedAt,
		Status:       protocol.TrackStatus(track.Status),
		Votes:        track.Votes,
		Wins:         track.Wins,
		Priority:     track.Priority,
		Sequence:     track.Sequence,
		IsFallback:   omitZero(track.IsFallback),
		IsUnplayable: omitZero(track.IsUnplayable),
		PlayIndex:    omitZero(track.PlayIndex),
	}
}

func convertBattle(battle *room.Battle) *protocol.Battle {
	if battle == nil {
		return nil
	}
	converted := &protocol.Battle{
		ID:              battle.ID,
		RoomID:          battle.RoomID,
		TrackAId:        battle.TrackAID,
		TrackBId:        battle.TrackBID,
		VotesA:          battle.VotesA,
		VotesB:          battle.VotesB,
		Status:          protocol.BattleStatus(battle.Status),
		WinnerTrackID:   omitZero(battle.WinnerTrackID),
		ChampionGuestID: omitZero(battle.ChampionGuestID),
	}
	if battle.ClosingPositionMs != room.NoClosingPosition {
		converted.ClosingPositionMs = new(battle.ClosingPositionMs)
	}
	return converted
}

func convertBlockedSong(song room.BlockedSong) protocol.BlockedSong {
	return protocol.BlockedSong{CatalogID: song.CatalogID, Title: song.Title, Artist: song.Artist}
}

func buildArtworkPath(roomID, artworkID string) string {
	if artworkID == "" {
		return ""
	}
	return "/artwork/" + roomID + "/" + artworkID
}

// convertAll never returns nil, which would be encoded as null instead of an array.
func convertAll[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index, source := range sources {
		targets[index] = convert(source)
	}
	return targets
}

// omitZero returns nil for the zero value, which the room package uses for "none".
func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return new(value)
}

// getOrZero is the inverse of omitZero.
func getOrZero[Value any](pointer *Value) Value {
	var value Value
	if pointer != nil {
		value = *pointer
	}
	return value
}
