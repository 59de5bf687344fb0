import { registerApp } from "~/registerApp";
import { storelessBilling } from "~/services/Billing";
import { createSubsonicMusicService } from "~/services/music/createSubsonicMusicService";
import { deviceSecureStorage } from "~/services/SecureStorage";
import { deviceSharing } from "~/services/Sharing";
import { startCrashReporter } from "~/services/startCrashReporter";

const crashReporter = startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("start app: EXPO_PUBLIC_API_URL was not set at build time");

registerApp({
  apiUrl: apiUrl.replace(/\/+$/, ""),
  fetch,
  WebSocket,
  music: createSubsonicMusicService(deviceSecureStorage),
  billing: storelessBilling,
  secureStorage: deviceSecureStorage,
  sharing: deviceSharing,
  crashReporter,
});
