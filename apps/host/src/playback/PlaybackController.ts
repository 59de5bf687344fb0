import type { SkipReason, Track } from "@aux-populi/api";
import {
  getCurrentTrack,
  getPositionMs,
  getServerTimeMs,
  getUpcomingTracks,
  type RoomClient,
  type RoomState,
} from "@aux-populi/room-client";
import { shallow } from "zustand/vanilla/shallow";

import type { MusicService } from "~/services/music/MusicService";

import { getLocalCurrentTrack, getLocalUpcomingTracks, type Advance } from "./localOrder";
import { PlaybackReporter } from "./PlaybackReporter";
import {
  createPlaybackStore,
  createPositionStore,
  type PlaybackState,
  type PlaybackStatus,
  type PositionState,
} from "./playbackStore";
import { SongPreloader } from "./SongPreloader";
import { TrackPlayer } from "./TrackPlayer";

const maxUnplayableTrackCount = 3;

/** The part of the player's state that survives an app restart. */
export interface SavedPlayer {
  trackId: string | null;
  positionMs: number;
  isPaused: boolean;
}

export interface PlaybackControllerOptions {
  client: RoomClient;
  music: MusicService;
  deviceId: string;
  /** What an earlier run of the app left behind. */
  advances: Advance[];
  savedPlayer: SavedPlayer | null;
  /** Called after each reconciliation. */
  onChange: () => void;
}

/**
 * Keeps the player, the server and the stores in agreement. The server decides the order and the
 * phone decides what is audible: every input changes a field and then calls `reconcile`.
 */
export class PlaybackController {
  readonly store = createPlaybackStore();
  readonly positionStore = createPositionStore();
  /** The advances that the server has not acknowledged, oldest first. */
  advances: Advance[];

  private isPaused: boolean;
  private unplayableTrackCount = 0;
  private savedPlayer: SavedPlayer | null;
  private isClosed = false;
  private readonly player: TrackPlayer;
  private readonly reporter: PlaybackReporter;
  private readonly preloader: SongPreloader;

  constructor(private readonly options: PlaybackControllerOptions) {
    this.advances = options.advances;
    this.savedPlayer = options.savedPlayer;
    this.isPaused = this.shouldOpenPaused();
    this.preloader = new SongPreloader(options.music);
    this.player = new TrackPlayer(options.music, {
      onTrackFinished: (reason) => this.advanceTrack(reason),
      onPausedChange: (isPaused) => (this.isPaused = isPaused),
      onChange: () => this.reconcile(),
    });
    this.reporter = new PlaybackReporter(options.client, {
      onAdvanceAcknowledged: (advance) => {
        this.advances = this.advances.filter((otherAdvance) => otherAdvance !== advance);
      },
      onReady: () => this.reconcile(),
    });
  }

  /** Starts or resumes playback. After a failure it loads the track again at once. */
  play(): void {
    this.isPaused = false;
    this.unplayableTrackCount = 0;
    this.player.retryTrack();
    this.reconcile();
  }

  pause(): void {
    this.isPaused = true;
    this.reconcile();
  }

  /** Does nothing unless `trackId` is the current track, so a late or repeated tap is harmless. */
  skip(trackId: string): void {
    if (trackId !== this.player.track?.id) return;
    this.isPaused = false;
    this.advanceTrack("skipped");
    this.reconcile();
  }

  /** Takes playback over from another device, at the position that it last reported. */
  async claimPlayback(): Promise<void> {
    await this.options.client.sendCommand("claimPlayback");
    this.play();
  }

  isPlaybackDevice(): boolean {
    const { hostDeviceId = this.options.deviceId } = this.getRoomState().room;
    return hostDeviceId === this.options.deviceId;
  }

  /** Call it when a connection opens: the network is back, and the server may be out of date. */
  handleConnect(): void {
    this.reporter.resetReports();
    this.preloader.expireRequest();
    if (this.player.failure !== "unauthorized") this.player.retryTrack();
  }

  /** Idempotent. Call it on every change of the room, and about once a second. */
  reconcile(): void {
    if (this.isClosed) return;
    if (this.isPlaybackDevice()) this.controlPlayer();
    else this.mirrorOtherDevice();
    this.options.onChange();
  }

  close(): void {
    this.isClosed = true;
    this.player.close();
  }

