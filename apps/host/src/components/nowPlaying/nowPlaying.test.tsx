import { buildRoom, buildSnapshot } from "@aux-populi/room-client/src/test";
import { act, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";

import { buildPartySnapshot } from "../../../dev/testing/partySnapshot";
import { advanceTime, createFakes, pressButton, renderRoom } from "../../../dev/testing/renderApp";
import { disconnectHost, getPayloads } from "../../../dev/testing/roomServer";

const minuteMs = 60_000;

/** The scripted server would acknowledge a skip without applying it, which undoes the skip. */
async function renderSkippableRoom() {
  const app = await renderRoom("/room", buildPartySnapshot());
  await advanceTime(1000);
  app.server.onCommand = undefined;
  return app;
}

describe("Now Playing", () => {
  it("asks for a seed song in an idle room", async () => {
    await renderRoom("/room");

    expect(screen.getByText("Add a seed song or wait for requests.")).toBeOnTheScreen();
  });

  it("offers Play after an idle room is paused", async () => {
    await renderRoom("/room");

    await pressButton("Pause");

    expect(screen.getByText("The music is on hold.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Play" })).toBeEnabled();
  });

  it("shows the track, its requester and the next track", async () => {
    await renderRoom("/room", buildPartySnapshot());

    expect(screen.getByRole("heading", { name: "Midnight Postcard" })).toBeOnTheScreen();
    expect(screen.getByText(/Maya's request/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Orbit Me/ })).toBeOnTheScreen();
  });

  it("shows the player's position", async () => {
    const { music } = await renderRoom("/room", buildPartySnapshot());
    await advanceTime(1000);

    act(() => music.seekTo(88_000));

    expect(screen.getByLabelText("Song progress")).toHaveAccessibilityValue({
      text: "1:28 of 3:30",
    });
  });

  it("silences the player on Pause", async () => {
    const { music } = await renderRoom("/room", buildPartySnapshot());

    await pressButton("Pause");

    expect(music.getAudibleCatalogId()).toBeNull();
    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  it("skips one track when Skip is pressed twice in quick succession", async () => {
    await renderSkippableRoom();

    await pressButton("Skip");
    await pressButton("Skip");

    expect(screen.getByRole("heading", { name: "Orbit Me" })).toBeOnTheScreen();
  });

  it.each(["Skip", "Add to favorites"])("gives haptic feedback on %s", async (buttonName) => {
    await renderSkippableRoom();
    const playImpact = jest.spyOn(Haptics, "impactAsync").mockClear();

    await pressButton(buttonName);

    expect(playImpact).toHaveBeenCalledTimes(1);
  });

  it("adds the song to the favorites", async () => {
    const { music } = await renderRoom("/room", buildPartySnapshot());

    await pressButton("Add to favorites");

    expect(music.getFavorites()).toEqual(["midnight-postcard"]);
    expect(screen.getByRole("button", { name: "In your favorites" })).toBeOnTheScreen();
  });

  it("fills the star before addFavorite resolves", async () => {
    const { music } = await renderRoom("/room", buildPartySnapshot());
    music.addFavorite = () => new Promise(() => undefined);

    await pressButton("Add to favorites");

    expect(screen.getByRole("button", { name: "In your favorites" })).toBeOnTheScreen();
  });

  it("reverts the star and shows a toast when addFavorite fails", async () => {
    const { music } = await renderRoom("/room", buildPartySnapshot());
    music.failNextFavorite();

    await pressButton("Add to favorites");

    expect(screen.getByText("Couldn't save that favorite.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Add to favorites" })).toBeOnTheScreen();
  });

  it("retries a favorite for its own song after the track changes", async () => {
    const { music } = await renderSkippableRoom();
    music.failNextFavorite();
    await pressButton("Add to favorites");
    await pressButton("Skip");

    await pressButton("Retry");

    expect(music.getFavorites()).toEqual(["midnight-postcard"]);
  });

  it("shows the offline banner when the socket closes", async () => {
    const { server } = await renderRoom("/room", buildPartySnapshot());

    await disconnectHost(server);

    expect(screen.getByText("You're offline. The music keeps playing.")).toBeOnTheScreen();
  });

  it("starts a stalled song on Retry", async () => {
    const fakes = createFakes();
    fakes.music.markNeverStarting("midnight-postcard");
    await renderRoom("/room", buildPartySnapshot(), fakes);
    await advanceTime(11_000);
    fakes.music.markNeverStarting("midnight-postcard", false);

    await pressButton("Retry");
    await advanceTime(500);

    expect(fakes.music.getAudibleCatalogId()).toBe("midnight-postcard");
  });

  it("disables the controls while another device plays", async () => {
    await renderRoom("/room", buildPartySnapshot({ hostDeviceId: "other" }));

    expect(screen.getByRole("button", { name: "Pause" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Skip" })).toBeDisabled();
  });

  it("claims playback on Play here", async () => {
    const { server } = await renderRoom("/room", buildPartySnapshot({ hostDeviceId: "other" }));

    await pressButton("Play here");

    expect(getPayloads(server, "claimPlayback")).toHaveLength(1);
  });
});

describe("the expiry warning", () => {
  function buildExpiringSnapshot(remainingMs: number) {
    const expiresAt = new Date(Date.now() + remainingMs).toISOString();
    return buildSnapshot({ room: buildRoom({ expiresAt }) });
  }

  it("appears 60 minutes before the room expires", async () => {
    await renderRoom("/room", buildExpiringSnapshot(60.5 * minuteMs));
    expect(screen.queryByText(/This room ends/)).toBeNull();

    await advanceTime(minuteMs);

    expect(screen.getByText(/This room ends in (1 h|59 min)/)).toBeOnTheScreen();
  });

  it("returns at 10 minutes after it was dismissed", async () => {
    await renderRoom("/room", buildExpiringSnapshot(10.75 * minuteMs));
    await pressButton("Got it");
    expect(screen.queryByText(/This room ends/)).toBeNull();

    await advanceTime(minuteMs);

    expect(screen.getByText("This room ends in 10 min.")).toBeOnTheScreen();
  });
});
