/** Sizes in points (CSS pixels on the web). */
export const radii = { row: 13, input: 18, card: 24, artwork: 28 } as const;
export const sizes = { gutter: 20, target: 44, button: 58 } as const;

/** The primary color at the top of a screen, fading to transparent over `height`. */
export const headerTint = { opacity: 0.36, height: 520 } as const;

export const gradientAngleDegrees = 120;

/** Font size and line height. The first four are set in the display typeface. */
export const typeScale = {
  hero: [44, 46],
  title: [34, 38],
  heading: [25, 30],
  action: [19, 24],
  body: [17, 23],
  detail: [15, 20],
  caption: [13, 18],
} as const;
