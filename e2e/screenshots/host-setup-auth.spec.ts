import { HostApp } from "../pages/HostApp";
import { captureScreenshots } from "../support/captureScreenshots";
import { expect, test } from "../support/fixtures";

test("welcome and sign in", async ({ openHostPage }) => {
  const page = await openHostPage();
  const app = new HostApp(page);
  await expect(app.getButton("Create account")).toBeVisible();
  await captureScreenshots(page, "host-welcome");

  await app.pressButton("Sign in");
  await expect(app.getText("Welcome back.")).toBeVisible();
  await captureScreenshots(page, "host-sign-in");

  await app.pressButton("Sign in");
  await expect(app.getText("Enter your password.")).toBeVisible();
  await captureScreenshots(page, "host-sign-in-invalid");

  await app.fillField("Email", "maya@example.com");
  await app.fillField("Password", "not-the-password");
  await app.pressButton("Sign in");
  await app.waitForToast("That email and password don't match.");
  await captureScreenshots(page, "host-sign-in-refused");

  await page.route("**/auth/login", () => undefined);
  await app.pressButton("Retry");
  await expect(app.getButton("Sign in")).toBeDisabled();
  await captureScreenshots(page, "host-sign-in-busy");
  await app.waitForToast("The server took too long to answer.");
  await captureScreenshots(page, "host-sign-in-timeout");
});

test("create account", async ({ openHostPage }) => {
  const page = await openHostPage();
  const app = new HostApp(page);
  await app.pressButton("Create account");
  await expect(app.getText("Take the aux.")).toBeVisible();
  await captureScreenshots(page, "host-create-account");

  await app.fillField("Email", "host@example.com");
  await app.fillField("Password", "another-password");
  await app.pressButton("Create account");
  await expect(app.getText(/already has an account/)).toBeVisible();
  await captureScreenshots(page, "host-create-account-taken");
});

test("reset password", async ({ openHostPage, server }) => {
  const page = await openHostPage();
  const app = new HostApp(page);
  await app.pressButton("Sign in");
  await app.pressButton("Forgot your password?");
  await app.fillField("Email", "host@example.com");
  await captureScreenshots(page, "host-reset-password");

  await app.pressButton("Send code");
  await expect(app.getText("Check your inbox.")).toBeVisible();
  await captureScreenshots(page, "host-reset-password-code");

  await expect.poll(() => server.readMailbox()).toHaveLength(1);
  const [mail] = await server.readMailbox();
  const resetCode = /\d{3} ?\d{3}/.exec(mail?.body ?? "")?.[0] ?? "";
  await app.fillField(
    "6-digit code",
    resetCode.replace(/\d$/, (digit) => (digit === "0" ? "1" : "0")),
  );
  await app.fillField("New password", "a-new-password");
  await app.pressButton("Save and sign in");
  await expect(app.getText("That code is wrong or has expired.")).toBeVisible();
  await captureScreenshots(page, "host-reset-password-wrong-code");

  await app.fillField("6-digit code", resetCode);
  await app.pressButton("Save and sign in");
  await expect(app.getButton("Link music")).toBeVisible();
});

test("expired session", async ({ openHostPage, server }) => {
  const page = await openHostPage();
  const app = new HostApp(page);
  await app.setUpHost();

  await server.advanceClock(31 * 24 * 3_600_000);
  await page.reload();

  await expect(app.getText("Your session has expired. Sign in again.")).toBeVisible();
  await captureScreenshots(page, "host-sign-in-expired");
});

test("unknown route", async ({ openHostPage }) => {
  const page = await openHostPage();
  const app = new HostApp(page);
  await page.goto("/backstage");
  await expect(app.getText("Wrong door.")).toBeVisible();
  await captureScreenshots(page, "host-not-found");

  await app.pressButton("Back to the start");
  await expect(app.getButton("Create account")).toBeVisible();
});
