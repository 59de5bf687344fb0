import type { Track } from "@aux-populi/api";
import {
  formatDuration,
  getCurrentTrack,
  getPlayedTracks,
  type RoomState,
} from "@aux-populi/room-client";
import { unparse } from "papaparse";

// Papa Parse's own pattern misses a value that contains a line break.
const formulaPattern = /^[=+\-@\t\r]/;
// Without it, Excel reads the file in the system's legacy encoding.
const byteOrderMark = "\uFEFF";

/** Returns the tracks that were heard, in play order. The current track is the last. */
export function getSetList(state: RoomState): Track[] {
  const currentTrack = getCurrentTrack(state);
  const playedTracks = getPlayedTracks(state);
  return currentTrack ? [...playedTracks, currentTrack] : playedTracks;
}

export function formatSetListText(roomName: string, tracks: Track[]): string {
  const lines = tracks.map(({ title, artist }, index) => `${index + 1}. ${title} – ${artist}`);
  return [roomName, "", ...lines].join("\n");
}

export function formatSetListCsv(tracks: Track[]): string {
  const data = tracks.map(({ title, artist, durationMs }, index) => [
    index + 1,
    title,
    artist,
    durationMs > 0 ? formatDuration(durationMs) : "",
  ]);
  const fields = ["Number", "Title", "Artist", "Length"];
  return byteOrderMark + unparse({ fields, data }, { escapeFormulae: formulaPattern });
}
