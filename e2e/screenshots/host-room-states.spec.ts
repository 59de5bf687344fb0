import { createApiClient } from "@aux-populi/api";
import { expect } from "@playwright/test";

import { HostApp } from "../pages/HostApp";
import { HostDashboard } from "../pages/HostDashboard";
import { captureScreenshots } from "../support/captureScreenshots";
import { generateSongs, getSong } from "../support/catalog";
import { test } from "./HostParty";

test("an empty room", async ({ startParty }) => {
  const party = await startParty();
  const { dashboard } = party;
  await dashboard.changeTheme("lagoon");
  await dashboard.openTab("Now Playing");
  await party.capture("now-playing-idle");
  await dashboard.pause();
  await party.capture("now-playing-idle-paused");
  await dashboard.openTab("Queue");
  await party.capture("queue-empty");
  await dashboard.openTab("Crew");
  await party.capture("crew-empty");
  await dashboard.openSetList();
  await party.capture("played-empty");
  await dashboard.goBack();
  await dashboard.openBlockedSongs();
  await party.capture("blocked-songs-empty");
  await dashboard.goBack();

  await dashboard.searchSongs("xylophone polka");
  await expect(dashboard.page.getByText("No songs found.")).toBeVisible();
  await party.capture("search-no-results");
  await dashboard.goBack();
  await party.room.music.callControl("failNextSearch");
  await dashboard.searchSongs("disco");
  await expect(dashboard.getButton("Retry")).toBeVisible();
  await party.capture("search-error");
});

test("a room before its first snapshot", async ({ startParty, openHostPage }) => {
  const party = await startParty({ seedTitle: "Orbit Me" });
  const page = await openHostPage();
  await page.routeWebSocket(/\/ws\?/, () => undefined);
  await page.reload();
  const app = new HostApp(page);
  const dashboard = new HostDashboard(page);
  await app.signIn(party.room.login);
  await app.linkMusic();
  await app.pressButton(/Rooftop Friday/);

  for (const tabName of ["Now Playing", "Queue", "Crew"] as const) {
    await dashboard.openTab(tabName);
    await captureScreenshots(page, `host-connecting-${tabName.toLowerCase().replace(" ", "-")}`);
  }
});

test("unplayable songs and a failing fallback", async ({ startParty }) => {
  const party = await startParty();
  const { dashboard } = party;
  await party.room.music.callControl("setNetworkAvailable", false);
  await dashboard.setSwitch("Keep the music going", true);
  await dashboard.openTab("Now Playing");
  await expect(dashboard.getAlert("can't load its songs")).toBeVisible();
  await party.capture("now-playing-fallback-problem");
  await dashboard.setSwitch("Keep the music going", false);
  await party.room.music.callControl("setNetworkAvailable", true);

  for (const catalogId of ["orbit-me", "kitchen-disco", "slow-wave-summer"]) {
    await party.room.music.callControl("markUnplayable", catalogId);
  }
  await party.fillRoom();
  await dashboard.skip();
  await expect(dashboard.getAlert("three songs in a row")).toBeVisible();
  await party.capture("now-playing-unplayable");
});

test("offline, with a failed favorite", async ({ startParty }) => {
  const party = await startParty();
  const { dashboard } = party;
  await party.fillRoom();
  await party.voteInQueue();
  await party.room.network.disconnect();
  await expect(dashboard.getAlert("You're offline. The music keeps playing.")).toBeVisible();
  await dashboard.openTab("Settings");
  await party.capture("settings-offline");
  await dashboard.openTab("Crew");
  await party.capture("crew-offline");
  await party.room.music.callControl("failNextFavorite");
  await dashboard.addFavorite();
  await expect(dashboard.getAlert("Couldn't save that favorite.")).toBeVisible();
  await party.capture("now-playing-offline");
});

test("playback problems and the expiry warning", async ({ startParty, server }) => {
  const party = await startParty();
  const { dashboard } = party;
  await party.room.music.callControl("markNeverStarting", "orbit-me");
  await party.fillRoom();
  await dashboard.skip();
  await party.capture("now-playing-loading");
  await expect(dashboard.getAlert("taking too long")).toBeVisible();
  await party.capture("now-playing-stalled");

  await party.secondDevice.client.sendCommand("claimPlayback");
  await expect(dashboard.getButton("Play here")).toBeVisible();
  await party.capture("now-playing-other-device");
  await dashboard.claimPlayback();
  await dashboard.skip();
  await dashboard.waitForNowPlaying("Kitchen Disco");

  await server.advanceClock(23 * 3_600_000 + 60_000);
  await dashboard.page.reload();
  await expect(dashboard.getAlert(/This room ends in/)).toBeVisible();
  await party.capture("now-playing-expiry");
});

test("long and non-Latin text, 150 guests and 450 tracks", async ({ startParty, server }) => {
  test.slow();
  const name = "Wilhelmina & Maximilian's Summer Wedding";
  const party = await startParty({ name, mode: "Battle", hasPass: true });
  const { dashboard } = party;
  const requests = [
    { guestName: "Wolfeschlegelsteinha", title: getSong("long-title").title },
    { guestName: "ليلى عبد الرحمن", title: "رقصة منتصف الليل" },
    { guestName: "さくら🌸", title: "真夜中のダンスフロア" },
    { guestName: "Wolfeschlegelsteinha", title: "Untitled Demo" },
  ];
  for (const { guestName, title } of requests) {
    await (await party.getGuest(guestName)).requestSong(title);
  }
  const api = createApiClient({ baseUrl: server.url });
  for (let guestNumber = 4; guestNumber <= 150; guestNumber += 1) {
    await api.POST("/rooms/{code}/join", {
      params: { path: { code: party.room.code } },
      body: { name: `Guest ${guestNumber}` },
    });
  }
  const requestedTitles = requests.map(({ title }) => title);
  await party.enqueueSongs(
    generateSongs(451).filter(({ title }) => !requestedTitles.includes(title)),
  );

  for (const tabName of ["Now Playing", "Queue", "Crew", "Share"] as const) {
    await dashboard.openTab(tabName);
    await party.capture(`large-${tabName.toLowerCase().replace(" ", "-")}`);
  }
  await expect(dashboard.crewCount).toHaveText("150 / 150");
  await dashboard.pressSettingsButton("End Room");
  await party.capture("large-end-room-sheet");
  await dashboard.pressSheetButton("Keep partying");

  await dashboard.changeMode("Voting");
  await dashboard.skip();
  await dashboard.waitForNowPlaying("رقصة منتصف الليل");
  await party.capture("large-now-playing-arabic");
  await dashboard.openTab("Queue");
  await party.capture("large-queue-voting");
});
