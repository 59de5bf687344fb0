import type { Config } from "tailwindcss";

import { radii, sizes, typeScale } from "./metrics";
import { defaultThemeName, fixedColors, palettes } from "./palettes";

function mapValues<Input, Output>(
  record: Record<string, Input>,
  transform: (value: Input, key: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, transform(value, key)]),
  );
}

const formatPixels = (points: number): string => `${points}px`;
const formatRems = (points: number): string => `${points / 16}rem`;

/** Shared by NativeWind and Tailwind. Each app adds its own `fontFamily.display`. */
export const tailwindPreset = {
  theme: {
    extend: {
      colors: {
        ...mapValues(
          { ...palettes[defaultThemeName] },
          (_, token) => `rgb(var(--color-${token}) / <alpha-value>)`,
        ),
        danger: fixedColors.danger,
        warning: fixedColors.warning,
        "on-warning": fixedColors.onWarning,
        "qr-light": fixedColors.qrLight,
      },
      borderRadius: mapValues<number, string>(radii, formatPixels),
      spacing: mapValues<number, string>(sizes, formatPixels),
      fontSize: mapValues<readonly [number, number], [string, string]>(
        typeScale,
        ([size, lineHeight]) => [formatRems(size), formatRems(lineHeight)],
      ),
    },
  },
} satisfies Partial<Config>;
