import { buildTrack } from "@aux-populi/room-client/src/test";
import { act, fireEvent, screen } from "@testing-library/react";
import { describe, expect, it } from "vitest";

import { getButton, getTitles, renderRoom } from "../../test/renderApp";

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

  it("shows a new track at once after a heartbeat", async () => {
    const { server, commitEvents } = await renderRoom();
    const serverTime = new Date().toISOString();
    act(() => server.sendEvent({ type: "heartbeat", payload: { serverTime } }));

    commitEvents({ type: "request", payload: { tracks: [buildTrack("a")] } });

    expect(getTitles("Queue")).toEqual(["Title a"]);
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
