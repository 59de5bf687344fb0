import { buildRoom, buildSnapshot } from "@aux-populi/room-client/src/test";
import { act, screen } from "@testing-library/react-native";

import { sessionTokenKey } from "~/stores/sessionStore";

import { buildAccount } from "../../../dev/testing/FakeApi";
import {
  advanceTime,
  createFakes,
  fillField,
  pressButton,
  renderApp,
  renderRoom,
} from "../../../dev/testing/renderApp";

describe("route guards", () => {
  it.each(["/", "/account", "/create-room", "/party-pass", "/link-music", "/room"])(
    "lead a signed-out host from %s to Welcome",
    async (url) => {
      const app = await renderApp(url, createFakes({ isSignedIn: false }));

      await app.waitForRoute("/welcome");
    },
  );

  it.each(["/sign-in", "/link-music", "/room"])(
    "lead a host with no room from %s to Home",
    async (url) => {
      const app = await renderApp(url);

      await app.waitForRoute("/");
    },
  );

  it.each([
    ["undetermined", "/link-music"],
    ["denied", "/link-music"],
    ["unreachable", "/"],
  ] as const)(
    "lead a host whose music permission is %s to %s",
    async (permission, expectedRoute) => {
      const fakes = createFakes();
      fakes.music.setPermission(permission);

      const app = await renderApp("/", fakes);

      await app.waitForRoute(expectedRoute);
    },
  );

  it("lead a host with no music subscription to Link Music", async () => {
    const fakes = createFakes();
    fakes.music.setSubscription(false);

    const app = await renderApp("/", fakes);

    await app.waitForRoute("/link-music");
  });

  it("offer a way back from an unknown route", async () => {
    const app = await renderApp("/backstage");
    expect(screen.getByText("Wrong door.")).toBeOnTheScreen();

    await pressButton("Back to the start");

    await app.waitForRoute("/");
  });
});

describe("an expired session", () => {
  it("leads to Sign in and deletes the token", async () => {
    const fakes = createFakes();
    fakes.api.rejectRoute("GET /account", "unauthorized");

    const app = await renderApp("/", fakes);

    await app.waitForRoute("/sign-in");
    expect(screen.getByText("Your session has expired. Sign in again.")).toBeOnTheScreen();
    expect(app.secureStorage.items.has(sessionTokenKey)).toBe(false);
  });

  it("is detected when the room's socket refuses the token", async () => {
    const app = await renderRoom("/room");
    app.api.rejectRoute("GET /account", "unauthorized");

    act(() => app.server.closeConnection(4505));

    await app.waitForRoute("/sign-in");
  });

  it("leaves nothing of its room to the next host", async () => {
    const fakes = createFakes({ room: buildRoom() });
    fakes.api.rejectRoute("GET /account", "unauthorized");
    const app = await renderApp("/", fakes);
    await app.waitForRoute("/sign-in");
    app.api.resetHandlers();
    app.api.room = null;

    await fillField("Email", "next@example.com");
    await fillField("Password", "party-time");
    await pressButton("Sign in");

    expect(await screen.findByText("No room running.")).toBeOnTheScreen();
  });
});

describe("a running room", () => {
  it("reopens after a restart with no network", async () => {
    const firstLaunch = await renderRoom("/room");
    firstLaunch.unmount();
    firstLaunch.api.disconnectNetwork();

    const app = await renderApp("/", firstLaunch);

    await app.waitForRoute("/room");
  });

  it.each([
    [4501, "That's a wrap. The room has ended."],
    [4502, "Your room closed after 24 hours."],
    [4504, "That room is no longer open."],
  ])("returns to Home on close code %i", async (closeCode, expectedMessage) => {
    const app = await renderRoom("/room");
    app.api.room = null;

    act(() => app.server.closeConnection(closeCode));

    await app.waitForRoute("/");
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await screen.findByText("No room running.")).toBeOnTheScreen();
  });

  it("returns to Home at expiresAt with no network", async () => {
    const expiresAt = new Date(Date.now() + 120_000).toISOString();
    const app = await renderRoom("/room", buildSnapshot({ room: buildRoom({ expiresAt }) }));
    app.api.disconnectNetwork();
    act(() => app.server.closeConnection());

    await advanceTime(180_000);

    await app.waitForRoute("/");
  });
});

describe("the error boundary", () => {
  it("reports a render error and recovers on Retry", async () => {
    const logError = jest.spyOn(console, "error").mockImplementation();
    const account = buildAccount({ passActive: true, passExpiresAt: "not a date" });
    const app = await renderApp("/", createFakes({ account }));
    expect(await screen.findByText("The record skipped.")).toBeOnTheScreen();
    expect(app.reportedErrors).toEqual([expect.any(RangeError)]);
    logError.mockRestore();

    app.api.account = buildAccount();
    await pressButton("Retry");

    expect(await screen.findByText("No room running.")).toBeOnTheScreen();
  });
});
