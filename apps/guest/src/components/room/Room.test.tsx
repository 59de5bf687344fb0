import { buildGuest, buildRoom, buildTrack } from "@aux-populi/room-client/src/test";
import { fireEvent, screen, within } from "@testing-library/react";
import { describe, expect, it } from "vitest";

import { advanceTime, getButton, getTitles, renderRoom } from "../../test/renderApp";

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

describe("notices", () => {
  it("shows a pending mode", async () => {
    await renderRoom({ room: { pendingMode: "battle" } });

    expect(screen.getByText("Battle starts after this song.")).toBeVisible();
  });

  it("tells the viewer when their track is next", async () => {
    const tracks = [buildTrack("a", { requestedBy: "sam" })];

    await renderRoom({ room: { nextTrackId: "a" }, tracks });

    expect(screen.getByText("Your song is next!")).toBeVisible();
  });

  it("keeps votes enabled while the host is disconnected", async () => {
    await renderRoom({ room: { hostStatus: "disconnected" }, tracks: [buildTrack("a")] });

    expect(screen.getByText("Host disconnected.")).toBeVisible();
    expect(getButton(/^Vote for Title a/)).toBeEnabled();
  });
});

describe("connection", () => {
  it("disables votes while reconnecting", async () => {
    const { closeConnection } = await renderRoom({ tracks: [buildTrack("a")] });

    await closeConnection();

    expect(screen.getByText("Reconnecting…")).toBeVisible();
    expect(getButton(/^Vote for Title a/)).toBeDisabled();
  });

  it("enables votes again after the next snapshot", async () => {
    const { closeConnection, acceptConnection } = await renderRoom();
    await closeConnection();

    await acceptConnection({ tracks: [buildTrack("a")] });

    expect(getButton(/^Vote for Title a/)).toBeEnabled();
  });

  it("probes the socket when the page becomes visible", async () => {
    const { server } = await renderRoom();

    fireEvent(document, new Event("visibilitychange"));

    expect(server.heartbeatCount).toBe(1);
  });

  it.each([
    [4500, "You were removed"],
    [4501, "The party has ended"],
    [4502, "The party has ended"],
    [4504, "The party has ended"],
    [4506, "You left the party"],
  ])("replaces the room after close code %i", async (closeCode, expectedTitle) => {
    const { closeConnection } = await renderRoom();

    await closeConnection(closeCode);

    expect(screen.getByRole("heading", { name: expectedTitle })).toHaveFocus();
  });
});

describe("tabs", () => {
  it("lists the viewer first, then streaks, and no guest who left", async () => {
    const guests = [
      buildGuest("maya"),
      buildGuest("theo", { streak: 2 }),
      buildGuest("gone", { status: "left" }),
      buildGuest("sam"),
    ];
    const { user } = await renderRoom({ guests });

    await user.click(screen.getByRole("tab", { name: "Crew" }));

    const actualNames = screen.getAllByTestId("name").map((name) => name.textContent);
    expect(actualNames).toEqual(["sam", "theo", "maya"]);
    expect(screen.getAllByRole("listitem")[1]).toHaveTextContent("🔥×2");
  });

  it("lists played tracks newest first", async () => {
    const tracks = [1, 2].map((playIndex) =>
      buildTrack(`${playIndex}`, { status: "played", playIndex }),
    );
    const { user } = await renderRoom({ tracks });

    await user.click(screen.getByRole("tab", { name: "Played" }));

    expect(getTitles("Played")).toEqual(["Title 2", "Title 1"]);
  });

  it("moves between tabs with the arrow keys", async () => {
    const { user } = await renderRoom();
    await user.click(screen.getByRole("tab", { name: "Up next" }));

    await user.keyboard("{ArrowLeft}");

    expect(screen.getByRole("tab", { name: "Played", selected: true })).toHaveFocus();
  });
});

describe("Leave", () => {
  async function openLeaveSheet() {
    const app = await renderRoom();
    await app.user.click(screen.getByRole("tab", { name: "Crew" }));
    await app.user.click(getButton("Leave"));
    return { ...app, sheet: within(screen.getByRole("alertdialog")) };
  }

  it("sends the command after a confirmation", async () => {
    const { user, server, sheet } = await openLeaveSheet();

    await user.click(sheet.getByRole("button", { name: "Leave" }));

    expect(server.commands).toMatchObject([{ type: "leave" }]);
  });

  it("cancels on Escape and restores the focus", async () => {
    const { user, server } = await openLeaveSheet();

    await user.keyboard("{Escape}");

    expect(server.commands).toEqual([]);
    expect(getButton("Leave")).toHaveFocus();
  });

  it("keeps the focus inside the sheet", async () => {
    const { user, sheet } = await openLeaveSheet();

    await user.tab();

    expect(sheet.getByRole("button", { name: "Leave" })).toHaveFocus();
  });
});
