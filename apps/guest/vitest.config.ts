import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    restoreMocks: true,
    unstubGlobals: true,
    testTimeout: 30_000,
    projects: [
      {
        extends: true,
        test: { name: "app", dir: "src", environment: "jsdom", setupFiles: ["src/test/setup.ts"] },
      },
      { extends: true, test: { name: "plugins", dir: "plugins" } },
    ],
  },
});
