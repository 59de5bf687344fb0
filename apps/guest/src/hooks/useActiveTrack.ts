import type { Track } from "@aux-populi/api";
import type { RoomState } from "@aux-populi/room-client";

import { useRoomState } from "./useRoomClient";

// Every search result looks up its song after every vote, so they share one index.
const indexCache = new WeakMap<RoomState["tracks"], Map<string, Track>>();

function isActive({ status, isFallback }: Track): boolean {
  // A request replaces a queued fallback track.
  return status === "playing" || status === "battling" || (status === "queued" && !isFallback);
}

function getActiveTrackIndex(tracks: RoomState["tracks"]): Map<string, Track> {
  const index =
    indexCache.get(tracks) ??
    new Map(
      Object.values(tracks)
        .filter(isActive)
        .map((track) => [track.catalogId, track]),
    );
  indexCache.set(tracks, index);
  return index;
}

/** Returns the waiting or playing track that makes a request for `catalogId` a duplicate. */
export function useActiveTrack(catalogId: string): Track | undefined {
  return useRoomState(({ tracks }) => getActiveTrackIndex(tracks).get(catalogId));
}
