import type { ArtworkSize } from "@aux-populi/api";

import type { SecureStorage } from "../../SecureStorage";
import { getMusicErrorCode, MusicError } from "../MusicError";
import type {
  ArtworkSource,
  LibraryLogin,
  LibrarySong,
  LinkedServer,
  MusicPermission,
  MusicService,
  PlaybackListener,
  Playlist,
  PlayOptions,
} from "../MusicService";
import type { AudioOutput } from "../player/AudioOutput";
import type { BackgroundPlayback } from "../player/BackgroundPlayback";
import { SongCache, type SongFileStore } from "../player/SongCache";
import { SongPlayer, type SongSource, type SourceKind } from "../player/SongPlayer";
import { signIn, type SubsonicCredentials } from "./signIn";
import { SubsonicLibrary } from "./SubsonicLibrary";

const credentialsKey = "subsonicCredentials";

export interface SubsonicDependencies {
  secureStorage: SecureStorage;
  songFiles: SongFileStore;
  createAudioOutput: () => Promise<AudioOutput>;
  backgroundPlayback?: BackgroundPlayback;
  createSalt: () => string;
}

/** Plays music from the host's own library server through the Subsonic protocol. */
export class SubsonicMusicService implements MusicService {
  readonly linkMethod = "libraryServer";
  private readonly cache: SongCache;
  private readonly player: SongPlayer;
  /** Undefined until secure storage has been read, and null while unlinked. */
  private library: SubsonicLibrary | null | undefined;

  constructor(private readonly dependencies: SubsonicDependencies) {
    this.cache = new SongCache(dependencies.songFiles, async (catalogId) =>
      (await this.getLibrary()).getDownload(catalogId),
    );
    this.player = new SongPlayer(
      dependencies.createAudioOutput,
      {
        getSource: (catalogId, kind) => this.getSource(catalogId, kind),
        checkSong: (catalogId) => this.checkSong(catalogId),
      },
      dependencies.backgroundPlayback,
    );
  }

  async permission(): Promise<MusicPermission> {
    try {
      const library = await this.findLibrary();
      if (!library) return "undetermined";
      await library.client.sendPing();
      void library.catalog.updateIndex();
      return "granted";
    } catch (error) {
      return getMusicErrorCode(error) === "unauthorized" ? "denied" : "unreachable";
    }
  }

  async hasSubscription(): Promise<boolean> {
    return (await this.getLibrary()).client.canStream();
  }

  async linkLibrary(login?: LibraryLogin): Promise<void> {
    if (!login) throw new MusicError("invalid_address", "link library: login is missing");
    const credentials = await signIn(login, this.dependencies.createSalt());
    await this.dependencies.secureStorage.setItem(credentialsKey, JSON.stringify(credentials));
    this.library?.catalog.stopIndexing();
    this.library = new SubsonicLibrary(credentials);
    void this.library.catalog.updateIndex();
  }

  async unlinkLibrary(): Promise<void> {
    await this.dependencies.secureStorage.removeItem(credentialsKey);
    this.library?.catalog.stopIndexing();
    this.library = null;
    this.player.stopSong();
    this.cache.clearSongs();
  }

  async getLinkedServer(): Promise<LinkedServer | null> {
    const credentials = (await this.findLibrary())?.client.credentials;
    if (!credentials) return null;
    return { address: credentials.baseUrl, username: credentials.authentication.u };
  }

  async search(term: string): Promise<LibrarySong[]> {
    const library = await this.getLibrary();
    return library.toLibrarySongs(await library.catalog.searchSongs(term));
  }

  async hasExplicitMarks(): Promise<boolean> {
    return (await this.getLibrary()).catalog.hasExplicitMarks();
  }

  async getArtwork(catalogId: string, size: ArtworkSize): Promise<Blob> {
    return (await this.getLibrary()).getArtwork(catalogId, size);
  }

  async getArtworkSource(catalogId: string, size: ArtworkSize): Promise<ArtworkSource | null> {
    return (await this.getLibrary()).getArtworkSource(catalogId, size);
  }

  async addFavorite(catalogId: string): Promise<void> {
    await (await this.getLibrary()).addFavorite(catalogId);
  }

  async isFavorite(catalogId: string): Promise<boolean> {
    return (await this.getLibrary()).client.isStarred(catalogId);
  }

  async getPlaylists(): Promise<Playlist[]> {
    return (await this.getLibrary()).client.getPlaylists();
  }

  async getPlaylistSongs(playlistId: string): Promise<LibrarySong[]> {
    const library = await this.getLibrary();
    return library.toLibrarySongs(await library.client.getPlaylistSongs(playlistId));
  }

  async getRandomSongs(songCount: number): Promise<LibrarySong[]> {
    const library = await this.getLibrary();
    return library.toLibrarySongs(await library.client.getRandomSongs(songCount));
  }

  async createPlaylist(name: string, catalogIds: string[]): Promise<void> {
    await (await this.getLibrary()).client.createPlaylist(name, catalogIds);
  }

  play(catalogId: string, options: PlayOptions = {}): Promise<void> {
    return this.player.playSong(catalogId, options);
  }

  pause(): Promise<void> {
    return Promise.resolve(this.player.pauseSong());
  }

  resumePlayback(): Promise<void> {
    return Promise.resolve(this.player.resumeSong());
  }

  stopPlayback(): Promise<void> {
    return Promise.resolve(this.player.stopSong());
  }

  closeMediaSession(): void {
    this.player.closeMediaSession();
  }

  subscribeToPlayback(listener: PlaybackListener): () => void {
    return this.player.events.addListener(listener);
  }

  preloadSongs(catalogIds: string[]): void {
    this.cache.retainSongs(catalogIds);
  }

  clearSongCache(): Promise<void> {
    return Promise.resolve(this.cache.clearSongs());
  }

  private async getSource(catalogId: string, kind: SourceKind): Promise<SongSource> {
    const library = await this.getLibrary();
    const source = await library.getStreamSource(catalogId, kind === "transcoded");
    const fileUri = kind === "preferred" ? this.cache.getFileUri(catalogId) : undefined;
    return { ...source, uri: fileUri ?? source.uri };
  }

  private async checkSong(catalogId: string): Promise<void> {
    // The file can be an error response or a captive portal's page, both sent with status 200.
    this.cache.evictSong(catalogId);
    await (await this.getLibrary()).client.getSong(catalogId);
  }

  private async getLibrary(): Promise<SubsonicLibrary> {
    const library = await this.findLibrary();
    if (!library) throw new MusicError("unauthorized", "access library: no server is linked");
    return library;
  }

  private async findLibrary(): Promise<SubsonicLibrary | null> {
    if (this.library !== undefined) return this.library;
    const storedValue = await this.dependencies.secureStorage.getItem(credentialsKey);
    // A concurrent call can have read the storage, or linked another server, meanwhile.
    if (this.library === undefined) {
      this.library = storedValue
        ? new SubsonicLibrary(JSON.parse(storedValue) as SubsonicCredentials)
        : null;
    }
    return this.library;
  }
}