  // A track that was under way reopens paused. The seed of a room that no device has claimed
  // starts, and so does the next request in an idle room.
  private shouldOpenPaused(): boolean {
    if (this.savedPlayer) return this.savedPlayer.isPaused || this.savedPlayer.trackId !== null;
    const { isPlaying, hostDeviceId, nowPlayingId } = this.getRoomState().room;
    return !isPlaying || (hostDeviceId !== undefined && nowPlayingId !== null);
  }

  private advanceTrack(reason: SkipReason): void {
    const endedTrack = this.player.track;
    if (!endedTrack) return;
    const [startedTrack = null] = getLocalUpcomingTracks(this.getRoomState(), this.advances);
    this.advances = [...this.advances, { endedTrackId: endedTrack.id, reason, startedTrack }];
    this.unplayableTrackCount = reason === "unplayable" ? this.unplayableTrackCount + 1 : 0;
    if (this.hasTooManyUnplayableTracks()) this.isPaused = true;
  }

  private controlPlayer(): void {
    const target = getLocalCurrentTrack(this.getRoomState(), this.advances);
    this.player.applyTarget(target, this.isPaused, this.getStartPositionMs(target));

    // Read after `applyTarget`, during which the player can emit an event that advances again.
    const state = this.getRoomState();
    const { failure, positionMs, durationMs } = this.player;
    const track = getLocalCurrentTrack(state, this.advances);
    const upcomingTracks = getLocalUpcomingTracks(state, this.advances);
    const status = this.getLocalStatus();
    this.preloader.preloadTracks(track ? [track, ...upcomingTracks] : upcomingTracks);
    this.publishState(
      {
        track,
        status,
        upcomingTracks,
        isPaused: this.isPaused,
        problem: this.hasTooManyUnplayableTracks() ? "unplayableTracks" : failure,
      },
      { positionMs, durationMs: durationMs || (track?.durationMs ?? 0) },
    );
    if (this.options.client.store.getState().status !== "online") return;
    this.reporter.sendDueReport(state, this.advances[0], {
      trackId: track?.id,
      isPlaying: !this.isPaused && !failure,
      isAudible: status === "playing",
      positionMs,
      durationMs,
    });
  }

  private mirrorOtherDevice(): void {
    if (this.advances.length > 0) this.advances = [];
    this.savedPlayer = null;
    this.unplayableTrackCount = 0;
    const state = this.getRoomState();
    this.isPaused = !state.room.isPlaying;
    this.player.releasePlayback();
    this.preloader.preloadTracks([]);

    const track = getCurrentTrack(state);
    const trackStatus = this.isPaused ? "paused" : "playing";
    this.publishState(
      {
        track,
        status: track ? trackStatus : "idle",
        upcomingTracks: getUpcomingTracks(state),
        isPaused: this.isPaused,
        problem: "otherDevice",
      },
      {
        positionMs: getPositionMs(state, getServerTimeMs(this.options.client.store.getState())),
        durationMs: track?.durationMs ?? 0,
      },
    );
  }

  private getStartPositionMs(track: Track | null): number {
    const { room } = this.getRoomState();
    if (!track) return 0;
    if (track.id === this.savedPlayer?.trackId) return this.savedPlayer.positionMs;
    return track.id === room.nowPlayingId ? room.positionMs : 0;
  }

  private getLocalStatus(): PlaybackStatus {
    const { track, failure, state } = this.player;
    if (!track) {
      const isAwaitingSnapshot =
        this.advances.length === 0 && this.getRoomState().room.nowPlayingId;
      return isAwaitingSnapshot ? "loading" : "idle";
    }
    if (this.isPaused) return "paused";
    if (failure) return "stalled";
    return state === "playing" ? "playing" : "loading";
  }

  private hasTooManyUnplayableTracks(): boolean {
    return this.unplayableTrackCount >= maxUnplayableTrackCount;
  }

  // Unchanged values keep their identity, so that a position event re-renders no list.
  private publishState(
    playback: Omit<PlaybackState, "fallbackProblem">,
    position: PositionState,
  ): void {
    const previous = this.store.getState();
    const next = { ...previous, ...playback };
    if (shallow(previous.upcomingTracks, next.upcomingTracks)) {
      next.upcomingTracks = previous.upcomingTracks;
    }
    if (!shallow(this.positionStore.getState(), position)) this.positionStore.setState(position);
    if (!shallow(previous, next)) this.store.setState(next);
  }

  private getRoomState(): RoomState {
    const { roomState } = this.options.client.store.getState();
    if (!roomState) throw new Error("get room state: the client was created with no initialState");
    return roomState;
  }
}
