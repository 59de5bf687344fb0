import { expect } from "@playwright/test";

import { test } from "./Party";
import { longRoomName } from "./states/walkthrough";

for (const [format, width, height] of [
  ["A4", 794, 1123],
  ["Letter", 816, 1056],
] as const) {
  test(`the poster fits on one ${format} page`, async ({ openParty }) => {
    const party = await openParty({ name: longRoomName });
    const page = await party.openPrintedPoster();
    await page.setViewportSize({ width, height });

    const pdf = await page.pdf({ format });

    expect(pdf.toString("latin1").match(/\/Type\s*\/Page\b/g)).toHaveLength(1);
    await expect(page.getByRole("article")).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole("listitem").last()).toBeInViewport({ ratio: 1 });
  });
}
