import type { Track } from "@aux-populi/api";
import { createStore, type StoreApi } from "zustand/vanilla";

/** `stalled` means that the track should be audible and `problem` says why it is not. */
export type PlaybackStatus = "idle" | "loading" | "playing" | "paused" | "stalled";

/** Why the current track does not play. The queue is kept in each case. */
export type PlayerFailure = "startTimeout" | "network" | "unauthorized";

export type PlaybackProblem = PlayerFailure | "unplayableTracks" | "otherDevice";

export type FallbackProblem = "noEligibleSong" | "sourceUnavailable";

export interface PlaybackState {
  /** The track on the player. While offline it can be ahead of `room.nowPlayingId`. */
  track: Track | null;
  status: PlaybackStatus;
  /** Also true in an idle room that the host paused. */
  isPaused: boolean;
  problem: PlaybackProblem | null;
  fallbackProblem: FallbackProblem | null;
  /** The order in which this phone would play on with no further word from the server. */
  upcomingTracks: Track[];
}

/** Separate from `PlaybackState`, because it changes twice a second. */
export interface PositionState {
  positionMs: number;
  /** The player's duration, else the catalog's, else 0. */
  durationMs: number;
}

export type PlaybackStore = StoreApi<PlaybackState>;
export type PositionStore = StoreApi<PositionState>;

export function createPlaybackStore(): PlaybackStore {
  return createStore<PlaybackState>(() => ({
    track: null,
    status: "idle",
    isPaused: false,
    problem: null,
    fallbackProblem: null,
    upcomingTracks: [],
  }));
}

export function createPositionStore(): PositionStore {
  return createStore<PositionState>(() => ({ positionMs: 0, durationMs: 0 }));
}
