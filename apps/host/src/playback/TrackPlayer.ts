import type { SkipReason, Track } from "@aux-populi/api";

import type { MusicService, PlaybackEvent } from "~/services/music/MusicService";

import type { PlayerFailure } from "./playbackStore";

/** How long a track that should be audible may produce no audio. */
export const startTimeoutMs = 10_000;
const minRetryDelayMs = 1_000;
const maxRetryDelayMs = 10_000;
/** Long enough for a slow first transcode, which a reload would restart. */
export const timeoutRetryDelayMs = 30_000;

export interface TrackPlayerListener {
  onTrackFinished: (reason: Exclude<SkipReason, "skipped">) => void;
  /** Also reports the lock screen, a call and a disconnected speaker. */
  onPausedChange: (isPaused: boolean) => void;
  /** Called after a player event or a timer changed the player's public fields. */
  onChange: () => void;
}

/** Plays one track at a time on a `MusicService`, with a start timeout and retries. */
export class TrackPlayer {
  track: Track | null = null;
  state: "stopped" | "loading" | "playing" | "paused" | "failed" = "stopped";
  /** Stays set during automatic retries, until audio is audible. */
  failure: PlayerFailure | null = null;
  positionMs = 0;
  /** The player's own duration, or 0 while it is unknown. */
  durationMs = 0;

  /** Whether `resumePlayback` can continue `track`. */
  private isLoaded = false;
  /** Whether the pause in effect came from the player, and not from `applyTarget`. */
  private isPausedByPlayer = false;
  private retryCount = 0;
  /** The start timeout or the retry delay. At most one of them is pending. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly music: MusicService,
    private readonly listener: TrackPlayerListener,
  ) {
    this.unsubscribe = music.subscribeToPlayback((event) => this.handleEvent(event));
  }

  /** Makes the player hold `track`. The track that it already holds is never restarted. */
  applyTarget(track: Track | null, isPaused: boolean, startPositionMs: number): void {
    if (track?.id !== this.track?.id) {
      this.selectTrack(track, startPositionMs);
      if (!track || isPaused) void this.music.stopPlayback();
    }
    const isActive = this.state !== "stopped" && this.state !== "paused";
    if (isPaused && isActive) this.pauseTrack();
    else if (!isPaused && !isActive) this.startTrack();
  }

  /** Loads a failed track again now, at the position where it stopped. */
  retryTrack(): void {
    if (!this.failure) return;
    this.failure = null;
    this.retryCount = 0;
    this.reloadTrack();
  }

  /** Stops the track and gives up the lock screen. `applyTarget` can start another later. */
  releasePlayback(): void {
    this.applyTarget(null, true, 0);
    this.music.closeMediaSession();
  }

  close(): void {
    this.unsubscribe();
    this.releasePlayback();
  }

  private selectTrack(track: Track | null, startPositionMs: number): void {
    this.enterState("stopped");
    this.track = track;
    this.isLoaded = false;
    this.positionMs = startPositionMs;
    this.durationMs = 0;
  }

  private startTrack(): void {
    if (!this.track) return;
    this.state = "loading";
    this.startTimer(startTimeoutMs, () => this.handleTimeout("startTimeout"));
    if (this.isLoaded) {
      void this.music.resumePlayback();
      return;
    }
    this.isLoaded = true;
    const { catalogId, title, artist } = this.track;
    void this.music.play(catalogId, {
      startPositionMs: this.positionMs,
      metadata: { title, artist },
    });
  }

  private reloadTrack(): void {
    this.isLoaded = false;
    this.startTrack();
  }

  private pauseTrack(): void {
    if (this.failure) this.isLoaded = false;
    this.enterState("paused");
    void this.music.pause();
  }

  private handleEvent(event: PlaybackEvent): void {
    if (event.catalogId !== this.track?.catalogId || this.state === "stopped") return;
    if (event.type === "error") {
      this.isLoaded = false;
      // A song that fails to load reports 0, whatever position it was to start at.
      this.positionMs = event.positionMs || this.positionMs;
      if (event.code === "unplayable") this.listener.onTrackFinished("unplayable");
      else if (this.state !== "paused") this.failTrack(event.code);
    } else if (event.type === "ended") {
      // iOS can report the stop at the end of a stream of unknown duration as a pause.
      if (this.isPausedByPlayer) this.listener.onPausedChange(false);
      this.listener.onTrackFinished("ended");
    } else {
      this.positionMs = Math.round(event.positionMs);
      this.durationMs = Math.round(event.durationMs);
      this.applyProgressEvent(event.type);
    }
    this.listener.onChange();
  }

  // No command is issued in response, so an event that crosses a command cannot undo it.
  private applyProgressEvent(type: "playing" | "paused" | "position"): void {
    if (type === "position" && this.state === "paused") return;
    if (type === "paused") {
      const isPausedByPlayer = this.isPausedByPlayer || this.state !== "paused";
      this.enterState("paused");
      this.isPausedByPlayer = isPausedByPlayer;
    } else {
      this.enterState("playing");
      this.isLoaded = true;
      // A stream can run dry with no error event.
      this.startTimer(startTimeoutMs, () => this.handleTimeout("network"));
    }
    this.listener.onPausedChange(type === "paused");
  }

  private handleTimeout(failure: PlayerFailure): void {
    this.failTrack(failure);
    this.listener.onChange();
  }

  private failTrack(failure: PlayerFailure): void {
    clearTimeout(this.timer);
    this.state = "failed";
    this.failure = failure;
    if (failure === "unauthorized") return;
    const backoffMs = Math.min(minRetryDelayMs * 2 ** this.retryCount, maxRetryDelayMs);
    this.retryCount += 1;
    this.startTimer(failure === "network" ? backoffMs : timeoutRetryDelayMs, () =>
      this.reloadTrack(),
    );
  }

  private enterState(state: "stopped" | "playing" | "paused"): void {
    clearTimeout(this.timer);
    this.state = state;
    this.isPausedByPlayer = false;
    this.failure = null;
    this.retryCount = 0;
  }

  private startTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
