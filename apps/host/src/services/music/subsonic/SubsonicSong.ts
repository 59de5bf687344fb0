/** A song as the protocol sends it. Old servers send an id or a title like "1999" as a number. */
export interface SongEntry {
  id: string | number;
  title: string | number;
  artist?: string | number;
  album?: string | number;
  albumId?: string;
  coverArt?: string;
  /** In seconds. */
  duration?: number;
  size?: number;
  suffix?: string;
  starred?: string;
  explicitStatus?: "explicit" | "clean" | "";
}

/** The fields of a `SongEntry` that stay in memory for the whole catalog. */
export interface SubsonicSong {
  catalogId: string;
  title: string;
  artist: string;
  album: string;
  durationMs: number;
  sizeBytes: number;
  fileExtension: string;
  albumId?: string;
  coverArtId?: string;
  isExplicit?: boolean;
}

// Matches an empty name and the placeholders that servers send for an untagged file.
const unknownArtistPattern = /^(\[unknown( artist)?\])?$/i;

export function toSubsonicSong(entry: SongEntry): SubsonicSong {
  const artist = String(entry.artist ?? "").trim();
  return {
    catalogId: String(entry.id),
    title: String(entry.title).trim() || "Untitled",
    artist: unknownArtistPattern.test(artist) ? "Unknown artist" : artist,
    album: String(entry.album ?? ""),
    durationMs: Math.max(0, Math.round((entry.duration ?? 0) * 1000)),
    sizeBytes: entry.size ?? 0,
    fileExtension: entry.suffix?.toLowerCase() ?? "",
    albumId: entry.albumId,
    coverArtId: entry.coverArt,
    isExplicit: entry.explicitStatus ? entry.explicitStatus === "explicit" : undefined,
  };
}
