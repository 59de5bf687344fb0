import { describe, expect, it } from "vitest";

import { applyEvent, createRoomState } from "./roomState";
import { buildBattle, buildRoom, buildSnapshot, buildTrack } from "./test";

function buildState(viewer = {}) {
  return createRoomState(
    buildSnapshot({
      room: buildRoom({ battleId: "battle", nextTrackId: "a" }),
      tracks: [buildTrack("a"), buildTrack("b")],
      battle: buildBattle(),
      viewer: { role: "guest", guestId: "maya", votedTrackIds: [], ...viewer },
    }),
  );
}

function buildVoteEvent(overrides = {}) {
  const payload = {
    trackId: "b",
    guestId: "maya",
    isVoted: true,
    votes: 1,
    priority: 1,
    nextTrackId: "b",
  };
  return { type: "vote" as const, payload: { ...payload, ...overrides } };
}

describe("a vote event", () => {
  it("sets the track's votes and priority", () => {
    const actual = applyEvent(buildState(), buildVoteEvent());
    expect(actual.tracks.b).toMatchObject({ votes: 1, priority: 1 });
  });

  it("sets the next track", () => {
    const actual = applyEvent(buildState(), buildVoteEvent());
    expect(actual.room.nextTrackId).toBe("b");
  });

  it("keeps the identity of the other tracks", () => {
    const state = buildState();
    const actual = applyEvent(state, buildVoteEvent());
    expect(actual.tracks.a).toBe(state.tracks.a);
  });

  it("records the viewer's own vote", () => {
    const actual = applyEvent(buildState(), buildVoteEvent());
    expect(actual.viewer.votedTrackIds).toEqual(["b"]);
  });

  it("clears the viewer's withdrawn vote", () => {
    const actual = applyEvent(
      buildState({ votedTrackIds: ["b"] }),
      buildVoteEvent({ isVoted: false }),
    );
    expect(actual.viewer.votedTrackIds).toEqual([]);
  });

  it("does not record another guest's vote as the viewer's", () => {
    const actual = applyEvent(buildState(), buildVoteEvent({ guestId: "theo" }));
    expect(actual.viewer.votedTrackIds).toEqual([]);
  });

  it("moves the viewer's battle vote", () => {
    const event = buildVoteEvent({ battle: buildBattle({ votesB: 1 }) });
    const actual = applyEvent(buildState({ battleVoteTrackId: "a" }), event);
    expect(actual.viewer).toMatchObject({ battleVoteTrackId: "b", votedTrackIds: [] });
  });
});

describe("a change event", () => {
  const removeEvent = {
    type: "remove" as const,
    payload: { tracks: [buildTrack("b", { status: "removed" })] },
  };

  it("drops a removed track", () => {
    const actual = applyEvent(buildState(), removeEvent);
    expect(Object.keys(actual.tracks)).toEqual(["a"]);
  });

  it("drops the viewer's vote on a removed track", () => {
    const actual = applyEvent(buildState({ votedTrackIds: ["a", "b"] }), removeEvent);
    expect(actual.viewer.votedTrackIds).toEqual(["a"]);
  });

  it("drops a battle that the room no longer names", () => {
    const actual = applyEvent(buildState(), { type: "skip", payload: { room: buildRoom() } });
    expect(actual.battle).toBeNull();
  });

  it("clears the viewer's battle vote when the battle is rebuilt", () => {
    const payload = {
      room: buildRoom({ battleId: "rebuilt" }),
      battle: buildBattle({ id: "rebuilt" }),
    };
    const actual = applyEvent(buildState({ battleVoteTrackId: "a" }), { type: "remove", payload });
    expect(actual.viewer.battleVoteTrackId).toBeUndefined();
  });
});
