import { buildGuest, buildRoom, buildSnapshot, buildTrack } from "@aux-populi/room-client/src/test";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildAccount } from "../../../dev/testing/FakeApi";
import { buildPartySnapshot } from "../../../dev/testing/partySnapshot";
import {
  advanceTime,
  createFakes,
  pressButton,
  renderApp,
  renderRoom,
} from "../../../dev/testing/renderApp";

const endRoomRoute = "DELETE /rooms/K7MQ4X";

describe("Home with no room", () => {
  it("shows the empty state and leads to Create Room", async () => {
    const app = await renderApp("/");
    expect(screen.getByText("No room running.")).toBeOnTheScreen();

    await pressButton("Start Room");

    await app.waitForRoute("/create-room");
  });

  it("shows a skeleton, not the empty state, until the server responds", async () => {
    const fakes = createFakes();
    fakes.api.stallRoute("GET /account/room");

    await renderApp("/", fakes);

    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
    expect(screen.queryByText("No room running.")).toBeNull();
  });

  it("recovers from an unreachable server on Retry", async () => {
    const fakes = createFakes();
    fakes.api.disconnectNetwork();
    await renderApp("/", fakes);
    expect(screen.getByText("Can't reach the server.")).toBeOnTheScreen();

    fakes.api.resetHandlers();
    fireEvent.press(screen.getByLabelText("Retry"));

    expect(await screen.findByText("No room running.")).toBeOnTheScreen();
    expect(screen.getByText("Free rooms fit 8 guests")).toBeOnTheScreen();
  });

  it("shows an active pass with its expiry and no Upgrade", async () => {
    const account = buildAccount({ passActive: true, passExpiresAt: "2031-03-15T12:00:00" });

    await renderApp("/", createFakes({ account }));

    expect(screen.getByText("Active until Mar 15, 2031")).toBeOnTheScreen();
    expect(screen.queryByText("Upgrade")).toBeNull();
  });
});

describe("Home with a room", () => {
  it("shows the room's code, mode, guest count and current song", async () => {
    const snapshot = buildSnapshot({
      room: buildRoom({ nowPlayingId: "a" }),
      guests: [buildGuest("maya"), buildGuest("theo"), buildGuest("sam", { status: "left" })],
      tracks: [buildTrack("a", { status: "playing", catalogId: "orbit-me", title: "Orbit Me" })],
    });

    await renderRoom("/", snapshot);

    expect(screen.getByText("K7MQ4X · Voting · 2 / 8 guests")).toBeOnTheScreen();
    expect(screen.getByText("Orbit Me")).toBeOnTheScreen();
  });

  it("counts down to the expiry", async () => {
    const expiresAt = new Date(Date.now() + 61 * 60_000).toISOString();
    await renderRoom("/", buildSnapshot({ room: buildRoom({ expiresAt }) }));
    expect(screen.getByText("Ends in 1 h 1 min")).toBeOnTheScreen();

    await advanceTime(2 * 60_000);

    expect(screen.getByText("Ends in 59 min")).toBeOnTheScreen();
  });

  it("marks the room as offline when the connection drops", async () => {
    const app = await renderRoom("/");

    act(() => app.server.closeConnection());

    expect(await screen.findByText("Offline")).toBeOnTheScreen();
  });

  it("opens the room from its card", async () => {
    const app = await renderRoom("/");

    await pressButton(/Rooftop Friday/);

    await app.waitForRoute("/room");
  });

  it("offers the open room on Start Room", async () => {
    const app = await renderRoom("/");

    await pressButton("Start Room");
    await pressButton("Open my room");

    await app.waitForRoute("/room");
  });

  it("ends the open room before Create Room", async () => {
    const app = await renderRoom("/");

    await pressButton("Start Room");
    await pressButton("End it and start over");

    await app.waitForRoute("/create-room");
    expect(app.api.room).toBeNull();
  });

  it("offers the set list before it ends the open room", async () => {
    const app = await renderRoom("/", buildPartySnapshot());

    await pressButton("Start Room");
    await pressButton("Get the set list first");

    await app.waitForRoute("/room/played");
  });

  it("continues to Create Room when Retry ends the open room", async () => {
    const app = await renderRoom("/");
    app.api.rejectRoute(endRoomRoute, "unavailable");
    await pressButton("Start Room");
    await pressButton("End it and start over");
    app.api.resetHandlers();

    await pressButton("Retry");

    await app.waitForRoute("/create-room");
  });

  it("treats a room that is already erased as ended", async () => {
    const app = await renderRoom("/");
    app.api.rejectRoute(endRoomRoute, "room_not_found");

    await pressButton("Start Room");
    await pressButton("End it and start over");

    await app.waitForRoute("/create-room");
  });

  it("keeps the room when ending it fails", async () => {
    const app = await renderRoom("/");
    app.api.rejectRoute(endRoomRoute, "unavailable");

    await pressButton("Start Room");
    await pressButton("End it and start over");

    expect(screen.getByText("The server is busy right now.")).toBeOnTheScreen();
    expect(screen.getByText("Rooftop Friday")).toBeOnTheScreen();
  });
});
