import type { AudioMetadata, AudioStatus } from "expo-audio";

export type AudioOutputStatus = Pick<
  AudioStatus,
  "currentTime" | "duration" | "playing" | "isBuffering" | "didJustFinish" | "error"
>;

/** The part of expo-audio's `AudioPlayer` that the app uses. Times are in seconds. */
export interface AudioOutput {
  readonly isLoaded: boolean;
  readonly currentTime: number;
  replace(source: { uri: string }): void;
  play(): void;
  pause(): void;
  seekTo(seconds: number, toleranceBeforeMs: number, toleranceAfterMs: number): Promise<void>;
  setActiveForLockScreen(isActive: boolean, metadata?: AudioMetadata): void;
  updateLockScreenMetadata(metadata: AudioMetadata): void;
  addListener(
    event: "playbackStatusUpdate",
    listener: (status: AudioOutputStatus) => void,
  ): unknown;
}
