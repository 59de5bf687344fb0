import { defineConfig } from "@playwright/test";
import which from "which";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      args: [
        "--autoplay-policy=no-user-gesture-required",
        // A host name that is not localhost gives an insecure context, as a LAN address does.
        "--host-resolver-rules=MAP party.test 127.0.0.1",
      ],
    },
  },
  projects: [
    { name: "party", testDir: "party" },
    { name: "acceptance", testDir: "acceptance" },
    { name: "room-settings", testDir: "room-settings" },
    { name: "guest", testDir: "guest" },
    { name: "subsonic", testDir: "subsonic" },
    {
      name: "screenshots",
      testDir: "screenshots",
      use: { deviceScaleFactor: 2, reducedMotion: "reduce" },
    },
  ],
});
