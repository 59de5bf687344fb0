import {
  defaultThemeName,
  getThemeVariables,
  gradientAngleDegrees,
  headerTint,
} from "@aux-populi/theme";
import { tailwindPreset } from "@aux-populi/theme/src/tailwindPreset";
import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

const systemFonts = ["system-ui", "-apple-system", "Roboto", "Segoe UI", "sans-serif"];
const primary = "var(--color-primary)";

export default {
  presets: [tailwindPreset],
  content: [`${import.meta.dirname}/src/**/!(*.test).{ts,tsx}`],
  future: { hoverOnlyWhenSupported: true },
  theme: {
    // 360 and 900 px at the default font size. Larger text gets the narrower layout sooner.
    screens: { xs: "22.5em", desktop: "56.25em" },
    extend: {
      fontFamily: { sans: systemFonts, display: ["Bricolage Grotesque", ...systemFonts] },
      backgroundImage: {
        accent: `linear-gradient(${gradientAngleDegrees}deg, rgb(${primary}), rgb(var(--color-secondary)))`,
        tint: `linear-gradient(rgb(${primary} / ${headerTint.opacity}), rgb(${primary} / 0) var(--tint-height, ${headerTint.height / 16}rem))`,
      },
      transitionTimingFunction: { spring: "cubic-bezier(0.34, 1.45, 0.64, 1)" },
      keyframes: {
        rise: { from: { transform: "translateY(1.5rem)" } },
        pop: { from: { transform: "scale(0.4)" } },
      },
      animation: {
        rise: "rise 220ms ease-out",
        pop: "pop 500ms cubic-bezier(0.34, 1.56, 0.64, 1)",
      },
    },
  },
  plugins: [plugin(({ addBase }) => addBase({ ":root": getThemeVariables(defaultThemeName) }))],
} satisfies Config;
