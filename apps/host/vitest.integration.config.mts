import { defineConfig } from "vitest/config";

/** The room session in Node, against the dev server with storage in memory. */
export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    include: ["dev/integration/*.integration.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
