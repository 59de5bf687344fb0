import { expect, type Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";

import { GuestPage } from "../pages/GuestPage";
import { NetworkSwitch } from "../support/NetworkSwitch";
import { SocketMember } from "../support/SocketMember";
import { openPlayingParty, type Party, test } from "./Party";
import { longRoomName } from "./states/walkthrough";

/** Decodes the QR code from a picture of the whole page, as a camera would. */
async function scanQrCode(page: Page) {
  await page.getByRole("img", { name: /^QR code/ }).waitFor();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? "no QR code was found";
}

async function openPoster(party: Party) {
  const page = await party.openPage({ viewport: { width: 794, height: 1123 } });
  await page.goto(`/r/${party.host.code}/poster`);
  await page.getByRole("article").waitFor();
  await page.emulateMedia({ media: "print" });
  return page;
}

for (const [name, openPage] of Object.entries({
  display: (party: Party) => party.openDisplay(),
  poster: openPoster,
})) {
  test(`a guest joins through the QR code of the ${name}`, async ({ openParty }) => {
    const party = await openPlayingParty(openParty);
    const guest = new GuestPage(await party.openPage());

    await guest.page.goto(await scanQrCode(await openPage(party)));
    await guest.nameField.fill("Sam");
    await guest.joinButton.click();

    await expect(guest.nowPlayingTitle).toHaveText("Midnight Postcard");
  });
}

test("the display takes no guest slot and has no controls", async ({ openParty }) => {
  const party = await openPlayingParty(openParty);

  const page = await party.openDisplay();

  await expect(page.getByText("3 guests")).toBeVisible();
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

for (const [format, width, height] of [
  ["A4", 794, 1123],
  ["Letter", 816, 1056],
] as const) {
  test(`the poster fits on one ${format} page`, async ({ openParty }) => {
    const page = await openPoster(await openParty({ name: longRoomName }));
    await page.setViewportSize({ width, height });

    const pdf = await page.pdf({ format });

    expect(pdf.toString("latin1").match(/\/Type\s*\/Page\b/g)).toHaveLength(1);
    await expect(page.getByRole("article")).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole("listitem").last()).toBeInViewport({ ratio: 1 });
  });
}
