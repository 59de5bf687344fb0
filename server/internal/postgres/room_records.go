package postgres

import (
	"errors"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"auxpopuli/server/internal/room"
)

// maxRowsPerStatement keeps a statement below PostgreSQL's limit of 65,535 parameters.
const maxRowsPerStatement = 1000

func loadRecords(tx *gorm.DB, roomID string) (room.Records, error) {
	var (
		storedRoom   roomRow
		guests       []guestRow
		tracks       []trackRow
		battles      []battleRow
		blockedSongs []blockedSongRow
	)
	votes, err := loadVotes(tx, roomID)
	err = errors.Join(
		err,
		tx.Where("id = ?", roomID).Take(&storedRoom).Error,
		tx.Where("room_id = ?", roomID).Find(&guests).Error,
		tx.Where("room_id = ?", roomID).Find(&tracks).Error,
		tx.Where("room_id = ?", roomID).Find(&battles).Error,
		tx.Where("room_id = ?", roomID).Order("list_index").Find(&blockedSongs).Error,
	)
	records := room.Records{
		Room:         storedRoom.toRecord(),
		Guests:       convertRows(guests, guestRow.toRecord),
		Tracks:       convertRows(tracks, trackRow.toRecord),
		Votes:        votes,
		BlockedSongs: convertRows(blockedSongs, func(row blockedSongRow) room.BlockedSong { return row.BlockedSong }),
	}
	if len(battles) > 0 {
		records.Battle = new(room.Battle(battles[0]))
	}
	return records, err
}

// loadVotes scans without reflection, because a full room has tens of thousands of votes.
func loadVotes(tx *gorm.DB, roomID string) (votes []room.Vote, err error) {
	rows, err := tx.Raw("SELECT battle_id, track_id, guest_id FROM votes WHERE room_id = ?", roomID).Rows()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	var vote room.Vote
	for rows.Next() {
		if err := rows.Scan(&vote.BattleID, &vote.TrackID, &vote.GuestID); err != nil {
			return nil, err
		}
		votes = append(votes, vote)
	}
	return votes, rows.Err()
}

// applyWrites runs no statement for a part of writes that is empty.
func applyWrites(tx *gorm.DB, roomID string, writes room.Writes) error {
	steps := []func(*gorm.DB, string, room.Writes) error{
		writeRoom, writeGuests, writeTracks, deleteBattle, writeBattle, deleteVotes, insertVotes, writeBlockedSongs,
	}
	for _, step := range steps {
		if err := step(tx, roomID, writes); err != nil {
			return err
		}
	}
	return nil
}

// writeRoom selects every column, since Updates otherwise skips false, 0 and "".
func writeRoom(tx *gorm.DB, roomID string, writes room.Writes) error {
	if writes.Room == nil {
		return nil
	}
	return tx.Model(&roomRow{}).Where("id = ?", roomID).Select("*").Updates(new(roomRow(*writes.Room))).Error
}

func writeGuests(tx *gorm.DB, _ string, writes room.Writes) error {
	return upsertRows(tx, convertRows(writes.Guests, func(guest room.Guest) guestRow { return guestRow(guest) }))
}

func writeTracks(tx *gorm.DB, _ string, writes room.Writes) error {
	return upsertRows(tx, convertRows(writes.Tracks, func(track room.Track) trackRow { return trackRow(track) }))
}

func deleteBattle(tx *gorm.DB, roomID string, writes room.Writes) error {
	if writes.DeletedBattleID == "" {
		return nil
	}
	return errors.Join(
		tx.Where("room_id = ? AND battle_id = ?", roomID, writes.DeletedBattleID).Delete(&voteRow{}).Error,
		tx.Where("room_id = ? AND id = ?", roomID, writes.DeletedBattleID).Delete(&battleRow{}).Error,
	)
}

func writeBattle(tx *gorm.DB, _ string, writes room.Writes) error {
	if writes.Battle == nil {
		return nil
	}
	return upsertRows(tx, []battleRow{battleRow(*writes.Battle)})
}

// deleteVotesStatement looks up each key in a subquery, which always uses the whole primary key. A
// new room is missing from the planner's statistics, so a join or an IN list can instead compare
// every key with every vote of the room.
const deleteVotesStatement = `
	DELETE FROM votes WHERE ctid = ANY(ARRAY(
		SELECT (
			SELECT ctid FROM votes
			WHERE (room_id, battle_id, track_id, guest_id) = (?, deleted.battle_id, deleted.track_id, deleted.guest_id)
		)
		FROM unnest(?::text[], ?::text[], ?::text[]) AS deleted (battle_id, track_id, guest_id)
	))`

func deleteVotes(tx *gorm.DB, roomID string, writes room.Writes) error {
	if len(writes.DeletedVotes) == 0 {
		return nil
	}
	var battleIDs, trackIDs, guestIDs []string
	for _, vote := range writes.DeletedVotes {
		battleIDs = append(battleIDs, vote.BattleID)
		trackIDs = append(trackIDs, vote.TrackID)
		guestIDs = append(guestIDs, vote.GuestID)
	}
	return tx.Exec(deleteVotesStatement, roomID, toTextArray(battleIDs), toTextArray(trackIDs), toTextArray(guestIDs)).Error
}

func insertVotes(tx *gorm.DB, _ string, writes room.Writes) error {
	return insertRows(tx, convertRows(writes.InsertedVotes, func(vote room.Vote) voteRow { return voteRow(vote) }))
}

func writeBlockedSongs(tx *gorm.DB, roomID string, writes room.Writes) error {
	if writes.BlockedSongs == nil {
		return nil
	}
	if err := tx.Where("room_id = ?", roomID).Delete(&blockedSongRow{}).Error; err != nil {
		return err
	}
	rows := make([]blockedSongRow, len(writes.BlockedSongs))
	for index, song := range writes.BlockedSongs {
		rows[index] = blockedSongRow{BlockedSong: song, RoomID: roomID, ListIndex: index}
	}
	return insertRows(tx, rows)
}

func upsertRows[Row any](tx *gorm.DB, rows []Row) error {
	return insertRows(tx, rows, clause.OnConflict{UpdateAll: true})
}

func insertRows[Row any](tx *gorm.DB, rows []Row, clauses ...clause.Expression) error {
	for batch := range slices.Chunk(rows, maxRowsPerStatement) {
		if err := tx.Clauses(clauses...).Create(&batch).Error; err != nil {
			return err
		}
	}
	return nil
}
