import type { RoomState } from "@aux-populi/room-client";

import type { LibrarySong } from "~/services/music/MusicService";

/**
 * Returns the songs that the room has not played, in source order, and then the others, least
 * recently played first. The history comes from the room, so it survives an app restart.
 */
export function rankFallbackSongs(songs: LibrarySong[], state: RoomState): LibrarySong[] {
  const lastPlayIndexes = new Map<string, number>();
  const excludedCatalogIds = new Set<string>();
  for (const { catalogId, playIndex = 0, isUnplayable, status } of Object.values(state.tracks)) {
    lastPlayIndexes.set(catalogId, Math.max(playIndex, lastPlayIndexes.get(catalogId) ?? 0));
    if (isUnplayable || status === "playing") excludedCatalogIds.add(catalogId);
  }
  const getLastPlayIndex = (song: LibrarySong): number => lastPlayIndexes.get(song.catalogId) ?? 0;
  return songs
    .filter((song) => !excludedCatalogIds.has(song.catalogId))
    .sort((first, second) => getLastPlayIndex(first) - getLastPlayIndex(second));
}
