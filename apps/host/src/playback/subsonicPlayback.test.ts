import { createRoomState, RoomClient } from "@aux-populi/room-client";
import {
  buildRoom,
  buildSnapshot,
  buildTrack,
  ScriptedServer,
} from "@aux-populi/room-client/src/test";

import { createMockedAdapter } from "../../dev/music/testing/createMockedAdapter";
import { mockAccount } from "../../dev/music/testing/MockSubsonicServer";
import { advanceTime } from "../../dev/testing/room/scriptedParty";
import { PlaybackController } from "./PlaybackController";
import { timeoutRetryDelayMs, startTimeoutMs } from "./TrackPlayer";

const songIds = ["first", "second"];

/** Opens an offline room of two tracks on the Subsonic adapter. The first track is loading. */
async function openRoom() {
  const adapter = createMockedAdapter();
  adapter.server.songs = songIds.map((id) => ({ id, title: id, suffix: "mp3" }));
  await adapter.music.linkLibrary({ address: "music.test", ...mockAccount });
  await advanceTime();

  const snapshot = buildSnapshot({
    room: buildRoom({ isPlaying: true, nowPlayingId: "first", nextTrackId: "second" }),
    tracks: [
      buildTrack("first", { catalogId: "first", title: "First", status: "playing" }),
      buildTrack("second", { catalogId: "second", title: "Second" }),
    ],
  });
  const client = new RoomClient({
    serverUrl: "http://api.test",
    code: snapshot.room.code,
    token: "token",
    WebSocket: new ScriptedServer().WebSocket,
    initialState: createRoomState(snapshot),
  });
  const playback = new PlaybackController({
    client,
    music: adapter.music,
    deviceId: "phone",
    advances: [],
    savedPlayer: null,
    onChange: () => undefined,
  });
  playback.reconcile();
  await advanceTime();
  return { ...adapter, client, playback };
}

/** A `durationSeconds` of 0 is a stream of unknown duration. */
async function playFirstTrack(durationSeconds = 200) {
  const room = await openRoom();
  room.output.finishLoading(durationSeconds);
  room.output.currentTime = 60;
  room.output.emitStatus();
  return room;
}

async function finishTrack(output) {
  output.emitStatus({ playing: false, didJustFinish: true });
  await advanceTime();
}

describe("the end of a song", () => {
  it("starts the next track when a pause status precedes the end", async () => {
    const { output, playback } = await playFirstTrack(0);

    output.emitStatus({ playing: false });
    await finishTrack(output);

    expect(playback.store.getState()).toMatchObject({ track: { id: "second" }, isPaused: false });
    expect(output.shouldPlay).toBe(true);
  });

  it("stays paused when the host's pause precedes the end", async () => {
    const { output, playback } = await playFirstTrack(0);

    playback.pause();
    output.emitStatus();
    await finishTrack(output);

    expect(playback.store.getState()).toMatchObject({ track: { id: "second" }, status: "paused" });
    expect(output.shouldPlay).toBe(false);
  });

  it("advances once when the end is reported twice", async () => {
    const { output, playback } = await playFirstTrack();

    await finishTrack(output);
    output.isLoaded = true;
    output.emitStatus({ currentTime: 200, playing: false, didJustFinish: true });

    expect(playback.store.getState().track?.id).toBe("second");
  });
});

describe("a network failure", () => {
  it("continues a streamed song from its finished download", async () => {
    const { output, playback } = await playFirstTrack();
    expect(output.uri).toContain("/rest/stream.view");
    globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));

    output.emitStatus({ error: "Source error" });
    await advanceTime();
    output.finishLoading(200);
    await advanceTime();

    expect(output).toMatchObject({ uri: "file:///1.mp3", currentTime: 60, shouldPlay: true });
    expect(playback.store.getState().problem).toBeNull();
  });
});

describe("a disconnected speaker", () => {
  it("pauses the room, and Play continues from the position", async () => {
    const { output, playback, backgroundPlayback } = await playFirstTrack();

    backgroundPlayback.disconnectSpeaker();
    expect([playback.store.getState().status, output.shouldPlay]).toEqual(["paused", false]);
    playback.play();

    expect(output).toMatchObject({ currentTime: 60, shouldPlay: true });
  });

  it("keeps a song that was loading silent", async () => {
    const { output, playback, backgroundPlayback } = await openRoom();

    backgroundPlayback.disconnectSpeaker();
    output.finishLoading(200);
    await advanceTime(startTimeoutMs + timeoutRetryDelayMs);

    expect([playback.store.getState().status, output.shouldPlay]).toEqual(["paused", false]);
  });
});

describe("the media session", () => {
  it("stays active with background timers while the room is idle", async () => {
    const { output, playback, backgroundPlayback } = await playFirstTrack();

    playback.skip("first");
    playback.skip("second");
    await advanceTime();

    expect(output.lockScreenMetadata?.title).toBe("Nothing playing");
    expect(backgroundPlayback.areTimersEnabled).toBe(true);
  });

  it("closes with the room", async () => {
    const { output, playback, backgroundPlayback } = await playFirstTrack();

    playback.close();

    expect(output.lockScreenMetadata).toBeUndefined();
    expect(backgroundPlayback.areTimersEnabled).toBe(false);
  });

  it("closes when another device takes over", async () => {
    const { output, playback, client } = await playFirstTrack();
    const room = buildRoom({ hostDeviceId: "tablet" });

    client.store.setState({ roomState: createRoomState(buildSnapshot({ room })) });
    playback.reconcile();

    expect([output.lockScreenMetadata, output.shouldPlay]).toEqual([undefined, false]);
  });
});
