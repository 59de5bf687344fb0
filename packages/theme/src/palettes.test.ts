import { describe, expect, it } from "vitest";

import { getAvatarColor, getThemeVariables, palettes } from "./palettes";

// The formulas of WCAG 2.1, success criterion 1.4.3.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(palettes))("the %s palette", (_themeName, palette) => {
  it.each(["text", "muted", "primary", "secondary"])(
    "gives %s a contrast of 4.5 on surface",
    (token) => {
      const actualContrast =
        (getLuminance(palette[token]) + 0.05) / (getLuminance(palette.surface) + 0.05);
      expect(actualContrast).toBeGreaterThanOrEqual(4.5);
    },
  );
});

it("writes a theme's colors as RGB channels", () => {
  expect(getThemeVariables("sunset")["--color-primary"]).toBe("255 107 157");
});

it("gives six consecutive guests six different avatar colors", () => {
  const actualColors = new Set([4, 5, 6, 7, 8, 9].map(getAvatarColor));
  expect(actualColors.size).toBe(6);
});
