import { expect, it } from "vitest";

import { createRoomState } from "./roomState";
import { buildBattle, buildRoom, buildSnapshot, buildTrack } from "./test";
import {
  formatBattleDeadline,
  getBattleRemainingMs,
  getPositionMs,
  getWaitEstimateMs,
} from "./timing";

const reportedAtMs = Date.parse("2027-01-01T20:00:00Z");

function buildState(room = {}, battle = buildBattle()) {
  return createRoomState(
    buildSnapshot({
      room: buildRoom({
        nowPlayingId: "current",
        nextTrackId: "a",
        positionMs: 30_000,
        positionReportedAt: new Date(reportedAtMs).toISOString(),
        ...room,
      }),
      tracks: [buildTrack("current", { status: "playing" }), buildTrack("a"), buildTrack("b")],
      battle,
    }),
  );
}

it("interpolates the position from the last report", () => {
  expect(getPositionMs(buildState(), reportedAtMs + 4_000)).toBe(34_000);
});

it("holds the position while paused", () => {
  expect(getPositionMs(buildState({ isPlaying: false }), reportedAtMs + 4_000)).toBe(30_000);
});

it("never interpolates past the end of the track", () => {
  expect(getPositionMs(buildState(), reportedAtMs + 600_000)).toBe(180_000);
});

it("counts a battle down to its closing position", () => {
  expect(getBattleRemainingMs(buildState(), 100_000)).toBe(65_000);
});

it("has no countdown for a battle without a closing position", () => {
  expect(
    getBattleRemainingMs(buildState({}, buildBattle({ closingPositionMs: null })), 0),
  ).toBeNull();
});

it.each([
  ["Closes in 1:05", 100_000, {}, {}],
  ["Paused at 1:05", 100_000, { isPlaying: false }, {}],
  ["Last votes!", 170_000, {}, {}],
  ["Voting open", 100_000, {}, { closingPositionMs: null }],
  ["Voting closed", 100_000, {}, { status: "decided" }],
])("formats a battle's deadline as %s", (expected, positionMs, room, battle) => {
  expect(formatBattleDeadline(buildState(room, buildBattle(battle)), positionMs)).toBe(expected);
});

it("estimates the wait as the rest of the current track plus the tracks ahead", () => {
  expect(getWaitEstimateMs(buildState(), "b", 30_000)).toBe(150_000 + 180_000);
});
