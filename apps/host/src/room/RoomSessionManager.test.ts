import { buildRoom } from "@aux-populi/room-client/src/test";

import { testToken } from "../../dev/testing/FakeApi";
import {
  acceptConnection,
  advanceTime,
  finishSong,
  startParty,
  trackA,
  trackB,
} from "../../dev/testing/room/scriptedParty";

const hourMs = 3_600_000;

describe("after an app restart", () => {
  it("reopens paused at the stored position, with no network", async () => {
    const { phone } = await startParty();
    await advanceTime(30_000);

    await phone.launchApp();
    await advanceTime(1_000);

    expect(phone.getPlaybackState()).toMatchObject({ status: "paused", track: { id: trackA.id } });
    expect(phone.playback.positionStore.getState().positionMs).toBeCloseTo(30_000, -4);
    expect(phone.music.getAudibleCatalogId()).toBeNull();
  });

  it("continues from the stored position on Play", async () => {
    const { phone } = await startParty();
    await advanceTime(32_000);
    phone.playback.pause();
    await phone.launchApp();

    phone.playback.play();
    await advanceTime();

    expect(phone.music.getAudibleCatalogId()).toBe(trackA.catalogId);
    expect(phone.music.getPositionMs()).toBe(32_000);
  });

  it("sends the unreported advances first, and then the pause", async () => {
    const { phone, server } = await startParty();
    server.closeConnection();
    await finishSong(phone);

    await phone.launchApp();
    await acceptConnection(server);

    expect(server.commands).toMatchObject([
      { type: "skip", payload: { endedTrackId: trackA.id, startedTrackId: trackB.id } },
      { type: "pause", payload: { trackId: trackB.id } },
    ]);
  });

  it("does not return to a track whose end was just acknowledged", async () => {
    const { phone } = await startParty();
    await finishSong(phone);

    await phone.launchApp();

    expect(phone.getPlaybackState().track?.id).toBe(trackB.id);
  });

  it("keeps an idle room paused", async () => {
    const { phone } = await startParty({ trackCount: 0 });
    phone.playback.pause();

    await phone.launchApp();

    expect(phone.getPlaybackState().isPaused).toBe(true);
  });

  it("lets an idle room that was not paused play the next request", async () => {
    const { phone, server } = await startParty({ trackCount: 0 });
    await phone.launchApp();
    await acceptConnection(server);

    server.commitChanges({ nowPlayingId: trackB.id }, [{ ...trackB, status: "playing" }]);
    await advanceTime();

    expect(phone.music.getAudibleCatalogId()).toBe(trackB.catalogId);
  });

  it("connects with the same device id", async () => {
    const { phone, server } = await startParty();

    await phone.launchApp();
    await acceptConnection(server);

    const [firstUrl, secondUrl] = server.sockets.map((socket) => socket.url);
    expect(firstUrl).toMatch(/deviceId=[\w-]{21}/);
    expect(secondUrl).toBe(firstUrl);
  });

  it("reopens paused at the server's position when the saved room is unreadable", async () => {
    const { phone, server } = await startParty();
    const hostDeviceId = phone.secureStorage.items.get("deviceId");
    server.room = { ...server.room, hostDeviceId, positionMs: 25_000 };
    phone.storage.items.set("openRoom.v1", "{");
    await phone.launchApp();

    phone.manager.openRoom(server.room);
    await acceptConnection(server);

    expect(phone.getPlaybackState().status).toBe("paused");
    expect(phone.playback.positionStore.getState().positionMs).toBe(25_000);
  });

  it("does not reopen a room that expired meanwhile", async () => {
    const { phone } = await startParty();
    jest.setSystemTime(Date.now() + 24 * hourMs);

    await phone.launchApp();

    expect(phone.manager.store.getState()).toMatchObject({
      status: "closed",
      endReason: "expired",
    });
  });
});

