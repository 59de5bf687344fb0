import type { PlaybackErrorCode } from "../../src/services/music/MusicService";
import { PlaybackEmitter } from "../../src/services/music/player/PlaybackEmitter";

const positionIntervalMs = 500;

interface LoadedSong {
  catalogId: string;
  durationMs: number;
  positionMs: number;
  /** A stalled song never becomes audible. */
  isStalled: boolean;
}

/** A silent player whose position advances on a timer. */
export class FakePlayer {
  /** Every song that became audible, in order. A resumed song is not listed again. */
  readonly playHistory: string[] = [];
  readonly events = new PlaybackEmitter();
  private song: LoadedSong | null = null;
  private hasStarted = false;
  private shouldPlay = false;
  private timer: ReturnType<typeof setInterval> | null = null;

  /** `getErrorCode` is read on every start and tick, and fails the song unless it is null. */
  constructor(private readonly getErrorCode: (catalogId: string) => PlaybackErrorCode | null) {}

  getAudibleCatalogId(): string | null {
    return this.timer === null ? null : (this.song?.catalogId ?? null);
  }

  getPositionMs(): number {
    return this.song?.positionMs ?? 0;
  }

  playSong(song: LoadedSong): Promise<void> {
    this.unloadSong();
    this.song = song;
    return this.resumeSong();
  }

  async resumeSong(): Promise<void> {
    const { song } = this;
    this.shouldPlay = true;
    // A real player never reports from inside the call that caused the change.
    await Promise.resolve();
    if (!song || song !== this.song || this.failOnError(song)) return;
    if (!this.shouldPlay || song.isStalled || this.timer !== null) return;
    if (!this.hasStarted) this.playHistory.push(song.catalogId);
    this.hasStarted = true;
    this.timer = setInterval(() => this.advancePosition(song), positionIntervalMs);
    this.events.emitProgress("playing", song);
  }

  async pauseSong(): Promise<void> {
    const { song } = this;
    const wasAudible = this.timer !== null;
    this.shouldPlay = false;
    this.stopTimer();
    await Promise.resolve();
    if (song && song === this.song && wasAudible) this.events.emitProgress("paused", song);
  }

  unloadSong(): void {
    this.stopTimer();
    this.song = null;
    this.hasStarted = false;
  }

  /** Moves the loaded song to `positionMs`, and ends it at or past its duration. */
  seekTo(positionMs: number): void {
    const { song } = this;
    if (!song) throw new Error(`seek: positionMs=${positionMs}: no song is loaded`);
    song.positionMs = Math.min(positionMs, song.durationMs);
    const hasEnded = song.positionMs === song.durationMs;
    if (hasEnded) this.unloadSong();
    this.events.emitProgress(hasEnded ? "ended" : "position", song);
  }

  private advancePosition(song: LoadedSong): void {
    if (!this.failOnError(song)) this.seekTo(song.positionMs + positionIntervalMs);
  }

  private failOnError(song: LoadedSong): boolean {
    const code = this.getErrorCode(song.catalogId);
    if (code === null) return false;
    this.unloadSong();
    this.events.emitError(code, song);
    return true;
  }

  private stopTimer(): void {
    if (this.timer !== null) clearInterval(this.timer);
    this.timer = null;
  }
}
