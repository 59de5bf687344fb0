import { getFailureCode } from "@aux-populi/api";

import { catalog, getSong } from "../support/catalog";
import { expect, test } from "../support/HostedRoom";

const seedTitle = "Midnight Postcard";
const minuteMs = 60_000;

test.describe("with a 10-minute limit", () => {
  let room;
  test.beforeEach(async ({ hostRoom }) => {
    room = await hostRoom({ seedTitle });
    await room.dashboard.setLongestSong("10 min");
  });

  test("a song of 600,000 ms is accepted", async () => {
    const { title } = getSong("ten-minutes-exactly");
    const maya = await room.joinGuest("Maya", title);
    await expect(maya.queueTitles).toHaveText([title]);
  });

  test("a song of 600,001 ms shows why it cannot be requested", async () => {
    const { title } = getSong("one-breath-over");
    const maya = await room.joinGuest("Maya");
    await maya.searchSongs(title);
    await expect(maya.getResultRow(title)).toContainText("Too long for this room");
  });

  test("the server rejects a song of 600,001 ms from any client", async ({ getSocketGuest }) => {
    const theo = await getSocketGuest(room.code, "Theo");
    const actual = await theo.requestSong(getSong("one-breath-over").title).catch(getFailureCode);
    expect(actual).toBe("song_too_long");
  });
});

test.describe("with a 60-minute cooldown", () => {
  let room;
  test.beforeEach(async ({ hostRoom }) => {
    room = await hostRoom({ seedTitle });
    await room.dashboard.setRepeatCooldown("1 h");
  });

  async function finishSeed() {
    const maya = await room.joinGuest("Maya", "Orbit Me");
    await room.waitForHostQueue(["Orbit Me"]);
    await room.finishSong();
    await expect(maya.nowPlayingTitle).toHaveText("Orbit Me");
    return maya;
  }

  test("both albums' versions of a song are rejected while it plays", async () => {
    const maya = await room.joinGuest("Maya");
    await maya.searchSongs(seedTitle);
    await expect(maya.getResultRow(seedTitle)).toHaveText([
      /Playing now|Played too recently/,
      /Playing now|Played too recently/,
    ]);
  });

  test("both albums' versions of a song are rejected at 59 minutes", async ({ server }) => {
    const maya = await finishSeed();
    await server.advanceClock(59 * minuteMs);
    await maya.searchSongs(seedTitle);
    await expect(maya.getResultRow(seedTitle)).toHaveText([
      /Played too recently/,
      /Played too recently/,
    ]);
  });

  test("a song is accepted at 61 minutes", async ({ server }) => {
    const maya = await finishSeed();
    await server.advanceClock(61 * minuteMs);
    await maya.requestSong(seedTitle);
    await expect(maya.queueTitles).toHaveText([seedTitle]);
  });
});

test.describe("Remove and block on a battling track", () => {
  let room;
  let maya;
  test.beforeEach(async ({ hostRoom }) => {
    room = await hostRoom({ mode: "Battle", seedTitle });
    maya = await room.joinGuest("Maya", "Orbit Me", "Kitchen Disco");
    await room.joinGuest("Theo", "Limelight");
    await room.dashboard.removeBattlingTrack("Orbit Me", { shouldBlock: true });
  });

  test("rebuilds the battle", async () => {
    await expect(maya.battleTitles).toHaveText(["Kitchen Disco", "Limelight"]);
  });

  test("rejects the next request for the song", async () => {
    await maya.searchSongs("Orbit Me");
    await expect(maya.getResultRow("Orbit Me")).toContainText("Blocked by the host");
  });

  test("is undone by Unblock", async () => {
    await room.dashboard.unblockSong("Orbit Me");
    await maya.requestSong("Orbit Me");
    await expect(maya.queueTitles).toHaveText(["Orbit Me"]);
  });
});

test("votes reorder 30 host picks while requests are paused", async ({ hostRoom }) => {
  test.slow();
  const room = await hostRoom({ seedTitle });
  const pickTitles = catalog
    .map(({ title }) => title)
    .filter((title) => title !== seedTitle)
    .slice(0, 30);
  await room.dashboard.addSongs(pickTitles);
  await room.dashboard.setSwitch("Pause requests", true);
  const maya = await room.joinGuest("Maya");

  await maya.voteForSong(pickTitles[29]);

  await room.dashboard.openTab("Queue");
  await expect.poll(async () => (await room.dashboard.getQueueTitles())[0]).toBe(pickTitles[29]);
});

test("a guest gets an explanation while requests are paused", async ({ hostRoom }) => {
  const room = await hostRoom({ seedTitle });
  const maya = await room.joinGuest("Maya");
  await room.dashboard.setSwitch("Pause requests", true);

  await maya.searchSongs("Orbit Me");

  await expect(maya.page.getByText(/host paused requests/).first()).toBeVisible();
  await expect(maya.getButton("Request Orbit Me").and(maya.page.locator(":enabled"))).toHaveCount(
    0,
  );
});
