import type { AudioMetadata } from "expo-audio";

import type {
  AudioOutput,
  AudioOutputStatus,
} from "../../../src/services/music/player/AudioOutput";

/** An `AudioOutput` that records commands and emits only the statuses that a test gives it. */
export class ScriptedAudioOutput implements AudioOutput {
  isLoaded = false;
  currentTime = 0;
  duration = 0;
  shouldPlay = false;
  uri: string | null = null;
  lockScreenMetadata: AudioMetadata | undefined;
  private listener?: (status: AudioOutputStatus) => void;

  replace({ uri }: { uri: string }): void {
    this.uri = uri;
    this.isLoaded = false;
    this.currentTime = 0;
    this.duration = 0;
  }

  play(): void {
    this.shouldPlay = true;
  }

  pause(): void {
    this.shouldPlay = false;
  }

  seekTo(seconds: number): Promise<void> {
    this.currentTime = seconds;
    return Promise.resolve();
  }

  setActiveForLockScreen(_isActive: boolean, metadata?: AudioMetadata): void {
    this.lockScreenMetadata = metadata;
  }

  updateLockScreenMetadata(metadata: AudioMetadata): void {
    this.lockScreenMetadata = metadata;
  }

  addListener(_event: string, listener: (status: AudioOutputStatus) => void): void {
    this.listener = listener;
  }

  finishLoading(durationSeconds: number): void {
    this.isLoaded = true;
    this.duration = durationSeconds;
    this.emitStatus();
  }

  /** Emits the current state, with `overrides` applied to the status only. */
  emitStatus(overrides: Partial<AudioOutputStatus> = {}): void {
    this.listener?.({
      currentTime: this.currentTime,
      duration: this.duration,
      playing: this.shouldPlay && this.isLoaded,
      isBuffering: false,
      didJustFinish: false,
      error: null,
      ...overrides,
    });
  }
}
