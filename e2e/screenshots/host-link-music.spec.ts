import { HostApp } from "../pages/HostApp";
import { captureScreenshots } from "../support/captureScreenshots";
import { expect, test } from "../support/fixtures";

test("link music with a permission prompt", async ({ openHostPage }) => {
  const page = await openHostPage();
  const app = new HostApp(page);
  await app.register();
  await expect(app.getText("Bring your music.")).toBeVisible();
  await captureScreenshots(page, "host-link-music");

  await page.evaluate("auxPopuliDev.music.setPromptResult('denied')");
  await app.pressButton("Link music");
  await expect(app.getButton("Open Settings")).toBeVisible();
  await captureScreenshots(page, "host-link-music-denied");

  await page.evaluate("auxPopuliDev.music.setPromptResult('granted')");
  await page.evaluate("auxPopuliDev.music.setSubscription(false)");
  await app.pressButton("Try again");
  await expect(app.getText("Rooms need an active music subscription.")).toBeVisible();
  await captureScreenshots(page, "host-link-music-no-subscription");

  await page.evaluate("auxPopuliDev.music.setNetworkAvailable(false)");
  await app.pressButton("Retry");
  await expect(app.getText("Your library isn't answering.")).toBeVisible();
  await captureScreenshots(page, "host-link-music-unreachable");

  await page.evaluate("void (auxPopuliDev.music.permission = () => new Promise(() => {}))");
  await app.pressButton("Retry");
  await expect(app.getButton("Retry")).toBeDisabled();
  await captureScreenshots(page, "host-link-music-retrying");
});

test.describe("with a library server", () => {
  test.use({ musicService: "subsonic" });

  test("link music with the server form", async ({ openHostPage }) => {
    const page = await openHostPage();
    const app = new HostApp(page);
    // The browser answers for a server without token support, so no request leaves it.
    let passwordErrorCode: number | null = 40;
    await page.route("https://nas.test:4533/**", (route) => route.abort());
    await page.route("http://nas.test:4533/**", (route) => {
      const code = new URL(route.request().url()).searchParams.has("p") ? passwordErrorCode : 41;
      const outcome = code === null ? { status: "ok" } : { status: "failed", error: { code } };
      return route.fulfill({ json: { "subsonic-response": { version: "1.16.1", ...outcome } } });
    });
    await app.register();
    await expect(page.getByLabel("Server address")).toBeVisible();
    await captureScreenshots(page, "host-link-server");

    await app.fillField("Server address", "https://nas.test:4533");
    await app.fillField("Username", "maya");
    await app.fillField("Password", "library-password");
    await app.pressButton("Link music");
    await expect(app.getText("Nothing answers at this address.")).toBeVisible();
    await captureScreenshots(page, "host-link-server-unreachable");

    await app.fillField("Server address", "nas.test:4533");
    await app.pressButton("Link music");
    await expect(app.getButton("Link anyway")).toBeVisible();
    await captureScreenshots(page, "host-link-server-consent");

    await app.pressButton("Link anyway");
    await expect(app.getText("Wrong username or password.")).toBeVisible();
    await captureScreenshots(page, "host-link-server-wrong-password");

    passwordErrorCode = null;
    await app.linkMusic();
    passwordErrorCode = 40;
    await page.reload();
    await expect(app.getText("Your saved login stopped working.")).toBeVisible();
    await captureScreenshots(page, "host-link-server-expired");
  });
});
