import "@expo/metro-runtime";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { registerApp } from "~/registerApp";
import { deviceSecureStorage } from "~/services/SecureStorage";
import { deviceSharing } from "~/services/Sharing";
import { startCrashReporter } from "~/services/startCrashReporter";

import { FakeBilling } from "./billing/FakeBilling";
import { createDevMusicService } from "./music/createDevMusicService";
import { BrowserSharing } from "./preview/BrowserSharing";
import { simulatePhone } from "./preview/simulatePhone";

const devServerPort = 8080;
const isBrowser = Platform.OS === "web";

/** On a phone, @expo/metro-runtime sets `location` to the address that served this bundle. */
function getDefaultApiUrl(): string {
  return `http://${location.hostname}:${devServerPort}`;
}

const config = globalThis.auxPopuliDevConfig;
const musicServiceName = config?.musicService ?? process.env.EXPO_PUBLIC_MUSIC_SERVICE;
const secureStorage = isBrowser ? AsyncStorage : deviceSecureStorage;
const browserSharing = isBrowser ? new BrowserSharing() : undefined;
const billing = new FakeBilling();
const music = createDevMusicService({
  kind: musicServiceName === "subsonic" ? "subsonic" : "fake",
  secureStorage,
  isBrowser,
});

globalThis.auxPopuliDev = { music, billing, sharing: browserSharing };
if (isBrowser) simulatePhone();

registerApp({
  apiUrl: config?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? getDefaultApiUrl(),
  fetch: fetch.bind(globalThis),
  WebSocket,
  music,
  billing,
  secureStorage,
  sharing: browserSharing ?? deviceSharing,
  crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
});
