import { heartbeatIntervalMs } from "@aux-populi/room-client/src/RoomSocket";

import {
  acceptConnection,
  advanceTime,
  buildSongTrack,
  finishSong,
  startParty,
  trackA,
  trackB,
  trackC,
  trackD,
} from "../../dev/testing/room/scriptedParty";

async function startOfflineParty(trackCount = 8) {
  const party = await startParty({ trackCount });
  party.server.closeConnection();
  party.phone.music.setNetworkAvailable(false);
  return party;
}

describe("while offline", () => {
  it("plays on through the downloaded tracks, in the last order received", async () => {
    const { phone } = await startOfflineParty();

    for (let songCount = 0; songCount < 3; songCount++) await finishSong(phone);

    const expected = [trackA, trackB, trackC, trackD].map((track) => track.catalogId);
    expect(phone.music.getPlayHistory()).toEqual(expected);
  });

  it("shows the audible track and what follows it", async () => {
    const { phone } = await startOfflineParty(4);

    await finishSong(phone);

    const expected = { track: trackB, upcomingTracks: [trackC, trackD] };
    expect(phone.getPlaybackState()).toMatchObject(expected);
  });

  it("keeps the queue at the first track that it cannot load", async () => {
    const { phone } = await startOfflineParty();

    for (let songCount = 0; songCount < 4; songCount++) await finishSong(phone);
    await advanceTime(60_000);

    const expected = { track: { id: buildSongTrack(4).id }, problem: "network" };
    expect(phone.getPlaybackState()).toMatchObject(expected);
    expect(phone.getPlaybackState().upcomingTracks).toHaveLength(3);
  });
});

describe("on reconnecting", () => {
  it("reports each advance in order, before anything else", async () => {
    const { phone, server } = await startOfflineParty();
    await finishSong(phone);
    phone.playback.skip(trackB.id);

    await acceptConnection(server);

    expect(server.commands).toMatchObject([
      { type: "skip", payload: { endedTrackId: trackA.id, startedTrackId: trackB.id } },
      { type: "skip", payload: { endedTrackId: trackB.id, startedTrackId: trackC.id } },
      { type: "play", payload: { trackId: trackC.id } },
    ]);
  });

  it("does not restart the audible song, whatever the snapshot names next", async () => {
    const { phone, server } = await startOfflineParty();
    await finishSong(phone);
    server.room.nextTrackId = trackD.id;

    await acceptConnection(server);

    expect(phone.music.getPlayHistory()).toEqual([trackA.catalogId, trackB.catalogId]);
    expect(server.room.nowPlayingId).toBe(trackB.id);
  });

  it("keeps playing a track that the snapshot no longer holds", async () => {
    const { phone, server } = await startOfflineParty();
    await finishSong(phone);
    server.tracks = server.tracks.filter((track) => track.id !== trackB.id);
    server.shouldRespond = false;

    await acceptConnection(server);

    expect(phone.getPlaybackState()).toMatchObject({ status: "playing", track: trackB });
  });

  it("reports a pause that happened offline", async () => {
    const { phone, server } = await startOfflineParty();
    phone.playback.pause();

    await acceptConnection(server);

    expect(server.room.isPlaying).toBe(false);
    expect(phone.music.getAudibleCatalogId()).toBeNull();
  });

  it("plays a request that the server held", async () => {
    const { phone, server } = await startParty({ trackCount: 0 });
    server.closeConnection();
    server.room.nowPlayingId = trackB.id;
    server.tracks = [{ ...trackB, status: "playing" }];

    await acceptConnection(server);

    expect(phone.music.getAudibleCatalogId()).toBe(trackB.catalogId);
  });
});

describe("while Android suspends timers", () => {
  it("sends the heartbeat from a player event", async () => {
    const { phone, server } = await startParty();
    jest.setSystemTime(Date.now() + heartbeatIntervalMs);

    phone.music.seekTo(heartbeatIntervalMs);

    expect(server.heartbeatCount).toBe(1);
  });

  it("replaces a dead socket from a player event", async () => {
    const { phone, server } = await startParty();
    server.shouldAnswerHeartbeats = false;

    for (const positionMs of [1_000, 2_000]) {
      jest.setSystemTime(Date.now() + heartbeatIntervalMs);
      phone.music.seekTo(positionMs);
    }

    expect(phone.session.client.store.getState().status).toBe("reconnecting");
  });
});
