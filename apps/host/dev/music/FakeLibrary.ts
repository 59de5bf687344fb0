import { MusicError } from "../../src/services/music/MusicError";
import type {
  ArtworkSource,
  LibrarySong,
  MusicPermission,
  Playlist,
} from "../../src/services/music/MusicService";
import { SongIndex } from "../../src/services/music/search/SongIndex";
import type { SecureStorage } from "../../src/services/SecureStorage";
import { type FakePlaylist, fakePlaylists, type FakeSong, fakeSongs } from "./fakeCatalog";
import { type FakeCovers, singlePixelCovers } from "./FakeCovers";

export interface FakeLibraryOptions {
  /** The initial state, `granted` by default. */
  permission?: MusicPermission;
  covers?: FakeCovers;
  /** Keeps the link across restarts, as the system keeps a permission. */
  linkStorage?: SecureStorage;
}

const linkStorageKey = "fakeMusicLink";

/** The link and the catalog of `FakeMusicService`, followed by their test controls. */
export class FakeLibrary {
  readonly linkMethod = "permissionPrompt";
  protected permissionState: MusicPermission;
  protected isNetworkAvailable = true;
  protected readonly index = new SongIndex<FakeSong>();
  private readonly covers: FakeCovers;
  private readonly linkStorage?: SecureStorage;
  private readonly favorites = new Set<string>();
  private readonly playlists: FakePlaylist[] = [...fakePlaylists];
  private readonly failingOperations = new Set<"search" | "addFavorite">();
  private promptResult: "granted" | "denied" = "granted";
  private isSubscribed = true;
  private areExplicitSongsMarked = true;
  private randomSongOffset = 0;

  constructor(options: FakeLibraryOptions = {}) {
    this.permissionState = options.permission ?? "granted";
    this.covers = options.covers ?? singlePixelCovers;
    this.linkStorage = options.linkStorage;
    this.index.addSongs(fakeSongs);
  }

  async permission(): Promise<MusicPermission> {
    if (
      this.permissionState === "undetermined" &&
      (await this.linkStorage?.getItem(linkStorageKey))
    ) {
      this.permissionState = "granted";
    }
    const isUnreachable = this.permissionState === "granted" && !this.isNetworkAvailable;
    return isUnreachable ? "unreachable" : this.permissionState;
  }

  async hasSubscription(): Promise<boolean> {
    await this.checkAccess();
    return this.isSubscribed;
  }

  async linkLibrary(): Promise<void> {
    this.permissionState = this.promptResult;
    await this.checkAccess();
    await this.linkStorage?.setItem(linkStorageKey, "granted");
  }

  async unlinkLibrary(): Promise<void> {
    await this.linkStorage?.removeItem(linkStorageKey);
    this.permissionState = "undetermined";
  }

  getLinkedServer(): Promise<null> {
    return Promise.resolve(null);
  }

  async search(term: string): Promise<LibrarySong[]> {
    await this.checkAccess();
    if (this.failingOperations.delete("search")) {
      throw new MusicError("network", "search: failNextSearch was called");
    }
    return this.index.searchSongs(term).map((song) => this.toLibrarySong(song));
  }

  hasExplicitMarks(): Promise<boolean> {
    return Promise.resolve(this.areExplicitSongsMarked);
  }

  async getArtwork(catalogId: string): Promise<Blob> {
    await this.checkAccess();
    const { artworkId } = this.getSong(catalogId);
    if (!artworkId) throw new MusicError("not_found", `get artwork: catalogId=${catalogId}`);
    return this.covers.readCover(artworkId);
  }

  getArtworkSource(catalogId: string): Promise<ArtworkSource | null> {
    const artworkId = this.index.getSong(catalogId)?.artworkId;
    return Promise.resolve(artworkId ? { uri: this.covers.getCoverUrl(artworkId) } : null);
  }

  async addFavorite(catalogId: string): Promise<void> {
    await this.checkAccess();
    if (this.failingOperations.delete("addFavorite")) {
      throw new MusicError("rejected", "add favorite: failNextFavorite was called");
    }
    this.favorites.add(this.getSong(catalogId).catalogId);
  }

  async isFavorite(catalogId: string): Promise<boolean> {
    await this.checkAccess();
    return this.favorites.has(catalogId);
  }

  async getPlaylists(): Promise<Playlist[]> {
    await this.checkAccess();
    return this.playlists.map(({ playlistId, name, catalogIds }) => ({
      playlistId,
      name,
      songCount: catalogIds.length,
    }));
  }

  async getPlaylistSongs(playlistId: string): Promise<LibrarySong[]> {
    await this.checkAccess();
    const playlist = this.playlists.find((candidate) => candidate.playlistId === playlistId);
    if (!playlist) throw new MusicError("not_found", `get playlist: playlistId=${playlistId}`);
    return playlist.catalogIds.map((catalogId) => this.toLibrarySong(this.getSong(catalogId)));
  }

  /** Steps through the catalog by a prime stride, which looks shuffled and is reproducible. */
  async getRandomSongs(songCount: number): Promise<LibrarySong[]> {
    await this.checkAccess();
    return Array.from({ length: Math.min(songCount, fakeSongs.length) }).flatMap(() => {
      this.randomSongOffset = (this.randomSongOffset + 37) % fakeSongs.length;
      const song = fakeSongs[this.randomSongOffset];
      return song ? this.toLibrarySong(song) : [];
    });
  }

  async createPlaylist(name: string, catalogIds: string[]): Promise<void> {
    await this.checkAccess();
    this.playlists.push({ playlistId: `playlist-${this.playlists.length}`, name, catalogIds });
  }

  setPermission(permission: MusicPermission): void {
    this.permissionState = permission;
  }

  /** Sets the host's answer to the prompts that `linkLibrary` shows. */
  setPromptResult(result: "granted" | "denied"): void {
    this.promptResult = result;
  }

  setSubscription(isSubscribed: boolean): void {
    this.isSubscribed = isSubscribed;
  }

  setExplicitMarks(areExplicitSongsMarked: boolean): void {
    this.areExplicitSongsMarked = areExplicitSongsMarked;
  }

  /** Without the network, only preloaded songs play and every library call fails. */
  setNetworkAvailable(isNetworkAvailable: boolean): void {
    this.isNetworkAvailable = isNetworkAvailable;
  }

  failNextSearch(): void {
    this.failingOperations.add("search");
  }

  failNextFavorite(): void {
    this.failingOperations.add("addFavorite");
  }

  /** Returns the catalog ids of the favorites, in the order added. */
  getFavorites(): string[] {
    return [...this.favorites];
  }

  private async checkAccess(): Promise<void> {
    const permission = await this.permission();
    if (permission === "granted") return;
    const code = permission === "unreachable" ? "network" : "unauthorized";
    throw new MusicError(code, `access library: permission=${permission}`);
  }

  private getSong(catalogId: string): FakeSong {
    const song = this.index.getSong(catalogId);
    if (!song) throw new MusicError("not_found", `get song: catalogId=${catalogId}`);
    return song;
  }

  private toLibrarySong(song: FakeSong): LibrarySong {
    const { catalogId, title, artist, durationMs, artworkId } = song;
    return {
      catalogId,
      title,
      artist,
      durationMs,
      artworkId,
      artworkUrl: artworkId ? this.covers.getCoverUrl(artworkId) : "",
      isExplicit: this.areExplicitSongsMarked ? song.isExplicit : undefined,
    };
  }
}
