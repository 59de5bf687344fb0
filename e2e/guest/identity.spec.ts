import { getActiveGuests } from "@aux-populi/room-client";
import { expect } from "@playwright/test";

import { GuestPage } from "../pages/GuestPage";
import { openPlayingParty, test } from "./Party";

test("a reload keeps the guest and their vote", async ({ openParty }) => {
  const party = await openPlayingParty(openParty);
  const guest = await party.joinInBrowser();
  await guest.voteForSong("Kitchen Disco");
  await expect(guest.queueTitles.first()).toHaveText("Kitchen Disco");

  await guest.page.reload();

  await expect(guest.getVoteButton("Kitchen Disco")).toHaveAttribute("aria-pressed", "true");
});

test("a second tab at the Join form follows the first into the room", async ({ openParty }) => {
  const party = await openParty();
  const firstTab = new GuestPage(await party.openPage());
  const secondTab = new GuestPage(await firstTab.page.context().newPage());
  await secondTab.page.goto(party.host.room.joinUrl);

  await firstTab.joinRoom(party.host.code, "Sam");

  await secondTab.openTab("crew");
  await expect(secondTab.crewNames).toHaveText(["Sam"]);
});

test("a retry after a lost response creates one guest", async ({ openParty }) => {
  const party = await openParty();
  const guest = new GuestPage(await party.openPage());
  await guest.page.route(
    "**/join",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await guest.submitJoinForm(party.host.code, "Sam");

  await guest.getButton("Retry").click();

  await guest.openTab("crew");
  await expect(guest.crewNames).toHaveText(["Sam"]);
});

test("a token from another room leads to the Join form", async ({ openParty }) => {
  const [oldParty, newParty] = [await openParty(), await openParty()];
  const guest = await oldParty.joinInBrowser();
  await guest.page.evaluate(
    ({ oldCode, newCode }) => {
      for (const [key, value] of Object.entries(localStorage)) {
        localStorage.setItem(key.replace(oldCode, newCode), value);
      }
    },
    { oldCode: oldParty.host.code, newCode: newParty.host.code },
  );

  await guest.page.goto(newParty.host.room.joinUrl);

  await expect(guest.nameField).toHaveValue("Sam");
});

test("a guest who left stays out after a reload", async ({ openParty }) => {
  const party = await openParty();
  const guest = await party.joinInBrowser();
  await guest.leaveRoom();
  await guest.getButton("Rejoin").waitFor();

  await guest.page.reload();

  await expect(guest.getButton("Rejoin")).toBeVisible();
  expect(getActiveGuests(party.host.getState())).toEqual([]);
});

test("a reload after the party shows Room not found", async ({ openParty }) => {
  const party = await openParty();
  const guest = await party.joinInBrowser();
  await party.host.endRoom();

  await guest.page.reload();

  await expect(guest.page.getByText("Room not found.")).toBeVisible();
});
