import { expect } from "@playwright/test";

import { GuestPage } from "../pages/GuestPage";
import { NetworkSwitch } from "../support/NetworkSwitch";
import { SocketMember } from "../support/SocketMember";
import { openPlayingParty, test } from "./Party";

test("the display takes no guest slot", async ({ openParty }) => {
  const party = await openPlayingParty(openParty);

  const page = await party.openDisplay();

  await expect(page.getByText("3 guests")).toBeVisible();
});

test("the display has no controls", async ({ openParty }) => {
  const party = await openPlayingParty(openParty);

  const page = await party.openDisplay();

  await expect(page.getByRole("button")).toHaveCount(0);
});

test("the display's token cannot vote", async ({ openParty }) => {
  const { host, server } = await openPlayingParty(openParty);
  const token = new URL(await host.getDisplayUrl()).hash.slice(1);
  const display = await new SocketMember({
    serverUrl: server.url,
    code: host.code,
    token,
  }).waitUntilOnline();
  const track = await display.waitForTrack("Orbit Me");

  const vote = display.client.castVote({ trackId: track.id, isVoted: true });

  await expect(vote.finally(() => display.disconnect())).rejects.toMatchObject({
    code: "forbidden",
  });
});

test("the display reconnects unaided", async ({ openParty }) => {
  const party = await openPlayingParty(openParty);
  const page = await party.openDisplay();
  const network = await NetworkSwitch.attachToPage(page);
  await page.reload();
  await page.getByText("Midnight Postcard").waitFor();
  await network.disconnect();
  await page.getByText("Reconnecting…").waitFor();
  await party.host.advanceTrack();

  await network.reconnect();

  await expect(new GuestPage(page).nowPlayingTitle).toHaveText("Orbit Me");
});
