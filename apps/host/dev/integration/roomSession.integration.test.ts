import { catalog } from "@aux-populi/e2e/support/catalog";
import { getCurrentTrack, getPlayedTracks, getQueue } from "@aux-populi/room-client";
import { describe, expect, it } from "vitest";

import { fakePlaylists } from "../music/fakeCatalog";
import type { TestPhone } from "../testing/room/TestPhone";
import { LiveParty, waitUntil, waitUntilReported } from "./LiveParty";

const [seed, songB, songC, songD] = catalog;

const waitForAudio = (phone: TestPhone, catalogId: string) =>
  waitUntil(() => expect(phone.music.getAudibleCatalogId()).toBe(catalogId));

const waitForServerTrack = (party: LiveParty, catalogId: string) =>
  waitUntil(() => expect(getCurrentTrack(party.getServerState())?.catalogId).toBe(catalogId));

const getServerHistory = (party: LiveParty) =>
  getPlayedTracks(party.getServerState()).map((track) => track.catalogId);

async function startPartyWithQueue() {
  const party = await LiveParty.start({ seed });
  await party.enqueueSongs([songB, songC, songD].map((song) => song.catalogId));
  await waitForAudio(party.phone, seed.catalogId);
  return party;
}

async function playToEnd(phone: TestPhone, catalogId: string) {
  await waitForAudio(phone, catalogId);
  phone.music.finishSong();
}

describe("online", () => {
  it("plays a song that a guest found through the phone", async () => {
    const party = await LiveParty.start();

    await party.observer.requestSong(songB.title);

    await waitForAudio(party.phone, songB.catalogId);
  });

  it("serves a guest the cover from the phone's library", async () => {
    const party = await LiveParty.start({ seed });
    const { artworkUrl } = await party.observer.waitForTrack(seed.title);

    const response = await fetch(`${party.server.url}${artworkUrl}`);

    const expected = await party.phone.music.getArtwork(seed.catalogId);
    expect(await response.arrayBuffer()).toEqual(await expected.arrayBuffer());
  });

  it("closes a battle at its closing position and plays the winner", async () => {
    const party = await LiveParty.start({ seed, mode: "battle" });
    const rival = await party.joinGuest("Rival");
    await party.observer.requestSong(songB.title);
    await rival.requestSong(songC.title);
    await rival.voteForSong(songC.title);

    party.phone.music.seekTo(seed.durationMs - 15_000);
    await waitUntil(() =>
      expect(party.phone.session.client.store.getState().battleResult).not.toBeNull(),
    );
    party.phone.music.finishSong();

    await waitForServerTrack(party, songC.catalogId);
    expect(party.phone.music.getAudibleCatalogId()).toBe(songC.catalogId);
  });

  it("plays neither an explicit nor a blocked song of the fallback playlist", async () => {
    const party = await LiveParty.start({ seed });
    const { client } = party.phone.session;
    const playlist = fakePlaylists[2];
    const [, blockedId, expectedId] = playlist.catalogIds;
    party.phone.manager.defaultsStore.getState().setFallbackPlaylist(playlist);
    await party.enqueueSongs([blockedId]);
    const trackId = party.phone.getPlaybackState().upcomingTracks[0].id;
    await client.sendCommand("remove", { trackId, shouldBlock: true });

    await client.sendCommand("settings", { isExplicitBlocked: true, isFallbackEnabled: true });
    await playToEnd(party.phone, seed.catalogId);

    await waitForAudio(party.phone, expectedId);
    expect(party.phone.music.getPlayHistory()).toEqual([seed.catalogId, expectedId]);
  });

  it("moves playback to a second phone only on Play here", async () => {
    const party = await startPartyWithQueue();
    const secondPhone = await party.openSecondPhone();
    expect(secondPhone.getPlaybackState().problem).toBe("otherDevice");

    await secondPhone.playback.claimPlayback();

    await waitForAudio(secondPhone, seed.catalogId);
    await waitUntil(() => expect(party.phone.getPlaybackState().problem).toBe("otherDevice"));
    expect(party.phone.music.getAudibleCatalogId()).toBeNull();
  });

  it("ends the session when the room expires", async () => {
    const party = await startPartyWithQueue();

    await party.server.advanceClock(24 * 3_600_000);

    await waitUntil(() => expect(party.phone.manager.store.getState().endReason).toBe("expired"));
    expect(party.phone.music.getAudibleCatalogId()).toBeNull();
  });
});

describe("after a dropout", () => {
  it("makes the server agree with what was heard, although the votes changed", async () => {
    const party = await startPartyWithQueue();
    await party.disconnectPhone();
    await party.observer.voteForSong(songD.title);
    await playToEnd(party.phone, seed.catalogId);
    await playToEnd(party.phone, songB.catalogId);

    await party.reconnectPhone();

    await waitForServerTrack(party, songC.catalogId);
    expect(getServerHistory(party)).toEqual([seed.catalogId, songB.catalogId]);
    expect(party.phone.music.getPlayHistory()).toEqual([
      ...getServerHistory(party),
      songC.catalogId,
    ]);
  });

  it("keeps a song audible that its guest withdrew meanwhile", async () => {
    const party = await LiveParty.start({ seed });
    await party.observer.requestSong(songB.title);
    await waitUntil(() => expect(party.phone.getPlaybackState().upcomingTracks).toHaveLength(1));
    await party.disconnectPhone();
    const { id: trackId } = await party.observer.waitForTrack(songB.title);
    await party.observer.client.sendCommand("withdraw", { trackId });
    await playToEnd(party.phone, seed.catalogId);

    await party.reconnectPhone();

    await waitForServerTrack(party, songB.catalogId);
    expect(party.phone.music.getPlayHistory()).toEqual([seed.catalogId, songB.catalogId]);
  });

  it("advances once when the acknowledgment of an advance was lost", async () => {
    const party = await startPartyWithQueue();
    party.network.dropResponses();
    await playToEnd(party.phone, seed.catalogId);
    await party.disconnectPhone();

    await party.reconnectPhone();

    await waitForServerTrack(party, songB.catalogId);
    expect(getQueue(party.getServerState())).toHaveLength(2);
  });

  it("reports the advances of an earlier run of the app, and stays paused", async () => {
    const party = await startPartyWithQueue();
    await party.disconnectPhone();
    await playToEnd(party.phone, seed.catalogId);
    await waitForAudio(party.phone, songB.catalogId);
    party.network.reconnect();

    await party.phone.launchApp();
    await waitUntilReported(party.phone);

    await waitForServerTrack(party, songB.catalogId);
    await waitUntil(() => expect(party.getServerState().room.isPlaying).toBe(false));
    expect(party.phone.music.getAudibleCatalogId()).toBeNull();
  });
});
