import { requireOptionalNativeModule } from "expo";
import { AppRegistry } from "react-native";

import type { BackgroundPlayback } from "./BackgroundPlayback";

const taskKey = "BackgroundPlayback";

/** The Expo module in modules/background-playback. */
interface BackgroundPlaybackModule {
  startHeadlessTask(taskKey: string): Promise<void>;
  finishHeadlessTask(): Promise<void>;
  addListener(event: "onOutputDisconnected", listener: () => void): unknown;
}

/** Returns undefined on every platform but Android. */
export function loadBackgroundPlayback(): BackgroundPlayback | undefined {
  const nativeModule = requireOptionalNativeModule<BackgroundPlaybackModule>("BackgroundPlayback");
  if (!nativeModule) return undefined;

  // React Native runs timers in the background only while a headless task is unfinished.
  AppRegistry.registerHeadlessTask(taskKey, () => () => new Promise(() => undefined));
  return {
    setTimersEnabled(isEnabled) {
      if (isEnabled) void nativeModule.startHeadlessTask(taskKey);
      else void nativeModule.finishHeadlessTask();
    },
    addDisconnectionListener(listener) {
      nativeModule.addListener("onOutputDisconnected", listener);
    },
  };
}
