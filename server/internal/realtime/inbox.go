package realtime

import (
	"sync"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/wire"
)

// maxQueuedTasks bounds the commands that wait while a transaction is slow, and so the size of
// the next transaction and frame.
const maxQueuedTasks = 2048

var errInboxFull = wire.NewError(protocol.ErrorCodeUnavailable, "the room has %d queued commands", maxQueuedTasks)

// task is a unit of work for a room's goroutine.
type task struct {
	// command is applied in the batch's transaction, unless it is nil.
	command room.Command
	actor   room.Actor
	// needsLatestState forces a transaction, so that complete sees every instance's commits.
	needsLatestState bool
	// complete runs on the room's goroutine after the batch's frame is queued. It must not block.
	// The room's state is loaded if the outcome has no error.
	complete func(outcome)
}

// outcome is the result of a task. err is a rejection or a failure of the whole batch.
type outcome struct {
	result room.Result
	err    error
}

// inbox is the queue of a room's goroutine. Unlike a channel, it can be closed by any goroutine
// and takes no memory while it is empty.
type inbox struct {
	// changed receives a signal after each push and on close.
	changed chan struct{}

	mutex     sync.Mutex
	tasks     []task
	closeCode protocol.CloseCode
}

// push queues a task, whose complete function is then called exactly once. Only a task with a
// command can be refused for capacity, so that bookkeeping is never lost.
func (i *inbox) push(next task) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	if i.closeCode != 0 {
		return getCloseError(i.closeCode)
	}
	if next.command != nil && len(i.tasks) >= maxQueuedTasks {
		return errInboxFull
	}
	i.tasks = append(i.tasks, next)
	sendSignal(i.changed)
	return nil
}

// close refuses further tasks, and names the code with which the room's sockets close. Only the
// first call has an effect.
func (i *inbox) close(code protocol.CloseCode) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	if i.closeCode == 0 {
		i.closeCode = code
		sendSignal(i.changed)
	}
}

// take returns the queued tasks, and the close code if they are the last ones.
func (i *inbox) take() ([]task, protocol.CloseCode) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	tasks := i.tasks
	i.tasks = nil
	return tasks, i.closeCode
}

func getCloseError(code protocol.CloseCode) error {
	if code == protocol.CloseCodeEnded || code == protocol.CloseCodeExpired {
		return errRoomNotOpen
	}
	return errShuttingDown
}
