import { existsSync } from "node:fs";
import path from "node:path";

import { MemorySecureStorage } from "../testing/MemorySecureStorage";
import { fakePlaylists, fakeSongs } from "./fakeCatalog";
import { FakeMusicService } from "./FakeMusicService";
import { describeMusicServiceContract } from "./testing/describeMusicServiceContract";

describe("contract", () => {
  describeMusicServiceContract(async () => {
    const music = new FakeMusicService();
    music.markUnplayable("satellite-crush");
    return {
      music,
      setNetworkAvailable: (isAvailable) => music.setNetworkAvailable(isAvailable),
      preloadSong: async (catalogId) => music.preloadSongs([catalogId]),
    };
  });
});

describe("catalog", () => {
  it("has a cover file for every artwork id", () => {
    const actualMissingIds = fakeSongs
      .flatMap((song) => song.artworkId ?? [])
      .filter((artworkId) => !existsSync(path.join(__dirname, "covers", `${artworkId}.webp`)));
    expect(actualMissingIds).toEqual([]);
  });

  it.each(fakePlaylists)("resolves every song of $name", async ({ playlistId, catalogIds }) => {
    const actual = await new FakeMusicService().getPlaylistSongs(playlistId);
    expect(actual).toHaveLength(catalogIds.length);
  });

  it("returns every song once before a random song repeats", async () => {
    const songs = await new FakeMusicService().getRandomSongs(fakeSongs.length);
    expect(new Set(songs.map((song) => song.catalogId)).size).toBe(fakeSongs.length);
  });
});

it("keeps the link across a restart", async () => {
  const options = { permission: "undetermined", linkStorage: new MemorySecureStorage() };
  await new FakeMusicService(options).linkLibrary();
  expect(await new FakeMusicService(options).permission()).toBe("granted");
});
