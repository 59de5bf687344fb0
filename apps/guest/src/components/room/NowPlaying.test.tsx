import { buildRoom, buildTrack } from "@aux-populi/room-client/src/test";
import { fireEvent, screen } from "@testing-library/react";
import { describe, expect, it } from "vitest";

import { advanceTime, renderRoom } from "../../test/renderApp";

const playingTrack = buildTrack("now", { status: "playing", requestedBy: "maya" });
const getNowPlaying = () => screen.getByRole("region", { name: "Now playing" });
const getProgress = () => Number(screen.getByRole("progressbar").getAttribute("aria-valuenow"));

describe("Now Playing", () => {
  it("names the track and its requester", async () => {
    await renderRoom({ room: { nowPlayingId: "now" }, tracks: [playingTrack] });

    expect(getNowPlaying()).toHaveTextContent("Title nowArtist now · from Maya");
  });

  it("advances the progress between the host's reports", async () => {
    await renderRoom({ room: { nowPlayingId: "now" }, tracks: [playingTrack] });

    await advanceTime(91_000);

    expect(getProgress()).toBeGreaterThanOrEqual(50);
  });

  it("shows the right progress on a phone whose clock is an hour fast", async () => {
    const serverTime = new Date(Date.now() - 3_600_000).toISOString();
    const room = { nowPlayingId: "long", positionMs: 1_800_000, positionReportedAt: serverTime };
    const tracks = [buildTrack("long", { status: "playing", durationMs: 7_200_000 })];

    await renderRoom({ room, tracks, serverTime });

    expect(getProgress()).toBe(25);
  });

  it("holds the progress while paused", async () => {
    const room = { nowPlayingId: "now", isPlaying: false, positionMs: 45_000 };
    await renderRoom({ room, tracks: [playingTrack] });

    await advanceTime(30_000);

    expect(getProgress()).toBe(25);
  });

  it("announces a new song in a live region", async () => {
    const { commitEvents } = await renderRoom();

    commitEvents({
      type: "skip",
      payload: { room: buildRoom({ nowPlayingId: "now" }), tracks: [playingTrack] },
    });

    expect(screen.getByText("Now playing: Title now")).toHaveRole("status");
  });

  it("replaces a cover that fails to load with the tile", async () => {
    const track = { ...playingTrack, artworkUrl: "/artwork/room/cover" };
    await renderRoom({ room: { nowPlayingId: "now" }, tracks: [track] });

    fireEvent.error(getNowPlaying().querySelector("img")!);

    expect(getNowPlaying().querySelector("img")).toBeNull();
  });
});
