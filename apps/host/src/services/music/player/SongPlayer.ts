import type { AudioMetadata } from "expo-audio";

import { getMusicErrorCode } from "../MusicError";
import type { PlaybackErrorCode, PlayOptions } from "../MusicService";
import type { AudioOutput, AudioOutputStatus } from "./AudioOutput";
import type { BackgroundPlayback } from "./BackgroundPlayback";
import { MediaSession } from "./MediaSession";
import { PlaybackEmitter } from "./PlaybackEmitter";

const staleStatusToleranceSeconds = 2;
const endToleranceSeconds = 0.3;
const minRecoveredPlayMs = 2000;

export interface SongSource {
  uri: string;
  metadata: AudioMetadata;
}

/**
 * - `preferred`: the downloaded file if there is one, otherwise the stream.
 * - `stream`: the stream, after a failure during the song.
 * - `transcoded`: the stream in a format that every phone decodes, after a failure to start.
 */
export type SourceKind = "preferred" | "stream" | "transcoded";

export interface SongSources {
  getSource(catalogId: string, kind: SourceKind): Promise<SongSource>;
  /** Called after a failure. It rejects with the cause if the library cannot serve the song. */
  checkSong(catalogId: string): Promise<void>;
}

interface CurrentSong {
  catalogId: string;
  options: PlayOptions;
  sourceKind: SourceKind;
  /** The URI that the output last received. */
  uri?: string;
  /** Statuses are ignored while `resolving` the source and while `seeking`. */
  phase: "resolving" | "loading" | "seeking" | "starting" | "started";
  positionMs: number;
  durationMs: number;
  shouldPlay: boolean;
  isAudible: boolean;
  failurePositionMs?: number;
}

/** Plays one song at a time, and turns the output's statuses into `PlaybackEvent`s. */
export class SongPlayer {
  readonly events = new PlaybackEmitter();
  private outputCreation: Promise<void> | null = null;
  private output: AudioOutput | null = null;
  private mediaSession: MediaSession | null = null;
  private song: CurrentSong | null = null;

  /** `createOutput` is called on the first song, so that launching silences no other app. */
  constructor(
    private readonly createOutput: () => Promise<AudioOutput>,
    private readonly sources: SongSources,
    private readonly backgroundPlayback?: BackgroundPlayback,
  ) {
    backgroundPlayback?.addDisconnectionListener(() => this.handleDisconnection());
  }

  playSong(catalogId: string, options: PlayOptions): Promise<void> {
    this.output?.pause();
    this.song = {
      catalogId,
      options,
      sourceKind: "preferred",
      phase: "resolving",
      positionMs: options.startPositionMs ?? 0,
      durationMs: 0,
      shouldPlay: true,
      isAudible: false,
    };
    return this.loadSong(this.song);
  }

  pauseSong(): void {
    if (this.song) this.song.shouldPlay = false;
    this.output?.pause();
  }

  resumeSong(): void {
    const { song } = this;
    if (!song) return;
    song.shouldPlay = true;
    if (song.phase === "starting" || song.phase === "started") this.startOutput(song);
  }

  stopSong(): void {
    this.song = null;
    this.output?.pause();
    this.mediaSession?.showIdleState();
  }

  closeMediaSession(): void {
    this.mediaSession?.close();
  }

  private async loadSong(song: CurrentSong): Promise<void> {
    try {
      this.outputCreation ??= this.openOutput();
      const [source] = await Promise.all([
        this.sources.getSource(song.catalogId, song.sourceKind),
        this.outputCreation,
      ]);
      if (song !== this.song) return;
      song.uri = source.uri;
      this.output?.replace({ uri: source.uri });
      this.mediaSession?.showSong({ ...source.metadata, ...song.options.metadata });
      song.phase = song.positionMs > 0 ? "loading" : "starting";
      if (song.phase === "starting") this.startOutput(song);
    } catch (error) {
      this.failSong(song, toPlaybackErrorCode(error));
    }
  }

  private async openOutput(): Promise<void> {
    try {
      this.output = await this.createOutput();
      this.mediaSession = new MediaSession(this.output, this.backgroundPlayback);
      this.output.addListener("playbackStatusUpdate", (status) => this.handleStatus(status));
    } finally {
      // The next song tries again after a failure.
      if (!this.output) this.outputCreation = null;
    }
  }

  // The output reports no pause of a song that is loading or buffering, so it is emitted here.
  private handleDisconnection(): void {
    const { song } = this;
    if (!song?.shouldPlay) return;
    this.pauseSong();
    song.isAudible = false;
    this.events.emitProgress("paused", song);
  }

