import { buildRoom } from "@aux-populi/room-client/src/test";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { buildPartySnapshot } from "../../../dev/testing/partySnapshot";
import {
  advanceTime,
  createFakes,
  pressButton,
  renderApp,
  renderRoom,
} from "../../../dev/testing/renderApp";

describe("a room on a phone with no library", () => {
  it("is not connected, so that the phone does not claim playback", async () => {
    const fakes = createFakes({ room: buildRoom() });
    fakes.music.setPermission("undetermined");

    const app = await renderApp("/", fakes);

    await app.waitForRoute("/link-music");
    expect(app.server.hasPendingConnection()).toBe(false);
  });

  it("opens once the library is linked", async () => {
    const fakes = createFakes({ room: buildRoom() });
    fakes.music.setPermission("undetermined");
    await renderApp("/", fakes);

    await pressButton("Link music");

    expect(await screen.findByText("Rooftop Friday")).toBeOnTheScreen();
  });
});

describe("relinking", () => {
  it("reopens a running room paused, and Play continues its song", async () => {
    const app = await renderRoom("/account", buildPartySnapshot());
    await advanceTime(31_000);
    await pressButton(/Music library/);
    await pressButton("Relink music");
    await advanceTime(20_000);
    await pressButton("Link music");
    await pressButton(/Rooftop Friday/);

    await pressButton("Play");
    await advanceTime(500);

    expect(app.music.getAudibleCatalogId()).toBe("midnight-postcard");
    expect(app.music.getPositionMs()).toBeGreaterThan(25_000);
  });

  it("forgets the fallback playlist on Link another library", async () => {
    const fallbackPlaylist = { playlistId: "previous-playlist", name: "Dinner" };
    const storedDefaults = { state: { fallbackPlaylist }, version: 0 };
    await AsyncStorage.setItem("roomDefaults", JSON.stringify(storedDefaults));
    const fakes = createFakes();
    fakes.music.setSubscription(false);
    await renderApp("/", fakes);

    await pressButton("Link another library");

    expect(await AsyncStorage.getItem("roomDefaults")).not.toContain("previous-playlist");
  });
});
