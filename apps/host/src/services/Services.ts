import type { Billing } from "./Billing";
import type { CrashReporter } from "./CrashReporter";
import type { MusicService } from "./music/MusicService";
import type { SecureStorage } from "./SecureStorage";
import type { Sharing } from "./Sharing";

/** Everything outside the app. An entry point or a test hands in the implementations. */
export interface Services {
  /** The base URL of the Aux Populi server, with no trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
  music: MusicService;
  billing: Billing;
  secureStorage: SecureStorage;
  sharing: Sharing;
  crashReporter: CrashReporter;
}
