package postgres

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"

	"auxpopuli/server/internal/realtime"
)

// roomTransaction is a transaction of two round trips: BEGIN with the lock, and the writes with
// COMMIT. gorm.DB.Transaction takes one for each statement, which is four for a vote.
//
// It is a gorm.ConnPool whose queries run at once and whose writes wait for commit, so a write
// reports neither its error nor its row count, and no query sees it.
type roomTransaction struct {
	*sql.Conn
	writes pgx.Batch
}

// runRoomTransaction rolls back unless run has committed.
func runRoomTransaction(db *gorm.DB, run func(tx *gorm.DB, transaction *roomTransaction) error) error {
	return usePool(db, func(pool *sql.DB) (err error) {
		ctx := db.Statement.Context
		conn, err := pool.Conn(ctx)
		if err != nil {
			return err
		}
		transaction := &roomTransaction{Conn: conn}
		defer func() { err = errors.Join(err, transaction.release(ctx)) }()
		tx := db.WithContext(ctx)
		tx.Statement.ConnPool = transaction
		return run(tx, transaction)
	})
}

// ExecContext implements gorm.ConnPool.
func (t *roomTransaction) ExecContext(_ context.Context, statement string, arguments ...any) (sql.Result, error) {
	t.writes.Queue(statement, arguments...)
	return driver.RowsAffected(0), nil
}

// lockRoom begins the transaction and returns the committed version. The UPDATE takes the row lock
// and reads the latest version, which a plain SELECT could miss while another COMMIT is in progress.
func (t *roomTransaction) lockRoom(ctx context.Context, roomID string) (version int64, err error) {
	var batch pgx.Batch
	batch.Queue("BEGIN")
	batch.Queue("UPDATE rooms SET version = version + 1 WHERE id = $1 RETURNING version - 1", roomID).
		QueryRow(func(row pgx.Row) error { return row.Scan(&version) })
	err = t.sendBatch(ctx, &batch)
	if errors.Is(err, pgx.ErrNoRows) {
		err = realtime.ErrRoomNotFound
	}
	return version, err
}

// commit applies nothing if a write fails, since PostgreSQL then skips the rest of the batch.
func (t *roomTransaction) commit(ctx context.Context) error {
	t.writes.Queue("COMMIT")
	return t.sendBatch(ctx, &t.writes)
}

func (t *roomTransaction) sendBatch(ctx context.Context, batch *pgx.Batch) error {
	return t.Raw(func(conn any) error { return conn.(*stdlib.Conn).Conn().SendBatch(ctx, batch).Close() })
}

// release returns the connection to the pool. If the rollback fails it discards the connection,
// which ends the transaction too.
func (t *roomTransaction) release(ctx context.Context) error {
	const idleStatus = 'I'
	err := t.Raw(func(driverConn any) error {
		conn := driverConn.(*stdlib.Conn).Conn()
		if conn.PgConn().TxStatus() == idleStatus {
			return nil
		}
		if _, err := conn.Exec(ctx, "ROLLBACK"); err != nil {
			return errors.Join(driver.ErrBadConn, err)
		}
		return nil
	})
	if err != nil {
		// database/sql has closed the connection.
		return err
	}
	return t.Close()
}
