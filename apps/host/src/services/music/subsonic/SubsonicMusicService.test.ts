import { inspect } from "node:util";

import { createMockedAdapter } from "../../../../dev/music/testing/createMockedAdapter";
import { mockAccount } from "../../../../dev/music/testing/MockSubsonicServer";
import { PlaybackRecorder } from "../../../../dev/music/testing/PlaybackRecorder";
import { toWireSong } from "../toWireSong";

const orbitEntry = { id: "orbit", title: "Orbit Me", artist: "Juno Park", suffix: "flac" };

async function linkAdapter(songs = [orbitEntry]) {
  const adapter = createMockedAdapter();
  adapter.server.songs = songs;
  await adapter.music.linkLibrary({ address: "music.test", ...mockAccount });
  return adapter;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("link", () => {
  it("restores the link from secure storage after a restart", async () => {
    const { server, secureStorage } = await linkAdapter();
    const { music } = createMockedAdapter(server, secureStorage);
    expect(await music.permission()).toBe("granted");
  });

  it("stores a token and not the password", async () => {
    const { secureStorage } = await linkAdapter();
    const [storedValue] = secureStorage.items.values();
    expect(Object.keys(JSON.parse(storedValue).authentication)).toEqual(["u", "t", "s"]);
  });

  it("removes the credentials when it is unlinked", async () => {
    const { music, secureStorage } = await linkAdapter();
    await music.unlinkLibrary();
    expect(secureStorage.items.size).toBe(0);
  });

  it("keeps the previous link when linking fails", async () => {
    const { music } = await linkAdapter();
    const linking = music.linkLibrary({ address: "music.test", username: "maya", password: "x" });
    await expect(linking).rejects.toMatchObject({ code: "unauthorized" });
    expect(await music.permission()).toBe("granted");
  });

  it("reports denied after the password changed", async () => {
    const { music, server } = await linkAdapter();
    server.password = "changed";
    expect(await music.permission()).toBe("denied");
  });

  it.each([
    ["getUser", { user: { streamRole: false } }],
    ["getLicense", { license: { valid: false } }],
  ])("has no subscription when %s returns %j", async (method, body) => {
    const { music, server } = await linkAdapter();
    server.handlers[method] = () => body;
    expect(await music.hasSubscription()).toBe(false);
  });
});

describe("songs", () => {
  it("fills in the fields that a server omits", async () => {
    const { music } = await linkAdapter([{ id: 7, title: 1999 }]);
    expect(await music.search("1999")).toEqual([
      { catalogId: "7", title: "1999", artist: "Unknown artist", durationMs: 0, artworkUrl: "" },
    ]);
  });

  it("reads the explicit marks of a library that has them", async () => {
    const { music } = await linkAdapter([{ ...orbitEntry, explicitStatus: "explicit" }]);
    expect(await music.hasExplicitMarks()).toBe(true);
    expect(await music.search("orbit")).toMatchObject([{ isExplicit: true }]);
  });
});

describe("credentials", () => {
  it("leaves the library's address and credentials out of a wire song", async () => {
    const { music } = await linkAdapter([{ ...orbitEntry, coverArt: "covers/orbit.jpg" }]);
    const [song] = await music.search("orbit");
    expect(song.artworkUrl).toContain("s=test-salt");
    expect(JSON.stringify(toWireSong(song))).not.toMatch(/music\.test|maya|test-salt|covers/);
  });

  it("leaves them out of an error whose cause quotes the URL", async () => {
    const { music, server } = await linkAdapter();
    server.baseUrl = "https://elsewhere.test";
    const actual = await music.addFavorite("orbit").catch((error) => error);
    expect(actual.code).toBe("network");
    expect(inspect(actual)).not.toMatch(/music\.test|maya|test-salt/);
  });
});

describe("playback", () => {
  it.each([
    ["flac", "format=raw", "1.flac"],
    ["opus", "format=mp3", "1.mp3"],
    [undefined, "format=mp3", "1.mp3"],
  ])("downloads suffix %s with %s as %s", async (suffix, expectedFormat, expectedFileName) => {
    const { music, downloads } = await linkAdapter([{ ...orbitEntry, suffix }]);
    music.preloadSongs(["orbit"]);
    await jest.runAllTimersAsync();
    expect(downloads).toEqual([
      { url: expect.stringContaining(expectedFormat), fileName: expectedFileName },
    ]);
  });

  it("does not download an oversized song", async () => {
    const { music, downloads } = await linkAdapter([{ ...orbitEntry, size: 2 ** 30 }]);
    music.preloadSongs(["orbit"]);
    await jest.runAllTimersAsync();
    expect(downloads).toEqual([]);
  });

  it("streams a transcode when the downloaded file does not play", async () => {
    const { music, output } = await linkAdapter();
    music.preloadSongs(["orbit"]);
    await jest.runAllTimersAsync();
    await music.play("orbit");
    expect(output.uri).toBe("file:///1.flac");

    output.emitStatus({ error: "Cannot Open" });
    await jest.runAllTimersAsync();

    expect(output.uri).toMatch(/stream\.view.*format=mp3/);
  });

  it("reports unauthorized, not unplayable, after the password changed", async () => {
    const { music, output, server } = await linkAdapter();
    const recorder = new PlaybackRecorder(music);
    await music.play("orbit");
    server.password = "changed";

    output.emitStatus({ error: "Source error" });
    await jest.runAllTimersAsync();

    expect(recorder.events).toMatchObject([{ type: "error", code: "unauthorized" }]);
  });
});
