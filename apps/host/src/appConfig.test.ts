import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { defaultThemeName, palettes } from "@aux-populi/theme";

import appJson from "../app.json";

const projectDirectory = path.join(__dirname, "..");

/** Returns the native settings that the config plugins would write. */
function introspectConfig() {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectConfig();
const { manifest } = android.manifest;
const [application] = manifest.application;
const androidPermissions = (manifest["uses-permission"] as { $: Record<string, string> }[])
  .filter(({ $ }) => $["tools:node"] !== "remove")
  .map(({ $ }) => $["android:name"]);

describe("the native config", () => {
  it("allows background audio", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(["audio"]);
    expect(androidPermissions).toContain("android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK");
  });

  it("asks for no microphone", () => {
    expect(ios.infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
    expect(androidPermissions).not.toContain("android.permission.RECORD_AUDIO");
  });

  it("allows plain HTTP to a library on the local network", () => {
    const exception = { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true };

    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: { lan: exception, internal: exception, "home.arpa": exception },
    });
    expect(ios.infoPlist.NSLocalNetworkUsageDescription).toContain("music library");
    expect(application.$["android:usesCleartextTraffic"]).toBe("true");
  });

  it("registers the URL scheme", () => {
    expect(JSON.stringify(ios.infoPlist.CFBundleURLTypes)).toContain('"auxpopuli"');
    expect(JSON.stringify(application.activity)).toContain('"android:scheme":"auxpopuli"');
  });

  it("does not mirror the English layout in a right-to-left locale", () => {
    const androidStrings = android.strings.resources.string as { $: { name: string }; _: string }[];

    const actual = androidStrings.find(({ $ }) => $.name === "ExpoLocalization_supportsRTL");

    expect(actual?._).toBe("false");
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  it("excludes the app's data from Android backups", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });
});

describe("app.json", () => {
  const serializedConfig = JSON.stringify(appJson);

  it("uses no color but the default theme's background", () => {
    const actual = new Set(serializedConfig.match(/#[0-9A-F]{6}/gi));

    expect([...actual]).toEqual([palettes[defaultThemeName].background]);
  });

  it.each([...new Set(serializedConfig.match(/\.\/assets\/[\w.-]+/g))])(
    "refers to an existing %s",
    (assetPath) => {
      expect(existsSync(path.join(projectDirectory, assetPath))).toBe(true);
    },
  );
});
