import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { AudioOutput } from "./AudioOutput";

/** Creates the app's one player, set up for background playback and the lock screen. */
export async function createDeviceAudioOutput(): Promise<AudioOutput> {
  // Lock-screen controls require `doNotMix`.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  });
  // If the audio session ended between two songs, iOS would suspend a backgrounded app.
  return createAudioPlayer(null, { keepAudioSessionActive: true });
}
