import type { ArtworkSize } from "@aux-populi/api";

/** A catalog entry as the phone knows it. Convert it with `toWireSong` before it is sent. */
export interface LibrarySong {
  catalogId: string;
  title: string;
  artist: string;
  /** 0 if the library does not know the duration. */
  durationMs: number;
  /** Empty without a cover. It can carry library credentials, so it never leaves the phone. */
  artworkUrl: string;
  /** An opaque id that the songs of an album share. Absent without a cover. */
  artworkId?: string;
  /** Absent if the library does not say. */
  isExplicit?: boolean;
}

export interface Playlist {
  playlistId: string;
  name: string;
  songCount: number;
}

/**
 * - `undetermined`: this device has never been linked, or was unlinked.
 * - `denied`: the host refused the prompt, or the library rejects the stored credentials.
 * - `unreachable`: the device is linked, but the library does not respond.
 */
export type MusicPermission = "granted" | "undetermined" | "denied" | "unreachable";

/** How a host links the service: a system permission prompt, or a library server form. */
type LinkMethod = "permissionPrompt" | "libraryServer";

export interface LibraryLogin {
  /** As typed: the scheme is optional, and a port, sub-path or trailing slash is accepted. */
  address: string;
  username: string;
  password: string;
  /** The host's consent to send a recoverable password over plain HTTP. */
  isInsecurePasswordAllowed?: boolean;
}

export type LinkedServer = Pick<LibraryLogin, "address" | "username">;

/** What the lock screen shows while a song plays. */
interface SongMetadata {
  title: string;
  artist: string;
}

export interface PlayOptions {
  startPositionMs?: number;
  metadata?: SongMetadata;
}

export interface PlaybackProgress {
  catalogId: string;
  positionMs: number;
  /** The player's own duration, or 0 while it is unknown. */
  durationMs: number;
}

/**
 * - `playing`: audio became audible, after `play`, `resumePlayback` or a lock-screen control.
 * - `paused`: after `pause`, a lock-screen control, a call or a disconnected speaker.
 * - `position`: about twice a second while audio is audible.
 * - `ended`: the song reached its end. It is the song's last event.
 * - `error`: the song failed to load or to continue. It is the song's last event.
 */
export type PlaybackEvent =
  | ({ type: "playing" | "paused" | "position" | "ended" } & PlaybackProgress)
  | { type: "error"; catalogId: string; positionMs: number; code: PlaybackErrorCode };

/** Only `unplayable` is specific to one song. */
export type PlaybackErrorCode = "unplayable" | "network" | "unauthorized";

export type PlaybackListener = (event: PlaybackEvent) => void;

/** The `source` of an image component: a bundled asset, or a URI that can carry credentials. */
export type ArtworkSource = number | { uri: string; cacheKey?: string };

/** A music catalog and its player. Every promise rejects with a `MusicError`. */
export interface MusicService {
  readonly linkMethod: LinkMethod;
  /** Reports the state of the link. It never prompts and never rejects. */
  permission(): Promise<MusicPermission>;
  /** Whether the linked account may play songs. */
  hasSubscription(): Promise<boolean>;
  /** Shows the permission prompt or, with the `libraryServer` method, signs in with `login`. */
  linkLibrary(login?: LibraryLogin): Promise<void>;
  /** Stops playback and forgets the credentials, the catalog and the downloads. */
  unlinkLibrary(): Promise<void>;
  /** The address and username of the linked library server, or null if there is none. */
  getLinkedServer(): Promise<LinkedServer | null>;

  /** Returns at most `maxSearchResultCount` songs, best match first, and none for a blank term. */
  search(term: string): Promise<LibrarySong[]>;
  /** Whether the library marks explicit songs, which the explicit filter depends on. */
  hasExplicitMarks(): Promise<boolean>;
  /** Returns a JPEG, PNG or WebP image that `FormData.append` accepts. */
  getArtwork(catalogId: string, size: ArtworkSize): Promise<Blob>;
  /** Returns the cover for the host's own screens, or null if the song has none. */
  getArtworkSource(catalogId: string, size: ArtworkSize): Promise<ArtworkSource | null>;

  /** Resolves as well if the song is a favorite already. */
  addFavorite(catalogId: string): Promise<void>;
  isFavorite(catalogId: string): Promise<boolean>;
  getPlaylists(): Promise<Playlist[]>;
  getPlaylistSongs(playlistId: string): Promise<LibrarySong[]>;
  getRandomSongs(songCount: number): Promise<LibrarySong[]>;
  createPlaylist(name: string, catalogIds: string[]): Promise<void>;

  /**
   * Silences the current song and loads another. It resolves once the player has the song and
   * never rejects: a `playing` or an `error` event follows, or neither if loading stalls.
   * No event of the previous song is emitted after the call.
   */
  play(catalogId: string, options?: PlayOptions): Promise<void>;
  /** Also holds back a song that is still loading. */
  pause(): Promise<void>;
  /** Continues a paused song. After `ended`, `error` or `stopPlayback`, call `play` instead. */
  resumePlayback(): Promise<void>;
  /** Unloads the song, with no event. The lock screen's controls stay for the next song. */
  stopPlayback(): Promise<void>;
  /** Removes the lock screen's controls once no song will follow. Safe to call at any rate. */
  closeMediaSession(): void;
  /** Returns the function that unsubscribes. */
  subscribeToPlayback(listener: PlaybackListener): () => void;
  /**
   * Downloads the first `maxPreloadedSongCount` songs in the background, in order, and evicts all
   * others. Pass the current song first. Calling it again retries the downloads that failed.
   */
  preloadSongs(catalogIds: string[]): void;
  clearSongCache(): Promise<void>;
}

export const maxSearchResultCount = 25;

/** The current song and the next three. */
export const maxPreloadedSongCount = 4;
