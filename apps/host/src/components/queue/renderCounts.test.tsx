import { buildGuest, buildTrack } from "@aux-populi/room-client/src/test";
import { screen } from "@testing-library/react-native";

import * as queueOrderModule from "~/hooks/room/useQueueOrder";

import { buildPartySnapshot } from "../../../dev/testing/partySnapshot";
import { advanceTime, renderRoom } from "../../../dev/testing/renderApp";
import { buildVoteEvent, commitEvent } from "../../../dev/testing/roomServer";
import * as avatarModule from "../room/Avatar";
import * as swipeableRowModule from "./SwipeableRow";

// From FlashList's own Jest setup. Without measurements it mounts every row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

/** Renders a room of 450 tracks and 150 guests, and then starts to record renders. */
async function renderLargeRoom(url: string) {
  // Each is called once per render of a queue row, the queue list and a crew row.
  const rowRenders = jest.spyOn(swipeableRowModule, "SwipeableRow");
  const listRenders = jest.spyOn(queueOrderModule, "useQueueOrder");
  const guestRenders = jest.spyOn(avatarModule, "Avatar");

  const snapshot = buildPartySnapshot();
  for (let index = 0; index < 447; index += 1) {
    snapshot.tracks.push(buildTrack(`track-${index}`, { sequence: index + 1 }));
  }
  for (let index = 0; index < 147; index += 1) snapshot.guests.push(buildGuest(`guest-${index}`));
  const app = await renderRoom(url, snapshot);
  await advanceTime(1000);
  jest.clearAllMocks();

  const getRenderedTrackIds = () => rowRenders.mock.calls.map(([props]) => props.trackId);
  return { ...app, snapshot, getRenderedTrackIds, listRenders, guestRenders };
}

describe("render counts with 450 tracks and 150 guests", () => {
  it("mounts only the queue rows near the viewport", async () => {
    await renderLargeRoom("/room/queue");

    expect(screen.getAllByTestId("queue-row").length).toBeLessThan(40);
  });

  it("re-renders one row and no list for a vote that keeps the order", async () => {
    const { server, getRenderedTrackIds, listRenders } = await renderLargeRoom("/room/queue");

    await commitEvent(server, buildVoteEvent("kitchen-disco", 4, "orbit-me"));

    expect(getRenderedTrackIds()).toEqual(["kitchen-disco"]);
    expect(listRenders).not.toHaveBeenCalled();
  });

  it("re-renders one row for a vote that moves it past others", async () => {
    const { server, getRenderedTrackIds } = await renderLargeRoom("/room/queue");

    await commitEvent(server, buildVoteEvent("track-1", 4, "orbit-me"));

    expect(getRenderedTrackIds()).toEqual(["track-1"]);
  });

  it("re-renders no row and no list while playback progresses", async () => {
    const app = await renderLargeRoom("/room/queue");

    await advanceTime(6000);
    const room = { ...app.snapshot.room, positionMs: app.music.getPositionMs() };
    await commitEvent(app.server, { type: "position", payload: { room } });

    expect(room.positionMs).toBeGreaterThan(5000);
    expect(app.getRenderedTrackIds()).toEqual([]);
    expect(app.listRenders).not.toHaveBeenCalled();
  });

  it("re-renders only the crew row whose streak changed", async () => {
    const { server, snapshot, guestRenders } = await renderLargeRoom("/room/crew");

    await advanceTime(6000);
    await commitEvent(server, buildVoteEvent("kitchen-disco", 4, "orbit-me"));
    const guests = [{ ...snapshot.guests[1]!, streak: 1 }];
    await commitEvent(server, { type: "battleResult", payload: { guests } });

    expect(guestRenders.mock.calls.map(([props]) => props.guest.name)).toEqual(["Theo"]);
  });
});
