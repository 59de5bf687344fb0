import { expect } from "@playwright/test";

import { GuestPage } from "../pages/GuestPage";
import { generateSongs, getSong } from "../support/catalog";
import { openPlayingParty, test } from "./Party";

test("rows stay where they are under a finger, and move once it lifts", async ({ openParty }) => {
  const party = await openPlayingParty(openParty);
  const guest = await party.joinInBrowser("Sam", { hasTouch: true, isMobile: true });
  const expectedBox = (await guest.getQueueRow("Orbit Me").boundingBox())!;
  const session = await guest.page.context().newCDPSession(guest.page);
  const touchPoints = [{ x: expectedBox.x + 100, y: expectedBox.y + 20 }];
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints });

  await party.voteForSong("Kitchen Disco", "Maya");
  party.host.disconnect();

  await expect(guest.page.getByText("Waiting for the host.")).toBeVisible();
  await expect(guest.getVoteButton("Kitchen Disco")).toHaveText("1");
  expect(await guest.getQueueRow("Orbit Me").boundingBox()).toEqual(expectedBox);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expect(guest.queueTitles).toHaveText(["Kitchen Disco", "Orbit Me"]);
});

test("the last track of a long queue can be reached and voted to the top", async ({
  openParty,
}) => {
  const party = await openParty();
  const songs = generateSongs(60).filter(({ catalogId }) => catalogId !== "midnight-postcard-live");
  for (const song of songs) await party.host.client.sendCommand("enqueue", { song, kind: "pick" });
  const expectedTitle = songs.at(-1)!.title;
  const guest = await party.joinInBrowser();

  await guest.voteForSong(expectedTitle);

  await guest.page.keyboard.press("Home");
  await expect(guest.queueTitles.first()).toHaveText(expectedTitle);
});

test("a withdrawn request leaves the queue and frees its slot", async ({ openParty }) => {
  const party = await openPlayingParty(openParty);
  const guest = await party.joinInBrowser();
  await guest.requestSong("Limelight");

  await guest.withdrawSong("Limelight");

  await expect(guest.queueTitles).toHaveText(["Orbit Me", "Kitchen Disco"]);
  await expect(guest.openSearchButton).toHaveText("Request a song · 3 left");
});

test("a song that lost its battle can be requested again", async ({ openParty }) => {
  const party = await openParty({ mode: "battle", seed: getSong("Midnight Postcard") });
  await party.requestSongs(["Theo", "Orbit Me"]);
  const guest = await party.joinInBrowser();
  await guest.requestSong("Limelight");
  await party.host.advanceTrack();

  await guest.requestAgain("Limelight");

  await expect(guest.queueTitles).toHaveText(["Limelight"]);
});

test("Back closes the search and stays in the room", async ({ openParty }) => {
  const party = await openPlayingParty(openParty);
  const guest = await party.joinInBrowser();
  await guest.searchSongs("disco");

  await guest.page.goBack();

  await expect(guest.queue).toBeVisible();
});

test("HTML in a room name, a guest name and a title shows as text", async ({ openParty }) => {
  const [roomName, guestName] = ["<h2>Room</h2>", "<img src=x>"];
  const { title } = getSong("bold-moves");
  const party = await openPlayingParty(openParty, { name: roomName });
  await party.requestSongs([guestName, title]);
  const guest = new GuestPage(await party.openPage());
  const roomHeading = guest.page.getByRole("heading", { level: 1 });

  for (const path of [`/r/${party.host.code}/poster`, `/r/${party.host.code}`]) {
    await guest.page.goto(path);
    await expect(roomHeading).toHaveText(roomName);
  }
  await guest.joinRoom(party.host.code, "Sam");
  await expect(roomHeading).toHaveText(roomName);
  await expect(guest.getQueueRow(title)).toContainText(guestName);
  await guest.searchSongs("Bold");
  await expect(guest.resultTitles).toHaveText([title]);
  await guest.openTab("crew");
  await expect(guest.getCrewRow(guestName)).toBeVisible();
  await guest.page.goto(await party.host.getDisplayUrl());
  await expect(roomHeading).toHaveText(roomName);
  await expect(guest.getQueueRow(title)).toContainText(guestName);
});
