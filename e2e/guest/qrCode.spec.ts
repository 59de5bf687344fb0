import { expect, type Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";

import { GuestPage } from "../pages/GuestPage";
import { openPlayingParty, type Party, test } from "./Party";

/** Decodes the QR code from a picture of the whole page, as a camera would. */
async function scanQrCode(page: Page) {
  await page.getByRole("img", { name: /^QR code/ }).waitFor();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? "no QR code was found";
}

for (const [name, openPage] of Object.entries({
  display: (party: Party) => party.openDisplay(),
  poster: (party: Party) => party.openPrintedPoster(),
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
