import type { Guest, Track } from "@aux-populi/api";

import type { RoomState } from "./roomState";

/** The value of `Track.requestedBy` for seeds, host picks and fallback tracks. */
export const hostRequesterId = "host";

// A zustand selector must return the same array for the same input.
function memoizeByIdentity<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    const output = cache.get(input) ?? compute(input);
    cache.set(input, output);
    return output;
  };
}

const sortQueue = memoizeByIdentity((tracks: RoomState["tracks"]) =>
  Object.values(tracks)
    .filter((track) => track.status === "queued")
    .sort((first, second) => second.priority - first.priority || first.sequence - second.sequence),
);

const sortPlayedTracks = memoizeByIdentity((tracks: RoomState["tracks"]) =>
  Object.values(tracks)
    .filter((track) => track.status === "played" && !track.isUnplayable)
    .sort((first, second) => (first.playIndex ?? 0) - (second.playIndex ?? 0)),
);

const sortGuests = memoizeByIdentity((guests: RoomState["guests"]) =>
  Object.values(guests).sort(
    (first, second) => Date.parse(first.joinedAt) - Date.parse(second.joinedAt),
  ),
);

const sortActiveGuests = memoizeByIdentity((guests: RoomState["guests"]) =>
  sortGuests(guests).filter((guest) => guest.status === "active"),
);

const indexActiveTracks = memoizeByIdentity(
  (tracks: RoomState["tracks"]) =>
    new Map(
      Object.values(tracks)
        .filter(isActiveTrack)
        .map((track) => [track.catalogId, track]),
    ),
);

function isActiveTrack({ status, isFallback }: Track): boolean {
  // A request replaces a queued fallback track.
  return status === "playing" || status === "battling" || (status === "queued" && !isFallback);
}

/** Returns the `queued` tracks in the server's order. The two tracks of a battle are not in it. */
export function getQueue(state: RoomState): Track[] {
  return sortQueue(state.tracks);
}

/** Returns the tracks that were heard, in play order. */
export function getPlayedTracks(state: RoomState): Track[] {
  return sortPlayedTracks(state.tracks);
}

/** Returns the active guests in join order. */
export function getActiveGuests(state: RoomState): Guest[] {
  return sortActiveGuests(state.guests);
}

/** Returns the guest's index in join order. It counts guests who have left, so it never changes. */
export function getJoinIndex(state: RoomState, guestId: string): number {
  return sortGuests(state.guests).findIndex((guest) => guest.id === guestId);
}

/** Returns the waiting or playing track that makes a request for `catalogId` a duplicate. */
export function getActiveTrack(state: RoomState, catalogId: string): Track | undefined {
  return indexActiveTracks(state.tracks).get(catalogId);
}

export function getTrack(state: RoomState, trackId: string | null | undefined): Track | null {
  return (trackId && state.tracks[trackId]) || null;
}

export function getCurrentTrack(state: RoomState): Track | null {
  return getTrack(state, state.room.nowPlayingId);
}

export function getNextTrack(state: RoomState): Track | null {
  return getTrack(state, state.room.nextTrackId);
}

/** Returns the next track, followed by the rest of the queue. */
export function getUpcomingTracks(state: RoomState): Track[] {
  const nextTrack = getNextTrack(state);
  const laterTracks = getQueue(state).filter((track) => track !== nextTrack);
  return nextTrack ? [nextTrack, ...laterTracks] : laterTracks;
}

/** Returns the name to show for a track's requester. A kicked guest's name is withheld. */
export function getRequesterName(state: RoomState, track: Track): string {
  if (track.requestedBy === hostRequesterId) return "Host";
  const guest = state.guests[track.requestedBy];
  return guest && guest.status !== "kicked" ? guest.name : "A guest";
}

/** Returns how many more tracks the viewing guest may request. */
export function getRemainingRequestCount({ room, tracks, viewer }: RoomState): number {
  const waitingTracks = Object.values(tracks).filter(
    ({ requestedBy, status }) =>
      requestedBy === viewer.guestId && (status === "queued" || status === "battling"),
  );
  return Math.max(room.requestLimit - waitingTracks.length, 0);
}
