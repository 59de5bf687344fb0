/** What playback in the background needs on Android, and expo-audio provides only on iOS. */
export interface BackgroundPlayback {
  /** While enabled, `setTimeout` and `setInterval` also fire in the background. */
  setTimersEnabled(isEnabled: boolean): void;
  /** `listener` is called when a speaker or a headset disconnects. */
  addDisconnectionListener(listener: () => void): void;
}
