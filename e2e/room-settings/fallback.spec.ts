import { getSong } from "../support/catalog";
import { expect, test } from "../support/HostedRoom";

const seedTitle = "Midnight Postcard";

test("a fallback playlist plays neither its explicit song nor its blocked song", async ({
  hostRoom,
}) => {
  const room = await hostRoom({ seedTitle });
  const blockedTitle = getSong("night-bus-serenade").title;
  await room.dashboard.addSongs([blockedTitle]);
  await room.dashboard.removeTrack(blockedTitle, { shouldBlock: true });
  await room.dashboard.setSwitch("Block explicit songs", true);
  await room.dashboard.setSwitch("Keep the music going", true);
  await room.dashboard.chooseFallbackSource("After hours");
  const allowedTitles = ["one-more-song", "lights-up"].map((catalogId) => getSong(catalogId).title);
  await room.waitForHostQueue([allowedTitles[0]]);

  for (let index = 0; index < 3; index += 1) await room.finishSong();

  expect(await room.music.getHeardTitles()).toEqual([
    seedTitle,
    ...allowedTitles,
    allowedTitles[0],
  ]);
});

test("a guest's request plays before the fallback song", async ({ hostRoom }) => {
  const room = await hostRoom({ seedTitle });
  await room.dashboard.setSwitch("Keep the music going", true);
  await room.dashboard.openTab("Queue");
  await expect(room.dashboard.queueRows).toHaveCount(1);
  await room.joinGuest("Maya", "Orbit Me");
  await expect(room.dashboard.queueRows).toHaveCount(2);

  await room.finishSong();

  expect(await room.music.getAudibleTitle()).toBe("Orbit Me");
});
