import { expect, it } from "vitest";

import { createRoomState } from "./roomState";
import {
  getJoinIndex,
  getPlayedTracks,
  getQueue,
  getRemainingRequestCount,
  getRequesterName,
  getUpcomingTracks,
} from "./selectors";
import { buildGuest, buildRoom, buildSnapshot, buildTrack } from "./test";

const buildState = (overrides) => createRoomState(buildSnapshot(overrides));
const getIds = (tracks) => tracks.map((track) => track.id);

it("sorts the queue by priority, then by sequence", () => {
  const state = buildState({
    tracks: [
      buildTrack("late", { sequence: 2 }),
      buildTrack("early", { sequence: 1 }),
      buildTrack("voted", { sequence: 3, priority: 1 }),
    ],
  });
  expect(getIds(getQueue(state))).toEqual(["voted", "early", "late"]);
});

it("returns the same queue array while the tracks are unchanged", () => {
  const state = buildState({ tracks: [buildTrack("a")] });
  expect(getQueue({ ...state })).toBe(getQueue(state));
});

it("leaves the trailing battle track out of the upcoming tracks", () => {
  const state = buildState({
    room: buildRoom({ nextTrackId: "b" }),
    tracks: [
      buildTrack("a", { status: "battling" }),
      buildTrack("b", { status: "battling" }),
      buildTrack("c"),
    ],
  });
  expect(getIds(getUpcomingTracks(state))).toEqual(["b", "c"]);
});

it("lists the heard tracks in play order", () => {
  const state = buildState({
    tracks: [
      buildTrack("second", { status: "played", playIndex: 3 }),
      buildTrack("unplayable", { status: "played", playIndex: 2, isUnplayable: true }),
      buildTrack("first", { status: "played", playIndex: 1 }),
    ],
  });
  expect(getIds(getPlayedTracks(state))).toEqual(["first", "second"]);
});

it("withholds the name of a kicked requester", () => {
  const state = buildState({ guests: [buildGuest("maya", { status: "kicked" })] });
  expect(getRequesterName(state, buildTrack("a", { requestedBy: "maya" }))).toBe("A guest");
});

it("counts queued and battling tracks against the request limit", () => {
  const statuses = ["queued", "battling", "playing", "retired"];
  const state = buildState({
    tracks: statuses.map((status) => buildTrack(status, { status, requestedBy: "maya" })),
    viewer: { role: "guest", guestId: "maya", votedTrackIds: [] },
  });
  expect(getRemainingRequestCount(state)).toBe(1);
});

it("keeps a guest's join index after an earlier guest leaves", () => {
  const state = buildState({
    guests: [
      buildGuest("theo", { joinedAt: "2027-01-01T20:05:00Z" }),
      buildGuest("maya", { joinedAt: "2027-01-01T20:00:00Z", status: "left" }),
    ],
  });
  expect(getJoinIndex(state, "theo")).toBe(1);
});
