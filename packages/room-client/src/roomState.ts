import type {
  Battle,
  BlockedSong,
  CommittedEvent,
  Guest,
  Room,
  RoomChanges,
  Snapshot,
  Track,
  Viewer,
  VoteChange,
} from "@aux-populi/api";

/** A snapshot with every later event merged in. It is plain JSON, so it can be persisted. */
export interface RoomState {
  room: Room;
  guests: Record<string, Guest>;
  tracks: Record<string, Track>;
  battle: Battle | null;
  blockedSongs: BlockedSong[];
  viewer: Viewer;
}

export function createRoomState(snapshot: Snapshot): RoomState {
  return {
    room: snapshot.room,
    guests: indexById(snapshot.guests),
    tracks: indexById(snapshot.tracks),
    battle: snapshot.battle ?? null,
    blockedSongs: snapshot.blockedSongs,
    viewer: snapshot.viewer,
  };
}

/** Merges one event. Records that it does not name keep their identity, so their rows do not re-render. */
export function applyEvent(state: RoomState, event: CommittedEvent): RoomState {
  return event.type === "vote"
    ? applyVote(state, event.payload)
    : applyChanges(state, event.payload);
}

function applyChanges(state: RoomState, changes: RoomChanges): RoomState {
  const room = changes.room ?? state.room;
  const tracks = changes.tracks ? mergeTracks(state.tracks, changes.tracks) : state.tracks;
  const latestBattle = changes.battle ?? state.battle;
  const battle = latestBattle && latestBattle.id === room.battleId ? latestBattle : null;

  let viewer = state.viewer;
  if (viewer.votedTrackIds.some((trackId) => !tracks[trackId])) {
    viewer = {
      ...viewer,
      votedTrackIds: viewer.votedTrackIds.filter((trackId) => tracks[trackId]),
    };
  }
  if (battle?.id !== state.battle?.id) viewer = { ...viewer, battleVoteTrackId: undefined };

  return {
    room,
    tracks,
    battle,
    viewer,
    guests: changes.guests ? { ...state.guests, ...indexById(changes.guests) } : state.guests,
    blockedSongs: changes.blockedSongs ?? state.blockedSongs,
  };
}

function applyVote(state: RoomState, vote: VoteChange): RoomState {
  const { nextTrackId, votes, priority } = vote;
  const track = state.tracks[vote.trackId];
  const hasTrackChanged = track && (track.votes !== votes || track.priority !== priority);
  return {
    ...state,
    room: state.room.nextTrackId === nextTrackId ? state.room : { ...state.room, nextTrackId },
    tracks: hasTrackChanged
      ? { ...state.tracks, [track.id]: { ...track, votes, priority } }
      : state.tracks,
    battle: vote.battle ?? state.battle,
    viewer: vote.guestId === state.viewer.guestId ? applyOwnVote(state.viewer, vote) : state.viewer,
  };
}

function applyOwnVote(viewer: Viewer, { trackId, isVoted, battle }: VoteChange): Viewer {
  if (battle) return { ...viewer, battleVoteTrackId: isVoted ? trackId : undefined };
  const otherTrackIds = viewer.votedTrackIds.filter((votedTrackId) => votedTrackId !== trackId);
  return { ...viewer, votedTrackIds: isVoted ? [...otherTrackIds, trackId] : otherTrackIds };
}

function mergeTracks(tracks: Record<string, Track>, changedTracks: Track[]): Record<string, Track> {
  const mergedTracks = { ...tracks };
  for (const track of changedTracks) {
    if (track.status === "removed") delete mergedTracks[track.id];
    else mergedTracks[track.id] = track;
  }
  return mergedTracks;
}

function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}
