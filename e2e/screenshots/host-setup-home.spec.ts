import { HostApp } from "../pages/HostApp";
import { captureScreenshots } from "../support/captureScreenshots";
import { expect, test as baseTest } from "../support/fixtures";

const test = baseTest.extend<{ app: HostApp }>({
  app: async ({ openHostPage }, use) => {
    const app = new HostApp(await openHostPage());
    await app.setUpHost();
    await use(app);
  },
});

const longSongTitle = "The Song We Promised to Play";

test("Home without a room", async ({ app }) => {
  const { page } = app;
  await expect(app.getText("No room running.")).toBeVisible();
  await captureScreenshots(page, "host-home-empty");

  await page.route(/\/account(\/room)?$/, (route) =>
    route.request().isNavigationRequest() ? route.continue() : undefined,
  );
  await page.reload();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreenshots(page, "host-home-loading");

  await expect(app.getText("Can't reach the server.")).toBeVisible();
  await captureScreenshots(page, "host-home-error");
});

test("Home with a room", async ({ app, getSocketGuest, server }) => {
  const { page } = app;
  const code = await app.createRoom({ seedTitle: "Midnight Postcard" });
  for (const name of ["Maya", "Theo", "Priya", "Jonas", "Lena", "Sam"])
    await getSocketGuest(code, name);
  await page.goBack();
  await expect(app.getText("6 / 8 guests")).toBeVisible();
  await captureScreenshots(page, "host-home-live");

  await app.pressButton("Start Room");
  await expect(app.getText("You have a room running.")).toBeVisible();
  await captureScreenshots(page, "host-home-room-open");
  await app.pressButton("Cancel");

  await app.pressButton(/Upgrade/);
  await expect(app.getButton(/^Buy/)).toBeVisible();
  await captureScreenshots(page, "host-party-pass-room-open");
  await app.pressButton("Close");

  await server.advanceClock(24 * 3_600_000);
  await app.waitForToast("Your room closed after 24 hours.");
  await captureScreenshots(page, "host-home-expired");
});

for (const [variant, name, seedTitle] of [
  ["long", "Aleksandra & Maximilian's Wedding Party!", longSongTitle],
  ["arabic", "حفلة منتصف الليل على السطح", "رقصة منتصف الليل"],
  ["japanese", "真夜中の屋上ダンスパーティー 🎉", undefined],
] as const) {
  test(`Home with ${variant} text`, async ({ app }) => {
    await app.buyPass();
    await app.createRoom({ name, seedTitle, mode: "Jukebox" });
    await app.page.goBack();
    await expect(app.getText("0 / 150 guests")).toBeVisible();
    await expect(app.getText("Your Party Pass is active.")).toBeHidden();
    await captureScreenshots(app.page, `host-home-${variant}`);
  });
}

test("Create Room", async ({ app }) => {
  const { page } = app;
  await app.pressButton("Start Room");
  await expect(app.getText("Fits 8 guests")).toBeVisible();
  await captureScreenshots(page, "host-create-room-empty");

  await app.fillField("Room name", "Rooftop Friday");
  await app.pressButton(/Choose a first song/);
  await app.fillField("Search songs", "night");
  await expect(page.getByRole("button", { name: longSongTitle })).toBeVisible();
  await captureScreenshots(page, "host-create-room-search");
  await app.pressButton("Close");

  await app.chooseSeed("Midnight Postcard");
  await captureScreenshots(page, "host-create-room");

  await app.pressButton("Remove first song");
  await app.chooseSeed(longSongTitle);
  await app.fillField("Room name", "Aleksandra and Maximilian's Big Wedding Party");
  await app.pressButton("Open the room");
  await expect(app.getText(/That name is too long/)).toBeVisible();
  await captureScreenshots(page, "host-create-room-invalid");

  await app.pressButton("Back");
  await expect(app.getText("Discard this room?")).toBeVisible();
  await captureScreenshots(page, "host-create-room-discard");
  await app.pressButton("Discard");
  await app.waitForHome();
});

test("Account", async ({ app }) => {
  const { page } = app;
  await app.pressButton("Account");
  await expect(app.getText("Music library")).toBeVisible();
  await captureScreenshots(page, "host-account");

  for (const [variant, rowName] of [
    ["relink", /Music library/],
    ["sign-out", /Sign out/],
    ["delete", /Delete account/],
  ] as const) {
    await app.pressButton(rowName);
    await expect(app.getButton("Cancel")).toBeVisible();
    await captureScreenshots(page, `host-account-${variant}`);
    await app.pressButton("Cancel");
  }

  await app.pressButton(/Delete account/);
  await app.pressButton("Delete everything");
  await expect(app.getButton("Create account")).toBeVisible();
});

test("error boundary", async ({ app, server }) => {
  const { page } = app;
  const malformedAccount = { musicLinked: true, passActive: true, passExpiresAt: "never" };
  await page.route(`${server.url}/account`, (route) => route.fulfill({ json: malformedAccount }));
  await page.reload();
  await expect(app.getText("The record skipped.")).toBeVisible();
  await captureScreenshots(page, "host-crash");

  await page.unrouteAll();
  await app.pressButton("Retry");
  await app.waitForHome();
});
