import { buildRoom, buildSnapshot } from "@aux-populi/room-client/src/test";
import { act } from "@testing-library/react-native";

import { buildAccount } from "../../../dev/testing/FakeApi";
import {
  createFakes,
  fillField,
  pressButton,
  renderApp,
  type RenderedApp,
} from "../../../dev/testing/renderApp";

const settings = { ...buildRoom().settings, isExplicitBlocked: true };

async function signIn(app: RenderedApp, accountId: string) {
  app.api.account = buildAccount({ id: accountId });
  await fillField("Email", `${accountId}@example.com`);
  await fillField("Password", "party-time");
  await pressButton("Sign in");
}

/** The account "first" signs in and hosts a room with its own theme and settings. */
async function renderFirstHost() {
  const room = buildRoom({ theme: "lagoon", settings });
  const app = await renderApp("/sign-in", createFakes({ isSignedIn: false, room }));
  await signIn(app, "first");
  await app.acceptConnection(buildSnapshot({ room }));
  app.api.room = null;
  return app;
}

async function expireSession(app: RenderedApp) {
  app.api.rejectRoute("GET /account", "unauthorized");
  act(() => app.server.closeConnection(4505));
  await app.waitForRoute("/sign-in");
  app.api.resetHandlers();
}

async function createRoom(app: RenderedApp) {
  await pressButton("Start Room");
  await fillField("Room name", "Wedding");
  await pressButton("Open the room");
  return app.api.getRequestBodies("POST /rooms")[0];
}

describe("signing in after a session expired", () => {
  it("keeps the library and the settings for the same host", async () => {
    const app = await renderFirstHost();
    await expireSession(app);

    await signIn(app, "first");

    expect(await createRoom(app)).toMatchObject({ theme: "lagoon", settings });
  });

  it("does not give another host the previous host's library", async () => {
    const app = await renderFirstHost();
    await expireSession(app);

    await signIn(app, "second");

    await app.waitForRoute("/link-music");
  });
});

describe("signing in after another host signed out", () => {
  it("does not carry over the previous host's theme and settings", async () => {
    const app = await renderFirstHost();
    await pressButton("Account");
    await pressButton(/Sign out/);
    await pressButton("Sign out now");
    await pressButton("Sign in");

    await signIn(app, "second");
    await pressButton("Link music");

    const expected = { theme: "sunset", settings: buildRoom().settings };
    expect(await createRoom(app)).toMatchObject(expected);
  });
});