  private startOutput(song: CurrentSong): void {
    if (!song.shouldPlay) return;
    try {
      this.output?.play();
    } catch {
      // iOS refuses to activate the audio session during a call.
      this.events.emitProgress("paused", song);
    }
  }

  private handleStatus(status: AudioOutputStatus): void {
    const { song, output } = this;
    // The output keeps a stopped song loaded, and a headset button can start it again.
    if (!song && status.playing) output?.pause();
    if (!song || !output || song.phase === "resolving") return;
    // A status does not name its source, and those of the previous song can still be queued.
    const isStale = Math.abs(status.currentTime - output.currentTime) > staleStatusToleranceSeconds;
    if (isStale && song.phase !== "started") return;

    if (status.error) void this.recoverSong(song);
    else if (song.phase === "loading" && output.isLoaded) void this.seekOutput(song, output);
    else if (song.phase === "started" || (song.phase === "starting" && output.isLoaded)) {
      this.reportStatus(song, status);
    }
  }

  private async seekOutput(song: CurrentSong, output: AudioOutput): Promise<void> {
    song.phase = "seeking";
    // A stream that cannot seek plays from its start, which is better than silence.
    await output.seekTo(song.positionMs / 1000, 0, 0).catch(() => undefined);
    if (song !== this.song || song.phase !== "seeking") return;
    song.phase = "starting";
    this.startOutput(song);
  }

  private reportStatus(song: CurrentSong, status: AudioOutputStatus): void {
    if (status.isBuffering && !status.didJustFinish) return;
    if (song.phase === "starting" && !status.playing && !status.didJustFinish) return;
    song.phase = "started";
    song.positionMs = toMilliseconds(status.currentTime);
    song.durationMs = toMilliseconds(status.duration);

    // iOS can report the stop at the end of a song before it reports `didJustFinish`.
    const isAtEnd =
      status.duration > 0 && status.duration - status.currentTime < endToleranceSeconds;
    if (status.didJustFinish || (isAtEnd && !status.playing && song.shouldPlay)) {
      this.song = null;
      this.events.emitProgress("ended", song);
    } else if (status.playing !== song.isAudible) {
      song.isAudible = status.playing;
      song.shouldPlay = status.playing;
      this.events.emitProgress(status.playing ? "playing" : "paused", song);
    } else if (status.playing) {
      this.events.emitProgress("position", song);
    }
  }

  /**
   * The output's errors do not tell a broken song from a broken network. A song is `unplayable`
   * only if it fails twice at one position while the library responds.
   */
  private async recoverSong(song: CurrentSong): Promise<void> {
    const nextSourceKind = song.phase === "started" ? "stream" : "transcoded";
    song.phase = "resolving";
    song.isAudible = false;
    this.output?.pause();
    try {
      if (await this.hasDownloadFinished(song)) return await this.loadSong(song);
      await this.sources.checkSong(song.catalogId);
    } catch (error) {
      return this.failSong(song, toPlaybackErrorCode(error));
    }
    const previousFailureMs = song.failurePositionMs;
    song.failurePositionMs = song.positionMs;
    song.sourceKind = nextSourceKind;
    if (previousFailureMs === undefined) return this.loadSong(song);
    const hasAdvanced = song.positionMs - previousFailureMs > minRecoveredPlayMs;
    this.failSong(song, hasAdvanced ? "network" : "unplayable");
  }

  /** Whether `song` began as a stream and is on the device now, where it needs no network. */
  private async hasDownloadFinished(song: CurrentSong): Promise<boolean> {
    if (song.sourceKind !== "preferred") return false;
    const { uri } = await this.sources.getSource(song.catalogId, "preferred");
    return uri !== song.uri;
  }

  private failSong(song: CurrentSong, code: PlaybackErrorCode): void {
    if (song !== this.song) return;
    this.song = null;
    this.events.emitError(code, song);
  }
}

/** An unknown cause counts as `network`, which keeps the song in the queue. */
function toPlaybackErrorCode(error: unknown): PlaybackErrorCode {
  const code = getMusicErrorCode(error);
  if (code === "not_found") return "unplayable";
  return code === "unauthorized" ? code : "network";
}

/** A stream of unknown length reports its duration as infinite or not a number. */
function toMilliseconds(seconds: number): number {
  return Number.isFinite(seconds) ? Math.max(0, Math.round(seconds * 1000)) : 0;
}
