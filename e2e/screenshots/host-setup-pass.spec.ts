import { HostApp } from "../pages/HostApp";
import { captureScreenshots } from "../support/captureScreenshots";
import { expect, test } from "../support/fixtures";

test("Party Pass before the store's offer", async ({ openHostPage }) => {
  const page = await openHostPage();
  const app = new HostApp(page);
  await app.setUpHost();

  for (const [variant, outcome, locator] of [
    ["offer-failed", "failure", app.getText("Couldn't load the price from the store.")],
    ["no-store", "noStore", app.getText(/This app has no store/)],
    ["loading", "pending", page.getByRole("progressbar")],
  ] as const) {
    await app.callBillingControl("setOfferOutcome", outcome);
    await app.pressButton(/Upgrade/);
    await expect(locator).toBeVisible();
    await captureScreenshots(page, `host-party-pass-${variant}`);
    await app.pressButton("Close");
  }
});

test("Party Pass purchase", async ({ openHostPage }) => {
  const page = await openHostPage();
  const app = new HostApp(page);
  await app.setUpHost();
  await app.pressButton(/Upgrade/);
  await expect(app.getButton(/^Buy/)).toBeVisible();
  await captureScreenshots(page, "host-party-pass");

  for (const [variant, outcome, text] of [
    ["cancelled", "cancelled", "Purchase cancelled."],
    ["failed", "failure", "The purchase didn't go through."],
    ["buying", "pending", "Waiting for the store…"],
  ] as const) {
    await app.callBillingControl("setPurchaseOutcome", outcome);
    await app.pressButton(/^Buy/);
    await expect(app.getText(text)).toBeVisible();
    await captureScreenshots(page, `host-party-pass-${variant}`);
  }
});

test("Party Pass restored and active", async ({ openHostPage }) => {
  const page = await openHostPage();
  const app = new HostApp(page);
  await app.setUpHost();
  const expiresAt = new Date(Date.now() + 300 * 24 * 3_600_000).toISOString();
  await app.callBillingControl("setRestorablePass", expiresAt);

  await app.pressButton(/Upgrade/);
  await app.pressButton("Restore");
  await app.waitForToast("Your Party Pass is restored.");
  await app.waitForHome();
  await captureScreenshots(page, "host-party-pass-restored");

  await expect(app.getText("Your Party Pass is restored.")).toBeHidden();
  await app.pressButton(/Active until/);
  await expect(app.getButton("Done")).toBeVisible();
  await captureScreenshots(page, "host-party-pass-active");
});
