import type { Song } from "@aux-populi/api";

import type { LibrarySong } from "./MusicService";

// The limits of the contract's Song schema. One oversized tag would fail a whole search result.
const maxTextLength = 500;
const maxDurationMs = 604_800_000;

/** Returns the fields of a song that may leave the phone. `artworkUrl` is not one of them. */
export function toWireSong(song: LibrarySong): Song {
  return {
    catalogId: song.catalogId,
    title: truncateText(song.title),
    artist: truncateText(song.artist),
    durationMs: Math.min(song.durationMs, maxDurationMs),
    artworkId: song.artworkId,
    isExplicit: song.isExplicit,
  };
}

function truncateText(text: string): string {
  return Array.from(text).slice(0, maxTextLength).join("");
}
