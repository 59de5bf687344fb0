import type { BackgroundPlayback } from "../../../src/services/music/player/BackgroundPlayback";

/** Stands in for the Android module. */
export class FakeBackgroundPlayback implements BackgroundPlayback {
  areTimersEnabled = false;
  private listener?: () => void;

  setTimersEnabled(isEnabled: boolean): void {
    this.areTimersEnabled = isEnabled;
  }

  addDisconnectionListener(listener: () => void): void {
    this.listener = listener;
  }

  disconnectSpeaker(): void {
    this.listener?.();
  }
}
