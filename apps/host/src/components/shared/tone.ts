import { fixedColors, type Palette } from "@aux-populi/theme";

import { usePalette } from "./ThemeProvider";

/** A foreground color token. `background` is the foreground color on a gradient. */
export type Tone = Exclude<keyof Palette, "surface"> | "danger" | "onWarning";

export function useToneColor(tone: Tone): string {
  const palette = usePalette();
  return tone === "danger" || tone === "onWarning" ? fixedColors[tone] : palette[tone];
}
