import { readFile } from "node:fs/promises";

import Papa from "papaparse";

import { getSong } from "../support/catalog";
import { expect, test } from "../support/HostedRoom";

const seedTitle = "Midnight Postcard";

async function shareCsv(room) {
  await room.dashboard.openSetList();
  const download = room.app.page.waitForEvent("download");
  await room.app.pressButton("Share CSV");
  const csv = await readFile(await (await download).path(), "utf8");
  return {
    csv,
    titles: Papa.parse(csv, { header: true, skipEmptyLines: true }).data.map((row) => row.Title),
  };
}

test("the set list has the 5 heard songs in order, and no guest names", async ({ hostRoom }) => {
  const room = await hostRoom({ mode: "Jukebox", seedTitle });
  await room.music.callControl("markUnplayable", "limelight");
  await room.joinGuest("Maya", "Orbit Me", "Limelight", "Spin Cycle");
  await room.joinGuest("Theo", "Kitchen Disco", "Slow Wave Summer", "Static Cling");
  await room.dashboard.removeTrack("Spin Cycle");
  await room.waitForHostQueue([
    "Orbit Me",
    "Limelight",
    "Kitchen Disco",
    "Slow Wave Summer",
    "Static Cling",
  ]);
  for (let index = 0; index < 4; index += 1) await room.finishSong();
  await room.music.callControl("finishSong");

  const { csv, titles } = await shareCsv(room);

  expect(titles).toEqual([
    seedTitle,
    "Orbit Me",
    "Kitchen Disco",
    "Slow Wave Summer",
    "Static Cling",
  ]);
  expect(csv).not.toMatch(/Maya|Theo/);
});

test("a title that starts with = stays text in a spreadsheet", async ({ hostRoom }) => {
  const { title } = getSong("sum-love-loss");
  const room = await hostRoom({ seedTitle: title });
  await room.music.callControl("finishSong");

  const { titles } = await shareCsv(room);

  expect(titles).toEqual([`'${title}`]);
});
