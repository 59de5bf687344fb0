package wire

import (
	"encoding/json"
	"strings"
	"unicode"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
)

// Command is a client's message.
type Command struct {
	// ID and Type are empty if the message had no valid one.
	ID   string
	Type string
	// Payload is a room.Command, Heartbeat, Search, SearchResult or SongRequest.
	Payload any
}

// Heartbeat asks for a heartbeat event.
type Heartbeat struct{}

// Search asks for the songs that match Term, which has single spaces and no control characters.
type Search struct {
	Term string
}

// SearchResult is the host's response to a searchRequest event.
type SearchResult struct {
	SearchID  string
	Songs     []room.Song
	HasFailed bool
}

// SongRequest becomes a room.Request once its song is looked up.
type SongRequest struct {
	CatalogID string
}

type commandDefinition struct {
	// role is the only role that may send the command, or empty for any.
	role  room.Role
	parse parseFunc
}

type parseFunc func(commandID string, payload []byte) (any, error)

var commandDefinitions = map[string]commandDefinition{
	"heartbeat":     {"", parseConstant(Heartbeat{})},
	"request":       {room.RoleGuest, parseWith(convertRequest)},
	"vote":          {room.RoleGuest, parseWith(convertVote)},
	"withdraw":      {room.RoleGuest, parseWith(convertWithdraw)},
	"leave":         {room.RoleGuest, parseConstant(room.Leave{})},
	"search":        {room.RoleGuest, parseWith(convertSearch)},
	"enqueue":       {room.RoleHost, parseEnqueue},
	"play":          {room.RoleHost, parseWith(convertPlayback[room.Play])},
	"pause":         {room.RoleHost, parseWith(convertPlayback[room.Pause])},
	"position":      {room.RoleHost, parseWith(convertPlayback[room.ReportPosition])},
	"skip":          {room.RoleHost, parseWith(convertSkip)},
	"remove":        {room.RoleHost, parseWith(convertRemove)},
	"unblock":       {room.RoleHost, parseWith(convertUnblock)},
	"kick":          {room.RoleHost, parseWith(convertKick)},
	"modeChange":    {room.RoleHost, parseWith(convertModeChange)},
	"settings":      {room.RoleHost, parseWith(convertSettingsUpdate)},
	"claimPlayback": {room.RoleHost, parseConstant(room.ClaimPlayback{})},
	"searchResult":  {room.RoleHost, parseWith(convertHostSearchResult)},
}

// ConvertNewRoom returns the request's part of a room.NewRoom.
func ConvertNewRoom(request protocol.NewRoom) room.NewRoom {
	settings := getOrZero(request.Settings)
	newRoom := room.NewRoom{
		Name:  request.Name,
		Mode:  room.Mode(request.Mode),
		Theme: string(getOrZero(request.Theme)),
		Settings: room.Settings{
			IsFallbackEnabled: settings.IsFallbackEnabled,
			IsExplicitBlocked: settings.IsExplicitBlocked,
			MaxDurationMs:     settings.MaxDurationMs,
			RepeatCooldownMs:  settings.RepeatCooldownMs,
			IsLocked:          settings.IsLocked,
			AreRequestsPaused: settings.AreRequestsPaused,
		},
	}
	if request.Seed != nil {
		newRoom.Seed = new(convertSong(*request.Seed))
	}
	return newRoom
}

func parseConstant(value any) parseFunc {
	return func(string, []byte) (any, error) { return value, nil }
}

func parseWith[Payload, Result any](convert func(Payload) Result) parseFunc {
	return func(_ string, data []byte) (any, error) {
		var payload Payload
		err := json.Unmarshal(data, &payload)
		return convert(payload), err
	}
}

func parseEnqueue(commandID string, data []byte) (any, error) {
	var payload protocol.EnqueuePayload
	err := json.Unmarshal(data, &payload)
	return room.Enqueue{CommandID: commandID, Song: convertSong(payload.Song), Kind: room.EnqueueKind(payload.Kind)}, err
}

func convertSong(song protocol.Song) room.Song {
	return room.Song{
		CatalogID:  song.CatalogID,
		Title:      song.Title,
		Artist:     song.Artist,
		DurationMs: song.DurationMs,
		ArtworkID:  getOrZero(song.ArtworkID),
		IsExplicit: getOrZero(song.IsExplicit),
	}
}

// convertRequest blanks a catalogId with a NUL, which no song has and PostgreSQL cannot compare.
func convertRequest(payload protocol.RequestPayload) SongRequest {
	if strings.ContainsRune(payload.CatalogID, 0) {
		return SongRequest{}
	}
	return SongRequest{CatalogID: payload.CatalogID}
}

func convertVote(payload protocol.VotePayload) room.SetVote {
	return room.SetVote{TrackID: payload.TrackID, BattleID: getOrZero(payload.BattleID), IsVoted: payload.IsVoted}
}

func convertWithdraw(payload protocol.WithdrawPayload) room.Withdraw {
	return room.Withdraw{TrackID: payload.TrackID}
}

func convertSearch(payload protocol.SearchPayload) Search {
	words := strings.FieldsFunc(payload.Term, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	return Search{Term: strings.Join(words, " ")}
}

// convertPlayback also serves PositionPayload, which has the same fields and requires two of them.
func convertPlayback[Report room.Play | room.Pause | room.ReportPosition](payload protocol.PlaybackPayload) Report {
	return Report(room.PlayerReport{
		TrackID:    getOrZero(payload.TrackID),
		PositionMs: payload.PositionMs,
		DurationMs: getOrZero(payload.DurationMs),
	})
}

func convertSkip(payload protocol.SkipPayload) room.Skip {
	return room.Skip{
		EndedTrackID:   payload.EndedTrackID,
		Reason:         room.SkipReason(payload.Reason),
		StartedTrackID: getOrZero(payload.StartedTrackID),
	}
}

func convertRemove(payload protocol.RemovePayload) room.Remove {
	return room.Remove{TrackID: payload.TrackID, ShouldBlock: getOrZero(payload.ShouldBlock)}
}

func convertUnblock(payload protocol.UnblockPayload) room.Unblock {
	return room.Unblock{CatalogID: payload.CatalogID}
}

func convertKick(payload protocol.KickPayload) room.Kick {
	return room.Kick{GuestID: payload.GuestID}
}

func convertModeChange(payload protocol.ModeChangePayload) room.ChangeMode {
	return room.ChangeMode{Mode: room.Mode(payload.Mode)}
}

func convertSettingsUpdate(payload protocol.SettingsPayload) room.UpdateSettings {
	return room.UpdateSettings{
		Theme:             (*string)(payload.Theme),
		IsFallbackEnabled: payload.IsFallbackEnabled,
		IsExplicitBlocked: payload.IsExplicitBlocked,
		MaxDurationMs:     payload.MaxDurationMs,
		RepeatCooldownMs:  payload.RepeatCooldownMs,
		IsLocked:          payload.IsLocked,
		AreRequestsPaused: payload.AreRequestsPaused,
	}
}

func convertHostSearchResult(payload protocol.SearchResultPayload) SearchResult {
	return SearchResult{
		SearchID:  payload.SearchID,
		Songs:     convertAll(payload.Songs, convertSong),
		HasFailed: getOrZero(payload.HasFailed),
	}
}
