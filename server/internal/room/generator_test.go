package room_test

import (
	"fmt"
	"slices"

	"pgregory.net/rapid"

	"auxpopuli/server/internal/room"
)

// commandKinds repeats the kinds that fill a room and move it on, so that sequences reach streaks.
var commandKinds = slices.Concat(
	slices.Repeat([]string{"request"}, 9),
	slices.Repeat([]string{"vote"}, 6),
	slices.Repeat([]string{"skip"}, 4),
	[]string{"position", "position", "join", "enqueue", "remove", "playback", "membership", "settings", "presence"},
)

// commandGenerator draws commands that mostly name existing records, valid for them or not.
type commandGenerator struct {
	t        *rapid.T
	snapshot room.Snapshot
	// trackIDs includes the removed tracks and an unknown id.
	trackIDs []string
}

func drawOneOf[Value any](t *rapid.T, label string, values ...Value) Value {
	return rapid.SampledFrom(values).Draw(t, label)
}

func (generator commandGenerator) drawCommand() (room.Actor, room.Command) {
	t := generator.t
	guestID := drawOneOf(t, "guest", generator.snapshot.Guests...).ID
	switch drawOneOf(t, "kind", commandKinds...) {
	case "request":
		return asGuest(guestID), room.Request{CommandID: generator.drawCommandID(), Song: generator.drawSong()}
	case "vote":
		return asGuest(guestID), generator.drawVote()
	case "skip":
		return host, room.Skip{
			EndedTrackID:   generator.drawTrackID(generator.snapshot.Room.NowPlayingID),
			StartedTrackID: generator.drawTrackID(drawOneOf(t, "started", "", generator.snapshot.Room.NextTrackID)),
			Reason:         drawOneOf(t, "reason", room.SkipEnded, room.SkipSkipped, room.SkipUnplayable),
		}
	case "position":
		return host, room.ReportPosition(generator.drawReport())
	case "join":
		tokenHash := fmt.Sprint(rapid.IntRange(0, 9).Draw(t, "token"))
		return room.Actor{}, room.Join{Name: drawOneOf(t, "name", "Dee", "dee", "Host", ""), TokenHash: tokenHash}
	case "enqueue":
		kind := drawOneOf(t, "enqueueKind", room.EnqueueSeed, room.EnqueuePick, room.EnqueueFallback)
		return host, room.Enqueue{CommandID: generator.drawCommandID(), Song: generator.drawSong(), Kind: kind}
	case "remove":
		return generator.drawRemoval(guestID)
	case "playback":
		report := generator.drawReport()
		return host, drawOneOf[room.Command](t, "playback", room.Play(report), room.Pause(report))
	case "membership":
		return generator.drawMembershipChange(guestID)
	case "settings":
		return host, generator.drawSettingsChange()
	default:
		return drawOneOf(t, "device", host, tablet), drawOneOf[room.Command](t, "presence",
			room.ConnectHost{}, room.RefreshHostPresence{}, room.CheckHostPresence{}, room.ClaimPlayback{}, room.DisconnectHost{})
	}
}

func (generator commandGenerator) drawCommandID() string {
	return fmt.Sprint(rapid.IntRange(0, 500).Draw(generator.t, "commandID"))
}

func (generator commandGenerator) drawSong() room.Song {
	song := buildSong(fmt.Sprint(rapid.IntRange(0, 40).Draw(generator.t, "song")))
	song.DurationMs = drawOneOf(generator.t, "duration", songDurationMs, songDurationMs, 0, 10_000)
	song.IsExplicit = rapid.Bool().Draw(generator.t, "isExplicit")
	return song
}

// drawTrackID returns likelyID or, less often, any track id.
func (generator commandGenerator) drawTrackID(likelyID string) string {
	if drawOneOf(generator.t, "isLikely", true, true, true, false) {
		return likelyID
	}
	return drawOneOf(generator.t, "track", generator.trackIDs...)
}

func (generator commandGenerator) drawVote() room.SetVote {
	vote := room.SetVote{IsVoted: drawOneOf(generator.t, "isVoted", true, true, false)}
	if battle := generator.snapshot.Battle; battle != nil {
		vote.BattleID = battle.ID
		vote.TrackID = generator.drawTrackID(drawOneOf(generator.t, "side", battle.TrackBID, battle.TrackAID))
	} else {
		vote.TrackID = drawOneOf(generator.t, "track", generator.trackIDs...)
	}
	return vote
}

func (generator commandGenerator) drawReport() room.PlayerReport {
	return room.PlayerReport{
		TrackID:    generator.drawTrackID(generator.snapshot.Room.NowPlayingID),
		PositionMs: drawOneOf(generator.t, "position", new(closingPositionMs), new(5000), nil),
		DurationMs: drawOneOf(generator.t, "duration", 0, songDurationMs),
	}
}

func (generator commandGenerator) drawRemoval(guestID string) (room.Actor, room.Command) {
	trackID := generator.drawTrackID(generator.snapshot.Room.NextTrackID)
	if rapid.Bool().Draw(generator.t, "isWithdraw") {
		return asGuest(guestID), room.Withdraw{TrackID: trackID}
	}
	return host, room.Remove{TrackID: trackID, ShouldBlock: rapid.Bool().Draw(generator.t, "shouldBlock")}
}

func (generator commandGenerator) drawMembershipChange(guestID string) (room.Actor, room.Command) {
	switch drawOneOf(generator.t, "membership", "resume", "leave", "kick") {
	case "resume":
		return room.Actor{}, buildJoin(guestID)
	case "leave":
		return asGuest(guestID), room.Leave{}
	default:
		return host, room.Kick{GuestID: guestID}
	}
}

func (generator commandGenerator) drawSettingsChange() room.Command {
	isEnabled := rapid.Bool().Draw(generator.t, "isEnabled")
	return drawOneOf[room.Command](generator.t, "settings",
		room.ChangeMode{Mode: drawOneOf(generator.t, "mode", allModes...)},
		room.UpdateSettings{IsFallbackEnabled: &isEnabled},
		room.UpdateSettings{IsExplicitBlocked: &isEnabled, IsLocked: &isEnabled},
		room.UpdateSettings{RepeatCooldownMs: new(hourMs)},
		room.Unblock{CatalogID: generator.drawSong().CatalogID},
	)
}
