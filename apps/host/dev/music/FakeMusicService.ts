import {
  maxPreloadedSongCount,
  type MusicService,
  type PlaybackErrorCode,
  type PlaybackListener,
  type PlayOptions,
} from "../../src/services/music/MusicService";
import { FakeLibrary } from "./FakeLibrary";
import { FakePlayer } from "./FakePlayer";

/**
 * A `MusicService` with invented songs and silent playback. It imports nothing from React Native.
 * The methods that the interface does not declare are controls for tests.
 */
export class FakeMusicService extends FakeLibrary implements MusicService {
  private readonly player = new FakePlayer((catalogId) => this.getPlaybackErrorCode(catalogId));
  private readonly unplayableIds = new Set<string>();
  private readonly neverStartingIds = new Set<string>();
  private preloadedIds: string[] = [];

  override async unlinkLibrary(): Promise<void> {
    await this.stopPlayback();
    await this.clearSongCache();
    await super.unlinkLibrary();
  }

  play(catalogId: string, options: PlayOptions = {}): Promise<void> {
    return this.player.playSong({
      catalogId,
      durationMs: this.index.getSong(catalogId)?.durationMs ?? 0,
      positionMs: options.startPositionMs ?? 0,
      isStalled: this.neverStartingIds.has(catalogId),
    });
  }

  pause(): Promise<void> {
    return this.player.pauseSong();
  }

  resumePlayback(): Promise<void> {
    return this.player.resumeSong();
  }

  stopPlayback(): Promise<void> {
    this.player.unloadSong();
    return Promise.resolve();
  }

  closeMediaSession(): void {
    // The fake has no lock screen.
  }

  subscribeToPlayback(listener: PlaybackListener): () => void {
    return this.player.events.addListener(listener);
  }

  preloadSongs(catalogIds: string[]): void {
    this.preloadedIds = catalogIds
      .slice(0, maxPreloadedSongCount)
      .filter((catalogId) => this.isNetworkAvailable || this.preloadedIds.includes(catalogId));
  }

  clearSongCache(): Promise<void> {
    this.preloadedIds = [];
    return Promise.resolve();
  }

  /** Ends the loaded song as if it had played through. */
  finishSong(): void {
    this.player.seekTo(Infinity);
  }

  seekTo(positionMs: number): void {
    this.player.seekTo(positionMs);
  }

  /** Pauses as a call or a disconnected speaker does. */
  interruptPlayback(): Promise<void> {
    return this.player.pauseSong();
  }

  markUnplayable(catalogId: string): void {
    this.unplayableIds.add(catalogId);
  }

  /** Makes later `play` calls for the song emit no event. Pass false to let it start again. */
  markNeverStarting(catalogId: string, isNeverStarting = true): void {
    if (isNeverStarting) this.neverStartingIds.add(catalogId);
    else this.neverStartingIds.delete(catalogId);
  }

  /** Returns null during silence. */
  getAudibleCatalogId(): string | null {
    return this.player.getAudibleCatalogId();
  }

  getPositionMs(): number {
    return this.player.getPositionMs();
  }

  /** Returns one catalog id for each `play` call that became audible. */
  getPlayHistory(): string[] {
    return [...this.player.playHistory];
  }

  getPreloadedCatalogIds(): string[] {
    return [...this.preloadedIds];
  }

  private getPlaybackErrorCode(catalogId: string): PlaybackErrorCode | null {
    if (!this.preloadedIds.includes(catalogId)) {
      if (!this.isNetworkAvailable || this.permissionState === "unreachable") return "network";
      if (this.permissionState !== "granted") return "unauthorized";
    }
    const isPlayable = this.index.getSong(catalogId) && !this.unplayableIds.has(catalogId);
    return isPlayable ? null : "unplayable";
  }
}
