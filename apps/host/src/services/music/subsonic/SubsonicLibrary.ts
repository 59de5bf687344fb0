import type { ArtworkSize } from "@aux-populi/api";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

import { getMusicErrorCode, MusicError } from "../MusicError";
import type { ArtworkSource, LibrarySong } from "../MusicService";
import type { SongDownload } from "../player/SongCache";
import type { SongSource } from "../player/SongPlayer";
import type { SubsonicCredentials } from "./signIn";
import { SubsonicCatalog } from "./SubsonicCatalog";
import { SubsonicClient } from "./SubsonicClient";
import type { SubsonicSong } from "./SubsonicSong";

// A large cover stays under the server's 1 MiB limit even as a PNG of a photograph.
const artworkSizesPx: Record<ArtworkSize, number> = { small: 192, large: 560 };
// The formats that every supported iOS and Android version decodes.
const nativeFileExtensions = ["mp3", "m4a", "flac"];
const maxDownloadBytes = 150 * 1024 * 1024;
const artworkIdLength = 12;

/** One linked library server: its client and catalog, and its songs in the app's terms. */
export class SubsonicLibrary {
  readonly client: SubsonicClient;
  readonly catalog: SubsonicCatalog;

  constructor(credentials: SubsonicCredentials) {
    this.client = new SubsonicClient(credentials);
    this.catalog = new SubsonicCatalog(this.client);
  }

  /** Also indexes the songs, so that playing one needs no further lookup. */
  toLibrarySongs(songs: SubsonicSong[]): LibrarySong[] {
    this.catalog.addSongs(songs);
    return songs.map((song) => ({
      catalogId: song.catalogId,
      title: song.title,
      artist: song.artist,
      durationMs: song.durationMs,
      isExplicit: song.isExplicit,
      artworkId: this.getArtworkId(song),
      artworkUrl: this.getArtworkUrl(song, "large") ?? "",
    }));
  }

  async getArtwork(catalogId: string, size: ArtworkSize): Promise<Blob> {
    const { coverArtId } = await this.catalog.getSong(catalogId);
    if (!coverArtId) throw new MusicError("not_found", `get artwork: catalogId=${catalogId}`);
    return this.client.getCoverArt(coverArtId, artworkSizesPx[size]);
  }

  async getArtworkSource(catalogId: string, size: ArtworkSize): Promise<ArtworkSource | null> {
    const song = await this.catalog.getSong(catalogId);
    const uri = this.getArtworkUrl(song, size);
    // Without `cacheKey`, the image cache would key its files on the credential-bearing URL.
    return uri ? { uri, cacheKey: `${this.getArtworkId(song)}-${size}` } : null;
  }

  async addFavorite(catalogId: string): Promise<void> {
    try {
      await this.client.starSong(catalogId);
    } catch (error) {
      // Some servers refuse to star a song twice.
      const isRejected = getMusicErrorCode(error) === "rejected";
      if (!isRejected || !(await this.client.isStarred(catalogId))) throw error;
    }
  }

  async getStreamSource(catalogId: string, isTranscodeForced: boolean): Promise<SongSource> {
    const song = await this.catalog.getSong(catalogId);
    const format = isTranscodeForced ? "mp3" : getStreamFormat(song);
    const { title, artist, album } = song;
    return {
      uri: this.client.getStreamUrl(catalogId, format),
      metadata: { title, artist, albumTitle: album, artworkUrl: this.getArtworkUrl(song, "large") },
    };
  }

  async getDownload(catalogId: string): Promise<SongDownload | null> {
    const song = await this.catalog.getSong(catalogId);
    if (song.sizeBytes > maxDownloadBytes) return null;
    const format = getStreamFormat(song);
    return {
      url: this.client.getStreamUrl(catalogId, format),
      fileExtension: format === "raw" ? song.fileExtension : format,
    };
  }

  private getArtworkUrl({ coverArtId }: SubsonicSong, size: ArtworkSize): string | undefined {
    return coverArtId ? this.client.getCoverArtUrl(coverArtId, artworkSizesPx[size]) : undefined;
  }

  /** A hash, because a server's own ids can be file paths and need not fit the contract's `Id`. */
  private getArtworkId({ albumId, coverArtId }: SubsonicSong): string | undefined {
    if (!coverArtId) return undefined;
    const key = `${this.client.credentials.baseUrl} ${albumId ?? coverArtId}`;
    return bytesToHex(sha256(utf8ToBytes(key))).slice(0, artworkIdLength);
  }
}

function getStreamFormat(song: SubsonicSong): "raw" | "mp3" {
  return nativeFileExtensions.includes(song.fileExtension) ? "raw" : "mp3";
}
