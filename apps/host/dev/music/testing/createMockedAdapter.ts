import { SubsonicMusicService } from "../../../src/services/music/subsonic/SubsonicMusicService";
import { MemorySecureStorage } from "../../testing/MemorySecureStorage";
import { FakeBackgroundPlayback } from "./FakeBackgroundPlayback";
import { MockSubsonicServer } from "./MockSubsonicServer";
import { ScriptedAudioOutput } from "./ScriptedAudioOutput";

export interface MockedAdapter {
  music: SubsonicMusicService;
  server: MockSubsonicServer;
  output: ScriptedAudioOutput;
  backgroundPlayback: FakeBackgroundPlayback;
  secureStorage: MemorySecureStorage;
  /** The URL and file name of every download. */
  downloads: { url: string; fileName: string }[];
}

/** Returns an unlinked adapter, and routes the global `fetch` to `server`. */
export function createMockedAdapter(
  server = new MockSubsonicServer(),
  secureStorage = new MemorySecureStorage(),
): MockedAdapter {
  globalThis.fetch = server.fetch;
  const output = new ScriptedAudioOutput();
  const backgroundPlayback = new FakeBackgroundPlayback();
  const downloads: MockedAdapter["downloads"] = [];
  const music = new SubsonicMusicService({
    secureStorage,
    createAudioOutput: () => Promise.resolve(output),
    backgroundPlayback,
    createSalt: () => "test-salt",
    songFiles: {
      downloadFile(url, fileName) {
        downloads.push({ url, fileName });
        return Promise.resolve(`file:///${fileName}`);
      },
      deleteFile: () => undefined,
      deleteAllFiles: () => undefined,
    },
  });
  return { music, server, output, backgroundPlayback, secureStorage, downloads };
}
