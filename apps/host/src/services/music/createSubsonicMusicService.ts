import { randomUUID } from "expo-crypto";

import type { SecureStorage } from "../SecureStorage";
import type { MusicService } from "./MusicService";
import { createDeviceAudioOutput } from "./player/createDeviceAudioOutput";
import { deviceSongFiles } from "./player/deviceSongFiles";
import { loadBackgroundPlayback } from "./player/loadBackgroundPlayback";
import type { SongFileStore } from "./player/SongCache";
import { SubsonicMusicService } from "./subsonic/SubsonicMusicService";

/** Creates the Subsonic adapter on the device's own player. */
export function createSubsonicMusicService(
  secureStorage: SecureStorage,
  songFiles: SongFileStore = deviceSongFiles,
): MusicService {
  return new SubsonicMusicService({
    secureStorage,
    songFiles,
    createAudioOutput: createDeviceAudioOutput,
    backgroundPlayback: loadBackgroundPlayback(),
    createSalt: randomUUID,
  });
}
