const { expo } = require("../app.json");

// The native app is built from ../app.json. This project only serves its JavaScript.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  backgroundColor: expo.backgroundColor,
  platforms: [...expo.platforms, "web"],
  web: { bundler: "metro", output: "single" },
};
