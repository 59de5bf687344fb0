const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const [packagePattern, ...otherPatterns] = transformIgnorePatterns;

/** @returns {import("jest").Config} */
function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: ["**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: ["/node_modules/", "\\.(subsonic|integration)\\.test\\.ts$"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    transformIgnorePatterns: [
      packagePattern.replace("(?!(", "(?!(nativewind|@noble|"),
      ...otherPatterns,
    ],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/jestSetup.ts"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The first test of a file also transforms every module that the routes import.
  testTimeout: 180_000,
};
