import type { AudioMetadata } from "expo-audio";

import type { AudioOutput } from "./AudioOutput";
import type { BackgroundPlayback } from "./BackgroundPlayback";

// iOS keeps the previous value of a field that is absent.
const idleMetadata = { title: "Nothing playing", artist: "Aux Populi", albumTitle: "" };

/**
 * The lock screen's controls and, on Android, the foreground service behind them. It stays active
 * between songs, because Android does not let an app in the background start that service again.
 */
export class MediaSession {
  private isActive = false;

  constructor(
    private readonly output: AudioOutput,
    private readonly backgroundPlayback?: BackgroundPlayback,
  ) {}

  showSong(metadata: AudioMetadata): void {
    if (this.isActive) this.output.updateLockScreenMetadata(metadata);
    else this.setActive(true, metadata);
  }

  showIdleState(): void {
    if (this.isActive) this.output.updateLockScreenMetadata(idleMetadata);
  }

  close(): void {
    if (this.isActive) this.setActive(false);
  }

  private setActive(isActive: boolean, metadata?: AudioMetadata): void {
    this.output.setActiveForLockScreen(isActive, metadata);
    this.backgroundPlayback?.setTimersEnabled(isActive);
    this.isActive = isActive;
  }
}
