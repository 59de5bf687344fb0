package wire_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/wire"
)

const songJSON = `{"catalogId":"s","title":"T","artist":"A","durationMs":5,"artworkId":"w","isExplicit":true}`

var song = room.Song{CatalogID: "s", Title: "T", Artist: "A", DurationMs: 5, ArtworkID: "w", IsExplicit: true}

var validCommands = []struct {
	role        room.Role
	commandType string
	payload     string
	expected    any
}{
	{room.RoleDisplay, "heartbeat", `null`, wire.Heartbeat{}},
	{room.RoleGuest, "request", `{"catalogId":"s"}`, wire.SongRequest{CatalogID: "s"}},
	{room.RoleGuest, "vote", `{"trackId":"t","battleId":"b","isVoted":true}`, room.SetVote{TrackID: "t", BattleID: "b", IsVoted: true}},
	{room.RoleGuest, "withdraw", `{"trackId":"t"}`, room.Withdraw{TrackID: "t"}},
	{room.RoleGuest, "leave", `null`, room.Leave{}},
	{room.RoleGuest, "search", `{"term":"[[[[[[[[[ \"{{{{{{{{{"}`, wire.Search{Term: `[[[[[[[[[ "{{{{{{{{{`}},
	{room.RoleHost, "enqueue", `{"kind":"seed","song":` + songJSON + `}`, room.Enqueue{CommandID: "c1", Song: song, Kind: room.EnqueueSeed}},
	{room.RoleHost, "play", `{}`, room.Play{}},
	{room.RoleHost, "pause", `{"trackId":"t","positionMs":0}`, room.Pause{TrackID: "t", PositionMs: new(0)}},
	{room.RoleHost, "position", `{"trackId":"t","positionMs":1e3,"durationMs":9}`, room.ReportPosition{TrackID: "t", PositionMs: new(1000), DurationMs: 9}},
	{room.RoleHost, "skip", `{"endedTrackId":"t","reason":"ended","startedTrackId":"u"}`, room.Skip{EndedTrackID: "t", Reason: room.SkipEnded, StartedTrackID: "u"}},
	{room.RoleHost, "remove", `{"trackId":"t","shouldBlock":true}`, room.Remove{TrackID: "t", ShouldBlock: true}},
	{room.RoleHost, "unblock", `{"catalogId":"s"}`, room.Unblock{CatalogID: "s"}},
	{room.RoleHost, "kick", `{"guestId":"g"}`, room.Kick{GuestID: "g"}},
	{room.RoleHost, "modeChange", `{"mode":"battle"}`, room.ChangeMode{Mode: room.ModeBattle}},
	{room.RoleHost, "settings", `{"theme":"gold","isLocked":false}`, room.UpdateSettings{Theme: new("gold"), IsLocked: new(false)}},
	{room.RoleHost, "claimPlayback", `null`, room.ClaimPlayback{}},
	{room.RoleHost, "searchResult", `{"searchId":"q","songs":[` + songJSON + `]}`, wire.SearchResult{SearchID: "q", Songs: []room.Song{song}}},
}

var invalidGuestMessages = map[string]string{
	"empty":              ``,
	"not JSON":           `{"type":`,
	"null":               `null`,
	"an array":           `[]`,
	"unknown type":       buildMessage("dance", `{}`),
	"no commandId":       `{"type":"leave"}`,
	"numeric commandId":  `{"type":"leave","commandId":1}`,
	"NUL in commandId":   `{"type":"leave","commandId":"a\u0000"}`,
	"no payload":         `{"type":"vote","commandId":"c1"}`,
	"null payload":       buildMessage("vote", `null`),
	"missing isVoted":    buildMessage("vote", `{"trackId":"t"}`),
	"isVoted as text":    buildMessage("vote", `{"trackId":"t","isVoted":"yes"}`),
	"term over 100":      buildMessage("search", `{"term":"`+strings.Repeat("é", 101)+`"}`),
	"deep unknown field": buildMessage("leave", strings.Repeat("[", 5000)+strings.Repeat("]", 5000)),
}

