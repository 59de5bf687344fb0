import {
  acceptConnection,
  advanceTime,
  finishSong,
  startParty,
  trackA,
} from "../../dev/testing/room/scriptedParty";

const otherDevice = { hostDeviceId: "other-device" };

describe("another playback device", () => {
  it("stops this phone's player when it takes over, and says why", async () => {
    const { phone, server } = await startParty();

    server.commitChanges(otherDevice);

    expect(phone.music.getAudibleCatalogId()).toBeNull();
    expect(phone.getPlaybackState().problem).toBe("otherDevice");
  });

  it("is mirrored with no audio, download or report", async () => {
    const { phone, server } = await startParty({ room: otherDevice });

    await advanceTime(8_000);

    expect(phone.getPlaybackState()).toMatchObject({ status: "playing", track: { id: trackA.id } });
    expect(phone.playback.positionStore.getState().positionMs).toBe(8_000);
    expect(phone.music.getPlayHistory()).toEqual([]);
    expect(phone.music.getPreloadedCatalogIds()).toEqual([]);
    expect(server.commands).toEqual([]);
  });

  it("is not displaced by Play or Skip on this phone", async () => {
    const { phone, server } = await startParty({ room: otherDevice });

    phone.playback.play();
    phone.playback.skip(trackA.id);
    await advanceTime();

    expect(server.commands).toEqual([]);
    expect(phone.music.getPlayHistory()).toEqual([]);
  });

  it("hands over at its position on Play here", async () => {
    const { phone, server } = await startParty({
      room: { ...otherDevice, isPlaying: false, positionMs: 42_000 },
    });

    const claim = phone.playback.claimPlayback();
    server.commitChanges({ hostDeviceId: phone.secureStorage.items.get("deviceId") });
    await claim;
    await advanceTime();

    expect(phone.music.getAudibleCatalogId()).toBe(trackA.catalogId);
    expect(phone.music.getPositionMs()).toBe(42_000);
  });

  it("voids the advances that this phone made offline", async () => {
    const { phone, server } = await startParty();
    server.closeConnection();
    await finishSong(phone);
    server.room = { ...server.room, ...otherDevice };

    await acceptConnection(server);

    expect(server.commands).toEqual([]);
    expect(phone.getPlaybackState().track?.id).toBe(trackA.id);
  });
});
