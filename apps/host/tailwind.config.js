const path = require("node:path");

const { tailwindPreset } = require("@aux-populi/theme/src/tailwindPreset");

/** @type {import("tailwindcss").Config} */
module.exports = {
  // Absolute paths, because the project in dev/ uses this file too.
  content: ["app", "src"].map((directory) => path.join(__dirname, directory, "**/*.{ts,tsx}")),
  presets: [require("nativewind/preset"), tailwindPreset],
  darkMode: "class",
  theme: { extend: { fontFamily: { display: ["BricolageGrotesque_800ExtraBold"] } } },
};
