import { createRoomState } from "@aux-populi/room-client";
import { buildRoom, buildSnapshot, buildTrack } from "@aux-populi/room-client/src/test";
import { parse } from "papaparse";

import { formatSetListCsv, getSetList } from "./setList";

function readCsvRows(title: string) {
  return parse<string[]>(formatSetListCsv([buildTrack("a", { title, requestedBy: "Maya" })])).data;
}

describe("getSetList", () => {
  it("returns the heard tracks in play order, ending with the current track", () => {
    const tracks = [
      buildTrack("current", { status: "playing", playIndex: 4 }),
      buildTrack("second", { status: "played", playIndex: 3 }),
      buildTrack("unplayable", { status: "played", playIndex: 2, isUnplayable: true }),
      buildTrack("first", { status: "played", playIndex: 1 }),
      buildTrack("retired", { status: "retired" }),
      buildTrack("queued"),
    ];
    const room = buildRoom({ nowPlayingId: "current" });

    const actual = getSetList(createRoomState(buildSnapshot({ room, tracks })));

    expect(actual.map((track) => track.id)).toEqual(["first", "second", "current"]);
  });
});

describe("formatSetListCsv", () => {
  it("has a header and no requester", () => {
    expect(readCsvRows("Orbit Me")).toEqual([
      ["Number", "Title", "Artist", "Length"],
      ["1", "Orbit Me", "Artist a", "3:00"],
    ]);
  });

  it.each(['Say "Hello", Again', "Two\nLines", "真夜中のダンスフロア"])(
    "preserves the title %j",
    (title) => {
      expect(readCsvRows(title)[1]?.[1]).toBe(title);
    },
  );

  it.each(["=SUM(1, 2)", "+1", "-1", "@home", "=1+1\nsecond line"])(
    "escapes the formula %j",
    (title) => {
      expect(readCsvRows(title)[1]?.[1]).toBe(`'${title}`);
    },
  );

  it("starts with a byte order mark", () => {
    expect(formatSetListCsv([])).toMatch(/^\uFEFF/);
  });
});
