import { expect, test } from "../support/HostedRoom";

const seedTitle = "Midnight Postcard";

test("guests see that the host is disconnected after 60 s", async ({ hostRoom, server }) => {
  const room = await hostRoom({ seedTitle });
  const maya = await room.joinGuest("Maya");
  await room.network.disconnect();

  await server.advanceClock(61_000);

  await expect(maya.page.getByText("Host disconnected.")).toBeVisible();
});

test("the host receives the votes that were cast while offline", async ({ hostRoom }) => {
  const room = await hostRoom({ seedTitle });
  const maya = await room.joinGuest("Maya", "Orbit Me", "Limelight");
  await room.network.disconnect();
  await maya.voteForSong("Limelight");
  await expect(maya.queueTitles).toHaveText(["Limelight", "Orbit Me"]);

  await room.network.reconnect();

  await room.waitForHostQueue(["Limelight", "Orbit Me"]);
});

test("guests agree with what the phone played while offline", async ({ hostRoom }) => {
  const room = await hostRoom({ seedTitle });
  const maya = await room.joinGuest("Maya", "Orbit Me", "Limelight", "Kitchen Disco");
  await room.waitForHostQueue(["Orbit Me", "Limelight", "Kitchen Disco"]);
  await room.network.disconnect();
  await maya.voteForSong("Kitchen Disco");
  await room.finishSong();
  await room.finishSong();

  await room.network.reconnect();

  await expect(maya.nowPlayingTitle).toHaveText("Limelight");
  expect(await room.music.getHeardTitles()).toEqual([seedTitle, "Orbit Me", "Limelight"]);
});

test("a restarted app reopens the room paused", async ({ hostRoom }) => {
  const room = await hostRoom({ seedTitle });
  const maya = await room.joinGuest("Maya");

  await room.app.page.goto("/");

  await room.dashboard.waitForNowPlaying(seedTitle);
  await expect(room.dashboard.getButton("Play")).toBeVisible();
  await expect(maya.nowPlaying).toContainText(/paused/i);
});
