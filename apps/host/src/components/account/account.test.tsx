import { buildRoom, buildSnapshot } from "@aux-populi/room-client/src/test";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { sessionTokenKey } from "~/stores/sessionStore";

import { pressButton, renderApp, renderRoom } from "../../../dev/testing/renderApp";

describe("Account", () => {
  it("unlinks the library and leads to Link Music on Relink", async () => {
    const app = await renderApp("/account");

    await pressButton(/Music library/);
    await pressButton("Relink music");

    await app.waitForRoute("/link-music");
    expect(await app.music.permission()).toBe("undetermined");
  });

  it("forgets the token and the library on sign-out", async () => {
    const app = await renderApp("/account");

    await pressButton(/Sign out/);
    await pressButton("Sign out now");

    await app.waitForRoute("/welcome");
    expect(app.secureStorage.items.has(sessionTokenKey)).toBe(false);
    expect(await app.music.permission()).toBe("undetermined");
  });

  it("leaves the room open on the server on sign-out", async () => {
    const app = await renderRoom("/account");

    await pressButton(/Sign out/);
    expect(screen.getByText(/Your room stays open/)).toBeOnTheScreen();
    await pressButton("Sign out now");

    await app.waitForRoute("/welcome");
    expect(app.api.room).not.toBeNull();
  });

  it("deletes the account after confirmation", async () => {
    const app = await renderApp("/account");

    await pressButton(/Delete account/);
    await pressButton("Delete everything");

    await app.waitForRoute("/welcome");
    expect(app.api.getRequestBodies("DELETE /account")).toHaveLength(1);
  });

  it("erases the carried-over theme with the account", async () => {
    await renderRoom("/account", buildSnapshot({ room: buildRoom({ theme: "lagoon" }) }));

    await pressButton(/Delete account/);
    await pressButton("Delete everything");

    expect(await AsyncStorage.getItem("roomDefaults")).not.toContain("lagoon");
  });

  it("deletes nothing on Cancel", async () => {
    const app = await renderApp("/account");

    await pressButton(/Delete account/);
    await pressButton("Cancel");

    expect(app.api.getRequestBodies("DELETE /account")).toEqual([]);
  });

  it("stays signed in and offers Retry when the deletion fails", async () => {
    const app = await renderApp("/account");
    app.api.rejectRoute("DELETE /account", "unavailable");

    await pressButton(/Delete account/);
    await pressButton("Delete everything");

    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(app.secureStorage.items.has(sessionTokenKey)).toBe(true);
  });
});
