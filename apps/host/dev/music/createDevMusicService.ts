import { Asset } from "expo-asset";

import { createSubsonicMusicService } from "~/services/music/createSubsonicMusicService";
import type { MusicService } from "~/services/music/MusicService";
import type { SecureStorage } from "~/services/SecureStorage";

import { browserSongFiles } from "./browserSongFiles";
import type { FakeCovers } from "./FakeCovers";
import { FakeMusicService } from "./FakeMusicService";

interface DevMusicOptions {
  kind: "fake" | "subsonic";
  secureStorage: SecureStorage;
  isBrowser: boolean;
}

const coverModules = require.context("./covers", false, /\.webp$/);

const bundledCovers: FakeCovers = {
  getCoverUrl: (artworkId) => Asset.fromModule(coverModules<number>(`./${artworkId}.webp`)).uri,
  readCover: async (artworkId) => (await fetch(bundledCovers.getCoverUrl(artworkId))).blob(),
};

export function createDevMusicService(options: DevMusicOptions): MusicService {
  const { kind, secureStorage, isBrowser } = options;
  if (kind === "subsonic") {
    return createSubsonicMusicService(secureStorage, isBrowser ? browserSongFiles : undefined);
  }
  return new FakeMusicService({
    permission: "undetermined",
    covers: bundledCovers,
    linkStorage: secureStorage,
  });
}
