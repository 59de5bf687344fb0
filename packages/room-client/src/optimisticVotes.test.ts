import { expect, it } from "vitest";

import { getBattleTally, getTrackTally } from "./optimisticVotes";
import { createRoomState } from "./roomState";
import { buildBattle, buildSnapshot, buildTrack } from "./test";

const buildState = (overrides) => createRoomState(buildSnapshot(overrides));

it("moves a pending battle vote from one track to the other", () => {
  const state = buildState({
    battle: buildBattle({ votesA: 2, votesB: 2 }),
    viewer: { role: "guest", guestId: "maya", votedTrackIds: [], battleVoteTrackId: "a" },
  });
  const pendingVotes = [{ trackId: "b", battleId: "battle", isVoted: true }];
  const actual = ["a", "b"].map((trackId) => getBattleTally(state, pendingVotes, trackId).votes);
  expect(actual).toEqual([1, 3]);
});

it("applies the latest of several pending votes on a track", () => {
  const track = buildTrack("a", { votes: 2 });
  const pendingVotes = [true, false].map((isVoted) => ({ trackId: "a", isVoted }));
  const actual = getTrackTally(buildState({ tracks: [track] }), pendingVotes, track);
  expect(actual).toEqual({ votes: 2, isVoted: false });
});
