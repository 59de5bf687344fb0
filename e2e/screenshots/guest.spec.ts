import { test } from "../guest/Party";
import { walkthroughs } from "../guest/states";
import { captureScreenshots, phoneViewports } from "../support/captureScreenshots";

const guestViewports = [...phoneViewports, { width: 1280, height: 800 }];
const displayViewports = [
  { width: 1280, height: 720 },
  { width: 3840, height: 2160 },
];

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
  const page = await party.openPrintedPoster();
  await captureScreenshots(page, "guest-poster-print", [page.viewportSize()]);
});
