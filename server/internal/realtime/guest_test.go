package realtime_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
)

func TestJoinRetriedWithTheSameJoinIDIsOneGuest(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	request := protocol.JoinRequest{Name: "Maya", JoinID: new("0b0f6c1e-6f0a-4f5e-9d55-0c6a1f6f7a11")}
	expected := must(p.joinRoom(request))

	actual := must(p.joinRoom(request))

	assert.Equal(t, expected, actual)
}

func TestSameJoinIDGivesAnotherTokenInAnotherRoom(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	otherRoom := must(p.hub.CreateRoom(t.Context(), otherHostID, false, protocol.NewRoom{Name: "Other", Mode: protocol.ModeVoting}))
	request := protocol.JoinRequest{Name: "Maya", JoinID: new("0b0f6c1e-6f0a-4f5e-9d55-0c6a1f6f7a11")}

	actual := must(p.hub.JoinRoom(t.Context(), otherRoom.Code, request))

	assert.NotEqual(t, must(p.joinRoom(request)).SessionToken, actual.SessionToken)
}

func TestJoinAcceptsTheCodeAsPeopleTypeIt(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	typedCode := strings.ToLower(" " + p.room.Code[:3] + "-" + p.room.Code[3:])

	actual := must(p.hub.JoinRoom(t.Context(), typedCode, protocol.JoinRequest{Name: "Maya"}))

	assert.Equal(t, p.room.ID, actual.Guest.RoomID)
}

func TestStoreHoldsNoGuestToken(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")

	_, records := loadRecords(t, p.store, p.room.ID)

	assert.NotContains(t, fmt.Sprint(records), strings.TrimPrefix(maya.token, "guest_"))
}

func TestYesterdaysTokenIsUnknownInTodaysRoom(t *testing.T) {
	yesterday := startParty(t, protocol.ModeVoting)
	oldToken := yesterday.connectGuest("Maya").token
	yesterday.advanceClock(room.Lifetime)
	today := yesterday.openParty(protocol.ModeVoting, false)

	closeCode := today.getRefusalCode(oldToken)
	session := must(today.joinRoom(protocol.JoinRequest{Name: "Maya", SessionToken: &oldToken}))

	assert.Equal(t, protocol.CloseCodeInvalidToken, closeCode)
	assert.NotEqual(t, oldToken, session.SessionToken)
}

func TestGuestReturnsToAFullRoomAfterTenMinutesUnchanged(t *testing.T) {
	p := startParty(t, protocol.ModeBattle)
	maya, noor := p.connectGuest("Maya"), p.connectGuest("Noor")
	for index := range room.FreeCap - 2 {
		must(p.joinRoom(protocol.JoinRequest{Name: fmt.Sprint("Guest ", index)}))
	}
	for round := range 2 {
		p.requestSong(maya, fmt.Sprint("winner-", round))
		p.requestSong(noor, fmt.Sprint("loser-", round))
		p.skipCurrentTrack()
	}
	votedTrackID, queuedTrackID := p.requestSong(maya, "a"), p.requestSong(maya, "b")
	p.requestSong(noor, "c")
	maya.MustExecute("vote", payload{"trackId": votedTrackID, "isVoted": true, "battleId": noor.GetReplica().Battle.ID})
	maya.Close()
	p.advanceClock(10 * time.Minute)

	actual := p.connectToken(maya.token).GetReplica()

	assert.Equal(t, "Maya", actual.FindGuest(maya.id).Name)
	assert.Equal(t, 2, actual.FindGuest(maya.id).Streak)
	assert.Equal(t, &votedTrackID, actual.Viewer.BattleVoteTrackID)
	assert.Equal(t, []string{votedTrackID, queuedTrackID}, []string{actual.FindTrack("a").ID, actual.FindTrack("b").ID})
}

func TestSnapshotHoldsTheViewersOwnVotes(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya, noor, trackID := p.connectGuest("Maya"), p.connectGuest("Noor"), p.enqueuePick("a")
	maya.MustExecute("vote", buildVote(trackID))

	voter, nonVoter := p.connectToken(maya.token).GetReplica(), p.connectToken(noor.token).GetReplica()

	assert.Equal(t, protocol.Viewer{Role: protocol.RoleGuest, GuestID: &maya.id, VotedTrackIds: []string{trackID}}, voter.Viewer)
	assert.Equal(t, protocol.Viewer{Role: protocol.RoleGuest, GuestID: &noor.id, VotedTrackIds: []string{}}, nonVoter.Viewer)
}

func TestKickClosesEveryTab(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")
	secondTab := p.connectToken(maya.token)

	p.host.MustExecute("kick", payload{"guestId": maya.id})

	assert.Equal(t, protocol.CloseCodeKicked, maya.WaitForClose())
	assert.Equal(t, protocol.CloseCodeKicked, secondTab.WaitForClose())
}

func TestTokenOfGuestKickedWhileOfflineIsRefused(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := must(p.joinRoom(protocol.JoinRequest{Name: "Maya"}))

	p.host.MustExecute("kick", payload{"guestId": maya.Guest.ID})

	_, err := p.joinRoom(protocol.JoinRequest{Name: "Maya", SessionToken: &maya.SessionToken})
	assert.Equal(t, protocol.ErrorCodeGuestKicked, getErrorCode(err))
	assert.Equal(t, protocol.CloseCodeKicked, p.getRefusalCode(maya.SessionToken))
}

func TestLeaveIsAcknowledgedBeforeTheSocketCloses(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")

	maya.MustExecute("leave", nil)

	assert.Equal(t, protocol.CloseCodeLeft, maya.WaitForClose())
}

func TestTokenResumesAGuestWhoLeft(t *testing.T) {
	p := startParty(t, protocol.ModeVoting)
	maya := p.connectGuest("Maya")
	maya.MustExecute("leave", nil)

	actual := must(p.joinRoom(protocol.JoinRequest{Name: "Maya", SessionToken: &maya.token}))

	assert.Equal(t, maya.token, actual.SessionToken)
	assert.Equal(t, &maya.id, p.connectToken(maya.token).GetReplica().Viewer.GuestID)
}
