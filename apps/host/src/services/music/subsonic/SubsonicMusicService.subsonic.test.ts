import { randomUUID } from "node:crypto";

import { generatedSongDurationSeconds } from "../../../../../../e2e/subsonic/generateLibrary";
import { LibraryProxy } from "../../../../../../e2e/subsonic/LibraryProxy";
import { supysonicAccount, SupysonicServer } from "../../../../../../e2e/subsonic/SupysonicServer";
import { DecodingAudioOutput } from "../../../../dev/music/testing/DecodingAudioOutput";
import {
  describeMusicServiceContract,
  findSong,
} from "../../../../dev/music/testing/describeMusicServiceContract";
import { PlaybackRecorder } from "../../../../dev/music/testing/PlaybackRecorder";
import { TemporarySongFiles } from "../../../../dev/music/testing/TemporarySongFiles";
import { MemorySecureStorage } from "../../../../dev/testing/MemorySecureStorage";
import { SubsonicMusicService } from "./SubsonicMusicService";

let server, proxy, songFiles, music, login;

beforeAll(async () => {
  server = await SupysonicServer.start();
});
afterAll(() => server.stop());

beforeEach(async () => {
  proxy = await LibraryProxy.start(server.url);
  songFiles = new TemporarySongFiles();
  login = { address: proxy.getAddress(), ...supysonicAccount, isInsecurePasswordAllowed: true };
  music = new SubsonicMusicService({
    secureStorage: new MemorySecureStorage(),
    songFiles,
    createAudioOutput: async () => new DecodingAudioOutput(),
    createSalt: randomUUID,
  });
});

afterEach(async () => {
  await music.unlinkLibrary();
  proxy.stop();
});

describe("contract", () => {
  describeMusicServiceContract(async () => {
    await music.linkLibrary(login);
    return {
      music,
      setNetworkAvailable: (isAvailable) => proxy.setNetworkAvailable(isAvailable),
      preloadSong(catalogId) {
        music.preloadSongs([catalogId]);
        return songFiles.waitForDownload();
      },
    };
  });
});

describe("linking", () => {
  it("links a server without a proxy from an address without a scheme", async () => {
    await music.linkLibrary({ ...login, address: `${server.url.replace("http://", "")}/` });
    expect((await music.getLinkedServer()).address).toBe(server.url);
  });

  it("asks for consent before it sends the password", async () => {
    const linking = music.linkLibrary({ ...login, isInsecurePasswordAllowed: false });
    await expect(linking).rejects.toMatchObject({ code: "consent_required" });
    expect(proxy.requestUrls.filter((url) => url.includes("&p="))).toEqual([]);
  });

  it("reports a wrong password", async () => {
    const linking = music.linkLibrary({ ...login, password: "wrong" });
    await expect(linking).rejects.toMatchObject({ code: "unauthorized" });
  });

  it("reports a web server that is not a music server", async () => {
    const linking = music.linkLibrary({ ...login, address: `${login.address}-blog` });
    await expect(linking).rejects.toMatchObject({ code: "not_music_server" });
  });

  it("reports an unreachable server", async () => {
    proxy.setNetworkAvailable(false);
    await expect(music.linkLibrary(login)).rejects.toMatchObject({ code: "network" });
  });
});

describe("library", () => {
  beforeEach(() => music.linkLibrary(login));

  it.each([
    ["Orbit Me", "mp3", "raw"],
    ["Slow Wave Summer", "flac", "raw"],
    ["Don’t Tell the Neighbors", "m4a", "raw"],
    ["Kitchen Disco", "ogg", "mp3"],
  ])("plays all of %s (%s) with format=%s", async (title, _extension, expectedFormat) => {
    const recorder = new PlaybackRecorder(music);
    await music.play((await findSong(music, title)).catalogId);

    const actual = await recorder.waitForEvent("playing");
    const actualFormats = proxy.requestUrls.flatMap((url) => /format=(\w+)/.exec(url)?.[1] ?? []);
    expect(actual.durationMs / 1000).toBeCloseTo(generatedSongDurationSeconds, 0);
    expect(new Set(actualFormats)).toEqual(new Set([expectedFormat]));
  });

  it("reports a song that the library no longer has as unplayable", async () => {
    const recorder = new PlaybackRecorder(music);
    await music.play(randomUUID());
    expect(await recorder.waitForEvent("error")).toMatchObject({ code: "unplayable" });
  });

  it("gives a song without tags a title and an artist", async () => {
    const actual = await findSong(music, "untagged");
    expect(actual).toMatchObject({
      title: expect.stringMatching(/^untagged/),
      artist: "Unknown artist",
    });
  });

  it("reports that the library does not mark explicit songs", async () => {
    expect(await music.hasExplicitMarks()).toBe(false);
  });
});
