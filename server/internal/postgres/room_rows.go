package postgres

import (
	"time"

	"auxpopuli/server/internal/room"
)

// Most rows have exactly the fields of their record, so that a Go conversion maps them and a
// field added to a record fails to compile until it is given a column or marked as derived.

type roomRow struct {
	ID                 string
	Code               string
	HostID             string
	Name               string
	Theme              string
	Mode               room.Mode
	PendingMode        room.Mode
	CreatedAt          time.Time `gorm:"autoCreateTime:false"`
	ExpiresAt          time.Time
	Cap                int
	Settings           room.Settings `gorm:"embedded"`
	NowPlayingID       string
	NextTrackID        string `gorm:"-"`
	IsPlaying          bool
	PositionMs         int
	PositionReportedAt time.Time
	HostStatus         room.HostStatus
	HostDeviceID       string
	HostConnectionID   string
	HostLastSeenAt     time.Time
	BattleID           string
	ChampionGuestID    string
	ExcludedGuestID    string
}

func (roomRow) TableName() string { return "rooms" }

// toRecord converts times to UTC, as do the other rows, because the driver returns local times.
func (row roomRow) toRecord() room.Room {
	row.CreatedAt, row.ExpiresAt = row.CreatedAt.UTC(), row.ExpiresAt.UTC()
	row.PositionReportedAt, row.HostLastSeenAt = row.PositionReportedAt.UTC(), row.HostLastSeenAt.UTC()
	return room.Room(row)
}

type guestRow struct {
	ID        string `gorm:"primaryKey"`
	RoomID    string `gorm:"primaryKey"`
	Name      string
	JoinedAt  time.Time
	Status    room.GuestStatus
	Streak    int
	Sequence  int
	TokenHash string
}

func (guestRow) TableName() string { return "guests" }

func (row guestRow) toRecord() room.Guest {
	row.JoinedAt = row.JoinedAt.UTC()
	return room.Guest(row)
}

type trackRow struct {
	room.Song
	ID           string `gorm:"primaryKey"`
	RoomID       string `gorm:"primaryKey"`
	RequestedBy  string
	CommandID    string
	RequestedAt  time.Time
	EndedAt      time.Time
	Status       room.TrackStatus
	IsSeed       bool
	IsFallback   bool
	IsUnplayable bool
	Wins         int
	Sequence     int
	PlayIndex    int
	Votes        int `gorm:"-"`
	Priority     int `gorm:"-"`
}

func (trackRow) TableName() string { return "tracks" }

func (row trackRow) toRecord() room.Track {
	row.RequestedAt, row.EndedAt = row.RequestedAt.UTC(), row.EndedAt.UTC()
	return room.Track(row)
}

type battleRow struct {
	ID                string
	RoomID            string `gorm:"primaryKey"`
	TrackAID          string `gorm:"column:track_a_id"`
	TrackBID          string `gorm:"column:track_b_id"`
	Status            room.BattleStatus
	WinnerTrackID     string
	IsProvisional     bool
	ChampionGuestID   string
	VotesA            int `gorm:"-"`
	VotesB            int `gorm:"-"`
	ClosingPositionMs int `gorm:"-"`
}

func (battleRow) TableName() string { return "battles" }

type voteRow room.Vote

func (voteRow) TableName() string { return "votes" }

type blockedSongRow struct {
	room.BlockedSong
	RoomID    string
	ListIndex int
}

func (blockedSongRow) TableName() string { return "blocked_songs" }

type roomSongRow struct {
	room.Song
	RoomID string
}

func (roomSongRow) TableName() string { return "room_songs" }

func convertRows[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index, source := range sources {
		targets[index] = convert(source)
	}
	return targets
}
