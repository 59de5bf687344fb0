import { buildRoom, buildSnapshot } from "@aux-populi/room-client/src/test";
import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  createFakes,
  fillField,
  pressButton,
  renderApp,
  renderRoom,
} from "../../../dev/testing/renderApp";

const nextYear = new Date(Date.now() + 365 * 24 * 3_600_000).toISOString();

async function renderCreateRoom(fakes = createFakes()) {
  const app = await renderApp("/", fakes);
  await pressButton("Start Room");
  return app;
}

async function submitRoom(name = "Rooftop Friday") {
  await fillField("Room name", name);
  await pressButton("Open the room");
}

async function chooseSeed() {
  await pressButton(/Choose a first song/);
  await fillField("Search songs", "orbit me");
  await advanceTime(1_000);
  await pressButton(/Orbit Me/);
}

describe("Create Room", () => {
  it("opens a Voting room with a trimmed name and shows its code", async () => {
    const app = await renderCreateRoom();

    await submitRoom("  Rooftop Friday ");

    await app.waitForRoute("/room/share");
    const expected = {
      name: "Rooftop Friday",
      mode: "voting",
      theme: "sunset",
      settings: buildRoom().settings,
    };
    expect(app.api.getRequestBodies("POST /rooms")).toEqual([expected]);
  });

  it("sends the chosen mode", async () => {
    const app = await renderCreateRoom();

    fireEvent.press(screen.getByRole("radio", { name: /Battle/ }));
    await submitRoom();

    expect(app.api.getRequestBodies("POST /rooms")).toMatchObject([{ mode: "battle" }]);
  });

  it("sends the seed without its library URL", async () => {
    const app = await renderCreateRoom();

    await chooseSeed();
    await submitRoom();

    const [actual] = app.api.getRequestBodies("POST /rooms");
    expect(actual).toHaveProperty("seed.catalogId", "orbit-me");
    expect(actual).not.toHaveProperty("seed.artworkUrl");
  });

  it("sends no seed after it is removed", async () => {
    const app = await renderCreateRoom();
    await chooseSeed();

    await pressButton("Remove first song");
    await submitRoom();

    expect(app.api.getRequestBodies("POST /rooms")[0]).not.toHaveProperty("seed");
  });

  it.each([
    ["   ", "Give your room a name."],
    ["x".repeat(41), "That name is too long. Use up to 40 characters."],
  ])("rejects the name %j", async (name, expectedMessage) => {
    const app = await renderCreateRoom();

    await submitRoom(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.api.getRequestBodies("POST /rooms")).toEqual([]);
  });

  it("counts a joined emoji as one character", async () => {
    await renderCreateRoom();

    await fillField("Room name", "👨‍👩‍👧‍👦".repeat(6));

    expect(screen.getByText("6 / 40")).toBeOnTheScreen();
  });

  it("keeps the input and shows the new cap after an upgrade", async () => {
    await renderCreateRoom();
    await fillField("Room name", "Wedding");

    await pressButton(/Fits 8 guests/);
    await pressButton(/^Buy/);

    expect(await screen.findByText("Fits 150 guests")).toBeOnTheScreen();
    expect(screen.getByLabelText("Room name")).toHaveDisplayValue("Wedding");
  });

  it("sends a renewed receipt before it creates the room", async () => {
    const app = await renderCreateRoom();
    app.billing.setCurrentPass(nextYear);

    await submitRoom();

    expect(app.api.room?.cap).toBe(150);
  });

  it("creates a free room when the server refuses the receipt", async () => {
    const app = await renderCreateRoom();
    app.billing.setCurrentPass(nextYear);
    app.api.rejectRoute("POST /account/receipt", "invalid_receipt");

    await submitRoom();

    expect(app.api.room?.cap).toBe(8);
  });

  it("creates the room when the store never responds", async () => {
    const fakes = createFakes();
    jest.spyOn(fakes.billing, "status").mockReturnValue(new Promise(() => undefined));
    const app = await renderCreateRoom(fakes);

    await submitRoom();
    await advanceTime(5_000);

    await app.waitForRoute("/room/share");
  });

  it("carries over the last room's theme and settings, but not its lock", async () => {
    const settings = { ...buildRoom().settings, isExplicitBlocked: true, isLocked: true };
    const app = await renderRoom(
      "/",
      buildSnapshot({ room: buildRoom({ theme: "lagoon", settings }) }),
    );
    await pressButton("Start Room");
    await pressButton("End it and start over");

    await submitRoom();

    const expected = { theme: "lagoon", settings: { ...settings, isLocked: false } };
    expect(app.api.getRequestBodies("POST /rooms")).toMatchObject([expected]);
  });

  it("opens the room that a timed-out attempt created on Retry", async () => {
    const app = await renderCreateRoom();
    app.api.stallRoute("POST /rooms");
    await submitRoom();
    await advanceTime(10_000);
    app.api.room = buildRoom();
    app.api.rejectRoute("POST /rooms", "room_already_open");

    await pressButton("Retry");

    await app.waitForRoute("/room/share");
  });

  it("asks before Back discards the input", async () => {
    const app = await renderCreateRoom();
    await fillField("Room name", "Wedding");

    await pressButton("Back");

    expect(screen.getByText("Discard this room?")).toBeOnTheScreen();
    await app.waitForRoute("/create-room");
  });

  it("withdraws the Retry of a failed attempt when the input is discarded", async () => {
    const app = await renderCreateRoom();
    app.api.rejectRoute("POST /rooms", "unavailable");
    await submitRoom();
    await pressButton("Back");

    await pressButton("Discard");

    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  });

  it("returns to Home on Discard", async () => {
    const app = await renderCreateRoom();
    await fillField("Room name", "Wedding");
    await pressButton("Back");

    await pressButton("Discard");

    await app.waitForRoute("/");
  });
});