func buildMessage(commandType, payload string) string {
	return `{"type":"` + commandType + `","commandId":"c1","payload":` + payload + `}`
}

func decodeCommand(t testing.TB, message string, role room.Role) (wire.Command, error) {
	decoder, err := wire.NewDecoder()
	require.NoError(t, err)
	return decoder.DecodeCommand([]byte(message), role)
}

func TestDecodeCommandConvertsEveryType(t *testing.T) {
	for _, valid := range validCommands {
		t.Run(valid.commandType, func(t *testing.T) {
			actual, err := decodeCommand(t, buildMessage(valid.commandType, valid.payload), valid.role)

			require.NoError(t, err)
			assert.Equal(t, wire.Command{ID: "c1", Type: valid.commandType, Payload: valid.expected}, actual)
		})
	}
}

func TestDecodeCommandRejectsInvalidMessages(t *testing.T) {
	for name, message := range invalidGuestMessages {
		t.Run(name, func(t *testing.T) {
			_, err := decodeCommand(t, message, room.RoleGuest)

			assert.Equal(t, protocol.ErrorCodeInvalidRequest, wire.GetErrorBody(err).Code)
		})
	}
}

func TestDecodeCommandChecksTheRoleBeforeThePayload(t *testing.T) {
	command, err := decodeCommand(t, `{"type":"skip","commandId":"c1"}`, room.RoleGuest)

	assert.Equal(t, protocol.ErrorCodeForbidden, wire.GetErrorBody(err).Code)
	assert.Equal(t, "c1", command.ID)
}

func TestDecodeCommandNamesTheFieldWithoutItsValue(t *testing.T) {
	_, err := decodeCommand(t, buildMessage("search", `{"term":"`+strings.Repeat("private", 20)+`"}`), room.RoleGuest)

	assert.Equal(t, `/payload/term violates the constraint "maxLength"`, wire.GetErrorBody(err).Message)
}

func TestDecodeCommandIgnoresAFieldThatDiffersOnlyInCase(t *testing.T) {
	actual, err := decodeCommand(t, buildMessage("pause", `{"positionMs":1,"positionms":-5}`), room.RoleHost)

	require.NoError(t, err)
	assert.Equal(t, room.Pause{PositionMs: new(1)}, actual.Payload)
}

func FuzzDecodeCommand(f *testing.F) {
	for _, valid := range validCommands {
		f.Add(buildMessage(valid.commandType, valid.payload), valid.role == room.RoleHost)
	}
	for _, message := range invalidGuestMessages {
		f.Add(message, false)
	}
	f.Add(buildMessage("request", `{"catalogId":"a\u0000"}`), false)
	f.Add(buildMessage("search", "{\"term\":\"\xff\\u0000\"}"), false)

	f.Fuzz(func(t *testing.T, message string, isHost bool) {
		role := map[bool]room.Role{true: room.RoleHost, false: room.RoleGuest}[isHost]

		command, err := decodeCommand(t, message, role)

		require.Regexp(t, `^[\w-]{0,64}$`, command.ID)
		if err != nil {
			require.Contains(t, []protocol.ErrorCode{protocol.ErrorCodeInvalidRequest, protocol.ErrorCodeForbidden}, wire.GetErrorBody(err).Code)
			return
		}
		require.NotEmpty(t, command.ID)
		require.NotNil(t, command.Payload)
		switch payload := command.Payload.(type) {
		case wire.SongRequest:
			requireStorableText(t, payload.CatalogID)
		case wire.Search:
			requireStorableText(t, payload.Term)
		}
	})
}

func requireStorableText(t *testing.T, text string) {
	require.True(t, utf8.ValidString(text))
	require.NotContains(t, text, "\x00")
}
