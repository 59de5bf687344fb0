import { expect } from "@playwright/test";

import { GuestPage } from "../pages/GuestPage";
import { NetworkSwitch } from "../support/NetworkSwitch";
import { openPlayingParty, test } from "./Party";

test("an offline guest cannot vote, and catches up when the network returns", async ({
  openParty,
}) => {
  const party = await openPlayingParty(openParty);
  const page = await party.openPage();
  const network = await NetworkSwitch.attachToPage(page);
  const guest = await new GuestPage(page).joinRoom(party.host.code, "Sam");

  await network.disconnect();
  await expect(page.getByText("Reconnecting…")).toBeVisible();
  await expect(guest.getVoteButton("Orbit Me")).toBeDisabled();
  await party.voteForSong("Kitchen Disco", "Maya");
  await network.reconnect();

  await expect(guest.queueTitles).toHaveText(["Kitchen Disco", "Orbit Me"]);
  await expect(guest.getVoteButton("Orbit Me")).toBeEnabled();
});

test("a waking phone replaces a socket that is open but dead", async ({ openParty }) => {
  const party = await openPlayingParty(openParty);
  const page = await party.openPage();
  let socketCount = 0;
  let deadSocketCount = 0;
  let droppedMessageCount = 0;
  await page.routeWebSocket(/\/ws\?/, (route) => {
    const socketIndex = socketCount++;
    const server = route.connectToServer();
    server.onMessage((message) => socketIndex >= deadSocketCount && route.send(message));
    route.onMessage((message) => {
      if (socketIndex >= deadSocketCount) server.send(message);
      else droppedMessageCount += 1;
    });
  });
  await page.clock.install();
  const guest = await new GuestPage(page).joinRoom(party.host.code, "Sam");
  // With the clock stopped, only the wake event can send a heartbeat.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 8000);
  await party.voteForSong("Orbit Me", "Theo");
  await expect(guest.getVoteButton("Orbit Me")).toHaveText("1");
  deadSocketCount = socketCount;
  await party.voteForSong("Kitchen Disco", "Maya", "Priya");

  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  await expect.poll(() => droppedMessageCount).toBe(1);
  await page.clock.resume();
  await expect(guest.queueTitles).toHaveText(["Kitchen Disco", "Orbit Me"]);
});

test("every page works over plain HTTP and loads nothing from another origin", async ({
  openParty,
}) => {
  const party = await openPlayingParty(openParty);
  const lanUrl = party.server.url.replace("127.0.0.1", "party.test");
  const page = await party.openPage({ baseURL: lanUrl });
  const hosts = new Set<string>();
  const errors: string[] = [];
  page.on("request", (request) => hosts.add(new URL(request.url()).host));
  page.on("websocket", (socket) => hosts.add(new URL(socket.url()).host));
  page.on("pageerror", (error) => errors.push(error.message));
  page.on(
    "console",
    (message) => message.text().includes("Content Security Policy") && errors.push(message.text()),
  );

  const guest = await new GuestPage(page).joinRoom(party.host.code, "Sam");
  await guest.requestSong("Limelight");
  await guest.voteForSong("Limelight");
  await expect(guest.queueTitles.first()).toHaveText("Limelight");
  await page.goto(`/r/${party.host.code}/poster`);
  await page.getByRole("article").waitFor();
  await page.goto((await party.host.getDisplayUrl()).replace(party.server.url, lanUrl));
  await expect(guest.queueTitles.first()).toHaveText("Limelight");
  await expect(page.locator("video")).toHaveJSProperty("paused", false);

  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  expect([...hosts]).toEqual([new URL(lanUrl).host]);
  expect(errors).toEqual([]);
});

test("scripts and styles are compressed and cached for a year", async ({ openBrowserPage }) => {
  const page = await openBrowserPage();
  const responses = [/\.js$/, /\.css$/].map((pattern) => page.waitForResponse(pattern));

  await page.goto("/");

  for (const response of await Promise.all(responses)) {
    expect(response.headers()).toMatchObject({
      "content-encoding": "gzip",
      "cache-control": expect.stringContaining("max-age=31536000"),
    });
  }
});
