// Command guests simulates guests that join a room, search, request and vote.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log"
	"math/rand/v2"
	"os"
	"os/signal"
	"strings"
	"sync"
	"syscall"
	"time"

	"auxpopuli/server/internal/room"
)

const (
	maxGuestCount   = 150
	minTurnInterval = 3 * time.Second
	maxTurnInterval = 9 * time.Second
)

// The server adds a suffix to a repeated name.
var guestNames = []string{"Maya", "Theo", "Priya", "Jonas", "Amara", "Luca", "Noor", "Kenji", "Sofía", "Wren", "Omar", "Ingrid"}

func main() {
	serverURL := flag.String("server", "http://127.0.0.1:8080", "address of the server")
	guestCount := flag.Int("count", 5, "number of guests")
	duration := flag.Duration("duration", 30*time.Minute, "time after which the guests leave")
	flag.Usage = func() {
		fmt.Fprintln(os.Stderr, "usage: npm run dev:guests -- [flags] CODE")
		flag.PrintDefaults()
	}
	flag.Parse()
	code, err := room.ParseCode(strings.Join(flag.Args(), " "))
	if err != nil || *guestCount < 1 || *guestCount > maxGuestCount {
		fmt.Fprintf(os.Stderr, "expected a room code of %d characters, and a count from 1 to %d\n", room.CodeLength, maxGuestCount)
		flag.Usage()
		os.Exit(2)
	}

	log.SetFlags(log.Ltime)
	if err := simulateGuests(strings.TrimRight(*serverURL, "/"), code, *guestCount, *duration); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func simulateGuests(serverURL, code string, guestCount int, duration time.Duration) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	ctx, cancel := context.WithTimeout(ctx, duration)
	defer cancel()

	var guests sync.WaitGroup
	defer guests.Wait()
	for index := range guestCount {
		guest, err := joinRoom(ctx, serverURL, code, guestNames[index%len(guestNames)])
		if err != nil && index == 0 {
			return err
		}
		if err != nil {
			log.Printf("continuing with %d guests: %v", index, err)
			break
		}
		log.Printf("%s joined", guest.name)
		guests.Go(func() { runGuest(ctx, guest) })
	}
	return nil
}

// runGuest takes turns until the guest is removed or ctx is done, and then frees the guest's slot.
func runGuest(ctx context.Context, guest simulatedGuest) {
	for {
		err := guest.useConnection(guest.takeTurn)
		if err != nil {
			log.Printf("%s: %v", guest.name, err)
		}
		if errors.Is(err, errSessionEnded) {
			return
		}
		select {
		case <-time.After(minTurnInterval + rand.N(maxTurnInterval-minTurnInterval)):
		case <-ctx.Done():
			if err := guest.useConnection(guest.leaveRoom); err != nil {
				log.Printf("%s: %v", guest.name, err)
			}
			return
		}
	}
}
