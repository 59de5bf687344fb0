import { buildRoom, buildSnapshot } from "@aux-populi/room-client/src/test";
import { fireEvent, screen } from "@testing-library/react-native";

import { buildPartySnapshot } from "../../../dev/testing/partySnapshot";
import { advanceTime, createFakes, pressButton, renderRoom } from "../../../dev/testing/renderApp";
import { disconnectHost, getPayloads, rejectCommands } from "../../../dev/testing/roomServer";

async function pressControl(role: "switch" | "radio", name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(10);
}

function buildFallbackSnapshot() {
  return buildPartySnapshot({ settings: { ...buildRoom().settings, isFallbackEnabled: true } });
}

describe("Settings", () => {
  it("sends a mode change", async () => {
    const { server } = await renderRoom("/room/settings");

    await pressControl("radio", "Jukebox");

    expect(getPayloads(server, "modeChange")).toEqual([{ mode: "jukebox" }]);
  });

  it("selects a pending mode and says when it starts", async () => {
    await renderRoom("/room/settings", buildPartySnapshot({ pendingMode: "battle" }));

    expect(screen.getByRole("radio", { name: "Battle" })).toBeChecked();
    expect(screen.getByText("Battle starts after this song.")).toBeOnTheScreen();
  });

  it.each([
    ["Keep the music going", "isFallbackEnabled"],
    ["Block explicit songs", "isExplicitBlocked"],
    ["Pause requests", "areRequestsPaused"],
    ["Lock the room", "isLocked"],
  ])("sends only its own setting for the switch %s", async (title, settingName) => {
    const { server } = await renderRoom("/room/settings");

    await pressControl("switch", title);

    expect(getPayloads(server, "settings")).toEqual([{ [settingName]: true }]);
  });

  it.each([
    ["Longest song: Off", "10 min", { maxDurationMs: 600_000 }],
    ["Repeat cooldown: Off", "1 h", { repeatCooldownMs: 3_600_000 }],
  ])("sends milliseconds for %s", async (rowName, option, expectedPayload) => {
    const { server } = await renderRoom("/room/settings");
    await pressButton(rowName);

    await pressControl("radio", option);

    expect(getPayloads(server, "settings")).toEqual([expectedPayload]);
  });

  it("sends the chosen theme", async () => {
    const { server } = await renderRoom("/room/settings");

    await pressControl("radio", "lagoon");

    expect(getPayloads(server, "settings")).toEqual([{ theme: "lagoon" }]);
  });

  it("turns a switch on before the server responds", async () => {
    const { server } = await renderRoom("/room/settings");
    server.onCommand = undefined;

    await pressControl("switch", "Lock the room");

    expect(screen.getByRole("switch", { name: "Lock the room" })).toBeChecked();
  });

  it("reverts a switch that the server rejects", async () => {
    const { server } = await renderRoom("/room/settings");
    rejectCommands(server, "settings", "unavailable");

    await pressControl("switch", "Lock the room");

    expect(screen.getByRole("switch", { name: "Lock the room" })).not.toBeChecked();
    expect(screen.getByText("Couldn't save that setting.")).toBeOnTheScreen();
  });

  it("disables the mode and the switches while offline", async () => {
    const { server } = await renderRoom("/room/settings");

    await disconnectHost(server);

    expect(screen.getByRole("radio", { name: "Battle" })).toBeDisabled();
    expect(screen.getByRole("switch", { name: "Lock the room" })).toBeDisabled();
  });

  it("says when the library does not mark explicit songs", async () => {
    const fakes = createFakes();
    fakes.music.hasExplicitMarks = () => Promise.resolve(false);

    await renderRoom("/room/settings", buildSnapshot(), fakes);

    expect(await screen.findByText(/doesn't mark explicit songs/)).toBeOnTheScreen();
  });

  it("keeps the chosen fallback playlist", async () => {
    await renderRoom("/room/settings", buildFallbackSnapshot());
    await pressButton("Play from: Random songs");

    await pressControl("radio", /Dance floor/);

    expect(screen.getByRole("button", { name: "Play from: Dance floor" })).toBeOnTheScreen();
  });

  it("leaves the fallback playlist to the phone that plays", async () => {
    const snapshot = buildFallbackSnapshot();
    snapshot.room.hostDeviceId = "other";

    await renderRoom("/room/settings", snapshot);

    expect(screen.getByRole("button", { name: "Play from: Other phone" })).toBeDisabled();
  });

  it("loads the playlists again on Retry", async () => {
    const { music } = await renderRoom("/room/settings", buildFallbackSnapshot());
    jest.spyOn(music, "getPlaylists").mockRejectedValueOnce(new Error("library is unreachable"));
    await pressButton("Play from: Random songs");

    await pressButton("Retry");

    expect(await screen.findByRole("radio", { name: /Dance floor/ })).toBeOnTheScreen();
  });

  it("unblocks a song", async () => {
    const blockedSongs = [{ catalogId: "limelight", title: "Limelight", artist: "Odd Socks Club" }];
    const { server } = await renderRoom("/room/settings", buildSnapshot({ blockedSongs }));
    await pressButton("Blocked songs: 1");

    await pressButton("Unblock Limelight");

    expect(getPayloads(server, "unblock")).toEqual([{ catalogId: "limelight" }]);
  });

  it("ends the room after the confirmation and returns Home", async () => {
    const app = await renderRoom("/room/settings");
    await pressButton("End Room");
    expect(app.api.room).not.toBeNull();

    fireEvent.press(screen.getAllByRole("button", { name: "End Room" }).at(-1)!);

    await app.waitForRoute("/");
    expect(app.api.room).toBeNull();
  });

  it("offers the set list before the room ends", async () => {
    const app = await renderRoom("/room/settings", buildPartySnapshot());
    await pressButton("End Room");

    await pressButton("Get the set list first");

    await app.waitForRoute("/room/played");
    expect(app.api.room).not.toBeNull();
  });
});
