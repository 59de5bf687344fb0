/** The adapter against a real library server. These tests need supysonic and ffmpeg. */
module.exports = {
  testEnvironment: "node",
  roots: ["<rootDir>/src"],
  testMatch: ["**/*.subsonic.test.ts"],
  transformIgnorePatterns: ["/node_modules/(?!@noble/)"],
  testTimeout: 60_000,
};
