package realtime_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/sockettest"
)

var commandsByRole = map[protocol.Role][]string{
	protocol.RoleGuest: {"request", "vote", "withdraw", "search", "leave"},
	protocol.RoleHost: {
		"enqueue", "play", "pause", "position", "skip", "remove", "unblock", "kick", "modeChange",
		"settings", "claimPlayback", "searchResult",
	},
}

// buildValidPayloads returns, by command type, a payload that the right role may send in order.
func buildValidPayloads(p *party, requester, otherGuest guest) map[string]any {
	ownTrackID, pickID := p.requestSong(requester, "own"), p.enqueuePick("pick")
	p.searchSongs(requester, "found")
	return map[string]any{
		"request":      payload{"catalogId": "found"},
		"vote":         buildVote(pickID),
		"withdraw":     payload{"trackId": ownTrackID},
		"search":       payload{"term": " "},
		"enqueue":      payload{"kind": "pick", "song": buildSong("another")},
		"play":         payload{},
		"pause":        payload{},
		"position":     payload{"trackId": p.room.NowPlayingID, "positionMs": 1000},
		"skip":         payload{"endedTrackId": p.room.NowPlayingID, "reason": "skipped"},
		"remove":       payload{"trackId": pickID},
		"unblock":      payload{"catalogId": "pick"},
		"kick":         payload{"guestId": otherGuest.id},
		"modeChange":   payload{"mode": "jukebox"},
		"settings":     payload{"isLocked": true},
		"searchResult": payload{"searchId": "late", "songs": []protocol.Song{}},
	}
}

func TestEachRoleMaySendItsOwnCommands(t *testing.T) {
	for role, commandTypes := range commandsByRole {
		t.Run(string(role), func(t *testing.T) {
			p := startParty(t, protocol.ModeVoting)
			maya := p.connectGuest("Maya")
			payloads := buildValidPayloads(p, maya, p.connectGuest("Noor"))
			sender := map[protocol.Role]*sockettest.Client{protocol.RoleGuest: maya.Client, protocol.RoleHost: p.host}[role]

			for _, commandType := range commandTypes {
				assert.Nil(t, sender.Execute(commandType, payloads[commandType]).Error, commandType)
			}
		})
	}
}

func TestCommandsOfAnotherRoleAreForbiddenInEveryMode(t *testing.T) {
	for _, mode := range []protocol.Mode{protocol.ModeVoting, protocol.ModeBattle, protocol.ModeJukebox} {
		t.Run(string(mode), func(t *testing.T) {
			p := startParty(t, mode)
			maya := p.connectGuest("Maya")
			payloads := buildValidPayloads(p, maya, p.connectGuest("Noor"))
			senders := map[protocol.Role]*sockettest.Client{
				protocol.RoleGuest: maya.Client, protocol.RoleHost: p.host, protocol.RoleDisplay: p.connectDisplay(),
			}
			expectedVersion := p.getStoredVersion()

			for senderRole, sender := range senders {
				for _, commandType := range listCommandsOfOtherRoles(senderRole) {
					actual := getAckCode(sender.Execute(commandType, payloads[commandType]))
					assert.Equal(t, protocol.ErrorCodeForbidden, actual, "role=%s type=%s", senderRole, commandType)
				}
			}

			assert.Equal(t, expectedVersion, p.getStoredVersion())
		})
	}
}

func listCommandsOfOtherRoles(excludedRole protocol.Role) []string {
	var commandTypes []string
	for role, roleCommandTypes := range commandsByRole {
		if role != excludedRole {
			commandTypes = append(commandTypes, roleCommandTypes...)
		}
	}
	return commandTypes
}

func TestDisplayGetsHeartbeatWithServerTime(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	display := p.connectDisplay()

	display.Send("heartbeat", nil)

	assert.JSONEq(t, `{"serverTime":"2030-06-01T20:00:00Z"}`, string(display.WaitForEvent("heartbeat").Payload))
}

func TestSocketRefusesTokensOfAnotherRoom(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	otherRoom := must(p.hub.CreateRoom(t.Context(), otherHostID, false, protocol.NewRoom{Name: "Other", Mode: protocol.ModeVoting}))
	tokens := map[string]string{
		"none":    "",
		"host":    otherHostID,
		"guest":   must(p.hub.JoinRoom(t.Context(), otherRoom.Code, protocol.JoinRequest{Name: "Maya"})).SessionToken,
		"display": must(p.hub.CreateDisplayAccess(t.Context(), otherHostID, otherRoom.Code)).DisplayToken,
	}

	for name, token := range tokens {
		assert.Equal(t, protocol.CloseCodeInvalidToken, p.getRefusalCode(token), name)
	}
}

func TestAnotherHostMayNotManageTheRoom(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)

	_, displayErr := p.hub.CreateDisplayAccess(t.Context(), otherHostID, p.room.Code)
	endErr := p.hub.EndRoom(t.Context(), otherHostID, p.room.Code)
	uploadErr := p.hub.AuthorizeArtworkUpload(t.Context(), otherHostID, p.room.ID, "cover-seed")

	for _, err := range []error{displayErr, endErr, uploadErr} {
		assert.Equal(t, protocol.ErrorCodeForbidden, getErrorCode(err))
	}
}
