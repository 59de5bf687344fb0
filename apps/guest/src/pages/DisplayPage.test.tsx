import { buildBattle, buildRoom, buildTrack } from "@aux-populi/room-client/src/test";
import { fireEvent, screen } from "@testing-library/react";
import { expect, it, vi } from "vitest";

import { revealDurationMs } from "../components/display/WinnerReveal";
import {
  advanceTime,
  getTitles,
  renderApp,
  roomCode,
  type SnapshotOverrides,
} from "../test/renderApp";

const battleRoom: SnapshotOverrides = {
  room: { mode: "battle", battleId: "battle" },
  battle: buildBattle(),
  tracks: ["a", "b"].map((id) => buildTrack(id, { status: "battling" })),
};

async function renderDisplay(overrides?: SnapshotOverrides) {
  const requestWakeLock = vi.fn(async () => ({ release: vi.fn() }));
  Object.assign(navigator, { wakeLock: { request: requestWakeLock } });
  const app = renderApp(`/r/${roomCode}/display#display-token`);
  await app.acceptConnection({ viewer: { role: "display", votedTrackIds: [] }, ...overrides });
  return { ...app, requestWakeLock };
}

it("connects with the token in the URL fragment", async () => {
  const { server } = await renderDisplay();

  expect(server.sockets[0]?.url).toContain("token=display-token");
});

it("explains a link without a token", async () => {
  renderApp(`/r/${roomCode}/display`);

  expect(await screen.findByText("This link doesn't work")).toBeVisible();
});

it("connects when the link is corrected in the same tab", async () => {
  const { server, waitForConnection } = renderApp(`/r/${roomCode}/display`);
  await screen.findByText("This link doesn't work");

  window.location.hash = "display-token";

  await waitForConnection();
  expect(server.sockets[0]?.url).toContain("token=display-token");
});

it("shows the next three tracks", async () => {
  const tracks = ["a", "b", "c", "d"].map((id, sequence) => buildTrack(id, { sequence }));

  await renderDisplay({ tracks });

  expect(getTitles("Queue")).toEqual(["Title a", "Title b", "Title c"]);
});

it("requests the wake lock again when the page becomes visible", async () => {
  const { requestWakeLock } = await renderDisplay();

  fireEvent(document, new Event("visibilitychange"));

  expect(requestWakeLock).toHaveBeenCalledTimes(2);
});

it("reveals the winner of a battle that a skip replaces at once", async () => {
  const { commitEvents } = await renderDisplay(battleRoom);
  const battle = buildBattle({ status: "decided", winnerTrackId: "b", votesA: 1, votesB: 3 });

  commitEvents(
    { type: "battleResult", payload: { battle } },
    { type: "skip", payload: { room: buildRoom({ mode: "battle" }) } },
  );

  expect(screen.getByText("🏆 Wins 3 to 1")).toBeVisible();
});

it("ends the reveal by itself", async () => {
  const { commitEvents } = await renderDisplay(battleRoom);
  const battle = buildBattle({ status: "decided", winnerTrackId: "a" });
  commitEvents({ type: "battleResult", payload: { battle } });

  await advanceTime(revealDurationMs);

  expect(screen.queryByText(/Wins/)).toBeNull();
});
