import { test } from "../guest/Party";
import { walkthroughs } from "../guest/states";
import { captureScreenshots, phoneViewports } from "../support/captureScreenshots";

const guestViewports = [...phoneViewports, { width: 1280, height: 800 }];
const displayViewports = [
  { width: 1280, height: 720 },
  { width: 3840, height: 2160 },
];
/** At 96 dpi. */
const a4Viewport = { width: 794, height: 1123 };

for (const [name, visitStates] of Object.entries(walkthroughs)) {
  test(`guest page: ${name} states`, async ({ openParty }) => {
    test.slow();
    await visitStates(openParty, async (stateName, readyElement) => {
      await readyElement.waitFor();
      const viewports = name === "display" ? displayViewports : guestViewports;
      await captureScreenshots(readyElement.page(), `guest-${stateName}`, viewports);
    });
  });
}

test("guest page: printed poster", async ({ openParty }) => {
  const party = await openParty();
  const page = await party.openPage();
  await page.goto(`/r/${party.host.code}/poster`);
  await page.getByRole("article").waitFor();
  await page.emulateMedia({ media: "print" });
  await captureScreenshots(page, "guest-poster-print", [a4Viewport]);
});
