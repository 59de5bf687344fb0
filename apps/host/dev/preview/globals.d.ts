import type { MusicService } from "~/services/music/MusicService";

import type { FakeBilling } from "../billing/FakeBilling";
import type { RecordingSharing } from "../RecordingSharing";

declare global {
  /** Set by a browser test before the bundle loads. It overrides the EXPO_PUBLIC_ variables. */
  var auxPopuliDevConfig: { apiUrl?: string; musicService?: "fake" | "subsonic" } | undefined;
  /** The controls of the fakes, for browser tests and the developer console. */
  var auxPopuliDev: { music: MusicService; billing: FakeBilling; sharing?: RecordingSharing };
}