describe("opening", () => {
  it("keeps the session when the open room is opened again", async () => {
    const { phone, server } = await startParty();
    const expected = phone.session;

    phone.manager.openRoom(server.room);

    expect(phone.session).toBe(expected);
  });

  it("stops the music of the previous room", async () => {
    const { phone } = await startParty();

    phone.manager.openRoom(buildRoom({ id: "next-room" }));

    expect(phone.music.getAudibleCatalogId()).toBeNull();
    expect(phone.getPlaybackState().status).toBe("idle");
  });

  it("opens a room that arrives while storage is being read", async () => {
    const { phone } = await startParty();
    phone.manager.closeRoom();
    phone.manager.stop();

    const start = phone.manager.start(testToken);
    phone.manager.openRoom(buildRoom({ id: "next-room" }));
    await start;

    expect(phone.session.client.store.getState().roomState?.room.id).toBe("next-room");
  });

  it("plays on when storage fails, and reports the error", async () => {
    const { phone } = await startParty();
    const error = new Error("disk is full");
    jest.spyOn(phone.storage, "setItem").mockRejectedValue(error);

    await finishSong(phone);

    expect(phone.music.getAudibleCatalogId()).toBe(trackB.catalogId);
    expect(phone.reportedErrors).toContain(error);
  });
});

describe("ending", () => {
  it.each([
    [4501, "ended"],
    [4502, "expired"],
    [4504, "roomNotFound"],
    [4505, "invalidToken"],
  ])("turns close code %i into the reason %s", async (closeCode, endReason) => {
    const { phone, server } = await startParty();

    server.closeConnection(closeCode);

    expect(phone.manager.store.getState()).toMatchObject({ status: "closed", endReason });
  });

  it("stops the music and erases the downloads and the saved room", async () => {
    const { phone, server } = await startParty();

    server.closeConnection(4501);
    await advanceTime(10_000);

    expect(phone.music.getAudibleCatalogId()).toBeNull();
    expect(phone.music.getPreloadedCatalogIds()).toEqual([]);
    expect([...phone.storage.items.keys()].filter((key) => key !== "roomDefaults")).toEqual([]);
  });

  it("leaves no timer running", async () => {
    const { phone } = await startParty();

    phone.manager.closeRoom();

    expect(jest.getTimerCount()).toBe(0);
  });

  it("ignores a stale response that names the room", async () => {
    const { phone, server } = await startParty();
    server.closeConnection(4501);

    phone.manager.openRoom(server.room);

    expect(phone.manager.store.getState().status).toBe("closed");
  });

  it("expires at expiresAt while offline", async () => {
    const expiresAt = new Date(Date.now() + 60_000).toISOString();
    const { phone, server } = await startParty({ room: { expiresAt } });
    server.closeConnection();

    await advanceTime(60_000);

    expect(phone.manager.store.getState()).toMatchObject({
      status: "closed",
      endReason: "expired",
    });
  });

  it("measures expiry on the server's clock", async () => {
    const { phone, server } = await startParty();
    const serverTime = new Date().toISOString();
    jest.setSystemTime(Date.now() + 30 * hourMs);
    server.sendEvent({ type: "heartbeat", payload: { serverTime } });

    phone.session.handleTick();

    expect(phone.manager.store.getState().status).toBe("open");
  });
});

describe("room defaults", () => {
  const settings = {
    isFallbackEnabled: false,
    isExplicitBlocked: true,
    maxDurationMs: 600_000,
    repeatCooldownMs: hourMs,
    isLocked: true,
    areRequestsPaused: true,
  };

  it("carries over the theme and settings, but not the lock or paused requests", async () => {
    const { phone, server } = await startParty();
    server.commitChanges({ theme: "lagoon", settings });
    server.closeConnection(4501);

    await phone.launchApp();
    await advanceTime();

    expect(phone.manager.defaultsStore.getState()).toMatchObject({
      theme: "lagoon",
      settings: { ...settings, isLocked: false, areRequestsPaused: false },
    });
  });

  it("carries over the fallback playlist", async () => {
    const { phone } = await startParty();
    const expected = { playlistId: "dinner", name: "Dinner" };
    phone.manager.defaultsStore.getState().setFallbackPlaylist(expected);

    await phone.launchApp();
    await advanceTime();

    expect(phone.manager.defaultsStore.getState().fallbackPlaylist).toEqual(expected);
  });
});
