import { buildBattle } from "@aux-populi/room-client/src/test";

import { advanceTime, startParty, trackA } from "../../dev/testing/room/scriptedParty";

const buildReport = (positionMs: number) => ({
  trackId: trackA.id,
  positionMs,
  durationMs: trackA.durationMs,
});

describe("position reports", () => {
  it("reports the player's duration when a track starts", async () => {
    const { server } = await startParty({
      arrange: ({ server }) => (server.tracks[0].durationMs = 0),
    });

    expect(server.getPayloads("play")).toEqual([buildReport(0)]);
  });

  it("reports the position every 5 s", async () => {
    const { server } = await startParty();

    await advanceTime(16_000);

    expect(server.getPayloads("position")).toEqual([5_000, 10_000, 15_000].map(buildReport));
  });

  it("reports the position on pause, and nothing while paused", async () => {
    const { phone, server } = await startParty();
    await advanceTime(2_000);
    server.commands.length = 0;

    phone.playback.pause();
    await advanceTime(60_000);

    expect(server.commands).toMatchObject([{ type: "pause", payload: buildReport(2_000) }]);
  });

  it("reports the position on resume", async () => {
    const { phone, server } = await startParty();
    await advanceTime(2_000);
    phone.playback.pause();
    await advanceTime();

    phone.playback.play();
    await advanceTime();

    expect(server.commands.at(-1)).toMatchObject({ type: "play", payload: buildReport(2_000) });
  });

  it("reports once at a battle's closing position", async () => {
    const { server } = await startParty();
    server.battle = buildBattle({ closingPositionMs: 6_800 });
    server.commitChanges({ battleId: server.battle.id });

    await advanceTime(9_000);

    expect(server.getPayloads("position")).toEqual([5_000, 7_000].map(buildReport));
  });

  it("reports a seek from the lock screen at once", async () => {
    const { phone, server } = await startParty();

    phone.music.seekTo(90_000);
    await advanceTime();

    expect(server.getPayloads("position")).toEqual([buildReport(90_000)]);
  });

  it("corrects a server that shows the room as paused while the phone plays", async () => {
    const { server } = await startParty();

    server.commitChanges({ isPlaying: false });
    await advanceTime(6_000);

    expect(server.room.isPlaying).toBe(true);
  });

  it("changes only the position store while a track plays", async () => {
    const { phone } = await startParty();
    const expected = phone.getPlaybackState();

    await advanceTime(12_000);

    expect(phone.getPlaybackState()).toBe(expected);
    expect(phone.playback.positionStore.getState().positionMs).toBe(12_000);
  });
});

describe("interruptions", () => {
  it("reports a call as a pause", async () => {
    const { phone, server } = await startParty();
    await advanceTime(3_000);

    await phone.music.interruptPlayback();
    await advanceTime(60_000);

    expect(server.getPayloads("pause")).toEqual([buildReport(3_000)]);
    expect(phone.getPlaybackState()).toMatchObject({ status: "paused", problem: null });
  });

  it("resumes from the position after a call", async () => {
    const { phone } = await startParty();
    await advanceTime(3_000);
    await phone.music.interruptPlayback();

    phone.playback.play();
    await advanceTime(1_000);

    expect(phone.music.getPositionMs()).toBe(4_000);
    expect(phone.music.getPlayHistory()).toEqual([trackA.catalogId]);
  });

  it("follows Play on the lock screen", async () => {
    const { phone, server } = await startParty();
    phone.playback.pause();
    await advanceTime();

    await phone.music.resumePlayback();
    await advanceTime();

    expect(phone.getPlaybackState().status).toBe("playing");
    expect(server.room.isPlaying).toBe(true);
  });

  it("keeps playing when Play follows Pause before the player responds", async () => {
    const { phone, server } = await startParty();

    phone.playback.pause();
    phone.playback.play();
    await advanceTime(1_000);

    expect(phone.music.getAudibleCatalogId()).toBe(trackA.catalogId);
    expect(server.room.isPlaying).toBe(true);
  });
});
