import {
  advanceTime,
  finishSong,
  startParty,
  trackA,
  trackB,
  trackC,
  trackD,
  buildSongTrack,
} from "../../dev/testing/room/scriptedParty";

describe("starting", () => {
  it("plays the seed when a new room opens", async () => {
    const { phone } = await startParty();

    expect(phone.music.getAudibleCatalogId()).toBe(trackA.catalogId);
    expect(phone.getPlaybackState()).toMatchObject({ status: "playing", track: { id: trackA.id } });
  });

  it("hands the title and artist to the lock screen", async () => {
    const { phone } = await startParty();
    const play = jest.spyOn(phone.music, "play");

    await finishSong(phone);

    const expected = { title: trackB.title, artist: trackB.artist };
    expect(play.mock.calls[0][1]?.metadata).toEqual(expected);
  });

  it("plays a request at once in an idle room", async () => {
    const { phone, server } = await startParty({ trackCount: 0 });

    server.commitChanges({ nowPlayingId: trackB.id }, [{ ...trackB, status: "playing" }]);
    await advanceTime();

    expect(phone.music.getAudibleCatalogId()).toBe(trackB.catalogId);
  });

  it("reports the pause of an idle room", async () => {
    const { phone, server } = await startParty({ trackCount: 0 });

    phone.playback.pause();
    await advanceTime();

    expect(server.getPayloads("pause")).toEqual([{}]);
    expect(phone.getPlaybackState()).toMatchObject({ status: "idle", isPaused: true });
  });

  it("holds back a request that crosses the pause of an idle room", async () => {
    const { phone, server } = await startParty({ trackCount: 0 });

    phone.playback.pause();
    server.commitChanges({ nowPlayingId: trackB.id }, [{ ...trackB, status: "playing" }]);
    await advanceTime();

    expect(phone.music.getPlayHistory()).toEqual([]);
  });

  it("reports Play in a paused idle room, so that the server starts a track", async () => {
    const { phone, server } = await startParty({ trackCount: 0, room: { isPlaying: false } });

    phone.playback.play();
    await advanceTime();

    expect(server.getPayloads("play")).toEqual([{}]);
  });
});

describe("advancing", () => {
  it("starts the next track before the server responds", async () => {
    const { phone, server } = await startParty();
    server.shouldRespond = false;

    await finishSong(phone);

    expect(phone.music.getAudibleCatalogId()).toBe(trackB.catalogId);
  });

  it("starts the track that the server named last", async () => {
    const { phone, server } = await startParty();
    server.commitChanges({ nextTrackId: trackD.id });

    await finishSong(phone);

    const expected = [{ endedTrackId: trackA.id, reason: "ended", startedTrackId: trackD.id }];
    expect(server.getPayloads("skip")).toEqual(expected);
  });

  it("goes idle and lets the server select when it knows no next track", async () => {
    const { phone, server } = await startParty({ trackCount: 1 });

    await finishSong(phone);

    expect(server.getPayloads("skip")).toEqual([{ endedTrackId: trackA.id, reason: "ended" }]);
    expect(phone.getPlaybackState()).toMatchObject({ status: "idle", track: null });
  });

  it("does not restart the next track when the server confirms it", async () => {
    const { phone } = await startParty();

    await finishSong(phone);
    await advanceTime(20_000);

    expect(phone.music.getPlayHistory()).toEqual([trackA.catalogId, trackB.catalogId]);
  });

  it("advances once for a repeated skip", async () => {
    const { phone, server } = await startParty();

    phone.playback.skip(trackA.id);
    phone.playback.skip(trackA.id);
    await advanceTime();

    const expected = [{ endedTrackId: trackA.id, reason: "skipped", startedTrackId: trackB.id }];
    expect(server.getPayloads("skip")).toEqual(expected);
  });

  it("advances once for a skip that races the natural end", async () => {
    const { phone } = await startParty();

    phone.music.finishSong();
    phone.playback.skip(trackA.id);
    await advanceTime();

    expect(phone.music.getAudibleCatalogId()).toBe(trackB.catalogId);
    expect(phone.getPlaybackState().upcomingTracks).toEqual([trackC, trackD]);
  });

  it("starts the next track when a paused one is skipped", async () => {
    const { phone, server } = await startParty();
    phone.playback.pause();
    await advanceTime();

    phone.playback.skip(trackA.id);
    await advanceTime();

    expect(phone.music.getAudibleCatalogId()).toBe(trackB.catalogId);
    expect(server.room.isPlaying).toBe(true);
  });

  it("silences the last track when it is skipped", async () => {
    const { phone } = await startParty({ trackCount: 1 });

    phone.playback.skip(trackA.id);
    await advanceTime();

    expect(phone.music.getAudibleCatalogId()).toBeNull();
  });

  it("plays the same song again when it is the next track", async () => {
    const { phone, server } = await startParty({ trackCount: 1 });
    server.commitChanges({}, [{ ...trackA, id: "encore" }]);

    await finishSong(phone);

    expect(phone.music.getPlayHistory()).toEqual([trackA.catalogId, trackA.catalogId]);
  });

  it("sends a rejected advance again after a delay", async () => {
    const { phone, server } = await startParty();
    server.getRejectionCode = () => "unavailable";
    await finishSong(phone);
    server.getRejectionCode = () => undefined;

    await advanceTime(2_000);

    expect(server.getPayloads("skip")).toHaveLength(2);
    expect(server.room.nowPlayingId).toBe(trackB.id);
  });
});

describe("preloading", () => {
  it("keeps the current and the next three tracks downloaded", async () => {
    const { phone } = await startParty({ trackCount: 8 });

    await finishSong(phone);

    const expected = [1, 2, 3, 4].map((index) => buildSongTrack(index).catalogId);
    expect(phone.music.getPreloadedCatalogIds()).toEqual(expected);
  });

  it("follows a change of order", async () => {
    const { phone, server } = await startParty();

    server.commitChanges({ nextTrackId: trackD.id });

    const expected = [trackA, trackD, trackB, trackC].map((track) => track.catalogId);
    expect(phone.music.getPreloadedCatalogIds()).toEqual(expected);
  });

  it("retries a download that failed", async () => {
    const { phone, server } = await startParty({ trackCount: 1 });
    phone.music.setNetworkAvailable(false);
    server.commitChanges({}, [trackB]);
    phone.music.setNetworkAvailable(true);

    await advanceTime(30_000);

    expect(phone.music.getPreloadedCatalogIds()).toContain(trackB.catalogId);
  });
});
