import { ScriptedAudioOutput } from "../../../../dev/music/testing/ScriptedAudioOutput";
import { MusicError } from "../MusicError";
import { SongPlayer } from "./SongPlayer";

let output, sources, player, events;

beforeEach(() => {
  jest.useFakeTimers();
  output = new ScriptedAudioOutput();
  sources = {
    getSource: async (catalogId, kind) => ({
      uri: `${catalogId}/${kind}`,
      metadata: { title: catalogId, albumTitle: "Album" },
    }),
    checkSong: async () => undefined,
  };
  player = new SongPlayer(async () => output, sources);
  events = [];
  player.events.addListener((event) => events.push(event));
});
afterEach(() => jest.useRealTimers());

/** Plays a 200 s song up to `positionSeconds` and forgets its events. */
async function playUntil(catalogId, positionSeconds) {
  await player.playSong(catalogId, {});
  output.finishLoading(200);
  output.currentTime = positionSeconds;
  output.emitStatus();
  events.length = 0;
}

async function failOutput() {
  output.emitStatus({ error: "Source error" });
  await jest.runAllTimersAsync();
}

const getEventTypes = () => events.map((event) => event.type);

describe("starting", () => {
  it("reports playing only once the source has loaded", async () => {
    await player.playSong("a", {});
    output.emitStatus({ playing: true });
    expect(events).toEqual([]);
    output.finishLoading(200);
    expect(events).toEqual([
      { type: "playing", catalogId: "a", positionMs: 0, durationMs: 200_000 },
    ]);
  });

  it("stays silent until it has reached the start position", async () => {
    await player.playSong("a", { startPositionMs: 90_000 });
    expect(output.shouldPlay).toBe(false);
    output.finishLoading(200);
    await jest.runAllTimersAsync();
    expect(output).toMatchObject({ shouldPlay: true, currentTime: 90 });
  });

  it("holds back a song that is paused while it loads", async () => {
    const loading = player.playSong("a", {});
    player.pauseSong();
    await loading;
    expect(output.shouldPlay).toBe(false);
    player.resumeSong();
    expect(output.shouldPlay).toBe(true);
  });

  it("plays the later of two songs whose sources resolve out of order", async () => {
    const { getSource } = sources;
    sources.getSource = (...parameters) =>
      new Promise((resolve) => setTimeout(resolve, 100, getSource(...parameters)));
    void player.playSong("a", {});
    sources.getSource = getSource;
    await player.playSong("b", {});
    await jest.runAllTimersAsync();
    expect(output.uri).toBe("b/preferred");
  });

  it("reports a pause when the system refuses to start audio", async () => {
    output.play = () => {
      throw new Error("Session activation failed");
    };
    await player.playSong("a", {});
    expect(getEventTypes()).toEqual(["paused"]);
  });
});

describe("statuses", () => {
  it("ignores the queued end of the song that was just skipped", async () => {
    await playUntil("a", 199);
    await player.playSong("b", {});
    output.isLoaded = true;
    output.emitStatus({ currentTime: 200, playing: false, didJustFinish: true });
    expect(events).toEqual([]);
  });

  it("reports an interruption as a pause and a lock-screen play as playing", async () => {
    await playUntil("a", 60);
    output.emitStatus({ playing: false });
    output.emitStatus({ playing: true });
    expect(getEventTypes()).toEqual(["paused", "playing"]);
  });

  it("does not report buffering as a pause", async () => {
    await playUntil("a", 60);
    output.emitStatus({ playing: false, isBuffering: true });
    expect(events).toEqual([]);
  });

  it("reports one end and no pause when the stop precedes didJustFinish", async () => {
    await playUntil("a", 200);
    output.emitStatus({ playing: false });
    output.emitStatus({ playing: false, didJustFinish: true });
    expect(getEventTypes()).toEqual(["ended"]);
  });

  it("reports an unknown duration as 0", async () => {
    await player.playSong("a", {});
    output.finishLoading(Infinity);
    expect(events).toMatchObject([{ durationMs: 0 }]);
  });
});

describe("failures", () => {
  it("streams on from the position after one failure during the song", async () => {
    await playUntil("a", 60);
    await failOutput();
    output.finishLoading(200);
    await jest.runAllTimersAsync();
    expect(output).toMatchObject({ uri: "a/stream", currentTime: 60, shouldPlay: true });
    expect(events).toEqual([]);
  });

  it("reports unplayable after the transcode failed too", async () => {
    await player.playSong("a", {});
    await failOutput();
    await failOutput();
    expect(events).toMatchObject([{ type: "error", code: "unplayable" }]);
  });

  it("reports network when a song that was audible keeps failing at new positions", async () => {
    await playUntil("a", 60);
    await failOutput();
    output.finishLoading(200);
    await jest.runAllTimersAsync();
    output.currentTime = 120;
    output.emitStatus();
    await failOutput();
    expect(events.at(-1)).toMatchObject({ type: "error", code: "network", positionMs: 120_000 });
  });

  it("reports a network error with the position", async () => {
    await playUntil("a", 60);
    sources.checkSong = () => Promise.reject(new MusicError("network", "offline"));
    await failOutput();
    expect(events).toEqual([
      { type: "error", catalogId: "a", code: "network", positionMs: 60_000 },
    ]);
  });
});

describe("lock screen", () => {
  it("shows the current song", async () => {
    await playUntil("a", 60);
    await player.playSong("b", { metadata: { title: "Orbit Me", artist: "Juno" } });
    const expected = { title: "Orbit Me", artist: "Juno", albumTitle: "Album" };
    expect(output.lockScreenMetadata).toEqual(expected);
  });

  it("cannot restart a stopped song", async () => {
    await playUntil("a", 60);
    player.stopSong();
    output.play();
    output.emitStatus();
    expect(output.shouldPlay).toBe(false);
  });

  it("is cleared with the media session, with no event", async () => {
    await playUntil("a", 60);
    player.stopSong();
    player.closeMediaSession();
    output.emitStatus();
    expect([output.lockScreenMetadata, output.shouldPlay, events]).toEqual([undefined, false, []]);
  });
});
