import { themeNames } from "@aux-populi/theme";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Locator } from "@playwright/test";

import { GuestPage } from "../pages/GuestPage";
import { openPlayingParty, test } from "./Party";
import { walkthroughs } from "./states";

test.use({ reducedMotion: "reduce" });

async function expectNoViolations(stateName: string, readyElement: Locator) {
  await readyElement.waitFor();
  const { violations } = await new AxeBuilder({ page: readyElement.page() })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .setLegacyMode()
    .analyze();
  const actual = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(actual, stateName).toEqual([]);
}

async function expectNoHorizontalScroll(stateName: string, readyElement: Locator) {
  const page = readyElement.page();
  const actual = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(actual, stateName).toBe(page.viewportSize()?.width);
}

test.describe("at 320 px", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [name, visitStates] of Object.entries(walkthroughs)) {
    test(`the ${name} states meet WCAG 2.1 AA`, async ({ openParty }) => {
      await visitStates(openParty, async (stateName, readyElement) => {
        await expectNoViolations(stateName, readyElement);
        await expectNoHorizontalScroll(stateName, readyElement);
      });
    });
  }
});

for (const theme of themeNames) {
  test(`every page meets WCAG 2.1 AA in the ${theme} theme`, async ({ openParty }) => {
    const party = await openPlayingParty(openParty, { theme });
    const page = await party.openPage({ viewport: { width: 1280, height: 800 } });
    const guest = new GuestPage(page);

    await page.goto(`/r/${party.host.code}/poster`);
    await expectNoViolations("poster", page.getByRole("article"));
    await page.goto(party.host.room.joinUrl);
    await expectNoViolations("join", page.getByText("You're invited to"));
    await guest.joinRoom(party.host.code, "Sam");
    await guest.requestSong("Limelight");
    await expectNoViolations("voting", guest.queue);
    await guest.searchSongs("Juno Park");
    await expectNoViolations("search", guest.resultTitles.first());
    await guest.closeSearch();
    await expectNoViolations("display", (await party.openDisplay()).getByRole("main"));
    await party.host.client.sendCommand("modeChange", { mode: "battle" });
    await party.host.advanceTrack();
    await expectNoViolations("battle", guest.battle);
  });
}

async function tabToElement(element: Locator) {
  await element.waitFor();
  await expect
    .poll(
      async () => {
        await element.page().keyboard.press("Tab");
        return element.evaluate((node) => node === document.activeElement);
      },
      { intervals: [0] },
    )
    .toBe(true);
}

test("a guest joins, requests and votes by keyboard alone", async ({ openParty }) => {
  const party = await openPlayingParty(openParty);
  const page = await party.openPage();
  const guest = new GuestPage(page);
  await page.goto("/");
  await expect(guest.codeField).toBeFocused();

  await page.keyboard.type(party.host.code.toLowerCase());
  await tabToElement(guest.nameField);
  await page.keyboard.type("Sam\n");
  await tabToElement(guest.openSearchButton);
  await page.keyboard.press("Enter");
  await page.keyboard.type("limelight");
  await tabToElement(guest.getButton("Request Limelight"));
  await page.keyboard.press("Enter");
  await tabToElement(guest.getButton("Done"));
  await page.keyboard.press("Enter");
  await tabToElement(guest.getVoteButton("Limelight"));
  await page.keyboard.press("Space");

  await expect(guest.queueTitles).toHaveText(["Limelight", "Orbit Me", "Kitchen Disco"]);
  await expect(guest.getVoteButton("Limelight")).toBeFocused();
});
