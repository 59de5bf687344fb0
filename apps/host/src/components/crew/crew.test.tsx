import { buildGuest, buildRoom, buildSnapshot } from "@aux-populi/room-client/src/test";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildAccount } from "../../../dev/testing/FakeApi";
import { buildPartySnapshot } from "../../../dev/testing/partySnapshot";
import { createFakes, pressButton, renderApp, renderRoom } from "../../../dev/testing/renderApp";
import { disconnectHost, getPayloads } from "../../../dev/testing/roomServer";

describe("Crew", () => {
  it("shows 0 / 8 and an invitation in a new room", async () => {
    await renderRoom("/room/crew");

    expect(screen.getByText("0 / 8")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Show the QR code" })).toBeOnTheScreen();
  });

  it("shows no guest count before the first snapshot", async () => {
    await renderApp("/", createFakes({ room: buildRoom() }));
    await screen.findByText("Rooftop Friday");

    act(() => router.navigate("/room/crew"));

    expect(await screen.findByRole("heading", { name: "Crew" })).toBeOnTheScreen();
    expect(screen.queryByTestId("crew-count")).toBeNull();
  });

  it("counts only active guests", async () => {
    const guests = [
      buildGuest("Maya"),
      buildGuest("Theo", { status: "kicked" }),
      buildGuest("Priya", { status: "left" }),
    ];

    await renderRoom("/room/crew", buildSnapshot({ guests }));

    expect(screen.getByText("1 / 8")).toBeOnTheScreen();
    expect(screen.getByTestId("guest-name")).toHaveTextContent("Maya");
  });

  it("shows each guest's join time", async () => {
    const guests = [buildGuest("Maya", { joinedAt: "2031-03-15T20:04:00" })];

    await renderRoom("/room/crew", buildSnapshot({ guests }));

    expect(screen.getByText("Joined 8:04 PM")).toBeOnTheScreen();
  });

  it("shows a third win and the exclusion that follows it", async () => {
    const room = buildRoom({ mode: "battle", excludedGuestId: "Theo" });

    await renderRoom(
      "/room/crew",
      buildSnapshot({ room, guests: [buildGuest("Theo", { streak: 3 })] }),
    );

    expect(screen.getByText("🔥×3")).toBeOnTheScreen();
    expect(screen.getByText("Sits out the next battle")).toBeOnTheScreen();
  });

  it("kicks a guest after the confirmation", async () => {
    const { server } = await renderRoom("/room/crew", buildPartySnapshot());
    await pressButton("Kick Theo");

    await pressButton("Kick them out");

    expect(getPayloads(server, "kick")).toEqual([{ guestId: "Theo" }]);
  });

  it("kicks nobody when the confirmation is declined", async () => {
    const { server } = await renderRoom("/room/crew", buildPartySnapshot());
    await pressButton("Kick Theo");

    await pressButton("Let them stay");

    expect(getPayloads(server, "kick")).toEqual([]);
    expect(screen.queryByText("Kick Theo?")).toBeNull();
  });

  it("closes the confirmation on Android's back button", async () => {
    await renderRoom("/room/crew", buildPartySnapshot());
    await pressButton("Kick Theo");

    fireEvent(screen.getByText("Kick Theo?"), "requestClose");

    expect(screen.queryByText("Kick Theo?")).toBeNull();
  });

  it("disables Kick while offline", async () => {
    const { server } = await renderRoom("/room/crew", buildPartySnapshot());

    await disconnectHost(server);

    expect(screen.getByRole("button", { name: "Kick Theo" })).toBeDisabled();
  });

  it("opens the Party Pass from the upsell", async () => {
    const app = await renderRoom("/room/crew", buildPartySnapshot());

    await pressButton(/Expecting a bigger crowd/);

    await app.waitForRoute("/party-pass");
  });

  it("shows no upsell to a host with a pass", async () => {
    const fakes = createFakes({ account: buildAccount({ passActive: true, roomCap: 150 }) });

    await renderRoom("/room/crew", buildPartySnapshot({ cap: 150 }), fakes);

    expect(screen.getByText("3 / 150")).toBeOnTheScreen();
    expect(screen.queryByText(/bigger crowd/)).toBeNull();
  });
});
