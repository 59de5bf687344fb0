package realtime

import (
	"context"
	"errors"
	"strings"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
	"auxpopuli/server/internal/wire"
)

// songMatches are the songs that a search found, before the room's restrictions are applied.
type songMatches struct {
	songs     []room.Song
	isLimited bool
}

// startSearch runs the search in a goroutine, so that the guest can vote meanwhile.
func (s *session) startSearch(command wire.Command, term string) error {
	hub := s.room.hub
	if !s.limits.searches.AllowN(hub.clock.Now(), 1) {
		return errRateLimited
	}
	ctx := context.Background()
	sharedSearch := s.room.relay.searches.DoChan(strings.ToLower(term), func() (any, error) {
		return s.room.findMatches(ctx, term)
	})
	hub.goroutines.Go(func() {
		result := <-sharedSearch
		if result.Err != nil {
			s.acknowledge(command, result.Err)
			return
		}
		matches, _ := result.Val.(songMatches)
		response, err := s.room.buildSearchResponse(ctx, matches)
		s.sendAck(command, response, err)
	})
	return nil
}

// buildSearchResponse marks each song that a guest could not request now.
func (r *activeRoom) buildSearchResponse(ctx context.Context, matches songMatches) (*protocol.SearchResponse, error) {
	response := protocol.SearchResponse{Results: []protocol.SearchResult{}, IsLimited: matches.isLimited}
	err := r.execute(ctx, task{}, func(room.Result) error {
		now := r.hub.getNow()
		for _, song := range matches.songs {
			result := wire.ConvertSearchResult(r.ID, song, r.state.GetSongRejection(song, now))
			response.Results = append(response.Results, result)
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return &response, nil
}

// findMatches asks the host, or searches the songs that the room has seen if it is offline.
func (r *activeRoom) findMatches(ctx context.Context, term string) (songMatches, error) {
	if term == "" {
		return songMatches{}, nil
	}
	isHostOnline, err := r.isHostOnline(ctx)
	if err != nil {
		return songMatches{}, err
	}
	if !isHostOnline {
		knownSongs, err := r.hub.store.ListSongs(ctx, r.ID)
		if err != nil {
			r.hub.logFailure("search known songs", err)
			return songMatches{}, err
		}
		return songMatches{songs: room.MatchSongs(knownSongs, term), isLimited: true}, nil
	}

	searchID := generateID()
	defer r.relay.cancelReply(searchID)
	reply, err := r.askHost(wire.EncodeSearchRequest(searchID, term), r.relay.expectReply(searchID))
	switch {
	case errors.Is(err, errRelayTimeout):
		err = wire.NewError(protocol.ErrorCodeSearchTimeout, "the host did not answer the search within %s", relayTimeout)
	case reply.HasFailed:
		err = wire.NewError(protocol.ErrorCodeSearchFailed, "the host could not search the library")
	}
	return songMatches{songs: reply.Songs}, err
}

func (r *activeRoom) isHostOnline(ctx context.Context) (bool, error) {
	var hostStatus room.HostStatus
	err := r.execute(ctx, task{}, func(room.Result) error {
		hostStatus = r.state.GetRoom().HostStatus
		return nil
	})
	return err == nil && hostStatus == room.HostOnline, err
}

// completeSearch stores the host's results before any guest sees them, so that each result can
// be requested on any instance.
func (r *activeRoom) completeSearch(ctx context.Context, result wire.SearchResult) error {
	songs, err := r.saveSongs(ctx, result.Songs)
	reply := HostReply{RequestID: result.SearchID, Songs: songs, HasFailed: result.HasFailed || err != nil}
	r.hub.broadcastNotification(Notification{RoomID: r.ID, HostReply: &reply})
	return err
}

// saveSongs stores and returns the cleaned songs, without the invalid and the repeated ones.
func (r *activeRoom) saveSongs(ctx context.Context, reportedSongs []room.Song) ([]room.Song, error) {
	var songs []room.Song
	isListed := map[string]bool{}
	for _, reported := range reportedSongs {
		if song, err := room.CleanSong(reported); err == nil && !isListed[song.CatalogID] {
			isListed[song.CatalogID] = true
			songs = append(songs, song)
		}
	}
	if err := r.hub.store.SaveSongs(ctx, r.ID, songs); err != nil {
		r.hub.logFailure("save reported songs", err)
		return nil, translateStoreError(err)
	}
	return songs, nil
}
