import type { ThemeName } from "@aux-populi/api";

export interface Palette {
  background: string;
  surface: string;
  text: string;
  muted: string;
  primary: string;
  secondary: string;
}

export const palettes: Record<ThemeName, Palette> = {
  sunset: {
    background: "#170A1F",
    surface: "#281535",
    text: "#FFEFF7",
    muted: "#C3A8CA",
    primary: "#FF6B9D",
    secondary: "#FFB057",
  },
  lagoon: {
    background: "#04161F",
    surface: "#0F2A38",
    text: "#E6FBFF",
    muted: "#97BBC8",
    primary: "#3FE0D0",
    secondary: "#7DB2FF",
  },
  citrus: {
    background: "#10140A",
    surface: "#212916",
    text: "#F6FFE3",
    muted: "#B1BE95",
    primary: "#C8F54A",
    secondary: "#4BE3A0",
  },
  violet: {
    background: "#0F0C26",
    surface: "#1F1A44",
    text: "#F1EEFF",
    muted: "#AEA8DA",
    primary: "#AE9BFF",
    secondary: "#FF8AD8",
  },
  gold: {
    background: "#17110A",
    surface: "#2C2214",
    text: "#FFF6E5",
    muted: "#C7B391",
    primary: "#FFC95C",
    secondary: "#FF8F6B",
  },
};

export const themeNames = Object.keys(palettes) as ThemeName[];

/** The theme outside a room. */
export const defaultThemeName: ThemeName = "sunset";

/** Colors that are the same in every theme. */
export const fixedColors = {
  danger: "#FF7A7A",
  warning: "#FFD166",
  onWarning: "#231600",
  qrDark: "#170A1F",
  qrLight: "#FFFFFF",
} as const;

const avatarColors = ["#7FE9DC", "#FF9EC0", "#FFD17F", "#B9A9FF", "#C8F57A", "#8FC0FF"] as const;

/** Cycles through the colors, so that guests who join one after another differ. */
export function getAvatarColor(joinIndex: number): string {
  return avatarColors[joinIndex % avatarColors.length] ?? avatarColors[0];
}

function getRgbChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Returns `hexColor` (#RRGGBB) with an `opacity` between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${getRgbChannels(hexColor).join(", ")}, ${opacity})`;
}

/** Returns the CSS variables that the Tailwind preset's colors refer to. */
export function getThemeVariables(themeName: ThemeName): Record<`--color-${string}`, string> {
  const entries = Object.entries(palettes[themeName]) as [keyof Palette, string][];
  return Object.fromEntries(
    entries.map(([token, hexColor]) => [`--color-${token}`, getRgbChannels(hexColor).join(" ")]),
  );
}
