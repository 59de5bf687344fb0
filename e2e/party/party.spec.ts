import { expect, test } from "../support/HostedRoom";

test("a host and three guests run a party from the seed song to End Room", async ({ hostRoom }) => {
  const room = await hostRoom({ seedTitle: "Midnight Postcard" });
  const { dashboard, music } = room;
  const maya = await room.joinGuest("Maya", "Orbit Me");
  const theo = await room.joinGuest("Theo", "Kitchen Disco", "Limelight");
  const priya = await room.joinGuest("Priya", "Slow Wave Summer");

  await test.step("votes reorder the queue on every screen", async () => {
    await maya.voteForSong("Kitchen Disco");
    await priya.voteForSong("Kitchen Disco");
    const expectedOrder = ["Kitchen Disco", "Orbit Me", "Limelight", "Slow Wave Summer"];
    await expect(theo.queueTitles).toHaveText(expectedOrder);
    await room.waitForHostQueue(expectedOrder);
  });

  await test.step("the song with the most votes follows the seed", async () => {
    await room.finishSong();
    await dashboard.waitForNowPlaying("Kitchen Disco");
    await expect(maya.nowPlayingTitle).toHaveText("Kitchen Disco");
  });

  await test.step("guests get the cover from the host's phone", async () => {
    await expect
      .poll(() => maya.nowPlaying.locator("img").evaluate((image) => image.naturalWidth))
      .toBeGreaterThan(0);
  });

  await test.step("the host pauses and plays", async () => {
    await dashboard.pause();
    await expect(maya.nowPlaying).toContainText(/paused/i);
    expect(await music.getAudibleTitle()).toBeNull();
    await dashboard.play();
    await room.waitUntilAudible("Kitchen Disco");
  });

  await test.step("the host stars the song", async () => {
    await dashboard.addFavorite();
    await expect.poll(() => music.callControl("getFavorites")).toEqual(["kitchen-disco"]);
  });

  await test.step("the host skips", async () => {
    await dashboard.skip();
    await room.waitUntilAudible("Orbit Me");
    await expect(priya.nowPlayingTitle).toHaveText("Orbit Me");
  });

  await test.step("the host removes a track", async () => {
    await dashboard.removeTrack("Limelight");
    await expect(theo.queueTitles).toHaveText(["Slow Wave Summer"]);
  });

  await test.step("the host kicks a guest", async () => {
    await dashboard.kickGuest("Priya");
    await expect(priya.page.getByText("You were removed")).toBeVisible();
    await expect(dashboard.crewCount).toHaveText("2 / 8");
  });

  await test.step("the host ends the room", async () => {
    await dashboard.endRoom();
    await expect(room.app.getText("No room running.")).toBeVisible();
    await expect(maya.page.getByText(/party has ended/i)).toBeVisible();
    expect(await music.getAudibleTitle()).toBeNull();
  });
});
