import { expect } from "@playwright/test";

import { test } from "./HostParty";

test("a Voting room", async ({ startParty }) => {
  const party = await startParty();
  const { dashboard } = party;
  await party.fillRoom();
  await party.voteInQueue();
  await dashboard.addFavorite();
  await expect(dashboard.getButton("In your favorites")).toBeVisible();
  await party.capture("now-playing");

  await dashboard.openTab("Queue");
  await expect(dashboard.queueRows).toHaveCount(6);
  await party.capture("queue-voting");
  await dashboard.swipeQueueRow("Slow Wave Summer");
  await dashboard.getButton("Remove").hover();
  await party.capture("queue-swipe");
  await dashboard.getButton("Remove and block").click();
  await expect(dashboard.queueRows).toHaveCount(5);
  await dashboard.getQueueRow("Kitchen Disco").click();
  await party.capture("queue-remove-sheet");
  await dashboard.pressSheetButton("Keep it");

  await dashboard.openBlockedSongs();
  await expect(dashboard.getAlert("Blocked")).toBeHidden();
  await party.capture("blocked-songs");
  await dashboard.goBack();
  await dashboard.unblockSong("Slow Wave Summer");
});

test("a Battle room", async ({ startParty }) => {
  const party = await startParty({ mode: "Battle" });
  const { dashboard } = party;
  await dashboard.changeTheme("violet");
  await party.fillRoom();
  await party.castVotes("Orbit Me", 0, 4);
  await party.castVotes("Kitchen Disco", 4, 6);
  await party.capture("now-playing-battle");
  await dashboard.openTab("Queue");
  await expect(dashboard.battleCards).toHaveCount(2);
  await party.capture("queue-battle");

  await party.room.music.callControl("seekTo", 195_000);
  await expect(dashboard.page.getByText("Theo wins 4–2")).toBeVisible();
  await party.capture("queue-battle-result");
  await party.room.music.callControl("finishSong");

  await dashboard.changeTheme("lagoon");
  await dashboard.openTab("Crew");
  await expect(dashboard.page.getByText("Theo wins 4–2")).toBeHidden();
  await expect(dashboard.getGuestRow("Theo")).toContainText("🔥×1");
  await party.capture("crew");
  await dashboard.getButton("Kick Sam").click();
  await party.capture("crew-kick-sheet");
  await dashboard.pressSheetButton("Let them stay");
  await dashboard.removeBattlingTrack("Slow Wave Summer");
  await expect(dashboard.battleCards.filter({ hasText: "Slow Wave Summer" })).toBeHidden();
});

test("a Jukebox room, Share and Search", async ({ startParty }) => {
  const party = await startParty({ mode: "Jukebox" });
  const { dashboard } = party;
  await party.fillRoom();
  await dashboard.changeTheme("citrus");
  await dashboard.openTab("Share");
  await party.capture("share");
  await dashboard.getButton("Big screen").click();
  await expect(dashboard.sheet).toBeVisible();
  await party.capture("share-big-screen-sheet");
  await dashboard.pressSheetButton("Send the link");
  await dashboard.getButton("Print poster").click();
  await party.capture("share-poster-sheet");
  await dashboard.pressSheetButton("Cancel");
  await Promise.all([
    dashboard.page.waitForEvent("download"),
    dashboard.getButton("Share the QR code as an image").click(),
  ]);

  await dashboard.changeTheme("gold");
  await dashboard.searchSongs("");
  await party.capture("search-empty");
  await dashboard.goBack();
  await dashboard.searchSongs("night");
  await expect(dashboard.getButton(/Night Bus Serenade/)).toBeVisible();
  await party.capture("search");
  await dashboard.getButton(/Night Bus Serenade/).click();
  await party.capture("search-add-sheet");
  await dashboard.pressSheetButton("Play next");
  await expect(dashboard.getAlert("Added ahead of the requests.")).toBeVisible();
  await party.capture("search-added");
  await dashboard.goBack();
  await dashboard.openTab("Queue");
  await expect(dashboard.getAlert("Added")).toBeHidden();
  await party.capture("queue-jukebox");
});

test("Settings and the set list", async ({ startParty }) => {
  const party = await startParty();
  const { dashboard } = party;
  await party.fillRoom();
  for (const title of ["Orbit Me", "Kitchen Disco", "Slow Wave Summer", "Big Yellow Feeling"]) {
    await dashboard.skip();
    await dashboard.waitForNowPlaying(title);
  }
  await dashboard.setSwitch("Keep the music going", true);
  await dashboard.chooseFallbackSource("Dance floor");
  await dashboard.setSwitch("Block explicit songs", true);
  await dashboard.setLongestSong("10 min");
  await dashboard.changeMode("Battle");
  await expect(dashboard.page.getByText("Battle starts after this song.")).toBeVisible();
  await party.capture("settings");

  await dashboard.pressSettingsButton(/^Play from/);
  await expect(dashboard.sheet.getByText("After hours")).toBeVisible();
  await party.capture("settings-playlist-sheet");
  await dashboard.pressSheetButton("Cancel");
  await dashboard.pressSettingsButton(/^Repeat cooldown/);
  await party.capture("settings-cooldown-sheet");
  await dashboard.pressSheetButton("Cancel");

  await dashboard.setSwitch("Pause requests", true);
  await dashboard.setSwitch("Lock the room", true);
  await dashboard.page.mouse.wheel(0, 2000);
  await expect(dashboard.getButton("End Room")).toBeInViewport({ ratio: 1 });
  await party.capture("settings-end");
  await dashboard.openTab("Queue");
  await party.capture("queue-requests-paused");
  await dashboard.openTab("Share");
  await party.capture("share-locked");

  await dashboard.pressSettingsButton("End Room");
  await party.capture("end-room-sheet");
  await dashboard.pressSheetButton("Get the set list first");
  await expect(dashboard.playedRows).toHaveCount(5);
  await party.capture("played");
  await dashboard.goBack();
  await dashboard.endRoom();
  await expect(dashboard.getButton("Start Room")).toBeVisible();
});
