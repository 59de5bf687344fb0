import {
  acceptConnection,
  advanceTime,
  finishSong,
  startParty,
  trackA,
  trackB,
  trackC,
  trackD,
} from "../../dev/testing/room/scriptedParty";
import { startTimeoutMs, timeoutRetryDelayMs } from "./TrackPlayer";

// One current track and 20 queued.
const trackCount = 21;

describe("a track that never starts", () => {
  const startStalledParty = () =>
    startParty({ trackCount, arrange: ({ phone }) => phone.music.markNeverStarting(trackA.id) });

  it("is loading until the start timeout", async () => {
    const { phone } = await startStalledParty();

    await advanceTime(startTimeoutMs - 1);

    expect(phone.getPlaybackState()).toMatchObject({ status: "loading", problem: null });
  });

  it("shows a problem after 10 s and keeps the queue", async () => {
    const { phone, server } = await startStalledParty();

    await advanceTime(10_000);

    expect(phone.getPlaybackState()).toMatchObject({ status: "stalled", problem: "startTimeout" });
    expect(phone.getPlaybackState().upcomingTracks).toHaveLength(20);
    expect(server.getPayloads("skip")).toEqual([]);
  });

  it("plays after Retry", async () => {
    const { phone } = await startStalledParty();
    await advanceTime(startTimeoutMs);
    phone.music.markNeverStarting(trackA.id, false);

    phone.playback.play();
    await advanceTime();

    expect(phone.getPlaybackState()).toMatchObject({ status: "playing", problem: null });
  });

  it("is loaded again with no tap", async () => {
    const { phone } = await startStalledParty();
    phone.music.markNeverStarting(trackA.id, false);

    await advanceTime(startTimeoutMs + timeoutRetryDelayMs);

    expect(phone.music.getAudibleCatalogId()).toBe(trackA.catalogId);
  });

  it("can be skipped", async () => {
    const { phone, server } = await startStalledParty();
    await advanceTime(startTimeoutMs);

    phone.playback.skip(trackA.id);
    await advanceTime();

    expect(phone.getPlaybackState()).toMatchObject({ status: "playing", problem: null });
    expect(server.room).toMatchObject({ nowPlayingId: trackB.id, isPlaying: true });
  });

  it("does not time out while paused", async () => {
    const { phone } = await startStalledParty();

    phone.playback.pause();
    await advanceTime(startTimeoutMs);

    expect(phone.getPlaybackState()).toMatchObject({ status: "paused", problem: null });
  });
});

describe("unplayable tracks", () => {
  const startUnplayableParty = (tracks: { id: string }[]) =>
    startParty({
      trackCount,
      arrange: ({ phone }) => tracks.forEach((track) => phone.music.markUnplayable(track.id)),
    });

  it("reports one as unplayable and starts the next", async () => {
    const { phone, server } = await startUnplayableParty([trackA]);

    const expected = [{ endedTrackId: trackA.id, reason: "unplayable", startedTrackId: trackB.id }];
    expect(server.getPayloads("skip")).toEqual(expected);
    expect(phone.music.getAudibleCatalogId()).toBe(trackB.catalogId);
  });

  it("pauses and tells the host after three in a row", async () => {
    const { phone, server } = await startUnplayableParty([trackA, trackB, trackC]);

    expect(phone.getPlaybackState()).toMatchObject({
      status: "paused",
      problem: "unplayableTracks",
    });
    expect(server.room).toMatchObject({ nowPlayingId: trackD.id, isPlaying: false });
    expect(phone.music.getPlayHistory()).toEqual([]);
  });

  it("continues with the fourth track on Play", async () => {
    const { phone } = await startUnplayableParty([trackA, trackB, trackC]);

    phone.playback.play();
    await advanceTime();

    expect(phone.music.getAudibleCatalogId()).toBe(trackD.catalogId);
    expect(phone.getPlaybackState().problem).toBeNull();
  });

  it("does not pause when a song played between them", async () => {
    const { phone } = await startUnplayableParty([trackA, trackB, trackD]);

    await finishSong(phone);

    expect(phone.getPlaybackState()).toMatchObject({ status: "playing", problem: null });
  });
});

describe("a network error", () => {
  const startOfflineLibraryParty = () =>
    startParty({ trackCount, arrange: ({ phone }) => phone.music.setNetworkAvailable(false) });

  it("leaves all 20 tracks queued", async () => {
    const { phone, server } = await startOfflineLibraryParty();

    await advanceTime(120_000);

    expect(phone.getPlaybackState()).toMatchObject({ status: "stalled", problem: "network" });
    expect(phone.getPlaybackState().upcomingTracks).toHaveLength(20);
    expect(server.getPayloads("skip")).toEqual([]);
  });

  it("stops the guests' progress bars", async () => {
    const { server } = await startOfflineLibraryParty();

    expect(server.room.isPlaying).toBe(false);
  });

  it("is retried with backoff", async () => {
    const { phone } = await startOfflineLibraryParty();
    const failedAt = Date.now();
    const actual: number[] = [];
    phone.music.subscribeToPlayback(() => actual.push(Date.now() - failedAt));

    await advanceTime(35_000);

    expect(actual).toEqual([1_000, 3_000, 7_000, 15_000, 25_000, 35_000]);
  });

  it("ends with no tap when the network returns", async () => {
    const { phone, server } = await startOfflineLibraryParty();
    await advanceTime(120_000);

    phone.music.setNetworkAvailable(true);
    await advanceTime(10_000);

    expect(phone.getPlaybackState()).toMatchObject({ status: "playing", problem: null });
    expect(server.room).toMatchObject({ nowPlayingId: trackA.id, isPlaying: true });
  });

  it("is retried as soon as the socket reconnects", async () => {
    const { phone, server } = await startOfflineLibraryParty();
    await advanceTime(15_000);
    server.closeConnection();
    phone.music.setNetworkAvailable(true);

    await acceptConnection(server);

    expect(phone.music.getAudibleCatalogId()).toBe(trackA.catalogId);
  });

  it("is not retried after Pause", async () => {
    const { phone } = await startOfflineLibraryParty();

    phone.playback.pause();
    phone.music.setNetworkAvailable(true);
    await advanceTime(60_000);

    expect(phone.music.getPlayHistory()).toEqual([]);
  });

  it("continues a broken stream at its position", async () => {
    const { phone } = await startParty();
    await advanceTime(4_000);
    await phone.music.clearSongCache();
    phone.music.setNetworkAvailable(false);
    await advanceTime(500);

    phone.music.setNetworkAvailable(true);
    await advanceTime(1_000);

    expect(phone.music.getAudibleCatalogId()).toBe(trackA.catalogId);
    expect(phone.music.getPositionMs()).toBe(4_000);
  });

  it("is assumed when the player goes silent with no event", async () => {
    const { phone } = await startParty();

    await phone.music.stopPlayback();
    await advanceTime(startTimeoutMs);

    expect(phone.getPlaybackState()).toMatchObject({ status: "stalled", problem: "network" });
  });
});

describe("an authorization error", () => {
  async function startUnauthorizedParty() {
    const party = await startParty({ trackCount });
    party.phone.music.setPermission("denied");
    await party.phone.music.clearSongCache();
    await advanceTime(500);
    return party;
  }

  it("keeps the queue and is not retried", async () => {
    const { phone, server } = await startUnauthorizedParty();
    const play = jest.spyOn(phone.music, "play");

    await advanceTime(120_000);

    expect(phone.getPlaybackState()).toMatchObject({ status: "stalled", problem: "unauthorized" });
    expect(play).not.toHaveBeenCalled();
    expect(server.getPayloads("skip")).toEqual([]);
  });

  it("ends on Retry once the library accepts the phone again", async () => {
    const { phone } = await startUnauthorizedParty();
    phone.music.setPermission("granted");

    phone.playback.play();
    await advanceTime();

    expect(phone.music.getAudibleCatalogId()).toBe(trackA.catalogId);
  });
});
